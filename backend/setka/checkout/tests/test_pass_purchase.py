from datetime import date, timedelta

import pytest

from setka.accounts.errors import MemberDeactivatedError
from setka.accounts.models import Member
from setka.accounts.tests.factories import MemberFactory
from setka.checkout.services.orders import sell_pass_at_desk
from setka.checkout.tests.flows import decline_and_reconcile, get_order_state, order_pass, pay_and_reconcile
from setka.core.models import School
from setka.passes.models import Pass, PassProduct, PassStatus
from setka.passes.tests.factories import PassProductFactory
from setka.schedule.tests.factories import LevelFactory

pytestmark = pytest.mark.django_db


def list_pass_statuses(client):
    return [member_pass["status"] for member_pass in client.get("/api/v1/passes").json()]


def test_unpaid_order_has_a_pending_pass_and_transaction(member, member_client):
    order = order_pass(member, PassProductFactory(price=720_000))

    assert get_order_state(order) == ("pending", [(-720_000, "pending")])
    assert list_pass_statuses(member_client) == ["pending_payment"]


def test_payment_activates_the_pass_and_completes_the_transaction(member, member_client, gateway):
    order = order_pass(member, PassProductFactory(price=720_000))

    pay_and_reconcile(gateway, order)

    assert get_order_state(order) == ("paid", [(-720_000, "completed")])
    assert list_pass_statuses(member_client) == ["active"]


def test_decline_hides_the_pass_and_reverses_the_transaction(member, member_client, gateway):
    order = order_pass(member, PassProductFactory(price=720_000))

    decline_and_reconcile(gateway, order)

    assert get_order_state(order) == ("failed", [(-720_000, "reversed")])
    assert list_pass_statuses(member_client) == []


def test_payment_after_a_decline_is_honoured(member, member_client, gateway):
    order = order_pass(member, PassProductFactory(price=720_000))
    decline_and_reconcile(gateway, order)

    pay_and_reconcile(gateway, order)

    assert get_order_state(order) == ("paid", [(-720_000, "completed")])
    assert list_pass_statuses(member_client) == ["active"]


@pytest.mark.parametrize(("valid_days", "expected_valid_until"), [(1, date(2027, 3, 1)), (30, date(2027, 3, 30))])
def test_pass_starts_on_the_school_day_of_payment(member, gateway, time_machine, valid_days, expected_valid_until):
    time_machine.move_to("2027-02-28T23:55+03:00")
    order = order_pass(member, PassProductFactory(valid_days=valid_days))
    time_machine.move_to("2027-03-01T00:05+03:00")

    pay_and_reconcile(gateway, order)

    assert Pass.objects.values_list("valid_from", "valid_until").get() == (date(2027, 3, 1), expected_valid_until)


def test_pass_keeps_the_terms_of_the_day_it_was_ordered(member, gateway):
    level = LevelFactory()
    product = PassProductFactory(name="Start", price=400_000, sessions_total=4, valid_days=30)
    product.levels.add(level)
    order = order_pass(member, product)
    PassProduct.objects.update(name="Edited", price=900_000, sessions_total=2, valid_days=5, is_on_sale=False)
    product.levels.clear()
    School.objects.update(refund_session_price=200_000)

    pay_and_reconcile(gateway, order)

    member_pass = Pass.objects.get()
    assert (member_pass.name, member_pass.level_ids, member_pass.sessions_total) == ("Start", [level.id], 4)
    assert (member_pass.price_paid, member_pass.refund_session_price) == (400_000, 120_000)
    assert member_pass.valid_until - member_pass.valid_from == timedelta(days=29)


def test_ordering_the_same_product_again_returns_the_open_order(member, gateway):
    product = PassProductFactory()

    assert order_pass(member, product) == order_pass(member, product)
    assert (Pass.objects.count(), len(gateway.requests)) == (1, 1)


def test_open_order_is_not_shared_between_members(member):
    product = PassProductFactory()

    assert order_pass(member, product) != order_pass(MemberFactory(), product)


@pytest.mark.parametrize("finish_order", [pay_and_reconcile, decline_and_reconcile])
def test_ordering_after_a_final_status_creates_a_new_order(member, gateway, finish_order):
    product = PassProductFactory()
    first_order = order_pass(member, product)
    finish_order(gateway, first_order)

    assert order_pass(member, product) != first_order


def test_ordering_after_24_hours_creates_a_new_order(member, now, time_machine):
    product = PassProductFactory()
    first_order = order_pass(member, product)
    time_machine.shift(timedelta(hours=24))

    assert order_pass(member, product) != first_order


def test_deactivated_member_cannot_order(now):
    with pytest.raises(MemberDeactivatedError):
        order_pass(MemberFactory(deactivated_at=now))


def test_payment_for_a_deactivated_member_is_refunded(member, gateway, now, django_capture_on_commit_callbacks):
    order = order_pass(member, PassProductFactory(price=720_000))
    Member.objects.update(deactivated_at=now)

    with django_capture_on_commit_callbacks(execute=True):
        pay_and_reconcile(gateway, order)

    assert get_order_state(order) == ("refunded", [(-720_000, "completed"), (720_000, "completed")])
    assert (Pass.objects.get().status, gateway.get_refunded_total()) == (PassStatus.CANCELLED, 720_000)


def test_desk_sale_gives_an_active_pass_without_the_gateway(member, gateway):
    member_pass = sell_pass_at_desk(member_id=member.id, product_id=PassProductFactory(price=720_000).id)

    assert get_order_state(member_pass.order) == ("paid", [(-720_000, "completed")])
    assert (Pass.objects.get().status, member_pass.order.payment_method, gateway.requests) == ("active", "desk", [])
