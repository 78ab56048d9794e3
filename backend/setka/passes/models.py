from django.contrib.postgres.fields import ArrayField
from django.core.validators import MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from setka.accounts.models import Member, User
from setka.billing.models import Order
from setka.core.models import UUIDModel
from setka.schedule.models import Level


class PassProduct(UUIDModel):
    name = models.CharField(_("name"), max_length=60)
    sessions_total = models.PositiveSmallIntegerField(_("sessions in total"), validators=[MinValueValidator(1)])
    valid_days = models.PositiveSmallIntegerField(_("valid for, days"), validators=[MinValueValidator(1)])
    price = models.PositiveIntegerField(_("price"), validators=[MinValueValidator(1)])
    levels = models.ManyToManyField(
        Level, verbose_name=_("levels"), blank=True, help_text=_("Leave empty for any level."), related_name="products"
    )
    is_on_sale = models.BooleanField(_("on sale"), default=True)

    class Meta:
        ordering = ["sessions_total", "-price", "name"]
        verbose_name = _("pass product")
        verbose_name_plural = _("pass products")

    def __str__(self) -> str:
        return self.name


class PassStatus(models.TextChoices):
    PENDING_PAYMENT = "pending_payment", _("Awaiting payment")
    ACTIVE = "active", pgettext_lazy("pass", "Active")
    EXHAUSTED = "exhausted", _("Used up")
    EXPIRED = "expired", _("Expired")
    CANCELLED = "cancelled", pgettext_lazy("pass", "Cancelled")


class Pass(UUIDModel):
    """A sold pass. It copies the product's terms when it is ordered, so editing the product does not change it."""

    member = models.ForeignKey(Member, verbose_name=_("member"), on_delete=models.PROTECT, related_name="passes")
    product = models.ForeignKey(
        PassProduct, verbose_name=_("pass product"), on_delete=models.PROTECT, related_name="passes"
    )
    order = models.OneToOneField(Order, verbose_name=_("order"), on_delete=models.PROTECT, related_name="member_pass")
    name = models.CharField(_("name"), max_length=60)
    level_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    price_paid = models.PositiveIntegerField(_("price paid"))
    refund_session_price = models.PositiveIntegerField(_("standard single-visit price"))
    sessions_total = models.PositiveSmallIntegerField(_("sessions in total"))
    sessions_remaining = models.PositiveSmallIntegerField(_("sessions left"))
    # Sessions that an imported pass had used before the import. They have no bookings.
    imported_sessions_used = models.PositiveSmallIntegerField(_("sessions used before import"), default=0)
    valid_from = models.DateField(_("valid from"))
    valid_until = models.DateField(_("valid until"))
    status = models.CharField(_("status"), max_length=20, choices=PassStatus, default=PassStatus.PENDING_PAYMENT)
    created_at = models.DateTimeField(_("created"), default=timezone.now)

    class Meta:
        verbose_name = _("pass")
        verbose_name_plural = _("passes")
        indexes = [models.Index(name="pass_status_valid_until", fields=["status", "valid_until"])]
        constraints = [
            models.CheckConstraint(
                name="pass_balance_within_total", condition=Q(sessions_remaining__lte=F("sessions_total"))
            ),
            models.CheckConstraint(name="pass_ends_after_start", condition=Q(valid_until__gte=F("valid_from"))),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def current_status(self) -> PassStatus:
        """The status as of today, whether or not the expiry task has run."""
        if self.status == PassStatus.ACTIVE and self.valid_until < timezone.localdate():
            return PassStatus.EXPIRED
        return PassStatus(self.status)

    @property
    def sessions_used(self) -> int:
        return self.sessions_total - self.sessions_remaining


class PassAdjustment(UUIDModel):
    """A change that staff made to a pass."""

    member_pass = models.ForeignKey(Pass, verbose_name=_("pass"), on_delete=models.PROTECT, related_name="adjustments")
    author = models.ForeignKey(User, verbose_name=_("staff account"), on_delete=models.PROTECT, related_name="+")
    session_delta = models.SmallIntegerField(_("sessions added or removed"))
    previous_valid_until = models.DateField(_("was valid until"))
    valid_until = models.DateField(_("valid until"))
    reason = models.CharField(_("reason"), max_length=200)
    created_at = models.DateTimeField(_("created"), default=timezone.now)

    class Meta:
        ordering = ["-created_at"]
        verbose_name = _("adjustment")
        verbose_name_plural = _("adjustments")

    def __str__(self) -> str:
        return f"{self.session_delta:+}"
