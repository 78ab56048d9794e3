from functools import partial
from threading import Barrier

import pytest
from django.db import connection

from setka.accounts.tests.clients import create_member_client
from setka.accounts.tests.factories import MemberFactory
from setka.billing.errors import GatewayUnavailableError
from setka.billing.models import Order, Transaction, TransactionKind
from setka.bookings.models import Booking
from setka.bookings.services.reservations import release_reservation
from setka.bookings.services.sessions import cancel_session
from setka.checkout.consistency.report import find_discrepancies
from setka.checkout.services.pass_cancellation import cancel_pass
from setka.checkout.tasks import reconcile_pending_orders
from setka.checkout.tests.flows import (
    build_webhook_body,
    decline_and_reconcile,
    get_booked_count,
    get_order_state,
    order_pass,
    order_single_visit,
    pay_and_reconcile,
    post_order,
    post_webhook,
)
from setka.core.tests.concurrency import run_concurrently
from setka.passes.models import Pass
from setka.passes.tests.factories import PassFactory, PassProductFactory
from setka.schedule.tests.factories import SessionFactory

pytestmark = pytest.mark.django_db(transaction=True)


def pay_with_concurrent_webhooks(gateway, orders):
    """Send one webhook for each item. All of them have read the unpaid order before any of them applies it."""
    barrier = Barrier(len(orders), timeout=30)
    gateway.on_request = lambda request: barrier.wait() if request.method == "GET" else None
    for order in orders:
        gateway.pay_order(order.id)
    responses = run_concurrently([partial(post_webhook, build_webhook_body(order.id)) for order in orders])
    assert {response.status_code for response in responses} == {204}


def run_during_next_gateway_call(gateway, function):
    def run_once(request):
        gateway.on_request = lambda request: None
        function()

    gateway.on_request = run_once


def prepare_pass_cancellation(member_pass):
    client = create_member_client(member_pass.member)
    body = {"expectedRefundAmount": member_pass.price_paid}
    return partial(client.post, f"/api/v1/passes/{member_pass.id}/cancel", body)


def test_three_concurrent_webhooks_give_one_pass(member, gateway):
    order = order_pass(member, PassProductFactory(price=720_000, sessions_total=8))

    pay_with_concurrent_webhooks(gateway, [order] * 3)

    assert Pass.objects.values_list("status", "sessions_remaining").get() == ("active", 8)
    assert get_order_state(order) == ("paid", [(-720_000, "completed")])


def test_three_concurrent_webhooks_give_one_booking_and_no_refund(member, gateway):
    session = SessionFactory(single_price=120_000)
    order = order_single_visit(member, session)

    pay_with_concurrent_webhooks(gateway, [order] * 3)

    assert (Booking.objects.count(), get_booked_count(session)) == (1, 1)
    assert get_order_state(order) == ("paid", [(-120_000, "completed")])


def test_three_concurrent_webhooks_for_a_cancelled_session_give_one_refund(member, gateway):
    session = SessionFactory(single_price=120_000)
    order = order_single_visit(member, session)
    cancel_session(session_id=session.id)

    pay_with_concurrent_webhooks(gateway, [order] * 3)

    assert get_order_state(order) == ("refunded", [(-120_000, "completed"), (120_000, "completed")])


def test_concurrent_late_payments_book_one_member_and_refund_the_others(gateway):
    session = SessionFactory(capacity=1, single_price=120_000)
    orders = []
    for member in MemberFactory.create_batch(4):
        orders.append(order_single_visit(member, session))
        release_reservation(orders[-1].reservation)

    pay_with_concurrent_webhooks(gateway, orders)

    assert (Booking.objects.count(), gateway.get_refunded_total()) == (1, 360_000)


def test_one_of_concurrent_orders_reserves_the_remaining_capacity():
    session = SessionFactory(capacity=1)
    clients = [create_member_client(member) for member in MemberFactory.create_batch(5)]

    responses = run_concurrently([partial(post_order, client, "single_visit", session) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(("kind", "factory"), [("pass", PassProductFactory), ("single_visit", SessionFactory)])
def test_concurrent_orders_for_one_item_give_one_order(member, kind, factory):
    item = factory()

    responses = run_concurrently([partial(post_order, create_member_client(member), kind, item) for _ in range(4)])

    assert {response.json()["paymentUrl"] for response in responses} == {Order.objects.get().payment_url}
    assert Transaction.objects.count() == 1


def test_concurrent_pass_cancellations_refund_once(gateway):
    member_pass = PassFactory(price_paid=720_000)
    gateway.record_paid_payment(member_pass.order)

    responses = run_concurrently([prepare_pass_cancellation(member_pass) for _ in range(4)])

    assert [response.json() for response in responses] == [{"refundAmount": 720_000}] * 4
    assert Transaction.objects.get(kind=TransactionKind.REFUND).amount == gateway.get_refunded_total() == 720_000


def test_pass_is_either_cancelled_or_booked_when_the_requests_race(gateway):
    member_pass = PassFactory()
    gateway.record_paid_payment(member_pass.order)
    body = {"sessionId": SessionFactory().id, "passId": member_pass.id}
    post_booking = partial(create_member_client(member_pass.member).post, "/api/v1/bookings", body)

    responses = run_concurrently([prepare_pass_cancellation(member_pass), post_booking])

    assert [response.status_code for response in responses] in ([200, 409], [409, 201])
    assert list(find_discrepancies()) == []


def test_stale_decline_does_not_fail_an_order_paid_in_the_meantime(member, gateway):
    order = order_pass(member, PassProductFactory(price=720_000))
    run_during_next_gateway_call(gateway, partial(pay_and_reconcile, gateway, order))

    decline_and_reconcile(gateway, order)

    assert get_order_state(order) == ("paid", [(-720_000, "completed")])


def test_payment_url_is_withheld_if_the_session_is_cancelled_during_the_gateway_call(member, gateway):
    session = SessionFactory()
    run_during_next_gateway_call(gateway, partial(cancel_session, session_id=session.id))

    with pytest.raises(GatewayUnavailableError):
        order_single_visit(member, session)

    assert (Order.objects.get().payment_url, Transaction.objects.count()) == ("", 0)


def test_failed_request_keeps_the_reservation_of_a_concurrent_successful_one(member, gateway):
    def retry_order():
        gateway.is_down = False
        order_single_visit(member, session)

    session = SessionFactory()
    gateway.is_down = True
    run_during_next_gateway_call(gateway, retry_order)

    with pytest.raises(GatewayUnavailableError):
        order_single_visit(member, session)

    assert (Order.objects.get().status, get_booked_count(session)) == ("pending", 1)


def test_gateway_is_never_called_inside_a_transaction(member, member_client, gateway):
    """A row lock lasts until its transaction ends, so a call outside any transaction holds none."""
    atomic_flags = []
    gateway.on_request = lambda request: atomic_flags.append(connection.in_atomic_block)
    session = SessionFactory()

    post_order(member_client, "pass", PassProductFactory(price=720_000))
    post_order(member_client, "single_visit", session)
    pass_order, visit_order = Order.objects.order_by("kind")
    cancel_session(session_id=session.id)
    gateway.pay_order(pass_order.id)
    gateway.pay_order(visit_order.id)
    post_webhook(build_webhook_body(visit_order.id))
    reconcile_pending_orders()
    cancel_pass(member_id=member.id, pass_id=pass_order.member_pass.id, expected_refund_amount=720_000)

    # Each order is created, read and refunded.
    assert atomic_flags == [False] * 6
