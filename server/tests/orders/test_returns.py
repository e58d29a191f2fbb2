from tests.support.assertions import assert_fields, expect_refusal


def test_customer_return_enters_at_shipment_cost(shop):
    shop.receive_purchase("100", "130.00")
    order = shop.ship_sale("30", "180.00")
    shop.receive_purchase("30", "150.00")

    shop.return_first_line(order, "10")

    assert_fields(shop.get_level(), qty="110.000", stockValue="14900.00")


def test_customer_return_is_credited_at_line_price(shop, sale):
    order = shop.return_first_line(shop.fulfill_order(sale), "2")

    assert_fields(order, status="completed", adjustmentAmount="-180.00", outstandingAmount="720.00")
    assert shop.get_contact(shop.customer)["balance"] == "720.00"


def test_return_records_author_date_and_note(shop, sale):
    shop.fulfill_order(sale)

    order = shop.return_first_line(sale, "2", date="2026-03-09", note="Wrong tint")

    assert_fields(
        order["events"][-1], memberId=shop.owner.member["id"], date="2026-03-09", note="Wrong tint"
    )


def test_return_can_enter_other_warehouse(shop, sale):
    warehouse = shop.create_warehouse()

    shop.return_first_line(shop.fulfill_order(sale), "2", warehouseId=warehouse["id"])

    assert_fields(shop.get_level(warehouse=warehouse), qty="2.000", stockValue="120.00")


def test_damaged_return_is_written_off_at_shipment_cost(shop, sale):
    shop.fulfill_order(sale)
    shop.scan_in("10", "100.00")

    shop.return_first_line(sale, "2", is_damaged=True)

    [write_off] = shop.owner.get("/movements", sourceType="breakage")["results"]
    assert_fields(write_off, reason="damaged_return", costAmount="-120.00")
    assert_fields(shop.get_level(), qty="100.000", stockValue="6400.00")


def test_return_after_closing_is_credited_at_line_price(shop, sale):
    shop.fulfill_order(sale, "4")
    shop.post_order_action(sale, "close")

    order = shop.return_first_line(sale, "1")

    assert_fields(order, status="completed", outstandingAmount="270.00")


def test_return_of_archived_product_asks_to_restore_it(shop):
    shop.scan_in("1")
    order = shop.ship_sale("1", "90.00")
    shop.owner.patch(f"/products/{shop.product['id']}", archived=True)

    with expect_refusal(shop, "409 archived: Clear float 6 mm is archived. Restore it first."):
        shop.return_first_line(order, "1")


def test_return_above_shipped_qty_is_refused(shop, sale):
    shop.fulfill_order(sale, "4")
    message = "Only 4 of Clear float 6 mm can be returned; you entered 5."

    with expect_refusal(shop, f"409 exceeds_returnable_qty: {message}"):
        shop.return_first_line(sale, "5")


def test_earlier_return_lowers_returnable_qty(shop, sale):
    shop.return_first_line(shop.fulfill_order(sale, "4"), "3")
    message = "Only 1 of Clear float 6 mm can be returned; you entered 2."

    with expect_refusal(shop, f"409 exceeds_returnable_qty: {message}"):
        shop.return_first_line(sale, "2")


def test_partial_returns_sum_to_line_amount(shop):
    shop.scan_in("3")
    order = shop.create_order("sale", lines=[shop.build_line("3", "33.00", extraAmount="1.00")])
    shop.fulfill_order(order)

    adjustments = [shop.return_first_line(order, "1")["adjustmentAmount"] for _ in range(3)]

    assert adjustments == ["-33.33", "-66.67", "-100.00"]


def test_supplier_return_leaves_at_average_cost_and_is_credited_at_line_price(shop):
    order = shop.receive_purchase("10", "100.00")
    shop.receive_purchase("100", "10.00")
    shop.scan_out("100")

    shop.return_first_line(order, "8")

    [movement] = shop.owner.get("/movements", sourceType="purchase_return")["results"]
    assert_fields(movement, costAmount="-145.46", varianceAmount="-654.54")
    assert_fields(shop.get_level(), qty="2.000", avgCost="18.18")
    assert shop.get_contact(shop.supplier)["balance"] == "1200.00"


def test_supplier_return_above_received_qty_is_refused(shop):
    shop.scan_in("10")
    order = shop.fulfill_order(shop.create_order("purchase", "10"), "4")
    message = "Only 4 of Clear float 6 mm can be returned; you entered 5."

    with expect_refusal(shop, f"409 exceeds_returnable_qty: {message}"):
        shop.return_first_line(order, "5")


def test_supplier_return_above_stock_is_refused(shop):
    order = shop.receive_purchase("10", "100.00")
    shop.scan_out("7")

    with expect_refusal(shop, "409 insufficient_stock: Only 3 in stock"):
        shop.return_first_line(order, "5")
