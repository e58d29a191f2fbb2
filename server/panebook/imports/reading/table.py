"""Turns an uploaded file into a header and the rows of data below it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice

from django.utils.translation import gettext as _

from panebook.common.limits import MAX_IMPORT_ROW_COUNT
from panebook.imports.errors import FileError
from panebook.imports.models import ImportType
from panebook.imports.reading.cells import MergedText, Sheet
from panebook.imports.reading.csv_file import open_csv_sheets
from panebook.imports.reading.headers import Header, check_header, find_header
from panebook.imports.reading.text import fold_text, list_translations
from panebook.imports.reading.workbook_file import open_workbook_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
HEADER_SEARCH_ROW_COUNT = 30

RULED_LINE_PATTERN = re.compile(r"[-=_*~`—…\s]+")
# These two match the folded text of a row's first cell, without spaces.
TOTALS_PATTERN = re.compile(r"((本页)?[合总小共]计|汇总|(grand|sub)?totals?)([:(].*)?")
FOOTNOTE_PATTERN = re.compile(
    r"((制表|制单|审核|打印|导出)(人|时间|日期)?|备注|说明|注|notes?|source):.*"
    r"|(exported|generated|printed|prepared)(on|by|at|:|\d).*|共\d+[条项行家种].*"
)


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    header: Header
    # The other sheets that have a header. They are not imported.
    ignored_sheet_names: list[str]
    # By row number. A row has at least as many cells as the header.
    rows: dict[int, list[str]] = field(default_factory=dict)
    # Totals, footnotes, ruled lines and repeated headers.
    skipped_row_numbers: list[int] = field(default_factory=list)


def read_table(content: bytes, import_type: str) -> Table:
    """Raises FileError, as soon as the cause is known."""
    table = _select_table(_open_sheets(content), import_type)
    check_header(table.header, import_type)
    for row_number, cells in _read_filled_rows(table):
        if _is_data_row(cells, table.header):
            table.rows[row_number] = cells
        else:
            table.skipped_row_numbers.append(row_number)
        if max(len(table.rows), len(table.skipped_row_numbers)) > MAX_IMPORT_ROW_COUNT:
            message = _("This file has more than %(limit)s rows. Split it into smaller files.")
            raise FileError(message % {"limit": f"{MAX_IMPORT_ROW_COUNT:,}"})
    if not table.rows:
        raise FileError(_("This file has no rows below its header."))
    return table


def _open_sheets(content: bytes) -> list[Sheet]:
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise FileError(
            _("This is an old .xls file or has a password. Save it as .xlsx without a password.")
        )
    is_workbook = content.startswith(ZIP_SIGNATURE)
    sheets = open_workbook_sheets(content) if is_workbook else open_csv_sheets(content)
    if not (sheets and content.strip()):
        raise FileError(_("This file is empty."))
    return sheets


def _select_table(sheets: Sequence[Sheet], import_type: str) -> Table:
    """Prefer the sheet that is named after import_type, then the one with the most columns."""
    type_names = [fold_text(name) for name in list_translations(ImportType(import_type).label)]
    headers = {sheet: find_header(_read_first_rows(sheet), import_type) for sheet in sheets}

    def rank_sheet(sheet: Sheet) -> tuple[bool, bool, int]:
        column_keys = headers[sheet].column_keys
        has_type_name = any(name in fold_text(sheet.name or "") for name in type_names)
        return "name" in column_keys, has_type_name, len(column_keys)

    selected_sheet = max(sheets, key=rank_sheet)
    ignored_sheet_names = [
        sheet.name
        for sheet in sheets
        if sheet.name and sheet is not selected_sheet and headers[sheet].column_keys > {"name"}
    ]
    return Table(selected_sheet, headers[selected_sheet], ignored_sheet_names)


def _read_first_rows(sheet: Sheet) -> list[list[str]]:
    rows = []
    try:
        for cells in islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT):
            rows.append(cells)
    except FileError:
        # A wrong delimiter can fail. With the right one, _read_filled_rows raises the error again.
        if not sheet.delimiter:
            raise
    return rows


def _read_filled_rows(table: Table) -> Iterator[tuple[int, list[str]]]:
    numbered_rows = enumerate(table.sheet.read_rows(), start=1)
    for row_number, cells in islice(numbered_rows, table.header.row_number, None):
        if any(text.strip() and not isinstance(text, MergedText) for text in cells):
            yield row_number, cells + [""] * (len(table.header.cells) - len(cells))


def _is_data_row(cells: Sequence[str], header: Header) -> bool:
    if all(cells[cell.index].split() == cell.text.split() for cell in header.cells if cell.column):
        return False
    if RULED_LINE_PATTERN.fullmatch("".join(cells)):
        return False
    first_text, *other_texts = (
        text for text in cells if text.strip() and not isinstance(text, MergedText)
    )
    label = fold_text(first_text).replace(" ", "")
    if FOOTNOTE_PATTERN.fullmatch(label):
        return not all(":" in fold_text(text) for text in other_texts)
    if TOTALS_PATTERN.fullmatch(label):
        # A supplier named Total has other text too, such as a phone number.
        texts = [cells[c.index] for c in header.cells if c.column and not c.column.is_numeric]
        return any(text.strip(" -—") and text != first_text for text in texts)
    return True
