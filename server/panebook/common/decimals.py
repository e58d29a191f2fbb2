from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal(0)
# For a sum that reaches a response without a column to give it two decimal places.
ZERO_MONEY = Decimal("0.00")
MONEY_STEP = Decimal("0.01")
QTY_STEP = Decimal("0.001")


def round_money(value: Decimal) -> Decimal:
    return value.quantize(MONEY_STEP, ROUND_HALF_UP)


def round_qty(value: Decimal) -> Decimal:
    return value.quantize(QTY_STEP, ROUND_HALF_UP)


def sum_decimals(values: Iterable[Decimal]) -> Decimal:
    return sum(values, ZERO)


def prorate_amount(amount: Decimal, part: Decimal | int, whole: Decimal | int) -> Decimal:
    """Return the share part / whole of amount. Multiplies first, so that it rounds only once."""
    return round_money(amount * part / whole)


def format_qty(qty: Decimal) -> str:
    """Return qty without trailing zeros: "10" for 10.000."""
    return f"{qty.normalize():f}"
