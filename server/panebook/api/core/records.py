"""Record output.

A RecordSerializer declares a record's fields for the OpenAPI schema and for the response. Rows are
read with values_list(), which is several times faster than running DRF's fields on instances.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import F, Model, QuerySet
from rest_framework import serializers

from panebook.api.core.json import JsonObject
from panebook.api.core.rows import fetch_json_rows
from panebook.api.core.serializers import CamelCaseSerializer
from panebook.common.lookups import IsAnyOf, format_id_array
from panebook.common.queries import CompiledQuery, Parameter
from panebook.companies.models import Member
from panebook.companies.roles import ROLE_PERMISSIONS
from panebook.companies.visibility import filter_visible_records, get_hidden_field_names


class RecordSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    # Meta.fields names columns, and reverse relations declared as nested RecordSerializers.

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        restricted_names = get_hidden_field_names(self.Meta.model, permissions=[])
        for json_name, field in fields.items():
            field.read_only = False
            field.required = (field.source or json_name) not in restricted_names
        return fields


@dataclass(frozen=True)
class RecordLayout:
    """The fields of a record that one role sees, by JSON name."""

    columns: dict[str, str]
    nested_serializers: dict[str, type[RecordSerializer]]


def serialize_records(
    serializer_class: type[RecordSerializer], records: QuerySet[Any], member: Member
) -> list[JsonObject]:
    """Return records with the fields that member sees, in one query per nesting level."""
    query = compile_record_query(serializer_class, records, member.role)
    return serialize_rows(serializer_class, fetch_json_rows(query), member)


def serialize_record(
    serializer_class: type[RecordSerializer], record: Model, member: Member
) -> JsonObject:
    """Return the stored state of record."""
    return _serialize_by_id(serializer_class, "id", [record.pk], member)[str(record.pk)][0]


def compile_record_query(
    serializer_class: type[RecordSerializer], records: QuerySet[Any], role: str
) -> CompiledQuery[Any]:
    """Select the columns of records that role sees."""
    return CompiledQuery(records.values_list(*_get_layout(serializer_class, role).columns.values()))


def serialize_rows(
    serializer_class: type[RecordSerializer], rows: Iterable[Sequence[Any]], member: Member
) -> list[JsonObject]:
    """rows come from the query of compile_record_query."""
    layout = _get_layout(serializer_class, member.role)
    json_objects = [dict(zip(layout.columns, row, strict=True)) for row in rows]
    if not json_objects:
        return []
    for relation_name, child_serializer_class in layout.nested_serializers.items():
        foreign_key = getattr(serializer_class.Meta.model, relation_name).field
        ids = [json_object["id"] for json_object in json_objects]
        children_by_id = _serialize_by_id(child_serializer_class, foreign_key.attname, ids, member)
        for json_object in json_objects:
            json_object[relation_name] = children_by_id.get(json_object["id"], [])
    return json_objects


@cache
def _get_layout(serializer_class: type[RecordSerializer], role: str) -> RecordLayout:
    serializer = serializer_class()
    hidden_names = get_hidden_field_names(serializer.Meta.model, ROLE_PERMISSIONS[role])
    layout = RecordLayout(columns={}, nested_serializers={})
    for json_name, field in serializer.fields.items():
        child = getattr(field, "child", None)
        if isinstance(child, RecordSerializer):
            layout.nested_serializers[json_name] = type(child)
        elif field.source not in hidden_names:
            layout.columns[json_name] = str(field.source)
    return layout


@cache
def _get_id_query(
    serializer_class: type[RecordSerializer], field_name: str, role: str
) -> CompiledQuery[Any]:
    """Its rows hold field_name, then the columns of the layout."""
    model: type[Model] = serializer_class.Meta.model
    records = model._default_manager.filter(IsAnyOf(F(field_name), Parameter("ids")))
    records = filter_visible_records(records, ROLE_PERMISSIONS[role])
    columns = _get_layout(serializer_class, role).columns.values()
    return CompiledQuery(records.values_list(field_name, *columns))


def _serialize_by_id(
    serializer_class: type[RecordSerializer],
    field_name: str,
    ids: Iterable[UUID | str],
    member: Member,
) -> dict[str, list[JsonObject]]:
    """Return the records whose field_name is in ids, grouped by that id."""
    query = _get_id_query(serializer_class, field_name, member.role)
    rows = fetch_json_rows(query, ids=format_id_array(ids))
    json_objects = serialize_rows(serializer_class, (row[1:] for row in rows), member)
    objects_by_id = defaultdict(list)
    for row, json_object in zip(rows, json_objects, strict=True):
        objects_by_id[row[0]].append(json_object)
    return objects_by_id
