"""Finds a sheet's header row and matches its cells to columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from django.utils.translation import gettext as _

from panebook.common.limits import MAX_NAME_LENGTH
from panebook.imports.columns import COLUMNS_BY_TYPE, Column
from panebook.imports.errors import FileError
from panebook.imports.models import ImportType
from panebook.imports.reading.text import build_text_key, fold_text, list_translations

# A name and its qualifier: "进价(元/m2)", "price per sheet", "厚度/mm", "width in cm".
QUALIFIED_NAME_PATTERN = re.compile(r"(.+?)((?:[(\[【/]| per |元|[¥$€£]).*|(?: in )?(?:mm|cm|m2))")
# The parts of a qualifier that are not a unit.
REMARK_PATTERN = re.compile(
    r"[()\[\]【】*,:]|\bin (?=.)|[必选]填|可选|[不未]?含税|required|optional|(?:in|ex)cl\.? \w+"
    r"|[长宽高wh] ?[x×*] ?[长宽高wh]"
)
AMBIGUOUS_PRICE_NAMES = {"price", "unitprice", "单价", "价格"}


@dataclass(frozen=True)
class HeaderCell:
    index: int
    # As the file spells it.
    text: str
    # None if the header is not recognized.
    column: Column | None
    unit: str


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[HeaderCell]

    @property
    def column_keys(self) -> set[str]:
        return {cell.column.key for cell in self.cells if cell.column}


def find_header(rows: Sequence[Sequence[str]], import_type: str) -> Header:
    """Return the first of rows with the most recognized columns, which can be none."""
    headers = (
        Header(row_number, _match_cells(texts, import_type))
        for row_number, texts in enumerate(rows, start=1)
    )
    return max(headers, key=_rank_header, default=Header(0, []))


def check_header(header: Header, import_type: str) -> None:
    _check_import_type(header, import_type)
    if "name" not in header.column_keys:
        raise FileError(
            _("No “Name” column was found. Put a header above each column, as in the template.")
        )
    _check_repeated_columns(header)
    if import_type == ImportType.PRODUCTS:
        _check_price_names(header)


def _rank_header(header: Header) -> tuple[int, bool]:
    # A title such as "Customer" is recognized too, but stands alone in its row.
    return len(header.column_keys), sum(bool(cell.text) for cell in header.cells) > 1


def _split_qualifier(text: str) -> tuple[str, str]:
    """Return the key of the name in text, and the unit that follows it."""
    folded_text = fold_text(text)
    match = QUALIFIED_NAME_PATTERN.fullmatch(folded_text)
    name, qualifier = match.groups() if match else (folded_text, "")
    return build_text_key(name), REMARK_PATTERN.sub("", qualifier).strip()


@cache
def _get_columns_by_name(import_type: str) -> dict[str, Column]:
    return {
        _split_qualifier(name)[0]: column
        for column in COLUMNS_BY_TYPE[import_type]
        for name in [column.key, *list_translations(column.label), *column.synonyms.split(",")]
        if name
    }


def _match_cells(texts: Sequence[str], import_type: str) -> list[HeaderCell]:
    cells = []
    for index, full_text in enumerate(texts):
        text = " ".join(full_text[:MAX_NAME_LENGTH].split())
        name, unit = _split_qualifier(text)
        cells.append(HeaderCell(index, text, _get_columns_by_name(import_type).get(name), unit))
    return cells


def _check_import_type(header: Header, import_type: str) -> None:
    texts = [cell.text for cell in header.cells]
    column_counts = {other: len(find_header([texts], other).column_keys) for other in ImportType}
    likely_type = max(ImportType, key=column_counts.__getitem__)
    if column_counts[likely_type] > len(header.column_keys):
        message = _("This file has the columns of “%(found_type)s”, not of “%(expected_type)s”.")
        labels = {"found_type": likely_type.label, "expected_type": ImportType(import_type).label}
        raise FileError(message % labels)


def _check_repeated_columns(header: Header) -> None:
    first_cells: dict[Column, HeaderCell] = {}
    for cell in header.cells:
        if cell.column and (first_cell := first_cells.setdefault(cell.column, cell)) is not cell:
            message = _(
                "The columns “%(first)s” and “%(second)s” both mean “%(label)s”."
                " Rename or remove one."
            )
            raise FileError(
                message
                % {"first": first_cell.text, "second": cell.text, "label": cell.column.label}
            )


def _check_price_names(header: Header) -> None:
    if {"purchase_price", "sale_price"} <= header.column_keys:
        return
    for cell in header.cells:
        if _split_qualifier(cell.text)[0] in AMBIGUOUS_PRICE_NAMES:
            message = _(
                "The column “%(header)s” could be either price."
                " Rename it to “Purchase price” or “Sale price”."
            )
            raise FileError(message % {"header": cell.text})
