from uuid import uuid4

import pytest

from setka.bookings.tests.factories import BookingFactory, WaitlistEntryFactory
from setka.core.tests.responses import get_invalid_fields, get_outcome
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory

NOT_FOUND = (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "bookings"),
        ("POST", "bookings"),
        ("DELETE", "bookings/{id}"),
        ("POST", "bookings/{id}/reschedule"),
        ("GET", "waitlist-entries"),
        ("POST", "waitlist-entries"),
        ("DELETE", "waitlist-entries/{id}"),
    ],
)
def test_guest_receives_401(guest_client, method, path):
    assert get_outcome(guest_client.generic(method, f"/api/v1/{path.format(id=uuid4())}")) == (401, "not_authenticated")


def test_booking_list_omits_other_members(member, member_client):
    booking = BookingFactory(member=member)
    BookingFactory(session=booking.session)

    assert [row["id"] for row in member_client.get("/api/v1/bookings").json()["results"]] == [str(booking.id)]


def test_booking_list_is_empty_for_the_pass_of_another_member(member_client):
    assert member_client.get("/api/v1/bookings", {"passId": BookingFactory().member_pass_id}).json()["results"] == []


def test_waitlist_omits_other_members(member_client):
    WaitlistEntryFactory()

    assert member_client.get("/api/v1/waitlist-entries").json() == []


def test_booking_with_the_pass_of_another_member_returns_404(member_client):
    body = {"sessionId": SessionFactory().id, "passId": PassFactory().id}

    assert get_outcome(member_client.post("/api/v1/bookings", body)) == NOT_FOUND


def test_cancelling_the_booking_of_another_member_returns_404(member_client):
    assert get_outcome(member_client.delete(f"/api/v1/bookings/{BookingFactory().id}")) == NOT_FOUND


def test_rescheduling_the_booking_of_another_member_returns_404(member_client):
    path = f"/api/v1/bookings/{BookingFactory().id}/reschedule"

    assert get_outcome(member_client.post(path, {"sessionId": SessionFactory().id})) == NOT_FOUND


def test_deleting_the_waitlist_entry_of_another_member_returns_404(member, member_client):
    entry = WaitlistEntryFactory()
    WaitlistEntryFactory(member=member, session=entry.session)

    assert get_outcome(member_client.delete(f"/api/v1/waitlist-entries/{entry.id}")) == NOT_FOUND
    assert entry.session.waitlist_entries.count() == 2


@pytest.mark.parametrize("path", ["bookings", "bookings/{id}/reschedule", "waitlist-entries"])
def test_unknown_session_returns_404(member, member_client, path):
    booking = BookingFactory(member=member)
    body = {"sessionId": uuid4(), "passId": booking.member_pass_id}

    response = member_client.post(f"/api/v1/{path.format(id=booking.id)}", body)

    assert (response.status_code, response.json()["message"]) == (404, "This session is not on the schedule.")


@pytest.mark.parametrize("session_id", ["12", -1, 2**128, 1.5])
def test_malformed_session_id_returns_400(member_client, session_id):
    response = member_client.post("/api/v1/bookings", {"sessionId": session_id, "passId": uuid4()})

    assert get_invalid_fields(response) == {"sessionId"}
