"""A row updates the product that has its SKU or, in a file without SKUs, its description."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from typing import Any

from panebook.imports.models import ImportJob
from panebook.imports.planning.opening_stock import STOCK_VALUE_NAMES, OpeningStockPlanner
from panebook.imports.planning.plan import (
    Plan,
    PlannedRow,
    get_replaced_values,
    get_required_value,
    plan_rows,
)
from panebook.imports.planning.product_index import ProductIndex, get_candidate_products
from panebook.imports.reading.rows import Row
from panebook.products.models import Product, Unit
from panebook.products.services import apply_product_changes, set_derived_fields

PRICE_KEYS = ["purchase_price", "sale_price", "opening_cost"]


def plan_products(job: ImportJob, rows: Sequence[Row]) -> Plan:
    planner = _ProductPlanner(job, rows)
    return replace(plan_rows(rows, planner.plan_row), price_units=planner.price_units)


class _ProductPlanner:
    def __init__(self, job: ImportJob, rows: Sequence[Row]) -> None:
        self.price_units: dict[str, set[str]] = {}
        self._job = job
        self._has_skus = any("sku" in row.values for row in rows)
        self._index = ProductIndex(get_candidate_products(job.member, rows))
        self._stock_planner = OpeningStockPlanner(job)

    def plan_row(self, row: Row) -> PlannedRow:
        stored_product = self._find_product(row)
        values = row.values | self._resolve_price_units(row.values, stored_product)
        fields = {name: value for name, value in values.items() if name not in STOCK_VALUE_NAMES}
        replaced_values = get_replaced_values(stored_product, fields)
        product = self._build_product(stored_product, fields)
        planned_row = PlannedRow(row.row_number, product, not stored_product, replaced_values)
        if self._job.includes_opening_stock:
            self._stock_planner.add_opening_stock(planned_row, product, values)
        return planned_row

    def _find_product(self, row: Row) -> Product | None:
        get_required_value(row, "name")
        index = self._index
        product = index.find_by_sku(row) if self._has_skus else index.find_by_description(row)
        index.check_barcode(row, product)
        return product

    def _resolve_price_units(
        self, values: Mapping[str, Any], stored_product: Product | None
    ) -> dict[str, str]:
        """The owner's choice comes first, then the file's unit, then the product's current one."""
        unit = values.get("unit", stored_product.unit if stored_product else Unit.SHEET)
        is_unit_kept = stored_product is not None and stored_product.unit == unit
        known_values = {**vars(stored_product), **values} if is_unit_kept else values
        price_units = {}
        for key in values.keys() & PRICE_KEYS:
            price_unit = known_values.get(f"{key}_unit", unit)
            sheet_price_units = self.price_units.setdefault(key, set())
            if unit == Unit.SHEET:
                price_unit = self._job.price_units.get(key, price_unit)
                sheet_price_units.add(price_unit)
            price_units[f"{key}_unit"] = price_unit
        return price_units

    def _build_product(self, stored_product: Product | None, fields: dict[str, Any]) -> Product:
        if stored_product:
            product = stored_product
            apply_product_changes(product, fields)
        else:
            product = Product(**fields)
            product.sku = product.sku or self._index.generate_sku()
        set_derived_fields(product)
        return product
