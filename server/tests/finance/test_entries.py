import pytest

from tests.support.assertions import assert_fields, expect_refusal, expect_status_refusal


@pytest.fixture
def two_sales(shop):
    """Orders of 300.00 and 450.00, in date order, which is not the order of their creation."""
    newer_order = shop.create_order("sale", "1", "450.00", date="2026-03-02")
    older_order = shop.create_order("sale", "1", "300.00", date="2026-03-01")
    return [older_order, newer_order]


def get_outstanding_amounts(shop, orders):
    return [shop.get_order(order)["outstandingAmount"] for order in orders]


def test_receipt_lowers_order_and_customer_debt(shop, sale):
    shop.record_receipt(sale, "400.00")

    assert_fields(shop.get_order(sale), paid="400.00", outstandingAmount="500.00")
    assert shop.get_contact(shop.customer)["balance"] == "500.00"


def test_receipt_takes_contact_from_order(shop, sale):
    assert shop.record_receipt(sale, "400.00")["contactId"] == shop.customer["id"]


def test_payment_lowers_supplier_balance(shop):
    order = shop.create_order("purchase", "50", "120.00")

    shop.create_entry("payment", "1000.00", orderId=order["id"])

    assert shop.get_contact(shop.supplier)["balance"] == "5000.00"


def test_balance_combines_every_term(shop, sale):
    shop.record_prepayment("70.00")
    shop.record_refund("20.00")
    shop.set_opening_balance("1000.00")
    shop.adjust_price(sale, "-100.00")

    shop.record_receipt(sale, "400.00", discountAmount="5.00")

    assert shop.get_contact(shop.customer)["balance"] == "1345.00"


def test_receipt_above_outstanding_amount_is_refused(shop, sale):
    shop.record_receipt(sale, "400.00")
    expected_error = "409 exceeds_outstanding_amount: Only 500.00 is outstanding."

    with expect_refusal(shop, expected_error) as refusal:
        shop.record_receipt(sale, "500.01")

    assert refusal.value.body["details"] == {"outstandingAmount": "500.00"}


def test_receipt_without_order_is_applied_oldest_first(shop, two_sales):
    shop.create_entry("receipt", "500.00", contactId=shop.customer["id"])

    assert get_outstanding_amounts(shop, two_sales) == ["0.00", "250.00"]


def test_receipt_without_order_settles_opening_balance_first(shop, two_sales):
    shop.set_opening_balance("400.00")

    shop.create_entry("receipt", "500.00", contactId=shop.customer["id"])

    assert get_outstanding_amounts(shop, two_sales) == ["200.00", "450.00"]


def test_receipt_settles_only_chosen_orders(shop, two_sales):
    shop.create_entry("receipt", "400.00", orderIds=[two_sales[1]["id"]])

    assert get_outstanding_amounts(shop, two_sales) == ["300.00", "50.00"]


def test_receipt_above_whole_debt_is_refused(shop, two_sales):
    with expect_refusal(shop, "409 exceeds_outstanding_amount: Only 750.00 is outstanding."):
        shop.create_entry("receipt", "800.00", contactId=shop.customer["id"])


def test_order_filter_finds_receipt_for_several_orders(shop, two_sales):
    shop.record_receipt(two_sales[0], "10.00")
    shop.create_entry("receipt", "500.00", contactId=shop.customer["id"])

    entries = shop.owner.get("/finance-entries", orderId=two_sales[1]["id"])["results"]

    assert [entry["amount"] for entry in entries] == ["500.00"]


def test_draft_cannot_be_paid(shop):
    draft = shop.create_order("sale", status="draft")

    with expect_status_refusal(shop, draft, "Draft"):
        shop.record_receipt(draft, "10.00")


def test_receipt_cannot_pay_purchase(shop):
    purchase = shop.create_order("purchase")
    message = "Sales and receipts need a customer; purchases and payments, a supplier."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.record_receipt(purchase, "10.00")


def test_receipt_cannot_pay_order_of_other_customer(shop, two_sales):
    other_customer = shop.owner.post("/contacts", kind="customer", name="Buyer")
    message = "SO-20260301-001 belongs to another customer or supplier."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.record_receipt(two_sales[0], "10.00", contactId=other_customer["id"])


def test_receipt_needs_contact_or_order(shop):
    with expect_refusal(shop, "400 invalid_input: Choose a customer or supplier."):
        shop.create_entry("receipt", "10.00")


def test_entry_needs_amount_above_zero(shop):
    with expect_refusal(shop, "400 invalid_input: Enter an amount above zero."):
        shop.create_entry("expense", "0.00")


def test_totals_sum_cash_by_direction(shop):
    shop.record_prepayment("400.00")
    shop.create_entry("income", "30.00")
    shop.record_refund("100.00")
    shop.create_entry("expense", "25.00")

    totals = shop.owner.get("/finance-entries/totals")

    assert totals == {"inAmount": "430.00", "outAmount": "125.00"}


def test_totals_include_both_ends_of_date_range(shop):
    for date in ["2026-02-28", "2026-03-01", "2026-03-31", "2026-04-01"]:
        shop.create_entry("income", "10.00", date=date)

    totals = shop.owner.get("/finance-entries/totals", startDate="2026-03-01", endDate="2026-03-31")

    assert totals["inAmount"] == "20.00"


def test_order_list_filters_by_paying_entry(shop, two_sales):
    entry = shop.create_entry("receipt", "200.00", contactId=shop.customer["id"])

    page = shop.owner.get("/orders", financeEntryId=entry["id"])

    assert [order["total"] for order in page["results"]] == ["300.00"]


def test_order_list_filters_by_refund(shop, two_sales):
    shop.record_prepayment("100.00")
    refund = shop.create_entry("refund", "100.00", orderId=two_sales[1]["id"])

    page = shop.owner.get("/orders", financeEntryId=refund["id"])

    assert [order["total"] for order in page["results"]] == ["450.00"]
