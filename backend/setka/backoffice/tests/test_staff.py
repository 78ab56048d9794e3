import pytest

from setka.accounts.models import User
from setka.accounts.tests.factories import PASSWORD, MemberFactory
from setka.backoffice.models import StaffAccount
from setka.backoffice.tests.pages import get_instance_url, get_model_url, list_rows, read_text, submit_form
from setka.core.tests.rows import reload_row
from setka.schedule.tests.factories import CoachFactory


def post_new_account(client, **fields):
    defaults = {"email": "Olga@Example.com", "role": "administrator", "new_password": PASSWORD, "is_active": True}
    return submit_form(client, get_model_url(StaffAccount, "add"), **defaults | fields)


def post_account_change(client, user, **fields):
    defaults = {"email": user.email, "role": "administrator", "is_active": True}
    return submit_form(client, get_instance_url(StaffAccount(id=user.id)), **defaults | fields)


def test_new_coach_account_is_linked_and_has_no_administrator_rights(administrator_client):
    coach = CoachFactory()

    post_new_account(administrator_client, role="coach", coach_profile=coach.id)

    user = reload_row(coach).user
    assert (user.email, user.is_staff, user.is_superuser) == ("olga@example.com", True, False)
    assert user.check_password(PASSWORD)


def test_new_administrator_is_a_superuser(administrator_client):
    post_new_account(administrator_client)

    assert User.objects.get(email="olga@example.com").is_superuser


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"new_password": ""}, "This field is required."),
        ({"new_password": "short"}, "This password is too short."),
        ({"role": "coach"}, "Choose whose sessions this account can see."),
    ],
)
def test_incomplete_account_is_refused(administrator_client, fields, expected_message):
    assert expected_message in read_text(post_new_account(administrator_client, **fields))


def test_email_of_a_member_is_refused(administrator_client):
    MemberFactory(user=None, email="olga@example.com")

    assert "Staff need an address of their own." in read_text(post_new_account(administrator_client))


def test_coach_cannot_have_two_accounts(administrator_client, coach):
    response = post_new_account(administrator_client, role="coach", coach_profile=coach.id)

    assert "This coach already has a staff account." in read_text(response)


def test_empty_password_field_keeps_the_password(administrator_client, coach):
    post_account_change(administrator_client, coach.user, email="new@example.com")

    assert User.objects.get(email="new@example.com").check_password(PASSWORD)


@pytest.mark.parametrize("fields", [{"is_active": False}, {"new_password": "another-password"}])
def test_deactivation_or_a_new_password_signs_the_account_out(administrator_client, coach, coach_client, fields):
    post_account_change(administrator_client, coach.user, role="coach", coach_profile=coach.id, **fields)

    assert coach_client.get("/admin/").status_code == 302


@pytest.mark.parametrize("fields", [{"is_active": False}, {"role": "coach"}])
def test_administrator_cannot_remove_own_access(administrator_client, administrator, fields):
    response = post_account_change(administrator_client, administrator, coach_profile=CoachFactory().id, **fields)

    assert "You cannot remove your own access." in read_text(response)
    assert User.objects.filter(is_active=True, is_superuser=True).contains(administrator)


def test_player_accounts_are_not_listed(administrator_client, administrator, member):
    assert list_rows(administrator_client, get_model_url(StaffAccount)) == [administrator]


def test_player_account_cannot_be_made_staff(administrator_client, member):
    post_account_change(administrator_client, member.user, email="new@example.com")

    assert not reload_row(member.user).is_staff
