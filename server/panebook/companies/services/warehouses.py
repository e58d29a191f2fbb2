from datetime import datetime
from typing import Any

from panebook.companies.errors import (
    DuplicateWarehouseNameError,
    LastWarehouseError,
    RecordHasOpenOrdersError,
    RecordHasStockError,
)
from panebook.companies.master_records import (
    advance_updated_at,
    cap_updated_at,
    delete_or_archive_record,
)
from panebook.companies.models import UNFINISHED_ORDER_STATUSES, Warehouse
from panebook.companies.records import assign_fields, save_record
from panebook.companies.selectors import get_company_records
from panebook.companies.writes import WriteContext


def create_warehouse(
    write_context: WriteContext, *, updated_at: datetime | None = None, **values: Any
) -> Warehouse:
    warehouse = Warehouse(updated_at=cap_updated_at(write_context, updated_at), **values)
    _save_warehouse(write_context, warehouse)
    return warehouse


def update_warehouse(
    write_context: WriteContext,
    warehouse: Warehouse,
    *,
    updated_at: datetime | None = None,
    **changes: Any,
) -> Warehouse:
    if not advance_updated_at(write_context, warehouse, updated_at):
        return warehouse
    if changes.get("archived"):
        _check_archivable(write_context, warehouse)
    assign_fields(warehouse, changes)
    _save_warehouse(write_context, warehouse)
    return warehouse


def remove_warehouse(write_context: WriteContext, warehouse: Warehouse) -> bool:
    """Return True if warehouse was deleted, and False if it was archived."""
    _check_archivable(write_context, warehouse)
    return delete_or_archive_record(write_context, warehouse)


def _save_warehouse(write_context: WriteContext, warehouse: Warehouse) -> None:
    other_warehouses = get_company_records(Warehouse, write_context.member).exclude(id=warehouse.id)
    if other_warehouses.filter(name__iexact=warehouse.name).exists():
        raise DuplicateWarehouseNameError
    save_record(write_context, warehouse)


def _check_archivable(write_context: WriteContext, warehouse: Warehouse) -> None:
    active_warehouses = get_company_records(Warehouse, write_context.member).filter(archived=False)
    if not active_warehouses.exclude(id=warehouse.id).exists():
        raise LastWarehouseError
    if warehouse.stock_levels.filter(qty__gt=0).exists():
        raise RecordHasStockError(name=warehouse.name)
    if warehouse.orders.filter(status__in=UNFINISHED_ORDER_STATUSES).exists():
        raise RecordHasOpenOrdersError(name=warehouse.name)
