"""Base serializers. Fields are declared in snake_case and exposed in camelCase."""

from collections.abc import Sequence
from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from panebook.api.core.fields import DateField, NoteField
from panebook.api.core.json import JsonObject, camelize_name


class CamelCaseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = camelize_name(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields


class WriteSerializer(CamelCaseSerializer):
    client_id = serializers.UUIDField(help_text="A repeated clientId returns the first response.")


class CreateSerializer(WriteSerializer):
    id = serializers.UUIDField(required=False)


class MasterCreateSerializer(CreateSerializer):
    updated_at = serializers.DateTimeField(required=False)


class MasterUpdateSerializer(WriteSerializer):
    updated_at = serializers.DateTimeField(
        required=False, help_text="An edit older than the stored record is ignored."
    )
    archived = serializers.BooleanField(required=False)


class StockWriteSerializer(WriteSerializer):
    date = DateField(required=False)
    sync_cursor = serializers.DateTimeField(required=False, allow_null=True)
    note = NoteField()


class ReversalSerializer(StockWriteSerializer):
    id = serializers.UUIDField(source="reversal_id", required=False)


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    details = serializers.DictField(required=False)


def validate_input(serializer_class: type[serializers.Serializer], data: Any) -> JsonObject:
    """Return the snake_case values of data, or raise ValidationError."""
    return get_valid_values(run_serializer(serializer_class, data))


def run_serializer(
    serializer_class: type[serializers.Serializer], data: Any, *, is_partial: bool = False
) -> serializers.Serializer:
    """Validate data without raising its errors. is_partial makes the top-level fields optional."""
    serializer = serializer_class(data=data)
    # DRF's partial=True would also make the fields of nested lines optional.
    if is_partial:
        for field in serializer.fields.values():
            field.required = False
    serializer.is_valid()
    return serializer


def get_valid_values(serializer: serializers.Serializer) -> JsonObject:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def build_lines_field(
    line_serializer_class: type[CamelCaseSerializer], max_line_count: int
) -> serializers.ListSerializer:
    return serializers.ListSerializer(
        child=line_serializer_class(),
        allow_empty=False,
        max_length=max_line_count,
        error_messages={
            "empty": _("Add at least one line."),
            "max_length": _("Use at most {max_length} lines."),
        },
    )


def check_unique_lines(lines: Sequence[JsonObject], key: str) -> Sequence[JsonObject]:
    values = [line[key] for line in lines if key in line]
    if len(set(values)) < len(values):
        raise serializers.ValidationError(_("The same line appears more than once."))
    return lines
