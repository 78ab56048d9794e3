from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Prefetch, QuerySet, Sum
from django.utils import timezone

from setka.accounts.models import Member
from setka.billing.models import Order, OrderStatus, Transaction, TransactionKind, TransactionStatus
from setka.bookings.models import Booking, BookingStatus, Reservation, WaitlistEntry
from setka.core.dates import get_day_start
from setka.passes.models import Pass, PassStatus
from setka.schedule.models import TrainingSession

# The gateway expires a payment at payable_until, and a periodic task applies that within minutes.
STUCK_ORDER_DELAY = timedelta(hours=1)


@dataclass(frozen=True)
class Roster:
    bookings: list[Booking]
    cancelled_bookings: list[Booking]
    reservations: list[Reservation]
    waitlist_entries: list[WaitlistEntry]

    @property
    def unmarked_bookings(self) -> list[Booking]:
        return [booking for booking in self.bookings if booking.status == BookingStatus.BOOKED]


def get_roster(session: TrainingSession) -> Roster:
    bookings = session.bookings.select_related("member", "member_pass").order_by("member__name", "id")
    return Roster(
        bookings=[booking for booking in bookings if booking.is_live],
        cancelled_bookings=[booking for booking in bookings if not booking.is_live],
        reservations=list(session.reservations.select_related("member").order_by("expires_at")),
        waitlist_entries=list(session.waitlist_entries.select_related("member")),
    )


def list_week_dates(day: date) -> list[date]:
    """Return Monday to Sunday of the week that contains `day`."""
    return [day + timedelta(days=index - day.weekday()) for index in range(7)]


def list_active_passes() -> QuerySet[Pass]:
    return Pass.objects.filter(status=PassStatus.ACTIVE, valid_until__gte=timezone.localdate()).order_by(
        "valid_until", "id"
    )


def prefetch_active_passes(members: QuerySet[Member]) -> QuerySet[Member]:
    return members.prefetch_related(Prefetch("passes", list_active_passes(), to_attr="active_passes"))


def list_deletion_requests() -> QuerySet[Member]:
    return Member.objects.filter(deletion_requested_at__isnull=False, anonymized_at=None)


def list_stuck_orders() -> QuerySet[Order]:
    return Order.objects.filter(status=OrderStatus.PENDING, payable_until__lt=timezone.now() - STUCK_ORDER_DELAY)


def sum_payments(day: date) -> int:
    payments = Transaction.objects.filter(
        kind=TransactionKind.PAYMENT,
        status=TransactionStatus.COMPLETED,
        occurred_at__gte=get_day_start(day),
        occurred_at__lt=get_day_start(day + timedelta(days=1)),
    )
    return -int(payments.aggregate(total=Sum("amount", default=0))["total"])
