import pytest

from setka.backoffice.tests.locks import hold_row_lock
from setka.backoffice.tests.pages import get_model_url, get_page_url, read_text, submit_form
from setka.bookings.tests.factories import BookingFactory
from setka.checkout.tests.flows import decline_and_reconcile, order_single_visit
from setka.core.tests.rows import reload_row
from setka.schedule.models import TrainingSession
from setka.schedule.tests.factories import SessionFactory


def post_list_action(client, action, sessions):
    session_ids = [session.id for session in sessions]
    return submit_form(client, get_model_url(TrainingSession), action=action, index=0, _selected_action=session_ids)


def test_list_action_first_says_how_many_distinct_players_will_be_told(administrator_client, member):
    sessions = SessionFactory.create_batch(2)
    for session in sessions:
        BookingFactory(session=session)
        BookingFactory(session=session, member=member)

    response = post_list_action(administrator_client, "cancel_sessions", sessions)

    assert "3 players will be told." in read_text(response)
    assert not TrainingSession.objects.filter(status="cancelled").exists()


def test_list_action_refuses_more_than_100_sessions(administrator_client):
    response = post_list_action(administrator_client, "cancel_sessions", SessionFactory.create_batch(101))

    assert "Select at most 100 sessions at once." in read_text(response)


def test_cancelling_twice_returns_the_pass_session_once(administrator_client):
    booking = BookingFactory(member_pass__sessions_remaining=4)

    for _ in range(2):
        submit_form(administrator_client, get_page_url("cancel_sessions", id=booking.session_id))

    assert reload_row(booking).status == "cancelled_by_school"
    assert reload_row(booking.member_pass).sessions_remaining == 5


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_of_one_session_does_not_roll_back_the_others(administrator_client):
    sessions = SessionFactory.create_batch(3)
    url = get_page_url("cancel_sessions", id=[session.id for session in sessions])

    with hold_row_lock(sessions[1]):
        response = submit_form(administrator_client, url)

    assert [reload_row(session).status for session in sessions] == ["cancelled", "scheduled", "cancelled"]
    assert f"{sessions[1]}: The server is busy." in read_text(response)


@pytest.mark.parametrize("session_ids", [[], ["not-a-uuid"]])
def test_missing_or_malformed_id_returns_404(administrator_client, session_ids):
    assert administrator_client.get(get_page_url("cancel_sessions", id=session_ids)).status_code == 404


def test_deletion_removes_only_sessions_without_bookings(administrator_client):
    unused_session, booking = SessionFactory(), BookingFactory(status="cancelled_by_member")

    url = get_page_url("delete_sessions", id=[unused_session.id, booking.session_id])
    response = submit_form(administrator_client, url)

    assert list(TrainingSession.objects.all()) == [booking.session]
    assert "so it can only be cancelled" in read_text(response)


def test_deletion_keeps_a_session_whose_order_may_still_be_paid(administrator_client, member, gateway):
    session = SessionFactory()
    decline_and_reconcile(gateway, order_single_visit(member, session))

    submit_form(administrator_client, get_page_url("delete_sessions", id=session.id))

    assert TrainingSession.objects.contains(session)
