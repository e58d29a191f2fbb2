"""Opening stock is accepted once per product and warehouse."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _

from panebook.common.decimals import MONEY_STEP, format_qty, round_money
from panebook.common.errors import PanebookError
from panebook.common.limits import check_amount_limit
from panebook.companies.master_records import check_not_archived
from panebook.companies.models import Warehouse
from panebook.companies.selectors import get_company_records
from panebook.imports.errors import CellError
from panebook.imports.models import ImportJob
from panebook.imports.planning.plan import PlannedRow
from panebook.products.area import check_price_unit, convert_qty
from panebook.products.models import Product, Unit
from panebook.stock.ledger import MovementRequest
from panebook.stock.models import MovementType, SourceType, StockLevel, StockMovement

# The values of a row that are not fields of its product.
STOCK_VALUE_NAMES = {"opening_qty", "total_qty", "opening_cost", "opening_cost_unit", "stock_value"}


class OpeningStockPlanner:
    def __init__(self, job: ImportJob) -> None:
        warehouses = get_company_records(Warehouse, job.member).filter(archived=False)
        self._warehouse = warehouses.filter(id=job.warehouse_id).first()
        movements = get_company_records(StockMovement, job.member).filter(
            warehouse=self._warehouse, source_type=SourceType.OPENING
        )
        self._recorded_openings = {
            product_id: (qty, cost_amount)
            for product_id, qty, cost_amount in movements.values_list(
                "product_id", "qty", "cost_amount"
            )
        }
        levels = get_company_records(StockLevel, job.member)
        self._moved_product_ids = set(levels.values_list("product_id", flat=True))
        counted_levels = levels.filter(warehouse=self._warehouse, counted_at__isnull=False)
        self._counted_product_ids = set(counted_levels.values_list("product_id", flat=True))

    def add_opening_stock(
        self, planned_row: PlannedRow, product: Product, values: Mapping[str, Any]
    ) -> None:
        qty_key = "opening_qty" if "opening_qty" in values else "total_qty"
        qty = values.get(qty_key)
        if not qty:
            return
        try:
            # total_qty comes from an exported workbook, so it already counts every movement.
            if qty_key == "total_qty":
                planned_row.is_stock_skipped = product.id in self._moved_product_ids
            else:
                _check_whole_sheets(product, qty)
                planned_row.is_stock_skipped = self._is_recorded(product, qty, values)
            if not planned_row.is_stock_skipped:
                planned_row.opening_stock = self._build_request(product, qty, values)
        except PanebookError as error:
            raise CellError(error.message, error.field_name or qty_key) from error

    def _is_recorded(self, product: Product, qty: Decimal, values: Mapping[str, Any]) -> bool:
        """Raises CellError if the recorded opening stock differs from what the row states."""
        if product.id not in self._recorded_openings:
            # A count has booked all that was in the warehouse, the opening stock included.
            return product.id in self._counted_product_ids
        recorded_qty, recorded_value = self._recorded_openings[product.id]
        states_cost = "opening_cost" in values or "stock_value" in values
        if qty != recorded_qty or (
            states_cost and _calculate_value(product, qty, values) != recorded_value
        ):
            message = _(
                "This warehouse already has an opening stock of %(qty)s, worth %(amount)s."
                " Change it with a stock count or a cost correction."
            )
            details = {"qty": format_qty(recorded_qty), "amount": f"{recorded_value:,}"}
            raise CellError(message % details, "opening_qty")
        return True

    def _build_request(
        self, product: Product, qty: Decimal, values: Mapping[str, Any]
    ) -> MovementRequest:
        if self._warehouse is None:
            raise CellError(_("Choose a warehouse for the opening stock."), "opening_qty")
        check_not_archived(product)
        return MovementRequest(
            product=product,
            warehouse=self._warehouse,
            type=MovementType.IN,
            source_type=SourceType.OPENING,
            qty=qty,
            booked_amount=_calculate_value(product, qty, values),
        )


def _check_whole_sheets(product: Product, qty: Decimal) -> None:
    if product.unit == Unit.SHEET and qty % 1:
        message = _("%(qty)s is not a whole number of sheets. For an area, set the unit to m².")
        raise CellError(message % {"qty": format_qty(qty)}, "opening_qty")


def _calculate_value(product: Product, qty: Decimal, values: Mapping[str, Any]) -> Decimal:
    """Return the row's stock value, or else qty at its opening cost or the purchase price."""
    unit_cost = values.get("opening_cost", product.purchase_price)
    cost_unit = values.get("opening_cost_unit", product.purchase_price_unit)
    check_price_unit(product, cost_unit, "opening_cost")
    priced_qty = convert_qty(product, qty, cost_unit)
    calculated_value = round_money(priced_qty * unit_cost)
    stock_value: Decimal = values.get("stock_value", calculated_value)
    # A unit cost beside a stock value is an average, rounded to MONEY_STEP.
    tolerance = (priced_qty + 1) * MONEY_STEP
    if "opening_cost" in values and abs(stock_value - calculated_value) > tolerance:
        message = _("The quantity and the cost give %(amount)s, which differs from this value.")
        raise CellError(message % {"amount": f"{calculated_value:,}"}, "stock_value")
    check_amount_limit(stock_value)
    return stock_value
