"""Parsers of the cells that hold text or a choice."""

import re
import unicodedata
from functools import cache
from typing import Any

from django.utils.translation import gettext as _

from panebook.imports.errors import CellError
from panebook.imports.reading.cells import CellContext, DateText
from panebook.imports.reading.number_cells import read_unit
from panebook.imports.reading.numbers import check_not_scientific
from panebook.imports.reading.text import build_text_key, fold_text, list_translations
from panebook.products.models import GlassType

# ="0123" and '0123 are how a CSV file keeps Excel from dropping leading zeros.
DIGITS_PATTERN = re.compile(r"""="(\d+)"|'?(\d+)|(\d{8,})\.0+""")
BOOLEAN_VALUES = {
    **dict.fromkeys(["yes", "y", "true", "1", "是"], True),
    **dict.fromkeys(["no", "n", "false", "0", "否"], False),
}


def parse_note(text: str, context: CellContext) -> dict[str, Any]:
    return {context.column_key: text}


def parse_text(text: str, context: CellContext) -> dict[str, Any]:
    if isinstance(text, DateText):
        message = _(
            "Excel has turned this into the date %(text)s."
            " Format the column as Text and type it again."
        )
        raise CellError(message % {"text": text})
    return {context.column_key: text}


def parse_identifier(text: str, context: CellContext) -> dict[str, Any]:
    """Parse a SKU, barcode or phone number, of which every digit matters."""
    check_not_scientific(text)
    if match := DIGITS_PATTERN.fullmatch(text):
        return {context.column_key: unicodedata.normalize("NFKC", "".join(match.groups("")))}
    return parse_text(text, context)


def parse_glass_type(text: str, context: CellContext) -> dict[str, Any]:
    return parse_text(_get_glass_types_by_name().get(build_text_key(text), text), context)


def parse_unit(text: str, context: CellContext) -> dict[str, Any]:
    return {context.column_key: read_unit(text)}


def parse_boolean(text: str, context: CellContext) -> dict[str, Any]:
    value = BOOLEAN_VALUES.get(fold_text(text))
    if value is None:
        raise CellError(_("“%(text)s” is neither Yes nor No.") % {"text": text})
    return {context.column_key: value}


@cache
def _get_glass_types_by_name() -> dict[str, str]:
    return {
        build_text_key(label): glass_type.value
        for glass_type in GlassType
        for label in list_translations(glass_type.label)
    }
