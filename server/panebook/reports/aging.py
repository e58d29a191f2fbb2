"""Receivables by age. A customer's row sums to their balance, so the total is Home's receivables.

An order ages from its date, and an opening balance from the day its customer was added. Credit that
is not applied yet offsets the oldest debt.
"""

import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.db.models import Q, Sum
from django.db.models.functions import TruncDate

from panebook.common.decimals import ZERO_MONEY
from panebook.companies.models import Member
from panebook.companies.selectors import get_visible_records
from panebook.contacts.models import Contact, ContactKind
from panebook.orders.models import BILLED_STATUSES, Order, OrderKind
from panebook.reports.figures import (
    Figures,
    FigureSource,
    Report,
    sort_largest_first,
    sum_by_key,
    sum_figures,
)
from panebook.reports.periods import ONE_DAY, DateRange


def get_receivables_aging(member: Member) -> Report:
    buckets = _get_buckets(member.company.get_today())
    unpaid_orders = get_visible_records(Order, member).filter(
        kind=OrderKind.SALE, status__in=BILLED_STATUSES, outstanding_amount__gt=0
    )
    aggregates = {
        name: Sum("outstanding_amount", filter=Q(date__range=date_range), default=ZERO_MONEY)
        for name, date_range in buckets.items()
    }
    debts_by_customer_id = sum_by_key([FigureSource(unpaid_orders, "contact_id", aggregates)])
    customers = (
        get_visible_records(Contact, member)
        .filter(kind=ContactKind.CUSTOMER, balance__gt=0)
        .annotate(date=TruncDate("created_at", tzinfo=ZoneInfo(member.company.time_zone)))
        .values("id", "name", "date", "balance", "opening_outstanding_amount", "available_credit")
    )

    rows = []
    for customer in customers:
        debts = debts_by_customer_id.get(customer["id"]) or dict.fromkeys(buckets, ZERO_MONEY)
        opening_bucket_name = _find_bucket_name(buckets, customer["date"])
        debts[opening_bucket_name] += customer["opening_outstanding_amount"]
        _offset_oldest_first(debts, customer["available_credit"])
        rows.append(
            {
                "key": customer["id"],
                "label": customer["name"],
                "amount": customer["balance"],
                **debts,
            }
        )
    return {
        "rows": sort_largest_first(rows, "amount"),
        "totals": sum_figures(rows, ["amount", *buckets]),
    }


def _get_buckets(today: datetime.date) -> dict[str, DateRange]:
    """Return the debt dates of each figure, newest first."""
    return {
        "days_0_to_30": DateRange(today - 30 * ONE_DAY, datetime.date.max),
        "days_31_to_60": DateRange(today - 60 * ONE_DAY, today - 31 * ONE_DAY),
        "days_61_to_90": DateRange(today - 90 * ONE_DAY, today - 61 * ONE_DAY),
        "days_over_90": DateRange(datetime.date.min, today - 91 * ONE_DAY),
    }


def _find_bucket_name(buckets: dict[str, DateRange], date: datetime.date) -> str:
    return next(name for name, date_range in buckets.items() if date >= date_range.start_date)


def _offset_oldest_first(debts: Figures, credit: Decimal) -> None:
    for name in reversed(debts):
        offset_amount = min(credit, debts[name])
        debts[name] -= offset_amount
        credit -= offset_amount
