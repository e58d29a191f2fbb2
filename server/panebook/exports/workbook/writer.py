"""Writes a workbook row by row through temporary files, so its size does not affect memory."""

import datetime
import tempfile
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from panebook.common.limits import MAX_SHEET_DIGIT_COUNT, MAX_SHEET_ROW_COUNT
from panebook.exports.files import ExportFile, build_file_name

MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# In characters.
FIRST_COLUMN_WIDTH = 28
COLUMN_WIDTH = 20
CELL_FORMATS = {
    "header": {"bold": True, "font_color": "#FFFFFF", "bg_color": "#233E55"},
    "text": {"num_format": "@"},
    "money": {"num_format": "#,##0.00"},
    "date": {"num_format": "yyyy-mm-dd", "align": "left"},
    "timestamp": {"num_format": "yyyy-mm-dd hh:mm:ss", "align": "left"},
}


@dataclass(frozen=True)
class SheetData:
    name: str
    headers: Sequence[str]
    rows: Iterable[Sequence[Any]]
    # The columns whose empty cells are formatted as text too.
    text_column_indexes: Collection[int] = ()


def write_workbook(name_parts: Sequence[object], sheets: Iterable[SheetData]) -> ExportFile:
    output_file = tempfile.TemporaryFile()  # noqa: SIM115 The caller closes it.
    with tempfile.TemporaryDirectory() as row_directory:
        options = {"constant_memory": True, "tmpdir": row_directory, "use_zip64": True}
        with Workbook(output_file, options) as workbook:
            writer = _WorkbookWriter(workbook)
            for sheet in sheets:
                writer.write_sheet(sheet)
    output_file.seek(0)
    return ExportFile(build_file_name(*name_parts, extension="xlsx"), MIME_TYPE, output_file)


class _WorkbookWriter:
    def __init__(self, workbook: Workbook) -> None:
        self._workbook = workbook
        self._formats = {name: workbook.add_format(style) for name, style in CELL_FORMATS.items()}

    def write_sheet(self, sheet: SheetData) -> None:
        """Rows beyond Excel's limit continue on worksheets named "<name> 2", "<name> 3"."""
        worksheet = self._add_worksheet(sheet, sheet.name)
        for index, row in enumerate(sheet.rows):
            worksheet_index, row_index = divmod(index, MAX_SHEET_ROW_COUNT - 1)
            if worksheet_index > 0 and row_index == 0:
                worksheet = self._add_worksheet(sheet, f"{sheet.name} {worksheet_index + 1}")
            for column_index, value in enumerate(row):
                self._write_cell(worksheet, (row_index + 1, column_index), value)

    def _add_worksheet(self, sheet: SheetData, name: str) -> Worksheet:
        worksheet = self._workbook.add_worksheet(name)
        worksheet.freeze_panes(1, 0)
        for index, header in enumerate(sheet.headers):
            width = COLUMN_WIDTH if index else FIRST_COLUMN_WIDTH
            is_text = index in sheet.text_column_indexes
            worksheet.set_column(index, index, width, self._formats["text"] if is_text else None)
            worksheet.write_string(0, index, header, self._formats["header"])
        return worksheet

    def _write_cell(self, worksheet: Worksheet, position: tuple[int, int], value: Any) -> None:
        # Worksheet.write() would turn text into formulas and links.
        match value:
            case None:
                pass
            case datetime.datetime():
                worksheet.write_datetime(*position, value, self._formats["timestamp"])
            case datetime.date():
                worksheet.write_datetime(*position, value, self._formats["date"])
            case int():
                worksheet.write_number(*position, value)
            case Decimal() if len(value.as_tuple().digits) <= MAX_SHEET_DIGIT_COUNT:
                cell_format = self._formats["money"] if value.as_tuple().exponent == -2 else None
                worksheet.write_number(*position, value, cell_format)
            case str() if value.startswith("<r>") and value.endswith("</r>"):
                # XlsxWriter takes such a string for its own markup, unless it arrives in parts.
                worksheet.write_rich_string(*position, "<", "r", value[2:], self._formats["text"])
            case _:
                worksheet.write_string(*position, str(value), self._formats["text"])
