"""JSON encoding: decimals are strings, timestamps are UTC, and keys are camelCase."""

import re
from collections.abc import Mapping
from decimal import Decimal
from functools import lru_cache
from typing import IO, Any

import orjson
from django.http import HttpResponse
from django.utils.translation import gettext as _
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from panebook.common.limits import MAX_JSON_BODY_BYTES, check_byte_count

JsonObject = dict[str, Any]


@lru_cache(maxsize=1024)
def camelize_name(name: str) -> str:
    return re.sub(r"_(\w)", lambda match: match[1].upper(), name)


def camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {camelize_name(key): camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


def encode_json(data: Any) -> bytes:
    # Unlike str, Decimal.__str__ raises TypeError for any other type.
    return orjson.dumps(data, default=Decimal.__str__, option=orjson.OPT_UTC_Z)


def build_json_response(body: bytes | memoryview, status_code: int = 200) -> HttpResponse:
    """DRF's Response would keep its data in a reference cycle until the next garbage collection."""
    return HttpResponse(body, content_type="application/json", status=status_code)


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return encode_json(data)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        check_byte_count(len(body), MAX_JSON_BODY_BYTES)
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(_("The request body is not valid JSON.")) from error
