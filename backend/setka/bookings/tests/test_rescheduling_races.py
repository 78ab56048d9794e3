from functools import partial

import pytest

from setka.bookings.services.bookings import cancel_booking
from setka.bookings.services.rescheduling import reschedule_booking
from setka.bookings.tests.factories import BookingFactory
from setka.bookings.tests.queries import get_booked_count, get_booked_members, get_sessions_remaining
from setka.bookings.tests.requests import delete_booking, post_reschedule
from setka.core.tests.concurrency import run_blocked_by, run_concurrently
from setka.core.tests.responses import count_outcomes, get_outcome
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)


def move_booking(booking, *targets):
    for target in targets:
        reschedule_booking(member_id=booking.member_id, booking_id=booking.id, session_id=target.id)


def test_members_moving_in_opposite_directions_do_not_deadlock():
    first_session, second_session = SessionFactory.create_batch(2)
    first_booking, second_booking = BookingFactory(session=first_session), BookingFactory(session=second_session)

    run_concurrently(
        [
            partial(move_booking, first_booking, *[second_session, first_session] * 10),
            partial(move_booking, second_booking, *[first_session, second_session] * 10),
        ]
    )

    assert get_booked_members(first_session) == {first_booking.member}
    assert (get_booked_count(first_session), get_booked_count(second_session)) == (1, 1)


def test_members_who_lose_the_race_for_the_target_keep_their_bookings():
    source, target = SessionFactory(), SessionFactory(capacity=1)
    bookings = BookingFactory.create_batch(6, session=source, member_pass__sessions_remaining=4)

    responses = run_concurrently([partial(post_reschedule, booking, target) for booking in bookings])

    assert count_outcomes(responses) == {(200, None): 1, (409, "full"): 5}
    assert (len(get_booked_members(source)), get_booked_count(source)) == (5, 5)
    assert {get_sessions_remaining(booking.member_pass) for booking in bookings} == {4}


def test_concurrent_move_to_the_same_target_succeeds_without_a_second_effect():
    booking, target = BookingFactory(), SessionFactory()

    response = run_blocked_by(partial(move_booking, booking, target), partial(post_reschedule, booking, target))

    assert (response.status_code, get_booked_count(booking.session), get_booked_count(target)) == (200, 0, 1)


def test_concurrent_move_to_another_target_returns_booking_moved():
    booking, target, other_target = BookingFactory(), SessionFactory(), SessionFactory()

    response = run_blocked_by(partial(move_booking, booking, target), partial(post_reschedule, booking, other_target))

    assert get_outcome(response) == (409, "booking_moved")


def test_cancellation_during_a_move_returns_booking_moved():
    booking, target = BookingFactory(), SessionFactory()

    response = run_blocked_by(partial(move_booking, booking, target), partial(delete_booking, booking))

    assert get_outcome(response) == (409, "booking_moved")


def test_move_during_a_cancellation_returns_booking_cancelled():
    booking, target = BookingFactory(), SessionFactory()
    run_cancellation = partial(cancel_booking, member_id=booking.member_id, booking_id=booking.id)

    response = run_blocked_by(run_cancellation, partial(post_reschedule, booking, target))

    assert get_outcome(response) == (409, "booking_cancelled")
