from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from panebook.common.decimals import round_qty
from panebook.companies.models import Warehouse
from panebook.companies.records import upsert_records
from panebook.companies.selectors import get_record, get_records_by_id
from panebook.companies.writes import WriteContext
from panebook.products.models import Product
from panebook.stock.errors import StaleStockCountError
from panebook.stock.ledger import MovementRequest, PostingOptions, load_levels, post_movements
from panebook.stock.models import MovementType, SourceType, StockLevel, StockMovement


class CountLineInput(TypedDict):
    product_id: UUID
    counted_qty: Decimal
    expected_qty: Decimal


def post_stock_count(
    write_context: WriteContext,
    *,
    warehouse_id: UUID,
    lines: Sequence[CountLineInput],
    source_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> list[StockMovement]:
    """Post an adjustment for each line that differs, and mark every line's level as counted."""
    warehouse = get_record(Warehouse, write_context.member, warehouse_id)
    products = get_records_by_id(
        Product, write_context.member, (line["product_id"] for line in lines)
    )
    _check_expected_quantities(warehouse, lines)
    source_id = source_id or uuid4()
    requests = [
        MovementRequest(
            product=products[line["product_id"]],
            warehouse=warehouse,
            type=MovementType.ADJUST,
            source_type=SourceType.COUNT,
            source_id=source_id,
            qty=line["counted_qty"] - line["expected_qty"],
        )
        for line in lines
        if line["counted_qty"] != line["expected_qty"]
    ]
    movements = post_movements(write_context, requests, **options)

    levels = list(load_levels((product_id, warehouse.id) for product_id in products).values())
    for level in levels:
        level.counted_at = write_context.timestamp
        level.needs_recount = False
    upsert_records(write_context, levels)
    return movements


def advance_sync_cursor(
    write_context: WriteContext, sync_cursor: datetime | None
) -> datetime | None:
    """Return the sync_cursor for movements entered after the count that is about to be posted.

    It passes that count only if it passes no other, which those movements may have preceded.
    """
    if sync_cursor is None:
        return None
    # The redundant sync_timestamp condition lets the query use an index.
    has_other_count = StockLevel.objects.filter(
        company=write_context.company, sync_timestamp__gt=sync_cursor, counted_at__gt=sync_cursor
    ).exists()
    return sync_cursor if has_other_count else write_context.timestamp


def _check_expected_quantities(warehouse: Warehouse, lines: Sequence[CountLineInput]) -> None:
    levels = load_levels((line["product_id"], warehouse.id) for line in lines)
    stale_lines = []
    for line in lines:
        current_qty = levels[line["product_id"], warehouse.id].qty
        if current_qty != line["expected_qty"]:
            stale_lines.append({**line, "current_qty": round_qty(current_qty)})
    if stale_lines:
        raise StaleStockCountError(lines=stale_lines)
