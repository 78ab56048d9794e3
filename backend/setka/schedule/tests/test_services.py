from datetime import timedelta
from functools import partial

import pytest
from django.core.exceptions import ValidationError
from django.db import IntegrityError

from setka.bookings.tests.factories import BookingFactory
from setka.core.models import SCHOOL_ID, School
from setka.core.tests.concurrency import run_blocked_by
from setka.core.tests.rows import reload_row
from setka.schedule.models import SessionStatus, TrainingSession
from setka.schedule.services import create_session, recalculate_cancellation_deadlines
from setka.schedule.tests.details import build_details
from setka.schedule.tests.factories import CoachFactory, HallFactory, SessionFactory

pytestmark = pytest.mark.django_db


def test_create_session_takes_the_deadline_from_the_school():
    School.objects.create(id=SCHOOL_ID, cancellation_deadline_hours=6)

    session = create_session(build_details(SessionFactory(), hall=HallFactory(), coach=CoachFactory()))

    assert session.cancellation_deadline == session.starts_at - timedelta(hours=6)


def test_create_session_refuses_an_overlap_in_the_hall():
    session = SessionFactory()

    with pytest.raises(ValidationError, match="This hall has another session"):
        create_session(build_details(session, coach=CoachFactory(), starts_at=session.ends_at - timedelta(minutes=1)))


def test_create_session_refuses_an_overlap_for_the_coach():
    with pytest.raises(ValidationError, match="This coach has another session"):
        create_session(build_details(SessionFactory(), hall=HallFactory()))


@pytest.mark.django_db(transaction=True)
def test_create_session_refuses_an_overlap_that_commits_concurrently():
    details = build_details(SessionFactory(), hall=HallFactory(), coach=CoachFactory())
    School.objects.create(id=SCHOOL_ID)

    with pytest.raises(ValidationError, match="This hall has another session"):
        run_blocked_by(partial(create_session, details), partial(create_session, details))


def test_create_session_allows_back_to_back_sessions():
    session = SessionFactory()

    create_session(build_details(session, starts_at=session.ends_at))

    assert TrainingSession.objects.count() == 2


def test_create_session_allows_the_time_of_a_cancelled_session():
    create_session(build_details(SessionFactory(status=SessionStatus.CANCELLED)))

    assert TrainingSession.objects.count() == 2


@pytest.mark.parametrize("duration", [timedelta(), timedelta(minutes=-1)])
def test_create_session_requires_a_positive_duration(now, duration):
    with pytest.raises(ValidationError, match="must end after it starts"):
        create_session(build_details(SessionFactory(), starts_at=now, ends_at=now + duration))


@pytest.mark.parametrize(("field", "value"), [("capacity", 0), ("capacity", 40_000), ("single_price", 0)])
def test_create_session_refuses_a_value_out_of_range(now, field, value):
    with pytest.raises(ValidationError, match=field):
        create_session(build_details(SessionFactory(), starts_at=now, **{field: value}))


def test_recalculation_changes_only_future_sessions(now):
    sessions = [SessionFactory(starts_at=now), SessionFactory(starts_at=now + timedelta(hours=10))]
    School.objects.create(id=SCHOOL_ID, cancellation_deadline_hours=6)

    recalculate_cancellation_deadlines()

    notices = [session.starts_at - reload_row(session).cancellation_deadline for session in sessions]
    assert notices == [timedelta(hours=4), timedelta(hours=6)]


def test_recalculation_keeps_the_deadline_of_a_booking():
    booking = BookingFactory()
    School.objects.create(id=SCHOOL_ID, cancellation_deadline_hours=6)

    recalculate_cancellation_deadlines()

    assert reload_row(booking).cancellation_deadline == booking.session.starts_at - timedelta(hours=4)


@pytest.mark.parametrize(("booked_count", "constraint"), [(13, "session_is_not_overbooked"), (-1, "booked_count")])
def test_database_limits_booked_count(booked_count, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        SessionFactory(capacity=12, booked_count=booked_count)


def test_database_requires_a_positive_duration(now):
    with pytest.raises(IntegrityError, match="session_ends_after_start"):
        SessionFactory(starts_at=now, ends_at=now)


@pytest.mark.parametrize("field", ["hall", "coach"])
def test_database_refuses_overlapping_sessions(field):
    session = SessionFactory()

    with pytest.raises(IntegrityError, match=f"{field}_sessions_do_not_overlap"):
        SessionFactory(starts_at=session.starts_at, **{field: getattr(session, field)})
