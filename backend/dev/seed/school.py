"""The school's contacts, halls, levels, coaches and products. A row that exists is left as it is."""

from dataclasses import dataclass
from typing import TypeVar

from django.db.models import prefetch_related_objects

from dev.seed.coaches import COACH_PROFILES, CoachProfile
from dev.seed.files import read_media_file
from dev.seed.ids import build_seed_id
from setka.core.models import School
from setka.core.selectors import get_school
from setka.passes.models import PassProduct
from setka.schedule.models import Coach, Hall, Level

NamedModelT = TypeVar("NamedModelT", Hall, Level, Coach, PassProduct)


@dataclass(frozen=True)
class ProductTerms:
    name: str
    sessions_total: int
    valid_days: int
    price: int
    level_names: tuple[str, ...] = ()


@dataclass(frozen=True)
class SeededSchool:
    """The mappings are keyed by the seeded name, which may differ from the row's current name."""

    settings: School
    halls: dict[str, Hall]
    levels: dict[str, Level]
    coaches: dict[str, Coach]
    products: dict[str, PassProduct]


HALL_ADDRESSES = {
    "Sokolniki": "12 Sportivnaya St, 2nd floor",
    "Taganka": "4 Shkolnaya St",
    "Dinamo": "36 Parkovaya Alley",
}
LEVEL_NAMES = ["Beginner", "Intermediate", "Advanced", "Pro"]
PRODUCTS = [
    ProductTerms("4 sessions", sessions_total=4, valid_days=30, price=400_000),
    ProductTerms("8 sessions", sessions_total=8, valid_days=30, price=720_000),
    ProductTerms("12 sessions", sessions_total=12, valid_days=60, price=960_000),
    ProductTerms("First steps", sessions_total=4, valid_days=30, price=320_000, level_names=("Beginner",)),
]


def seed_school() -> SeededSchool:
    levels = {name: _get_or_create_row(Level, name, order=order)[0] for order, name in enumerate(LEVEL_NAMES, start=1)}
    return SeededSchool(
        settings=_seed_contacts(),
        halls={name: _get_or_create_row(Hall, name, address_text=text)[0] for name, text in HALL_ADDRESSES.items()},
        levels=levels,
        coaches={profile.name: _seed_coach(profile, levels) for profile in COACH_PROFILES},
        products={terms.name: _seed_product(terms, levels) for terms in PRODUCTS},
    )


def _seed_contacts() -> School:
    school = get_school()
    if not (school.phone or school.email or school.privacy_policy_url):
        school.phone = "+7 495 000-12-12"
        school.email = "hello@setka.example"
        school.privacy_policy_url = "https://setka.example/privacy"
        school.save()
    return school


def _seed_coach(profile: CoachProfile, levels: dict[str, Level]) -> Coach:
    photo = read_media_file(profile.photo_file_name) if profile.photo_file_name else ""
    coach, is_created = _get_or_create_row(Coach, profile.name, bio=profile.bio, photo=photo)
    if is_created:
        coach.levels.set([levels[name] for name in profile.level_names])
    return coach


def _seed_product(terms: ProductTerms, levels: dict[str, Level]) -> PassProduct:
    product, is_created = _get_or_create_row(
        PassProduct, terms.name, sessions_total=terms.sessions_total, valid_days=terms.valid_days, price=terms.price
    )
    if is_created:
        product.levels.set([levels[name] for name in terms.level_names])
    prefetch_related_objects([product], "levels")
    return product


def _get_or_create_row(model: type[NamedModelT], name: str, **defaults: object) -> tuple[NamedModelT, bool]:
    """Match by id, for a renamed row, and then by `name`, for a row that predates the seed."""
    row_id = build_seed_id(model.__name__, name)
    row = model.objects.filter(id=row_id).first() or model.objects.filter(name=name).first()
    if row is not None:
        return row, False
    return model.objects.create(id=row_id, name=name, **defaults), True
