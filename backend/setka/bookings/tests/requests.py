"""Requests to the booking endpoints, each sent by the member who owns the row."""

from setka.accounts.tests.clients import create_member_client


def post_booking(member_pass, session):
    body = {"sessionId": session.id, "passId": member_pass.id}
    return create_member_client(member_pass.member).post("/api/v1/bookings", body)


def delete_booking(booking, query=""):
    return create_member_client(booking.member).delete(f"/api/v1/bookings/{booking.id}?{query}")


def post_reschedule(booking, session):
    client = create_member_client(booking.member)
    return client.post(f"/api/v1/bookings/{booking.id}/reschedule", {"sessionId": session.id})


def post_waitlist_entry(member, session):
    return create_member_client(member).post("/api/v1/waitlist-entries", {"sessionId": session.id})


def delete_waitlist_entry(entry):
    return create_member_client(entry.member).delete(f"/api/v1/waitlist-entries/{entry.id}")


def list_waitlist_positions(member):
    return [entry["position"] for entry in create_member_client(member).get("/api/v1/waitlist-entries").json()]
