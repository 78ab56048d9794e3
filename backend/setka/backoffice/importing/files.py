"""Reads an uploaded CSV or XLSX file.

The readers of django-import-export load every row before a limit can apply, and take the first row as the header.
"""

import csv
import zlib
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime
from io import BytesIO, StringIO
from itertools import islice
from pathlib import PurePath
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from django.core.exceptions import ValidationError
from django.core.files.uploadedfile import UploadedFile
from django.utils.translation import gettext as _
from openpyxl import load_workbook

from setka.backoffice.importing.columns import find_column_key
from setka.backoffice.importing.tables import MAX_HEADER_ROW_NUMBER, Table, extract_table

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 100
CSV_DELIMITERS = ";,\t|"
XLSX_ERRORS = (BadZipFile, zlib.error, ParseError, LookupError, OSError, TypeError, ValueError)


def read_table(upload: "UploadedFile[bytes]", *, encoding: str) -> Table:
    """Raises ValidationError with the cause if the file is unreadable or over a limit."""
    if (upload.size or 0) > MAX_FILE_BYTES:
        raise ValidationError(_("The file is larger than 5 MB. Split it into several files."))

    match PurePath(upload.name or "").suffix.lower():
        case ".xlsx":
            table = _read_xlsx(upload.read())
        case ".csv" | ".tsv" | ".txt":
            table = _read_csv(upload.read(), encoding)
        case _:
            raise ValidationError(_("Save the file as CSV or XLSX."))
    if table is None:
        raise ValidationError(
            _("There is no header with the columns “Name” and “E-mail”. Check the column names and the CSV encoding.")
        )
    return table


def _read_csv(content: bytes, encoding: str) -> Table | None:
    try:
        text = content.decode(encoding)
    except UnicodeError as error:
        raise ValidationError(_("The file is not in the chosen encoding. Choose another CSV encoding.")) from error
    return extract_table(_iterate_csv_rows(text))


def _iterate_csv_rows(text: str) -> Iterator[list[str]]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=_select_delimiter(text), skipinitialspace=True, strict=True
    )
    last_line_number = 0
    try:
        for cells in reader:
            last_line_number = reader.line_num
            yield cells[:MAX_COLUMN_COUNT]
    except csv.Error as error:
        message = _("Line %(line)d is not valid CSV. Check its quotation marks.")
        raise ValidationError(message % {"line": last_line_number + 1}) from error


def _select_delimiter(text: str) -> str:
    """Return the delimiter that yields the most known column names."""
    lines = list(islice(StringIO(text, newline=""), MAX_HEADER_ROW_NUMBER))

    def count_known_headers(delimiter: str) -> int:
        cells = (cell for line in lines for cell in line.split(delimiter, MAX_COLUMN_COUNT))
        return sum(find_column_key(cell) is not None for cell in cells)

    return max(CSV_DELIMITERS, key=count_known_headers)


def _read_xlsx(content: bytes) -> Table | None:
    try:
        with ZipFile(BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise ValidationError(_("The file holds too much data. Split it into several files."))
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            tables = [table for sheet in sheets if (table := extract_table(_iterate_sheet_rows(sheet)))]
    except XLSX_ERRORS as error:
        raise ValidationError(_("The file is damaged, protected by a password, or not an XLSX workbook.")) from error
    if len(tables) > 1:
        raise ValidationError(_("Several sheets list members. Keep one such sheet in the file."))
    return tables[0] if tables else None


def _iterate_sheet_rows(sheet: Any) -> Iterator[list[str]]:
    # Some programs store wrong sheet dimensions, which would truncate the rows.
    sheet.reset_dimensions()
    for values in sheet.iter_rows(max_row=MAX_SHEET_ROW_COUNT, values_only=True):
        yield [_format_cell(value) for value in values[:MAX_COLUMN_COUNT]]


def _format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case float():
            # Excel displays 15 significant digits; further ones are binary rounding error.
            return f"{value:.15g}"
    return str(value)
