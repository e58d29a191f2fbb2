"""Turns every failure into {code, message, fieldErrors?, details?}."""

import logging
from collections.abc import Iterator
from typing import Any

import psycopg
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import DataError, IntegrityError, OperationalError
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext as _
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.settings import api_settings

from panebook.api.core.json import build_json_response, camelize_keys, camelize_name, encode_json
from panebook.common.errors import (
    DuplicateIdError,
    InvalidInputError,
    PanebookError,
    RecordNotFoundError,
    ServerBusyError,
)

logger = logging.getLogger(__name__)


def handle_exception(error: Exception, context: dict[str, Any]) -> HttpResponse | None:
    """DRF's exception handler. None lets Django log error and call handle_server_error."""
    match error:
        case PanebookError():
            return build_refusal_response(error)
        case ValidationError():
            return _build_validation_response(error)
        case APIException():
            return _build_response(error.status_code, error.default_code, str(error.detail))
        case DjangoValidationError():
            return build_refusal_response(InvalidInputError())
        case DataError(__cause__=psycopg.errors.InvalidTimeZoneDisplacementValue()):
            # Python accepts a UTC offset below 24 hours, PostgreSQL only below 16.
            return build_refusal_response(InvalidInputError())
        case IntegrityError(__cause__=psycopg.errors.UniqueViolation()):
            # Services check every other unique value under the company lock.
            return build_refusal_response(DuplicateIdError())
        case OperationalError():
            # A lock timeout, a pool timeout or a lost connection: the client can retry.
            logger.warning("Database operation failed: %s", error)
            return build_refusal_response(ServerBusyError())
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_refusal_response(InvalidInputError())


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_refusal_response(RecordNotFoundError())


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return _build_response(500, "server_error", _("Something went wrong on the server. Try again."))


def build_refusal_response(error: PanebookError) -> HttpResponse:
    extra_fields: dict[str, Any] = {}
    if error.field_name:
        extra_fields["fieldErrors"] = {camelize_name(error.field_name): [error.message]}
    if error.details:
        extra_fields["details"] = camelize_keys(error.details)
    return _build_response(error.status_code, error.code, error.message, **extra_fields)


def _build_validation_response(error: ValidationError) -> HttpResponse:
    field_errors: dict[str, list[str]] = {}
    for path, message in _flatten_messages(error.detail, []):
        field_errors.setdefault(path or "body", []).append(message)
    first_message = next(iter(field_errors.values()))[0]
    return _build_response(400, InvalidInputError.code, first_message, fieldErrors=field_errors)


def _flatten_messages(detail: Any, path: list[str]) -> Iterator[tuple[str, str]]:
    """Yield (dotted path, message) for each message in DRF's nested error detail."""
    if isinstance(detail, str):
        yield ".".join(path), str(detail)
        return
    for key, item in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_message_list = isinstance(detail, list) and isinstance(item, str)
        has_own_path = not is_message_list and key != api_settings.NON_FIELD_ERRORS_KEY
        yield from _flatten_messages(item, [*path, str(key)] if has_own_path else path)


def _build_response(status_code: int, code: str, message: str, **extra_fields: Any) -> HttpResponse:
    body = encode_json({"code": code, "message": message, **extra_fields})
    response = build_json_response(body, status_code)
    if status_code == 401:
        response["WWW-Authenticate"] = "Bearer"
    return response
