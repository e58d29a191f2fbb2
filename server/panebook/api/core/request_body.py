"""Receives a request's body on the event loop, so that a slow client occupies no thread."""

from io import BytesIO
from tempfile import SpooledTemporaryFile
from typing import IO

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
    Scope,
)
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIRequest
from django.utils import translation

from panebook.api.core.errors import build_refusal_response
from panebook.common.errors import BodyTooLargeError
from panebook.common.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES, check_byte_count

CHUNK_BYTES = 64 * 1024
# An allowance for the boundaries and text fields that accompany an uploaded file.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def buffer_request_body(application: ASGI3Application) -> ASGI3Application:
    """Call application once the whole body has arrived. An oversized body is refused early."""

    async def handle_request(
        scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        assert scope["type"] == "http", "application must serve HTTP only"
        with SpooledTemporaryFile(CHUNK_BYTES) as body_file:

            async def replay_body() -> ASGIReceiveEvent:
                chunk = body_file.read(CHUNK_BYTES)
                return {"type": "http.request", "body": chunk, "more_body": bool(chunk)}

            try:
                await _receive_body(scope, receive, body_file)
            except BodyTooLargeError as error:
                await _send_refusal(scope, send, error)
            except RequestAborted:
                return
            else:
                # WSGI reads no more than Content-Length, which a chunked request lacks.
                _set_content_length(scope, body_file.tell())
                body_file.seek(0)
                await application(scope, replay_body, send)

    return handle_request


async def _receive_body(
    scope: HTTPScope, receive: ASGIReceiveCallable, body_file: IO[bytes]
) -> None:
    headers = dict(scope["headers"])
    content_type = headers.get(b"content-type", b"")
    _check_body_size(content_type, int(headers.get(b"content-length", 0)))
    while (message := await receive())["type"] == "http.request":
        body_file.write(message["body"])
        _check_body_size(content_type, body_file.tell())
        if not message.get("more_body"):
            return
    raise RequestAborted


def _set_content_length(scope: HTTPScope, byte_count: int) -> None:
    other_headers = [header for header in scope["headers"] if header[0] != b"content-length"]
    scope["headers"] = [*other_headers, (b"content-length", str(byte_count).encode())]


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
