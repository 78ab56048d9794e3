from datetime import timedelta

import pytest
from django.core.exceptions import ValidationError

from setka.bookings.errors import CapacityBelowBookingsError, SessionCancelledError
from setka.bookings.services.sessions import update_session
from setka.bookings.tests.factories import BookingFactory, ReservationFactory, WaitlistEntryFactory
from setka.bookings.tests.queries import list_notification_kinds
from setka.bookings.tests.requests import delete_booking, post_booking
from setka.core.tests.rows import reload_row
from setka.passes.tests.factories import PassFactory
from setka.schedule.models import SessionStatus
from setka.schedule.tests.details import build_details
from setka.schedule.tests.factories import CoachFactory, HallFactory, SessionFactory

pytestmark = pytest.mark.django_db


def apply_changes(session, **changes):
    return update_session(session_id=session.id, details=build_details(session, **changes))


@pytest.mark.parametrize("row_factory", [BookingFactory, ReservationFactory, WaitlistEntryFactory])
def test_hall_change_notifies_the_affected_member(row_factory):
    row = row_factory()

    apply_changes(row.session, hall=HallFactory(name="North"))

    notification = row.member.notifications.get()
    assert (notification.kind, notification.context["hall"]) == ("session_changed", "North")


@pytest.mark.parametrize("field", ["starts_at", "ends_at"])
def test_time_change_notifies_the_booked_member(field):
    booking = BookingFactory()

    apply_changes(booking.session, **{field: getattr(booking.session, field) + timedelta(minutes=15)})

    assert list_notification_kinds(booking.member) == ["session_changed"]


def test_hall_change_makes_a_late_cancellation_free(now):
    booking = BookingFactory(session__starts_at=now + timedelta(seconds=1))

    apply_changes(booking.session, hall=HallFactory())

    assert delete_booking(booking).json()["isCharged"] is False


def test_time_change_moves_the_booking_deadline_to_the_new_start(now):
    booking = BookingFactory()

    apply_changes(booking.session, starts_at=now + timedelta(hours=10))

    assert reload_row(booking).cancellation_deadline == now + timedelta(hours=10)


def test_booking_made_after_a_time_change_has_the_standard_deadline(now):
    session = apply_changes(SessionFactory(), starts_at=now + timedelta(hours=10))

    post_booking(PassFactory(), session)

    assert session.bookings.get().cancellation_deadline == now + timedelta(hours=6)


def test_other_changes_do_not_affect_a_booking():
    booking = BookingFactory()

    apply_changes(booking.session, coach=CoachFactory(), description="Serving", single_price=150_000, capacity=14)

    assert list_notification_kinds(booking.member) == []
    assert reload_row(booking).cancellation_deadline == booking.cancellation_deadline


def test_postponing_extends_a_pass_to_the_new_date():
    session = SessionFactory()
    booking = BookingFactory(session=session, member_pass__valid_until=session.local_date)

    apply_changes(session, starts_at=session.starts_at + timedelta(days=3))

    assert reload_row(booking.member_pass).valid_until == session.local_date + timedelta(days=3)


def test_capacity_may_equal_booked_count():
    assert apply_changes(SessionFactory(booked_count=5), capacity=5).remaining_capacity == 0


def test_capacity_below_booked_count_is_refused():
    with pytest.raises(CapacityBelowBookingsError):
        apply_changes(SessionFactory(booked_count=5), capacity=4)


def test_cancelled_session_is_refused():
    with pytest.raises(SessionCancelledError):
        apply_changes(SessionFactory(status=SessionStatus.CANCELLED), capacity=14)


def test_occupied_hall_is_refused_without_a_notification():
    booking = BookingFactory()
    occupied_hall = SessionFactory(starts_at=booking.session.starts_at).hall

    with pytest.raises(ValidationError, match="This hall has another session"):
        apply_changes(booking.session, hall=occupied_hall)

    assert list_notification_kinds(booking.member) == []
