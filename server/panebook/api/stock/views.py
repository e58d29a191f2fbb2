from collections.abc import Sequence
from functools import partial
from uuid import UUID

from django_filters import rest_framework as filters
from rest_framework.views import APIView

from panebook.api.core.json import JsonObject
from panebook.api.core.lists import RecordFilter, RecordListView
from panebook.api.core.records import serialize_records
from panebook.api.core.serializers import ReversalSerializer
from panebook.api.core.views import write_endpoint
from panebook.api.stock.serializers import (
    BreakageSerializer,
    ConversionSerializer,
    MovementBatchSerializer,
    MovementSerializer,
    RevaluationSerializer,
    ScanSerializer,
    StockCountResultSerializer,
    StockCountSerializer,
    TransferSerializer,
)
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.stock.models import MovementType, SourceType, StockMovement
from panebook.stock.services.conversions import post_conversion
from panebook.stock.services.counts import advance_sync_cursor, post_stock_count
from panebook.stock.services.movements import post_breakage, post_revaluation, post_scan
from panebook.stock.services.reversals import reverse_movement
from panebook.stock.services.transfers import post_transfer

stock_endpoint = partial(write_endpoint, permissions=[Permission.MANAGE_STOCK], status_code=201)


class MovementFilter(RecordFilter):
    productId = filters.UUIDFilter("product_id")
    warehouseId = filters.UUIDFilter("warehouse_id")
    type = filters.MultipleChoiceFilter(choices=MovementType.choices, distinct=False)
    sourceType = filters.MultipleChoiceFilter(
        "source_type", choices=SourceType.choices, distinct=False
    )


class MovementListView(RecordListView):
    serializer_class = MovementSerializer
    filterset_class = MovementFilter

    @stock_endpoint(body=ScanSerializer, response=MovementSerializer)
    def post(self, write_context: WriteContext, values: JsonObject) -> StockMovement:
        return post_scan(write_context, **values)


class MovementReversalView(APIView):
    @stock_endpoint(body=ReversalSerializer, response=MovementSerializer)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> StockMovement:
        movement = get_record(StockMovement, write_context.member, id)
        return reverse_movement(write_context, movement, **values)


class BreakageView(APIView):
    @stock_endpoint(body=BreakageSerializer, response=MovementSerializer)
    def post(self, write_context: WriteContext, values: JsonObject) -> StockMovement:
        return post_breakage(write_context, **values)


class RevaluationView(APIView):
    @stock_endpoint(
        body=RevaluationSerializer,
        response=MovementSerializer,
        permissions=[Permission.MANAGE_COMPANY],
    )
    def post(self, write_context: WriteContext, values: JsonObject) -> StockMovement:
        return post_revaluation(write_context, **values)


class TransferView(APIView):
    @stock_endpoint(body=TransferSerializer, response=MovementBatchSerializer)
    def post(self, write_context: WriteContext, values: JsonObject) -> JsonObject:
        return _serialize_batch(write_context, post_transfer(write_context, **values))


class StockCountView(APIView):
    @stock_endpoint(body=StockCountSerializer, response=StockCountResultSerializer)
    def post(self, write_context: WriteContext, values: JsonObject) -> JsonObject:
        sync_cursor = advance_sync_cursor(write_context, values.get("sync_cursor"))
        movements = post_stock_count(write_context, **values)
        return _serialize_batch(write_context, movements) | {"syncCursor": sync_cursor}


class ConversionView(APIView):
    @stock_endpoint(body=ConversionSerializer, response=MovementBatchSerializer)
    def post(self, write_context: WriteContext, values: JsonObject) -> JsonObject:
        return _serialize_batch(write_context, post_conversion(write_context, **values))


def _serialize_batch(write_context: WriteContext, movements: Sequence[StockMovement]) -> JsonObject:
    movement_ids = [movement.id for movement in movements]
    records = StockMovement.objects.filter(id__in=movement_ids).order_by("created_at")
    return {"movements": serialize_records(MovementSerializer, records, write_context.member)}
