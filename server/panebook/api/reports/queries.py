"""Report parameters, shared by the report endpoints and the exports."""

from django.utils.translation import gettext as _
from rest_framework import serializers

from panebook.api.core.fields import DateField
from panebook.api.core.json import JsonObject
from panebook.api.core.serializers import CamelCaseSerializer
from panebook.reports.periods import PERIOD_GROUPINGS, DateRange

MAX_RANGE_YEAR_COUNT = 10


class DateRangeQuerySerializer(CamelCaseSerializer):
    start_date = DateField()
    end_date = DateField()

    def validate(self, attrs: JsonObject) -> JsonObject:
        """Replace start_date and end_date with date_range."""
        start, end = attrs.pop("start_date"), attrs.pop("end_date")
        if end < start:
            raise serializers.ValidationError({"endDate": _("The end is before the start.")})
        earliest_start = (end.year - MAX_RANGE_YEAR_COUNT, end.month, end.day)
        if (start.year, start.month, start.day) < earliest_start:
            message = _("Choose a period of at most %(limit)s years.")
            raise serializers.ValidationError(
                {"endDate": message % {"limit": MAX_RANGE_YEAR_COUNT}}
            )
        return {**attrs, "date_range": DateRange(start, end)}


class SalesQuerySerializer(DateRangeQuerySerializer):
    group_by = serializers.ChoiceField(
        [*PERIOD_GROUPINGS, "product", "customer", "employee"], default="day"
    )


class PurchasesQuerySerializer(DateRangeQuerySerializer):
    group_by = serializers.ChoiceField([*PERIOD_GROUPINGS, "product", "supplier"], default="day")


class GrossProfitQuerySerializer(DateRangeQuerySerializer):
    group_by = serializers.ChoiceField([*PERIOD_GROUPINGS, "product", "customer"], default="day")


class LossesQuerySerializer(DateRangeQuerySerializer):
    group_by = serializers.ChoiceField([*PERIOD_GROUPINGS, "product", "reason"], default="product")


class StockValueQuerySerializer(CamelCaseSerializer):
    date = DateField(required=False, help_text="The default is the current stock value.")
