"""Version 2.0.0 of Phoenix's socket protocol."""

import base64
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

import orjson

from panebook.accounts.errors import InvalidTokenError
from panebook.api.core.json import JsonObject
from panebook.common.errors import RecordNotFoundError

SUBPROTOCOL = "phoenix"
TOKEN_SUBPROTOCOL_PREFIX = "base64url.bearer.phx."
TOPIC_PREFIX = "company:"
MAX_FRAME_LENGTH = 4096


class Frame(NamedTuple):
    join_ref: str | None
    ref: str | None
    topic: str
    event: str
    payload: JsonObject


def decode_frame(text: str) -> Frame:
    """Raises ValueError if text is not a frame."""
    if len(text) > MAX_FRAME_LENGTH:
        raise ValueError(f"text is longer than {MAX_FRAME_LENGTH} characters")
    match orjson.loads(text):
        case [str() | None, str() | None, str(), str(), dict()] as fields:
            return Frame(*fields)
    raise ValueError("text is not [joinRef, ref, topic, event, payload]")


def encode_frame(frame: Frame) -> str:
    return orjson.dumps(list(frame)).decode()


def build_reply(request: Frame, status: str, **response: str) -> Frame:
    return request._replace(event="phx_reply", payload={"status": status, "response": response})


def read_auth_token(subprotocols: Iterable[str]) -> str:
    """Return the client's authToken. Despite its prefix, it is unpadded standard base64."""
    for subprotocol in subprotocols:
        if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
            encoded_token = subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
            try:
                return base64.b64decode(encoded_token + "=" * (-len(encoded_token) % 4)).decode()
            except ValueError as error:
                raise InvalidTokenError from error
    raise InvalidTokenError


def read_company_id(topic: str) -> UUID:
    """Raises RecordNotFoundError unless topic is "company:<uuid>"."""
    if not topic.startswith(TOPIC_PREFIX):
        raise RecordNotFoundError
    try:
        return UUID(topic.removeprefix(TOPIC_PREFIX))
    except ValueError as error:
        raise RecordNotFoundError from error
