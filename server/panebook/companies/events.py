"""Notifies the sockets of a company through the channel layer."""

import asyncio
import logging
from datetime import UTC, datetime
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 5

# The event loop holds only weak references to its tasks.
_publish_tasks: set[asyncio.Task[None]] = set()


def format_cursor(sync_timestamp: datetime) -> str:
    return sync_timestamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")


def get_group_name(company_id: UUID) -> str:
    return f"company.{company_id}"


def publish_record_changed(company_id: UUID, sync_timestamp: datetime) -> None:
    """Send in the background on the server's event loop, so that Redis cannot stall a write."""
    message = {"type": "push_record_changed", "cursor": format_cursor(sync_timestamp)}
    async_to_sync(_start_publish_task)(get_group_name(company_id), message)


async def _start_publish_task(group_name: str, message: dict[str, str]) -> None:
    task = asyncio.create_task(_send_to_group(group_name, message))
    _publish_tasks.add(task)
    task.add_done_callback(_publish_tasks.discard)


async def _send_to_group(group_name: str, message: dict[str, str]) -> None:
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except Exception as error:
        # Devices also poll /sync, so a lost event only delays them.
        logger.warning("group_send to %s failed: %r", group_name, error)
