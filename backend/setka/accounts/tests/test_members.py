import pytest
from django.db import IntegrityError
from django.utils import timezone

from setka.accounts.errors import EmailTakenError, MemberDeactivatedError
from setka.accounts.models import Member
from setka.accounts.services.members import set_verified_email, update_profile
from setka.accounts.tests.factories import MemberFactory, UserFactory
from setka.accounts.tests.requests import post_login
from setka.core.tests.responses import get_invalid_fields, get_outcome

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_guest_has_no_profile(guest_client, method):
    assert get_outcome(guest_client.generic(method, "/api/v1/me")) == (401, "not_authenticated")


def test_member_reads_own_profile_in_one_query(member, member_client, django_assert_num_queries):
    MemberFactory()

    with django_assert_num_queries(1):
        response = member_client.get("/api/v1/me")

    assert response.json() == {
        "id": str(member.id),
        "authUid": str(member.user_id),
        "name": "Anna Kuznetsova",
        "phone": "+79161234567",
        "email": member.email,
        "createdAt": timezone.localtime(member.created_at).isoformat(),
        "deletionRequestedAt": None,
    }


def test_profile_is_not_cacheable(member_client):
    assert member_client.get("/api/v1/me")["Cache-Control"] == "no-store"


def test_patch_changes_only_the_sent_field(member_client):
    member_client.patch("/api/v1/me", {"phone": "8 903 111-22-33"})

    assert Member.objects.values_list("name", "phone").get() == ("Anna Kuznetsova", "+79031112233")


def test_patch_with_an_invalid_phone_saves_nothing(member_client):
    response = member_client.patch("/api/v1/me", {"name": "Olga Petrova", "phone": "12345"})

    assert get_invalid_fields(response) == {"phone"}
    assert Member.objects.values_list("name", "phone").get() == ("Anna Kuznetsova", "+79161234567")


def test_patch_does_not_change_the_email(member, member_client):
    member_client.patch("/api/v1/me", {"email": "other@example.com"})

    assert Member.objects.get().email == member.email


def test_patch_cannot_address_another_member(member, member_client):
    other_member = MemberFactory()

    member_client.patch("/api/v1/me", {"id": other_member.id, "memberId": other_member.id, "name": "Olga Petrova"})

    assert Member.objects.get(name="Olga Petrova") == member


def test_update_profile_refuses_a_deactivated_member(now):
    member = MemberFactory(deactivated_at=now)

    with pytest.raises(MemberDeactivatedError):
        update_profile(member_id=member.id, name="Olga Petrova")


def test_set_verified_email_records_the_time(now, member):
    set_verified_email(member_id=member.id, email=member.email)

    assert Member.objects.get().email_verified_at == now


def test_set_verified_email_changes_the_sign_in_address(member):
    set_verified_email(member_id=member.id, email=" Corrected@example.com")

    assert post_login("corrected@example.com").status_code == 200
    assert post_login(member.email).status_code == 401


@pytest.mark.parametrize("owner_factory", [MemberFactory, UserFactory])
def test_set_verified_email_refuses_an_address_in_use(member, owner_factory):
    owner_factory(email="olga@example.com")

    with pytest.raises(EmailTakenError):
        set_verified_email(member_id=member.id, email="olga@example.com")

    assert post_login(member.email).status_code == 200


def test_database_refuses_a_duplicate_member_email(member):
    with pytest.raises(IntegrityError, match="member_email_is_unique"):
        MemberFactory(user=None, email=member.email)


def test_database_refuses_an_uppercase_member_email():
    with pytest.raises(IntegrityError, match="member_email_is_lowercase"):
        MemberFactory(user=None, email="Anna@example.com")


def test_several_members_may_have_no_email():
    MemberFactory.create_batch(2, user=None, email="")

    assert Member.objects.count() == 2
