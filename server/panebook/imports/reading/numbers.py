"""Reads a number as people type it. Nothing is rounded, and nothing ambiguous is accepted."""

import re
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from django.utils.translation import gettext as _

from panebook.imports.errors import CellError
from panebook.imports.reading.text import fold_text

NUMBER_PATTERN = re.compile(
    r"(?P<sign>[+-]?) ?(?P<prefix>[^\d+\-., ]{0,3}) ?(?P<inner_sign>-?)"
    r"(?P<digits>\.?[0-9](?:[0-9.,' ]*[0-9])?) ?(?P<suffix>(?:m2|[^\d+\-,])*)"
)
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
# By decimal separator. The groups are the integer part and the fraction.
DIGIT_PATTERNS = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?"),
    ",": re.compile(r"(\d+|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?"),
}


class Number(NamedTuple):
    value: Decimal
    # The folded text around the digits: a currency or a unit.
    prefix: str
    suffix: str


def read_number(text: str, decimal_separator: str | None) -> Number:
    """A decimal_separator of None accepts a number only if it has one possible value."""
    check_not_scientific(text)
    match = _match_number(text)
    if not match or (match["sign"] and match["inner_sign"]):
        raise CellError(_("“%(text)s” is not a number.") % {"text": text})
    values = _read_possible_values(match["digits"])
    accepted_values = {
        value for separator, value in values.items() if decimal_separator in (separator, None)
    }
    if len(accepted_values) != 1:
        raise build_ambiguous_number_error(text)
    value = accepted_values.pop()
    is_negative = "-" in (match["sign"], match["inner_sign"])
    return Number(-value if is_negative else value, match["prefix"], match["suffix"])


def check_not_scientific(text: str) -> None:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        message = _(
            "Excel has shortened this to %(text)s (scientific notation), and its last digits are"
            " lost. Format the column as Text and type it again."
        )
        raise CellError(message % {"text": text})


def build_ambiguous_number_error(text: str) -> CellError:
    message = _("“%(text)s” can be read in more than one way. Write it like 1200 or 1200.5.")
    return CellError(message % {"text": text})


def infer_decimal_separator(texts: Iterable[str]) -> str | None:
    """Return the one separator that the unambiguous numbers among texts use, if there is one."""
    separators: set[str] = set()
    for match in filter(None, map(_match_number, texts)):
        values = _read_possible_values(match["digits"])
        if len(values) == 1:
            separators.update(values)
    return separators.pop() if len(separators) == 1 else None


def _match_number(text: str) -> re.Match[str] | None:
    folded_text = fold_text(text).replace("−", "-").replace("。", ".").replace("’", "'")
    # Accounting formats put a negative number in parentheses.
    return NUMBER_PATTERN.fullmatch(re.sub(r"^\((.*)\)$", r"-\1", folded_text.removeprefix("'")))


def _read_possible_values(digits: str) -> dict[str, Decimal]:
    values = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if match := pattern.fullmatch(digits):
            integer_digits = re.sub(r"\D", "", match[1])
            values[separator] = Decimal(f"{integer_digits}.{match[2] or ''}")
    return values
