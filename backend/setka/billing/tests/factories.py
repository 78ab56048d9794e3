import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from setka.accounts.tests.factories import MemberFactory
from setka.billing.models import Order, OrderKind
from setka.billing.services.payments import mark_order_paid


class PaidOrderFactory(DjangoModelFactory):
    """A paid order with its completed payment transaction."""

    class Meta:
        model = Order
        skip_postgeneration_save = True

    member = factory.SubFactory(MemberFactory)
    kind = OrderKind.SINGLE_VISIT
    ref_id = factory.Faker("uuid4", cast_to=None)
    amount = 120_000
    created_at = factory.LazyFunction(timezone.now)
    payable_until = factory.SelfAttribute("created_at")

    @factory.post_generation
    def record_payment(self, create, extracted):
        mark_order_paid(self, paid_at=self.created_at)
