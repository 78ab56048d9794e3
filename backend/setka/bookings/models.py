from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from setka.accounts.models import Member
from setka.billing.models import Order
from setka.core.models import UUIDModel
from setka.passes.models import Pass
from setka.schedule.models import TrainingSession


class BookingStatus(models.TextChoices):
    BOOKED = "booked", _("Booked")
    CANCELLED_BY_MEMBER = "cancelled_by_member", _("Cancelled by member")
    CANCELLED_BY_SCHOOL = "cancelled_by_school", _("Cancelled by school")
    ATTENDED = "attended", _("Attended")
    NO_SHOW = "no_show", _("No-show")


# A booking with one of these statuses counts in TrainingSession.booked_count.
LIVE_STATUSES = [BookingStatus.BOOKED, BookingStatus.ATTENDED, BookingStatus.NO_SHOW]


class Booking(UUIDModel):
    """A booking is paid either with one session of `member_pass` or by the single-visit `order`."""

    member = models.ForeignKey(Member, verbose_name=_("member"), on_delete=models.PROTECT, related_name="bookings")
    session = models.ForeignKey(TrainingSession, on_delete=models.PROTECT, related_name="bookings")
    member_pass = models.ForeignKey(
        Pass, verbose_name=_("pass"), null=True, blank=True, on_delete=models.PROTECT, related_name="bookings"
    )
    order = models.OneToOneField(
        Order, verbose_name=_("order"), null=True, blank=True, on_delete=models.PROTECT, related_name="booking"
    )
    status = models.CharField(_("status"), max_length=20, choices=BookingStatus, default=BookingStatus.BOOKED)
    # False once the pass session or the money has been returned.
    is_charged = models.BooleanField(_("charged"), default=True)
    cancellation_deadline = models.DateTimeField(_("free cancellation until"))
    created_at = models.DateTimeField(_("created"), default=timezone.now)
    cancelled_at = models.DateTimeField(_("cancelled"), null=True, blank=True)

    class Meta:
        verbose_name = _("booking")
        verbose_name_plural = _("bookings")
        constraints = [
            models.UniqueConstraint(
                name="one_live_booking_per_member_and_session",
                fields=["member", "session"],
                condition=Q(status__in=LIVE_STATUSES),
            ),
            models.CheckConstraint(
                name="booking_has_pass_or_order", condition=Q(member_pass__isnull=True) ^ Q(order__isnull=True)
            ),
        ]

    def __str__(self) -> str:
        return str(self.session)

    @property
    def is_live(self) -> bool:
        return self.status in LIVE_STATUSES

    @property
    def is_past_deadline(self) -> bool:
        return timezone.now() > self.cancellation_deadline


class Reservation(UUIDModel):
    """Capacity held for an unpaid single visit. It counts in booked_count until the row is deleted."""

    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="reservations")
    session = models.ForeignKey(TrainingSession, on_delete=models.PROTECT, related_name="reservations")
    order = models.OneToOneField(Order, on_delete=models.PROTECT, related_name="reservation")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_reservation_per_member_and_session", fields=["member", "session"])
        ]


class WaitlistEntry(UUIDModel):
    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="waitlist_entries")
    session = models.ForeignKey(TrainingSession, on_delete=models.PROTECT, related_name="waitlist_entries")
    # TrainingSession.version at the time of joining. Unlike a timestamp, it is strictly increasing.
    sequence_number = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["sequence_number"]
        constraints = [
            models.UniqueConstraint(name="one_waitlist_entry_per_member_and_session", fields=["member", "session"])
        ]
