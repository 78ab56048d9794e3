import factory
from factory.django import DjangoModelFactory

from setka.accounts.tests.factories import MemberFactory
from setka.billing.tests.factories import PaidOrderFactory
from setka.bookings.models import Booking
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
