"""From gross profit down to the result of a period. Each amount is its signed effect on the result.

- A count gain adds, so that a wrong count and its recount cancel out.
- A scan stock-out subtracts its cost: the goods are gone and no order brought revenue for them.
- A scan stock-in and a cost correction set what the stock on hand is worth. They reach the result
  only when that stock is sold or lost, so they are listed as excluded rows.
"""

from collections.abc import Mapping
from decimal import Decimal

from django.db.models import F, Q, Sum
from django.utils.translation import gettext_lazy as _

from panebook.common.decimals import ZERO_MONEY
from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.finance.models import EntryType, FinanceEntry
from panebook.orders.models import HAS_DISCOUNT, OrderEvent, OrderEventType, OrderKind
from panebook.reports.figures import Figures, Report, Row, sum_by_key, sum_figures
from panebook.reports.gross_profit import build_gross_profit_sources
from panebook.reports.losses import IS_LOSS
from panebook.reports.periods import DateRange
from panebook.stock.models import IS_OUTSIDE_GROSS_PROFIT, SourceType, StockMovement

RESULT_LABELS = {
    "gross_profit": _("Gross profit"),
    "losses": _("Breakage and count losses"),
    "count_gains": _("Count gains"),
    "scan_stock_outs": _("Scanned out without an order"),
    "round_offs_given": _("Round-offs given"),
    "round_offs_received": _("Round-offs received"),
    "cost_variance": _("Cost variance"),
    "other_income": _("Other income"),
    "expenses": _("Expenses"),
}
EXCLUDED_LABELS = {
    "scan_stock_ins": _("Scanned in without an order"),
    "cost_corrections": _("Cost corrections"),
}

IS_SCAN = Q(source_type=SourceType.SCAN)
# A reversal counts with the movement that it undoes.
IS_STOCK_OUT = Q(qty__lt=0, reverses__isnull=True) | Q(qty__gt=0, reverses__isnull=False)
# A stock-in's reversal can leave at average cost; with its variance, it cancels the stock-in.
BOOKED_AMOUNT = F("cost_amount") + F("variance_amount")
IS_PURCHASE = Q(order_kind=OrderKind.PURCHASE)
IS_PRICE_ADJUSTMENT = Q(type=OrderEventType.PRICE_ADJUSTMENT)


def get_profit_summary(member: Member, *, date_range: DateRange) -> Report:
    amounts = _sum_amounts(member, date_range)
    previous_range = date_range.get_previous()
    previous_amounts = _sum_amounts(member, previous_range)
    rows = _build_rows(RESULT_LABELS, amounts)
    return {
        "rows": rows,
        "totals": sum_figures(rows, ["amount"]),
        "previous_range": previous_range._asdict(),
        "previous_totals": sum_figures(_build_rows(RESULT_LABELS, previous_amounts), ["amount"]),
        "excluded_rows": _build_rows(EXCLUDED_LABELS, amounts),
    }


def _build_rows(labels: Mapping[str, object], amounts: Figures) -> list[Row]:
    return [{"key": key, "label": str(labels[key]), "amount": amounts[key]} for key in labels]


def _sum_amounts(member: Member, date_range: DateRange) -> Figures:
    daily_profits = sum_by_key(build_gross_profit_sources(member, date_range, "day"))
    amounts = sum_figures(daily_profits.values(), ["gross_profit"])
    for sum_table in (_sum_movements, _sum_order_events, _sum_finance_entries):
        for key, amount in sum_table(member, date_range).items():
            amounts[key] = amounts.get(key, ZERO_MONEY) + (amount or ZERO_MONEY)
    return amounts


def _sum_movements(member: Member, date_range: DateRange) -> dict[str, Decimal | None]:
    movements = get_company_records(StockMovement, member)
    return movements.filter(IS_OUTSIDE_GROSS_PROFIT, date__range=date_range).aggregate(
        losses=Sum("cost_amount", filter=IS_LOSS),
        count_gains=Sum("cost_amount", filter=Q(source_type=SourceType.COUNT, qty__gt=0)),
        scan_stock_outs=Sum("cost_amount", filter=IS_SCAN & IS_STOCK_OUT),
        scan_stock_ins=Sum(BOOKED_AMOUNT, filter=IS_SCAN & ~IS_STOCK_OUT),
        cost_corrections=Sum("cost_amount", filter=Q(source_type=SourceType.REVALUATION)),
        cost_variance=-Sum("variance_amount"),
    )


def _sum_order_events(member: Member, date_range: DateRange) -> dict[str, Decimal | None]:
    events = get_company_records(OrderEvent, member).filter(date__range=date_range)
    return events.filter(IS_PRICE_ADJUSTMENT | HAS_DISCOUNT).aggregate(
        round_offs_given=-Sum("discount_amount", filter=~IS_PURCHASE),
        round_offs_received=Sum("discount_amount", filter=IS_PURCHASE),
        cost_variance=-Sum("adjustment_amount", filter=IS_PURCHASE & IS_PRICE_ADJUSTMENT),
    )


def _sum_finance_entries(member: Member, date_range: DateRange) -> dict[str, Decimal | None]:
    entries = get_company_records(FinanceEntry, member)
    return entries.filter(is_void=False, date__range=date_range).aggregate(
        round_offs_given=-Sum("opening_discount_amount", filter=Q(type=EntryType.RECEIPT)),
        round_offs_received=Sum("opening_discount_amount", filter=Q(type=EntryType.PAYMENT)),
        other_income=Sum("amount", filter=Q(type=EntryType.INCOME)),
        expenses=-Sum("amount", filter=Q(type=EntryType.EXPENSE)),
    )
