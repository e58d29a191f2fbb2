"""Refuses an oversized request early. Django would first spool all of its body to disk."""

from io import BytesIO

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
    Scope,
)
from django.core.handlers.asgi import ASGIRequest
from django.utils import translation

from panebook.api.core.errors import build_refusal_response
from panebook.common.errors import BodyTooLargeError
from panebook.common.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES, check_byte_count

# An allowance for the boundaries and text fields that accompany an uploaded file.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def limit_body_size(application: ASGI3Application) -> ASGI3Application:
    async def handle_request(
        scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        assert scope["type"] == "http", "application must serve HTTP only"
        headers = dict(scope["headers"])
        content_type = headers.get(b"content-type", b"")
        received_byte_count = 0

        # A chunked body has no Content-Length.
        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_byte_count
            message = await receive()
            if message["type"] == "http.request":
                received_byte_count += len(message["body"])
                _check_body_size(content_type, received_byte_count)
            return message

        try:
            _check_body_size(content_type, int(headers.get(b"content-length", 0)))
            await application(scope, receive_within_limit, send)
        except BodyTooLargeError as error:
            await _send_refusal(scope, send, error)

    return handle_request


def _check_body_size(content_type: bytes, byte_count: int) -> None:
    if content_type.startswith(b"multipart/form-data"):
        check_byte_count(byte_count - MULTIPART_OVERHEAD_BYTES, MAX_UPLOAD_BYTES)
    else:
        check_byte_count(byte_count, MAX_JSON_BODY_BYTES)


async def _send_refusal(scope: HTTPScope, send: ASGISendCallable, error: BodyTooLargeError) -> None:
    language = translation.get_language_from_request(ASGIRequest(scope, BytesIO()))
    with translation.override(language):
        response = build_refusal_response(error)
    await send(
        {
            "type": "http.response.start",
            "status": response.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": response.content, "more_body": False})
