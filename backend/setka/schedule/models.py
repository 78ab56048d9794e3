from datetime import date

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.core.validators import MinValueValidator
from django.db import models
from django.db.models import F, Func, Q
from django.db.models.functions import Greatest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from setka.accounts.models import User
from setka.core.images import ResizedImageField
from setka.core.models import UUIDModel

# Greatest keeps the range valid when ends_at precedes starts_at, so that the check constraint reports that error.
SESSION_TIME_RANGE = Func(
    "starts_at", Greatest("starts_at", "ends_at"), function="TSTZRANGE", output_field=DateTimeRangeField()
)


class Hall(UUIDModel):
    name = models.CharField(_("name"), max_length=60, unique=True)
    address_text = models.CharField(_("address"), max_length=200)

    class Meta:
        ordering = ["name"]
        verbose_name = _("hall")
        verbose_name_plural = _("halls")

    def __str__(self) -> str:
        return self.name


class Level(UUIDModel):
    name = models.CharField(_("name"), max_length=40, unique=True)
    order = models.PositiveSmallIntegerField(_("rank, 1 for the easiest"), validators=[MinValueValidator(1)])

    class Meta:
        ordering = ["order", "name"]
        verbose_name = _("level")
        verbose_name_plural = _("levels")

    def __str__(self) -> str:
        return self.name


class Coach(UUIDModel):
    name = models.CharField(pgettext_lazy("person", "name"), max_length=60)
    photo = ResizedImageField(_("photo"), upload_to="coaches", blank=True)
    bio = models.TextField(_("about"), max_length=2000, blank=True)
    levels = models.ManyToManyField(Level, verbose_name=_("levels"), blank=True, related_name="coaches")
    user = models.OneToOneField(
        User,
        verbose_name=_("staff account"),
        null=True,
        blank=True,
        on_delete=models.SET_NULL,
        limit_choices_to={"is_staff": True},
        related_name="coach",
    )

    class Meta:
        ordering = ["name"]
        verbose_name = _("coach")
        verbose_name_plural = _("coaches")

    def __str__(self) -> str:
        return self.name


class SessionStatus(models.TextChoices):
    SCHEDULED = "scheduled", _("Scheduled")
    CANCELLED = "cancelled", pgettext_lazy("session", "Cancelled")


class TrainingSession(UUIDModel):
    hall = models.ForeignKey(Hall, verbose_name=_("hall"), on_delete=models.PROTECT, related_name="sessions")
    level = models.ForeignKey(Level, verbose_name=_("level"), on_delete=models.PROTECT, related_name="sessions")
    coach = models.ForeignKey(Coach, verbose_name=_("coach"), on_delete=models.PROTECT, related_name="sessions")
    starts_at = models.DateTimeField(_("start"), db_index=True)
    ends_at = models.DateTimeField(_("end"))
    capacity = models.PositiveSmallIntegerField(_("places"), default=12, validators=[MinValueValidator(1)])
    single_price = models.PositiveIntegerField(_("single-visit price"), validators=[MinValueValidator(1)])
    description = models.TextField(_("description"), max_length=1000, blank=True)
    status = models.CharField(
        _("status"), max_length=10, choices=SessionStatus, default=SessionStatus.SCHEDULED, editable=False
    )
    cancellation_deadline = models.DateTimeField(_("free cancellation until"), editable=False)
    # Live bookings plus reservations.
    booked_count = models.PositiveSmallIntegerField(_("booked"), default=0, editable=False)
    waitlist_count = models.PositiveSmallIntegerField(_("waiting"), default=0, editable=False)
    # Incremented by every change. It keys the schedule cache and orders live events.
    version = models.PositiveIntegerField(default=0, editable=False)

    class Meta:
        verbose_name = pgettext_lazy("training", "session")
        verbose_name_plural = pgettext_lazy("training", "sessions")
        # The overlap check of a member with a long history reads the concurrent sessions through this index.
        indexes = [models.Index(name="session_ends_at_starts_at", fields=["ends_at", "starts_at"])]
        constraints = [
            models.CheckConstraint(name="session_is_not_overbooked", condition=Q(booked_count__lte=F("capacity"))),
            models.CheckConstraint(
                name="session_ends_after_start",
                condition=Q(ends_at__gt=F("starts_at")),
                violation_error_message=_("The session must end after it starts."),
            ),
            ExclusionConstraint(
                name="hall_sessions_do_not_overlap",
                expressions=[(SESSION_TIME_RANGE, RangeOperators.OVERLAPS), ("hall", RangeOperators.EQUAL)],
                condition=Q(status=SessionStatus.SCHEDULED),
                violation_error_message=_("This hall has another session at that time."),
            ),
            ExclusionConstraint(
                name="coach_sessions_do_not_overlap",
                expressions=[(SESSION_TIME_RANGE, RangeOperators.OVERLAPS), ("coach", RangeOperators.EQUAL)],
                condition=Q(status=SessionStatus.SCHEDULED),
                violation_error_message=_("This coach has another session at that time."),
            ),
        ]

    def __str__(self) -> str:
        return f"{timezone.localtime(self.starts_at):%d.%m.%Y %H:%M} · {self.level} · {self.hall}"

    @property
    def local_date(self) -> date:
        return timezone.localdate(self.starts_at)

    @property
    def remaining_capacity(self) -> int:
        return self.capacity - self.booked_count

    @property
    def has_started(self) -> bool:
        return self.starts_at <= timezone.now()
