"""Parses and validates each cell of a table, without reading the company's records."""

import json
import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import lru_cache
from typing import Any

import orjson
from django.utils.translation import gettext as _

from panebook.common.limits import MAX_NOTE_LENGTH
from panebook.imports.columns import LABELS, Column
from panebook.imports.errors import CellError
from panebook.imports.reading.cells import UNCALCULATED_FORMULA, CellContext
from panebook.imports.reading.numbers import infer_decimal_separator
from panebook.imports.reading.table import Table

# Takes a field name and a value, and returns the value to store. Raises CellError.
ValueValidator = Callable[[str, Any], Any]
CellReader = Callable[[str], dict[str, Any]]

# Pasted text often has no-break spaces, zero-width spaces and direction marks.
INVISIBLE_CHARACTERS = str.maketrans("\xa0", " ", "\u200b\u200e\u200f\u202a\u202c\u202d\ufeff")
# Stands for an empty cell, except in the columns of VERBATIM_KEYS.
PLACEHOLDER_PATTERN = re.compile(r"[¥￥$]? *[-–—/]+|n/a|null|无", re.IGNORECASE)
VERBATIM_KEYS = {"name", "sku", "category"}
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|NAME\?|(REF|VALUE|DIV/0|NUM|NULL|SPILL)!|##+)")


@dataclass(frozen=True)
class Row:
    row_number: int
    # By field name. An empty cell has no entry.
    values: dict[str, Any] = field(default_factory=dict)
    # (column_key, message)
    errors: list[tuple[str | None, str]] = field(default_factory=list)


def parse_rows(table: Table, currency: str, validate_value: ValueValidator) -> list[Row]:
    decimal_separator = _get_decimal_separator(table)
    readers = {}
    for cell in table.header.cells:
        if cell.column:
            context = CellContext(cell.column.key, cell.unit, decimal_separator, currency)
            reader = _build_cell_reader(cell.column, context, validate_value)
            readers[cell.index, cell.column.key] = reader
    return [_parse_row(table, row_number, readers) for row_number in table.rows]


def encode_rows(rows: Sequence[Row]) -> bytes:
    """Return rows as JSON. Each Decimal is a number with a fraction, which decode_rows restores."""
    return orjson.dumps(rows, default=lambda value: orjson.Fragment(f"{value:f}"))


def decode_rows(encoded_rows: bytes) -> list[Row]:
    return [Row(**fields) for fields in json.loads(encoded_rows, parse_float=Decimal)]


def _get_decimal_separator(table: Table) -> str | None:
    # Excel separates cells with semicolons in the regions where a comma separates decimals.
    if table.sheet.delimiter != ";":
        return "."
    indexes = [cell.index for cell in table.header.cells if cell.column and cell.column.is_numeric]
    return infer_decimal_separator(
        {cells[index][:MAX_NOTE_LENGTH] for cells in table.rows.values() for index in indexes}
    )


def _build_cell_reader(
    column: Column, context: CellContext, validate_value: ValueValidator
) -> CellReader:
    # Most columns repeat a few values. typed=True keeps DateText and MergedText apart from str.
    @lru_cache(maxsize=None, typed=True)
    def read_cell(cell: str) -> dict[str, Any]:
        text = type(cell)(cell.translate(INVISIBLE_CHARACTERS).strip())
        if len(text) > MAX_NOTE_LENGTH:
            message = _("This cell has more than %(limit)s characters.")
            raise CellError(message % {"limit": f"{MAX_NOTE_LENGTH:,}"})
        if not text or (column.key not in VERBATIM_KEYS and PLACEHOLDER_PATTERN.fullmatch(text)):
            return {}
        _check_formula_result(text)
        values = column.parse_cell(text, context)
        return {name: validate_value(name, value) for name, value in values.items()}

    return read_cell


def _check_formula_result(text: str) -> None:
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise CellError(_("This cell holds the formula error %(text)s.") % {"text": text})
    if text == UNCALCULATED_FORMULA:
        raise CellError(
            _("This formula has never been calculated. Open the file in Excel or WPS and save it.")
        )


def _parse_row(table: Table, row_number: int, readers: Mapping[tuple[int, str], CellReader]) -> Row:
    row = Row(row_number)
    cells = table.rows[row_number]
    if table.sheet.delimiter and any(map(str.strip, cells[len(table.header.cells) :])):
        message = _(
            "This row has more cells than the header."
            " Put quotation marks around a value that contains the separator."
        )
        row.errors.append((None, message))
        return row
    for (index, column_key), read_cell in readers.items():
        try:
            _merge_values(row.values, read_cell(cells[index]))
        except CellError as error:
            row.errors.append((column_key, str(error)))
    return row


def _merge_values(row_values: dict[str, Any], cell_values: Mapping[str, Any]) -> None:
    for name, value in cell_values.items():
        if row_values.setdefault(name, value) != value:
            message = _("Another cell in this row gives a different “%(label)s”.")
            raise CellError(message % {"label": LABELS[name]})
