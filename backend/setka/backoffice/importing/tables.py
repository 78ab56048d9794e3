"""Finds the header among a file's rows and extracts the known columns as text."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from itertools import islice

from django.core import signing
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from setka.backoffice.importing.columns import (
    COLUMNS,
    PASS_COLUMNS,
    REQUIRED_COLUMNS,
    REQUIRED_PASS_COLUMNS,
    find_column_key,
)

MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 20
MIN_HEADER_MATCH_COUNT = 2
# Below Django's DATA_UPLOAD_MAX_MEMORY_SIZE, which limits the confirmation request.
MAX_SERIALIZED_LENGTH = 2_500_000
PREVIEW_LIFETIME = timedelta(hours=2)
SIGNING_SALT = "member_import"
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\xad\u200b-\u200f\u202a-\u202e\u2060\ufeff]")


@dataclass(frozen=True)
class Table:
    column_keys: list[str]
    ignored_headers: list[str]
    # As a spreadsheet displays them: 1-based, counting the header and empty rows.
    row_numbers: list[int]
    rows: list[list[str]]


def extract_table(source_rows: Iterable[Sequence[str]]) -> Table | None:
    """Return None if no row up to MAX_HEADER_ROW_NUMBER is a header."""
    numbered_rows = (
        (row_number, [_normalize_cell(cell) for cell in cells]) for row_number, cells in enumerate(source_rows, start=1)
    )
    for _row_number, cells in islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
        if sum(find_column_key(cell) is not None for cell in cells) >= MIN_HEADER_MATCH_COUNT:
            return _read_rows(cells, numbered_rows)
    return None


def serialize_table(table: Table) -> str:
    """The preview page carries the table to the confirmation, so the server stores no copy of the file."""
    serialized_table = signing.dumps(vars(table), salt=SIGNING_SALT, compress=True)
    if len(serialized_table) > MAX_SERIALIZED_LENGTH:
        raise ValidationError(_("The file holds too much data. Split it into several files."))
    return serialized_table


def deserialize_table(serialized_table: str) -> Table:
    try:
        return Table(**signing.loads(serialized_table, salt=SIGNING_SALT, max_age=PREVIEW_LIFETIME))
    except signing.BadSignature as error:
        raise ValidationError(_("This preview has expired. Choose the file again.")) from error


def _normalize_cell(cell: str) -> str:
    return " ".join(INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", cell)).split()) if cell else ""


def _read_rows(headers: list[str], numbered_rows: Iterable[tuple[int, list[str]]]) -> Table:
    column_indexes = _index_columns(headers)
    ignored_headers = [header for header in headers if header and find_column_key(header) is None]
    column_count = max(number for number, header in enumerate(headers, start=1) if header)
    table = Table(list(column_indexes), ignored_headers, row_numbers=[], rows=[])
    for row_number, cells in numbered_rows:
        if not any(cells) or cells == headers:
            continue
        if len(table.rows) == MAX_ROW_COUNT:
            raise ValidationError(_("The file has more than 20,000 rows. Split it into several files."))
        if any(cells[column_count:]):
            message = _("Row %(row)d has more cells than the header. Name each column, and quote values with commas.")
            raise ValidationError(message % {"row": row_number})
        table.row_numbers.append(row_number)
        table.rows.append([cells[index] if index < len(cells) else "" for index in column_indexes.values()])
    if not table.rows:
        raise ValidationError(_("The file has no rows below the header."))
    return table


def _index_columns(headers: list[str]) -> dict[str, int]:
    column_indexes: dict[str, int] = {}
    for index, key in enumerate(map(find_column_key, headers)):
        if key in column_indexes:
            raise ValidationError(_("The column “%(column)s” appears twice.") % {"column": COLUMNS[key].label})
        if key is not None:
            column_indexes[key] = index

    has_passes = any(key in column_indexes for key in PASS_COLUMNS)
    required_keys = (*REQUIRED_COLUMNS, *REQUIRED_PASS_COLUMNS) if has_passes else REQUIRED_COLUMNS
    missing_labels = [COLUMNS[key].label for key in required_keys if key not in column_indexes]
    if missing_labels:
        raise ValidationError(
            [_("The column “%(column)s” is missing.") % {"column": label} for label in missing_labels]
        )
    return column_indexes
