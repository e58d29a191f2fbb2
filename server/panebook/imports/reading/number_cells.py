"""Parsers of the cells that hold a measurement, a quantity or money."""

import re
from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _

from panebook.imports.errors import CellError
from panebook.imports.reading import units
from panebook.imports.reading.cells import CellContext, MergedText
from panebook.imports.reading.numbers import Number, build_ambiguous_number_error, read_number
from panebook.imports.reading.text import fold_text
from panebook.products.models import Unit

SIZE_SEPARATOR_PATTERN = re.compile(r"[*×x✕✖乘]")
# Splits "元/m2" or "per sheet" into a currency and a unit.
PRICE_SUFFIX_PATTERN = re.compile(r"/|\bper |每")
# No sheet has a side this short, so such a number without a unit may be in metres.
MIN_UNITLESS_LENGTH_MM = 20


def parse_thickness(text: str, context: CellContext) -> dict[str, Any]:
    value, prefix, suffix = read_number(text, context.decimal_separator)
    unit_name = prefix + suffix or context.header_unit
    if unit_name not in units.THICKNESS_UNIT_NAMES:
        raise _build_length_unit_error(unit_name)
    return {context.column_key: value}


def parse_length(text: str, context: CellContext) -> dict[str, Any]:
    number = read_number(text, context.decimal_separator)
    return {context.column_key: _convert_to_millimetres(text, number, context.header_unit)}


def parse_size(text: str, context: CellContext) -> dict[str, Any]:
    sides = SIZE_SEPARATOR_PATTERN.split(fold_text(text))
    if len(sides) != 2 or not all(sides):
        raise CellError(_("“%(text)s” is not a size. Write it like 2440*1830.") % {"text": text})
    width, height = (read_number(side, context.decimal_separator) for side in sides)
    default_unit_name = height.suffix or context.header_unit
    return {
        "width_mm": _convert_to_millimetres(text, width, default_unit_name),
        "height_mm": _convert_to_millimetres(text, height, default_unit_name),
    }


def parse_qty(text: str, context: CellContext) -> dict[str, Any]:
    """A quantity such as "50片" also states the product's unit."""
    _check_not_merged(text)
    value, prefix, suffix = read_number(text, context.decimal_separator)
    unit_name = prefix + suffix or context.header_unit
    return {context.column_key: value} | ({"unit": read_unit(unit_name)} if unit_name else {})


def parse_price(text: str, context: CellContext) -> dict[str, Any]:
    """A price such as "40元/㎡" also states its price unit."""
    value, unit_name = _read_money(text, context)
    key = context.column_key
    return {key: value} | ({f"{key}_unit": read_unit(unit_name)} if unit_name else {})


def parse_amount(text: str, context: CellContext) -> dict[str, Any]:
    _check_not_merged(text)
    value, unit_name = _read_money(text, context)
    if unit_name:
        raise CellError(_("“%(text)s” is not a number.") % {"text": text})
    return {context.column_key: value}


NUMBER_PARSERS = [parse_thickness, parse_length, parse_size, parse_qty, parse_price, parse_amount]


def read_unit(text: str) -> Unit:
    unit = units.find_unit(text)
    if unit is None:
        raise CellError(_("“%(text)s” is not a known unit. Use sheet or m².") % {"text": text})
    return unit


def _read_money(text: str, context: CellContext) -> tuple[Decimal, str]:
    """Return the amount, and the name of the unit that it is per, which can be empty."""
    value, prefix, suffix = read_number(text, context.decimal_separator)
    # Money has two decimal places, so the separator in 1.200 may well group thousands.
    if value.as_tuple().exponent == -3 and 1 <= abs(value) < 1000:
        raise build_ambiguous_number_error(text)
    cell_currency, cell_unit_name = _split_price_suffix(suffix)
    header_currency, header_unit_name = _split_price_suffix(context.header_unit)
    for name in filter(None, [prefix, cell_currency, header_currency]):
        if not units.is_currency_name(name, context.currency):
            message = _("Amounts must be plain numbers in %(currency)s, without “%(name)s”.")
            raise CellError(message % {"currency": context.currency, "name": name})
    return value, cell_unit_name or header_unit_name


def _split_price_suffix(suffix: str) -> tuple[str, str]:
    currency_name, *unit_names = PRICE_SUFFIX_PATTERN.split(suffix, maxsplit=1)
    if suffix and not unit_names and units.find_unit(suffix):
        return "", suffix
    return currency_name.strip(), "".join(unit_names).strip()


def _convert_to_millimetres(text: str, number: Number, default_unit_name: str) -> Decimal | None:
    """Return None for 0, which is how other programs export a product without a size."""
    unit_name = number.prefix + number.suffix or default_unit_name
    if unit_name not in units.MILLIMETRES_PER_UNIT:
        raise _build_length_unit_error(unit_name)
    if not unit_name and 0 < number.value < MIN_UNITLESS_LENGTH_MM:
        message = _("“%(text)s” may be in metres. Write it in millimetres, like 2440.")
        raise CellError(message % {"text": text})
    return number.value * units.MILLIMETRES_PER_UNIT[unit_name] or None


def _build_length_unit_error(unit_name: str) -> CellError:
    return CellError(_("“%(text)s” is not a known unit. Use mm.") % {"text": unit_name})


def _check_not_merged(text: str) -> None:
    """A quantity or an amount that spans rows could be each row's, or their sum."""
    if isinstance(text, MergedText):
        raise CellError(_("This cell is merged with the one above. Give each row its own value."))
