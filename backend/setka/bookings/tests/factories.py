from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from setka.accounts.tests.factories import MemberFactory
from setka.billing.models import Order, OrderKind, OrderStatus
from setka.billing.tests.factories import PaidOrderFactory
from setka.bookings.models import Booking, Reservation, WaitlistEntry
from setka.passes.tests.factories import PassFactory
from setka.schedule.services import save_session
from setka.schedule.tests.factories import SessionFactory


class BookingFactory(DjangoModelFactory):
    """A booking paid with a pass. A live one is added to session.booked_count."""

    class Meta:
        model = Booking
        skip_postgeneration_save = True

    member = factory.SubFactory(MemberFactory)
    session = factory.SubFactory(SessionFactory)
    member_pass = factory.SubFactory(PassFactory, member=factory.SelfAttribute("..member"), sessions_remaining=7)
    cancellation_deadline = factory.SelfAttribute("session.cancellation_deadline")

    @factory.post_generation
    def increment_booked_count(self, create, extracted):
        if self.is_live:
            self.session.booked_count += 1
            save_session(self.session)


class SingleVisitBookingFactory(BookingFactory):
    member_pass = None
    order = factory.SubFactory(
        PaidOrderFactory,
        member=factory.SelfAttribute("..member"),
        ref_id=factory.SelfAttribute("..session.id"),
        amount=factory.SelfAttribute("..session.single_price"),
    )


class FullSessionFactory(SessionFactory):
    booked_count = factory.SelfAttribute("capacity")


class WaitlistEntryFactory(DjangoModelFactory):
    """An entry at the end of the session's waitlist. Its member gets a pass, unless member_pass=None."""

    class Meta:
        model = WaitlistEntry
        skip_postgeneration_save = True

    member = factory.SubFactory(MemberFactory)
    session = factory.SubFactory(FullSessionFactory)
    sequence_number = factory.SelfAttribute("session.version")
    member_pass = factory.RelatedFactory(PassFactory, member=factory.SelfAttribute("..member"))

    @factory.post_generation
    def increment_waitlist_count(self, create, extracted):
        self.session.waitlist_count += 1
        save_session(self.session)


class ReservationFactory(DjangoModelFactory):
    """A reservation with its pending order. It is added to session.booked_count."""

    class Meta:
        model = Reservation
        skip_postgeneration_save = True

    member = factory.SubFactory(MemberFactory)
    session = factory.SubFactory(SessionFactory)
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(minutes=15))

    @factory.lazy_attribute
    def order(self):
        return Order.objects.create(
            member=self.member,
            kind=OrderKind.SINGLE_VISIT,
            ref_id=self.session.id,
            amount=self.session.single_price,
            status=OrderStatus.PENDING,
            payable_until=self.expires_at,
        )

    @factory.post_generation
    def increment_booked_count(self, create, extracted):
        self.session.booked_count += 1
        save_session(self.session)
