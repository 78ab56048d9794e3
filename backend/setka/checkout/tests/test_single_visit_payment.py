from datetime import timedelta

import pytest

from setka.accounts.models import Member
from setka.bookings.models import Booking, Reservation
from setka.bookings.services.bookings import cancel_booking, create_booking
from setka.bookings.services.rescheduling import reschedule_booking
from setka.bookings.services.sessions import cancel_session
from setka.bookings.services.waitlist import join_waitlist
from setka.bookings.tasks import release_expired_reservations
from setka.checkout.services.reconciliation import reconcile_order
from setka.checkout.tests.flows import (
    decline_and_reconcile,
    get_booked_count,
    get_order_state,
    order_single_visit,
    pay_and_reconcile,
)
from setka.notifications.models import Notification, NotificationKind
from setka.passes.tests.factories import PassFactory
from setka.schedule.models import TrainingSession
from setka.schedule.tests.factories import SessionFactory

PAID_STATE = ("paid", [(-120_000, "completed")])
REFUNDED_STATE = ("refunded", [(-120_000, "completed"), (120_000, "pending")])


@pytest.fixture
def session(db, now):
    return SessionFactory(capacity=1, single_price=120_000, starts_at=now + timedelta(hours=24))


@pytest.fixture
def order(member, session):
    return order_single_visit(member, session)


@pytest.fixture
def expired_order(order, time_machine):
    time_machine.shift(timedelta(minutes=15))
    release_expired_reservations()
    return order


def book_with_pass(member_pass, session):
    return create_booking(member_id=member_pass.member_id, session_id=session.id, pass_id=member_pass.id)


def test_payment_turns_the_reservation_into_a_booking(gateway, session, order):
    pay_and_reconcile(gateway, order)

    assert get_order_state(order) == PAID_STATE
    assert (Booking.objects.get().order, get_booked_count(session), Reservation.objects.count()) == (order, 1, 0)


def test_live_reservation_is_booked_after_booking_has_closed(member, gateway, now, time_machine):
    order = order_single_visit(member, SessionFactory(starts_at=now + timedelta(minutes=31)))
    time_machine.shift(timedelta(minutes=10))

    pay_and_reconcile(gateway, order)

    assert Booking.objects.get().order == order


def test_payment_without_a_reservation_books_remaining_capacity(gateway, session, expired_order):
    pay_and_reconcile(gateway, expired_order)

    assert (Booking.objects.get().order, get_booked_count(session)) == (expired_order, 1)


def test_payment_after_a_decline_books_remaining_capacity(gateway, order):
    decline_and_reconcile(gateway, order)

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), Booking.objects.get().order) == (PAID_STATE, order)


def test_payment_for_a_session_that_has_filled_gives_one_refund_and_no_overbooking(gateway, session, expired_order):
    other_booking = book_with_pass(PassFactory(), session)

    pay_and_reconcile(gateway, expired_order)
    reconcile_order(order_id=expired_order.id)

    assert get_order_state(expired_order) == REFUNDED_STATE
    assert (Booking.objects.get(), get_booked_count(session)) == (other_booking, 1)


def test_waitlist_has_priority_over_a_payment_whose_reservation_has_expired(gateway, session, order, time_machine):
    waiting_member = PassFactory().member
    join_waitlist(member_id=waiting_member.id, session_id=session.id)
    time_machine.shift(timedelta(minutes=15))

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), Booking.objects.get().member) == (REFUNDED_STATE, waiting_member)


def test_member_is_notified_of_an_automatic_refund(member, gateway, session, expired_order):
    book_with_pass(PassFactory(), session)

    pay_and_reconcile(gateway, expired_order)

    notification = Notification.objects.get(member=member, target_id=expired_order.id)
    assert (notification.kind, notification.context) == (NotificationKind.UNFULFILLED_ORDER_REFUND, {"amount": 120_000})


def test_payment_without_a_reservation_is_refunded_after_booking_has_closed(gateway, order, time_machine):
    time_machine.shift(timedelta(hours=23, minutes=30))

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), Booking.objects.count(), Reservation.objects.count()) == (REFUNDED_STATE, 0, 0)


def test_payment_is_refunded_if_the_member_has_booked_an_overlapping_session(member, gateway, session, order):
    book_with_pass(PassFactory(member=member), SessionFactory(starts_at=session.starts_at))

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), get_booked_count(session)) == (REFUNDED_STATE, 0)


def test_payment_is_refunded_if_the_member_has_booked_the_session_with_a_pass(member, gateway, session, order):
    book_with_pass(PassFactory(member=member), session)

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), get_booked_count(session)) == (REFUNDED_STATE, 1)


def test_payment_is_refunded_if_the_school_has_cancelled_the_session(gateway, session, order):
    cancel_session(session_id=session.id)

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), get_booked_count(session)) == (REFUNDED_STATE, 0)


def test_payment_is_refunded_if_the_session_has_been_deleted(gateway, session, expired_order):
    session.delete()

    pay_and_reconcile(gateway, expired_order)

    assert get_order_state(expired_order) == REFUNDED_STATE


def test_expired_order_fails_if_the_session_has_been_deleted(session, expired_order):
    session.delete()

    reconcile_order(order_id=expired_order.id)

    assert get_order_state(expired_order) == ("failed", [(-120_000, "reversed")])


def test_payment_for_a_deactivated_member_is_refunded(gateway, session, order, now):
    Member.objects.update(deactivated_at=now)

    pay_and_reconcile(gateway, order)

    assert (get_order_state(order), get_booked_count(session)) == (REFUNDED_STATE, 0)


def test_second_payment_for_one_session_is_refunded(member, gateway, session, expired_order):
    new_order = order_single_visit(member, session)

    pay_and_reconcile(gateway, expired_order)
    pay_and_reconcile(gateway, new_order)

    assert (get_order_state(expired_order), get_order_state(new_order)) == (PAID_STATE, REFUNDED_STATE)
    assert get_booked_count(session) == 1


def test_failure_of_an_old_order_keeps_the_new_reservation(member, session, expired_order):
    new_order = order_single_visit(member, session)

    reconcile_order(order_id=expired_order.id)

    assert Reservation.objects.get().order == new_order


def test_repeated_cancellation_at_the_deadline_refunds_in_full_once(member, gateway, order, time_machine):
    pay_and_reconcile(gateway, order)
    time_machine.shift(timedelta(hours=20))

    cancel_booking(member_id=member.id, booking_id=order.booking.id)
    cancel_booking(member_id=member.id, booking_id=order.booking.id)

    assert get_order_state(order) == REFUNDED_STATE


def test_cancellation_after_the_deadline_is_not_refunded(member, gateway, order, time_machine):
    pay_and_reconcile(gateway, order)
    time_machine.shift(timedelta(hours=20, seconds=1))

    cancel_booking(member_id=member.id, booking_id=order.booking.id, accept_charge=True)

    assert get_order_state(order) == PAID_STATE


def test_school_cancellation_refunds_the_price_paid_after_a_price_change(gateway, session, order):
    pay_and_reconcile(gateway, order)
    TrainingSession.objects.update(single_price=200_000)

    cancel_session(session_id=session.id)

    assert get_order_state(order) == REFUNDED_STATE


def test_moved_visit_is_not_refunded_when_its_first_session_is_cancelled(member, gateway, session, order):
    pay_and_reconcile(gateway, order)
    reschedule_booking(member_id=member.id, booking_id=order.booking.id, session_id=SessionFactory().id)

    cancel_session(session_id=session.id)

    assert get_order_state(order) == PAID_STATE
