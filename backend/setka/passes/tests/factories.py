from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from setka.accounts.tests.factories import MemberFactory
from setka.billing.models import OrderKind
from setka.billing.tests.factories import PaidOrderFactory
from setka.passes.models import Pass, PassProduct, PassStatus


class PassProductFactory(DjangoModelFactory):
    class Meta:
        model = PassProduct

    name = "8 sessions"
    sessions_total = 8
    valid_days = 30
    price = 720_000


class PassFactory(DjangoModelFactory):
    """A paid pass."""

    class Meta:
        model = Pass

    member = factory.SubFactory(MemberFactory)
    product = factory.SubFactory(PassProductFactory, is_on_sale=False)
    name = factory.SelfAttribute("product.name")
    price_paid = factory.SelfAttribute("product.price")
    refund_session_price = 120_000
    sessions_total = factory.SelfAttribute("product.sessions_total")
    sessions_remaining = factory.SelfAttribute("sessions_total")
    valid_from = factory.LazyFunction(lambda: timezone.localdate() - timedelta(days=7))
    valid_until = factory.LazyAttribute(lambda member_pass: member_pass.valid_from + timedelta(days=29))
    status = factory.LazyAttribute(
        lambda member_pass: PassStatus.ACTIVE if member_pass.sessions_remaining else PassStatus.EXHAUSTED
    )
    order = factory.SubFactory(
        PaidOrderFactory,
        kind=OrderKind.PASS,
        member=factory.SelfAttribute("..member"),
        ref_id=factory.SelfAttribute("..product.id"),
        pass_name=factory.SelfAttribute("..name"),
        amount=factory.SelfAttribute("..price_paid"),
    )
