from typing import Any

from channels.security.websocket import WebsocketDenier

from panebook.api.socket.consumer import CompanyConsumer

SOCKET_PATH = "/socket/websocket"


async def route_socket(scope: Any, receive: Any, send: Any) -> None:
    consumer = CompanyConsumer() if scope["path"] == SOCKET_PATH else WebsocketDenier()
    await consumer(scope, receive, send)
