import datetime

from django.db.models import Sum

from panebook.common.decimals import ZERO_MONEY
from panebook.companies.models import Member, Warehouse
from panebook.companies.selectors import get_company_records
from panebook.reports.figures import (
    FigureSource,
    Report,
    sort_largest_first,
    sum_by_key,
    sum_figures,
)
from panebook.stock.models import StockLevel, StockMovement


def get_stock_value_report(member: Member, *, date: datetime.date | None = None) -> Report:
    """Return each warehouse's stock value at the end of date, or its current value."""
    levels = get_company_records(StockLevel, member)
    sources = [FigureSource(levels, "warehouse_id", {"stock_value": Sum("stock_value")})]
    if date:
        # Working back from the levels reads only recent movements, however long the ledger is.
        movements = get_company_records(StockMovement, member).filter(date__gt=date)
        sources.append(
            FigureSource(movements, "warehouse_id", {"stock_value": -Sum("cost_amount")})
        )
    figures_by_id = sum_by_key(sources)

    rows = []
    for warehouse in get_company_records(Warehouse, member):
        stock_value = figures_by_id.get(warehouse.id, {}).get("stock_value", ZERO_MONEY)
        if stock_value or not warehouse.archived:
            rows.append({"key": warehouse.id, "label": warehouse.name, "stock_value": stock_value})
    return {
        "rows": sort_largest_first(rows, "stock_value"),
        "totals": sum_figures(rows, ["stock_value"]),
    }
