"""Customer and supplier returns."""

from collections.abc import Sequence
from functools import partial
from typing import Unpack
from uuid import UUID

from panebook.common.decimals import prorate_amount
from panebook.companies.models import Warehouse
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.orders.errors import ExceedsReturnableQtyError
from panebook.orders.events import build_event, build_event_line, check_status
from panebook.orders.models import BILLED_STATUSES, Order, OrderEventType, OrderKind, OrderLine
from panebook.orders.portions import (
    Portion,
    PortionInput,
    add_portion,
    calculate_next_portion,
    get_portion,
    get_returnable_portion,
    is_whole_sheet_portion,
    match_lines,
)
from panebook.orders.selectors import get_order_lines
from panebook.orders.services.fulfillments import post_stock_event
from panebook.stock.ledger import MovementRequest, PostingOptions, post_movements
from panebook.stock.models import BreakageReason, MovementType, SourceType


def return_order_lines(
    write_context: WriteContext,
    order: Order,
    *,
    lines: Sequence[PortionInput],
    warehouse_id: UUID | None = None,
    event_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> Order:
    """Take back fulfilled portions of the order's lines and credit them at the line's price."""
    check_status(order, *BILLED_STATUSES)
    warehouse = get_record(Warehouse, write_context.member, warehouse_id or order.warehouse_id)
    order_lines = get_order_lines(order)
    requests, event_lines = [], []
    for line, portion_input in match_lines(order_lines, lines):
        portion = calculate_next_portion(
            line,
            portion_input,
            whole=get_portion(line, "fulfilled"),
            taken=get_portion(line, "returned"),
            excess_error=ExceedsReturnableQtyError,
        )
        requests += _build_requests(line, warehouse, portion, portion_input)
        add_portion(line, "returned", portion)
        event_lines.append(
            build_event_line(
                line,
                portion,
                is_damaged=portion_input.get("is_damaged", False),
                adjustment_amount=-portion.amount,
                delivered_amount=-portion.amount,
            )
        )
    movements = post_movements(write_context, requests, **options)
    return_movements = [
        movement for movement in movements if movement.source_type != SourceType.BREAKAGE
    ]
    event = build_event(write_context, order, OrderEventType.RETURN, event_id=event_id)
    return post_stock_event(write_context, event, event_lines, return_movements, order_lines)


def _build_requests(
    line: OrderLine, warehouse: Warehouse, portion: Portion, portion_input: PortionInput
) -> list[MovementRequest]:
    order = line.order
    returnable = get_returnable_portion(line)
    build_request = partial(
        MovementRequest,
        product=line.product,
        warehouse=warehouse,
        source_id=order.id,
        source_number=order.number,
    )
    if order.kind == OrderKind.PURCHASE:
        stock_out = build_request(
            type=MovementType.OUT,
            source_type=SourceType.PURCHASE_RETURN,
            qty=-portion.qty,
            booked_amount=-portion.amount,
            is_whole_sheets=is_whole_sheet_portion(line, portion_input, returnable),
        )
        return [stock_out]

    shipment_cost = prorate_amount(line.cost_amount, portion.qty, returnable.qty)
    stock_in = build_request(
        type=MovementType.IN,
        source_type=SourceType.SALE_RETURN,
        qty=portion.qty,
        booked_amount=shipment_cost,
    )
    if not portion_input.get("is_damaged"):
        return [stock_in]
    write_off = build_request(
        type=MovementType.ADJUST,
        source_type=SourceType.BREAKAGE,
        reason=BreakageReason.DAMAGED_RETURN,
        qty=-portion.qty,
        booked_amount=-shipment_cost,
        leaves_at_booked_amount=True,
    )
    return [stock_in, write_off]
