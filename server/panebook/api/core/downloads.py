"""Sends a stored file without holding it in memory."""

from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.db.models.fields.files import FieldFile
from django.http import HttpRequest, HttpResponseBase, StreamingHttpResponse
from django.middleware.gzip import GZipMiddleware
from django.utils.http import content_disposition_header

CHUNK_BYTES = 1024 * 1024


class NonStreamingGZipMiddleware(GZipMiddleware):
    """A stream would be compressed on the event loop, and PDFs and workbooks already are."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        return response if response.streaming else super().process_response(request, response)


def build_download_response(
    file: FieldFile, file_name: str, mime_type: str
) -> StreamingHttpResponse:
    headers = {
        "Content-Disposition": str(content_disposition_header(True, file_name)),
        "Content-Length": str(file.size),
    }
    return StreamingHttpResponse(_read_chunks(file), content_type=mime_type, headers=headers)


async def _read_chunks(file: FieldFile) -> AsyncIterator[bytes]:
    """Under ASGI, Django buffers all of a synchronous iterator such as FileResponse's."""
    with await sync_to_async(file.open)():
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk
