import io
import re
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from functools import partial
from itertools import islice
from typing import Any
from zipfile import ZipFile

from django.utils.translation import gettext as _
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string
from openpyxl.utils.escape import unescape

from panebook.common.limits import (
    MAX_SHEET_DIGIT_COUNT,
    MAX_SHEET_ROW_COUNT,
    MAX_UNCOMPRESSED_UPLOAD_BYTES,
)
from panebook.imports.errors import FileError
from panebook.imports.reading.cells import (
    MAX_COLUMN_COUNT,
    UNCALCULATED_FORMULA,
    DateText,
    MergedText,
    Sheet,
)

# Of a number with 12 digits or more, Excel shows and writes to CSV only the first 6.
SCIENTIFIC_MIN_DIGIT_COUNT = 12
SCIENTIFIC_DIGIT_COUNT = 6

# When streaming, openpyxl omits merged ranges and reads uncalculated formulas as empty.
UNCALCULATED_CELL_PATTERN = re.compile(
    rb'<c r="([A-Z]+\d+)"(?: s="\d+")?(?: t="n")?><f>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"')
# An _xHHHH_ escape can name a character that PostgreSQL cannot store.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def open_workbook_sheets(content: bytes) -> list[Sheet]:
    """Return the visible worksheets, whose rows are parsed only as they are read."""
    with _refuse_damaged_workbook():
        _check_uncompressed_size(content)
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        return [
            Sheet(sheet.title, partial(_read_rows, sheet, reader.archive, paths[sheet.title]))
            for sheet in reader.wb.worksheets
            if sheet.sheet_state == "visible"
        ]


@contextmanager
def _refuse_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except FileError:
        raise
    except Exception as error:
        # openpyxl has no exception type for malformed input: it raises whatever its parsers do.
        message = _("This workbook cannot be opened. Save it again as .xlsx in Excel or WPS.")
        raise FileError(message) from error


def _check_uncompressed_size(content: bytes) -> None:
    # ZipFile never decompresses more than an entry's declared file_size.
    entries = ZipFile(io.BytesIO(content)).infolist()
    if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_UPLOAD_BYTES:
        message = _("This workbook holds more than %(limit_mb)s MB. Split it into smaller files.")
        raise FileError(message % {"limit_mb": MAX_UNCOMPRESSED_UPLOAD_BYTES // 1024**2})


def _read_rows(worksheet: Any, archive: ZipFile, path: str) -> Iterator[list[str]]:
    with _refuse_damaged_workbook():
        sheet_xml = archive.read(path)
        merged_ranges = _find_merged_ranges(sheet_xml)
        uncalculated_cells = set(map(bytes.decode, UNCALCULATED_CELL_PATTERN.findall(sheet_xml)))
        # (column_index, last_row_number, text) of the merged cells that began in an earlier row.
        open_ranges: list[tuple[int, int, str]] = []
        # Some programs declare a smaller range than they write.
        worksheet.reset_dimensions()
        for row_number, cells in enumerate(islice(worksheet.rows, MAX_SHEET_ROW_COUNT), start=1):
            texts = [_format_cell(cell, uncalculated_cells) for cell in cells[:MAX_COLUMN_COUNT]]
            open_ranges = [item for item in open_ranges if item[1] >= row_number]
            for column_index, _last_row_number, text in open_ranges:
                texts += [""] * (column_index + 1 - len(texts))
                texts[column_index] = MergedText(text)
            for column_index, last_row_number in merged_ranges.get(row_number, {}).items():
                if column_index < len(texts):
                    open_ranges.append((column_index, last_row_number, texts[column_index]))
            yield texts


def _find_merged_ranges(sheet_xml: bytes) -> dict[int, dict[int, int]]:
    """Return each range's last row number by its first row number and column index."""
    ranges: dict[int, dict[int, int]] = {}
    for column_letters, first_row, last_row in MERGED_RANGE_PATTERN.findall(sheet_xml):
        column_index = column_index_from_string(column_letters.decode()) - 1
        ranges.setdefault(int(first_row), {})[column_index] = int(last_row)
    return ranges


def _format_cell(cell: Any, uncalculated_cells: set[str]) -> str:
    match cell.value:
        case None:
            is_uncalculated = (
                uncalculated_cells and getattr(cell, "coordinate", "") in uncalculated_cells
            )
            return UNCALCULATED_FORMULA if is_uncalculated else ""
        case str(text):
            return UNSTORABLE_CHARACTER_PATTERN.sub("", unescape(text)) if "_x" in text else text
        case bool(flag):
            return str(flag).upper()
        case int(number) | float(number):
            return _format_number(number, cell.number_format)
        case date_or_time:
            return DateText(str(date_or_time).removesuffix(" 00:00:00"))


def _format_number(number: float, number_format: str) -> str:
    """Return number unrounded, or in scientific notation if Excel has dropped its last digits."""
    value = Decimal(f"{number:.{MAX_SHEET_DIGIT_COUNT}g}").normalize()
    digit_count = value.adjusted() + 1
    if digit_count > MAX_SHEET_DIGIT_COUNT or (
        digit_count >= SCIENTIFIC_MIN_DIGIT_COUNT
        and len(value.as_tuple().digits) <= SCIENTIFIC_DIGIT_COUNT
    ):
        return f"{value:.5E}"
    if number_format.endswith("%"):
        return f"{(value * 100).normalize():f}%"
    # A format such as 0000000000000 shows the leading zeros of a barcode.
    is_zero_padded = not number_format.strip("0")
    return f"{value:f}".zfill(len(number_format) if is_zero_padded else 0)
