from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from panebook.companies.models import Warehouse
from panebook.companies.selectors import get_records_by_id
from panebook.companies.writes import WriteContext
from panebook.products.area import is_whole_sheets
from panebook.products.models import Product
from panebook.stock.errors import SameWarehouseError
from panebook.stock.ledger import MovementRequest, PostingOptions, post_movements
from panebook.stock.models import MovementType, SourceType, StockMovement


class TransferLineInput(TypedDict):
    product_id: UUID
    qty: Decimal


def post_transfer(
    write_context: WriteContext,
    *,
    from_warehouse_id: UUID,
    to_warehouse_id: UUID,
    lines: Sequence[TransferLineInput],
    source_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> list[StockMovement]:
    """Move every line, with its cost, from one warehouse to the other."""
    if from_warehouse_id == to_warehouse_id:
        raise SameWarehouseError
    member = write_context.member
    warehouses = get_records_by_id(Warehouse, member, [from_warehouse_id, to_warehouse_id])
    products = get_records_by_id(Product, member, (line["product_id"] for line in lines))
    source_id = source_id or uuid4()
    requests = []
    for line in lines:
        product = products[line["product_id"]]
        stock_out = MovementRequest(
            product=product,
            warehouse=warehouses[from_warehouse_id],
            counterpart_warehouse_id=to_warehouse_id,
            type=MovementType.TRANSFER_OUT,
            source_type=SourceType.TRANSFER,
            source_id=source_id,
            qty=-line["qty"],
            is_whole_sheets=is_whole_sheets(product, line["qty"]),
        )
        stock_in = replace(
            stock_out,
            warehouse=warehouses[to_warehouse_id],
            counterpart_warehouse_id=from_warehouse_id,
            type=MovementType.TRANSFER_IN,
            qty=line["qty"],
            continues_previous=True,
        )
        requests += [stock_out, stock_in]
    return post_movements(write_context, requests, **options)
