from datetime import timedelta

import pytest

from setka.accounts.tests.factories import MemberFactory
from setka.backoffice.tests.pages import get_page_url, read_text, submit_form
from setka.bookings.services.waitlist import join_waitlist
from setka.bookings.tests.factories import BookingFactory
from setka.checkout.tests.flows import order_single_visit
from setka.core.tests.rows import reload_row
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory


@pytest.fixture
def started_session(coach, now):
    return SessionFactory(coach=coach, starts_at=now - timedelta(minutes=5))


def post_attendance(client, session, bookings, status):
    booking_ids = [booking.id for booking in bookings]
    return submit_form(client, get_page_url("roster", session), bookings=booking_ids, status=status)


def test_roster_lists_bookings_reservations_and_waitlist(administrator_client):
    session = BookingFactory(session__capacity=2, member__name="Boris Titov").session
    order_single_visit(MemberFactory(name="Rita Orlova"), session)
    join_waitlist(member_id=PassFactory(member__name="Vera Popova").member_id, session_id=session.id)

    text = read_text(administrator_client.get(get_page_url("roster", session)))

    labels = ["Players · 1", "Boris Titov", "Paying now · 1", "Rita Orlova", "Waitlist · 1", "Vera Popova"]
    assert sorted(labels, key=text.index) == labels


def test_member_name_is_escaped(administrator_client):
    booking = BookingFactory(member__name="<b>Anna</b>")

    assert "&lt;b&gt;Anna&lt;/b&gt;" in administrator_client.get(get_page_url("roster", booking.session)).text


@pytest.mark.parametrize(
    ("initial_status", "status"), [("booked", "attended"), ("attended", "no_show"), ("no_show", "booked")]
)
def test_coach_sets_and_clears_attendance(coach_client, started_session, initial_status, status):
    booking = BookingFactory(session=started_session, status=initial_status)

    post_attendance(coach_client, started_session, [booking], status)

    assert reload_row(booking).status == status


def test_marking_the_rest_keeps_existing_marks(coach_client, started_session):
    bookings = [BookingFactory(session=started_session, status=status) for status in ("booked", "no_show", "booked")]
    roster = coach_client.get(get_page_url("roster", started_session)).context["roster"]

    post_attendance(coach_client, started_session, roster.unmarked_bookings, "attended")

    assert [reload_row(booking).status for booking in bookings] == ["attended", "no_show", "attended"]


def test_booking_of_another_session_cannot_be_marked(coach_client, started_session):
    other_booking = BookingFactory(session__starts_at=started_session.starts_at)

    response = post_attendance(coach_client, started_session, [other_booking], "no_show")

    assert "We could not find this booking." in read_text(response)
    assert reload_row(other_booking).status == "booked"


def test_attendance_form_cannot_cancel_a_booking(coach_client, started_session):
    booking = BookingFactory(session=started_session)

    post_attendance(coach_client, started_session, [booking], "cancelled_by_school")

    assert reload_row(booking).status == "booked"


def test_attendance_is_refused_while_booking_is_open(administrator_client):
    booking = BookingFactory()

    response = post_attendance(administrator_client, booking.session, [booking], "attended")

    assert "Attendance can be marked once booking has closed" in read_text(response)
