"""Steps of a purchase that the checkout tests share."""

import json

from rest_framework.test import APIClient

from setka.billing.models import Order, OrderKind
from setka.checkout.services.orders import create_order
from setka.checkout.services.reconciliation import reconcile_order
from setka.checkout.signatures import SIGNATURE_HEADER, sign_body
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.models import TrainingSession


def order_pass(member, product=None):
    return create_order(member_id=member.id, kind=OrderKind.PASS, ref_id=(product or PassProductFactory()).id)


def order_single_visit(member, session):
    return create_order(member_id=member.id, kind=OrderKind.SINGLE_VISIT, ref_id=session.id)


def post_order(client, kind, item):
    return client.post("/api/v1/orders", {"kind": kind, "refId": item.id})


def pay_and_reconcile(gateway, order):
    gateway.pay_order(order.id)
    reconcile_order(order_id=order.id)


def decline_and_reconcile(gateway, order):
    gateway.decline_order(order.id)
    reconcile_order(order_id=order.id)


def build_webhook_body(order_id, **fields):
    return json.dumps({"orderId": str(order_id), **fields}).encode()


def post_webhook(body, headers=None):
    headers = {SIGNATURE_HEADER: sign_body(body)} if headers is None else headers
    return APIClient().post("/api/v1/payments/webhook", body, content_type="application/json", headers=headers)


def get_order_state(order):
    """Return the order's status and its transactions as (amount, status), the payment first."""
    transactions = order.transactions.order_by("amount").values_list("amount", "status")
    return Order.objects.get(id=order.id).status, list(transactions)


def get_booked_count(session):
    return TrainingSession.objects.get(id=session.id).booked_count


def get_error(response):
    return response.status_code, response.json()["code"]
