"""Reads of the current state, for assertions."""

from setka.bookings.selectors import list_live_bookings
from setka.core.tests.rows import reload_row


def get_sessions_remaining(member_pass):
    return reload_row(member_pass).sessions_remaining


def get_booked_count(session):
    return reload_row(session).booked_count


def get_booked_members(session):
    return {booking.member for booking in list_live_bookings().filter(session=session)}


def list_notification_kinds(member):
    return sorted(member.notifications.values_list("kind", flat=True))


def list_refund_amounts(member):
    return list(member.transactions.filter(kind="refund").values_list("amount", flat=True))
