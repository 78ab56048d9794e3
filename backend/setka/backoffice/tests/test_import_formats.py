from datetime import date
from io import BytesIO
from unittest.mock import ANY

import pytest
from openpyxl import load_workbook

from setka.backoffice.importing.resources import MemberRecord, PassRecord
from setka.backoffice.tests.import_files import HEADER, build_csv, build_row, build_xlsx, preview_file
from setka.backoffice.tests.pages import get_page_url, read_text

RUSSIAN_EXCEL_CSV = (
    "ФИО;ЭЛ. ПОЧТА;телефон;Абонемент;Всего тренировок;Остаток;Действует с;Действует до;Оплачено\r\n"
    ";;;;;;;;\r\n"
    "Ольга Петрова;Olga@Example.com;8 (903) 111-22-33;8 sessions;8;5;02.01.2025;31.01.2099;7\xa0200,00\r\n"
)
CSV_VARIATIONS = {
    "clean": build_csv(),
    "byte_order_mark": "\ufeff" + build_csv(),
    "semicolons": build_csv(delimiter=";"),
    "tabs": build_csv(delimiter="\t"),
    "separator_line": "sep=;\n" + build_csv(delimiter=";"),
    "carriage_returns": build_csv().replace("\n", "\r"),
    "title_rows": "Members, January\n\n" + build_csv(delimiter=";"),
    "empty_rows": build_csv([], [""] * 9, build_row(), []),
    "repeated_header": build_csv(build_row(), HEADER.split(",")),
    "uppercase_header": build_csv(header=HEADER.upper()),
    "reversed_columns": build_csv(build_row()[::-1], header=",".join(HEADER.split(",")[::-1])),
    "padded_cells": build_csv(delimiter=" , "),
    "invisible_characters": build_csv(build_row(email="\u200bolga@example.com", phone="\u202a89031112233\u202c")),
    "quoted_price": build_csv(build_row(price_paid='"7 200,00 ₽"')),
    "short_year_and_time": build_csv(build_row(valid_from="2.1.25", valid_until="31.01.2099 0:00")),
    "product_case": build_csv(build_row(product="8 SESSIONS")),
    "total_from_product": build_csv(build_row(sessions_total="")),
}


@pytest.fixture
def expected_record(product):
    pass_record = PassRecord(product, 8, 5, date(2025, 1, 2), date(2099, 1, 31), price_paid=720_000)
    return MemberRecord(ANY, "Ольга Петрова", "olga@example.com", "+79031112233", pass_record)


@pytest.mark.parametrize("content", CSV_VARIATIONS.values(), ids=CSV_VARIATIONS)
def test_csv_variation_gives_the_clean_result(administrator_client, expected_record, content):
    assert preview_file(administrator_client, content).context["plan"].accepted_records == [expected_record]


@pytest.mark.parametrize("encoding", ["cp1251", "utf-8-sig", "utf-16"])
def test_russian_excel_csv_gives_the_clean_result(administrator_client, expected_record, encoding):
    response = preview_file(administrator_client, RUSSIAN_EXCEL_CSV.encode(encoding), encoding=encoding)

    assert response.context["plan"].accepted_records == [expected_record]


def test_typed_xlsx_cells_on_the_second_sheet_give_the_clean_result(administrator_client, expected_record):
    row = build_row(
        phone=89031112233, sessions_remaining=5.0, valid_from=date(2025, 1, 2), price_paid=7199.999999999999
    )
    content = build_xlsx([["Notes"]], [["Members"], [], HEADER.split(","), row])

    response = preview_file(administrator_client, content, filename="Members.XLSX")

    assert response.context["plan"].accepted_records == [expected_record]


@pytest.mark.parametrize("language", ["en", "ru"])
def test_filled_template_gives_the_clean_result(administrator_client, expected_record, language):
    template = administrator_client.get(get_page_url("import_template"), headers={"Accept-Language": language})
    content = build_xlsx([*load_workbook(BytesIO(template.content)).active.values, build_row()])

    response = preview_file(administrator_client, content, filename="members.xlsx")

    assert response.context["plan"].accepted_records == [expected_record]


def test_unknown_column_is_named_in_the_preview(administrator_client):
    response = preview_file(administrator_client, "Name,E-mail,Height\nOlga,olga@example.com,180\n")

    assert "These columns are not imported: Height" in read_text(response)
