"""The sheets of a company's workbook. A header's key is the ORM lookup of its column."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet, Sum
from django.utils.translation import gettext_lazy as _

from panebook.companies.models import Company, CompanyRecord, Member, Warehouse
from panebook.companies.selectors import get_visible_records
from panebook.contacts.models import Contact, ContactKind
from panebook.exports.workbook.headers import CONTACT_HEADERS, PRODUCT_HEADERS
from panebook.finance.models import FinanceEntry
from panebook.orders.models import Order, OrderEvent, OrderEventLine, OrderLine
from panebook.products.models import Product
from panebook.stock.models import StockLevel, StockMovement

AUTHOR_HEADERS = {"member__name": _("Handled by"), "created_at": _("Entered at")}
PRODUCT_REFERENCE_HEADERS = {
    "product__name": _("Product"),
    "product__sku": _("SKU"),
    "product__unit": _("Unit"),
}
BALANCE_HEADERS = {"balance": _("Current balance"), "available_credit": _("Available credit")}
LEVEL_HEADERS = {
    **PRODUCT_REFERENCE_HEADERS,
    "warehouse__name": _("Warehouse"),
    "qty": _("Quantity"),
    "avg_cost": _("Average cost"),
    "stock_value": _("Stock value"),
}
MOVEMENT_HEADERS = {
    **PRODUCT_REFERENCE_HEADERS,
    "date": _("Date"),
    "warehouse__name": _("Warehouse"),
    "type": _("Movement"),
    "source_type": _("Source"),
    "source_number": _("Order number"),
    "qty": _("Quantity"),
    "unit_cost": _("Unit cost"),
    "cost_amount": _("Change in value"),
    "variance_amount": _("Cost variance"),
    "reason": _("Reason"),
    "is_reversed": _("Reversed"),
    "note": _("Note"),
    **AUTHOR_HEADERS,
}
ORDER_HEADERS = {
    "number": _("Order number"),
    "kind": _("Type"),
    "date": _("Date"),
    "contact__name": _("Customer or supplier"),
    "warehouse__name": _("Warehouse"),
    "status": _("Status"),
    "total": _("Amount"),
    "adjustment_amount": _("Adjustments"),
    "paid": _("Amount paid"),
    "discount_amount": _("Round-off"),
    "outstanding_amount": _("Outstanding"),
    "note": _("Note"),
    **AUTHOR_HEADERS,
}
ORDER_LINE_HEADERS = {
    "order__number": _("Order number"),
    **PRODUCT_REFERENCE_HEADERS,
    "width_mm": _("Width (mm)"),
    "height_mm": _("Height (mm)"),
    "piece_count": _("Pieces"),
    "qty": _("Quantity"),
    "billed_qty": _("Billed quantity"),
    "unit_price": _("Unit price"),
    "price_unit": _("Priced per"),
    "edging_price_per_m": _("Edging per metre"),
    "edging_amount": _("Edging"),
    "extra_amount": _("Other charges"),
    "amount": _("Amount"),
    "fulfilled_qty": _("Quantity delivered"),
    "returned_qty": _("Quantity returned"),
    "cancelled_qty": _("Quantity cancelled"),
    "cost_amount": _("Cost"),
    "note": _("Note"),
}
EVENT_HEADERS = {
    "order__number": _("Order number"),
    "date": _("Date"),
    "type": _("Type"),
    "warehouse__name": _("Warehouse"),
    "delivered_amount": _("Value delivered"),
    "adjustment_amount": _("Adjustments"),
    "cost_amount": _("Cost"),
    "paid_amount": _("Amount paid"),
    "discount_amount": _("Round-off"),
    "is_reversed": _("Reversed"),
    "note": _("Note"),
    **AUTHOR_HEADERS,
}
EVENT_LINE_HEADERS = {
    "event__order__number": _("Order number"),
    "event__date": _("Date"),
    "event__type": _("Type"),
    **{f"line__{lookup}": header for lookup, header in PRODUCT_REFERENCE_HEADERS.items()},
    "qty": _("Quantity"),
    "piece_count": _("Pieces"),
    "is_damaged": _("Returned damaged"),
    "delivered_amount": _("Value delivered"),
    "adjustment_amount": _("Adjustments"),
    "cost_amount": _("Cost"),
}
ENTRY_HEADERS = {
    "contact__name": _("Customer or supplier"),
    "date": _("Date"),
    "type": _("Type"),
    "direction": _("Money in or out"),
    "order__number": _("Order number"),
    "amount": _("Amount"),
    "discount_amount": _("Round-off"),
    "method": _("Payment method"),
    "is_prepayment": _("Paid in advance"),
    "note": _("Note"),
    **AUTHOR_HEADERS,
    "is_void": _("Voided"),
    "voided_by__name": _("Voided by"),
    "voided_at": _("Voided at"),
    "void_note": _("Reason for voiding"),
}
WAREHOUSE_HEADERS = {"name": _("Warehouse"), "archived": _("Archived")}
MEMBER_HEADERS = {
    "name": _("Employee"),
    "email": _("Email"),
    "role": _("Role"),
    "active": _("Has access"),
}
COMPANY_HEADERS = {
    "name": _("Company"),
    "address": _("Address"),
    "phone": _("Phone"),
    "currency": _("Currency"),
    "time_zone": _("Time zone"),
    "min_billable_area_m2": _("Minimum billed area (m²)"),
    "staff_discount_limit": _("Round-off limit for staff"),
}


@dataclass(frozen=True)
class RecordSheet:
    name: Any
    records: QuerySet[Any]
    headers: Mapping[str, Any]


def list_record_sheets(owner: Member) -> list[RecordSheet]:
    """No field is hidden, so only a member who sees every field may receive these sheets."""

    def get_records(model: type[CompanyRecord]) -> QuerySet[Any]:
        return get_visible_records(model, owner).order_by("created_at")

    products = get_records(Product).annotate(
        total_qty=Sum("stock_levels__qty"), stock_value=Sum("stock_levels__stock_value")
    )
    contacts = get_records(Contact)
    contact_headers = CONTACT_HEADERS | BALANCE_HEADERS
    lines = OrderLine.objects.filter(order__company=owner.company_id)
    event_lines = OrderEventLine.objects.filter(event__company=owner.company_id)
    return [
        RecordSheet(_("Products"), products, PRODUCT_HEADERS),
        RecordSheet(_("Customers"), contacts.filter(kind=ContactKind.CUSTOMER), contact_headers),
        RecordSheet(_("Suppliers"), contacts.filter(kind=ContactKind.SUPPLIER), contact_headers),
        RecordSheet(_("Stock levels"), get_records(StockLevel), LEVEL_HEADERS),
        RecordSheet(_("Movements"), get_records(StockMovement), MOVEMENT_HEADERS),
        RecordSheet(_("Orders"), get_records(Order), ORDER_HEADERS),
        RecordSheet(
            _("Order lines"), lines.order_by("order__created_at", "index"), ORDER_LINE_HEADERS
        ),
        RecordSheet(_("Order history"), get_records(OrderEvent), EVENT_HEADERS),
        RecordSheet(_("Order history lines"), event_lines, EVENT_LINE_HEADERS),
        RecordSheet(_("Finance entries"), get_records(FinanceEntry), ENTRY_HEADERS),
        RecordSheet(_("Warehouses"), get_records(Warehouse), WAREHOUSE_HEADERS),
        RecordSheet(_("Team"), get_records(Member), MEMBER_HEADERS),
        RecordSheet(_("Company"), Company.objects.filter(id=owner.company_id), COMPANY_HEADERS),
    ]
