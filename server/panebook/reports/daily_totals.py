import datetime
from collections import defaultdict
from decimal import Decimal
from typing import Any

from django.db.models import Sum

from panebook.common.decimals import round_money
from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.orders.models import (
    ADJUSTMENT_EVENT_TYPES,
    BILLED_STATUSES,
    Order,
    OrderEvent,
    OrderKind,
)
from panebook.orders.selectors import get_order_permission

DAY_COUNT = 7
AMOUNT_NAMES = {OrderKind.SALE: "sales_amount", OrderKind.PURCHASE: "purchases_amount"}


def get_daily_totals(member: Member) -> list[dict[str, Any]]:
    """Return a row per day, ending today, with a total per order kind that member manages."""
    today = member.company.get_today()
    dates = [today - datetime.timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    kinds = [kind for kind in OrderKind if get_order_permission(kind) in member.permissions]
    order_totals = (
        get_company_records(Order, member)
        .filter(kind__in=kinds, status__in=BILLED_STATUSES, date__range=(dates[0], today))
        .values_list("kind", "date")
        .annotate(Sum("total"))
    )
    adjustment_totals = (
        get_company_records(OrderEvent, member)
        .filter(type__in=ADJUSTMENT_EVENT_TYPES, date__range=(dates[0], today))
        .filter(order__kind__in=kinds, order__status__in=BILLED_STATUSES)
        .values_list("order__kind", "date")
        .annotate(Sum("adjustment_amount"))
    )
    amounts: defaultdict[tuple[str, datetime.date], Decimal] = defaultdict(Decimal)
    for kind, date, amount in [*order_totals, *adjustment_totals]:
        amounts[kind, date] += amount
    return [
        {"date": date} | {AMOUNT_NAMES[kind]: round_money(amounts[kind, date]) for kind in kinds}
        for date in dates
    ]
