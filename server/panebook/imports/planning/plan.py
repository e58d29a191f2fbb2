"""What an import would do to the records. The review shows it, and the commit saves it."""

from collections.abc import Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from django.utils.translation import gettext as _

from panebook.common.errors import PanebookError
from panebook.companies.models import MasterRecord
from panebook.imports.errors import CellError, RowError
from panebook.imports.models import RowOutcome
from panebook.imports.reading.rows import Row
from panebook.stock.ledger import MovementRequest


@dataclass
class PlannedRow:
    row_number: int
    # Holds the row's values, unsaved.
    record: MasterRecord
    is_new: bool
    # The stored values that the row replaces, by field name.
    replaced_values: dict[str, Any]
    opening_stock: MovementRequest | None = None
    # The row has a quantity, which an earlier import or movement has already recorded.
    is_stock_skipped: bool = False

    @property
    def outcome(self) -> RowOutcome:
        if self.is_new:
            return RowOutcome.NEW
        is_changed = self.replaced_values or self.opening_stock
        return RowOutcome.UPDATED if is_changed else RowOutcome.UNCHANGED


@dataclass(frozen=True)
class Plan:
    rows: list[PlannedRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    # By the key of each price in the file: the units it has for products stocked in sheets.
    price_units: dict[str, set[str]] = field(default_factory=dict)


def plan_rows(rows: Sequence[Row], plan_row: Callable[[Row], PlannedRow]) -> Plan:
    """Call plan_row on each row whose cells are valid, and collect what it returns or raises."""
    plan = Plan()
    for row in rows:
        if row.errors:
            plan.errors.extend(RowError(row.row_number, *error) for error in row.errors)
            continue
        try:
            plan.rows.append(plan_row(row))
        except CellError as error:
            plan.errors.append(RowError(row.row_number, error.column_key, str(error)))
        except PanebookError as error:
            plan.errors.append(RowError(row.row_number, error.field_name or "name", error.message))
    return plan


def get_required_value(row: Row, column_key: str) -> Any:
    if column_key not in row.values:
        raise CellError(_("This cell cannot be empty."), column_key)
    return row.values[column_key]


def get_replaced_values(record: MasterRecord | None, values: Mapping[str, Any]) -> dict[str, Any]:
    stored_values = {name: getattr(record, name) for name in values} if record else {}
    return {name: value for name, value in stored_values.items() if value != values[name]}


class UniqueValues:
    """The identifying values of the rows planned so far."""

    def __init__(self) -> None:
        self._row_numbers: dict[tuple[str, Hashable], int] = {}

    def add_value(self, row: Row, column_key: str, value: Hashable) -> None:
        first_row_number = self._row_numbers.setdefault((column_key, value), row.row_number)
        if first_row_number != row.row_number:
            message = _("“%(text)s” is also in row %(row_number)s.")
            details = {"text": row.values[column_key], "row_number": first_row_number}
            raise CellError(message % details, column_key)
