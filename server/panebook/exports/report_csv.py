"""A report as a CSV file that Excel opens with Chinese text intact."""

import csv
import io
from collections.abc import Iterable, Sequence
from typing import Any

from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from panebook.exports.files import ExportFile, build_file_name
from panebook.products.models import Unit
from panebook.reports.figures import Report, Row

# Spreadsheet programs evaluate a text cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "＝", "＋", "－", "＠")

REPORT_TITLES = {
    "sales": _("Sales report"),
    "purchases": _("Purchases report"),
    "stock_value": _("Stock value"),
    "gross_profit": _("Gross profit"),
    "losses": _("Losses"),
    "profit_summary": _("Profit summary"),
    "receivables_aging": _("Receivables by age"),
}
# The header of the first column, by group_by or, for a report without one, by its name.
LABEL_HEADERS = {
    "day": _("Date"),
    "week": _("Week"),
    "month": _("Month"),
    "product": _("Product"),
    "customer": _("Customer"),
    "supplier": _("Supplier"),
    "employee": _("Employee"),
    "reason": _("Reason"),
    "stock_value": _("Warehouse"),
    "profit_summary": pgettext_lazy("report row", "Item"),
    "receivables_aging": _("Customer"),
}
PRODUCT_HEADERS = {"sku": _("SKU"), "qty": _("Quantity"), "unit": _("Unit")}
# In column order. A report has the figures of its totals.
FIGURE_HEADERS = {
    "days_0_to_30": _("0–30 days"),
    "days_31_to_60": _("31–60 days"),
    "days_61_to_90": _("61–90 days"),
    "days_over_90": _("Over 90 days"),
    "amount": _("Amount"),
    "stock_value": _("Stock value"),
    "revenue": _("Revenue"),
    "cost": _("Cost"),
    "gross_profit": _("Gross profit"),
    "margin_percent": _("Margin (%)"),
}


def build_report_csv(
    report_name: str, report: Report, *, group_by: str | None, period: str
) -> ExportFile:
    headers = {
        "label": LABEL_HEADERS[group_by or report_name],
        **(PRODUCT_HEADERS if group_by == "product" else {}),
        **{name: header for name, header in FIGURE_HEADERS.items() if name in report["totals"]},
    }
    rows: list[Row] = [headers, *map(_translate_unit, report["rows"])]
    rows.append({"label": _("Total"), **report["totals"]})
    if "excluded_rows" in report:
        rows += [{}, {"label": _("Not included in the total")}, *report["excluded_rows"]]
    return ExportFile(
        name=build_file_name(REPORT_TITLES[report_name], period, extension="csv"),
        mime_type="text/csv",
        content=encode_csv([row.get(name) for name in headers] for row in rows),
    )


def encode_csv(rows: Iterable[Sequence[Any]]) -> bytes:
    """Return rows as UTF-8 with the byte order mark that Excel needs to recognize it."""
    output = io.StringIO()
    csv.writer(output).writerows(map(_escape_formula, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(value: Any) -> Any:
    is_formula = isinstance(value, str) and value.startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


def _translate_unit(row: Row) -> Row:
    return {**row, "unit": Unit(row["unit"]).label} if "unit" in row else row
