from functools import partial

import pytest

from tests.support.assertions import assert_fields, expect_refusal

LIMIT_EXCEEDED = (
    "409 exceeds_discount_limit: You can round off up to 100.00 per order. Ask the owner for more."
)


@pytest.fixture
def post_staff_receipt(shop):
    clerk = shop.add_member("sales")
    return partial(clerk.post, "/finance-entries", type="receipt", amount="1.00", method="cash")


def test_round_off_lowers_debt(shop):
    order = shop.create_order("sale", "1", "20050.00")

    shop.record_receipt(order, "20000.00", discountAmount="50.00")

    assert_fields(shop.get_order(order), paid="20000.00", outstandingAmount="0.00")
    assert shop.get_contact(shop.customer)["balance"] == "0.00"


def test_round_off_is_not_cash(shop, sale):
    shop.record_receipt(sale, "850.00", discountAmount="50.00")

    assert shop.owner.get("/finance-entries/totals")["inAmount"] == "850.00"


def test_round_off_counts_against_outstanding_amount(shop, sale):
    with expect_refusal(shop, "409 exceeds_outstanding_amount: Only 900.00 is outstanding."):
        shop.record_receipt(sale, "900.00", discountAmount="0.01")


def test_round_off_does_not_become_credit_after_full_return(shop, sale):
    shop.record_receipt(sale, "850.00", discountAmount="50.00")

    shop.return_first_line(sale, "10")

    assert_fields(shop.get_contact(shop.customer), balance="-850.00", availableCredit="850.00")


def test_prepayment_cannot_have_round_off(shop, sale):
    with expect_refusal(shop, "400 invalid_input: This does not apply to this kind of entry."):
        shop.record_receipt(sale, "100.00", discountAmount="5.00", isPrepayment=True)


def test_staff_limit_applies_to_sum_per_order(shop, sale, post_staff_receipt):
    post_staff_receipt(orderId=sale["id"], discountAmount="100.00")

    with expect_refusal(shop, LIMIT_EXCEEDED):
        post_staff_receipt(orderId=sale["id"], discountAmount="0.01")


def test_staff_limit_applies_to_opening_balance(shop, post_staff_receipt):
    shop.set_opening_balance("1000.00")
    post_staff_receipt(contactId=shop.customer["id"], discountAmount="100.00")

    with expect_refusal(shop, LIMIT_EXCEEDED):
        post_staff_receipt(contactId=shop.customer["id"], discountAmount="0.01")


def test_staff_limit_is_company_setting(shop, sale, post_staff_receipt):
    shop.owner.patch(f"/companies/{shop.company['id']}", staffDiscountLimit="200.00")

    post_staff_receipt(orderId=sale["id"], discountAmount="200.00")

    assert shop.get_order(sale)["discountAmount"] == "200.00"


def test_owner_has_no_limit(shop, sale):
    shop.record_receipt(sale, "0.00", discountAmount="900.00")

    assert shop.get_order(sale)["outstandingAmount"] == "0.00"
