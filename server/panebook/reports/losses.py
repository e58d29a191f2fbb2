"""Breakage and count losses, at cost. A loss is positive; a reversal subtracts on its own date."""

from django.db.models import Q, Sum, TextField, Value
from django.db.models.functions import Coalesce

from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.reports.figures import FigureSource, Report
from panebook.reports.grouping import COUNT_LOSS, build_grouped_report
from panebook.reports.periods import DateRange
from panebook.stock.models import SourceType, StockMovement

IS_LOSS = Q(source_type=SourceType.BREAKAGE) | Q(source_type=SourceType.COUNT, qty__lt=0)


def get_losses_report(member: Member, *, date_range: DateRange, group_by: str) -> Report:
    return build_grouped_report(member, date_range, group_by, _build_sources, ["amount"])


def _build_sources(member: Member, date_range: DateRange, group_by: str) -> list[FigureSource]:
    losses = get_company_records(StockMovement, member).filter(IS_LOSS, date__range=date_range)
    aggregates = {"amount": -Sum("cost_amount")}
    if group_by == "product":
        return [FigureSource(losses, "product_id", {**aggregates, "qty": -Sum("qty")})]
    if group_by == "reason":
        loss_reason = Coalesce("reason", Value(COUNT_LOSS), output_field=TextField())
        return [FigureSource(losses.annotate(loss_reason=loss_reason), "loss_reason", aggregates)]
    return [FigureSource(losses, "date", aggregates)]
