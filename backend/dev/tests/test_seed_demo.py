"""The sample school that the first run creates."""

from collections import Counter

import pytest
from django.db.models import Exists, F, OuterRef

from dev.gateway.models import FakePayment
from dev.tests.seed_selectors import list_sessions_between
from setka.accounts.models import Member, User
from setka.billing.models import Order, PaymentMethod
from setka.bookings.models import Booking
from setka.bookings.selectors import list_live_bookings
from setka.bookings.services.bookings import cancel_booking
from setka.checkout.consistency.report import find_discrepancies
from setka.content.models import Material, NewsItem
from setka.content.selectors import list_published_materials, list_published_news, list_unannounced_news
from setka.core.models import School
from setka.notifications.models import Delivery
from setka.passes.models import PassProduct
from setka.schedule.models import Coach, SessionStatus

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seeded_media_root")]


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
