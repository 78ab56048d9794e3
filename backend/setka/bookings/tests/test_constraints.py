import pytest
from django.db import IntegrityError

from setka.billing.tests.factories import PaidOrderFactory
from setka.bookings.models import LIVE_STATUSES
from setka.bookings.tests.factories import (
    BookingFactory,
    ReservationFactory,
    SingleVisitBookingFactory,
    WaitlistEntryFactory,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("status", LIVE_STATUSES)
def test_member_has_one_live_booking_per_session(status):
    booking = BookingFactory(status=status)

    with pytest.raises(IntegrityError, match="one_live_booking_per_member_and_session"):
        BookingFactory(member=booking.member, session=booking.session)


def test_booking_requires_a_pass_or_an_order():
    with pytest.raises(IntegrityError, match="booking_has_pass_or_order"):
        BookingFactory(member_pass=None)


def test_booking_cannot_have_both_a_pass_and_an_order():
    with pytest.raises(IntegrityError, match="booking_has_pass_or_order"):
        BookingFactory(order=PaidOrderFactory())


def test_order_pays_for_one_booking():
    booking = SingleVisitBookingFactory()

    with pytest.raises(IntegrityError, match="order_id"):
        SingleVisitBookingFactory(order=booking.order)


def test_member_has_one_reservation_per_session():
    reservation = ReservationFactory()

    with pytest.raises(IntegrityError, match="one_reservation_per_member_and_session"):
        ReservationFactory(member=reservation.member, session=reservation.session)


def test_member_has_one_waitlist_entry_per_session():
    entry = WaitlistEntryFactory()

    with pytest.raises(IntegrityError, match="one_waitlist_entry_per_member_and_session"):
        WaitlistEntryFactory(member=entry.member, session=entry.session)
