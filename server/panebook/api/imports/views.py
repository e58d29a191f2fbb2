from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from panebook.api.core.json import JsonObject
from panebook.api.core.serializers import ErrorSerializer, validate_input
from panebook.api.core.views import (
    COMPANY_ID_HEADER,
    get_request_member,
    read_endpoint,
    write_endpoint,
)
from panebook.api.imports.serializers import (
    ImportCreateSerializer,
    ImportOptionsSerializer,
    ImportSerializer,
)
from panebook.api.imports.tasks import enqueue_import
from panebook.companies.models import Member
from panebook.companies.roles import Permission
from panebook.companies.writes import WriteContext
from panebook.imports.models import ImportJob
from panebook.imports.review import build_review
from panebook.imports.services import commit_import, create_import, get_import, review_import


class ImportCreateView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        parameters=[COMPANY_ID_HEADER],
        request=ImportCreateSerializer,
        responses={201: ImportSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Starts a job that checks the file and changes no record. Poll while it is processing."""
        member = _get_request_owner(request)
        values = validate_input(ImportCreateSerializer, request.data)
        job, is_created = create_import(member, **values)
        if is_created:
            enqueue_import(job)
        return Response(_serialize_import(job), status=201)


class ImportView(APIView):
    @read_endpoint(response=ImportSerializer, permissions=[Permission.MANAGE_COMPANY])
    def get(self, member: Member, id: UUID) -> JsonObject:
        """Only the import's author can read it, for 24 hours."""
        return _serialize_import(get_import(member, id))

    @extend_schema(
        parameters=[COMPANY_ID_HEADER],
        request=ImportOptionsSerializer,
        responses={200: ImportSerializer, "default": ErrorSerializer},
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Sets options and checks the rows again, against the current records."""
        member = _get_request_owner(request)
        options = validate_input(ImportOptionsSerializer, request.data)
        return Response(_serialize_import(review_import(member, id, **options)))


class ImportCommitView(APIView):
    @write_endpoint(response=ImportSerializer, permissions=[Permission.MANAGE_COMPANY])
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> JsonObject:
        """Saves all rows or none. After 409 import_stale, a PATCH renews the review."""
        return _serialize_import(commit_import(write_context, id))


def _get_request_owner(request: Request) -> Member:
    member = get_request_member(request)
    member.require_permission(Permission.MANAGE_COMPANY)
    return member


def _serialize_import(job: ImportJob) -> JsonObject:
    return dict(ImportSerializer(vars(job) | build_review(job)).data)
