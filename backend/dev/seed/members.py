"""Background members, whose bookings fill the sessions. None of them can sign in."""

from itertools import product
from random import Random
from uuid import UUID

from django.contrib.auth.hashers import make_password

from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.ids import build_seed_id
from setka.accounts.models import Member, User

MEMBER_COUNTS_BY_LEVEL = {"Beginner": 42, "Intermediate": 54, "Advanced": 34, "Pro": 18}
MEMBER_IDS_BY_LEVEL = {
    level_name: [build_seed_id("member", level_name, index) for index in range(member_count)]
    for level_name, member_count in MEMBER_COUNTS_BY_LEVEL.items()
}
MEMBER_IDS = [member_id for member_ids in MEMBER_IDS_BY_LEVEL.values() for member_id in member_ids]
ACCOUNT_PROBABILITY = 0.7

FEMALE_NAMES = ["Alina", "Daria", "Ekaterina", "Ksenia", "Maria", "Natalia", "Polina", "Sofia", "Vera", "Yulia"]
MALE_NAMES = ["Alexey", "Andrey", "Artem", "Dmitry", "Ilya", "Kirill", "Maxim", "Nikita", "Sergey", "Timur"]
SURNAMES = [
    *("Akhmetov", "Antonov", "Borisov", "Egorov", "Fedorov", "Frolov", "Ivanov", "Karimov", "Kozlov", "Lebedev"),
    *("Makarov", "Morozov", "Nikitin", "Novikov", "Pavlov", "Romanov", "Smirnov", "Sokolov", "Titov", "Zaitsev"),
]


def seed_background_members() -> None:
    if Member.objects.filter(id__in=MEMBER_IDS).exists():
        return

    random = Random(0)
    female_names = [f"{name} {surname}a" for name, surname in product(FEMALE_NAMES, SURNAMES)]
    male_names = [f"{name} {surname}" for name, surname in product(MALE_NAMES, SURNAMES)]
    names = random.sample(female_names + male_names, len(MEMBER_IDS))
    members = [_build_member(member_id, name, random) for member_id, name in zip(MEMBER_IDS, names, strict=True)]

    User.objects.bulk_create(member.user for member in members if member.user)
    Member.objects.bulk_create(members)


def _build_member(member_id: UUID, name: str, random: Random) -> Member:
    member = Member(
        id=member_id,
        name=name,
        phone=f"+7900000{random.randrange(10_000):04}",
        email=f"{name.lower().replace(' ', '.')}@example.org",
        created_at=build_datetime(get_relative_date(-random.randint(60, 700)), random.randint(9, 21)),
    )
    if random.random() < ACCOUNT_PROBABILITY:
        member.user = User(email=member.email, password=make_password(None))
        member.consented_at = member.email_verified_at = member.created_at
    return member
