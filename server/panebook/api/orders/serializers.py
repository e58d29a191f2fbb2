from collections.abc import Sequence

from rest_framework import serializers

from panebook.api.core.fields import (
    AmountField,
    BoundedTextField,
    DateField,
    NameField,
    NoteField,
    OptionalCountField,
    PriceField,
    QtyField,
)
from panebook.api.core.json import JsonObject
from panebook.api.core.serializers import (
    CamelCaseSerializer,
    CreateSerializer,
    StockWriteSerializer,
    WriteSerializer,
    build_lines_field,
    check_unique_lines,
)
from panebook.common.limits import (
    MAX_DIMENSION_MM,
    MAX_NOTE_LENGTH,
    MAX_ORDER_LINE_COUNT,
    MAX_PIECE_COUNT,
)
from panebook.orders.models import OrderKind, OrderStatus
from panebook.products.models import Unit


class OrderLineInputSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False)
    product_id = serializers.UUIDField()
    qty = QtyField(allow_zero=False, required=False, help_text="A cut size replaces it.")
    unit_price = PriceField()
    price_unit = serializers.ChoiceField(Unit.values, required=False)
    width_mm = OptionalCountField(max_value=MAX_DIMENSION_MM)
    height_mm = OptionalCountField(max_value=MAX_DIMENSION_MM)
    piece_count = OptionalCountField(max_value=MAX_PIECE_COUNT)
    min_billable_area_m2 = QtyField(required=False, help_text="Defaults to the company's.")
    edging_price_per_m = PriceField(required=False)
    extra_amount = AmountField(required=False)
    note = NoteField()


class OrderFieldsSerializer(WriteSerializer):
    contact_id = serializers.UUIDField()
    warehouse_id = serializers.UUIDField()
    date = DateField(required=False)
    note = NoteField()
    lines = build_lines_field(OrderLineInputSerializer, MAX_ORDER_LINE_COUNT)

    def validate_lines(self, lines: Sequence[JsonObject]) -> Sequence[JsonObject]:
        return check_unique_lines(lines, "id")


class OrderUpdateSerializer(OrderFieldsSerializer):
    status = serializers.ChoiceField(
        [OrderStatus.DRAFT.value, OrderStatus.CONFIRMED.value], required=False
    )


class OrderCreateSerializer(CreateSerializer, OrderUpdateSerializer):
    kind = serializers.ChoiceField(OrderKind.values)


class CounterReceiptSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False)
    method = NameField()
    discount_amount = AmountField(required=False)


class DraftCounterSaleSerializer(OrderFieldsSerializer):
    fulfillment_id = serializers.UUIDField(required=False)
    sync_cursor = serializers.DateTimeField(required=False, allow_null=True)
    receipt = CounterReceiptSerializer()


class CounterSaleSerializer(CreateSerializer, DraftCounterSaleSerializer):
    pass


class FulfillmentLineSerializer(CamelCaseSerializer):
    line_id = serializers.UUIDField()
    qty = QtyField(allow_zero=False, required=False)
    piece_count = OptionalCountField(
        max_value=MAX_PIECE_COUNT, help_text="Replaces qty on a cut-size line."
    )


class FulfillmentSerializer(StockWriteSerializer):
    id = serializers.UUIDField(source="event_id", required=False)
    warehouse_id = serializers.UUIDField(required=False)
    lines = build_lines_field(FulfillmentLineSerializer, MAX_ORDER_LINE_COUNT)

    def validate_lines(self, lines: Sequence[JsonObject]) -> Sequence[JsonObject]:
        return check_unique_lines(lines, "line_id")


class ReturnLineSerializer(FulfillmentLineSerializer):
    is_damaged = serializers.BooleanField(required=False)


class ReturnSerializer(FulfillmentSerializer):
    lines = build_lines_field(ReturnLineSerializer, MAX_ORDER_LINE_COUNT)


class OrderActionSerializer(WriteSerializer):
    id = serializers.UUIDField(source="event_id", required=False)
    date = DateField(required=False)
    note: serializers.CharField = NoteField()


class PriceAdjustmentSerializer(OrderActionSerializer):
    amount = AmountField(allow_zero=False, allow_negative=True)
    note = BoundedTextField(max_length=MAX_NOTE_LENGTH)


class AllocationSerializer(OrderActionSerializer):
    amount = AmountField(allow_zero=False)
