"""Sales and purchase totals: billed orders by their date, and adjustments by their own dates."""

import datetime
from collections import defaultdict
from decimal import Decimal
from functools import cache, partial
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, Sum

from panebook.common.decimals import ZERO_MONEY
from panebook.common.queries import CompiledQuery, Parameter
from panebook.companies.models import Member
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
from panebook.reports.figures import FigureSource, Report, Row
from panebook.reports.grouping import build_grouped_report
from panebook.reports.periods import ONE_DAY, DateRange

# By group_by. An adjustment counts for its order's contact and author.
ORDER_KEY_FIELDS = {"customer": "contact_id", "supplier": "contact_id", "employee": "member_id"}

DAILY_TOTAL_DAY_COUNT = 7
DAILY_AMOUNT_NAMES = {OrderKind.SALE: "sales_amount", OrderKind.PURCHASE: "purchases_amount"}

# By order kind and date.
DailyAmounts = dict[tuple[str, datetime.date], Decimal]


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
    kinds_by_name = {
        amount_name: kind
        for kind, amount_name in DAILY_AMOUNT_NAMES.items()
        if get_order_permission(kind) in member.permissions
    }
    amounts = _sum_daily_amounts(member.company_id, date_range) if kinds_by_name else {}
    return [
        {"date": date, **{name: amounts[kind, date] for name, kind in kinds_by_name.items()}}
        for date in date_range.list_dates()
    ]


def _sum_daily_amounts(company_id: UUID, date_range: DateRange) -> DailyAmounts:
    amounts: DailyAmounts = defaultdict(lambda: ZERO_MONEY)
    for query in _get_daily_amount_queries():
        for kind, date, amount in query.fetch_rows(company_id=company_id, **date_range._asdict()):
            amounts[kind, date] += amount
    return amounts


@cache
def _get_daily_amount_queries() -> list[CompiledQuery[Any]]:
    """Every sync runs these."""
    date_range = (Parameter("start_date"), Parameter("end_date"))
    orders, adjustments = _get_billed_records(Parameter("company_id"), date_range, list(OrderKind))
    return [
        CompiledQuery(orders.values_list("kind", "date").annotate(Sum("total"))),
        CompiledQuery(
            adjustments.values_list("order_kind", "date").annotate(Sum("adjustment_amount"))
        ),
    ]


def _get_billed_records(
    company_id: UUID | Parameter,
    date_range: DateRange | tuple[Parameter, Parameter],
    kinds: list[OrderKind],
) -> tuple[QuerySet[Order], QuerySet[OrderEvent]]:
    """Return the orders and the adjustments that count in date_range."""
    conditions = {"company": company_id, "date__range": date_range}
    orders = Order.objects.filter(kind__in=kinds, status__in=BILLED_STATUSES, **conditions)
    adjustments = OrderEvent.objects.filter(
        type__in=ADJUSTMENT_EVENT_TYPES,
        order_kind__in=kinds,
        order__status__in=BILLED_STATUSES,
        **conditions,
    )
    return orders, adjustments


def _build_sources(
    kind: OrderKind, member: Member, date_range: DateRange, group_by: str
) -> list[FigureSource]:
    orders, adjustments = _get_billed_records(member.company_id, date_range, [kind])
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
