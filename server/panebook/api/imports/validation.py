"""A row's values pass the same serializer fields as the body of a request."""

from typing import Any

from rest_framework import serializers

from panebook.api.contacts import ContactFieldsSerializer
from panebook.api.core.fields import AmountField, OptionalTextField, PriceField, QtyField
from panebook.api.products import ProductFieldsSerializer
from panebook.imports.errors import CellError
from panebook.imports.models import ImportType
from panebook.imports.reading.rows import ValueValidator
from panebook.products.models import Unit


class ProductRowSerializer(ProductFieldsSerializer):
    archived = serializers.BooleanField()
    opening_qty = QtyField()
    total_qty = QtyField()
    opening_cost = PriceField()
    opening_cost_unit = serializers.ChoiceField(Unit.values)
    stock_value = AmountField()


class ContactRowSerializer(ContactFieldsSerializer):
    archived = serializers.BooleanField()
    mobile = OptionalTextField()


def build_value_validator(import_type: str) -> ValueValidator:
    is_product = import_type == ImportType.PRODUCTS
    serializer = ProductRowSerializer() if is_product else ContactRowSerializer()
    fields = {field.source: field for field in serializer.fields.values()}

    def validate_value(field_name: str, value: Any) -> Any:
        try:
            return fields[field_name].run_validation(value)
        except serializers.ValidationError as error:
            raise CellError(" ".join(map(str, error.detail))) from error

    return validate_value
