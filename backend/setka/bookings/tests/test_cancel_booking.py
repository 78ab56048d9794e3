from datetime import timedelta

import pytest

from setka.bookings.models import BookingStatus
from setka.bookings.services.bookings import cancel_booking
from setka.bookings.tests.factories import BookingFactory, SingleVisitBookingFactory
from setka.bookings.tests.queries import get_booked_count, get_sessions_remaining, list_refund_amounts
from setka.bookings.tests.requests import delete_booking
from setka.core.tests.responses import get_invalid_fields, get_outcome
from setka.core.tests.rows import reload_row
from setka.passes.models import PassStatus

pytestmark = pytest.mark.django_db


@pytest.fixture
def late_booking(now):
    return BookingFactory(session__starts_at=now + timedelta(hours=2), member_pass__sessions_remaining=4)


@pytest.mark.parametrize("query", ["", "acceptCharge=true"])
def test_cancellation_before_the_deadline_credits_the_pass(query):
    booking = BookingFactory(member_pass__sessions_remaining=4)

    response = delete_booking(booking, query)

    assert response.json()["isCharged"] is False
    assert get_sessions_remaining(booking.member_pass) == 5


def test_cancellation_records_the_status_and_the_time(now):
    booking = BookingFactory()

    delete_booking(booking)

    booking.refresh_from_db()
    assert (booking.status, booking.cancelled_at) == (BookingStatus.CANCELLED_BY_MEMBER, now)


def test_response_embeds_the_decremented_booked_count():
    assert delete_booking(BookingFactory()).json()["session"]["bookedCount"] == 0


@pytest.mark.parametrize(
    ("lead_time", "expected"),
    [(timedelta(hours=4), (200, None)), (timedelta(hours=4, seconds=-1), (409, "late_cancellation"))],
)
def test_cancellation_is_free_up_to_and_including_the_deadline(now, lead_time, expected):
    assert get_outcome(delete_booking(BookingFactory(session__starts_at=now + lead_time))) == expected


def test_deadline_of_the_booking_overrides_that_of_the_session(now):
    booking = BookingFactory(session__starts_at=now + timedelta(hours=1), cancellation_deadline=now)

    assert delete_booking(booking).json()["isCharged"] is False


@pytest.mark.parametrize("query", ["", "acceptCharge=false"])
def test_late_cancellation_without_consent_keeps_the_booking(late_booking, query):
    delete_booking(late_booking, query)

    assert reload_row(late_booking).status == BookingStatus.BOOKED


def test_late_cancellation_releases_capacity_without_a_credit(late_booking):
    response = delete_booking(late_booking, "acceptCharge=true")

    assert response.json()["isCharged"] is True
    assert (get_booked_count(late_booking.session), get_sessions_remaining(late_booking.member_pass)) == (0, 4)


def test_school_can_waive_the_charge(late_booking):
    cancel_booking(member_id=late_booking.member_id, booking_id=late_booking.id, waive_charge=True)

    assert get_sessions_remaining(late_booking.member_pass) == 5


def test_member_cannot_waive_the_charge(late_booking):
    assert get_outcome(delete_booking(late_booking, "waiveCharge=true")) == (409, "late_cancellation")


def test_malformed_accept_charge_returns_400(late_booking):
    assert get_invalid_fields(delete_booking(late_booking, "acceptCharge=2")) == {"acceptCharge"}


@pytest.mark.parametrize(("lead_seconds", "expected"), [(1, (200, None)), (0, (409, "session_started"))])
def test_cancellation_is_refused_from_the_start(now, lead_seconds, expected):
    booking = BookingFactory(session__starts_at=now + timedelta(seconds=lead_seconds))

    assert get_outcome(delete_booking(booking, "acceptCharge=true")) == expected


def test_credit_reactivates_an_exhausted_pass():
    booking = BookingFactory(member_pass__sessions_remaining=0)

    delete_booking(booking)

    assert reload_row(booking.member_pass).status == PassStatus.ACTIVE


def test_repeated_cancellation_succeeds_and_has_no_effect():
    booking = BookingFactory(member_pass__sessions_remaining=4, session__booked_count=6)

    assert [delete_booking(booking).status_code for _ in range(2)] == [200, 200]
    assert (get_sessions_remaining(booking.member_pass), get_booked_count(booking.session)) == (5, 6)


def test_booking_cancelled_by_the_school_keeps_its_status():
    booking = BookingFactory(status=BookingStatus.CANCELLED_BY_SCHOOL)

    assert delete_booking(booking).json()["status"] == "cancelled_by_school"


@pytest.mark.parametrize(("lead_hours", "expected_refunds"), [(4, [150_000]), (3, [])])
def test_single_visit_is_refunded_only_before_the_deadline(now, lead_hours, expected_refunds):
    booking = SingleVisitBookingFactory(session__starts_at=now + timedelta(hours=lead_hours), order__amount=150_000)

    delete_booking(booking, "acceptCharge=true")

    assert list_refund_amounts(booking.member) == expected_refunds
