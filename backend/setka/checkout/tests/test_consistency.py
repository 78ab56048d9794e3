from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command

from setka.billing.models import Order, OrderKind, Transaction, TransactionKind
from setka.billing.services.payments import mark_order_failed
from setka.billing.services.refunds import create_refund
from setka.billing.tests.factories import PaidOrderFactory
from setka.bookings.models import Booking
from setka.bookings.tests.factories import BookingFactory, SingleVisitBookingFactory
from setka.checkout.consistency import orders, passes, sessions
from setka.checkout.consistency.report import CHECKS, find_discrepancies
from setka.checkout.tests.flows import decline_and_reconcile, order_pass, order_single_visit
from setka.passes.models import Pass
from setka.passes.services.lifecycle import refund_pass
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db


def list_failed_checks():
    return [find_rows for find_rows in CHECKS.values() if find_rows()]


def test_command_accepts_consistent_data(member, gateway, capsys):
    session = BookingFactory().session
    SingleVisitBookingFactory(session=session)
    order_single_visit(member, session)
    decline_and_reconcile(gateway, order_pass(member))
    refund_pass(PassFactory(sessions_remaining=5, imported_sessions_used=3))

    call_command("check_consistency")

    assert capsys.readouterr().out == "No discrepancies.\n"


def test_command_prints_one_line_for_each_discrepancy_and_exits_with_1(capsys):
    first_session, second_session = SessionFactory(booked_count=2), SessionFactory(waitlist_count=1)

    with pytest.raises(CommandError) as error:
        call_command("check_consistency")

    assert error.value.returncode == 1
    assert capsys.readouterr().out.splitlines() == [
        "session.booked_count differs from its bookings and reservations: "
        f"id={first_session.id} booked_count=2 booking_count=0 reservation_count=0",
        f"session.waitlist_count differs from its entries: id={second_session.id} waitlist_count=1 entry_count=0",
    ]


def test_each_check_is_one_query(django_assert_num_queries):
    BookingFactory.create_batch(3, session__booked_count=5)

    with django_assert_num_queries(len(CHECKS)):
        list(find_discrepancies())


def test_detects_a_live_booking_in_a_cancelled_session():
    BookingFactory(session__status="cancelled")

    assert list_failed_checks() == [sessions.find_occupied_cancelled_sessions]


@pytest.mark.parametrize(
    "fields", [{"is_charged": False, "member_pass__sessions_remaining": 8}, {"status": "cancelled_by_school"}]
)
def test_detects_a_charge_that_contradicts_the_booking_status(fields):
    BookingFactory(**fields)

    assert list_failed_checks() == [sessions.find_booking_charge_mismatches]


@pytest.mark.parametrize("sessions_remaining", [6, 8])
def test_detects_a_balance_that_differs_from_the_charged_bookings(sessions_remaining):
    BookingFactory(member_pass__sessions_total=8, member_pass__sessions_remaining=sessions_remaining)

    assert list_failed_checks() == [passes.find_balance_mismatches]


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "pending_payment"},
        {"status": "exhausted"},
        {"status": "expired"},
        {"status": "active", "sessions_remaining": 0, "imported_sessions_used": 8},
    ],
)
def test_detects_a_wrong_status_of_a_paid_pass(fields):
    PassFactory(**fields)

    assert list_failed_checks() == [passes.find_status_mismatches]


def test_detects_an_active_pass_that_is_not_paid(member):
    order_pass(member)
    Pass.objects.update(status="active")

    assert list_failed_checks() == [passes.find_status_mismatches]


def test_accepts_an_expired_pass_before_the_expiry_task_runs(now, time_machine):
    PassFactory()
    time_machine.shift(timedelta(days=60))

    assert list_failed_checks() == []


def test_detects_a_pass_whose_price_differs_from_its_order():
    PassFactory(price_paid=720_000, order__amount=700_000)

    assert list_failed_checks() == [passes.find_order_mismatches]


def test_detects_a_cancelled_pass_without_its_refund():
    PassFactory(status="cancelled")

    assert list_failed_checks() == [passes.find_refund_mismatches]


def test_detects_a_refunded_pass_that_is_still_active():
    create_refund(order=PassFactory().order, amount=100)

    assert list_failed_checks() == [passes.find_refund_mismatches]


def test_detects_an_order_without_a_payment_transaction():
    PassFactory()
    Transaction.objects.all().delete()

    assert list_failed_checks() == [orders.find_orders_without_payment]


@pytest.mark.parametrize("fields", [{"status": "pending"}, {"status": "reversed"}, {"amount": -1}])
def test_detects_a_payment_that_contradicts_a_paid_order(fields):
    PassFactory()
    Transaction.objects.update(**fields)

    assert list_failed_checks() == [orders.find_transaction_mismatches]


def test_detects_a_transaction_of_another_member(member):
    PassFactory()
    Transaction.objects.update(member=member)

    assert list_failed_checks() == [orders.find_transaction_mismatches]


def test_detects_a_refunded_order_without_a_refund():
    PassFactory()
    Order.objects.update(status="refunded")

    assert list_failed_checks() == [orders.find_invalid_refund_totals]


def test_detects_refunds_that_exceed_the_payment():
    order = PaidOrderFactory(amount=120_000)
    create_refund(order=order, amount=120_000)
    order.transactions.create(member=order.member, kind=TransactionKind.REFUND, amount=1)

    assert list_failed_checks() == [orders.find_invalid_refund_totals]


def test_detects_a_paid_order_without_a_pass():
    PaidOrderFactory(kind=OrderKind.PASS)

    assert list_failed_checks() == [orders.find_orders_without_pass]


@pytest.mark.parametrize("refund_amount", [0, 119_999])
def test_detects_a_paid_visit_with_neither_a_booking_nor_a_full_refund(refund_amount):
    create_refund(order=PaidOrderFactory(kind=OrderKind.SINGLE_VISIT, amount=120_000), amount=refund_amount)

    assert list_failed_checks() == [orders.find_single_visit_mismatches]


def test_detects_a_refunded_visit_that_is_still_booked():
    order = SingleVisitBookingFactory().order
    create_refund(order=order, amount=order.amount)

    assert list_failed_checks() == [orders.find_single_visit_mismatches]


def test_detects_a_free_cancellation_without_a_refund():
    SingleVisitBookingFactory(status="cancelled_by_member")
    Booking.objects.update(is_charged=False)

    assert list_failed_checks() == [orders.find_single_visit_mismatches]


def test_detects_a_reservation_of_a_failed_order(member):
    mark_order_failed(order_single_visit(member, SessionFactory()))

    assert list_failed_checks() == [orders.find_reservations_of_closed_orders]
