"""Sample import files, and the requests that upload them."""

from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

from setka.backoffice.tests.pages import get_page_url

HEADER = "Name,E-mail,Phone,Pass,Sessions in total,Sessions left,Valid from,Valid until,Price paid"
DEFAULT_CELLS = {
    "name": "Ольга Петрова",
    "email": "olga@example.com",
    "phone": "+79031112233",
    "product": "8 sessions",
    "sessions_total": "8",
    "sessions_remaining": "5",
    "valid_from": "2025-01-02",
    "valid_until": "2099-01-31",
    "price_paid": "7200",
}


def build_row(**cells):
    return list((DEFAULT_CELLS | cells).values())


def build_csv(*rows, header=HEADER, delimiter=","):
    return "".join(delimiter.join(cells) + "\n" for cells in (header.split(","), *(rows or [build_row()])))


def build_xlsx(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def preview_file(client, content, filename="members.csv", encoding="utf-8-sig"):
    upload = SimpleUploadedFile(filename, content.encode() if isinstance(content, str) else content)
    return client.post(get_page_url("import_members"), {"file": upload, "encoding": encoding})


def confirm_preview(client, preview_response):
    return client.post(get_page_url("import_members"), {"table": preview_response.context["serialized_table"]})


def import_file(client, content, **options):
    return confirm_preview(client, preview_file(client, content, **options))
