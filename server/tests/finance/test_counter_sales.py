from tests.support.assertions import assert_fields, expect_refusal


def post_counter_sale(shop, qty, unit_price, **receipt_fields):
    return shop.owner.post(
        "/counter-sales",
        contactId=shop.customer["id"],
        warehouseId=shop.warehouse["id"],
        lines=[shop.build_line(qty, unit_price)],
        receipt={"method": "wechat", **receipt_fields},
    )


def test_counter_sale_is_shipped_and_paid(shop):
    shop.scan_in("10")

    order = post_counter_sale(shop, "2", "180.00")

    assert_fields(order, status="completed", paid="360.00", outstandingAmount="0.00")
    assert shop.get_level()["qty"] == "8.000"


def test_round_off_lowers_receipt_amount(shop):
    shop.scan_in("10")

    post_counter_sale(shop, "2", "181.50", discountAmount="3.00")

    [receipt] = shop.owner.get("/finance-entries")["results"]
    assert_fields(receipt, amount="360.00", discountAmount="3.00", method="wechat")


def test_free_counter_sale_has_no_receipt(shop):
    shop.scan_in("10")

    post_counter_sale(shop, "1", "0.00")

    assert shop.owner.get("/finance-entries")["results"] == []


def test_counter_sale_above_stock_saves_nothing(shop):
    shop.scan_in("1")

    with expect_refusal(shop, "409 insufficient_stock: Only 1 in stock"):
        post_counter_sale(shop, "2", "180.00")
