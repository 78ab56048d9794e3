from datetime import timedelta

import pytest
from django.utils import timezone

from setka.accounts.tests.factories import MemberFactory
from setka.backoffice.tests.pages import get_page_url, read_text, submit_form
from setka.bookings.tests.factories import BookingFactory
from setka.core.tests.rows import reload_row
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import LevelFactory, SessionFactory


def post_booking(client, session, member_pass):
    return submit_form(client, get_page_url("create_booking", session, member_pass.member), pass_id=member_pass.id)


def post_cancellation(client, booking, **fields):
    return submit_form(client, get_page_url("cancel_booking", booking.session, booking), **fields)


def test_member_search_omits_deactivated_members(administrator_client, member, now):
    MemberFactory(deactivated_at=now)

    response = administrator_client.get(get_page_url("choose_member", SessionFactory(), q="anna"))

    assert response.context["members"] == [member]


def test_booking_debits_the_pass_and_takes_a_place(administrator_client):
    session, member_pass = SessionFactory(), PassFactory(sessions_remaining=5)

    response = post_booking(administrator_client, session, member_pass)

    assert "Anna Kuznetsova is booked." in read_text(response)
    assert (reload_row(member_pass).sessions_remaining, reload_row(session).booked_count) == (4, 1)


def test_pass_that_expires_first_is_preselected(administrator_client, member):
    PassFactory(member=member)
    expiring_pass = PassFactory(member=member, valid_until=timezone.localdate() + timedelta(days=3))

    response = administrator_client.get(get_page_url("create_booking", SessionFactory(), member))

    assert response.context["form"]["pass_id"].value() == str(expiring_pass.id)


def test_ineligible_pass_is_listed_with_its_reason(administrator_client, member):
    PassFactory(member=member, level_ids=[LevelFactory().id])

    text = read_text(administrator_client.get(get_page_url("create_booking", SessionFactory(), member)))

    assert "This pass does not cover the session's level." in text
    assert "Confirm booking" not in text


def test_sale_started_from_a_booking_returns_to_that_booking(administrator_client, member, product):
    url = get_page_url("sell_pass_for_booking", SessionFactory(), member)

    assert "Confirm booking" in read_text(submit_form(administrator_client, url, product=product.id))


def test_full_session_is_refused(administrator_client):
    session = BookingFactory(session__capacity=1).session

    assert "This session is full." in read_text(post_booking(administrator_client, session, PassFactory()))


def test_cancellation_before_the_deadline_credits_the_pass(administrator_client):
    booking = BookingFactory(member_pass__sessions_remaining=4)

    post_cancellation(administrator_client, booking)

    assert reload_row(booking.member_pass).sessions_remaining == 5


def test_late_cancellation_requires_a_choice(administrator_client, now):
    booking = BookingFactory(session__starts_at=now + timedelta(hours=2))

    response = post_cancellation(administrator_client, booking)

    assert "Choose whether to charge the session." in read_text(response)
    assert reload_row(booking).status == "booked"


@pytest.mark.parametrize(("charge", "expected_balance"), [("accept", 4), ("waive", 5)])
def test_late_cancellation_applies_the_chosen_charge(administrator_client, now, charge, expected_balance):
    booking = BookingFactory(session__starts_at=now + timedelta(hours=2), member_pass__sessions_remaining=4)

    post_cancellation(administrator_client, booking, charge=charge)

    assert reload_row(booking).status == "cancelled_by_member"
    assert reload_row(booking.member_pass).sessions_remaining == expected_balance
