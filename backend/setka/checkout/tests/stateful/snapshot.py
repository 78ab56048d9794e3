from setka.accounts.models import Member
from setka.billing.models import Order, OrderStatus
from setka.bookings.models import Booking, WaitlistEntry
from setka.passes.models import Pass, PassStatus
from setka.schedule.models import SessionStatus, TrainingSession


class Snapshot:
    """The rows from which the next step chooses its arguments. Their order does not depend on ids."""

    def __init__(self):
        sessions = TrainingSession.objects.order_by("starts_at")
        bookings = Booking.objects.order_by("created_at", "member__name", "session__starts_at")
        passes = Pass.objects.order_by("created_at", "member__name", "price_paid")
        orders = Order.objects.order_by("created_at", "member__name", "amount")

        self.statuses = {row: row.status for row in [*sessions, *bookings, *passes, *orders]}
        self.members = list(Member.objects.filter(deactivated_at=None).order_by("name"))
        self.waitlist_entries = list(WaitlistEntry.objects.order_by("session__starts_at", "sequence_number"))
        self.sessions = [session for session in sessions if session.status == SessionStatus.SCHEDULED]
        self.future_sessions = [session for session in self.sessions if not session.has_started]
        self.full_sessions = [session for session in self.future_sessions if session.remaining_capacity == 0]
        self.live_bookings = [booking for booking in bookings if booking.is_live]
        self.active_passes = [member_pass for member_pass in passes if member_pass.status == PassStatus.ACTIVE]
        self.pending_orders = [order for order in orders if order.status == OrderStatus.PENDING]
        self.failed_orders = [order for order in orders if order.status == OrderStatus.FAILED]

    def list_transitions(self, previous):
        return [
            f"{type(row).__name__}: {status} -> {self.statuses[row]}"
            for row, status in previous.statuses.items()
            if self.statuses[row] != status
        ]
