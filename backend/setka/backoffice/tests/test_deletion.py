import re
import tempfile

import pytest
from axes.models import AccessAttempt
from django.test import Client

from setka.accounts.models import Member
from setka.accounts.tests.factories import MemberFactory
from setka.backoffice.tests.import_files import build_csv, import_file, preview_file
from setka.backoffice.tests.pages import get_model_url, get_page_url, list_rows, read_text, submit_form
from setka.billing.models import Transaction
from setka.core.tests.rows import reload_row
from setka.passes.tests.factories import PassFactory
from setka.privacy.tests.database_search import find_columns_containing
from setka.schedule.tests.factories import SessionFactory

PERSONAL_VALUES = ["Петрова", "Smirnova", "olga@example.com", "olga.new@example.com", "9031112233", "9035556677"]


def post_deletion(client, member):
    return submit_form(client, get_page_url("start_deletion", member), is_confirmed=True)


def run_desk_actions(client, member, product):
    member_pass, session = member.passes.get(), SessionFactory()
    submit_form(client, get_page_url("update_member", member), name="Olga Smirnova", phone="89035556677")
    submit_form(client, get_page_url("verify_email", member), email="olga.new@example.com")
    submit_form(client, get_page_url("sell_pass", member), product=product.id)
    submit_form(client, get_page_url("adjust_pass", member_pass), session_delta=1, reason="Smirnova was ill")
    submit_form(client, get_page_url("create_booking", session, member), pass_id=member_pass.id)
    submit_form(client, get_page_url("cancel_booking", session, member.bookings.get()))
    submit_form(client, get_page_url("cancel_pass", member_pass), expected_refund_amount=360_000)
    submit_form(client, get_page_url("confirm_refund", member.transactions.get(kind="refund")))
    submit_form(client, get_page_url("request_deletion", member))


def test_recorded_request_keeps_the_account_active(administrator_client, member, now):
    submit_form(administrator_client, get_page_url("request_deletion", member))

    assert Member.objects.values_list("deletion_requested_at", "deactivated_at").get() == (now, None)


def test_request_can_be_withdrawn(administrator_client, now):
    member = MemberFactory(deletion_requested_at=now)

    submit_form(administrator_client, get_page_url("withdraw_deletion", member))

    assert reload_row(member).deletion_requested_at is None


def test_deletion_requires_confirmation(administrator_client, member):
    submit_form(administrator_client, get_page_url("start_deletion", member))

    assert reload_row(member).is_active


def test_sale_to_a_deleted_member_is_refused(administrator_client, member, product):
    post_deletion(administrator_client, member)

    response = submit_form(administrator_client, get_page_url("sell_pass", member), product=product.id)

    assert "This account has been deleted." in read_text(response)


@pytest.mark.django_db(transaction=True)
def test_deletion_after_import_and_desk_actions_leaves_no_personal_data(administrator_client, product):
    import_file(administrator_client, build_csv())
    member = Member.objects.get()
    run_desk_actions(administrator_client, member, product)
    credentials = {"username": "olga@example.com", "password": "wrong-password"}
    Client().post("/admin/login/", credentials, query_params={"next": "/admin/accounts/member/?q=Smirnova"})
    assert "django_admin_log.object_repr" in find_columns_containing(PERSONAL_VALUES)

    post_deletion(administrator_client, member)

    assert AccessAttempt.objects.count() == 1
    assert find_columns_containing(PERSONAL_VALUES) == set()


def test_import_and_export_leave_no_files(administrator_client, product, settings, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    settings.FILE_UPLOAD_MAX_MEMORY_SIZE = 0

    preview_file(administrator_client, build_csv())
    import_file(administrator_client, build_csv())
    administrator_client.get(get_model_url(Transaction, "export"))

    assert Member.objects.count() == 1
    assert list(tmp_path.rglob("*")) == []


@pytest.mark.django_db(transaction=True)
def test_desk_refund_is_found_by_the_reference_in_the_last_email(administrator_client, mailoutbox):
    member_pass, _ = PassFactory.create_batch(2, order__payment_method="desk")
    post_deletion(administrator_client, member_pass.member)
    [reference] = re.findall(r"Your reference: (\w+)", mailoutbox[-1].body)

    rows = list_rows(administrator_client, get_model_url(Transaction, q=reference.upper()))

    assert [(row.kind, row.order) for row in rows] == [("refund", member_pass.order), ("payment", member_pass.order)]
