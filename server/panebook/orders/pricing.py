"""Builds order lines and computes their amounts. The app's pricing shares its test cases."""

from decimal import Decimal
from typing import Required, TypedDict
from uuid import UUID

from panebook.common.decimals import QTY_STEP, ZERO, round_money, round_qty
from panebook.common.limits import check_amount_limit, check_qty_limit
from panebook.companies.models import Company
from panebook.orders.errors import (
    CutSizeTooSmallError,
    CutSizeUnitError,
    EdgingWithoutCutSizeError,
    IncompleteCutSizeError,
    QtyRequiredError,
)
from panebook.orders.models import Order, OrderKind, OrderLine
from panebook.products.area import calculate_area, check_price_unit, convert_qty
from panebook.products.models import Product, Unit

MM_PER_M = 1000


class OrderLineInput(TypedDict, total=False):
    id: UUID
    product_id: Required[UUID]
    qty: Decimal
    unit_price: Required[Decimal]
    price_unit: str
    width_mm: int | None
    height_mm: int | None
    piece_count: int | None
    min_billable_area_m2: Decimal
    edging_price_per_m: Decimal
    extra_amount: Decimal
    note: str | None


def build_order_line(
    company: Company, order: Order, product: Product, index: int, line_input: OrderLineInput
) -> OrderLine:
    """Return an unsaved, priced line."""
    is_sale = order.kind == OrderKind.SALE
    defaults = {
        "price_unit": product.sale_price_unit if is_sale else product.purchase_price_unit,
        "min_billable_area_m2": company.min_billable_area_m2,
    }
    line = OrderLine(order=order, index=index, **{**defaults, **line_input})
    check_price_unit(product, line.price_unit, _get_field_path(line, "price_unit"))
    if line.width_mm or line.height_mm or line.piece_count:
        _measure_cut_line(line, product)
    else:
        _measure_plain_line(line, product)
    check_qty_limit(line.billed_qty)
    glass_amount = round_money(line.billed_qty * line.unit_price)
    line.amount = glass_amount + line.edging_amount + line.extra_amount
    check_amount_limit(line.amount)
    return line


def calculate_edge_length(line: OrderLine, piece_count: int) -> Decimal:
    """Return the perimeter in metres of piece_count pieces of a cut-size line."""
    assert line.width_mm is not None, "line must have a cut size"
    assert line.height_mm is not None, "line must have a cut size"
    return Decimal(2 * (line.width_mm + line.height_mm) * piece_count) / MM_PER_M


def _measure_plain_line(line: OrderLine, product: Product) -> None:
    if line.qty == 0:
        raise QtyRequiredError(field_name=_get_field_path(line, "qty"))
    if line.edging_price_per_m != 0:
        raise EdgingWithoutCutSizeError(field_name=_get_field_path(line, "edging_price_per_m"))
    line.min_billable_area_m2 = ZERO
    line.billed_qty = convert_qty(product, line.qty, line.price_unit)


def _measure_cut_line(line: OrderLine, product: Product) -> None:
    field_name = _get_field_path(line, "width_mm")
    if not (line.width_mm and line.height_mm and line.piece_count):
        raise IncompleteCutSizeError(field_name=field_name)
    if product.unit != Unit.M2:
        raise CutSizeUnitError(field_name=field_name)
    piece_area = calculate_area(line.width_mm, line.height_mm)
    if piece_area < QTY_STEP:
        raise CutSizeTooSmallError(field_name=field_name)
    line.qty = round_qty(piece_area * line.piece_count)
    line.billed_qty = round_qty(max(piece_area, line.min_billable_area_m2) * line.piece_count)
    edge_length_m = calculate_edge_length(line, line.piece_count)
    line.edging_amount = round_money(edge_length_m * line.edging_price_per_m)


def _get_field_path(line: OrderLine, field_name: str) -> str:
    return f"lines.{line.index}.{field_name}"
