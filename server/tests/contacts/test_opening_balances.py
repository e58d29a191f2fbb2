from tests.support.assertions import assert_fields, expect_refusal


def test_opening_balance_is_first_balance(shop):
    contact = shop.owner.post("/contacts", kind="customer", name="Buyer", openingBalance="1200.00")

    assert_fields(contact, balance="1200.00", openingOutstandingAmount="1200.00")


def test_negative_opening_balance_is_credit(shop):
    contact = shop.set_opening_balance("-200.00")

    assert_fields(contact, balance="-200.00", availableCredit="200.00")


def test_changed_opening_balance_moves_balance_by_difference(shop):
    shop.set_opening_balance("1200.00")
    shop.create_order("sale", "1", "100.00")

    assert shop.set_opening_balance("1000.00")["balance"] == "1100.00"


def test_lowering_paid_opening_balance_leaves_credit(shop):
    shop.set_opening_balance("300.00")
    shop.record_prepayment("300.00")

    assert shop.set_opening_balance("200.00")["availableCredit"] == "100.00"


def test_refunded_opening_credit_cannot_be_removed(shop):
    shop.set_opening_balance("-200.00")
    shop.record_refund("150.00")
    message = "150.00 of this credit has been applied or refunded, so it cannot be removed."

    with expect_refusal(shop, f"409 opening_credit_used: {message}"):
        shop.set_opening_balance("0.00")


def test_round_off_on_opening_balance_cannot_become_credit(shop):
    shop.set_opening_balance("1050.00")
    shop.create_entry("receipt", "1000.00", discountAmount="50.00", contactId=shop.customer["id"])
    message = "50.00 of the opening balance has been rounded off. Void that entry first."

    with expect_refusal(shop, f"409 opening_below_discount: {message}"):
        shop.set_opening_balance("0.00")
