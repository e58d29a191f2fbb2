from uuid import uuid4

import time_machine
from django.core.management import call_command
from django.utils import timezone

from panebook.api.sync import changes


def get_cursor(client):
    return client.get("/sync")["cursor"]


def get_ids(records):
    return {record["id"] for record in records}


def test_sync_without_a_cursor_is_a_snapshot(shop):
    product = shop.create_product()

    response = shop.owner.get("/sync")

    assert response["isSnapshot"] is True
    assert response["products"] == [product]


def test_delta_holds_only_the_records_changed_after_the_cursor(shop):
    shop.create_product()
    cursor = get_cursor(shop.owner)
    later_product = shop.create_product()

    response = shop.owner.get("/sync", since=cursor)

    assert response["isSnapshot"] is False
    assert response["products"] == [later_product]


def test_change_within_the_same_microsecond_is_not_missed(shop):
    with time_machine.travel(timezone.now(), tick=False):
        shop.create_product()
        cursor = get_cursor(shop.owner)
        later_product = shop.create_product()

    assert shop.owner.get("/sync", since=cursor)["products"] == [later_product]


def test_receipt_also_sends_its_order_and_contact(shop):
    order = shop.create_order("sale", "9", "100.00")
    cursor = get_cursor(shop.owner)
    shop.record_receipt(order, "400.00")

    response = shop.owner.get("/sync", since=cursor)

    assert [order["outstandingAmount"] for order in response["orders"]] == ["500.00"]
    assert [contact["balance"] for contact in response["contacts"]] == ["500.00"]


def test_deleted_draft_is_listed_in_the_delta(shop):
    draft = shop.create_order("sale", status="draft")
    cursor = get_cursor(shop.owner)
    shop.owner.delete(f"/orders/{draft['id']}")

    response = shop.owner.get("/sync", since=cursor)

    assert response["deletedRecords"] == [{"type": "order", "id": draft["id"]}]


def test_confirmation_sends_the_order_and_its_contact_to_warehouse_staff(shop):
    keeper = shop.add_member("warehouse")
    draft = shop.create_order("sale", status="draft")
    cursor = get_cursor(keeper)
    shop.post_order_action(draft, "confirm")

    response = keeper.get("/sync", since=cursor)

    assert get_ids(response["orders"]) == {draft["id"]}
    assert get_ids(response["contacts"]) == {shop.customer["id"]}


def test_role_change_forces_one_snapshot(shop):
    clerk = shop.add_member("sales")
    cursor = get_cursor(clerk)
    shop.update_member(clerk.member, role="warehouse")

    first_response = clerk.get("/sync", since=cursor)
    second_response = clerk.get("/sync", since=first_response["cursor"])

    assert [first_response["isSnapshot"], second_response["isSnapshot"]] == [True, False]


def test_force_snapshots_command_invalidates_a_current_cursor(shop):
    cursor = get_cursor(shop.owner)

    call_command("force_snapshots")

    assert shop.owner.get("/sync", since=cursor)["isSnapshot"] is True


def test_cursor_later_than_the_company_gets_a_snapshot(shop):
    assert shop.owner.get("/sync", since="2099-01-01T00:00:00.000000Z")["isSnapshot"] is True


def test_very_large_delta_becomes_a_snapshot(shop, monkeypatch):
    monkeypatch.setattr(changes, "MAX_DELTA_ROW_COUNT", 1)
    cursor = get_cursor(shop.owner)
    shop.create_product()
    shop.create_product()

    assert shop.owner.get("/sync", since=cursor)["isSnapshot"] is True


def test_snapshot_holds_every_open_order_and_only_the_latest_others(shop, monkeypatch):
    monkeypatch.setattr(changes, "SNAPSHOT_HISTORY_COUNT", 1)
    open_orders = [
        shop.create_order("sale", status="draft"),
        shop.create_order("sale"),
        shop.receive_purchase("1", "100.00"),
    ]
    shop.post_order_action(shop.create_order("sale"), "cancel")
    latest_order = shop.post_order_action(shop.create_order("sale"), "cancel")

    assert get_ids(shop.owner.get("/sync")["orders"]) == get_ids([*open_orders, latest_order])


def test_snapshot_holds_only_the_latest_movements(shop, monkeypatch):
    monkeypatch.setattr(changes, "SNAPSHOT_HISTORY_COUNT", 1)
    shop.scan_in("1")
    latest_movement = shop.scan_in("2")

    assert shop.owner.get("/sync")["movements"] == [latest_movement]


def test_pending_write_that_was_saved_is_reported_as_committed(shop):
    client_id = str(uuid4())
    shop.scan_in("1", clientId=client_id)

    assert shop.owner.get("/sync", pendingClientId=client_id)["isPendingCommitted"] is True


def test_unknown_pending_write_is_not_reported_as_committed(shop):
    assert shop.owner.get("/sync", pendingClientId=str(uuid4()))["isPendingCommitted"] is False
