from datetime import timedelta

import pytest
from django.test import Client
from pytest_django.asserts import assertContains, assertNotContains

from dev.gateway.models import FakePayment
from dev.gateway.tests.factories import FakePaymentFactory
from dev.gateway.translations import PAGE_MESSAGES

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("now")]


@pytest.fixture(autouse=True)
def set_payment_delay(settings):
    settings.FAKE_PAYMENT_DELAY_SECONDS = 5


def get_page(payment):
    return Client().get(f"/dev/gateway/pay/{payment.id}")


def submit_form(payment, **fields):
    return Client(enforce_csrf_checks=True).post(f"/dev/gateway/pay/{payment.id}", fields)


def get_status():
    return FakePayment.objects.get().status


@pytest.mark.parametrize(("language", "label"), [("en", "Pay"), ("ru", "Оплатить")])
def test_page_is_in_the_payment_language(language, label):
    assertContains(get_page(FakePaymentFactory(language=language, amount=90_000)), f"{label} 900\N{NO-BREAK SPACE}₽")


def test_both_languages_have_the_same_messages():
    assert PAGE_MESSAGES["ru"].keys() == PAGE_MESSAGES["en"].keys()


def test_item_is_escaped():
    assertContains(get_page(FakePaymentFactory(item="<b>Pass</b>")), "&lt;b&gt;Pass&lt;/b&gt;")


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(4, "pending"), (5, "paid")])
def test_pay_takes_effect_after_the_delay(time_machine, elapsed_seconds, expected):
    submit_form(FakePaymentFactory(), action="pay")

    time_machine.shift(elapsed_seconds)

    assert get_status() == expected


@pytest.mark.parametrize(("actions", "expected"), [(["decline", "pay"], "declined"), (["pay", "decline"], "paid")])
def test_first_action_is_final(time_machine, actions, expected):
    payment = FakePaymentFactory()

    for action in actions:
        submit_form(payment, action=action)
    time_machine.shift(timedelta(days=1))

    assert get_status() == expected


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, "pending"), (60, "expired")])
def test_opened_page_stays_pending_until_expires_at(now, time_machine, elapsed_seconds, expected):
    get_page(FakePaymentFactory(expires_at=now + timedelta(seconds=60)))

    time_machine.shift(elapsed_seconds)

    assert get_status() == expected


def test_expired_payment_cannot_be_paid(now):
    response = submit_form(FakePaymentFactory(expires_at=now), action="pay")

    assertContains(response, "The time to pay has run out")
    assert get_status() == "expired"


def test_paid_page_has_no_form(now):
    assertNotContains(get_page(FakePaymentFactory(paid_at=now)), "<form")


@pytest.mark.parametrize("action", ["pay", "decline"])
def test_form_with_the_redirect_field_returns_to_the_app(action):
    response = submit_form(FakePaymentFactory(), action=action, redirect="true")

    assert (response.status_code, response.url) == (302, "setka://payment-return")


def test_unknown_action_gets_400():
    assert submit_form(FakePaymentFactory(), action="refund").status_code == 400
