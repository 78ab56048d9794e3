from datetime import timedelta

import pytest
from django.utils import timezone

from setka.backoffice.forms.sessions import build_session_initial
from setka.backoffice.tests.locks import hold_row_lock
from setka.backoffice.tests.pages import get_model_url, get_page_url, list_rows, read_text, submit_form
from setka.bookings.tests.factories import BookingFactory
from setka.core.tests.concurrency import run_blocked_by
from setka.core.tests.rows import reload_row
from setka.notifications.models import Notification
from setka.schedule.models import TrainingSession
from setka.schedule.tests.factories import CoachFactory, HallFactory, SessionFactory


@pytest.fixture
def session(db):
    return SessionFactory(starts_at=timezone.now().replace(second=0, microsecond=0) + timedelta(days=2))


def build_fields(session, **fields):
    return build_session_initial(session) | {"single_price": "1200"} | fields


def post_new_session(client, template, **fields):
    return submit_form(client, get_page_url("create_session"), **build_fields(template, **fields))


def post_session_change(client, session, **fields):
    return submit_form(client, get_page_url("update_session", session), **build_fields(session, **fields))


def test_new_session_is_stored_in_school_time_and_kopecks(administrator_client, session):
    post_new_session(administrator_client, session, date="2099-03-02", start_time="23:00", single_price="1 500,50")

    new_session = TrainingSession.objects.latest("starts_at")
    assert new_session.starts_at.isoformat() == "2099-03-02T20:00:00+00:00"
    assert new_session.ends_at.isoformat() == "2099-03-02T21:30:00+00:00"
    assert new_session.single_price == 150_050


def test_hall_clash_is_refused_with_values_kept(administrator_client, session):
    response = post_new_session(administrator_client, session, coach=CoachFactory().id, description="Serve practice")

    assert "This hall has another session at that time." in read_text(response)
    assert "Serve practice" in read_text(response)
    assert TrainingSession.objects.count() == 1


def test_coach_clash_is_refused(administrator_client, session):
    response = post_new_session(administrator_client, session, hall=HallFactory().id)

    assert "This coach has another session at that time." in read_text(response)


@pytest.mark.django_db(transaction=True)
def test_clash_with_a_concurrent_insert_is_refused(administrator_client, session):
    hall, coach = HallFactory(), CoachFactory()

    response = run_blocked_by(
        lambda: SessionFactory(hall=hall, starts_at=session.starts_at),
        lambda: post_new_session(administrator_client, session, hall=hall.id, coach=coach.id),
    )

    assert "This hall has another session at that time." in read_text(response)
    assert hall.sessions.count() == 1


def test_capacity_below_bookings_is_refused(administrator_client, session):
    BookingFactory.create_batch(2, session=session)

    response = post_session_change(administrator_client, session, capacity=1)

    assert "cannot have fewer places than are already booked" in read_text(response)
    assert reload_row(session).capacity == 12


def test_hall_change_first_says_how_many_players_will_be_told(administrator_client, session):
    BookingFactory.create_batch(2, session=session)

    response = post_session_change(administrator_client, session, hall=HallFactory().id)

    assert "2 players will be told." in read_text(response)
    assert reload_row(session).hall == session.hall


def test_confirmed_hall_change_notifies_players(administrator_client, session):
    booking, hall = BookingFactory(session=session), HallFactory()

    post_session_change(administrator_client, session, hall=hall.id, is_confirmed="")

    assert reload_row(session).hall == hall
    assert booking.member.notifications.get().kind == "session_changed"


def test_description_change_is_saved_without_notifications(administrator_client, session):
    BookingFactory(session=session)

    post_session_change(administrator_client, session, description="Serve practice")

    assert reload_row(session).description == "Serve practice"
    assert not Notification.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_is_reported_with_values_kept(administrator_client, session):
    with hold_row_lock(session):
        response = post_session_change(administrator_client, session, description="Serve practice")

    assert "The server is busy." in read_text(response)
    assert "Serve practice" in read_text(response)


def test_list_hides_past_days_by_default(administrator_client, session):
    SessionFactory(starts_at=timezone.now() - timedelta(days=2))

    assert list_rows(administrator_client, get_model_url(TrainingSession)) == [session]


def test_date_drill_down_reaches_past_days(administrator_client, session):
    past_session = SessionFactory(starts_at=timezone.now() - timedelta(days=400))

    url = get_model_url(TrainingSession, starts_at__year=past_session.local_date.year)

    assert list_rows(administrator_client, url) == [past_session]


def test_timetable_filters_by_hall(administrator_client, session):
    other_session = SessionFactory(starts_at=session.starts_at)

    html = administrator_client.get(get_page_url("timetable", date=session.local_date, hall=session.hall_id)).text

    assert str(session.id) in html
    assert str(other_session.id) not in html


def test_timetable_shows_the_current_week_for_an_invalid_date(administrator_client, now):
    context = administrator_client.get(get_page_url("timetable", date="9999-12-31")).context

    assert context["first_date"] <= timezone.localdate() <= context["last_date"]


@pytest.mark.parametrize("query", [{"status__exact": "\0"}, {"starts_at__year": 9999}])
def test_invalid_list_filter_is_dropped(administrator_client, session, query):
    response = administrator_client.get(get_model_url(TrainingSession, **query), follow=True)

    assert list(response.context["cl"].result_list) == [session]
