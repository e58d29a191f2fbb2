from asgiref.sync import sync_to_async

from tests.support.shop import Shop
from tests.support.socket_client import join_company, open_socket


async def test_server_selects_the_phoenix_subprotocol(committed_shop):
    async with open_socket(committed_shop.owner.token) as socket:
        assert socket.handshake == {"type": "websocket.accept", "subprotocol": "phoenix"}


async def test_invalid_token_is_refused(committed_shop):
    async with open_socket("not-a-token") as socket:
        assert socket.handshake["type"] == "websocket.close"


async def test_heartbeat_is_answered_with_its_ref(committed_shop):
    async with open_socket(committed_shop.owner.token) as socket:
        reply = await socket.push_event("phoenix", "heartbeat")

    assert reply == ("1", "2", "phoenix", "phx_reply", {"status": "ok", "response": {}})


async def test_write_pushes_the_new_cursor(committed_shop):
    async with join_company(committed_shop.owner) as socket:
        await sync_to_async(committed_shop.create_product)()
        frame = await socket.receive_frame()

    cursor = (await sync_to_async(committed_shop.owner.get)("/sync"))["cursor"]
    topic = f"company:{committed_shop.company['id']}"
    assert frame == (None, None, topic, "record_changed", {"cursor": cursor})


async def test_topic_of_another_company_cannot_be_joined(committed_shop):
    other_shop = await sync_to_async(Shop)()

    async with open_socket(other_shop.owner.token) as socket:
        reply = await socket.push_event(f"company:{committed_shop.company['id']}", "phx_join")

    assert reply.payload == {"status": "error", "response": {"reason": "not_found"}}


async def test_nothing_is_pushed_after_leaving(committed_shop):
    async with join_company(committed_shop.owner) as socket:
        await socket.push_event(f"company:{committed_shop.company['id']}", "phx_leave")
        await sync_to_async(committed_shop.create_product)()

        assert await socket.receive_nothing()


async def test_deactivation_closes_the_socket(committed_shop):
    clerk = await sync_to_async(committed_shop.add_member)("sales")

    async with join_company(clerk) as socket:
        await sync_to_async(committed_shop.update_member)(clerk.member, active=False)

        assert await socket.receive_event() == {"type": "websocket.close", "code": 1008}


async def test_signing_out_on_all_devices_closes_the_socket(committed_shop):
    async with join_company(committed_shop.owner) as socket:
        await sync_to_async(committed_shop.owner.post)("/auth/revoke-tokens")

        assert await socket.receive_event() == {"type": "websocket.close", "code": 1008}


async def test_malformed_frame_closes_the_socket(committed_shop):
    async with open_socket(committed_shop.owner.token) as socket:
        await socket.send_text('{"event": "phx_join"}')

        assert await socket.receive_event() == {"type": "websocket.close", "code": 1007}
