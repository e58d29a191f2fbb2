from panebook.api.core.records import RecordSerializer
from panebook.orders.models import Order, OrderEvent, OrderEventLine, OrderLine


class OrderLineSerializer(RecordSerializer):
    class Meta:
        model = OrderLine
        fields = [
            "id",
            "order_id",
            "product_id",
            "qty",
            "note",
            "width_mm",
            "height_mm",
            "piece_count",
            "unit_price",
            "price_unit",
            "min_billable_area_m2",
            "billed_qty",
            "edging_price_per_m",
            "edging_amount",
            "extra_amount",
            "amount",
            "fulfilled_qty",
            "returned_qty",
            "cancelled_qty",
            "fulfilled_piece_count",
            "returned_piece_count",
            "cancelled_piece_count",
            "fulfilled_amount",
            "returned_amount",
            "cancelled_amount",
        ]


class OrderEventLineSerializer(RecordSerializer):
    class Meta:
        model = OrderEventLine
        fields = ["line_id", "qty", "piece_count", "is_damaged"]


class OrderEventSerializer(RecordSerializer):
    lines = OrderEventLineSerializer(many=True)

    class Meta:
        model = OrderEvent
        fields = [
            "id",
            "type",
            "date",
            "created_at",
            "member_id",
            "warehouse_id",
            "note",
            "reverses_id",
            "is_reversed",
            "adjustment_amount",
            "paid_amount",
            "discount_amount",
            "finance_entry_id",
            "lines",
        ]


class OrderSerializer(RecordSerializer):
    lines = OrderLineSerializer(many=True)
    events = OrderEventSerializer(many=True)

    class Meta:
        model = Order
        fields = [
            "id",
            "company_id",
            "kind",
            "number",
            "contact_id",
            "warehouse_id",
            "date",
            "status",
            "note",
            "total",
            "adjustment_amount",
            "paid",
            "discount_amount",
            "outstanding_amount",
            "member_id",
            "created_at",
            "lines",
            "events",
        ]
