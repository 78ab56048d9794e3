"""The test logins. One whose address has become free, as after a data deletion, is created again as a new person."""

from django.contrib.auth.hashers import make_password

from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.notifications import seed_notifications
from dev.seed.regular import renew_pass, seed_regular_history
from dev.seed.school import SeededSchool
from setka.accounts.models import Member, User

PASSWORD = "volleyball"
REGULAR_EMAIL = "player@example.com"
NEWCOMER_EMAIL = "newcomer@example.com"
UNREGISTERED_EMAIL = "unregistered@example.com"
ADMINISTRATOR_EMAIL = "admin@example.com"
COACH_EMAIL = "coach@example.com"


def seed_logins(school: SeededSchool) -> None:
    if _is_email_available(REGULAR_EMAIL):
        regular = _create_member("Anna Kuznetsova", "+79161234567", REGULAR_EMAIL, day_offset=-51)
        _create_account(regular)
        seed_regular_history(regular, school)
        seed_notifications(regular)
    if _is_email_available(NEWCOMER_EMAIL):
        _create_account(_create_member("Ivan Petrov", "+79167654321", NEWCOMER_EMAIL, day_offset=-1))
    if _is_email_available(UNREGISTERED_EMAIL):
        _create_member("Marina Vasilieva", "+79165550123", UNREGISTERED_EMAIL, day_offset=-1)
    for member in Member.objects.filter(email__in=[REGULAR_EMAIL, UNREGISTERED_EMAIL], deactivated_at=None):
        renew_pass(member, school)

    if _is_email_available(ADMINISTRATOR_EMAIL):
        User.objects.create_superuser(ADMINISTRATOR_EMAIL, PASSWORD)
    coach = school.coaches["Olga Belova"]
    if _is_email_available(COACH_EMAIL) and coach.user_id is None:
        coach.user = User.objects.create(email=COACH_EMAIL, password=make_password(PASSWORD), is_staff=True)
        coach.save(update_fields=["user"])


def _is_email_available(email: str) -> bool:
    return not (User.objects.filter(email=email).exists() or Member.objects.filter(email=email).exists())


def _create_member(name: str, phone: str, email: str, *, day_offset: int) -> Member:
    created_at = build_datetime(get_relative_date(day_offset), 9)
    return Member.objects.create(name=name, phone=phone, email=email, created_at=created_at)


def _create_account(member: Member) -> None:
    member.user = User.objects.create(email=member.email, password=make_password(PASSWORD))
    member.consented_at = member.email_verified_at = member.created_at
    member.save()
