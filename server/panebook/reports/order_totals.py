"""Sales and purchase totals: billed orders by their date, and adjustments by their own dates."""

import datetime
from collections import defaultdict
from decimal import Decimal
from functools import partial

from django.db.models import QuerySet, Sum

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
from panebook.reports.figures import FigureSource, Report, Row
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
    kinds_by_name = {
        amount_name: kind
        for kind, amount_name in DAILY_AMOUNT_NAMES.items()
        if get_order_permission(kind) in member.permissions
    }
    # Every sync calls this, so both kinds share the queries.
    orders, adjustments = _get_billed_records(member, date_range, list(kinds_by_name.values()))
    amounts: defaultdict[tuple[str, datetime.date], Decimal] = defaultdict(lambda: ZERO_MONEY)
    for kind, date, amount in [
        *orders.values_list("kind", "date").annotate(Sum("total")),
        *adjustments.values_list("order_kind", "date").annotate(Sum("adjustment_amount")),
    ]:
        amounts[kind, date] += amount
    return [
        {"date": date, **{name: amounts[kind, date] for name, kind in kinds_by_name.items()}}
        for date in date_range.list_dates()
    ]


def _get_billed_records(
    member: Member, date_range: DateRange, kinds: list[OrderKind]
) -> tuple[QuerySet[Order], QuerySet[OrderEvent]]:
    """Return the orders and the adjustments that count in date_range."""
    orders = get_company_records(Order, member).filter(
        kind__in=kinds, status__in=BILLED_STATUSES, date__range=date_range
    )
    adjustments = get_company_records(OrderEvent, member).filter(
        type__in=ADJUSTMENT_EVENT_TYPES,
        date__range=date_range,
        order_kind__in=kinds,
        order__status__in=BILLED_STATUSES,
    )
    return orders, adjustments


def _build_sources(
    kind: OrderKind, member: Member, date_range: DateRange, group_by: str
) -> list[FigureSource]:
    orders, adjustments = _get_billed_records(member, date_range, [kind])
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
