"""Notifies sockets through the channel layer, after the current transaction commits.

A message's type is the name of the consumer method that handles it.
"""

import asyncio
import logging
from contextvars import ContextVar
from datetime import UTC, datetime
from functools import partial
from uuid import UUID

from asgiref.sync import async_to_sync
from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, Scope
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 5

_server_loop: ContextVar[asyncio.AbstractEventLoop | None] = ContextVar("server_loop", default=None)


def format_cursor(sync_timestamp: datetime) -> str:
    return sync_timestamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")


def get_company_group_name(company_id: UUID) -> str:
    return f"company.{company_id}"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_record_changed(company_id: UUID, sync_timestamp: datetime) -> None:
    message = {
        "type": "push_record_changed",
        "company_id": str(company_id),
        "cursor": format_cursor(sync_timestamp),
    }
    transaction.on_commit(partial(_publish, get_company_group_name(company_id), message))


def publish_access_revoked(user_id: UUID) -> None:
    """Make each socket of user_id check its token and memberships again."""
    message = {"type": "renew_access"}
    transaction.on_commit(partial(_publish, get_user_group_name(user_id), message))


def publish_in_background(application: ASGI3Application) -> ASGI3Application:
    """Wrap application so that its responses do not wait for Redis."""

    async def handle_request(
        scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        _server_loop.set(asyncio.get_running_loop())
        await application(scope, receive, send)

    return handle_request


def _publish(group_name: str, message: dict[str, str]) -> None:
    if server_loop := _server_loop.get():
        asyncio.run_coroutine_threadsafe(_send_to_group(group_name, message), server_loop)
    else:
        # A Celery worker or management command has no event loop that outlives this call.
        async_to_sync(_send_to_group)(group_name, message)


async def _send_to_group(group_name: str, message: dict[str, str]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except Exception as error:
        # Devices also poll /sync, and each heartbeat checks access, so a lost event is a delay.
        logger.warning("group_send to %s failed: %r", group_name, error)
