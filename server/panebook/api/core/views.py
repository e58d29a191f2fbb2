"""Decorators that declare an endpoint's schema, roles and input."""

from collections.abc import Callable, Sequence
from functools import wraps
from typing import Any
from uuid import UUID

from django.db.models import Model
from django.http import HttpResponse, HttpResponseBase
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.views import APIView

from panebook.accounts.models import User
from panebook.api.core.errors import build_refusal_response
from panebook.api.core.json import JsonObject, build_json_response, encode_json
from panebook.api.core.records import serialize_record
from panebook.api.core.serializers import (
    ErrorSerializer,
    WriteSerializer,
    get_valid_values,
    run_serializer,
    validate_input,
)
from panebook.common.errors import InvalidInputError, PanebookError
from panebook.common.transactions import open_read_transaction
from panebook.companies.models import Member, StoredResponse
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_active_member
from panebook.companies.writes import WriteContext, run_member_write, store_refusal

Handler = Callable[..., Any]

COMPANY_ID_HEADER = OpenApiParameter(
    "X-Company-Id",
    UUID,
    OpenApiParameter.HEADER,
    description="Optional for a user with one membership.",
)
ATTEMPT_ID_HEADER = OpenApiParameter(
    "X-Attempt-Id",
    UUID,
    OpenApiParameter.HEADER,
    description="A refused attempt stays refused. To try again, send a new id.",
)


def get_request_user(request: Request) -> User:
    assert isinstance(request.user, User), "the view must require authentication"
    return request.user


def get_request_member(request: Request) -> Member:
    company_id = _read_id_header(request, COMPANY_ID_HEADER)
    return get_active_member(get_request_user(request), company_id)


def read_endpoint(
    *,
    response: Any,
    query: type[serializers.Serializer] | None = None,
    permissions: Sequence[Permission] = (),
    **schema_options: Any,
) -> Callable[[Handler], Handler]:
    """Declare a GET method as handler(view, member, **path_and_query_values).

    The member needs one of permissions, if any are given. The handler reads one database snapshot.
    It returns JSON data, an HTTP response, or a model instance to be serialized with response.
    """

    def decorate(handler: Handler) -> Handler:
        @extend_schema(
            parameters=[COMPANY_ID_HEADER, *([query] if query else [])],
            responses={200: response, "default": ErrorSerializer},
            **schema_options,
        )
        @wraps(handler)
        def handle_request(view: APIView, request: Request, **path_values: Any) -> HttpResponseBase:
            with open_read_transaction():
                member = get_request_member(request)
                if permissions:
                    member.require_permission(*permissions)
                query_values = validate_input(query, request.query_params) if query else {}
                result = handler(view, member, **path_values, **query_values)
                if isinstance(result, HttpResponseBase):
                    return result
                return build_json_response(encode_json(_serialize_result(response, result, member)))

        return handle_request

    return decorate


def write_endpoint(
    *,
    response: Any,
    body: type[WriteSerializer] = WriteSerializer,
    permissions: Sequence[Permission] = (),
    status_code: int = 200,
) -> Callable[[Handler], Handler]:
    """Declare a write as handler(view, write_context, values, **path_values).

    The member needs one of permissions, if any are given. The handler runs in the write path, at
    most once per clientId. It returns JSON data, or a model instance that response serializes.
    """

    def decorate(handler: Handler) -> Handler:
        is_delete = handler.__name__ == "delete"

        @extend_schema(
            parameters=[COMPANY_ID_HEADER, ATTEMPT_ID_HEADER, *([body] if is_delete else [])],
            request=body,
            responses={status_code: response, "default": ErrorSerializer},
        )
        @wraps(handler)
        def handle_request(view: APIView, request: Request, **path_values: Any) -> HttpResponse:
            member = get_request_member(request)
            data = request.query_params if is_delete else request.data
            # Validation precedes the company lock. Its errors follow the replay and the role check.
            serializer = run_serializer(body, data, is_partial=request.method == "PATCH")

            def perform_write(write_context: WriteContext) -> StoredResponse:
                if permissions:
                    member.require_permission(*permissions)
                result = handler(view, write_context, get_write_values(serializer), **path_values)
                response_body = encode_json(_serialize_result(response, result, member))
                return StoredResponse(status_code=status_code, body=response_body)

            return build_write_response(
                _run_attempt(request, member, get_client_id(data), perform_write)
            )

        return handle_request

    return decorate


def get_client_id(data: Any) -> UUID:
    return validate_input(WriteSerializer, data)["client_id"]


def get_write_values(serializer: serializers.Serializer) -> JsonObject:
    """Return the values of serializer without client_id, which belongs to the write path."""
    values = get_valid_values(serializer)
    del values["client_id"]
    return values


def build_write_response(stored_response: StoredResponse) -> HttpResponse:
    return build_json_response(stored_response.body, stored_response.status_code)


def _read_id_header(request: Request, header: OpenApiParameter) -> UUID | None:
    header_value = request.headers.get(header.name)
    try:
        return UUID(header_value) if header_value else None
    except ValueError as error:
        raise InvalidInputError(field_name=header.name) from error


def _run_attempt(
    request: Request,
    member: Member,
    client_id: UUID,
    perform_write: Callable[[WriteContext], StoredResponse],
) -> StoredResponse:
    attempt_id = _read_id_header(request, ATTEMPT_ID_HEADER)
    try:
        return run_member_write(member, client_id, attempt_id, perform_write)
    except PanebookError as error:
        # Unlike a ValidationError, this depends on records that can change.
        if attempt_id is None:
            raise
        refusal = StoredResponse(
            status_code=error.status_code, body=build_refusal_response(error).content
        )
        return store_refusal(member, client_id, attempt_id, refusal)


def _serialize_result(serializer_class: Any, result: Any, member: Member) -> Any:
    if isinstance(result, Model):
        return serialize_record(serializer_class, result, member)
    return result
