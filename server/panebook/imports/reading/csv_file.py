import csv
import io
import math
from collections.abc import Iterator
from functools import partial

from charset_normalizer import from_bytes
from django.utils.translation import gettext as _

from panebook.imports.errors import FileError
from panebook.imports.reading.cells import MAX_COLUMN_COUNT, Sheet

# GB 18030 is a superset of GBK.
ENCODINGS = ["utf_8", "utf_16", "gb18030"]
DELIMITERS = ",;\t"


def open_csv_sheets(content: bytes) -> list[Sheet]:
    """Return one reading of content per delimiter. Only the right one has a header."""
    # The default threshold refuses valid text that is rich in symbols, as a price list is.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    # matches is sorted by likelihood, which underrates UTF-8: other text is rarely valid as UTF-8.
    match = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    if match is None or "\0" in str(match):
        raise FileError(
            _(
                "This is not an .xlsx file, or a .csv file in UTF-8, GBK or UTF-16."
                " Save it as .xlsx."
            )
        )
    return [
        Sheet(None, partial(_read_rows, str(match), delimiter), delimiter)
        for delimiter in DELIMITERS
    ]


def _read_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # The appended line is a row of its own, unless an unclosed quotation mark swallows it.
    lines = io.StringIO(f"{text}\n\0", newline=None)
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
            if cells == ["\0"]:
                return
            if cells and cells[-1].endswith("\0"):
                raise csv.Error("unexpected end of data")
            yield cells[:MAX_COLUMN_COUNT]
            row_number += 1
    except csv.Error as error:
        message = _("Row %(row_number)s has a quotation mark that is never closed.")
        raise FileError(message % {"row_number": row_number}) from error
