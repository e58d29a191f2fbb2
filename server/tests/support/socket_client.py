import base64
import json
from contextlib import asynccontextmanager

from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from panebook.api.socket.protocol import Frame

TIMEOUT_SECONDS = 10


class SocketClient(ApplicationCommunicator):
    """Speaks to the ASGI application as the phoenix client does."""

    def __init__(self, token):
        encoded_token = base64.b64encode(token.encode()).decode().rstrip("=")
        subprotocols = ["phoenix", f"base64url.bearer.phx.{encoded_token}"]
        scope = {"type": "websocket", "path": "/socket/websocket", "subprotocols": subprotocols}
        super().__init__(application, scope)

    async def receive_event(self):
        return await self.receive_output(TIMEOUT_SECONDS)

    async def receive_frame(self):
        return Frame(*json.loads((await self.receive_event())["text"]))

    async def receive_all_frames(self):
        frames = [await self.receive_frame()]
        while not await self.receive_nothing():
            frames.append(await self.receive_frame())
        return frames

    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def push_event(self, topic, event):
        """Return the reply."""
        await self.send_text(json.dumps(["1", "2", topic, event, {}]))
        return await self.receive_frame()


@asynccontextmanager
async def open_socket(token):
    """Yield a SocketClient whose handshake attribute is the server's accept or close event."""
    socket = SocketClient(token)
    await socket.send_input({"type": "websocket.connect"})
    socket.handshake = await socket.receive_event()
    try:
        yield socket
    finally:
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})
        await socket.wait(TIMEOUT_SECONDS)


@asynccontextmanager
async def join_company(client):
    async with open_socket(client.token) as socket:
        reply = await socket.push_event(f"company:{client.member['companyId']}", "phx_join")
        assert reply.payload["status"] == "ok"
        yield socket
