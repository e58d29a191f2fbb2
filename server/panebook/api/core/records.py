"""Record output.

A RecordSerializer declares a record's fields for the OpenAPI schema and for the response. Rows are
read with values_list(), which is several times faster than running DRF's fields on instances.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from django.db.models import Model, QuerySet
from rest_framework import serializers

from panebook.api.core.json import JsonObject
from panebook.api.core.rows import fetch_json_rows
from panebook.api.core.serializers import CamelCaseSerializer
from panebook.common.lookups import match_ids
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
    layout = _get_layout(serializer_class, member.role)
    rows = fetch_json_rows(records.values_list(*layout.columns.values()))
    return _build_objects(layout, records.model, rows, member)


def serialize_record(
    serializer_class: type[RecordSerializer], record: Model, member: Member
) -> JsonObject:
    """Return the stored state of record."""
    records = type(record)._default_manager.filter(pk=record.pk)
    return serialize_records(serializer_class, records, member)[0]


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


def _build_objects(
    layout: RecordLayout, model: type[Model], rows: Iterable[Sequence[Any]], member: Member
) -> list[JsonObject]:
    json_objects = [dict(zip(layout.columns, row, strict=True)) for row in rows]
    if json_objects:
        for relation_name, serializer_class in layout.nested_serializers.items():
            _embed_children(json_objects, model, relation_name, serializer_class, member)
    return json_objects


def _embed_children(
    parents: list[JsonObject],
    parent_model: type[Model],
    relation_name: str,
    serializer_class: type[RecordSerializer],
    member: Member,
) -> None:
    foreign_key = getattr(parent_model, relation_name).field
    parent_ids = [parent["id"] for parent in parents]
    children = foreign_key.model.objects.filter(match_ids(foreign_key.attname, parent_ids))
    layout = _get_layout(serializer_class, member.role)
    columns = [foreign_key.attname, *layout.columns.values()]
    rows = fetch_json_rows(filter_visible_records(children, member).values_list(*columns))
    child_objects = _build_objects(layout, foreign_key.model, (row[1:] for row in rows), member)
    children_by_parent_id = defaultdict(list)
    for row, child_object in zip(rows, child_objects, strict=True):
        children_by_parent_id[row[0]].append(child_object)
    for parent in parents:
        parent[relation_name] = children_by_parent_id[parent["id"]]
