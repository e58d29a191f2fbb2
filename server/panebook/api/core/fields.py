"""Input fields that carry the limits of panebook.common.limits."""

import datetime
from decimal import Decimal
from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from panebook.common import limits


class BoundedDecimalField(serializers.DecimalField):
    """A decimal below limit. Extra decimal places are refused, never rounded."""

    default_error_messages = {
        "invalid": _("Enter a number."),
        "max_decimal_places": _("Use at most {max_decimal_places} decimal places."),
        "limit": _("Enter a number below {limit:,}."),
        "zero": _("Enter a number other than zero."),
        "negative": _("This number cannot be negative."),
    }
    limit: int
    places: int

    def __init__(
        self, *, allow_zero: bool = True, allow_negative: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(max_digits=None, decimal_places=self.places, **kwargs)
        self.allow_zero = allow_zero
        self.allow_negative = allow_negative

    def validate_precision(self, value: Decimal) -> Decimal:
        if value.copy_abs() >= self.limit:
            self.fail("limit", limit=self.limit)
        if value < 0 and not self.allow_negative:
            self.fail("negative")
        if value == 0 and not self.allow_zero:
            self.fail("zero")
        if value != round(value, self.places):
            self.fail("max_decimal_places", max_decimal_places=self.places)
        return value


class QtyField(BoundedDecimalField):
    limit = limits.QTY_LIMIT
    places = 3


class PriceField(BoundedDecimalField):
    limit = limits.UNIT_PRICE_LIMIT
    places = 2


class AmountField(BoundedDecimalField):
    limit = limits.AMOUNT_LIMIT
    places = 2


class ThicknessField(BoundedDecimalField):
    limit = limits.THICKNESS_LIMIT_MM
    places = 2


class OptionalCountField(serializers.IntegerField):
    """A positive integer, such as a length in millimetres or a number of pieces."""

    default_error_messages = {
        "invalid": _("Enter a whole number."),
        "min_value": _("Enter a number above zero."),
        "max_value": _("Enter a number up to {max_value}."),
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, required=False, allow_null=True, **kwargs)


class BoundedTextField(serializers.CharField):
    default_error_messages = {"max_length": _("Use at most {max_length} characters.")}


class NameField(BoundedTextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=limits.MAX_NAME_LENGTH, **kwargs)


class OptionalTextField(BoundedTextField):
    """Text that is stored as null when it is empty."""

    length_limit = limits.MAX_NAME_LENGTH

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_length=self.length_limit,
            required=False,
            allow_null=True,
            allow_blank=True,
            **kwargs,
        )

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class NoteField(OptionalTextField):
    length_limit = limits.MAX_NOTE_LENGTH


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class DateField(serializers.DateField):
    default_error_messages = {"range": _("Enter a date from {min_date} to {max_date}.")}

    def to_internal_value(self, value: Any) -> datetime.date:
        date = super().to_internal_value(value)
        if not limits.MIN_DATE <= date <= limits.MAX_DATE:
            self.fail("range", min_date=limits.MIN_DATE, max_date=limits.MAX_DATE)
        return date
