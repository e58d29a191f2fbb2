"""Column headers by field name, for the sheets that an import reads back."""

from django.utils.translation import gettext_lazy as _

PRODUCT_HEADERS = {
    "name": _("Name"),
    "sku": _("SKU"),
    "barcode": _("Barcode"),
    "category": _("Category"),
    "glass_type": _("Glass type"),
    "thickness_mm": _("Thickness (mm)"),
    "width_mm": _("Width (mm)"),
    "height_mm": _("Height (mm)"),
    "unit": _("Unit"),
    "purchase_price": _("Purchase price"),
    "purchase_price_unit": _("Bought per"),
    "sale_price": _("Sale price"),
    "sale_price_unit": _("Sold per"),
    "low_stock": _("Low-stock threshold"),
    "total_qty": _("Stock in all warehouses"),
    "stock_value": _("Stock value"),
    "archived": _("Archived"),
}
CONTACT_HEADERS = {
    "name": _("Name"),
    "person": _("Contact person"),
    "phone": _("Phone"),
    "address": _("Address"),
    "note": _("Note"),
    "shows_prices_on_delivery_note": _("Prices on delivery notes"),
    "opening_balance": _("Opening balance"),
    "archived": _("Archived"),
}
