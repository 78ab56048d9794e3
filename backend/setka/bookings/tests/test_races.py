from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone

from setka.accounts.tests.clients import create_member_client
from setka.bookings.services.sessions import cancel_session, update_session
from setka.bookings.tests.factories import BookingFactory
from setka.bookings.tests.queries import get_booked_count, get_sessions_remaining
from setka.bookings.tests.requests import delete_booking
from setka.core.selectors import get_school
from setka.core.tests.concurrency import run_blocked_by, run_concurrently
from setka.core.tests.responses import count_outcomes, get_outcome
from setka.passes.models import Pass
from setka.passes.tests.factories import PassFactory
from setka.schedule.locking import lock_session
from setka.schedule.tests.details import build_details
from setka.schedule.tests.factories import HallFactory, SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_booking_request(member_pass, session):
    client = create_member_client(member_pass.member)
    return partial(client.post, "/api/v1/bookings", {"sessionId": session.id, "passId": member_pass.id})


def test_one_of_20_concurrent_requests_takes_the_remaining_capacity():
    session = SessionFactory(capacity=12, booked_count=11)
    passes = PassFactory.create_batch(20, sessions_remaining=5)

    responses = run_concurrently([prepare_booking_request(member_pass, session) for member_pass in passes])

    assert count_outcomes(responses) == {(201, None): 1, (409, "full"): 19}
    assert Counter(Pass.objects.values_list("sessions_remaining", flat=True)) == {4: 1, 5: 19}


def test_concurrent_bookings_spend_the_last_pass_session_once():
    member_pass = PassFactory(sessions_remaining=1)
    sessions = [SessionFactory(starts_at=timezone.now() + timedelta(days=day_count)) for day_count in range(1, 7)]

    responses = run_concurrently([prepare_booking_request(member_pass, session) for session in sessions])

    assert count_outcomes(responses) == {(201, None): 1, (409, "pass_not_eligible"): 5}


def test_concurrent_cancellations_credit_the_pass_once():
    booking = BookingFactory(member_pass__sessions_remaining=1, session__booked_count=6)
    clients = [create_member_client(booking.member) for _ in range(6)]

    run_concurrently([partial(client.delete, f"/api/v1/bookings/{booking.id}") for client in clients])

    assert Pass.objects.get().sessions_remaining == 2


def test_concurrent_identical_requests_create_one_booking():
    member_pass, session = PassFactory(sessions_remaining=5), SessionFactory()

    responses = run_concurrently([prepare_booking_request(member_pass, session) for _ in range(6)])

    assert count_outcomes(responses) == {(201, None): 1, (409, "already_booked"): 5}
    assert (get_sessions_remaining(member_pass), get_booked_count(session)) == (4, 1)


def test_concurrent_requests_book_one_of_several_overlapping_sessions(member):
    sessions = SessionFactory.create_batch(6, starts_at=timezone.now() + timedelta(days=1))

    responses = run_concurrently([prepare_booking_request(PassFactory(member=member), session) for session in sessions])

    assert count_outcomes(responses) == {(201, None): 1, (409, "overlapping_booking"): 5}


def test_booking_during_a_session_cancellation_is_refused():
    session = SessionFactory()
    send_request = prepare_booking_request(PassFactory(), session)

    response = run_blocked_by(partial(cancel_session, session_id=session.id), send_request)

    assert get_outcome(response) == (409, "session_cancelled")


def test_cancellation_during_a_session_cancellation_credits_the_pass_once():
    booking = BookingFactory(member_pass__sessions_remaining=4)

    run_blocked_by(partial(cancel_session, session_id=booking.session_id), partial(delete_booking, booking))

    assert get_sessions_remaining(booking.member_pass) == 5


def test_second_of_two_concurrent_updates_to_the_same_hall_is_refused():
    get_school()
    hall = HallFactory()
    updates = [
        partial(update_session, session_id=session.id, details=build_details(session, hall=hall))
        for session in SessionFactory.create_batch(2)
    ]

    with pytest.raises(ValidationError, match="This hall has another session"):
        run_blocked_by(*updates)


def test_lock_timeout_returns_503():
    session = SessionFactory()
    send_request = prepare_booking_request(PassFactory(), session)

    with transaction.atomic():
        lock_session(session.id)
        [response] = run_concurrently([send_request])

    assert get_outcome(response) == (503, "server_busy")
