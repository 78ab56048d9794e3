import uuid
from datetime import timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from setka.core.validators import validate_secure_url

SCHOOL_ID = uuid.UUID(int=1)


class UUIDModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class School(UUIDModel):
    """The school's settings. The table has one row."""

    name = models.CharField(_("name"), max_length=100, default="Setka")
    phone = models.CharField(_("phone"), max_length=30, blank=True)
    email = models.EmailField(_("e-mail"), blank=True)
    privacy_policy_url = models.URLField(_("privacy policy address"), blank=True, validators=[validate_secure_url])
    cancellation_deadline_hours = models.PositiveSmallIntegerField(
        _("free cancellation ends, hours before the start"), default=4, validators=[MaxValueValidator(168)]
    )
    refund_session_price = models.PositiveIntegerField(
        _("standard single-visit price"), default=120_000, validators=[MinValueValidator(1)]
    )

    class Meta:
        verbose_name = _("school settings")
        verbose_name_plural = _("school settings")
        constraints = [models.CheckConstraint(name="school_is_singleton", condition=models.Q(id=SCHOOL_ID))]

    def __str__(self) -> str:
        return self.name

    @property
    def cancellation_notice(self) -> timedelta:
        return timedelta(hours=self.cancellation_deadline_hours)


class RateLimitCounter(models.Model):
    """The number of requests in the current window. `key` is an HMAC, so the table holds no personal data."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key
