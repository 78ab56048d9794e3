from datetime import timedelta

import pytest

from setka.bookings.models import Reservation
from setka.bookings.services.reservations import release_reservation
from setka.bookings.tasks import release_expired_reservations
from setka.bookings.tests.factories import ReservationFactory
from setka.bookings.tests.queries import get_booked_count
from setka.bookings.tests.requests import post_booking
from setka.core.tests.concurrency import run_concurrently
from setka.passes.tests.factories import PassFactory

pytestmark = pytest.mark.django_db


def test_only_expired_reservations_are_released(now):
    ReservationFactory(expires_at=now)
    live_reservation = ReservationFactory(expires_at=now + timedelta(seconds=1))

    release_expired_reservations()

    assert Reservation.objects.get() == live_reservation


def test_running_twice_releases_capacity_once(now):
    reservation = ReservationFactory(expires_at=now, session__booked_count=6)

    release_expired_reservations()
    release_expired_reservations()

    assert get_booked_count(reservation.session) == 6


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_release_capacity_once(now):
    reservation = ReservationFactory(expires_at=now, session__booked_count=6)

    run_concurrently([release_expired_reservations] * 4)

    assert get_booked_count(reservation.session) == 6


def test_reservation_that_became_a_booking_is_not_released(now):
    reservation = ReservationFactory(expires_at=now)
    post_booking(PassFactory(member=reservation.member), reservation.session)

    release_reservation(reservation)

    assert get_booked_count(reservation.session) == 1
