"""All of a company's records as one workbook."""

import datetime
from collections.abc import Callable, Iterator
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import BooleanField, DateTimeField, Field, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from panebook.companies.models import Member
from panebook.exports.files import ExportFile
from panebook.exports.workbook.sheets import RecordSheet, list_record_sheets
from panebook.exports.workbook.writer import SheetData, write_workbook
from panebook.finance.models import PaymentMethod
from panebook.products.models import GlassType

# By field name: the presets of the fields that also hold free text.
PRESET_CHOICES: dict[str, Any] = {"glass_type": GlassType.choices, "method": PaymentMethod.choices}


def build_company_workbook(owner: Member) -> ExportFile:
    company = owner.company
    time_zone = ZoneInfo(company.time_zone)
    sheets = [
        SheetData(
            name=str(sheet.name),
            headers=[str(header) for header in sheet.headers.values()],
            rows=_read_rows(sheet, time_zone),
        )
        for sheet in list_record_sheets(owner)
    ]
    return write_workbook([company.name, company.get_today()], sheets)


def _read_rows(sheet: RecordSheet, time_zone: datetime.tzinfo) -> Iterator[list[Any]]:
    converters = [
        _build_converter(_get_field(sheet.records, lookup), time_zone) for lookup in sheet.headers
    ]
    for row in sheet.records.values_list(*sheet.headers).iterator():
        yield [convert(value) for convert, value in zip(converters, row, strict=True)]


def _get_field(records: QuerySet[Any], lookup: str) -> "Field[Any, Any]":
    if lookup in records.query.annotations:
        return records.query.annotations[lookup].output_field
    model = records.model
    for name in lookup.split("__"):
        field = model._meta.get_field(name)
        model = field.related_model
    return field


def _build_converter(field: "Field[Any, Any]", time_zone: datetime.tzinfo) -> Callable[[Any], Any]:
    """Return the function that turns a stored value of field into what the owner reads."""
    if isinstance(field, DateTimeField):
        return lambda value: value and timezone.make_naive(value, time_zone)
    if isinstance(field, BooleanField):
        return {True: _("Yes"), False: _("No")}.get
    choices = field.choices or PRESET_CHOICES.get(field.name, [])
    labels = {value: str(label) for value, label in choices}
    return lambda value: labels.get(value, value)
