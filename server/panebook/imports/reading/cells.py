"""What a sheet holds, and what a cell parser takes."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Any

MAX_COLUMN_COUNT = 256
# The text of a workbook cell whose formula has no stored result.
UNCALCULATED_FORMULA = "#UNCALCULATED!"


class DateText(str):
    """The text of a workbook cell that holds a date or time."""


class MergedText(str):
    """The text of a merged cell, repeated in a later row that the cell covers."""


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    # Each call starts at the first row.
    read_rows: Callable[[], Iterator[list[str]]]
    # None for a workbook.
    delimiter: str | None = None


@dataclass(frozen=True)
class CellContext:
    column_key: str
    # The unit that the header states, such as "元/m2". It applies to cells that state none.
    header_unit: str
    # "." or ",", or None if the file could use either.
    decimal_separator: str | None
    currency: str


# Returns values by field name, because one cell can state several. Raises CellError.
CellParser = Callable[[str, CellContext], dict[str, Any]]
