"""Summaries of a table and a plan, in the JSON form in which an ImportJob stores them."""

from collections.abc import Sequence
from dataclasses import asdict
from decimal import Decimal
from typing import Any

from panebook.common.decimals import round_money, sum_decimals
from panebook.common.limits import MAX_PAGE_SIZE
from panebook.imports.columns import LABELS
from panebook.imports.models import ImportJob, RowOutcome
from panebook.imports.planning.plan import Plan, PlannedRow
from panebook.imports.planning.products import PRICE_KEYS
from panebook.imports.reading.table import Table
from panebook.products.models import Unit

Summary = dict[str, Any]

EMPTY_TABLE_SUMMARY: Summary = {
    "row_count": 0,
    "sheet_name": None,
    "ignored_sheet_names": [],
    "skipped_row_numbers": [],
    "columns": [],
}


def build_review(job: ImportJob) -> Summary:
    """Return both summaries of job, with each error's column named as the file names it."""
    review = EMPTY_TABLE_SUMMARY | summarize_plan(Plan()) | job.table_summary | job.plan_summary
    headers = {column["key"]: column["name"] for column in review["columns"] if column["key"]}

    def get_column_name(key: str | None) -> str | None:
        # A price unit usually has no column of its own.
        return key and str(headers.get(key) or headers.get(key.removesuffix("_unit"), LABELS[key]))

    review["errors"] = [
        error | {"column_name": get_column_name(error["column_key"])} for error in review["errors"]
    ]
    return review


def summarize_table(table: Table) -> Summary:
    return {
        "row_count": len(table.rows),
        "sheet_name": table.sheet.name,
        "ignored_sheet_names": table.ignored_sheet_names,
        "skipped_row_numbers": table.skipped_row_numbers,
        "columns": [
            {"name": cell.text, "key": cell.column and cell.column.key}
            for cell in table.header.cells
            if cell.text
        ],
    }


def summarize_plan(plan: Plan) -> Summary:
    """The counts cover every row. The lists hold the first MAX_PAGE_SIZE entries of each kind."""
    rows_by_outcome: dict[RowOutcome, list[PlannedRow]] = {outcome: [] for outcome in RowOutcome}
    for row in plan.rows:
        rows_by_outcome[row.outcome].append(row)
    return {
        "row_counts": {
            **{outcome.value: len(rows) for outcome, rows in rows_by_outcome.items()},
            "invalid": len({error.row_number for error in plan.errors if error.row_number}),
        },
        "preview_rows": [
            _summarize_row(row) for rows in rows_by_outcome.values() for row in rows[:MAX_PAGE_SIZE]
        ],
        "errors": [asdict(error) for error in plan.errors[:MAX_PAGE_SIZE]],
        "prices": [
            _summarize_price(key, plan.price_units[key])
            for key in PRICE_KEYS
            if key in plan.price_units
        ],
        "opening_stock": _summarize_opening_stock(plan.rows),
        "opening_balance_total": _sum_money(
            [vars(row.record).get("opening_balance") for row in plan.rows]
        ),
        "overwrite_keys": list_overwrite_keys(plan),
    }


def list_overwrite_keys(plan: Plan) -> list[str]:
    """Return one key for each stored value that plan replaces."""
    return [f"{row.row_number}.{name}" for row in plan.rows for name in row.replaced_values]


def _summarize_row(row: PlannedRow) -> Summary:
    values = {name: value for name, value in vars(row.record).items() if name in LABELS}
    return {
        "row_number": row.row_number,
        "outcome": row.outcome.value,
        **_encode_decimals(values),
        "opening_qty": row.opening_stock and str(row.opening_stock.qty),
        "replaced_values": _encode_decimals(row.replaced_values),
    }


def _summarize_price(key: str, units: set[str]) -> Summary:
    """units is empty if only products stocked in m² have this price."""
    unit = "mixed" if len(units) > 1 else next(iter(units), Unit.M2)
    return {"key": key, "unit": unit, "is_changeable": len(units) == 1}


def _summarize_opening_stock(rows: Sequence[PlannedRow]) -> Summary:
    requests = [row.opening_stock for row in rows if row.opening_stock]
    return {
        "product_count": len(requests),
        "stock_value": _sum_money([request.booked_amount for request in requests]),
        "skipped_count": sum(row.is_stock_skipped for row in rows),
    }


def _sum_money(amounts: Sequence[Decimal | None]) -> str:
    return str(round_money(sum_decimals(filter(None, amounts))))


def _encode_decimals(values: dict[str, Any]) -> dict[str, Any]:
    return {
        name: str(value) if isinstance(value, Decimal) else value for name, value in values.items()
    }
