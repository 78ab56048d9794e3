"""XLSX downloads. django-import-export escapes a formula by deleting its "=", so cells are written with openpyxl."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from typing import Any

from django.http import HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, TYPE_STRING, Cell, WriteOnlyCell
from openpyxl.styles.fonts import Font
from openpyxl.utils.cell import get_column_letter

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 24

CellValue = str | Decimal | datetime


def build_workbook_response(
    *, filename: str, headers: Sequence[str], rows: Iterable[Sequence[CellValue]]
) -> HttpResponse:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Setka")
    sheet.freeze_panes = "A2"
    header_cells = [_build_cell(sheet, header) for header in headers]
    for column_number, cell in enumerate(header_cells, start=1):
        cell.font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH
    sheet.append(header_cells)
    for row in rows:
        sheet.append([_build_cell(sheet, value) for value in row])

    output = BytesIO()
    workbook.save(output)
    disposition = content_disposition_header(as_attachment=True, filename=filename)
    return HttpResponse(output.getvalue(), XLSX_CONTENT_TYPE, headers={"Content-Disposition": disposition})


def _build_cell(sheet: Any, value: CellValue) -> Cell:
    cell: Cell = WriteOnlyCell(sheet)
    match value:
        case datetime():
            cell.value = timezone.make_naive(value)
            cell.number_format = "DD.MM.YYYY HH:MM"
        case Decimal():
            cell.value = value
            cell.number_format = "#,##0.00"
        case str():
            cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
            # openpyxl infers a formula from a leading "=".
            cell.data_type = TYPE_STRING
    return cell
