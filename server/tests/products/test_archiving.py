from tests.support.assertions import expect_refusal

HAS_STOCK = "409 has_stock: Clear float 6 mm still has stock, so it cannot be archived."
HAS_ORDERS = "409 has_open_orders: Clear float 6 mm has open orders, so it cannot be archived."
ARCHIVED = "409 archived: Clear float 6 mm is archived. Restore it first."


def archive_product(shop):
    return shop.owner.patch(f"/products/{shop.product['id']}", archived=True)


def delete_product(shop):
    return shop.owner.delete(f"/products/{shop.product['id']}")


def test_delete_removes_unreferenced_product(shop):
    delete_product(shop)

    assert shop.owner.get("/products")["results"] == []


def test_delete_archives_referenced_product(shop):
    shop.scan_in("1")
    shop.scan_out("1")

    assert delete_product(shop)["archived"] is True


def test_product_with_stock_cannot_be_archived(shop):
    shop.scan_in("1")

    with expect_refusal(shop, HAS_STOCK):
        archive_product(shop)


def test_product_with_stock_cannot_be_deleted(shop):
    shop.scan_in("1")

    with expect_refusal(shop, HAS_STOCK):
        delete_product(shop)


def test_product_with_open_order_cannot_be_archived(shop):
    shop.create_order("sale")

    with expect_refusal(shop, HAS_ORDERS):
        archive_product(shop)


def test_archived_product_cannot_be_ordered(shop):
    archive_product(shop)

    with expect_refusal(shop, ARCHIVED):
        shop.create_order("sale")


def test_archived_product_cannot_gain_stock(shop):
    archive_product(shop)

    with expect_refusal(shop, ARCHIVED):
        shop.scan_in("1")


def test_archived_product_can_be_restored(shop):
    archive_product(shop)

    product = shop.owner.patch(f"/products/{shop.product['id']}", archived=False)

    assert product["archived"] is False
