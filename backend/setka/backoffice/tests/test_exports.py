from datetime import UTC, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from setka.accounts.tests.factories import MemberFactory
from setka.backoffice.tests.pages import get_model_url, get_page_url, read_text
from setka.billing.models import Transaction
from setka.billing.services.refunds import create_refund
from setka.billing.tests.factories import PaidOrderFactory
from setka.bookings.tests.factories import BookingFactory


def download_rows(client, url):
    """Return each row as a dictionary of cells by header."""
    headers, *rows = load_workbook(BytesIO(client.get(url).content)).active.rows
    return [{header.value: cell for header, cell in zip(headers, row, strict=True)} for row in rows]


def test_transaction_export_has_roubles_signed_from_the_school_side(administrator_client):
    create_refund(order=PaidOrderFactory(amount=120_050), amount=60_000)

    rows = download_rows(administrator_client, get_model_url(Transaction, "export"))

    assert [row["Amount, ₽"].value for row in rows] == [-600, 1200.5]


def test_transaction_export_has_dates_in_school_time(administrator_client):
    PaidOrderFactory(created_at=datetime(2025, 1, 31, 22, 30, tzinfo=UTC))

    [row] = download_rows(administrator_client, get_model_url(Transaction, "export"))

    assert row["Date"].value.isoformat() == "2025-02-01T01:30:00"


def test_transaction_export_follows_the_search_and_filters(administrator_client):
    PaidOrderFactory(member__name="Olga", payment_method="desk", amount=100)
    PaidOrderFactory(member__name="Olga", payment_method="card")
    PaidOrderFactory(member__name="Boris", payment_method="desk")

    url = get_model_url(Transaction, "export", q="olga", order__payment_method__exact="desk")

    assert [row["Amount, ₽"].value for row in download_rows(administrator_client, url)] == [1]


def test_transaction_export_over_the_row_limit_is_refused(administrator_client, monkeypatch):
    monkeypatch.setattr("setka.backoffice.admin.billing.MAX_EXPORT_ROW_COUNT", 1)
    PaidOrderFactory.create_batch(2)

    response = administrator_client.get(get_model_url(Transaction, "export"), follow=True)

    assert "Choose a year or a month first." in read_text(response)


def test_roster_export_lists_bookings_and_waitlist(administrator_client):
    session = BookingFactory(status="attended").session
    session.waitlist_entries.create(member=MemberFactory(name="Olga", phone="+79031112233"), sequence_number=1)

    rows = download_rows(administrator_client, get_page_url("export_roster", session))

    assert [(row["Member"].value, row["Phone"].value, row["Status"].value) for row in rows] == [
        ("Anna Kuznetsova", "+79161234567", "Attended"),
        ("Olga", "+79031112233", "Waitlist"),
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "@SUM(A1)", "#N/A"])
def test_name_stays_text_in_every_export(administrator_client, name):
    booking = BookingFactory(member__name=name)
    urls = [get_page_url("export_roster", booking.session), get_model_url(Transaction, "export")]

    cells = [download_rows(administrator_client, url)[0]["Member"] for url in urls]

    assert [(cell.value, cell.data_type) for cell in cells] == [(name, "s")] * 2


def test_control_character_in_a_name_is_dropped(administrator_client):
    PaidOrderFactory(member__name="An\x07na")

    [row] = download_rows(administrator_client, get_model_url(Transaction, "export"))

    assert row["Member"].value == "Anna"
