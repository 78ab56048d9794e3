from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from setka.accounts.tests.clients import create_member_client
from setka.bookings.tests.factories import BookingFactory
from setka.core.tests.concurrency import run_concurrently
from setka.passes.models import Pass
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_booking_request(member_pass, session):
    client = create_member_client(member_pass.member)
    return partial(client.post, "/api/v1/bookings", {"sessionId": session.id, "passId": member_pass.id})


def count_outcomes(responses):
    return Counter((response.status_code, response.json().get("code")) for response in responses)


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
