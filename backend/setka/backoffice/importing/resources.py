"""Validates the rows of a table and converts them to typed records."""

from dataclasses import dataclass, field
from datetime import date
from types import SimpleNamespace
from typing import Any

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise
from import_export.fields import Field
from import_export.instance_loaders import BaseInstanceLoader
from import_export.resources import Resource
from openpyxl.cell.cell import ERROR_CODES
from tablib import Dataset

from setka.accounts.normalization import normalize_name, normalize_phone
from setka.backoffice.importing.columns import COLUMNS, PASS_COLUMNS, REQUIRED_COLUMNS, REQUIRED_PASS_COLUMNS
from setka.backoffice.importing.tables import Table
from setka.backoffice.importing.widgets import ParserWidget, ProductWidget, parse_date, parse_email, parse_session_count
from setka.backoffice.roubles import parse_roubles
from setka.passes.models import PassProduct


@dataclass(frozen=True)
class PassRecord:
    product: PassProduct
    sessions_total: int
    sessions_remaining: int
    valid_from: date
    valid_until: date
    price_paid: int


@dataclass(frozen=True)
class MemberRecord:
    row_number: int
    name: str
    email: str
    phone: str
    pass_record: PassRecord | None


@dataclass(frozen=True)
class CellError:
    row_number: int
    column_label: StrOrPromise
    value: str
    message: str


@dataclass(frozen=True)
class ParsedTable:
    records: list[MemberRecord] = field(default_factory=list)
    errors: list[CellError] = field(default_factory=list)


class MemberResource(Resource):
    """Collects records instead of saving each row, because a row spans four tables that are written in bulk."""

    name = Field("name", widget=ParserWidget(normalize_name))
    email = Field("email", widget=ParserWidget(parse_email))
    phone = Field("phone", widget=ParserWidget(normalize_phone))
    product = Field("product", widget=ProductWidget())
    sessions_total = Field("sessions_total", widget=ParserWidget(parse_session_count))
    sessions_remaining = Field("sessions_remaining", widget=ParserWidget(parse_session_count))
    valid_from = Field("valid_from", widget=ParserWidget(parse_date))
    valid_until = Field("valid_until", widget=ParserWidget(parse_date))
    price_paid = Field("price_paid", widget=ParserWidget(parse_roubles))

    class Meta:
        force_init_instance = True
        import_id_fields = ["email"]
        instance_loader_class = BaseInstanceLoader
        skip_diff = True
        use_transactions = False

    def __init__(self) -> None:
        super().__init__()
        self.records: list[MemberRecord] = []
        self.first_record_by_email: dict[str, MemberRecord] = {}

    def get_import_fields(self) -> list[Field]:
        # The inherited method recomputes the field order for every row.
        return list(self.fields.values())

    def init_instance(self, row: object = None) -> SimpleNamespace:
        return SimpleNamespace(**dict.fromkeys(COLUMNS))

    def import_field(
        self, field: Field, instance: SimpleNamespace, row: dict[str, Any], is_m2m: bool = False, **kwargs: Any
    ) -> None:
        key = field.attribute
        if row.get(key) in ERROR_CODES:
            raise ValueError(_("This cell holds a formula error."))
        if key in REQUIRED_COLUMNS and not row[key]:
            raise ValueError(_("Fill in this cell."))
        if key in REQUIRED_PASS_COLUMNS and not row.get(key) and any(map(row.get, PASS_COLUMNS)):
            raise ValueError(_("A pass needs this value."))
        super().import_field(field, instance, row, is_m2m, **kwargs)

    def import_instance(self, instance: SimpleNamespace, row: dict[str, Any], **kwargs: Any) -> None:
        super().import_instance(instance, row, **kwargs)
        errors = {}
        first_record = self.first_record_by_email.get(instance.email)
        if first_record is not None and first_record.name.casefold() != instance.name.casefold():
            errors["email"] = _("Row %(row)d has this e-mail with another name.") % {"row": first_record.row_number}
        if instance.product is not None:
            if instance.sessions_total is None:
                instance.sessions_total = instance.product.sessions_total
            if instance.sessions_total == 0:
                errors["sessions_total"] = _("A pass has at least one session.")
            if instance.sessions_remaining > instance.sessions_total:
                errors["sessions_remaining"] = _("More sessions are left than the pass has in total.")
            if instance.valid_until < instance.valid_from:
                errors["valid_until"] = _("The end date is before the start date.")
        if errors:
            raise ValidationError(errors)

    def save_instance(self, instance: SimpleNamespace, is_create: bool, row: dict[str, Any], **kwargs: Any) -> None:
        pass_record = PassRecord(**{key: getattr(instance, key) for key in PASS_COLUMNS}) if instance.product else None
        record = MemberRecord(row["row_number"], instance.name, instance.email, instance.phone or "", pass_record)
        self.records.append(record)
        self.first_record_by_email.setdefault(record.email, record)


def parse_table(table: Table) -> ParsedTable:
    """Return either every record or every error."""
    numbered_rows = ([row_number, *cells] for row_number, cells in zip(table.row_numbers, table.rows, strict=True))
    dataset = Dataset(*numbered_rows, headers=["row_number", *table.column_keys])
    resource = MemberResource()
    result = resource.import_data(dataset)
    if result.has_errors():
        # The library collects unexpected exceptions instead of raising them.
        raise (result.base_errors or result.error_rows[0].errors)[0].error

    errors = [
        CellError(
            row_number=table.row_numbers[invalid_row.number - 1],
            column_label=COLUMNS[key].label,
            value=table.rows[invalid_row.number - 1][table.column_keys.index(key)],
            message=" ".join(messages),
        )
        for invalid_row in result.invalid_rows
        for key, messages in invalid_row.error_dict.items()
    ]
    return ParsedTable(errors=errors) if errors else ParsedTable(records=resource.records)
