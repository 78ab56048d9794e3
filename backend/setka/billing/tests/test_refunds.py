from functools import partial

import pytest
from django.db import IntegrityError
from django.http import Http404

from setka.billing.errors import NotDeskRefundError
from setka.billing.gateway import RefundStatus
from setka.billing.models import Order, OrderStatus, PaymentMethod, Transaction, TransactionKind, TransactionStatus
from setka.billing.services.refund_completion import confirm_desk_refund
from setka.billing.services.refunds import create_refund
from setka.billing.tasks import submit_pending_refunds, submit_refund
from setka.billing.tests.factories import PaidOrderFactory
from setka.core.tests.concurrency import run_concurrently
from setka.notifications.models import Notification, NotificationKind, TargetType

pytestmark = pytest.mark.django_db


@pytest.fixture
def order(gateway):
    paid_order = PaidOrderFactory(amount=120_000)
    gateway.record_paid_payment(paid_order)
    return paid_order


def get_refund():
    return Transaction.objects.get(kind=TransactionKind.REFUND)


def test_refund_is_a_separate_positive_pending_transaction(order):
    create_refund(order=order, amount=50_000)

    assert set(order.transactions.values_list("amount", "status")) == {(-120_000, "completed"), (50_000, "pending")}
    assert Order.objects.get().status == OrderStatus.REFUNDED


@pytest.mark.parametrize(
    ("payment_method", "expected_kind"),
    [(PaymentMethod.CARD, NotificationKind.CARD_REFUND), (PaymentMethod.DESK, NotificationKind.DESK_REFUND)],
)
def test_refund_writes_a_notification(payment_method, expected_kind):
    order = PaidOrderFactory(payment_method=payment_method)

    create_refund(order=order, amount=50_000)

    notification = Notification.objects.get(member=order.member, target_type=TargetType.ORDER, target_id=order.id)
    assert (notification.kind, notification.context) == (expected_kind, {"amount": 50_000})


def test_refund_of_zero_changes_nothing(order):
    create_refund(order=order, amount=0)

    assert (Order.objects.get().status, Transaction.objects.count(), Notification.objects.count()) == ("paid", 1, 0)


def test_refunds_may_add_up_to_the_payment(order):
    create_refund(order=order, amount=50_000)
    create_refund(order=order, amount=70_000)

    assert sum(order.transactions.values_list("amount", flat=True)) == 0


def test_refunds_cannot_exceed_the_payment(order):
    create_refund(order=order, amount=50_000)

    with pytest.raises(ValueError, match="refundable_amount=70000"):
        create_refund(order=order, amount=70_001)


def test_unpaid_order_cannot_be_refunded(member, now):
    order = member.orders.create(ref_id=member.id, amount=120_000, payable_until=now)

    with pytest.raises(ValueError, match="refundable_amount=0"):
        create_refund(order=order, amount=1)


@pytest.mark.parametrize(("kind", "amount"), [(TransactionKind.PAYMENT, -120_000), (TransactionKind.REFUND, -1)])
def test_database_rejects_a_second_payment_and_a_negative_refund(order, kind, amount):
    with pytest.raises(IntegrityError):
        order.transactions.create(member=order.member, kind=kind, amount=amount)


def test_card_refund_is_sent_only_after_commit(order, gateway, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        create_refund(order=order, amount=50_000)
        assert gateway.requests == []

    assert (get_refund().status, gateway.get_refunded_total()) == (TransactionStatus.COMPLETED, 50_000)


def test_card_refund_stays_pending_while_the_gateway_processes_it(order, gateway):
    gateway.refund_status = RefundStatus.PENDING
    create_refund(order=order, amount=50_000)

    submit_pending_refunds()
    submit_pending_refunds()

    assert (get_refund().status, gateway.get_refunded_total()) == (TransactionStatus.PENDING, 50_000)


def test_card_refund_stays_pending_while_the_gateway_is_down(order, gateway):
    gateway.is_down = True
    create_refund(order=order, amount=50_000)

    submit_pending_refunds()

    assert get_refund().status == TransactionStatus.PENDING


def test_card_refund_retried_after_a_timeout_is_paid_once(order, gateway):
    create_refund(order=order, amount=50_000)
    gateway.is_slow = True
    submit_pending_refunds()
    gateway.is_slow = False

    submit_pending_refunds()

    assert (get_refund().status, gateway.get_refunded_total()) == (TransactionStatus.COMPLETED, 50_000)


def test_two_equal_refunds_of_one_order_are_both_paid(order, gateway):
    create_refund(order=order, amount=50_000)
    create_refund(order=order, amount=50_000)

    submit_pending_refunds()

    assert gateway.get_refunded_total() == 100_000


def test_completed_refund_is_not_sent_again(order, gateway):
    create_refund(order=order, amount=50_000)

    submit_refund(get_refund().id)
    submit_refund(get_refund().id)

    assert len(gateway.requests) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_refund_tasks_pay_once(order, gateway):
    refund = order.transactions.create(member=order.member, kind=TransactionKind.REFUND, amount=30_000)

    run_concurrently([partial(submit_refund, refund.id)] * 3)

    assert (get_refund().status, gateway.get_refunded_total()) == (TransactionStatus.COMPLETED, 30_000)


def test_desk_refund_is_never_sent_to_the_gateway(gateway):
    create_refund(order=PaidOrderFactory(payment_method=PaymentMethod.DESK), amount=50_000)

    submit_pending_refunds()
    submit_refund(get_refund().id)

    assert (get_refund().status, gateway.requests) == (TransactionStatus.PENDING, [])


def test_confirm_desk_refund_is_idempotent():
    create_refund(order=PaidOrderFactory(payment_method=PaymentMethod.DESK), amount=50_000)

    confirm_desk_refund(refund_id=get_refund().id)
    confirm_desk_refund(refund_id=get_refund().id)

    assert get_refund().status == TransactionStatus.COMPLETED


def test_confirm_desk_refund_rejects_a_card_refund(order):
    create_refund(order=order, amount=50_000)

    with pytest.raises(NotDeskRefundError):
        confirm_desk_refund(refund_id=get_refund().id)


def test_confirm_desk_refund_rejects_a_payment():
    payment = PaidOrderFactory(payment_method=PaymentMethod.DESK).transactions.get()

    with pytest.raises(Http404):
        confirm_desk_refund(refund_id=payment.id)
