"""Revenue and cost of what was shipped, with each correction on its own date."""

from decimal import ROUND_HALF_UP, Decimal

from django.db.models import Case, F, Q, Sum, When

from panebook.companies.models import Member
from panebook.orders.models import OrderEvent, OrderEventLine, OrderEventType, OrderKind
from panebook.reports.figures import FigureSource, Report, Row
from panebook.reports.grouping import build_grouped_report
from panebook.reports.periods import DateRange

# Events of these types carry a delivered_amount.
DELIVERY_EVENT_TYPES = [
    OrderEventType.FULFILLMENT,
    OrderEventType.REVERSAL,
    OrderEventType.RETURN,
    OrderEventType.PRICE_ADJUSTMENT,
]
PERCENT_STEP = Decimal("0.1")
# OrderEvent and OrderEventLine both have these columns.
AGGREGATES = {
    "gross_profit": Sum("delivered_amount") - Sum("cost_amount"),
    "revenue": Sum("delivered_amount"),
    "cost": Sum("cost_amount"),
}


def get_gross_profit_report(member: Member, *, date_range: DateRange, group_by: str) -> Report:
    report = build_grouped_report(
        member, date_range, group_by, build_gross_profit_sources, list(AGGREGATES)
    )
    for figures in [*report["rows"], report["totals"], report["previous_totals"]]:
        figures["margin_percent"] = _calculate_margin_percent(figures)
    return report


def build_gross_profit_sources(
    member: Member, date_range: DateRange, group_by: str
) -> list[FigureSource]:
    conditions = {
        "company_id": member.company_id,
        "type__in": DELIVERY_EVENT_TYPES,
        "date__range": date_range,
        "order_kind": OrderKind.SALE,
    }
    if group_by == "product":
        is_shipment = Q(event__type=OrderEventType.FULFILLMENT)
        net_qty = Sum(Case(When(is_shipment, then="qty"), default=-F("qty")))
        event_conditions = {f"event__{lookup}": value for lookup, value in conditions.items()}
        event_lines = OrderEventLine.objects.filter(**event_conditions)
        return [FigureSource(event_lines, "product_id", {**AGGREGATES, "qty": net_qty})]
    key_field = "order__contact_id" if group_by == "customer" else "date"
    return [FigureSource(OrderEvent.objects.filter(**conditions), key_field, AGGREGATES)]


def _calculate_margin_percent(figures: Row) -> Decimal | None:
    if figures["revenue"] <= 0:
        return None
    margin_percent: Decimal = figures["gross_profit"] * 100 / figures["revenue"]
    # Adding zero turns -0.0 into 0.0.
    return margin_percent.quantize(PERCENT_STEP, ROUND_HALF_UP) + 0
