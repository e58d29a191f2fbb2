import pytest

from tests.support.api_client import ApiError
from tests.support.assertions import assert_fields
from tests.support.reports import FEBRUARY, JANUARY, pick_columns


@pytest.fixture
def get_statement(shop):
    path = f"/contacts/{shop.customer['id']}/statement"
    return lambda **query: shop.owner.get(path, **JANUARY | query)


@pytest.fixture
def order(shop):
    shop.scan_in("10", "50.00")
    return shop.create_order("sale", "10", "90.00")


def test_rows_have_a_running_balance(shop, order, get_statement):
    shop.return_first_line(shop.fulfill_order(order), "1")
    shop.create_entry("receipt", "800.00", discountAmount="10.00", orderId=order["id"])

    assert pick_columns(get_statement()["rows"], "type", "amount", "balance") == [
        ("order", "900.00", "900.00"),
        ("return", "-90.00", "810.00"),
        ("receipt", "-800.00", "10.00"),
        ("round_off", "-10.00", "0.00"),
    ]


def test_opening_balance_includes_everything_before_the_range(shop, order, get_statement):
    shop.owner.patch(f"/contacts/{shop.customer['id']}", openingBalance="100.00")
    shop.create_entry("receipt", "400.00", orderId=order["id"], date="2027-01-31")

    assert get_statement(**FEBRUARY)["openingBalance"] == "600.00"


def test_refund_lowers_the_settled_amount(shop, get_statement):
    shop.create_entry("receipt", "500.00", contactId=shop.customer["id"], isPrepayment=True)

    shop.create_entry("refund", "200.00", contactId=shop.customer["id"])

    assert get_statement()["settledAmount"] == "300.00"


def test_closing_an_order_lowers_the_billed_amount(shop, order, get_statement):
    shop.fulfill_order(order, "4")

    shop.owner.post(f"/orders/{order['id']}/close")

    assert get_statement()["billedAmount"] == "360.00"


def test_order_lists_its_deliveries_that_are_not_reversed(shop, order, get_statement):
    first_shipment = shop.fulfill_order(order, "3")["events"][-1]
    shop.owner.post(f"/fulfillments/{first_shipment['id']}/reverse")
    shop.fulfill_order(order, "4")

    [row] = get_statement()["rows"]

    assert pick_columns(row["deliveries"], "number", "amount") == [("SO-20270115-001-2", "360.00")]


def test_delivery_of_an_earlier_order_is_a_zero_row(shop, order, get_statement):
    shop.fulfill_order(order, "4", date="2027-02-03")

    assert pick_columns(get_statement(**FEBRUARY)["rows"], "type", "date", "amount") == [
        ("delivery", "2027-02-03", "0.00")
    ]


@pytest.mark.parametrize(
    ("paid_amount", "expected_split"),
    [("100.00", ("260.00", "540.00")), ("500.00", ("0.00", "400.00"))],
)
def test_money_pays_for_delivered_goods_first(
    shop, order, get_statement, paid_amount, expected_split
):
    shop.fulfill_order(order, "4")
    shop.create_entry("receipt", paid_amount, orderId=order["id"])

    statement = get_statement()

    assert (statement["deliveredBalance"], statement["undeliveredBalance"]) == expected_split


def test_price_correction_is_shared_by_delivered_and_undelivered_goods(shop, order, get_statement):
    shop.adjust_price(shop.fulfill_order(order, "4"), "-100.00")

    assert_fields(get_statement(), deliveredBalance="320.00", undeliveredBalance="480.00")


def test_price_correction_before_any_delivery_is_undelivered(shop, order, get_statement):
    shop.adjust_price(order, "50.00")

    assert_fields(get_statement(), deliveredBalance="0.00", undeliveredBalance="950.00")


def test_delivery_after_the_range_is_undelivered(shop, order, get_statement):
    shop.fulfill_order(order, date="2027-02-03")

    assert get_statement()["undeliveredBalance"] == "900.00"


def test_cancelled_order_leaves_its_receipt_as_credit(shop, order, get_statement):
    shop.create_entry("receipt", "890.00", discountAmount="10.00", orderId=order["id"])

    shop.owner.post(f"/orders/{order['id']}/cancel")

    assert get_statement()["closingBalance"] == "-890.00"


def test_void_receipt_and_its_round_off_have_no_row(shop, order, get_statement):
    receipt = shop.create_entry("receipt", "890.00", discountAmount="10.00", orderId=order["id"])

    shop.owner.post(f"/finance-entries/{receipt['id']}/void")

    assert [row["type"] for row in get_statement()["rows"]] == ["order"]


def test_void_after_a_partly_lapsed_round_off_matches_the_balance(shop, order, get_statement):
    receipt = shop.create_entry("receipt", "800.00", discountAmount="100.00", orderId=order["id"])
    shop.return_first_line(shop.fulfill_order(order), "9")

    shop.owner.post(f"/finance-entries/{receipt['id']}/void")

    assert (
        get_statement()["closingBalance"] == shop.get_contact(shop.customer)["balance"] == "90.00"
    )


def test_round_off_on_the_opening_balance_has_a_row(shop, get_statement):
    shop.owner.patch(f"/contacts/{shop.customer['id']}", openingBalance="108.00")

    shop.create_entry("receipt", "100.00", discountAmount="8.00", contactId=shop.customer["id"])

    assert pick_columns(get_statement()["rows"], "type", "balance") == [
        ("receipt", "8.00"),
        ("round_off", "0.00"),
    ]


def test_statement_over_the_row_limit_is_refused(shop, order, get_statement, monkeypatch):
    monkeypatch.setattr("panebook.reports.statement.changes.MAX_ROW_COUNT", 1)
    shop.create_entry("receipt", "400.00", orderId=order["id"])

    with pytest.raises(ApiError, match=r"^400 statement_too_long"):
        get_statement()
