from tests.support.assertions import assert_fields, expect_refusal, expect_status_refusal


def test_prepayment_is_credit_and_pays_no_order(shop, sale):
    entry = shop.record_receipt(sale, "1000.00", isPrepayment=True)

    assert entry["orderId"] is None
    assert_fields(shop.get_contact(shop.customer), balance="-100.00", availableCredit="1000.00")


def test_prepayment_settles_opening_balance_first(shop):
    shop.set_opening_balance("200.00")

    shop.record_prepayment("500.00")

    assert_fields(shop.get_contact(shop.customer), balance="-300.00", availableCredit="300.00")


def test_allocation_pays_order_and_keeps_balance(shop, sale):
    shop.record_prepayment("500.00")

    order = shop.post_order_action(sale, "allocations", amount="300.00")

    assert_fields(order, paid="300.00", outstandingAmount="600.00")
    assert_fields(shop.get_contact(shop.customer), balance="400.00", availableCredit="200.00")


def test_credit_applied_to_two_orders_leaves_the_rest_of_the_second(shop):
    first_order = shop.create_order("sale", "1", "300.00")
    second_order = shop.create_order("sale", "1", "450.00")
    shop.record_prepayment("500.00")

    shop.post_order_action(first_order, "allocations", amount="300.00")
    shop.post_order_action(second_order, "allocations", amount="200.00")

    assert_fields(shop.get_contact(shop.customer), balance="250.00", availableCredit="0.00")


def test_allocation_above_credit_is_refused(shop, sale):
    shop.record_prepayment("500.00")

    with expect_refusal(shop, "409 exceeds_available_credit: Only 500.00 of credit is available."):
        shop.post_order_action(sale, "allocations", amount="500.01")


def test_allocation_above_outstanding_amount_is_refused(shop, sale):
    shop.record_prepayment("1000.00")

    with expect_refusal(shop, "409 exceeds_outstanding_amount: Only 900.00 is outstanding."):
        shop.post_order_action(sale, "allocations", amount="900.01")


def test_money_paid_on_cancelled_order_becomes_credit(shop):
    order = shop.create_order("sale", "10", "90.00")
    shop.record_receipt(order, "400.00")

    shop.post_order_action(order, "cancel")

    assert_fields(shop.get_contact(shop.customer), balance="-400.00", availableCredit="400.00")


def test_return_turns_only_overpayment_into_credit(shop, sale):
    shop.record_receipt(sale, "800.00")

    order = shop.return_first_line(sale, "2")

    assert_fields(order, paid="720.00", outstandingAmount="0.00")
    assert shop.get_contact(shop.customer)["availableCredit"] == "80.00"


def test_reversal_of_paid_shipment_leaves_the_order_paid(shop, sale):
    shop.record_receipt(sale, "900.00")

    order = shop.reverse_fulfillment(sale)

    assert_fields(order, status="confirmed", paid="900.00", outstandingAmount="0.00")


def test_refund_to_customer_pays_out_credit(shop):
    shop.record_prepayment("500.00")

    refund = shop.record_refund("200.00")

    assert refund["direction"] == "out"
    assert_fields(shop.get_contact(shop.customer), balance="-300.00", availableCredit="300.00")


def test_refund_from_supplier_is_money_in(shop):
    shop.create_entry("payment", "500.00", contactId=shop.supplier["id"], isPrepayment=True)

    refund = shop.create_entry("refund", "200.00", contactId=shop.supplier["id"])

    assert refund["direction"] == "in"
    assert shop.get_contact(shop.supplier)["balance"] == "-300.00"


def test_refund_above_credit_is_refused(shop):
    shop.record_prepayment("500.00")

    with expect_refusal(shop, "409 exceeds_available_credit: Only 500.00 of credit is available."):
        shop.record_refund("500.01")


def test_refund_cannot_refer_to_draft(shop):
    shop.record_prepayment("500.00")
    draft = shop.create_order("sale", status="draft")

    with expect_status_refusal(shop, draft, "Draft"):
        shop.record_refund("100.00", orderId=draft["id"])
