"""Splits an order line into portions whose quantities and amounts sum exactly to the line's."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, Required, TypedDict, get_args
from uuid import UUID

from panebook.common.decimals import QTY_STEP, ZERO, prorate_amount, round_qty
from panebook.common.errors import PanebookError
from panebook.orders.errors import QtyRequiredError, UnknownOrderLineError, WholePiecesRequiredError
from panebook.orders.models import OrderLine
from panebook.products.area import is_whole_sheets, snap_to_remainder

# The prefix of an OrderLine's <stage>_qty, <stage>_piece_count and <stage>_amount.
Stage = Literal["fulfilled", "returned", "cancelled"]
# The OrderLine fields that change after the order is confirmed.
PROGRESS_FIELD_NAMES = [
    "cost_amount",
    *(
        f"{stage}_{figure}"
        for stage in get_args(Stage)
        for figure in ("qty", "piece_count", "amount")
    ),
]


class PortionInput(TypedDict, total=False):
    line_id: Required[UUID]
    qty: Decimal
    piece_count: int | None
    is_damaged: bool


@dataclass(frozen=True)
class Portion:
    qty: Decimal
    # 0 unless the line is a cut size.
    piece_count: int
    amount: Decimal

    def __neg__(self) -> "Portion":
        return Portion(-self.qty, -self.piece_count, -self.amount)

    def __add__(self, other: "Portion") -> "Portion":
        return Portion(
            self.qty + other.qty, self.piece_count + other.piece_count, self.amount + other.amount
        )

    def __sub__(self, other: "Portion") -> "Portion":
        return self + -other


def get_portion(line: OrderLine, stage: Stage) -> Portion:
    return Portion(
        getattr(line, f"{stage}_qty"),
        getattr(line, f"{stage}_piece_count"),
        getattr(line, f"{stage}_amount"),
    )


def add_portion(line: OrderLine, stage: Stage, portion: Portion) -> None:
    total = get_portion(line, stage) + portion
    setattr(line, f"{stage}_qty", total.qty)
    setattr(line, f"{stage}_piece_count", total.piece_count)
    setattr(line, f"{stage}_amount", total.amount)


def get_deliverable_portion(line: OrderLine) -> Portion:
    return Portion(line.qty, line.piece_count or 0, line.amount) - get_portion(line, "cancelled")


def get_remaining_portion(line: OrderLine) -> Portion:
    return get_deliverable_portion(line) - get_portion(line, "fulfilled")


def get_returnable_portion(line: OrderLine) -> Portion:
    return get_portion(line, "fulfilled") - get_portion(line, "returned")


def match_lines(
    order_lines: Sequence[OrderLine], portion_inputs: Sequence[PortionInput]
) -> Iterator[tuple[OrderLine, PortionInput]]:
    lines_by_id = {line.id: line for line in order_lines}
    for index, portion_input in enumerate(portion_inputs):
        if portion_input["line_id"] not in lines_by_id:
            raise UnknownOrderLineError(field_name=f"lines.{index}.line_id")
        yield lines_by_id[portion_input["line_id"]], portion_input


def calculate_next_portion(
    line: OrderLine,
    portion_input: PortionInput,
    *,
    whole: Portion,
    taken: Portion,
    excess_error: type[PanebookError],
) -> Portion:
    """Return the requested portion of whole, of which taken is already used.

    Its figures are differences of rounded running totals, so the last portion completes whole.
    """
    remaining = whole - taken
    # A cut-size line is measured in pieces, and any other line in its qty.
    if line.piece_count:
        requested = Decimal(_get_requested_piece_count(line, line.piece_count, portion_input))
        available, total = Decimal(remaining.piece_count), Decimal(whole.piece_count)
    else:
        requested = _get_requested_qty(line, portion_input, remaining.qty)
        available, total = remaining.qty, whole.qty
    if requested > available:
        raise excess_error(
            line_id=line.id,
            name=line.product.name,
            remaining_qty=available,
            requested_qty=requested,
        )
    running_total = total - available + requested
    qty = round_qty(whole.qty * running_total / total) - taken.qty
    if line.piece_count:
        # Reversals shift the running totals. Each piece, taken or left, keeps an area above zero.
        max_qty = remaining.qty - (available - requested) * QTY_STEP
        qty = min(max(qty, requested * QTY_STEP), max_qty)
    return Portion(
        qty=qty,
        piece_count=int(requested) if line.piece_count else 0,
        amount=max(prorate_amount(whole.amount, running_total, total) - taken.amount, ZERO),
    )


def is_whole_sheet_portion(
    line: OrderLine, portion_input: PortionInput, remaining: Portion
) -> bool:
    """Return whether the request is whole sheets, or the rest of a line of whole sheets."""
    if line.piece_count:
        return False
    qty = portion_input["qty"]
    return is_whole_sheets(line.product, qty) or (
        qty == remaining.qty and is_whole_sheets(line.product, line.qty)
    )


def _get_requested_qty(
    line: OrderLine, portion_input: PortionInput, remaining_qty: Decimal
) -> Decimal:
    if "qty" not in portion_input:
        raise QtyRequiredError
    qty = portion_input["qty"]
    if is_whole_sheets(line.product, qty):
        return snap_to_remainder(line.product, qty, remaining_qty)
    return qty


def _get_requested_piece_count(
    line: OrderLine, line_piece_count: int, portion_input: PortionInput
) -> int:
    """Return the input's piece_count, or the number of pieces whose area is its qty."""
    if piece_count := portion_input.get("piece_count"):
        return piece_count
    qty = portion_input.get("qty", ZERO)
    piece_area = line.qty / line_piece_count
    piece_count = round(qty / piece_area)
    # qty and line.qty are both rounded.
    if piece_count == 0 or abs(qty - piece_count * piece_area) > 2 * QTY_STEP:
        raise WholePiecesRequiredError(name=line.product.name)
    return piece_count
