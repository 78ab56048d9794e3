from datetime import date, timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from setka.billing.services.refunds import get_refunded_amount
from setka.passes.models import Pass, PassStatus
from setka.passes.services.lifecycle import credit_pass, debit_pass, extend_pass, refund_pass
from setka.passes.tasks import expire_passes
from setka.passes.tests.factories import PassFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("now")]


def get_balance_and_status():
    return Pass.objects.values_list("sessions_remaining", "status").get()


@pytest.mark.parametrize(("sessions_remaining", "expected"), [(2, (1, "active")), (1, (0, "exhausted"))])
def test_debit_exhausts_the_pass_at_zero(sessions_remaining, expected):
    debit_pass(PassFactory(sessions_remaining=sessions_remaining))

    assert get_balance_and_status() == expected


def test_credit_reactivates_an_exhausted_pass():
    credit_pass(PassFactory(sessions_remaining=0))

    assert get_balance_and_status() == (1, PassStatus.ACTIVE)


def test_credit_after_valid_until_leaves_the_pass_expired():
    credit_pass(PassFactory(sessions_remaining=0, valid_until=timezone.localdate() - timedelta(days=1)))

    assert get_balance_and_status() == (1, PassStatus.EXPIRED)


@pytest.mark.parametrize(("change_balance", "sessions_remaining"), [(debit_pass, 0), (credit_pass, 8)])
def test_database_keeps_the_balance_between_zero_and_the_total(change_balance, sessions_remaining):
    member_pass = PassFactory(sessions_total=8, sessions_remaining=sessions_remaining)

    with pytest.raises(IntegrityError):
        change_balance(member_pass)


@pytest.mark.parametrize(("sessions_remaining", "expected_total"), [(7, 700_000), (2, 100_000), (1, 0)])
def test_credit_to_a_cancelled_pass_refunds_what_was_withheld(sessions_remaining, expected_total):
    member_pass = PassFactory(
        price_paid=700_000, refund_session_price=120_000, sessions_total=8, sessions_remaining=sessions_remaining
    )
    refund_pass(member_pass)

    credit_pass(member_pass)

    assert (Pass.objects.get().status, get_refunded_amount(member_pass.order)) == (PassStatus.CANCELLED, expected_total)


def test_credit_to_an_exhausted_pass_of_a_deleted_member_is_refunded(now):
    member_pass = PassFactory(price_paid=100_000, sessions_total=1, sessions_remaining=0, member__anonymized_at=now)

    credit_pass(member_pass)

    assert (Pass.objects.get().status, get_refunded_amount(member_pass.order)) == (PassStatus.CANCELLED, 100_000)


def test_extension_reactivates_an_expired_pass():
    today = timezone.localdate()

    extend_pass(PassFactory(status=PassStatus.EXPIRED, valid_until=today - timedelta(days=1)), min_valid_until=today)

    assert Pass.objects.values_list("status", "valid_until").get() == (PassStatus.ACTIVE, today)


def test_extension_never_shortens_a_pass():
    valid_until = timezone.localdate() + timedelta(days=20)

    extend_pass(PassFactory(valid_until=valid_until), min_valid_until=timezone.localdate())

    assert Pass.objects.get().valid_until == valid_until


EXPIRY_BOUNDARY = [("2027-02-20T23:59:59+03:00", PassStatus.ACTIVE), ("2027-02-21T00:00:00+03:00", PassStatus.EXPIRED)]


@pytest.mark.parametrize(("current_time", "expected"), EXPIRY_BOUNDARY)
def test_pass_expires_at_school_midnight_without_the_task(time_machine, current_time, expected):
    time_machine.move_to(current_time, tick=False)

    assert PassFactory(valid_until=date(2027, 2, 20)).current_status == expected


@pytest.mark.parametrize(("current_time", "expected"), EXPIRY_BOUNDARY)
def test_expiry_task_run_twice_stores_the_status_and_keeps_the_balance(time_machine, current_time, expected):
    time_machine.move_to(current_time, tick=False)
    PassFactory(valid_until=date(2027, 2, 20), sessions_remaining=3)

    expire_passes()
    expire_passes()

    assert get_balance_and_status() == (3, expected)


@pytest.mark.parametrize("status", [PassStatus.PENDING_PAYMENT, PassStatus.EXHAUSTED, PassStatus.CANCELLED])
def test_expiry_task_changes_only_active_passes(status):
    PassFactory(status=status, valid_until=timezone.localdate() - timedelta(days=1))

    expire_passes()

    assert Pass.objects.get().status == status
