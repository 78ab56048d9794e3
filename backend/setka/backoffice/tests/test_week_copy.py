from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from setka.backoffice.services.week_copy import create_session_copies, plan_week_copy
from setka.backoffice.tests.pages import get_page_url, read_text, submit_form
from setka.bookings.tests.factories import BookingFactory
from setka.schedule.models import TrainingSession
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db

WEEK = timedelta(weeks=1)


@pytest.fixture(autouse=True)
def move_clock_to_wednesday(time_machine):
    time_machine.move_to(datetime(2027, 1, 13, 12, tzinfo=UTC).timestamp())


@pytest.fixture
def session():
    return SessionFactory(capacity=10, single_price=150_000, description="Serve practice")


def get_copy_url(session, week_count=1, **query):
    return get_page_url("copy_week", source_date=session.local_date, week_count=week_count, **query)


def list_outcomes(session, week_count=1):
    weeks = plan_week_copy(source_date=session.local_date, week_count=week_count)
    return [copy.outcome for week in weeks for copy in week.copies]


def test_preview_counts_sessions_and_creates_none(administrator_client, session):
    response = administrator_client.get(get_copy_url(session, week_count=3))

    assert "Create 3 sessions" in read_text(response)
    assert TrainingSession.objects.count() == 1


def test_copies_keep_the_details_but_not_the_bookings(administrator_client, session):
    BookingFactory(session=session)

    submit_form(administrator_client, get_copy_url(session, week_count=2))

    copies = session.hall.sessions.filter(coach=session.coach, level=session.level).order_by("starts_at")[1:]
    assert list(copies.values_list("starts_at", "capacity", "single_price", "description", "booked_count")) == [
        (session.starts_at + WEEK, 10, 150_000, "Serve practice", 0),
        (session.starts_at + 2 * WEEK, 10, 150_000, "Serve practice", 0),
    ]


def test_copying_again_creates_only_the_missing_weeks(administrator_client, session):
    submit_form(administrator_client, get_copy_url(session, week_count=2))

    response = submit_form(administrator_client, get_copy_url(session, week_count=3))

    assert "1 session is created." in read_text(response)
    assert TrainingSession.objects.count() == 4


def test_hall_filter_limits_the_copy(administrator_client, session):
    other_session = SessionFactory(starts_at=session.starts_at)

    submit_form(administrator_client, get_copy_url(session, hall=session.hall_id))

    assert (session.hall.sessions.count(), other_session.hall.sessions.count()) == (2, 1)


def test_more_than_400_new_sessions_are_refused(administrator_client, session):
    SessionFactory.create_batch(15, starts_at=session.starts_at)

    response = submit_form(administrator_client, get_copy_url(session, week_count=26))

    assert "At most 400 sessions can be created at once." in read_text(response)
    assert TrainingSession.objects.count() == 16


def test_cancelled_session_is_not_copied():
    assert list_outcomes(SessionFactory(status="cancelled")) == []


def test_cancelled_copy_is_not_restored(session):
    SessionFactory(hall=session.hall, level=session.level, starts_at=session.starts_at + WEEK, status="cancelled")

    assert list_outcomes(session) == ["duplicate"]


@pytest.mark.parametrize("field_name", ["hall", "coach"])
def test_clash_affects_only_its_own_week(session, field_name):
    clashing_start = session.starts_at + WEEK - timedelta(minutes=30)
    SessionFactory(starts_at=clashing_start, **{field_name: getattr(session, field_name)})

    assert list_outcomes(session, week_count=2) == [f"{field_name}_clash", "new"]


def test_copy_is_not_created_in_the_past():
    session = SessionFactory(starts_at=timezone.now() - timedelta(days=8))

    assert list_outcomes(session, week_count=2) == ["past", "new"]


def test_clash_that_appears_after_planning_is_skipped(session):
    weeks = plan_week_copy(source_date=session.local_date, week_count=2)
    SessionFactory(hall=session.hall, starts_at=session.starts_at + WEEK)

    assert [copy.starts_at for copy in create_session_copies(weeks)] == [session.starts_at + 2 * WEEK]


def test_copy_keeps_local_time_across_a_daylight_saving_change(settings):
    settings.TIME_ZONE = "Europe/Berlin"
    SessionFactory(starts_at=datetime(2037, 3, 25, 19, tzinfo=ZoneInfo("Europe/Berlin")))

    [week] = plan_week_copy(source_date=date(2037, 3, 25), week_count=1)

    assert week.copies[0].details.starts_at.isoformat() == "2037-04-01T19:00:00+02:00"
