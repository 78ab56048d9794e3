from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from setka.accounts.models import Member
from setka.core.models import UUIDModel


class OrderKind(models.TextChoices):
    PASS = "pass", _("Pass")
    SINGLE_VISIT = "single_visit", _("Single visit")


class OrderStatus(models.TextChoices):
    # The gateway has not returned a payment URL, so the player has not seen this order.
    CREATED = "created", _("Created")
    PENDING = "pending", _("Awaiting payment")
    PAID = "paid", _("Paid")
    FAILED = "failed", _("Not paid")
    REFUNDED = "refunded", _("Refunded")


class PaymentMethod(models.TextChoices):
    CARD = "card", _("By card in the app")
    DESK = "desk", _("At the desk")


class Order(UUIDModel):
    member = models.ForeignKey(Member, verbose_name=_("member"), on_delete=models.PROTECT, related_name="orders")
    kind = models.CharField(_("kind"), max_length=20, choices=OrderKind)
    # The id of a PassProduct or of a TrainingSession, by `kind`.
    ref_id = models.UUIDField()
    pass_name = models.CharField(max_length=60, blank=True)
    amount = models.PositiveIntegerField(_("amount"))
    status = models.CharField(_("status"), max_length=10, choices=OrderStatus, default=OrderStatus.CREATED)
    payment_method = models.CharField(
        _("payment method"), max_length=10, choices=PaymentMethod, default=PaymentMethod.CARD
    )
    payment_url = models.CharField(max_length=2048, blank=True)
    # The app offers payment until this time. A payment that arrives later is still honoured.
    payable_until = models.DateTimeField(_("payable until"))
    created_at = models.DateTimeField(_("created"), default=timezone.now)
    paid_at = models.DateTimeField(_("paid"), null=True, blank=True)

    class Meta:
        verbose_name = _("order")
        verbose_name_plural = _("orders")
        indexes = [models.Index(name="order_status_created_at", fields=["status", "created_at"])]

    def __str__(self) -> str:
        return self.description

    @property
    def description(self) -> str:
        if self.kind == OrderKind.PASS:
            return gettext("Pass “%(name)s”") % {"name": self.pass_name}
        return gettext("Single visit")


class TransactionKind(models.TextChoices):
    PAYMENT = "payment", _("Payment")
    REFUND = "refund", _("Refund")


class TransactionStatus(models.TextChoices):
    PENDING = "pending", _("Pending")
    COMPLETED = "completed", _("Completed")
    REVERSED = "reversed", _("Not charged")


class Transaction(UUIDModel):
    """A ledger entry, signed from the member's side: a payment is negative and a refund is positive."""

    member = models.ForeignKey(Member, verbose_name=_("member"), on_delete=models.PROTECT, related_name="transactions")
    order = models.ForeignKey(Order, verbose_name=_("order"), on_delete=models.PROTECT, related_name="transactions")
    kind = models.CharField(_("kind"), max_length=10, choices=TransactionKind)
    amount = models.IntegerField(_("amount"))
    status = models.CharField(_("status"), max_length=10, choices=TransactionStatus, default=TransactionStatus.PENDING)
    occurred_at = models.DateTimeField(_("date"), default=timezone.now, db_index=True)

    class Meta:
        verbose_name = _("transaction")
        verbose_name_plural = _("transactions")
        indexes = [
            models.Index(name="transaction_pending", fields=["kind"], condition=Q(status=TransactionStatus.PENDING))
        ]
        constraints = [
            models.UniqueConstraint(
                name="one_payment_per_order", fields=["order"], condition=Q(kind=TransactionKind.PAYMENT)
            ),
            models.CheckConstraint(
                name="transaction_sign_matches_kind",
                condition=Q(kind=TransactionKind.PAYMENT, amount__lte=0) | Q(kind=TransactionKind.REFUND, amount__gt=0),
            ),
        ]

    def __str__(self) -> str:
        return self.description

    @property
    def description(self) -> str:
        if self.kind == TransactionKind.PAYMENT:
            return self.order.description
        if self.order.kind == OrderKind.PASS:
            return gettext("Refund: pass “%(name)s”") % {"name": self.order.pass_name}
        return gettext("Refund: single visit")
