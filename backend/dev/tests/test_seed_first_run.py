from datetime import datetime

import pytest
from django.core.management import call_command
from django.db.models import Q
from django.utils import timezone

from setka.billing.models import Transaction
from setka.bookings.models import Booking
from setka.checkout.consistency.report import find_discrepancies
from setka.schedule.tests.factories import HallFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("current_time", ["2028-02-29T00:00:00+03:00", "2027-12-31T23:59:59+03:00"])
def test_run_at_a_day_boundary_creates_a_consistent_history_in_the_past(time_machine, current_time):
    time_machine.move_to(datetime.fromisoformat(current_time).timestamp(), tick=False)
    now = timezone.now()

    call_command("seed_demo")

    assert list(find_discrepancies()) == []
    assert not Booking.objects.filter(Q(created_at__gt=now) | Q(cancelled_at__gt=now)).exists()
    assert not Transaction.objects.filter(occurred_at__gt=now).exists()


def test_run_sends_no_email_task_or_event(mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        call_command("seed_demo")

    assert (mailoutbox, callbacks) == ([], [])


def test_run_uses_an_existing_hall_of_the_same_name():
    hall = HallFactory(name="Sokolniki")

    call_command("seed_demo")

    assert hall.sessions.exists()
