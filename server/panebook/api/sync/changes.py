"""Selects the records of a sync response: a delta, or a bounded snapshot."""

from datetime import datetime
from functools import cache
from typing import Any

import orjson
from django.db import connection
from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework import serializers

from panebook.api.contacts import ContactSerializer
from panebook.api.core.json import JsonObject, encode_json
from panebook.api.core.lists import NEWEST_FIRST
from panebook.api.core.records import (
    RecordSerializer,
    compile_record_query,
    serialize_records,
    serialize_rows,
)
from panebook.api.core.rows import fetch_json_rows
from panebook.api.finance import FinanceEntrySerializer
from panebook.api.members import MemberSerializer
from panebook.api.orders.records import OrderSerializer
from panebook.api.products import ProductSerializer
from panebook.api.stock.serializers import MovementSerializer, StockLevelSerializer
from panebook.api.warehouses import WarehouseSerializer
from panebook.common.queries import CompiledQuery, Parameter
from panebook.companies.models import CompanyRecord, Member, Tombstone, Warehouse
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_role_records, get_visible_records
from panebook.contacts.models import Contact
from panebook.finance.models import FinanceEntry
from panebook.orders.models import IS_OPEN, IS_UNFINISHED, Order
from panebook.products.models import Product
from panebook.stock.models import StockLevel, StockMovement

SNAPSHOT_HISTORY_COUNT = 500
MAX_DELTA_ROW_COUNT = 2000
# Adjacent records that resemble each other compress better.
SNAPSHOT_ORDERINGS: dict[type[CompanyRecord], str] = {Product: "name", StockLevel: "product_id"}


class DeletedRecordSerializer(RecordSerializer):
    type = serializers.ChoiceField(
        ["warehouse", "product", "contact", "order"], source="record_type"
    )
    id = serializers.UUIDField(source="record_id")

    class Meta:
        model = Tombstone
        fields = ["type", "id"]


# By the key in the response.
COLLECTIONS: dict[str, tuple[type[CompanyRecord], type[RecordSerializer]]] = {
    "members": (Member, MemberSerializer),
    "warehouses": (Warehouse, WarehouseSerializer),
    "products": (Product, ProductSerializer),
    "stockLevels": (StockLevel, StockLevelSerializer),
    "contacts": (Contact, ContactSerializer),
    "orders": (Order, OrderSerializer),
    "movements": (StockMovement, MovementSerializer),
    "financeEntries": (FinanceEntry, FinanceEntrySerializer),
    "deletedRecords": (Tombstone, DeletedRecordSerializer),
}
CHANGED_COLLECTIONS_SQL = " UNION ALL ".join(
    f"SELECT '{name}' FROM {model._meta.db_table}"
    " WHERE company_id = %(company_id)s HAVING max(sync_timestamp) > %(since)s"
    for name, (model, _) in COLLECTIONS.items()
)
SINCE_FILTER = filters.IsoDateTimeFilter("sync_timestamp", "gt")


def read_changes(member: Member, since: datetime | None) -> JsonObject:
    """Return isSnapshot and every collection."""
    delta = _read_delta(member, since) if since and _is_cursor_usable(member, since) else None
    if delta is not None:
        return {"isSnapshot": False, **delta}
    snapshot = {name: _encode_snapshot_collection(name, member) for name in COLLECTIONS}
    return {"isSnapshot": True, **snapshot}


def _is_cursor_usable(member: Member, since: datetime) -> bool:
    if member.snapshot_required_at and since < member.snapshot_required_at:
        return False
    # A later cursor was issued by a database that has since been restored from a backup.
    return since <= member.company.sync_timestamp


def _read_delta(member: Member, since: datetime) -> JsonObject | None:
    """Return the records changed after since, or None if a collection has too many."""
    delta: JsonObject = {name: [] for name in COLLECTIONS}
    for name in _find_changed_collections(member, since):
        query = _get_delta_query(name, member.role)
        rows = fetch_json_rows(query, company_id=member.company_id, since=since)
        if len(rows) > MAX_DELTA_ROW_COUNT:
            return None
        _, serializer_class = COLLECTIONS[name]
        delta[name] = serialize_rows(serializer_class, rows, member)
    return delta


@cache
def _get_delta_query(name: str, role: str) -> CompiledQuery[Any]:
    model, serializer_class = COLLECTIONS[name]
    records = SINCE_FILTER.filter(get_role_records(model, role), Parameter("since"))
    return compile_record_query(serializer_class, records[: MAX_DELTA_ROW_COUNT + 1], role)


def _find_changed_collections(member: Member, since: datetime) -> list[str]:
    """Most writes change two or three collections, so this saves the queries of the others."""
    if since == member.company.sync_timestamp:
        return []
    with connection.cursor() as cursor:
        cursor.execute(CHANGED_COLLECTIONS_SQL, {"company_id": member.company_id, "since": since})
        return [name for (name,) in cursor]


def _encode_snapshot_collection(name: str, member: Member) -> orjson.Fragment:
    """Encoding one collection at a time frees its objects, which are far larger than its JSON."""
    model, serializer_class = COLLECTIONS[name]
    records = serialize_records(serializer_class, _get_snapshot_records(model, member), member)
    return orjson.Fragment(encode_json(records))


def _get_snapshot_records(model: type[CompanyRecord], member: Member) -> QuerySet[Any]:
    records = get_visible_records(model, member)
    if model is Tombstone:
        return records.none()
    if model in (StockMovement, FinanceEntry):
        return records.order_by(NEWEST_FIRST)[:SNAPSHOT_HISTORY_COUNT]
    if model is Order:
        is_open = IS_OPEN if Permission.VIEW_PRICES in member.permissions else IS_UNFINISHED
        order_ids = records.values("id")
        latest_ids = order_ids.exclude(is_open).order_by(NEWEST_FIRST)[:SNAPSHOT_HISTORY_COUNT]
        records = records.filter(id__in=order_ids.filter(is_open).union(latest_ids, all=True))
    return records.order_by(SNAPSHOT_ORDERINGS.get(model, "created_at"))
