"""The workbook that an owner fills in: an empty sheet with headers, and a sheet of guidance."""

from django.utils.translation import gettext
from django.utils.translation import gettext_lazy as _

from panebook.companies.models import Member
from panebook.exports.files import ExportFile
from panebook.exports.workbook.writer import SheetData, write_workbook
from panebook.imports.columns import LABELS
from panebook.imports.models import ImportType

# Formatted as text, so that Excel keeps their leading zeros and last digits.
TEXT_COLUMN_KEYS = {"sku", "barcode", "phone"}

# (example, explanation) by column key, in column order.
PRODUCT_GUIDANCE = {
    "name": (_("Clear float 6 mm"), _("Required.")),
    "sku": (
        "CL-6-2440",
        _("A known SKU updates that product. Leave the whole column empty to have SKUs assigned."),
    ),
    "barcode": ("6901234567892", ""),
    "category": (_("Float glass"), ""),
    "glass_type": (_("Clear"), ""),
    "thickness_mm": ("6", ""),
    "size": ("2440*1830", ""),
    "unit": (_("sheet"), _("Sheet or m². Empty means sheet.")),
    "purchase_price": ("120.00", _("You choose per sheet or per m² before importing.")),
    "sale_price": ("180.00", _("You choose per sheet or per m² before importing.")),
    "low_stock": ("10", ""),
    "opening_qty": ("50", _("Accepted once per product and warehouse.")),
    "opening_cost": ("118.50", _("Empty means the purchase price.")),
}
CONTACT_GUIDANCE = {
    "name": (_("Eastside Windows"), _("Required. A known name updates that contact.")),
    "person": (_("Alex Chen"), ""),
    "phone": ("13800138000", ""),
    "address": ("", ""),
    "opening_balance": ("1200.00", _("What is still owed. Use a minus sign for a prepayment.")),
    "note": ("", ""),
}


def build_template(member: Member, *, type: str) -> ExportFile:
    guidance = PRODUCT_GUIDANCE if type == ImportType.PRODUCTS else CONTACT_GUIDANCE
    type_label = str(ImportType(type).label)
    data_sheet = SheetData(
        name=type_label,
        headers=[str(LABELS[key]) for key in guidance],
        rows=[],
        text_column_indexes=[
            index for index, key in enumerate(guidance) if key in TEXT_COLUMN_KEYS
        ],
    )
    guidance_sheet = SheetData(
        name=gettext("How to fill in"),
        headers=[gettext("Column"), gettext("Example"), gettext("Explanation")],
        rows=[[str(text) for text in (LABELS[key], *texts)] for key, texts in guidance.items()],
    )
    return write_workbook([gettext("Import template"), type_label], [data_sheet, guidance_sheet])
