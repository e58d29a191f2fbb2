import time_machine

from tests.support.assertions import assert_fields, expect_refusal, expect_status_refusal
from tests.support.shop import Shop


def test_receiving_whole_purchase_completes_it(shop):
    order = shop.receive_purchase("50", "120.00")

    assert order["status"] == "completed"
    assert_fields(shop.get_level(), qty="50.000", avgCost="120.00")


def test_second_purchase_updates_avg_cost(shop):
    shop.receive_purchase("50", "120.00")

    shop.receive_purchase("50", "140.00")

    assert shop.get_level()["avgCost"] == "130.00"


def test_shipment_lowers_stock(shop):
    shop.receive_purchase("100", "130.00")

    shop.ship_sale("30", "180.00")

    assert_fields(shop.get_level(), qty="70.000", avgCost="130.00")


def test_shipment_movement_refers_to_order(shop, sale):
    shop.fulfill_order(sale)

    [movement] = shop.owner.get("/movements", type="out")["results"]

    assert_fields(movement, sourceType="sale", sourceId=sale["id"], sourceNumber="SO-20260301-001")


def test_partial_shipment_keeps_order_confirmed(shop, sale):
    order = shop.fulfill_order(sale, "4")

    assert order["status"] == "confirmed"
    assert order["lines"][0]["fulfilledQty"] == "4.000"


def test_shipment_above_stock_is_refused(shop):
    shop.scan_in("10")
    order = shop.create_order("sale", "12")

    with expect_refusal(shop, "409 insufficient_stock: Only 10 in stock"):
        shop.fulfill_order(order)


def test_refusal_of_two_lines_of_one_product_names_whole_stock(shop):
    shop.scan_in("10")
    order = shop.create_order("sale", lines=[shop.build_line("7", "90.00")] * 2)

    with expect_refusal(shop, "409 insufficient_stock: Only 10 in stock"):
        shop.fulfill_order(order)


def test_shipment_is_all_or_nothing(shop):
    shop.scan_in("10")
    unstocked_line = shop.build_line("1", "90.00", productId=shop.create_product()["id"])
    order = shop.create_order("sale", lines=[shop.build_line("1", "90.00"), unstocked_line])

    with expect_refusal(shop, "409 insufficient_stock: Only 0 in stock"):
        shop.fulfill_order(order)


def test_shipment_above_remaining_qty_is_refused(shop, sale):
    shop.fulfill_order(sale, "4")
    message = "Only 6 of Clear float 6 mm left on this order; you entered 7."

    with expect_refusal(shop, f"409 exceeds_remaining_qty: {message}") as refusal:
        shop.fulfill_order(sale, "7")

    details = refusal.value.body["details"]
    assert_fields(details, lineId=sale["lines"][0]["id"], remainingQty="6.000")


def test_line_cannot_appear_twice_in_shipment(shop, sale):
    line = {"lineId": sale["lines"][0]["id"], "qty": "6"}

    with expect_refusal(shop, "400 invalid_input: The same line appears more than once."):
        shop.fulfill_order(sale, lines=[line, line])


def test_line_of_other_order_cannot_be_shipped(shop, sale):
    [other_line] = shop.create_order("sale")["lines"]

    with expect_refusal(shop, "400 invalid_input: This line is not on the order."):
        shop.fulfill_order(sale, lines=[{"lineId": other_line["id"], "qty": "1"}])


def test_draft_cannot_be_shipped(shop, draft):
    with expect_status_refusal(shop, draft, "Draft"):
        shop.fulfill_order(draft)


def test_fulfillment_can_use_other_warehouse_and_date(shop):
    warehouse = shop.create_warehouse()

    shop.fulfill_order(
        shop.create_order("purchase"), warehouseId=warehouse["id"], date="2026-01-31"
    )

    [movement] = shop.owner.get("/movements")["results"]
    assert_fields(movement, warehouseId=warehouse["id"], date="2026-01-31")


@time_machine.travel("2026-03-05T04:00:00Z")
def test_fulfillment_date_defaults_to_today(db):
    shop = Shop()

    order = shop.fulfill_order(shop.create_order("purchase", date="2026-03-01"))

    assert order["events"][-1]["date"] == "2026-03-05"


def test_costs_of_partial_receipts_sum_to_line_amount(shop):
    order = shop.create_order("purchase", lines=[shop.build_line("3", "33.00", extraAmount="1.00")])

    for _ in range(3):
        shop.fulfill_order(order, "1")

    movements = shop.owner.get("/movements")["results"]
    assert [movement["costAmount"] for movement in movements] == ["33.33", "33.34", "33.33"]


def test_reversal_reopens_order(shop, sale):
    order = shop.reverse_fulfillment(shop.fulfill_order(sale))

    assert_fields(order, status="confirmed", outstandingAmount="900.00")
    assert order["lines"][0]["fulfilledQty"] == "0.000"


def test_shipment_is_reversed_at_original_cost(shop, sale):
    order = shop.fulfill_order(sale)
    shop.scan_in("10", "100.00")

    shop.reverse_fulfillment(order)

    assert_fields(shop.get_level(), qty="110.000", stockValue="7000.00")


def test_goods_receipt_is_reversed_at_original_cost(shop):
    order = shop.receive_purchase("10", "200.00")
    shop.receive_purchase("10", "100.00")

    shop.reverse_fulfillment(order)

    assert_fields(shop.get_level(), qty="10.000", stockValue="1000.00")


def test_reversal_after_closing_reopens_only_shipped_qty(shop, sale):
    shop.fulfill_order(sale, "4")
    shop.reverse_fulfillment(shop.post_order_action(sale, "close"))

    order = shop.fulfill_order(sale, "4")

    assert_fields(order, status="completed", outstandingAmount="360.00")


def test_fulfillment_is_reversed_only_once(shop, sale):
    order = shop.reverse_fulfillment(shop.fulfill_order(sale))

    with expect_refusal(shop, "409 already_reversed: This has already been reversed."):
        shop.reverse_fulfillment(order)


def test_goods_receipt_that_was_sold_cannot_be_reversed(shop):
    order = shop.receive_purchase("10", "130.00")
    shop.ship_sale("4", "180.00")

    with expect_refusal(shop, "409 insufficient_stock: Only 6 in stock"):
        shop.reverse_fulfillment(order)


def test_shipment_followed_by_return_cannot_be_reversed(shop, sale):
    order = shop.return_first_line(shop.fulfill_order(sale), "2")
    message = "2 of Clear float 6 mm came back after this delivery, so it cannot be reversed."

    with expect_refusal(shop, f"409 fulfillment_has_return: {message}"):
        shop.reverse_fulfillment(order)
