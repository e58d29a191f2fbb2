import logging
from collections.abc import Iterable
from enum import IntEnum
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError

from panebook.accounts.models import User
from panebook.accounts.tokens import get_token_user
from panebook.api.socket import protocol
from panebook.api.socket.protocol import Frame, build_reply
from panebook.common.errors import PanebookError
from panebook.companies.events import get_company_group_name, get_user_group_name
from panebook.companies.selectors import get_active_member

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    INVALID_PAYLOAD = 1007
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013


class CompanyConsumer(AsyncWebsocketConsumer):
    """Pushes record_changed on the topic company:<id> to an active member's phoenix client.

    Access is checked at each join and heartbeat, and when it is revoked; never for a push.
    """

    def __init__(self) -> None:
        super().__init__()
        self.token = ""
        self.user_id: UUID | None = None
        self.joined_company_ids: set[UUID] = set()
        self.is_closed = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, OperationalError) as error:
            # The client reconnects with backoff and then syncs, so it misses no change.
            logger.warning("Closing a socket: %r", error)
            await self.close(CloseCode.TRY_AGAIN_LATER)

    async def connect(self) -> None:
        try:
            self.token = protocol.read_auth_token(self.scope["subprotocols"])
            self.user_id = (await authorize_user(self.token, [])).id
        except PanebookError:
            await self.close()
        else:
            await self._add_to_groups()
            await self.accept(protocol.SUBPROTOCOL)

    async def disconnect(self, code: int) -> None:
        self.is_closed = True
        for group_name in self._get_group_names():
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            frame = protocol.decode_frame(text_data or "")
        except ValueError:
            await self.close(CloseCode.INVALID_PAYLOAD)
            return
        try:
            await self._send_frame(await self._handle_frame(frame))
        except PanebookError as error:
            await self._send_frame(build_reply(frame, "error", reason=error.code))

    async def push_record_changed(self, message: dict[str, str]) -> None:
        if UUID(message["company_id"]) in self.joined_company_ids:
            topic = protocol.TOPIC_PREFIX + message["company_id"]
            payload = {"cursor": message["cursor"]}
            await self._send_frame(Frame(None, None, topic, "record_changed", payload))

    async def renew_access(self, message: dict[str, str] | None = None) -> None:
        """Renew the group memberships, which expire, or close the socket if access has ended."""
        try:
            await authorize_user(self.token, self.joined_company_ids)
        except PanebookError:
            await self.close(CloseCode.POLICY_VIOLATION)
        else:
            await self._add_to_groups()

    async def _handle_frame(self, frame: Frame) -> Frame:
        match frame.event:
            case "heartbeat":
                await self.renew_access()
            case "phx_join":
                await self._join_company(protocol.read_company_id(frame.topic))
            case "phx_leave":
                await self._leave_company(protocol.read_company_id(frame.topic))
            case _:
                return build_reply(frame, "error", reason="unknown_event")
        return build_reply(frame, "ok")

    async def _join_company(self, company_id: UUID) -> None:
        await authorize_user(self.token, [company_id])
        self.joined_company_ids.add(company_id)
        await self._add_to_groups()

    async def _leave_company(self, company_id: UUID) -> None:
        self.joined_company_ids.discard(company_id)
        group_name = get_company_group_name(company_id)
        await self.channel_layer.group_discard(group_name, self.channel_name)

    async def _add_to_groups(self) -> None:
        for group_name in self._get_group_names():
            await self.channel_layer.group_add(group_name, self.channel_name)

    def _get_group_names(self) -> list[str]:
        if self.user_id is None:
            return []
        company_group_names = map(get_company_group_name, self.joined_company_ids)
        return [get_user_group_name(self.user_id), *company_group_names]

    async def _send_frame(self, frame: Frame) -> None:
        if not self.is_closed:
            await self.send(protocol.encode_frame(frame))


async def authorize_user(token: str, company_ids: Iterable[UUID]) -> User:
    """Return the user of token. Raises PanebookError unless they are active in all company_ids."""

    def load_user() -> User:
        user = get_token_user(token)
        for company_id in company_ids:
            get_active_member(user, company_id)
        return user

    # All consumers share one thread by default, where a slow query would delay every push.
    return await database_sync_to_async(load_user, thread_sensitive=False)()
