"""Turns grouped sums into the labelled rows of a report over a date range."""

from collections.abc import Callable, Iterable, Sequence
from typing import Any

from django.db.models import F
from django.utils.translation import gettext_lazy as _

from panebook.companies.models import Member
from panebook.companies.selectors import get_visible_records
from panebook.contacts.models import Contact
from panebook.products.models import Product
from panebook.reports.figures import (
    Figures,
    FigureSource,
    Report,
    Row,
    sort_largest_first,
    sum_by_key,
    sum_figures,
)
from panebook.reports.periods import PERIOD_GROUPINGS, DateRange, split_into_periods
from panebook.stock.models import BreakageReason

COUNT_LOSS = "count_loss"
LOSS_REASONS = [*BreakageReason.choices, (COUNT_LOSS, _("Count loss"))]

# Takes the member, the date range and group_by. A period grouping's keys are dates.
SourceBuilder = Callable[[Member, DateRange, str], list[FigureSource]]


def build_grouped_report(
    member: Member,
    date_range: DateRange,
    group_by: str,
    build_sources: SourceBuilder,
    figure_names: Sequence[str],
) -> Report:
    """Return a report whose totals are figure_names. Rows other than periods sort by the first."""
    figures_by_key = sum_by_key(build_sources(member, date_range, group_by))
    previous_range = date_range.get_previous()
    previous_figures = sum_by_key(build_sources(member, previous_range, "day"))
    if group_by in PERIOD_GROUPINGS:
        rows = [
            _build_period_row(period, figures_by_key, figure_names)
            for period in split_into_periods(date_range, group_by)
        ]
    else:
        rows = sort_largest_first(_label_figures(member, group_by, figures_by_key), figure_names[0])
    return {
        "rows": rows,
        "totals": sum_figures(rows, figure_names),
        "previous_range": previous_range._asdict(),
        "previous_totals": sum_figures(previous_figures.values(), figure_names),
    }


def _build_period_row(
    period: DateRange, figures_by_date: dict[Any, Figures], figure_names: Sequence[str]
) -> Row:
    trade_dates = figures_by_date.keys() & period.list_dates()
    return {
        "key": str(period.start_date),
        "label": str(period),
        **period._asdict(),
        **sum_figures((figures_by_date[date] for date in trade_dates), figure_names),
    }


def _label_figures(member: Member, group_by: str, figures_by_key: dict[Any, Figures]) -> list[Row]:
    """Return a row per key, except where its records cancel out, as a reversal makes them."""
    return [
        heading | figures
        for heading in _get_row_headings(member, group_by)
        if (figures := figures_by_key.get(heading["key"])) and any(figures.values())
    ]


def _get_row_headings(member: Member, group_by: str) -> Iterable[Any]:
    """Return the key, label and details of every row that group_by can produce."""
    key_and_label = {"key": F("id"), "label": F("name")}
    match group_by:
        case "reason":
            return [{"key": key, "label": str(label)} for key, label in LOSS_REASONS]
        case "product":
            return get_visible_records(Product, member).values("sku", "unit", **key_and_label)
        case "employee":
            return get_visible_records(Member, member).values(**key_and_label)
        case contact_kind:
            contacts = get_visible_records(Contact, member).filter(kind=contact_kind)
            return contacts.values(**key_and_label)
