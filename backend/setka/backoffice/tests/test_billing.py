import pytest
from django.db import connection

from setka.backoffice.tests.pages import get_model_url, get_page_url, read_text, submit_form
from setka.billing.models import Transaction
from setka.billing.services.refunds import create_refund
from setka.billing.tests.factories import PaidOrderFactory
from setka.checkout.tests.flows import order_pass
from setka.core.tests.rows import reload_row


def create_pending_refund(payment_method):
    order = PaidOrderFactory(payment_method=payment_method)
    create_refund(order=order, amount=order.amount)
    return order.transactions.get(kind="refund")


def test_list_offers_confirmation_only_for_desk_refunds(administrator_client):
    desk_refund, card_refund = create_pending_refund("desk"), create_pending_refund("card")

    html = administrator_client.get(get_model_url(Transaction)).text

    assert get_page_url("confirm_refund", desk_refund) in html
    assert get_page_url("confirm_refund", card_refund) not in html


def test_confirmation_completes_a_desk_refund(administrator_client):
    refund = create_pending_refund("desk")

    submit_form(administrator_client, get_page_url("confirm_refund", refund))

    assert reload_row(refund).status == "completed"


def test_card_refund_cannot_be_confirmed_at_the_desk(administrator_client):
    refund = create_pending_refund("card")

    response = submit_form(administrator_client, get_page_url("confirm_refund", refund))

    assert "A card refund is confirmed by the payment page" in read_text(response)
    assert reload_row(refund).status == "pending"


def test_payment_check_activates_a_paid_pass(administrator_client, member, gateway):
    order = order_pass(member)
    gateway.pay_order(order.id)

    response = submit_form(administrator_client, get_page_url("check_payment", order))

    assert "The order's status: Paid." in read_text(response)
    assert member.passes.get().status == "active"


def test_payment_check_reports_a_gateway_outage(administrator_client, member, gateway):
    order = order_pass(member)
    gateway.is_down = True

    response = submit_form(administrator_client, get_page_url("check_payment", order))

    assert "The payment page is not responding. Try again later." in read_text(response)


@pytest.mark.django_db(transaction=True)
def test_payment_check_calls_the_gateway_outside_a_transaction(administrator_client, member, gateway):
    order = order_pass(member)
    transaction_states = []
    gateway.on_request = lambda request: transaction_states.append(connection.in_atomic_block)

    submit_form(administrator_client, get_page_url("check_payment", order))

    assert transaction_states == [False]
