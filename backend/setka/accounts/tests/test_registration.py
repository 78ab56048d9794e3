import pytest

from setka.accounts.models import Member, User
from setka.accounts.tests.factories import MemberFactory, UserFactory
from setka.accounts.tests.requests import (
    generate_wrong_code,
    get_profile,
    post_login,
    post_registration,
    read_emailed_code,
)
from setka.core.tests.responses import get_invalid_fields, get_outcome

# E-mails are sent after commit.
pytestmark = pytest.mark.django_db(transaction=True)


def test_new_address_receives_working_tokens():
    response = post_registration("olga@example.com")

    assert response.status_code == 201
    assert get_profile(response.json()["accessToken"]).json()["id"] == response.json()["memberId"]


def test_registration_stores_normalized_details():
    post_registration(" Olga@Example.COM ", name=" Olga  Petrova", phone="8 (916) 123-45-67")

    stored_details = Member.objects.values_list("email", "user__email", "name", "phone").get()
    assert stored_details == ("olga@example.com", "olga@example.com", "Olga Petrova", "+79161234567")


def test_registration_stores_the_consent_time(now):
    post_registration()

    assert Member.objects.get().consented_at == now


def test_new_address_is_not_verified():
    post_registration(code="123456")

    assert Member.objects.get().email_verified_at is None


@pytest.mark.parametrize(("language", "subject"), [("en", "Welcome to Setka"), ("ru", "Добро пожаловать в Setka")])
def test_registration_sends_a_welcome_email(mailoutbox, language, subject):
    post_registration("olga@example.com", headers={"Accept-Language": language})

    assert [(email.to, email.subject) for email in mailoutbox] == [(["olga@example.com"], subject)]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "olga"),
        pytest.param("email", "o" * 243 + "@example.com", id="email-255 characters"),
        ("password", "1234567"),
        pytest.param("password", "p" * 129, id="password-129 characters"),
        ("name", "O"),
        ("phone", "12345"),
        ("consent", False),
    ],
)
def test_invalid_field_creates_no_account(field, value):
    assert get_invalid_fields(post_registration(**{field: value})) == {field}
    assert not User.objects.exists()


def test_password_of_8_characters_is_stored_with_its_whitespace():
    post_registration("olga@example.com", password=" пароль ")

    assert post_login("olga@example.com", " пароль ").status_code == 200
    assert post_login("olga@example.com", "пароль").status_code == 401


def test_registered_address_returns_409_in_any_letter_case():
    MemberFactory(email="olga@example.com")

    assert get_outcome(post_registration("OLGA@example.com")) == (409, "email_taken")


def test_staff_address_returns_409():
    assert get_outcome(post_registration(UserFactory(is_staff=True).email)) == (409, "email_taken")


def test_matching_phone_does_not_link_a_member():
    member = MemberFactory(user=None, phone="+79161234567")

    assert post_registration(phone="+79161234567").json()["memberId"] != str(member.id)


def test_known_member_receives_a_code_and_no_account(mailoutbox):
    member = MemberFactory(user=None)

    response = post_registration(member.email)

    assert get_outcome(response) == (409, "verification_required")
    assert [(email.to, email.subject) for email in mailoutbox] == [([member.email], "Your code to finish registering")]
    assert not User.objects.exists()


def test_code_links_the_member_and_verifies_the_address(now):
    member = MemberFactory(user=None)
    post_registration(member.email)

    response = post_registration(member.email, code=read_emailed_code())

    assert get_profile(response.json()["accessToken"]).json()["id"] == str(member.id)
    assert Member.objects.get().email_verified_at == now


def test_wrong_code_leaves_the_member_unchanged():
    member = MemberFactory(user=None, name="Anna Kuznetsova")
    post_registration(member.email)

    response = post_registration(member.email, code=generate_wrong_code(read_emailed_code()))

    assert get_outcome(response) == (400, "invalid_code")
    assert Member.objects.values_list("user", "name").get() == (None, "Anna Kuznetsova")


def test_code_of_another_member_does_not_link():
    member, other_member = MemberFactory.create_batch(2, user=None)
    post_registration(other_member.email)

    assert get_outcome(post_registration(member.email, code=read_emailed_code())) == (400, "invalid_code")
