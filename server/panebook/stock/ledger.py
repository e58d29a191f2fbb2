"""The only code that changes stock: posts a batch of movements in three queries."""

import datetime
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from django.db.models import F

from panebook.common.decimals import ZERO, prorate_amount, round_money
from panebook.common.limits import check_amount_limit, check_qty_limit
from panebook.common.lookups import IsAnyOf, format_id_array
from panebook.common.queries import CompiledQuery, Parameter
from panebook.companies.master_records import check_not_archived
from panebook.companies.models import Warehouse
from panebook.companies.records import insert_records, upsert_records
from panebook.companies.writes import WriteContext
from panebook.products.area import convert_qty, snap_to_remainder
from panebook.products.models import Product
from panebook.stock.errors import InsufficientStockError
from panebook.stock.models import StockLevel, StockMovement

# (product_id, warehouse_id)
LevelKey = tuple[UUID, UUID]

LEVELS_QUERY = CompiledQuery(
    StockLevel.objects.filter(
        IsAnyOf(F("product_id"), Parameter("product_ids")),
        IsAnyOf(F("warehouse_id"), Parameter("warehouse_ids")),
    )
)


class PostingOptions(TypedDict, total=False):
    # The business date. Defaults to the company's today.
    date: datetime.date
    # The device's sync cursor when the write was entered.
    sync_cursor: datetime.datetime | None
    note: str | None


@dataclass(frozen=True, kw_only=True)
class MovementRequest:
    product: Product
    warehouse: Warehouse
    type: str
    source_type: str
    # Signed.
    qty: Decimal
    # The signed value on the source document. A stock-in enters at it. A stock-out leaves at
    # average cost, and the difference is its cost variance.
    booked_amount: Decimal | None = None
    # The stock-out leaves at booked_amount instead, because it undoes an intact stock-in.
    leaves_at_booked_amount: bool = False
    # The stock-in receives the cost of the preceding request, and its qty for the same product.
    continues_previous: bool = False
    # The stock-out is a whole number of sheets, so it absorbs a rounding remainder.
    is_whole_sheets: bool = False
    movement_id: UUID | None = None
    source_id: UUID | None = None
    source_number: str | None = None
    counterpart_warehouse_id: UUID | None = None
    reason: str | None = None
    reverses_id: UUID | None = None

    @property
    def level_key(self) -> LevelKey:
        return self.product.id, self.warehouse.id


def post_movements(
    write_context: WriteContext,
    requests: Sequence[MovementRequest],
    **options: Unpack[PostingOptions],
) -> list[StockMovement]:
    """Post requests in order and return one movement per request."""
    levels = load_levels(request.level_key for request in requests)
    stored_quantities = {key: level.qty for key, level in levels.items()}
    date = options.get("date") or write_context.company.get_today()
    movements: list[StockMovement] = []
    for request in requests:
        check_not_archived(request.product)
        check_not_archived(request.warehouse)
        level = levels[request.level_key]
        if request.continues_previous:
            qty, cost_amount = _continue_movement(request, movements[-1])
        elif request.qty < 0:
            qty = -_get_out_qty(request, level, stored_quantities[request.level_key])
            cost_amount = _value_stock_out(request, level, -qty)
        else:
            qty, cost_amount = request.qty, _value_stock_in(request, level)
        _update_level(level, qty, cost_amount, options.get("sync_cursor"))
        movement = _build_movement(write_context, request, qty, cost_amount)
        movement.unit_cost = round_money(cost_amount / qty) if qty else level.avg_cost
        movement.date = date
        movement.note = options.get("note")
        movements.append(movement)
    upsert_records(write_context, list(levels.values()))
    insert_records(write_context, movements)
    return movements


def load_levels(level_keys: Iterable[LevelKey]) -> dict[LevelKey, StockLevel]:
    """Return the level of each key, with an unsaved empty level where none is stored."""
    unique_keys = set(level_keys)
    stored_levels = LEVELS_QUERY.fetch_records(
        product_ids=format_id_array({product_id for product_id, _ in unique_keys}),
        warehouse_ids=format_id_array({warehouse_id for _, warehouse_id in unique_keys}),
    )
    levels = {(level.product_id, level.warehouse_id): level for level in stored_levels}
    return {
        key: levels.get(key) or StockLevel(product_id=key[0], warehouse_id=key[1])
        for key in unique_keys
    }


def _continue_movement(
    request: MovementRequest, previous: StockMovement
) -> tuple[Decimal, Decimal]:
    qty = -previous.qty if previous.product_id == request.product.id else request.qty
    return qty, -previous.cost_amount


def _value_stock_in(request: MovementRequest, level: StockLevel) -> Decimal:
    if request.booked_amount is not None:
        return request.booked_amount
    if level.qty > 0:
        return prorate_amount(level.stock_value, request.qty, level.qty)
    product = request.product
    priced_qty = convert_qty(product, request.qty, product.purchase_price_unit)
    return round_money(priced_qty * product.purchase_price)


def _get_out_qty(request: MovementRequest, level: StockLevel, stored_qty: Decimal) -> Decimal:
    """Return the positive quantity that request takes from level.

    A refusal names stored_qty, the level before the batch, because the whole batch rolls back.
    """
    out_qty = -request.qty
    if request.is_whole_sheets:
        out_qty = snap_to_remainder(request.product, out_qty, level.qty)
    if out_qty > level.qty:
        raise InsufficientStockError(
            product_id=level.product_id, warehouse_id=level.warehouse_id, available_qty=stored_qty
        )
    return out_qty


def _value_stock_out(request: MovementRequest, level: StockLevel, out_qty: Decimal) -> Decimal:
    """Return the negative cost_amount of a stock-out."""
    # The last unit always takes the whole remaining value, and the value never turns negative.
    if request.leaves_at_booked_amount and out_qty < level.qty:
        return max(request.booked_amount or ZERO, -level.stock_value)
    return -prorate_amount(level.stock_value, out_qty, level.qty)


def _update_level(
    level: StockLevel, qty: Decimal, cost_amount: Decimal, sync_cursor: datetime.datetime | None
) -> None:
    level.qty += qty
    level.stock_value += cost_amount
    check_qty_limit(level.qty)
    check_amount_limit(level.stock_value)
    level.avg_cost = round_money(level.stock_value / level.qty) if level.qty else ZERO
    if qty != 0 and sync_cursor and level.counted_at and sync_cursor < level.counted_at:
        level.needs_recount = True


def _build_movement(
    write_context: WriteContext, request: MovementRequest, qty: Decimal, cost_amount: Decimal
) -> StockMovement:
    booked_amount = cost_amount if request.booked_amount is None else request.booked_amount
    return StockMovement(
        id=request.movement_id or uuid4(),
        product_id=request.product.id,
        warehouse_id=request.warehouse.id,
        type=request.type,
        qty=qty,
        cost_amount=cost_amount,
        variance_amount=booked_amount - cost_amount,
        source_type=request.source_type,
        source_id=request.source_id,
        source_number=request.source_number,
        counterpart_warehouse_id=request.counterpart_warehouse_id,
        reason=request.reason,
        reverses_id=request.reverses_id,
        member_id=write_context.member.id,
        client_id=write_context.client_id,
    )
