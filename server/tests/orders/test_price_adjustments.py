from tests.support.assertions import assert_fields, expect_refusal, expect_status_refusal


def test_negative_adjustment_lowers_debt_and_keeps_total(shop):
    shop.scan_in("30")

    order = shop.adjust_price(shop.ship_sale("30", "180.00"), "-360.00")

    assert_fields(order, total="5400.00", adjustmentAmount="-360.00", outstandingAmount="5040.00")
    assert shop.get_contact(shop.customer)["balance"] == "5040.00"


def test_positive_adjustment_raises_debt(shop, sale):
    assert shop.adjust_price(sale, "50.00")["outstandingAmount"] == "950.00"


def test_adjustment_of_purchase_keeps_stock_value(shop):
    shop.adjust_price(shop.receive_purchase("10", "100.00"), "-50.00")

    assert shop.get_contact(shop.supplier)["balance"] == "950.00"
    assert shop.get_level()["stockValue"] == "1000.00"


def test_adjustment_below_zero_is_refused(shop, sale):
    message = "The order comes to 900.00, so it cannot be lowered by more."

    with expect_refusal(shop, f"409 exceeds_order_amount: {message}"):
        shop.adjust_price(sale, "-900.01")


def test_adjustment_needs_note(shop, sale):
    response = shop.owner.send("post", f"/orders/{sale['id']}/price-adjustments", amount="-1.00")

    assert list(response.json()["fieldErrors"]) == ["note"]


def test_draft_cannot_be_adjusted(shop, draft):
    with expect_status_refusal(shop, draft, "Draft"):
        shop.adjust_price(draft, "-10.00")


def test_full_return_of_lowered_order_credits_only_what_was_paid(shop, sale):
    shop.adjust_price(shop.fulfill_order(sale), "-100.00")
    shop.record_receipt(sale, "800.00")

    shop.return_first_line(sale, "10")

    assert_fields(shop.get_contact(shop.customer), balance="-800.00", availableCredit="800.00")


def test_cancellation_withdraws_adjustment(shop, sale):
    shop.adjust_price(sale, "-100.00")

    order = shop.post_order_action(sale, "cancel")

    assert order["adjustmentAmount"] == "0.00"
    assert shop.get_contact(shop.customer)["balance"] == "0.00"
