from datetime import datetime
from typing import Any

from panebook.companies.errors import RecordHasOpenOrdersError, RecordHasStockError
from panebook.companies.master_records import (
    advance_updated_at,
    cap_updated_at,
    delete_or_archive_record,
)
from panebook.companies.models import UNFINISHED_ORDER_STATUSES
from panebook.companies.records import assign_fields, save_record
from panebook.companies.selectors import get_company_records
from panebook.companies.visibility import get_hidden_field_names
from panebook.companies.writes import WriteContext
from panebook.products.area import check_price_unit
from panebook.products.codes import normalize_barcode, normalize_sku
from panebook.products.errors import DuplicateBarcodeError, DuplicateSkuError, UnitFixedError
from panebook.products.models import Product

PRICE_UNIT_FIELD_NAMES = ["purchase_price_unit", "sale_price_unit"]


def create_product(
    write_context: WriteContext, *, updated_at: datetime | None = None, **values: Any
) -> Product:
    """Create a product from those of values that the member's role can see."""
    hidden_names = get_hidden_field_names(Product, write_context.member.permissions)
    visible_values = {name: value for name, value in values.items() if name not in hidden_names}
    product = Product(updated_at=cap_updated_at(write_context, updated_at), **visible_values)
    _save_product(write_context, product)
    return product


def update_product(
    write_context: WriteContext,
    product: Product,
    *,
    updated_at: datetime | None = None,
    **changes: Any,
) -> Product:
    if not advance_updated_at(write_context, product, updated_at):
        return product
    apply_product_changes(product, changes)
    _save_product(write_context, product)
    return product


def apply_product_changes(product: Product, changes: dict[str, Any]) -> None:
    """Check changes against the stored product and assign them, without saving it."""
    if changes.get("archived") and not product.archived:
        _check_archivable(product)
    if changes.get("unit", product.unit) != product.unit:
        if product.movements.exists() or product.order_lines.exists():
            raise UnitFixedError
        changes = dict.fromkeys(PRICE_UNIT_FIELD_NAMES, changes["unit"]) | changes
    assign_fields(product, changes)


def remove_product(write_context: WriteContext, product: Product) -> bool:
    """Return True if product was deleted, and False if it was archived."""
    _check_archivable(product)
    return delete_or_archive_record(write_context, product)


def set_derived_fields(product: Product) -> None:
    """Set the normalized codes and default price units of product, and check the price units."""
    product.sku_key = normalize_sku(product.sku)
    product.barcode_key = normalize_barcode(product.barcode) if product.barcode else None
    for field_name in PRICE_UNIT_FIELD_NAMES:
        price_unit = getattr(product, field_name) or product.unit
        check_price_unit(product, price_unit, field_name)
        setattr(product, field_name, price_unit)


def _save_product(write_context: WriteContext, product: Product) -> None:
    set_derived_fields(product)
    other_products = get_company_records(Product, write_context.member).exclude(id=product.id)
    if duplicate := other_products.filter(sku_key=product.sku_key).first():
        raise DuplicateSkuError(name=duplicate.name)
    if product.barcode_key and (
        duplicate := other_products.filter(barcode_key=product.barcode_key).first()
    ):
        raise DuplicateBarcodeError(name=duplicate.name)
    save_record(write_context, product)


def _check_archivable(product: Product) -> None:
    if product.stock_levels.filter(qty__gt=0).exists():
        raise RecordHasStockError(name=product.name)
    if product.order_lines.filter(order__status__in=UNFINISHED_ORDER_STATUSES).exists():
        raise RecordHasOpenOrdersError(name=product.name)
