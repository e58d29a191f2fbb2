"""Writes that post a single movement."""

from decimal import Decimal
from typing import Unpack
from uuid import UUID

from panebook.common.decimals import ZERO, round_money
from panebook.companies.models import Warehouse
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.products.area import is_whole_sheets
from panebook.products.models import Product
from panebook.stock.errors import NoStockToRevalueError
from panebook.stock.ledger import MovementRequest, PostingOptions, load_levels, post_movements
from panebook.stock.models import MovementType, SourceType, StockMovement


def post_scan(
    write_context: WriteContext,
    *,
    product_id: UUID,
    warehouse_id: UUID,
    movement_type: str,
    qty: Decimal,
    unit_cost: Decimal | None = None,
    movement_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> StockMovement:
    """Post a stock-in or stock-out. unit_cost applies to a stock-in by a role that sees costs."""
    product = get_record(Product, write_context.member, product_id)
    is_stock_in = movement_type == MovementType.IN
    booked_amount = None
    if (
        is_stock_in
        and unit_cost is not None
        and Permission.VIEW_COSTS in write_context.member.permissions
    ):
        booked_amount = round_money(qty * unit_cost)
    request = MovementRequest(
        movement_id=movement_id,
        product=product,
        warehouse=get_record(Warehouse, write_context.member, warehouse_id),
        type=movement_type,
        source_type=SourceType.SCAN,
        qty=qty if is_stock_in else -qty,
        booked_amount=booked_amount,
        is_whole_sheets=is_whole_sheets(product, qty),
    )
    return post_movements(write_context, [request], **options)[0]


def post_breakage(
    write_context: WriteContext,
    *,
    product_id: UUID,
    warehouse_id: UUID,
    qty: Decimal,
    reason: str,
    movement_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> StockMovement:
    product = get_record(Product, write_context.member, product_id)
    request = MovementRequest(
        movement_id=movement_id,
        product=product,
        warehouse=get_record(Warehouse, write_context.member, warehouse_id),
        type=MovementType.ADJUST,
        source_type=SourceType.BREAKAGE,
        qty=-qty,
        reason=reason,
        is_whole_sheets=is_whole_sheets(product, qty),
    )
    return post_movements(write_context, [request], **options)[0]


def post_revaluation(
    write_context: WriteContext,
    *,
    product_id: UUID,
    warehouse_id: UUID,
    avg_cost: Decimal,
    movement_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> StockMovement:
    """Set the level's average cost through a movement of qty 0."""
    product = get_record(Product, write_context.member, product_id)
    warehouse = get_record(Warehouse, write_context.member, warehouse_id)
    [level] = load_levels([(product.id, warehouse.id)]).values()
    if level.qty == 0:
        raise NoStockToRevalueError(name=product.name)
    request = MovementRequest(
        movement_id=movement_id,
        product=product,
        warehouse=warehouse,
        type=MovementType.ADJUST,
        source_type=SourceType.REVALUATION,
        qty=ZERO,
        booked_amount=round_money(level.qty * avg_cost) - level.stock_value,
    )
    return post_movements(write_context, [request], **options)[0]
