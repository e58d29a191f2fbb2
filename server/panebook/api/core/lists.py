"""Filtered, cursor-paged lists."""

from typing import Any

from django.db.models import Model, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.generics import ListAPIView
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response

from panebook.api.core.json import JsonObject
from panebook.api.core.records import RecordSerializer, serialize_records
from panebook.api.core.serializers import CamelCaseSerializer, validate_input
from panebook.api.core.views import COMPANY_ID_HEADER, get_request_member
from panebook.common.errors import InvalidInputError
from panebook.common.limits import MAX_PAGE_SIZE
from panebook.common.lookups import match_ids
from panebook.common.transactions import open_read_transaction
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_visible_records

NEWEST_FIRST = "-created_at"


class PageQuerySerializer(CamelCaseSerializer):
    page_size = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=50)


class RecordPagination(CursorPagination):
    ordering = NEWEST_FIRST
    page_size_query_param = "pageSize"

    def get_page_size(self, request: Request) -> int:
        return validate_input(PageQuerySerializer, request.query_params)["page_size"]

    def decode_cursor(self, request: Request) -> Cursor | None:
        try:
            return super().decode_cursor(request)
        except NotFound as error:
            raise InvalidInputError(field_name="cursor") from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: JsonObject) -> JsonObject:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {"type": "string", "format": "uri", "nullable": True},
            },
        }


class RecordFilter(filters.FilterSet):
    before = filters.IsoDateTimeFilter("created_at", "lt")


class MasterRecordFilter(RecordFilter):
    # BooleanFilter would ignore a value that it does not recognize, and list every record.
    archived = filters.CharFilter(method="filter_by_archived")

    @extend_schema_field(bool)
    def filter_by_archived(self, records: QuerySet[Any], name: str, value: str) -> QuerySet[Any]:
        return records.filter(archived=serializers.BooleanField().to_internal_value(value))


class RecordListView(ListAPIView):
    # Lists the records of serializer_class's model that the member sees, newest first.

    serializer_class: type[RecordSerializer]
    filterset_class: type[filters.FilterSet] = RecordFilter
    filter_backends = [filters.DjangoFilterBackend]
    pagination_class = RecordPagination
    # The member needs one of these, if any are given.
    list_permissions: tuple[Permission, ...] = ()

    def get_queryset(self) -> QuerySet[Any]:
        # drf-spectacular reads the model from this; get() builds the member's queryset.
        model: type[Model] = self.serializer_class.Meta.model
        return model._default_manager.none()

    @extend_schema(parameters=[COMPANY_ID_HEADER])
    def get(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        with open_read_transaction():
            member = get_request_member(request)
            if self.list_permissions:
                member.require_permission(*self.list_permissions)
            records = get_visible_records(self.get_queryset().model, member)
            page = self.paginate_queryset(self.filter_queryset(records).values("id", "created_at"))
            page_records = records.filter(match_ids("id", (row["id"] for row in page or [])))
            return self.get_paginated_response(
                serialize_records(
                    self.serializer_class, page_records.order_by(NEWEST_FIRST), member
                )
            )
