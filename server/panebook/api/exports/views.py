from typing import Any
from uuid import UUID

from django.http import FileResponse
from django.utils import translation
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from panebook.api.core.json import encode_json
from panebook.api.core.records import RecordSerializer, serialize_record
from panebook.api.core.serializers import ErrorSerializer, WriteSerializer, validate_input
from panebook.api.core.views import COMPANY_ID_HEADER, get_request_member, read_endpoint
from panebook.api.exports.tasks import enqueue_export
from panebook.api.exports.types import EXPORT_TYPES
from panebook.companies.models import Member
from panebook.exports.errors import ExportNotReadyError
from panebook.exports.models import Export, ExportStatus
from panebook.exports.services import get_export

DOWNLOAD_CHUNK_BYTES = 1024 * 1024


class ExportSerializer(RecordSerializer):
    class Meta:
        model = Export
        fields = ["id", "type", "status", "file_name", "mime_type", "error_message"]


class ExportCreateSerializer(WriteSerializer):
    type = serializers.ChoiceField(list(EXPORT_TYPES))
    parameters = serializers.DictField(
        default=dict,
        help_text=(
            "A report takes the query of its endpoint. order: {orderId}. delivery_note:"
            " {fulfillmentId, hidesPrices?}. statement: {contactId, startDate, endDate}. labels:"
            " {format: a4 or 60x40, lines: [{productId, copyCount}]}."
        ),
    )
    language = serializers.ChoiceField(
        ["en", "zh"], required=False, help_text="The default is Accept-Language."
    )


class ExportCreateView(APIView):
    @extend_schema(
        parameters=[COMPANY_ID_HEADER],
        request=ExportCreateSerializer,
        responses={201: ExportSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Starts a job that writes a file. Poll the export until its status changes."""
        member = get_request_member(request)
        values = validate_input(ExportCreateSerializer, request.data)
        # Refuses at once what the job would refuse.
        EXPORT_TYPES[values["type"]].load_arguments(member, values["parameters"])
        language = values.get("language", request.LANGUAGE_CODE)
        export, is_created = Export.objects.get_or_create(
            member=member,
            client_id=values["client_id"],
            defaults={
                "role": member.role,
                "type": values["type"],
                "parameters_json": encode_json(values["parameters"]).decode(),
                "language": translation.get_supported_language_variant(language),
            },
        )
        if is_created:
            enqueue_export(export)
        return Response(serialize_record(ExportSerializer, export, member), status=201)


class ExportView(APIView):
    @read_endpoint(response=ExportSerializer)
    def get(self, member: Member, id: UUID) -> Export:
        return get_export(member, id)


class ExportFileView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # Accept may name the file's type, which the JSON renderer of errors does not offer.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        parameters=[COMPANY_ID_HEADER],
        responses={(200, "*/*"): OpenApiTypes.BINARY, "default": ErrorSerializer},
    )
    def get(self, request: Request, id: UUID) -> FileResponse:
        """Only the export's author can download its file, for one hour."""
        export = get_export(get_request_member(request), id)
        if export.status != ExportStatus.READY:
            raise ExportNotReadyError
        response = FileResponse(
            export.file.open(),
            as_attachment=True,
            filename=str(export.file_name),
            content_type=export.mime_type,
        )
        response.block_size = DOWNLOAD_CHUNK_BYTES
        return response
