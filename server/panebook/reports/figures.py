"""The shape that every report has, and the grouped sums that fill it."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NotRequired, TypedDict

from django.db.models import Expression, QuerySet

from panebook.common.decimals import ZERO_MONEY

# Sums by figure name.
Figures = dict[str, Decimal]
# "key", "label", the report's figures, and any details of what the row groups.
Row = dict[str, Any]


class Report(TypedDict):
    rows: list[Row]
    totals: dict[str, Any]
    previous_range: NotRequired[dict[str, Any]]
    previous_totals: NotRequired[dict[str, Any]]
    # Rows that are listed for information and are no part of totals.
    excluded_rows: NotRequired[list[Row]]


@dataclass(frozen=True)
class FigureSource:
    """One GROUP BY query: the aggregates of records per value of key_field, by figure name."""

    records: QuerySet[Any]
    key_field: str
    aggregates: Mapping[str, Expression]


def sum_by_key(sources: Iterable[FigureSource]) -> dict[Any, Figures]:
    """Run one query per source and add up the figures of equal keys."""
    figures_by_key: defaultdict[Any, Figures] = defaultdict(dict)
    for source in sources:
        # An annotation cannot have the name of a model field, such as amount.
        annotations = {f"{name}_sum": value for name, value in source.aggregates.items()}
        groups = source.records.order_by().values_list(source.key_field).annotate(**annotations)
        for key, *values in groups:
            figures = figures_by_key[key]
            for name, value in zip(source.aggregates, values, strict=True):
                figures[name] = figures.get(name, ZERO_MONEY) + value
    return dict(figures_by_key)


def sum_figures(rows: Iterable[Row], figure_names: Sequence[str]) -> Figures:
    totals = dict.fromkeys(figure_names, ZERO_MONEY)
    for row in rows:
        for name in figure_names:
            totals[name] += row[name]
    return totals


def sort_largest_first(rows: Iterable[Row], figure_name: str) -> list[Row]:
    return sorted(rows, key=lambda row: (-row[figure_name], row["label"]))
