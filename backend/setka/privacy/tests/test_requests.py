from datetime import datetime, timedelta

import pytest

from setka.accounts.errors import MemberDeactivatedError
from setka.accounts.services.tokens import issue_tokens
from setka.accounts.tests.factories import PASSWORD, MemberFactory
from setka.notifications.tests.sockets import open_socket, run_sync
from setka.privacy.deletion import deactivate_member_if_due
from setka.privacy.services import request_deletion, start_deletion, withdraw_deletion
from setka.privacy.tasks import process_due_deletions

URL = "/api/v1/me/deletion"


@pytest.mark.parametrize("method", ["POST", "DELETE"])
def test_guest_gets_401(guest_client, method):
    assert guest_client.generic(method, URL).status_code == 401


def test_request_is_returned_by_later_reads(member_client, now):
    response = member_client.post(URL)

    assert response.status_code == 200
    assert datetime.fromisoformat(response.json()["deletionRequestedAt"]) == now
    assert member_client.get("/api/v1/me").json() == response.json()


def test_repeated_request_keeps_the_original_date(db, now):
    member = MemberFactory(deletion_requested_at=now - timedelta(days=3))

    assert request_deletion(member_id=member.id).deletion_requested_at == now - timedelta(days=3)


def test_request_can_be_withdrawn(member_client):
    member_client.post(URL)

    response = member_client.delete(URL)

    assert (response.status_code, response.json()["deletionRequestedAt"]) == (200, None)
    assert member_client.get("/api/v1/me").json() == response.json()


def test_started_deletion_cannot_be_withdrawn(member):
    start_deletion(member_id=member.id)

    with pytest.raises(MemberDeactivatedError):
        withdraw_deletion(member_id=member.id)


def test_account_is_unusable_before_the_task_runs(member, member_client, guest_client):
    start_deletion(member_id=member.id)

    assert member_client.get("/api/v1/me").status_code == 401
    assert guest_client.post("/api/v1/auth/login", {"email": member.email, "password": PASSWORD}).status_code == 401


@pytest.mark.django_db(transaction=True)
async def test_deletion_closes_the_socket_with_4401(member):
    tokens = await run_sync(issue_tokens, member.user)
    async with open_socket(tokens.access_token) as socket:
        await run_sync(start_deletion, member_id=member.id)

        assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize(("age", "is_erased"), [(timedelta(days=29), False), (timedelta(days=29, hours=23), True)])
def test_request_is_processed_before_it_is_30_days_old(db, now, age, is_erased):
    member = MemberFactory(deletion_requested_at=now - age)

    process_due_deletions()

    member.refresh_from_db()
    assert (member.anonymized_at is not None) == is_erased


def test_request_withdrawn_after_selection_is_not_processed(db, now):
    member = MemberFactory(deletion_requested_at=now - timedelta(days=30))
    withdraw_deletion(member_id=member.id)

    deactivate_member_if_due(member.id)

    member.refresh_from_db()
    assert member.is_active
