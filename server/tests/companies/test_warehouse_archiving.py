import pytest

from tests.support.assertions import expect_refusal


@pytest.fixture
def warehouse(shop):
    return shop.owner.post("/warehouses", name="Yard")


def archive_warehouse(shop, warehouse):
    return shop.owner.patch(f"/warehouses/{warehouse['id']}", archived=True)


def test_last_active_warehouse_cannot_be_archived(shop, warehouse):
    archive_warehouse(shop, warehouse)

    with expect_refusal(shop, "409 last_warehouse: The last warehouse cannot be archived."):
        archive_warehouse(shop, shop.warehouse)


def test_warehouse_with_stock_cannot_be_archived(shop, warehouse):
    shop.scan_in("1", warehouseId=warehouse["id"])

    with expect_refusal(shop, "409 has_stock: Yard still has stock, so it cannot be archived."):
        archive_warehouse(shop, warehouse)


def test_warehouse_with_open_order_cannot_be_archived(shop, warehouse):
    shop.create_order("sale", warehouseId=warehouse["id"])
    message = "Yard has open orders, so it cannot be archived."

    with expect_refusal(shop, f"409 has_open_orders: {message}"):
        archive_warehouse(shop, warehouse)


def test_archived_warehouse_cannot_gain_stock(shop, warehouse):
    archive_warehouse(shop, warehouse)

    with expect_refusal(shop, "409 archived: Yard is archived. Restore it first."):
        shop.scan_in("1", warehouseId=warehouse["id"])


def test_delete_archives_warehouse_with_movements(shop, warehouse):
    shop.reverse_movement(shop.scan_in("1", warehouseId=warehouse["id"]))

    assert shop.owner.delete(f"/warehouses/{warehouse['id']}")["archived"] is True
