from datetime import timedelta

import pytest
from django.utils import timezone

from setka.billing.models import Transaction, TransactionKind
from setka.bookings.models import BookingStatus
from setka.bookings.services.bookings import cancel_booking, create_booking
from setka.bookings.tests.factories import BookingFactory
from setka.checkout.tests.flows import get_error
from setka.notifications.models import Notification, NotificationKind
from setka.passes.models import Pass, PassStatus
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.usefixtures("now")


@pytest.fixture
def member_pass(member):
    return PassFactory(
        member=member, price_paid=720_000, refund_session_price=120_000, sessions_total=8, sessions_remaining=5
    )


def get_preview(client, member_pass):
    return client.get(f"/api/v1/passes/{member_pass.id}/refund-preview")


def post_cancellation(client, member_pass, expected_refund_amount):
    return client.post(f"/api/v1/passes/{member_pass.id}/cancel", {"expectedRefundAmount": expected_refund_amount})


def get_status_and_refunds():
    refunds = Transaction.objects.filter(kind=TransactionKind.REFUND).values_list("amount", flat=True)
    return Pass.objects.get().status, list(refunds)


def test_guest_gets_401(guest_client, member_pass):
    assert get_preview(guest_client, member_pass).status_code == 401
    assert post_cancellation(guest_client, member_pass, 360_000).status_code == 401


def test_pass_of_another_member_is_not_found(member_client):
    other_pass = PassFactory(price_paid=720_000)

    assert get_error(get_preview(member_client, other_pass)) == (404, "not_found")
    assert get_error(post_cancellation(member_client, other_pass, 720_000)) == (404, "not_found")


def test_preview_has_the_parts_of_the_refund(member_client, member_pass):
    assert get_preview(member_client, member_pass).json() == {
        "pricePaid": 720_000,
        "sessionsUsed": 3,
        "sessionsRemaining": 5,
        "refundSessionPrice": 120_000,
        "usedAmount": 360_000,
        "refundAmount": 360_000,
        "paymentMethod": "card",
        "futureBookings": [],
    }


def test_preview_lists_only_live_future_bookings_of_this_pass(member, member_client, member_pass, now):
    BookingFactory(member=member)
    BookingFactory(member=member, member_pass=member_pass, status=BookingStatus.CANCELLED_BY_MEMBER)
    BookingFactory(member=member, member_pass=member_pass, session__starts_at=now)
    expected = BookingFactory(member=member, member_pass=member_pass, session__starts_at=now + timedelta(seconds=1))

    future_bookings = get_preview(member_client, member_pass).json()["futureBookings"]

    assert [booking["id"] for booking in future_bookings] == [str(expected.id)]


def test_preview_query_count_does_not_depend_on_the_booking_count(
    member, member_client, member_pass, django_assert_num_queries
):
    BookingFactory.create_batch(3, member=member, member_pass=member_pass)

    with django_assert_num_queries(4):
        get_preview(member_client, member_pass)


@pytest.mark.parametrize(
    ("pass_fields", "expected_status"), [({"sessions_remaining": 0}, 200), ({"status": PassStatus.EXPIRED}, 409)]
)
def test_inactive_pass_has_a_preview_only_if_cancelling_its_bookings_reactivates_it(
    member, member_client, pass_fields, expected_status
):
    member_pass = PassFactory(member=member, **pass_fields)
    BookingFactory(member=member, member_pass=member_pass)

    assert get_preview(member_client, member_pass).status_code == expected_status


def test_late_cancellation_counts_as_a_used_session(member, member_client, member_pass, now):
    session = SessionFactory(starts_at=now + timedelta(hours=2))
    booking = create_booking(member_id=member.id, session_id=session.id, pass_id=member_pass.id)
    cancel_booking(member_id=member.id, booking_id=booking.id, accept_charge=True)

    assert get_preview(member_client, member_pass).json()["refundAmount"] == 240_000


def test_cancellation_records_the_previewed_refund(member_client, member_pass):
    response = post_cancellation(member_client, member_pass, 360_000)

    assert (response.status_code, response.json()) == (200, {"refundAmount": 360_000})
    assert get_status_and_refunds() == (PassStatus.CANCELLED, [360_000])


def test_repeated_cancellation_refunds_and_notifies_once(member_client, member_pass):
    post_cancellation(member_client, member_pass, 360_000)

    response = post_cancellation(member_client, member_pass, 360_000)

    assert response.json() == {"refundAmount": 360_000}
    assert get_status_and_refunds() == (PassStatus.CANCELLED, [360_000])
    assert Notification.objects.get().kind == NotificationKind.CARD_REFUND


def test_cancellation_with_a_refund_of_zero_records_no_transaction(member, member_client):
    member_pass = PassFactory(member=member, price_paid=720_000, sessions_total=8, sessions_remaining=1)

    post_cancellation(member_client, member_pass, 0)

    assert get_status_and_refunds() == (PassStatus.CANCELLED, [])


def test_future_booking_blocks_the_cancellation(member, member_client, member_pass):
    BookingFactory(member=member, member_pass=member_pass)

    response = post_cancellation(member_client, member_pass, 360_000)

    assert (get_error(response), get_status_and_refunds()) == ((409, "future_bookings"), (PassStatus.ACTIVE, []))


@pytest.mark.parametrize("expected_refund_amount", [359_999, 360_001])
def test_changed_refund_blocks_the_cancellation(member_client, member_pass, expected_refund_amount):
    response = post_cancellation(member_client, member_pass, expected_refund_amount)

    assert (get_error(response), get_status_and_refunds()) == ((409, "refund_changed"), (PassStatus.ACTIVE, []))


@pytest.mark.parametrize("status", [PassStatus.PENDING_PAYMENT, PassStatus.EXHAUSTED, PassStatus.EXPIRED])
def test_inactive_pass_cannot_be_cancelled(member, member_client, status):
    member_pass = PassFactory(member=member, status=status, price_paid=720_000)

    assert get_error(post_cancellation(member_client, member_pass, 720_000)) == (409, "pass_not_active")


@pytest.mark.parametrize(("days_after_valid_until", "expected_status"), [(0, 200), (1, 409)])
def test_pass_can_be_cancelled_through_its_last_day(member, member_client, days_after_valid_until, expected_status):
    valid_until = timezone.localdate() - timedelta(days=days_after_valid_until)
    member_pass = PassFactory(member=member, valid_until=valid_until, price_paid=720_000)

    assert post_cancellation(member_client, member_pass, 720_000).status_code == expected_status


@pytest.mark.parametrize("expected_refund_amount", [None, -1, 3600.5, "all"])
def test_invalid_expected_amount_gets_400(member_client, member_pass, expected_refund_amount):
    response = post_cancellation(member_client, member_pass, expected_refund_amount)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["expectedRefundAmount"])
