import pytest
from django.contrib.admin.models import LogEntry

from setka.accounts.models import Member
from setka.accounts.tests.factories import MemberFactory
from setka.backoffice.tests.pages import (
    get_instance_url,
    get_model_url,
    get_page_url,
    list_rows,
    read_text,
    submit_form,
)
from setka.bookings.tests.factories import BookingFactory
from setka.core.tests.rows import reload_row


@pytest.mark.parametrize(
    "query",
    [
        "семёнов",
        "СЕМЕНОВ петр",
        " Petr@Example.org ",
        "8 (903) 111-22-33",
        "+7 903 111 22 33",
        "9031112233",
        "8 903",
        "22-33",
    ],
)
def test_search_finds_a_member_as_typed(administrator_client, query):
    member = MemberFactory(name="Пётр Семёнов", email="petr@example.org", phone="+79031112233")
    MemberFactory(email="anna@example.org")

    assert list_rows(administrator_client, get_model_url(Member, q=query)) == [member]


@pytest.mark.parametrize("query", [".*", "%", "(", "\\", "[a-z]"])
def test_search_treats_pattern_syntax_as_text(administrator_client, member, query):
    assert list_rows(administrator_client, get_model_url(Member, q=query)) == []


@pytest.mark.parametrize("account", ["unregistered", "unverified", "erased"])
def test_list_filters_by_account_state(administrator_client, now, account):
    members = {
        "unregistered": MemberFactory(user=None),
        "unverified": MemberFactory(),
        "verified": MemberFactory(email_verified_at=now),
        "erased": MemberFactory(user=None, deactivated_at=now, anonymized_at=now),
    }

    assert list_rows(administrator_client, get_model_url(Member, account=account)) == [members[account]]


def test_member_page_shows_passes_bookings_and_transactions(administrator_client):
    booking = BookingFactory(session__hall__name="Sokolniki", member_pass__sessions_remaining=7)

    text = read_text(administrator_client.get(get_instance_url(booking.member), follow=True))

    assert "7 of 8 left" in text
    assert "Sokolniki" in text
    assert "+7 200 ₽" in text


@pytest.mark.parametrize("path", ["passes/pass", "bookings/booking", "billing/transaction"])
def test_full_history_lists_only_rows_of_the_member(administrator_client, path):
    booking, _ = BookingFactory.create_batch(2)

    rows = list_rows(administrator_client, f"/admin/{path}/?member={booking.member_id}")

    assert [row.member for row in rows] == [booking.member]


def test_new_member_is_stored_normalized(administrator_client):
    fields = {"name": " Olga  Petrova ", "phone": "8 903 111-22-33", "email": "Olga@Example.com"}

    submit_form(administrator_client, get_page_url("create_member"), **fields)

    expected_row = ("Olga Petrova", "+79031112233", "olga@example.com")
    assert Member.objects.values_list("name", "phone", "email").get() == expected_row


def test_new_member_with_a_taken_email_is_refused(administrator_client, member):
    response = submit_form(administrator_client, get_page_url("create_member"), name="Olga", email=member.email)

    assert "already has this e-mail" in read_text(response)
    assert Member.objects.count() == 1


def test_member_without_a_phone_can_be_renamed(administrator_client):
    member = MemberFactory(phone="")

    submit_form(administrator_client, get_page_url("update_member", member), name="Anna Orlova", phone="")

    assert reload_row(member).name == "Anna Orlova"


def test_invalid_phone_saves_nothing(administrator_client, member):
    response = submit_form(administrator_client, get_page_url("update_member", member), name="Olga", phone="12345")

    assert "Enter +7 followed by 10 digits." in read_text(response)
    assert reload_row(member).name == "Anna Kuznetsova"


def test_corrected_email_is_verified_and_becomes_the_login(administrator_client, member, now):
    submit_form(administrator_client, get_page_url("verify_email", member), email="New@Example.com")

    member = reload_row(member)
    assert (member.email, member.user.email, member.email_verified_at) == ("new@example.com", "new@example.com", now)


def test_email_of_another_member_is_refused(administrator_client, member):
    response = submit_form(administrator_client, get_page_url("verify_email", member), email=MemberFactory().email)

    assert "This e-mail already has an account." in read_text(response)


def test_email_of_a_staff_account_is_refused(administrator_client, administrator):
    url = get_page_url("verify_email", MemberFactory(user=None))

    response = submit_form(administrator_client, url, email=administrator.email)

    assert "A staff account has this e-mail." in read_text(response)


@pytest.mark.parametrize(("language", "expected_text"), [("en", "Added the member."), ("ru", "Добавлен игрок.")])
def test_activity_log_is_in_the_language_of_its_reader(administrator_client, language, expected_text):
    administrator_client.cookies["django_language"] = "ru"
    submit_form(administrator_client, get_page_url("create_member"), name="Olga")

    administrator_client.cookies["django_language"] = language

    assert expected_text in read_text(administrator_client.get(get_model_url(LogEntry)))
