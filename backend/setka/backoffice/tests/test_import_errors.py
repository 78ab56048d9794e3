from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from setka.backoffice.tests.import_files import HEADER, build_csv, build_row, build_xlsx, preview_file
from setka.backoffice.tests.pages import read_text
from setka.passes.tests.factories import PassProductFactory

pytestmark = pytest.mark.usefixtures("product")

SHEET_ROWS = [HEADER.split(","), build_row()]
INVALID_FILES = {
    "not in the chosen encoding": ("members.csv", build_csv().encode("cp1251")),
    "There is no header": ("members.csv", ",".join(build_row())),
    "no rows below the header": ("members.csv", HEADER),
    "“Price paid” is missing": ("members.csv", build_csv(header=HEADER.replace("Price paid", "Notes"))),
    "“E-mail” appears twice": ("members.csv", build_csv(header=HEADER.replace("Phone", "Почта"))),
    "Row 2 has more cells than the header": ("members.csv", build_csv(build_row(price_paid="7200,50"))),
    "Row 3 has more cells than the header": (
        "members.csv",
        build_csv([], build_row(price_paid="7,200"), header=HEADER + ",,"),
    ),
    "Line 2 is not valid CSV": ("members.csv", build_csv(build_row(name='"Olga'), build_row())),
    "larger than 5 MB": ("members.csv", "x" * (5 * 1024 * 1024 + 1)),
    "more than 20,000 rows": ("members.csv", "Name,E-mail\n" + "Olga,olga@example.com\n" * 20_001),
    "file is empty": ("members.csv", ""),
    "Save the file as CSV or XLSX": ("members.xls", "content"),
    "not an XLSX workbook": ("members.xlsx", build_xlsx(SHEET_ROWS)[:-100]),
    "Several sheets list members": ("members.xlsx", build_xlsx(SHEET_ROWS, SHEET_ROWS)),
}


def list_error_cells(response):
    return [(error.row_number, error.column_label) for error in response.context["cell_errors"]]


@pytest.mark.parametrize("expected_message", INVALID_FILES)
def test_invalid_file_is_refused_with_its_cause(administrator_client, expected_message):
    filename, content = INVALID_FILES[expected_message]

    assert expected_message in read_text(preview_file(administrator_client, content, filename=filename))


def test_workbook_that_expands_beyond_the_limit_is_refused(administrator_client):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", " " * (30 * 1024 * 1024 + 1))

    response = preview_file(administrator_client, content.getvalue(), filename="members.xlsx")

    assert "The file holds too much data." in read_text(response)


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"name": "O"}, "Name"),
        ({"name": "#REF!"}, "Name"),
        ({"email": ""}, "E-mail"),
        ({"email": "olga@"}, "E-mail"),
        ({"email": "o" * 250 + "@example.com"}, "E-mail"),
        ({"phone": "8.90311E+10"}, "Phone"),
        ({"product": ""}, "Pass"),
        ({"product": "Unknown"}, "Pass"),
        ({"sessions_total": "0", "sessions_remaining": "0"}, "Sessions in total"),
        ({"sessions_remaining": "9"}, "Sessions left"),
        ({"sessions_remaining": "4.5"}, "Sessions left"),
        ({"valid_from": "01/02/2025"}, "Valid from"),
        ({"valid_from": "30.02.2025"}, "Valid from"),
        ({"valid_until": "01.01.2025"}, "Valid until"),
        ({"price_paid": ""}, "Price paid"),
        ({"price_paid": "7.200"}, "Price paid"),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(administrator_client, cells, expected_column):
    response = preview_file(administrator_client, build_csv(build_row(**cells)))

    assert list_error_cells(response) == [(2, expected_column)]


def test_row_numbers_count_title_and_empty_rows(administrator_client):
    content = "Members\n" + build_csv([], build_row(phone="1", price_paid="free"), [], build_row(name=""))

    response = preview_file(administrator_client, content)

    assert list_error_cells(response) == [(4, "Phone"), (4, "Price paid"), (6, "Name")]


def test_one_email_with_two_names_is_an_error(administrator_client):
    response = preview_file(administrator_client, build_csv(build_row(name="Olga"), build_row(name="Boris")))

    assert "Row 2 has this e-mail with another name." in read_text(response)


def test_ambiguous_product_name_is_an_error(administrator_client):
    PassProductFactory(name="8 sessions")

    assert "Several pass products have this name." in read_text(preview_file(administrator_client, build_csv()))
