"""Sales and purchase totals: billed orders by their date, and adjustments by their own dates."""

from functools import partial

from django.db.models import Sum

from panebook.common.decimals import ZERO_MONEY
from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.orders.models import (
    ADJUSTMENT_EVENT_TYPES,
    BILLED_STATUSES,
    Order,
    OrderEvent,
    OrderEventLine,
    OrderKind,
    OrderLine,
)
from panebook.orders.selectors import get_order_permission
from panebook.reports.figures import FigureSource, Report, Row, sum_by_key
from panebook.reports.grouping import build_grouped_report
from panebook.reports.periods import ONE_DAY, DateRange

# By group_by. An adjustment counts for its order's contact and author.
ORDER_KEY_FIELDS = {"customer": "contact_id", "supplier": "contact_id", "employee": "member_id"}

DAILY_TOTAL_DAY_COUNT = 7
DAILY_AMOUNT_NAMES = {OrderKind.SALE: "sales_amount", OrderKind.PURCHASE: "purchases_amount"}


def get_sales_report(member: Member, *, date_range: DateRange, group_by: str) -> Report:
    build_sources = partial(_build_sources, OrderKind.SALE)
    return build_grouped_report(member, date_range, group_by, build_sources, ["amount"])


def get_purchases_report(member: Member, *, date_range: DateRange, group_by: str) -> Report:
    build_sources = partial(_build_sources, OrderKind.PURCHASE)
    return build_grouped_report(member, date_range, group_by, build_sources, ["amount"])


def get_daily_totals(member: Member) -> list[Row]:
    """Return a row per day, ending today, with a total per order kind that member manages."""
    today = member.company.get_today()
    date_range = DateRange(today - (DAILY_TOTAL_DAY_COUNT - 1) * ONE_DAY, today)
    rows: list[Row] = [{"date": date} for date in date_range.list_dates()]
    for kind, amount_name in DAILY_AMOUNT_NAMES.items():
        if get_order_permission(kind) in member.permissions:
            figures_by_date = sum_by_key(_build_sources(kind, member, date_range, "day"))
            for row in rows:
                row[amount_name] = figures_by_date.get(row["date"], {}).get("amount", ZERO_MONEY)
    return rows


def _build_sources(
    kind: OrderKind, member: Member, date_range: DateRange, group_by: str
) -> list[FigureSource]:
    orders = get_company_records(Order, member).filter(
        kind=kind, status__in=BILLED_STATUSES, date__range=date_range
    )
    adjustments = get_company_records(OrderEvent, member).filter(
        type__in=ADJUSTMENT_EVENT_TYPES,
        date__range=date_range,
        order_kind=kind,
        order__status__in=BILLED_STATUSES,
    )
    if group_by == "product":
        return [
            FigureSource(
                OrderLine.objects.filter(order__in=orders),
                "product_id",
                {"amount": Sum("amount"), "qty": Sum("qty")},
            ),
            FigureSource(
                OrderEventLine.objects.filter(event__in=adjustments),
                "product_id",
                {"amount": Sum("adjustment_amount"), "qty": -Sum("qty")},
            ),
        ]
    key_field = ORDER_KEY_FIELDS.get(group_by)
    adjustment_key_field = f"order__{key_field}" if key_field else "date"
    return [
        FigureSource(orders, key_field or "date", {"amount": Sum("total")}),
        FigureSource(adjustments, adjustment_key_field, {"amount": Sum("adjustment_amount")}),
    ]
