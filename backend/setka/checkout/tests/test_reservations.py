from datetime import timedelta

import pytest

from setka.billing.models import Order
from setka.billing.selectors import list_open_orders
from setka.bookings.errors import SessionFullError
from setka.bookings.models import Booking, Reservation
from setka.bookings.services.bookings import create_booking
from setka.bookings.services.sessions import cancel_session
from setka.bookings.services.waitlist import join_waitlist
from setka.bookings.tasks import release_expired_reservations
from setka.bookings.tests.factories import BookingFactory
from setka.checkout.tests.flows import (
    decline_and_reconcile,
    get_booked_count,
    get_error,
    get_order_state,
    order_single_visit,
    post_order,
)
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.usefixtures("now")


def test_order_charges_the_single_price_and_reserves_capacity_for_15_minutes(member, now):
    session = SessionFactory(single_price=150_000)

    order = order_single_visit(member, session)

    assert get_order_state(order) == ("pending", [(-150_000, "pending")])
    assert (get_booked_count(session), Reservation.objects.get().expires_at) == (1, now + timedelta(minutes=15))


@pytest.mark.parametrize(
    ("session_fields", "expected_code"),
    [({"capacity": 1, "booked_count": 1}, "full"), ({"status": "cancelled"}, "session_cancelled")],
)
def test_order_for_an_unavailable_session_is_refused(member_client, gateway, session_fields, expected_code):
    response = post_order(member_client, "single_visit", SessionFactory(**session_fields))

    assert get_error(response) == (409, expected_code)
    assert (Order.objects.count(), gateway.requests) == (0, [])


@pytest.mark.parametrize(("seconds_to_start", "expected_status"), [(30 * 60, 409), (30 * 60 + 1, 201)])
def test_ordering_closes_30_minutes_before_the_start(member_client, now, seconds_to_start, expected_status):
    session = SessionFactory(starts_at=now + timedelta(seconds=seconds_to_start))

    assert post_order(member_client, "single_visit", session).status_code == expected_status


def test_order_for_a_booked_session_is_refused(member, member_client):
    session = BookingFactory(member=member).session

    assert get_error(post_order(member_client, "single_visit", session)) == (409, "already_booked")


def test_order_for_an_overlapping_session_is_refused(member, member_client):
    session = SessionFactory(starts_at=BookingFactory(member=member).session.starts_at)

    assert get_error(post_order(member_client, "single_visit", session)) == (409, "overlapping_booking")


def test_third_reservation_is_refused(member, member_client):
    for session in SessionFactory.create_batch(2):
        order_single_visit(member, session)

    assert get_error(post_order(member_client, "single_visit", SessionFactory())) == (409, "reservation_limit")


def test_expired_reservations_do_not_count_towards_the_limit(member, time_machine):
    for session in SessionFactory.create_batch(2):
        order_single_visit(member, session)
    time_machine.shift(timedelta(minutes=15))

    assert order_single_visit(member, SessionFactory()).status == "pending"


def test_ordering_again_returns_the_open_order_without_extending_the_reservation(member, now, time_machine):
    session = SessionFactory(capacity=1)
    first_order = order_single_visit(member, session)
    time_machine.shift(timedelta(minutes=14, seconds=59))

    assert order_single_visit(member, session) == first_order
    assert Reservation.objects.get().expires_at == now + timedelta(minutes=15)


def test_ordering_after_expiry_replaces_the_reservation(member, time_machine):
    session = SessionFactory(capacity=1)
    first_order = order_single_visit(member, session)
    time_machine.shift(timedelta(minutes=15))

    second_order = order_single_visit(member, session)

    assert Reservation.objects.get().order == second_order != first_order
    assert get_booked_count(session) == 1


def test_expired_reservation_cannot_be_renewed_ahead_of_the_waitlist(member, time_machine):
    session = SessionFactory(capacity=1)
    order_single_visit(member, session)
    join_waitlist(member_id=PassFactory().member_id, session_id=session.id)
    time_machine.shift(timedelta(minutes=15))

    with pytest.raises(SessionFullError):
        order_single_visit(member, session)


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(15 * 60 - 1, 4), (15 * 60, 3)])
def test_expiry_task_run_twice_releases_the_capacity_once(member, time_machine, elapsed_seconds, expected_count):
    session = SessionFactory(booked_count=3)
    order_single_visit(member, session)
    time_machine.shift(elapsed_seconds)

    release_expired_reservations()
    release_expired_reservations()

    assert get_booked_count(session) == expected_count


def test_expiry_of_the_reservation_does_not_fail_the_order(member, time_machine):
    order = order_single_visit(member, SessionFactory(single_price=120_000))
    time_machine.shift(timedelta(minutes=15))

    release_expired_reservations()

    assert get_order_state(order) == ("pending", [(-120_000, "pending")])


def test_decline_releases_the_reservation(member, gateway):
    session = SessionFactory()

    decline_and_reconcile(gateway, order_single_visit(member, session))

    assert (get_booked_count(session), Reservation.objects.count()) == (0, 0)


def test_decline_gives_the_capacity_to_the_waitlist(member, gateway):
    session, waiting_member = SessionFactory(capacity=1), PassFactory().member
    order = order_single_visit(member, session)
    join_waitlist(member_id=waiting_member.id, session_id=session.id)

    decline_and_reconcile(gateway, order)

    assert (Booking.objects.get().member, get_booked_count(session)) == (waiting_member, 1)


def test_booking_with_a_pass_releases_the_reservation_and_closes_the_order(member):
    session = SessionFactory(capacity=1)
    order_single_visit(member, session)

    create_booking(member_id=member.id, session_id=session.id, pass_id=PassFactory(member=member).id)

    assert (get_booked_count(session), Reservation.objects.count(), list_open_orders(member.id).count()) == (1, 0, 0)


def test_school_cancellation_releases_the_reservation_and_closes_the_order(member):
    session = SessionFactory()
    order_single_visit(member, session)

    cancel_session(session_id=session.id)

    assert (get_booked_count(session), Reservation.objects.count(), list_open_orders(member.id).count()) == (0, 0, 0)
