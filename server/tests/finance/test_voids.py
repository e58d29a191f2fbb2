from tests.support.assertions import assert_fields, expect_refusal


def test_void_entry_stays_listed_with_author_and_note(shop, sale):
    shop.void_entry(shop.record_receipt(sale, "400.00"), note="Wrong customer")

    [entry] = shop.owner.get("/finance-entries")["results"]

    assert_fields(entry, isVoid=True, voidedById=shop.owner.member["id"], voidNote="Wrong customer")


def test_void_entry_leaves_cash_totals(shop):
    shop.void_entry(shop.create_entry("expense", "25.00"))

    assert shop.owner.get("/finance-entries/totals") == {"inAmount": "0.00", "outAmount": "0.00"}


def test_void_restores_debt_with_round_off(shop, sale):
    shop.void_entry(shop.record_receipt(sale, "850.00", discountAmount="50.00"))

    assert_fields(shop.get_order(sale), paid="0.00", outstandingAmount="900.00")
    assert shop.get_contact(shop.customer)["balance"] == "900.00"


def test_void_marks_payment_in_order_history(shop, sale):
    shop.void_entry(shop.record_receipt(sale, "400.00"))

    *_, payment, void = shop.get_order(sale)["events"]

    assert_fields(payment, type="payment", paidAmount="400.00", isReversed=True)
    assert_fields(void, type="void", paidAmount="-400.00")


def test_void_restores_opening_balance_and_order(shop, sale):
    shop.set_opening_balance("200.00")

    shop.void_entry(shop.create_entry("receipt", "500.00", contactId=shop.customer["id"]))

    assert shop.get_order(sale)["outstandingAmount"] == "900.00"
    assert shop.get_contact(shop.customer)["openingOutstandingAmount"] == "200.00"


def test_entry_is_voided_only_once(shop, sale):
    entry = shop.void_entry(shop.record_receipt(sale, "400.00"))

    with expect_refusal(shop, "409 already_void: This entry of 400.00 is already void."):
        shop.void_entry(entry)


def test_void_of_refund_restores_credit(shop):
    shop.record_prepayment("500.00")

    shop.void_entry(shop.record_refund("200.00"))

    assert shop.get_contact(shop.customer)["availableCredit"] == "500.00"


def test_void_of_prepayment_withdraws_applied_credit(shop, sale):
    prepayment = shop.record_prepayment("500.00")
    shop.post_order_action(sale, "allocations", amount="300.00")

    shop.void_entry(prepayment)

    assert shop.get_order(sale)["outstandingAmount"] == "900.00"
    assert_fields(shop.get_contact(shop.customer), balance="900.00", availableCredit="0.00")


def test_refunded_prepayment_cannot_be_voided(shop):
    prepayment = shop.record_prepayment("500.00")
    shop.record_refund("200.00")
    message = "200.00 of this has been refunded. Void the refund first."

    with expect_refusal(shop, f"409 credit_refunded: {message}"):
        shop.void_entry(prepayment)


def test_void_removes_credit_of_overpayment_that_no_longer_exists(shop, sale):
    shop.record_receipt(sale, "500.00")
    wrong_receipt = shop.record_receipt(sale, "400.00")
    shop.return_first_line(sale, "2")

    shop.void_entry(wrong_receipt)

    assert_fields(shop.get_order(sale), paid="500.00", outstandingAmount="220.00")
    assert shop.get_contact(shop.customer)["availableCredit"] == "0.00"


def test_voids_after_return_leave_unrelated_prepayment_intact(shop, sale):
    receipts = [shop.record_receipt(sale, amount) for amount in ["500.00", "400.00"]]
    shop.return_first_line(sale, "2")
    shop.record_prepayment("1000.00")

    for receipt in receipts:
        shop.void_entry(receipt)

    assert shop.get_order(sale)["paid"] == "0.00"
    assert shop.get_contact(shop.customer)["availableCredit"] == "1000.00"


def test_void_of_lapsed_round_off_keeps_later_round_off(shop, sale):
    first_receipt = shop.record_receipt(sale, "0.00", discountAmount="50.00")
    shop.adjust_price(sale, "-900.00")
    shop.adjust_price(sale, "900.00")
    shop.record_receipt(sale, "880.00", discountAmount="20.00")

    shop.void_entry(first_receipt)

    assert_fields(shop.get_order(sale), discountAmount="20.00", outstandingAmount="0.00")
