"""Conversions between sheets and square metres."""

from decimal import Decimal

from panebook.common.decimals import round_qty
from panebook.products.errors import SheetPriceUnitError, SizeRequiredError
from panebook.products.models import Product, Unit

MM2_PER_M2 = 1_000_000
# A share of one sheet's area.
REMAINDER_TOLERANCE = Decimal("0.02")


def calculate_area(width_mm: int, height_mm: int) -> Decimal:
    """Return the unrounded area in m²."""
    return Decimal(width_mm * height_mm) / MM2_PER_M2


def has_size(product: Product) -> bool:
    return bool(product.width_mm and product.height_mm)


def get_sheet_area(product: Product) -> Decimal:
    if not (product.width_mm and product.height_mm):
        raise SizeRequiredError(name=product.name)
    return calculate_area(product.width_mm, product.height_mm)


def check_price_unit(product: Product, price_unit: str, field_name: str) -> None:
    """Raises an error on field_name unless a quantity of product converts to price_unit."""
    if price_unit == product.unit:
        return
    if product.unit == Unit.M2:
        raise SheetPriceUnitError(field_name=field_name, name=product.name)
    if not has_size(product):
        raise SizeRequiredError(field_name=field_name, name=product.name)


def convert_qty(product: Product, qty: Decimal, target_unit: str) -> Decimal:
    """Convert qty from product.unit to target_unit, which is the same unit or m²."""
    return qty if target_unit == product.unit else round_qty(qty * get_sheet_area(product))


def is_whole_sheets(product: Product, qty: Decimal) -> bool:
    """Return whether qty of an m² product is the rounded area of a whole number of sheets."""
    if product.unit != Unit.M2 or not has_size(product):
        return False
    sheet_area = get_sheet_area(product)
    return qty == round_qty(round(qty / sheet_area) * sheet_area)


def snap_to_remainder(product: Product, qty: Decimal, remaining_qty: Decimal) -> Decimal:
    """Return remaining_qty if qty, a whole number of sheets, differs from it only by rounding."""
    tolerance = get_sheet_area(product) * REMAINDER_TOLERANCE
    return remaining_qty if remaining_qty > 0 and abs(qty - remaining_qty) <= tolerance else qty
