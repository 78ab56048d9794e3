"""The sample school, and later runs over it. The module seeds once, and each test's changes are rolled back."""

from collections import Counter
from datetime import timedelta

import pytest
from django.apps import apps
from django.contrib.auth.hashers import make_password
from django.core.management import call_command
from django.db import connection, transaction
from django.db.models import Exists, F, OuterRef
from django.test import override_settings
from django.utils import timezone
from time_machine import travel

from dev.gateway.models import FakePayment
from dev.seed.dates import build_datetime, get_relative_date
from setka.accounts.models import Member, User
from setka.billing.models import Order, PaymentMethod
from setka.bookings.models import Booking
from setka.bookings.selectors import list_live_bookings
from setka.bookings.services.bookings import cancel_booking, create_booking
from setka.bookings.services.sessions import cancel_session
from setka.checkout.consistency.report import find_discrepancies
from setka.content.models import Material, NewsItem
from setka.content.selectors import list_published_materials, list_published_news, list_unannounced_news
from setka.core.models import School
from setka.notifications.models import Delivery
from setka.passes.eligibility import select_default_pass
from setka.passes.models import PassProduct
from setka.privacy.services import request_deletion, start_deletion
from setka.privacy.tasks import anonymize_member
from setka.schedule.models import Coach, Hall, Level, SessionStatus, TrainingSession
from setka.schedule.selectors import list_sessions
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module", autouse=True)
def seeded_media_root(django_db_setup, django_db_blocker, tmp_path_factory):
    media_root = tmp_path_factory.mktemp("media")
    # The clock is frozen so that the date cannot change between the seed and a test.
    with travel(timezone.now().timestamp(), tick=False), django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=media_root):
            call_command("seed_demo")
        # Otherwise the teardown of every test would check the seed's deferred foreign keys again.
        connection.check_constraints()
        yield media_root
        transaction.set_rollback(True)


@pytest.fixture
def regular():
    return Member.objects.get(email="player@example.com")


def list_sessions_between(first_day_offset, last_day_offset):
    return list_sessions(first_date=get_relative_date(first_day_offset), last_date=get_relative_date(last_day_offset))


def book_available_session(member):
    session = list_sessions_between(4, 13).filter(level__order=4, booked_count__lt=F("capacity")).first()
    member_pass = select_default_pass(member_id=member.id, session=session)
    return create_booking(member_id=member.id, session_id=session.id, pass_id=member_pass.id)


def delete_member(member):
    request_deletion(member_id=member.id)
    start_deletion(member_id=member.id)
    anonymize_member(member.id)


def dump_database():
    return {model: list(model.objects.order_by("pk").values()) for model in apps.get_models()}


def test_seed_is_consistent():
    assert list(find_discrepancies()) == []


def test_each_day_of_ten_weeks_has_four_to_six_sessions():
    session_counts = Counter(session.local_date for session in list_sessions_between(-42, 27))

    assert (len(session_counts), set(session_counts.values())) == (70, {4, 5, 6})


@pytest.mark.parametrize(
    "conditions",
    [
        pytest.param({"booked_count": F("capacity"), "waitlist_count": 0}, id="full"),
        pytest.param({"booked_count": F("capacity"), "waitlist_count__gt": 0}, id="waitlisted"),
        pytest.param({"booked_count__range": (F("capacity") - 3, F("capacity") - 1)}, id="nearly_full"),
        pytest.param({"status": SessionStatus.CANCELLED}, id="cancelled"),
    ],
)
def test_visible_schedule_has_each_session_state(conditions):
    assert list_sessions_between(1, 13).filter(**conditions).exists()


def test_no_member_has_overlapping_bookings():
    overlapping_bookings = list_live_bookings().filter(
        member=OuterRef("member"),
        session__starts_at__lt=OuterRef("session__ends_at"),
        session__ends_at__gt=OuterRef("session__starts_at"),
    )

    assert not list_live_bookings().filter(Exists(overlapping_bookings.exclude(id=OuterRef("id")))).exists()


def test_every_booking_is_within_the_validity_of_its_pass():
    validity = (F("member_pass__valid_from"), F("member_pass__valid_until"))

    assert not Booking.objects.filter(order=None).exclude(session__starts_at__date__range=validity).exists()


def test_every_paid_card_order_is_known_to_the_gateway():
    orders = Order.objects.filter(payment_method=PaymentMethod.CARD).exclude(paid_at=None)

    assert set(FakePayment.objects.values_list("order_id", "amount")) == set(orders.values_list("id", "amount"))


def test_seed_leaves_nothing_to_deliver_or_announce():
    assert (Delivery.objects.count(), list_unannounced_news().count()) == (0, 0)


@pytest.mark.parametrize("model", [School, Coach, PassProduct, NewsItem, Material])
def test_rows_pass_model_validation(settings, seeded_media_root, model):
    settings.MEDIA_ROOT = seeded_media_root
    rows = list(model.objects.all())

    assert rows
    for row in rows:
        row.full_clean()


def test_content_of_every_kind_is_published():
    assert list_published_news().count() == 5
    assert Counter(item.kind for item in list_published_materials()) == {"article": 4, "video": 1, "document": 1}


def test_only_olga_belova_has_no_photo():
    assert Coach.objects.get(photo="").name == "Olga Belova"


@pytest.mark.parametrize("email", ["player@example.com", "newcomer@example.com"])
def test_player_login_signs_in(guest_client, email):
    assert guest_client.post("/api/v1/auth/login", {"email": email, "password": "volleyball"}).status_code == 200


def test_administrator_login_is_a_superuser():
    assert User.objects.get(email="admin@example.com", is_staff=True, is_superuser=True).check_password("volleyball")


def test_coach_login_is_linked_to_a_coach():
    user = User.objects.get(email="coach@example.com", is_staff=True, is_superuser=False, coach__name="Olga Belova")

    assert user.check_password("volleyball")


def test_newcomer_has_no_history():
    newcomer = Member.objects.get(email="newcomer@example.com")

    assert (newcomer.orders.count(), newcomer.bookings.count(), newcomer.notifications.count()) == (0, 0, 0)


def test_unregistered_member_has_an_active_desk_pass():
    member_pass = Member.objects.get(email="unregistered@example.com", user=None).passes.get()

    assert (member_pass.current_status, member_pass.order.payment_method) == ("active", "desk")


def test_regular_has_current_and_earlier_passes(regular):
    passes = regular.passes.exclude(order__paid_at=None).order_by("valid_from")

    assert [(member_pass.status, member_pass.sessions_remaining) for member_pass in passes] == [
        ("expired", 1),
        ("exhausted", 0),
        ("active", 5),
        ("active", 4),
    ]


def test_regular_has_every_booking_outcome(regular):
    assert set(regular.bookings.values_list("status", "is_charged")) == {
        ("booked", True),
        ("attended", True),
        ("no_show", True),
        ("cancelled_by_member", False),
        ("cancelled_by_member", True),
        ("cancelled_by_school", False),
    }


def test_regular_has_paid_declined_and_refunded_orders(regular):
    expected = {("pass", "paid"), ("pass", "failed"), ("single_visit", "refunded")}

    assert set(regular.orders.values_list("kind", "status")) == expected


def test_regular_has_read_and_unread_notifications(regular):
    assert {notification.read_at is None for notification in regular.notifications.all()} == {True, False}


def test_seeded_waitlist_promotes_a_member_when_capacity_is_released(regular):
    session = regular.waitlist_entries.get().session
    waiting_member_ids = [entry.member_id for entry in session.waitlist_entries.all()]
    booking = session.bookings.first()

    cancel_booking(member_id=booking.member_id, booking_id=booking.id)

    assert session.bookings.filter(member__in=waiting_member_ids).count() == 1


def test_second_run_changes_nothing():
    expected = dump_database()

    call_command("seed_demo")

    assert dump_database() == expected


def test_second_run_needs_few_queries(django_assert_max_num_queries):
    with django_assert_max_num_queries(45):
        call_command("seed_demo")


def test_second_run_keeps_edits(regular):
    book_available_session(regular)
    cancel_session(session_id=list_sessions_between(2, 2).last().id)
    list_sessions_between(20, 20).first().delete()
    NewsItem.objects.first().delete()
    School.objects.update(phone="+7 495 000-00-00")
    User.objects.update(password=make_password("another-password"))
    for model in (Hall, Level, Coach, PassProduct, Member):
        model.objects.filter(id=model.objects.first().id).update(name="Renamed")
    expected = dump_database()

    call_command("seed_demo")

    assert dump_database() == expected


@pytest.mark.parametrize("day_count", [1, 20, 200])
def test_later_run_extends_the_schedule_consistently(now, time_machine, day_count):
    time_machine.shift(timedelta(days=day_count))

    call_command("seed_demo")

    assert len({session.local_date for session in list_sessions_between(-42, 27)}) == 70
    assert not list_sessions_between(0, 13).filter(bookings=None).exists()
    assert list(find_discrepancies()) == []


def test_later_run_keeps_existing_bookings(regular, now, time_machine):
    book_available_session(regular)
    existing_bookings = set(Booking.objects.values_list())
    time_machine.shift(timedelta(days=3))

    call_command("seed_demo")

    assert existing_bookings < set(Booking.objects.values_list())


def test_later_run_skips_slots_that_clash_with_a_session_added_by_staff(now, time_machine):
    day, hall = get_relative_date(28), Hall.objects.get(name="Sokolniki")
    session = SessionFactory(hall=hall, starts_at=build_datetime(day, 6), ends_at=build_datetime(day, 23))
    time_machine.shift(timedelta(days=1))

    call_command("seed_demo")

    assert list(TrainingSession.objects.filter(starts_at__date=day, hall=hall)) == [session]
    assert TrainingSession.objects.filter(starts_at__date=day).exclude(hall=hall).exists()


def test_later_run_is_consistent_when_no_product_fits(now, time_machine):
    PassProduct.objects.update(valid_days=1)
    time_machine.shift(timedelta(days=10))

    call_command("seed_demo")

    assert list(find_discrepancies()) == []


def test_regular_can_book_after_every_seeded_pass_has_ended(regular, now, time_machine):
    time_machine.shift(timedelta(days=35))

    call_command("seed_demo")

    assert book_available_session(regular).member_pass.sessions_remaining == 7


def test_run_after_data_deletion_leaves_the_member_anonymized(regular):
    delete_member(regular)

    call_command("seed_demo")

    regular.refresh_from_db()
    assert (regular.name, regular.email, regular.user) == ("", "", None)


def test_run_after_data_deletion_creates_the_login_as_a_new_member(regular):
    delete_member(regular)

    call_command("seed_demo")

    assert Member.objects.get(user__email="player@example.com") != regular
    assert list(find_discrepancies()) == []
