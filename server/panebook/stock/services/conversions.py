from dataclasses import replace
from decimal import Decimal
from typing import Unpack
from uuid import UUID, uuid4

from panebook.companies.models import Warehouse
from panebook.companies.selectors import get_record, get_records_by_id
from panebook.companies.writes import WriteContext
from panebook.products.area import convert_qty
from panebook.products.errors import SizeRequiredError
from panebook.products.models import Product, Unit
from panebook.stock.errors import ConversionQtyError, ConversionUnitError
from panebook.stock.ledger import MovementRequest, PostingOptions, post_movements
from panebook.stock.models import MovementType, SourceType, StockMovement


def post_conversion(
    write_context: WriteContext,
    *,
    from_product_id: UUID,
    to_product_id: UUID,
    warehouse_id: UUID,
    qty: Decimal,
    source_id: UUID | None = None,
    **options: Unpack[PostingOptions],
) -> list[StockMovement]:
    """Open qty sheets for cutting: their area and their whole cost enter an m² product."""
    products = get_records_by_id(Product, write_context.member, [from_product_id, to_product_id])
    sheet_product, area_product = products[from_product_id], products[to_product_id]
    if sheet_product.unit != Unit.SHEET:
        raise ConversionUnitError(field_name="from_product_id")
    if area_product.unit != Unit.M2:
        raise ConversionUnitError(field_name="to_product_id")
    if qty % 1 != 0:
        raise ConversionQtyError
    area = convert_qty(sheet_product, qty, Unit.M2)
    if area == 0:
        raise SizeRequiredError(name=sheet_product.name)
    stock_out = MovementRequest(
        product=sheet_product,
        warehouse=get_record(Warehouse, write_context.member, warehouse_id),
        type=MovementType.OUT,
        source_type=SourceType.CONVERSION,
        source_id=source_id or uuid4(),
        qty=-qty,
    )
    stock_in = replace(
        stock_out, product=area_product, type=MovementType.IN, qty=area, continues_previous=True
    )
    return post_movements(write_context, [stock_out, stock_in], **options)
