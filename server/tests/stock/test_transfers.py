from tests.support.assertions import assert_fields, expect_refusal


def test_transfer_posts_pair_of_movements(shop):
    shop.scan_in("10", "130.00")

    stock_out, stock_in = shop.transfer_stock("4", shop.create_warehouse())

    assert_fields(stock_out, type="transfer_out", sourceType="transfer", qty="-4.000")
    assert_fields(stock_in, type="transfer_in", sourceType="transfer", qty="4.000")


def test_transfer_carries_cost_into_average_of_destination(shop):
    destination = shop.create_warehouse()
    shop.scan_in("10", "130.00")
    shop.scan_in("4", "100.00", warehouseId=destination["id"])

    shop.transfer_stock("4", destination)

    assert_fields(shop.get_level(warehouse=destination), qty="8.000", avgCost="115.00")


def test_transfer_is_all_or_nothing(shop):
    destination = shop.create_warehouse()
    shop.scan_in("10")
    lines = [
        {"productId": shop.product["id"], "qty": "4"},
        {"productId": shop.create_product()["id"], "qty": "1"},
    ]

    with expect_refusal(shop, "409 insufficient_stock: Only 0 in stock"):
        shop.transfer_stock(None, destination, lines=lines)


def test_transfer_needs_two_warehouses(shop):
    shop.scan_in("10")

    with expect_refusal(shop, "400 invalid_input: Choose two different warehouses."):
        shop.transfer_stock("4", shop.warehouse)
