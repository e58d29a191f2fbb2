from collections.abc import Sequence

from rest_framework import serializers

from panebook.api.core.fields import PriceField, QtyField
from panebook.api.core.json import JsonObject
from panebook.api.core.records import RecordSerializer
from panebook.api.core.serializers import (
    CamelCaseSerializer,
    StockWriteSerializer,
    build_lines_field,
    check_unique_lines,
)
from panebook.common.limits import MAX_COUNT_LINE_COUNT, MAX_ORDER_LINE_COUNT
from panebook.stock.models import BreakageReason, MovementType, StockLevel, StockMovement


class StockLevelSerializer(RecordSerializer):
    class Meta:
        model = StockLevel
        fields = [
            "id",
            "product_id",
            "warehouse_id",
            "qty",
            "avg_cost",
            "stock_value",
            "needs_recount",
        ]


class MovementSerializer(RecordSerializer):
    class Meta:
        model = StockMovement
        fields = [
            "id",
            "company_id",
            "product_id",
            "warehouse_id",
            "type",
            "qty",
            "unit_cost",
            "cost_amount",
            "variance_amount",
            "source_type",
            "source_id",
            "source_number",
            "counterpart_warehouse_id",
            "reason",
            "note",
            "reverses_id",
            "is_reversed",
            "member_id",
            "client_id",
            "date",
            "created_at",
        ]


class MovementBatchSerializer(CamelCaseSerializer):
    movements = MovementSerializer(many=True)


class StockCountResultSerializer(MovementBatchSerializer):
    sync_cursor = serializers.DateTimeField(allow_null=True)


class SingleMovementSerializer(StockWriteSerializer):
    id = serializers.UUIDField(source="movement_id", required=False)
    product_id = serializers.UUIDField()
    warehouse_id = serializers.UUIDField()


class ScanSerializer(SingleMovementSerializer):
    type = serializers.ChoiceField(
        [MovementType.IN.value, MovementType.OUT.value], source="movement_type"
    )
    qty = QtyField(allow_zero=False)
    unit_cost = PriceField(required=False, allow_null=True)


class BreakageSerializer(SingleMovementSerializer):
    qty = QtyField(allow_zero=False)
    reason = serializers.ChoiceField(
        [reason for reason in BreakageReason.values if reason != BreakageReason.DAMAGED_RETURN]
    )


class RevaluationSerializer(SingleMovementSerializer):
    avg_cost = PriceField()


class BatchWriteSerializer(StockWriteSerializer):
    id = serializers.UUIDField(
        source="source_id", required=False, help_text="The sourceId of the movements."
    )


class TransferLineSerializer(CamelCaseSerializer):
    product_id = serializers.UUIDField()
    qty = QtyField(allow_zero=False)


class TransferSerializer(BatchWriteSerializer):
    from_warehouse_id = serializers.UUIDField()
    to_warehouse_id = serializers.UUIDField()
    lines = build_lines_field(TransferLineSerializer, MAX_ORDER_LINE_COUNT)


class StockCountLineSerializer(CamelCaseSerializer):
    product_id = serializers.UUIDField()
    counted_qty = QtyField()
    expected_qty = QtyField(allow_negative=True)


class StockCountSerializer(BatchWriteSerializer):
    warehouse_id = serializers.UUIDField()
    lines = build_lines_field(StockCountLineSerializer, MAX_COUNT_LINE_COUNT)

    def validate_lines(self, lines: Sequence[JsonObject]) -> Sequence[JsonObject]:
        return check_unique_lines(lines, "product_id")


class ConversionSerializer(BatchWriteSerializer):
    from_product_id = serializers.UUIDField()
    to_product_id = serializers.UUIDField()
    warehouse_id = serializers.UUIDField()
    qty = QtyField(allow_zero=False)
