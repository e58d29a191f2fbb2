from tests.support.assertions import assert_fields, expect_refusal, expect_status_refusal


def post_counter_sale(shop, qty, unit_price, *, draft=None, **receipt_fields):
    return shop.owner.post(
        f"/orders/{draft['id']}/counter-sale" if draft else "/counter-sales",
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


def test_draft_is_shipped_and_paid_with_its_edited_lines(shop):
    shop.scan_in("10")
    draft = shop.create_order("sale", "5", "200.00", status="draft")

    order = post_counter_sale(shop, "2", "180.00", draft=draft)

    assert_fields(order, number=draft["number"], status="completed", paid="360.00")
    assert shop.get_level()["qty"] == "8.000"


def test_draft_above_stock_is_unchanged(shop):
    shop.scan_in("1")
    draft = shop.create_order("sale", status="draft")

    with expect_refusal(shop, "409 insufficient_stock: Only 1 in stock"):
        post_counter_sale(shop, "2", "180.00", draft=draft)


def test_confirmed_order_is_refused_as_draft(shop):
    shop.scan_in("10")
    order = shop.create_order("sale")

    with expect_status_refusal(shop, order, "Confirmed"):
        post_counter_sale(shop, "2", "180.00", draft=order)


def test_purchase_is_refused_as_draft(shop):
    message = "Sales and receipts need a customer; purchases and payments, a supplier."
    draft = shop.create_order("purchase", status="draft")

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        post_counter_sale(shop, "2", "180.00", draft=draft)
