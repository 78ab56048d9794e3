from datetime import date, datetime, timedelta

import pytest
from django.utils import timezone

from setka.accounts.errors import MemberDeactivatedError
from setka.bookings.models import Booking, BookingStatus, Reservation
from setka.bookings.services.bookings import create_booking
from setka.bookings.tests.factories import BookingFactory, FullSessionFactory, ReservationFactory
from setka.bookings.tests.queries import get_booked_count, get_sessions_remaining
from setka.bookings.tests.requests import post_booking
from setka.core.tests.responses import get_outcome
from setka.core.tests.rows import reload_row
from setka.passes.models import PassStatus
from setka.passes.tests.factories import PassFactory
from setka.schedule.models import SessionStatus
from setka.schedule.tests.factories import LevelFactory, SessionFactory

pytestmark = pytest.mark.django_db

CREATED = (201, None)
PASS_NOT_ELIGIBLE = (409, "pass_not_eligible")


def test_booking_debits_the_pass_and_increments_booked_count():
    member_pass, session = PassFactory(sessions_remaining=5), SessionFactory(capacity=12, booked_count=11)

    post_booking(member_pass, session)

    assert (get_sessions_remaining(member_pass), get_booked_count(session)) == (4, 12)


def test_response_embeds_the_updated_session(now, guest_client):
    member_pass, session = PassFactory(), SessionFactory()

    response = post_booking(member_pass, session)

    assert response.json() == {
        "id": str(Booking.objects.get().id),
        "memberId": str(member_pass.member_id),
        "sessionId": str(session.id),
        "passId": str(member_pass.id),
        "pricePaid": None,
        "status": "booked",
        "isCharged": True,
        "cancellationDeadline": timezone.localtime(session.cancellation_deadline).isoformat(),
        "createdAt": timezone.localtime(now).isoformat(),
        "cancelledAt": None,
        "session": guest_client.get(f"/api/v1/sessions/{session.id}").json(),
    }


def test_last_session_exhausts_the_pass():
    member_pass = PassFactory(sessions_remaining=1)

    post_booking(member_pass, SessionFactory())

    assert reload_row(member_pass).status == PassStatus.EXHAUSTED


@pytest.mark.parametrize(
    ("lead_time", "expected"),
    [
        (timedelta(minutes=30, seconds=1), CREATED),
        (timedelta(minutes=30), (409, "booking_closed")),
        (timedelta(days=-1), (409, "booking_closed")),
    ],
)
def test_booking_closes_30_minutes_before_the_start(now, lead_time, expected):
    assert get_outcome(post_booking(PassFactory(), SessionFactory(starts_at=now + lead_time))) == expected


def test_cancelled_session_returns_409():
    session = SessionFactory(status=SessionStatus.CANCELLED)

    assert get_outcome(post_booking(PassFactory(), session)) == (409, "session_cancelled")


def test_full_session_returns_409_without_a_debit():
    member_pass = PassFactory(sessions_remaining=5)

    assert get_outcome(post_booking(member_pass, FullSessionFactory())) == (409, "full")
    assert get_sessions_remaining(member_pass) == 5


def test_repeated_request_returns_already_booked_although_session_and_pass_are_exhausted():
    member_pass, session = PassFactory(sessions_remaining=1), SessionFactory(capacity=1)
    post_booking(member_pass, session)

    assert get_outcome(post_booking(member_pass, session)) == (409, "already_booked")


def test_repeated_request_returns_already_booked_after_booking_has_closed(now):
    booking = BookingFactory(session__starts_at=now + timedelta(minutes=30))

    assert get_outcome(post_booking(booking.member_pass, booking.session)) == (409, "already_booked")


@pytest.mark.parametrize(
    ("offset_minutes", "expected"),
    [(-90, CREATED), (-89, (409, "overlapping_booking")), (89, (409, "overlapping_booking")), (90, CREATED)],
)
def test_90_minute_sessions_may_be_adjacent_but_not_overlap(offset_minutes, expected):
    booking = BookingFactory()
    session = SessionFactory(starts_at=booking.session.starts_at + timedelta(minutes=offset_minutes))

    assert get_outcome(post_booking(booking.member_pass, session)) == expected


def test_member_can_book_again_after_cancelling():
    booking = BookingFactory(status=BookingStatus.CANCELLED_BY_MEMBER)

    assert get_outcome(post_booking(booking.member_pass, booking.session)) == CREATED


@pytest.mark.parametrize("status", [status for status in PassStatus if status != PassStatus.ACTIVE])
def test_pass_must_be_active(status):
    assert get_outcome(post_booking(PassFactory(status=status), SessionFactory())) == PASS_NOT_ELIGIBLE


def test_pass_is_expired_before_the_expiry_task_runs():
    member_pass = PassFactory(status=PassStatus.ACTIVE, valid_until=timezone.localdate() - timedelta(days=1))

    assert post_booking(member_pass, SessionFactory()).json()["message"] == "This pass has expired."


@pytest.mark.parametrize(
    ("starts_at", "expected"),
    [
        ("2030-03-03T23:59+03:00", PASS_NOT_ELIGIBLE),
        ("2030-03-04T00:00+03:00", CREATED),
        ("2030-03-10T23:59+03:00", CREATED),
        ("2030-03-11T00:00+03:00", PASS_NOT_ELIGIBLE),
    ],
)
def test_pass_validity_covers_whole_school_days(time_machine, starts_at, expected):
    time_machine.move_to(date(2030, 3, 1))
    member_pass = PassFactory(valid_from=date(2030, 3, 4), valid_until=date(2030, 3, 10))
    session = SessionFactory(starts_at=datetime.fromisoformat(starts_at))

    assert get_outcome(post_booking(member_pass, session)) == expected


def test_pass_with_levels_covers_only_those_levels():
    level = LevelFactory()
    member_pass = PassFactory(level_ids=[level.id])

    assert get_outcome(post_booking(member_pass, SessionFactory())) == PASS_NOT_ELIGIBLE
    assert get_outcome(post_booking(member_pass, SessionFactory(level=level))) == CREATED


def test_booking_replaces_the_own_reservation_in_a_full_session():
    reservation = ReservationFactory(session__capacity=1)

    response = post_booking(PassFactory(member=reservation.member), reservation.session)

    assert response.json()["session"]["bookedCount"] == 1
    assert not Reservation.objects.exists()


def test_reservation_of_another_member_counts_toward_capacity():
    reservation = ReservationFactory(session__capacity=1)

    assert get_outcome(post_booking(PassFactory(), reservation.session)) == (409, "full")


def test_create_booking_refuses_a_deactivated_member(now):
    member_pass, session = PassFactory(member__deactivated_at=now), SessionFactory()

    with pytest.raises(MemberDeactivatedError):
        create_booking(member_id=member_pass.member_id, session_id=session.id, pass_id=member_pass.id)
