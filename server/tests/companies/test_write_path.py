from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from channels.layers import InMemoryChannelLayer
from django.db import connection, transaction
from django.utils import timezone

from panebook.companies.models import Company
from tests.support.api_client import ApiError
from tests.support.assertions import expect_refusal


@pytest.fixture
def client_id():
    return str(uuid4())


def test_repeated_client_id_returns_the_first_response(shop, client_id):
    first_movement = shop.scan_in("5", clientId=client_id)

    assert shop.scan_in("7", clientId=client_id) == first_movement


def test_repeated_client_id_posts_once(shop, client_id):
    shop.scan_in("5", clientId=client_id)

    shop.scan_in("5", clientId=client_id)

    assert shop.get_level()["qty"] == "5.000"


def test_replay_precedes_the_role_check(shop, client_id):
    clerk = shop.add_member("sales")
    body = {"clientId": client_id, "kind": "customer", "name": "Eastside Windows"}
    contact = clerk.post("/contacts", **body)
    shop.update_member(clerk.member, role="warehouse")

    assert clerk.post("/contacts", **body) == contact


def test_client_id_of_another_user_is_not_replayed(shop, client_id):
    shop.owner.post("/contacts", clientId=client_id, kind="supplier", name="Northern Float")
    clerk = shop.add_member("sales")

    contact = clerk.post("/contacts", clientId=client_id, kind="customer", name="Eastside Windows")

    assert contact["name"] == "Eastside Windows"


def test_refused_write_can_be_retried_with_its_client_id(shop, client_id):
    with pytest.raises(ApiError, match="Only 0 in stock"):
        shop.scan_out("5", clientId=client_id)
    shop.scan_in("8")

    shop.scan_out("5", clientId=client_id)

    assert shop.get_level()["qty"] == "3.000"


def test_write_without_a_client_id_is_refused(shop):
    with expect_refusal(shop, "400 invalid_input: This field may not be null."):
        shop.scan_in("5", clientId=None)


def test_write_succeeds_when_publishing_fails(committed_shop, monkeypatch):
    async def fail_to_send(*args):
        raise ConnectionError

    monkeypatch.setattr(InMemoryChannelLayer, "group_send", fail_to_send)

    committed_shop.scan_in("5")

    assert committed_shop.get_level()["qty"] == "5.000"


def test_write_to_a_locked_company_answers_busy(committed_shop):
    def create_warehouse():
        try:
            return committed_shop.owner.send("post", "/warehouses", name="North yard")
        finally:
            connection.close()

    with transaction.atomic(), ThreadPoolExecutor() as executor:
        Company.objects.select_for_update().get(id=committed_shop.company["id"])
        response = executor.submit(create_warehouse).result()

    assert response.status_code == 503


def test_records_keep_their_posting_order_when_the_clock_is_behind(shop, time_machine):
    order = shop.create_order("purchase", lines=[shop.build_line("1", "90.00")] * 5)
    time_machine.move_to(timezone.now() + timedelta(minutes=2))
    shop.fulfill_order(order)
    time_machine.shift(timedelta(minutes=-1))

    events = shop.return_first_line(order, "1")["events"]

    assert [event["type"] for event in events] == ["confirmation", "fulfillment", "return"]
