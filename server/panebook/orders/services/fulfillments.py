"""Shipments and goods receipts, and their reversal."""

from collections.abc import Sequence
from typing import Unpack
from uuid import UUID

from panebook.companies.models import Warehouse
from panebook.companies.records import save_record
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.orders.errors import ExceedsRemainingQtyError, FulfillmentHasReturnError
from panebook.orders.events import build_event, build_event_line, check_status, post_event
from panebook.orders.models import (
    Order,
    OrderEvent,
    OrderEventLine,
    OrderEventType,
    OrderKind,
    OrderLine,
    OrderStatus,
)
from panebook.orders.portions import (
    Portion,
    PortionInput,
    add_portion,
    calculate_next_portion,
    get_deliverable_portion,
    get_portion,
    get_remaining_portion,
    is_whole_sheet_portion,
    match_lines,
)
from panebook.orders.selectors import get_order_lines
from panebook.orders.services.status import save_line_progress
from panebook.stock.errors import AlreadyReversedError
from panebook.stock.ledger import MovementRequest, PostingOptions, post_movements
from panebook.stock.models import MovementType, SourceType, StockMovement
from panebook.stock.services.reversals import prepare_reversals


def fulfill_order(
    write_context: WriteContext,
    order: Order,
    *,
    lines: Sequence[PortionInput],
    warehouse_id: UUID | None = None,
    event_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> Order:
    """Ship or receive the given portions of the order's lines."""
    check_status(order, OrderStatus.CONFIRMED)
    warehouse = get_record(Warehouse, write_context.member, warehouse_id or order.warehouse_id)
    order_lines = get_order_lines(order)
    is_sale = order.kind == OrderKind.SALE
    requests, event_lines = [], []
    for line, portion_input in match_lines(order_lines, lines):
        portion = calculate_next_portion(
            line,
            portion_input,
            whole=get_deliverable_portion(line),
            taken=get_portion(line, "fulfilled"),
            excess_error=ExceedsRemainingQtyError,
        )
        requests.append(
            MovementRequest(
                product=line.product,
                warehouse=warehouse,
                type=MovementType.OUT if is_sale else MovementType.IN,
                source_type=SourceType.SALE if is_sale else SourceType.PURCHASE,
                source_id=order.id,
                source_number=order.number,
                qty=-portion.qty if is_sale else portion.qty,
                booked_amount=None if is_sale else portion.amount,
                is_whole_sheets=is_whole_sheet_portion(
                    line, portion_input, get_remaining_portion(line)
                ),
            )
        )
        add_portion(line, "fulfilled", portion)
        event_lines.append(build_event_line(line, portion, delivered_amount=portion.amount))
    movements = post_movements(write_context, requests, **options)
    event = build_event(write_context, order, OrderEventType.FULFILLMENT, event_id=event_id)
    return post_stock_event(write_context, event, event_lines, movements, order_lines)


def reverse_fulfillment(
    write_context: WriteContext,
    fulfillment: OrderEvent,
    *,
    reversal_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> Order:
    """Undo a shipment or goods receipt at its original amounts, which reopens its order."""
    if fulfillment.is_reversed:
        raise AlreadyReversedError
    _check_no_later_return(fulfillment)
    fulfillment.is_reversed = True
    save_record(write_context, fulfillment)

    order = fulfillment.order
    lines_by_id = {line.id: line for line in order.lines.all()}
    original_movements, event_lines = [], []
    for original in fulfillment.lines.select_related("movement__product", "movement__warehouse"):
        assert original.movement, "every fulfillment line has a movement"
        original_movements.append(original.movement)
        line = lines_by_id[original.line_id]
        portion = Portion(original.qty, original.piece_count or 0, original.delivered_amount)
        add_portion(line, "fulfilled", -portion)
        event_lines.append(build_event_line(line, portion, delivered_amount=-portion.amount))
    requests = prepare_reversals(write_context, original_movements)
    movements = post_movements(write_context, requests, **options)
    event = build_event(
        write_context, order, OrderEventType.REVERSAL, event_id=reversal_id, reverses=fulfillment
    )
    return post_stock_event(write_context, event, event_lines, movements, [*lines_by_id.values()])


def post_stock_event(
    write_context: WriteContext,
    event: OrderEvent,
    event_lines: Sequence[OrderEventLine],
    movements: Sequence[StockMovement],
    order_lines: Sequence[OrderLine],
) -> Order:
    """Post event with the date and costs of movements, which has one item per event line."""
    cost_sign = -1 if event.order.kind == OrderKind.SALE else 1
    for event_line, movement in zip(event_lines, movements, strict=True):
        event_line.movement = movement
        event_line.cost_amount = cost_sign * movement.cost_amount
        event_line.line.cost_amount += event_line.cost_amount
    event.date = movements[0].date
    event.note = movements[0].note
    event.warehouse_id = movements[0].warehouse_id
    save_line_progress(event.order, order_lines)
    return post_event(write_context, event, event_lines)


def _check_no_later_return(fulfillment: OrderEvent) -> None:
    """A later return was valued from this fulfillment, so both cannot be undone separately."""
    returned_line = OrderEventLine.objects.filter(
        line__in=fulfillment.lines.values("line"),
        event__type=OrderEventType.RETURN,
        event__created_at__gt=fulfillment.created_at,
    ).first()
    if returned_line:
        raise FulfillmentHasReturnError(
            returned_qty=returned_line.qty, name=returned_line.line.product.name
        )
