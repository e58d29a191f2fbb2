"""The limits of the ASGI layer, which refuses a body before Django reads it."""

import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

MEGABYTE = 1024 * 1024
TIMEOUT_SECONDS = 30

pytestmark = pytest.mark.django_db(transaction=True)


async def send_request(headers, chunks=(), *, is_complete=False, path="/imports"):
    """POST chunks without a token. Return the status code and message of the response."""
    encoded_headers = [(name.encode(), str(value).encode()) for name, value in headers.items()]
    scope = {
        "type": "http",
        "method": "POST",
        "path": path,
        "query_string": b"",
        "http_version": "1.1",
        "headers": encoded_headers,
        "client": ("127.0.0.1", 50000),
    }
    communicator = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await communicator.send_input({"type": "http.request", "body": chunk, "more_body": True})
    if is_complete:
        await communicator.send_input({"type": "http.request", "body": b""})
    response_start = await communicator.receive_output(TIMEOUT_SECONDS)
    response_body = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.wait(TIMEOUT_SECONDS)
    return response_start["status"], json.loads(response_body["body"])["message"]


async def test_json_over_2_mb_is_refused_before_its_body_arrives():
    response = await send_request({"content-length": 2 * MEGABYTE + 1})

    assert response == (413, "This is larger than the limit of 2 MB.")


async def test_chunked_json_is_refused_once_it_exceeds_2_mb():
    response = await send_request({}, [bytes(MEGABYTE), bytes(MEGABYTE), bytes(1)])

    assert response == (413, "This is larger than the limit of 2 MB.")


async def test_upload_over_10_mb_is_refused_before_its_body_arrives():
    headers = {"content-type": "multipart/form-data", "content-length": 11 * MEGABYTE}

    assert await send_request(headers) == (413, "This is larger than the limit of 10 MB.")


@pytest.mark.parametrize(
    ("content_type", "megabyte_count"), [("application/json", 2), ("multipart/form-data", 10)]
)
async def test_body_at_the_limit_reaches_authentication(content_type, megabyte_count):
    chunks = [bytes(MEGABYTE)] * megabyte_count

    status_code, _ = await send_request({"content-type": content_type}, chunks, is_complete=True)

    assert status_code == 401


async def test_chunked_body_without_content_length_reaches_the_view():
    headers = {"content-type": "application/json"}
    chunks = [b'{"email": ', b'"mei"}']

    response = await send_request(headers, chunks, is_complete=True, path="/auth/code")

    assert response == (400, "Enter a valid email address.")


async def test_refusal_follows_accept_language():
    _, message = await send_request({"accept-language": "zh", "content-length": 3 * MEGABYTE})

    assert message == "大小超过了 2 MB 的上限。"
