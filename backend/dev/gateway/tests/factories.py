from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from dev.gateway.models import FakePayment


class FakePaymentFactory(DjangoModelFactory):
    class Meta:
        model = FakePayment

    order_id = factory.Faker("uuid4", cast_to=None)
    item = "Single visit"
    amount = 120_000
    currency = "RUB"
    language = "en"
    return_url = "setka://payment-return"
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(minutes=15))
