"""Report and statement responses, for the OpenAPI schema."""

from rest_framework import serializers

from panebook.api.core.fields import AmountField, QtyField
from panebook.api.core.serializers import CamelCaseSerializer
from panebook.products.models import Unit
from panebook.reports.statement.changes import RowType


class RowSerializer(CamelCaseSerializer):
    key = serializers.CharField()
    # DRF moves declared fields out of the class, so this does not replace Field.label.
    label = serializers.CharField()  # type: ignore[assignment]


class GroupRowSerializer(RowSerializer):
    start_date = serializers.DateField(required=False, help_text="On a period row.")
    end_date = serializers.DateField(required=False, help_text="On a period row.")
    sku = serializers.CharField(required=False, help_text="On a product row.")
    qty = QtyField(required=False, help_text="On a product row; net of corrections.")
    unit = serializers.ChoiceField(Unit.values, required=False, help_text="On a product row.")


class PreviousRangeSerializer(CamelCaseSerializer):
    """As many days, or whole calendar months, as the report has, ending before its startDate."""

    start_date = serializers.DateField()
    end_date = serializers.DateField()


class AmountFiguresSerializer(CamelCaseSerializer):
    amount = AmountField()


class AmountRowSerializer(GroupRowSerializer, AmountFiguresSerializer):
    pass


class AmountReportSerializer(CamelCaseSerializer):
    rows = AmountRowSerializer(many=True)
    totals = AmountFiguresSerializer()
    previous_range = PreviousRangeSerializer()
    previous_totals = AmountFiguresSerializer()


class ProfitSummarySerializer(AmountReportSerializer):
    excluded_rows = AmountRowSerializer(
        many=True, help_text="Changes of stock value that are no part of the result."
    )


class GrossProfitFiguresSerializer(CamelCaseSerializer):
    revenue = AmountField()
    cost = AmountField()
    gross_profit = AmountField()
    margin_percent = serializers.DecimalField(
        None, 1, allow_null=True, help_text="Null unless revenue is positive."
    )


class GrossProfitRowSerializer(GroupRowSerializer, GrossProfitFiguresSerializer):
    pass


class GrossProfitReportSerializer(CamelCaseSerializer):
    rows = GrossProfitRowSerializer(many=True)
    totals = GrossProfitFiguresSerializer()
    previous_range = PreviousRangeSerializer()
    previous_totals = GrossProfitFiguresSerializer()


class StockValueFiguresSerializer(CamelCaseSerializer):
    stock_value = AmountField()


class StockValueRowSerializer(RowSerializer, StockValueFiguresSerializer):
    pass


class StockValueReportSerializer(CamelCaseSerializer):
    rows = StockValueRowSerializer(many=True)
    totals = StockValueFiguresSerializer()


class AgingFiguresSerializer(AmountFiguresSerializer):
    days_0_to_30 = AmountField()
    days_31_to_60 = AmountField()
    days_61_to_90 = AmountField()
    days_over_90 = AmountField()


class AgingRowSerializer(RowSerializer, AgingFiguresSerializer):
    pass


class AgingReportSerializer(CamelCaseSerializer):
    rows = AgingRowSerializer(many=True)
    totals = AgingFiguresSerializer()


class StatementDeliverySerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="The fulfillment's id.")
    number = serializers.CharField()
    date = serializers.DateField()
    amount = AmountField()


class StatementRowSerializer(RowSerializer):
    date = serializers.DateField()
    type = serializers.ChoiceField(RowType.values)
    order_id = serializers.UUIDField(allow_null=True)
    order_number = serializers.CharField(allow_null=True)
    method = serializers.CharField(allow_null=True)
    note = serializers.CharField(allow_null=True)
    amount = AmountField(help_text="Positive when the balance rises.")
    balance = AmountField()
    deliveries = StatementDeliverySerializer(many=True)


class StatementSerializer(CamelCaseSerializer):
    opening_balance = AmountField()
    billed_amount = AmountField(help_text="Orders and their adjustments.")
    settled_amount = AmountField(help_text="Money paid and round-offs, less refunds.")
    closing_balance = AmountField()
    delivered_balance = AmountField(help_text="closingBalance minus undeliveredBalance.")
    undelivered_balance = AmountField(help_text="Money pays for delivered goods first.")
    rows = StatementRowSerializer(many=True)
