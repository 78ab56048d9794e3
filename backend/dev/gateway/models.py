from django.db import models
from django.utils import timezone

from setka.billing.gateway import PaymentStatus
from setka.core.models import UUIDModel


class FakePayment(UUIDModel):
    """`id` is the secret part of the payment URL. `order_id` is also the idempotency key."""

    order_id = models.UUIDField(unique=True)
    item = models.TextField()
    amount = models.PositiveIntegerField()
    currency = models.CharField(max_length=3)
    language = models.CharField(max_length=2)
    return_url = models.TextField()
    webhook_url = models.TextField()
    expires_at = models.DateTimeField()
    # In the future while an accepted payment is being processed.
    paid_at = models.DateTimeField(null=True)
    is_declined = models.BooleanField(default=False)

    @property
    def status(self) -> PaymentStatus:
        """Derived from the clock, so a server restart during the processing delay loses only the webhook."""
        if self.is_declined:
            return PaymentStatus.DECLINED
        if self.paid_at is not None:
            return PaymentStatus.PAID if self.paid_at <= timezone.now() else PaymentStatus.PENDING
        return PaymentStatus.EXPIRED if self.expires_at <= timezone.now() else PaymentStatus.PENDING

    @property
    def is_payable(self) -> bool:
        return self.paid_at is None and self.status == PaymentStatus.PENDING


class FakeRefund(UUIDModel):
    """`id` is the idempotency key."""

    payment = models.ForeignKey(FakePayment, on_delete=models.CASCADE, related_name="refunds")
    amount = models.PositiveIntegerField()
