"""Each report's parameters, role and response. Its endpoint and its CSV export both read this."""

from collections.abc import Callable
from dataclasses import dataclass

from panebook.api.core.serializers import CamelCaseSerializer
from panebook.api.reports import queries, serializers
from panebook.companies.roles import Permission
from panebook.reports.aging import get_receivables_aging
from panebook.reports.figures import Report
from panebook.reports.gross_profit import get_gross_profit_report
from panebook.reports.losses import get_losses_report
from panebook.reports.order_totals import get_purchases_report, get_sales_report
from panebook.reports.profit_summary import get_profit_summary
from panebook.reports.stock_value import get_stock_value_report


@dataclass(frozen=True)
class ReportType:
    # Takes the member and the values of query.
    get_report: Callable[..., Report]
    permission: Permission
    query: type[CamelCaseSerializer] | None
    response: type[CamelCaseSerializer]


REPORT_TYPES = {
    "sales": ReportType(
        get_sales_report,
        Permission.MANAGE_SALES,
        queries.SalesQuerySerializer,
        serializers.AmountReportSerializer,
    ),
    "purchases": ReportType(
        get_purchases_report,
        Permission.MANAGE_PURCHASES,
        queries.PurchasesQuerySerializer,
        serializers.AmountReportSerializer,
    ),
    "stock_value": ReportType(
        get_stock_value_report,
        Permission.VIEW_COSTS,
        queries.StockValueQuerySerializer,
        serializers.StockValueReportSerializer,
    ),
    "gross_profit": ReportType(
        get_gross_profit_report,
        Permission.MANAGE_COMPANY,
        queries.GrossProfitQuerySerializer,
        serializers.GrossProfitReportSerializer,
    ),
    "losses": ReportType(
        get_losses_report,
        Permission.MANAGE_COMPANY,
        queries.LossesQuerySerializer,
        serializers.AmountReportSerializer,
    ),
    "profit_summary": ReportType(
        get_profit_summary,
        Permission.MANAGE_COMPANY,
        queries.DateRangeQuerySerializer,
        serializers.ProfitSummarySerializer,
    ),
    "receivables_aging": ReportType(
        get_receivables_aging,
        Permission.MANAGE_SALES,
        None,
        serializers.AgingReportSerializer,
    ),
}
