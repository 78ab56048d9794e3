from datetime import date, timedelta
from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from setka.accounts.models import Member
from setka.accounts.tests.factories import MemberFactory
from setka.accounts.tests.requests import post_registration, read_emailed_code
from setka.backoffice.tests.import_files import build_csv, build_row, confirm_preview, import_file, preview_file
from setka.backoffice.tests.locks import hold_row_lock
from setka.backoffice.tests.pages import create_staff_client, get_page_url, read_text
from setka.checkout.consistency.report import find_discrepancies
from setka.checkout.services.pass_cancellation import cancel_pass
from setka.core.tests.concurrency import run_blocked_by, run_concurrently
from setka.passes.models import Pass
from setka.passes.services.lifecycle import debit_pass
from setka.schedule.tests.factories import LevelFactory

pytestmark = pytest.mark.usefixtures("product")


def list_skipped_rows(response):
    return [(skipped.record.row_number, skipped.reason) for skipped in response.context["plan"].skipped_records]


def test_preview_shows_the_rows_and_saves_nothing(administrator_client):
    response = preview_file(administrator_client, build_csv())

    assert "Ольга Петрова" in read_text(response)
    assert not Member.objects.exists()


def test_import_creates_the_member_and_the_pass(administrator_client, product):
    level = LevelFactory()
    product.levels.add(level)

    import_file(administrator_client, build_csv())

    member_pass = Pass.objects.get(member__email="olga@example.com", member__phone="+79031112233", member__user=None)
    assert (member_pass.status, member_pass.level_ids) == ("active", [level.id])
    assert (member_pass.sessions_remaining, member_pass.imported_sessions_used) == (5, 3)
    assert (member_pass.valid_from, member_pass.valid_until) == (date(2025, 1, 2), date(2099, 1, 31))


def test_imported_pass_is_refunded_like_a_desk_sale(administrator_client):
    import_file(administrator_client, build_csv(build_row(price_paid="6000")))
    member_pass = Pass.objects.get(order__payment_method="desk", order__status="paid")

    cancel_pass(member_id=member_pass.member_id, pass_id=member_pass.id, expected_refund_amount=240_000)

    transactions = member_pass.order.transactions.order_by("amount").values_list("amount", "status")
    assert list(transactions) == [(-600_000, "completed"), (240_000, "pending")]


@pytest.mark.parametrize(
    ("cells", "expected_status"),
    [
        ({"price_paid": "0"}, "active"),
        ({"valid_from": "2099-01-01"}, "active"),
        ({"sessions_remaining": "0"}, "exhausted"),
        ({"valid_until": "2025-02-01"}, "expired"),
    ],
)
def test_imported_pass_has_a_consistent_status(administrator_client, cells, expected_status):
    import_file(administrator_client, build_csv(build_row(**cells)))

    assert Pass.objects.get().status == expected_status
    assert list(find_discrepancies()) == []


def test_file_without_pass_columns_creates_only_members(administrator_client):
    import_file(administrator_client, "Name,E-mail\nOlga,olga@example.com\n")

    assert (Member.objects.count(), Pass.objects.count()) == (1, 0)


def test_second_run_creates_nothing_and_keeps_the_balance(administrator_client):
    import_file(administrator_client, build_csv())
    debit_pass(Pass.objects.get())

    import_file(administrator_client, build_csv())

    assert Member.objects.get().passes.get().sessions_remaining == 4


def test_two_passes_bought_on_one_day_are_each_imported_once(administrator_client):
    content = build_csv(build_row(sessions_remaining="5"), build_row(sessions_remaining="8"))

    for _ in range(2):
        import_file(administrator_client, content)

    assert sorted(Member.objects.get().passes.values_list("sessions_remaining", flat=True)) == [5, 8]


def test_repeated_row_is_skipped_and_listed(administrator_client):
    response = import_file(administrator_client, build_csv(build_row(), build_row()))

    assert list_skipped_rows(response) == [(3, "Repeats row 2.")]
    assert Pass.objects.count() == 1


def test_verified_member_gets_the_pass_and_keeps_their_details(administrator_client, now):
    MemberFactory(email="olga@example.com", name="Olya", email_verified_at=now)

    import_file(administrator_client, build_csv())

    assert Pass.objects.get().member.name == "Olya"


def test_unverified_account_is_listed_and_does_not_block_other_rows(administrator_client):
    member = MemberFactory(email="olga@example.com")

    response = import_file(administrator_client, build_csv(build_row(), build_row(email="boris@example.com")))

    assert get_page_url("verify_email", member) in response.text
    assert Pass.objects.get().member.email == "boris@example.com"


def test_member_being_deleted_is_skipped(administrator_client, now):
    MemberFactory(email="olga@example.com", user=None, deactivated_at=now)

    response = import_file(administrator_client, build_csv())

    assert list_skipped_rows(response) == [(2, "This member's data is being deleted.")]


def test_staff_email_is_skipped(administrator_client, administrator):
    response = import_file(administrator_client, build_csv(build_row(email=administrator.email)))

    assert list_skipped_rows(response) == [(2, "A staff account has this e-mail.")]


def test_one_invalid_row_prevents_the_whole_import(administrator_client):
    response = import_file(administrator_client, build_csv(build_row(), build_row(email="invalid")))

    assert "Nothing was imported." in read_text(response)
    assert not Member.objects.exists()


def test_expired_preview_is_refused(administrator_client, now, time_machine):
    preview_response = preview_file(administrator_client, build_csv())

    time_machine.shift(timedelta(hours=2, seconds=1))

    assert "This preview has expired." in read_text(confirm_preview(administrator_client, preview_response))


def test_query_count_does_not_grow_with_rows(administrator_client):
    query_counts = []
    for row_count in (1, 2, 300):
        rows = [build_row(email=f"member-{row_count}-{index}@example.com") for index in range(row_count)]
        with CaptureQueriesContext(connection) as queries:
            import_file(administrator_client, build_csv(*rows))
        query_counts.append(len(queries))

    assert Pass.objects.count() == 303
    assert query_counts[2] == query_counts[1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_create_one_pass(administrator, administrator_client):
    MemberFactory(email="olga@example.com", user=None)
    fields = {"table": preview_file(administrator_client, build_csv()).context["serialized_table"]}
    url = get_page_url("import_members")

    run_concurrently([partial(create_staff_client(administrator).post, url, fields) for _ in range(3)])

    assert Pass.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_registration_during_the_import_rolls_it_back(administrator_client):
    content = build_csv(build_row(email="boris@example.com"), build_row())

    response = run_blocked_by(
        lambda: MemberFactory(email="olga@example.com"), lambda: import_file(administrator_client, content)
    )

    assert "Someone else has just saved a change" in read_text(response)
    assert (Member.objects.count(), Pass.objects.count()) == (1, 0)


@pytest.mark.django_db(transaction=True)
def test_lock_timeout_keeps_the_preview_for_a_retry(administrator_client):
    with hold_row_lock(MemberFactory(email="olga@example.com", user=None)):
        response = import_file(administrator_client, build_csv())

    confirm_preview(administrator_client, response)

    assert "The server is busy." in read_text(response)
    assert Pass.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_imported_member_registers_with_the_emailed_code_and_finds_the_pass(administrator_client, guest_client):
    import_file(administrator_client, build_csv())
    post_registration("olga@example.com")

    access_token = post_registration("olga@example.com", code=read_emailed_code()).json()["accessToken"]

    [member_pass] = guest_client.get("/api/v1/passes", headers={"Authorization": f"Bearer {access_token}"}).json()
    assert (member_pass["status"], member_pass["sessionsRemaining"]) == ("active", 5)
