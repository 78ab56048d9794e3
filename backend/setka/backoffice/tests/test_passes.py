from datetime import date, timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from setka.backoffice.tests.pages import create_staff_client, get_page_url, read_text, submit_form
from setka.bookings.services.sessions import cancel_session
from setka.bookings.tests.factories import BookingFactory
from setka.core.tests.concurrency import run_blocked_by, run_concurrently
from setka.core.tests.rows import reload_row
from setka.passes.tests.factories import PassFactory, PassProductFactory


def post_adjustment(client, member_pass, **fields):
    return submit_form(
        client, get_page_url("adjust_pass", member_pass), **{"session_delta": 0, "reason": "Illness"} | fields
    )


def test_sale_creates_an_active_pass_and_a_desk_payment(administrator_client, member, product):
    submit_form(administrator_client, get_page_url("sell_pass", member), product=product.id)

    payment = member.transactions.get()
    assert member.passes.get().status == "active"
    assert (payment.amount, payment.status, payment.order.payment_method) == (-720_000, "completed", "desk")


def test_resubmitted_sale_is_not_repeated(administrator_client, member, product):
    fields = {"product": product.id, "submission_id": uuid4()}
    submit_form(administrator_client, get_page_url("sell_pass", member), **fields)

    response = submit_form(administrator_client, get_page_url("sell_pass", member), **fields)

    assert "nothing was repeated" in read_text(response)
    assert member.passes.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_submissions_of_one_sale_create_one_pass(administrator, member, product):
    url, fields = get_page_url("sell_pass", member), {"product": product.id, "submission_id": uuid4()}

    responses = run_concurrently([partial(create_staff_client(administrator).post, url, fields) for _ in range(4)])

    assert [response.status_code for response in responses] == [302] * 4
    assert member.passes.count() == 1


def test_reopened_form_sells_a_second_pass(administrator_client, member, product):
    url = get_page_url("sell_pass", member)

    for _ in range(2):
        submission_id = administrator_client.get(url).context["form"]["submission_id"].value()
        submit_form(administrator_client, url, product=product.id, submission_id=submission_id)

    assert member.passes.count() == 2


def test_product_that_is_not_on_sale_is_refused(administrator_client, member):
    product = PassProductFactory(is_on_sale=False)

    response = submit_form(administrator_client, get_page_url("sell_pass", member), product=product.id)

    assert "This pass is no longer on sale." in read_text(response)


def test_balance_adjustment_records_its_reason_and_author(administrator_client, administrator):
    member_pass = PassFactory(sessions_remaining=3)

    post_adjustment(administrator_client, member_pass, session_delta=2)

    adjusted_pass = reload_row(member_pass)
    assert (adjusted_pass.sessions_remaining, adjusted_pass.valid_until) == (5, member_pass.valid_until)
    assert member_pass.adjustments.values_list("reason", "author").get() == ("Illness", administrator.id)


def test_adjustment_changes_the_end_date(administrator_client):
    member_pass = PassFactory()

    post_adjustment(administrator_client, member_pass, valid_until="2099-01-31")

    assert reload_row(member_pass).valid_until == date(2099, 1, 31)


@pytest.mark.django_db(transaction=True)
def test_balance_adjustment_keeps_a_concurrent_extension(administrator_client):
    booking = BookingFactory(member_pass__valid_until=timezone.localdate() + timedelta(days=2))

    run_blocked_by(
        lambda: cancel_session(session_id=booking.session_id),
        lambda: post_adjustment(administrator_client, booking.member_pass, session_delta=1),
    )

    assert reload_row(booking.member_pass).valid_until == booking.session.local_date + timedelta(days=7)


def test_resubmitted_adjustment_is_not_repeated(administrator_client):
    member_pass, submission_id = PassFactory(sessions_remaining=3), uuid4()

    for _ in range(2):
        post_adjustment(administrator_client, member_pass, session_delta=2, submission_id=submission_id)

    assert reload_row(member_pass).sessions_remaining == 5


def test_refused_form_can_be_corrected_and_submitted_again(administrator_client):
    member_pass, submission_id = PassFactory(sessions_remaining=3), uuid4()
    post_adjustment(administrator_client, member_pass, session_delta=-4, submission_id=submission_id)

    post_adjustment(administrator_client, member_pass, session_delta=-1, submission_id=submission_id)

    assert reload_row(member_pass).sessions_remaining == 2


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"session_delta": -4}, "The pass does not have that many sessions left."),
        ({"valid_until": "2001-01-01"}, "The pass cannot end before it starts."),
        ({"session_delta": 1, "reason": " "}, "This field is required."),
        ({}, "Change the number of sessions or the end date."),
    ],
)
def test_invalid_adjustment_is_refused(administrator_client, fields, expected_message):
    member_pass = PassFactory(sessions_remaining=3)

    response = post_adjustment(administrator_client, member_pass, **fields)

    assert expected_message in read_text(response)
    assert not member_pass.adjustments.exists()


def test_cancellation_page_shows_the_refund_arithmetic(administrator_client):
    text = read_text(administrator_client.get(get_page_url("cancel_pass", PassFactory(sessions_remaining=5))))

    assert "3 × 1 200 ₽" in text
    assert "3 600 ₽" in text


def test_cancellation_creates_the_previewed_refund(administrator_client):
    member_pass = PassFactory(sessions_remaining=5)

    submit_form(administrator_client, get_page_url("cancel_pass", member_pass), expected_refund_amount=360_000)

    assert reload_row(member_pass).status == "cancelled"
    assert member_pass.order.transactions.get(kind="refund").amount == 360_000


def test_changed_refund_is_refused_and_offered_again(administrator_client):
    url = get_page_url("cancel_pass", PassFactory(sessions_remaining=4))

    response = submit_form(administrator_client, url, expected_refund_amount=360_000)

    assert "The refund has changed." in read_text(response)
    assert 'name="expected_refund_amount" value="240000"' in response.text


def test_cancellation_page_lists_future_bookings(administrator_client):
    booking = BookingFactory(session__hall__name="Sokolniki")

    text = read_text(administrator_client.get(get_page_url("cancel_pass", booking.member_pass)))

    assert "Cancel these bookings first." in text
    assert "Sokolniki" in text


def test_cancellation_page_explains_an_inactive_pass(administrator_client):
    response = administrator_client.get(get_page_url("cancel_pass", PassFactory(sessions_remaining=0)))

    assert "Only an active pass can be cancelled." in read_text(response)
