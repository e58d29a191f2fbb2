from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from panebook.api.contacts import ContactFieldsSerializer
from panebook.api.core.fields import AmountField, NameField, QtyField
from panebook.api.core.json import camelize_keys, camelize_name
from panebook.api.core.serializers import CamelCaseSerializer, WriteSerializer
from panebook.api.products import ProductFieldsSerializer
from panebook.common.limits import MAX_PAGE_SIZE, MAX_UPLOAD_BYTES, check_byte_count
from panebook.imports.models import ImportStatus, ImportType, RowOutcome
from panebook.products.models import Unit


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        check_byte_count(file.size, MAX_UPLOAD_BYTES)
        return file


class FieldNameField(serializers.CharField):
    def to_representation(self, value: str) -> str:
        return camelize_name(value)


class FieldValuesField(serializers.DictField):
    def to_representation(self, value: dict[str, Any]) -> dict[str, Any]:
        return camelize_keys(value)


class ImportTypeSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(ImportType.values)


class ImportCreateSerializer(WriteSerializer, ImportTypeSerializer):
    file = UploadField(allow_empty_file=True, help_text="An .xlsx or .csv file.")
    warehouse_id = serializers.UUIDField(
        required=False, help_text="Receives the opening stock. The default is the oldest warehouse."
    )


class ImportPriceUnitsSerializer(CamelCaseSerializer):
    purchase_price = serializers.ChoiceField(Unit.values, required=False)
    sale_price = serializers.ChoiceField(Unit.values, required=False)
    opening_cost = serializers.ChoiceField(Unit.values, required=False)


class ImportOptionsSerializer(CamelCaseSerializer):
    warehouse_id = serializers.UUIDField(required=False)
    includes_opening_stock = serializers.BooleanField(required=False)
    price_units = ImportPriceUnitsSerializer(
        required=False, help_text="Overrides the file, for products that are stocked in sheets."
    )


class ImportColumnSerializer(CamelCaseSerializer):
    name = serializers.CharField(help_text="The header in the file.")
    key = FieldNameField(allow_null=True, help_text="Null if the column is not imported.")


class ImportRowCountsSerializer(CamelCaseSerializer):
    new = serializers.IntegerField()
    updated = serializers.IntegerField()
    unchanged = serializers.IntegerField()
    invalid = serializers.IntegerField()


class ImportRowSerializer(ProductFieldsSerializer, ContactFieldsSerializer):
    """A row's product or contact as the commit would save it."""

    row_number = serializers.IntegerField()
    outcome = serializers.ChoiceField(RowOutcome.values)
    sku = NameField(required=False)
    archived = serializers.BooleanField()
    opening_qty = QtyField(allow_null=True)
    replaced_values = FieldValuesField(help_text="The stored values that change, by field name.")


class ImportErrorSerializer(CamelCaseSerializer):
    row_number = serializers.IntegerField(allow_null=True, help_text="Null for the whole file.")
    column_name = serializers.CharField(allow_null=True)
    message = serializers.CharField()


class ImportPriceSerializer(CamelCaseSerializer):
    key = FieldNameField()
    unit = serializers.ChoiceField([*Unit.values, "mixed"])
    is_changeable = serializers.BooleanField()


class ImportOpeningStockSerializer(CamelCaseSerializer):
    product_count = serializers.IntegerField()
    stock_value = AmountField()
    skipped_count = serializers.IntegerField(help_text="Products whose stock is already recorded.")


class ImportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(ImportType.values)
    status = serializers.ChoiceField(ImportStatus.values)
    file_name = serializers.CharField()
    warehouse_id = serializers.UUIDField()
    includes_opening_stock = serializers.BooleanField()
    sheet_name = serializers.CharField(allow_null=True)
    ignored_sheet_names = serializers.ListField(child=serializers.CharField())
    skipped_row_numbers = serializers.ListField(
        child=serializers.IntegerField(), help_text="Totals, footnotes and repeated headers."
    )
    columns = ImportColumnSerializer(many=True)
    row_count = serializers.IntegerField()
    row_counts = ImportRowCountsSerializer()
    preview_rows = ImportRowSerializer(
        many=True, help_text=f"The first {MAX_PAGE_SIZE} rows of each outcome."
    )
    prices = ImportPriceSerializer(many=True)
    opening_stock = ImportOpeningStockSerializer()
    opening_balance_total = AmountField()
    # The metaclass removes this attribute, so Serializer.errors stays intact.
    errors = ImportErrorSerializer(many=True, help_text=f"The first {MAX_PAGE_SIZE}.")  # type: ignore[assignment]
