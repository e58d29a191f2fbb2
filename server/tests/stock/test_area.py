"""One, two and three sheets of 2440 × 1830 are 4.465, 8.930 and 13.396 m²."""

import pytest

from tests.support.assertions import assert_fields, expect_refusal


@pytest.fixture(autouse=True)
def use_m2_product(shop):
    shop.product = shop.create_product(unit="m2")


def scan_in_three_single_sheets(shop):
    for _ in range(3):
        shop.scan_in("4.465", "40.00")


def test_three_sheets_taken_one_at_a_time_leave_nothing(shop):
    shop.scan_in("13.396", "40.00")

    for _ in range(3):
        shop.scan_out("4.465")

    assert_fields(shop.get_level(), qty="0.000", stockValue="0.00")


def test_three_single_sheets_can_be_taken_together(shop):
    scan_in_three_single_sheets(shop)

    assert shop.scan_out("13.396")["qty"] == "-13.395"


def test_three_single_sheets_can_be_transferred_together(shop):
    scan_in_three_single_sheets(shop)

    movements = shop.transfer_stock("13.396", shop.create_warehouse())

    assert [movement["qty"] for movement in movements] == ["-13.395", "13.395"]


def test_three_single_sheets_can_be_shipped_together(shop):
    scan_in_three_single_sheets(shop)

    order = shop.ship_sale("13.396", "60.00")

    assert order["status"] == "completed"
    assert shop.get_level()["qty"] == "0.000"


def test_last_sheet_completes_order_line(shop):
    order = shop.create_order("purchase", "13.396", "40.00")

    for _ in range(3):
        order = shop.fulfill_order(order, "4.465")

    assert order["status"] == "completed"
    assert shop.get_level()["qty"] == "13.396"


def test_rest_of_purchase_line_can_be_returned_from_last_sheet(shop):
    order = shop.receive_purchase("13.396", "40.00")
    shop.return_first_line(order, "8.930")
    shop.scan_out("4.465")
    shop.scan_in("4.465")

    shop.return_first_line(order, "4.466")

    assert shop.get_level()["qty"] == "0.000"


@pytest.mark.parametrize(("stock_qty", "expected_qty"), [("4.554", "0.000"), ("4.555", "0.090")])
def test_remainder_is_absorbed_up_to_two_percent_of_sheet(shop, stock_qty, expected_qty):
    shop.scan_in(stock_qty)

    shop.scan_out("4.465")

    assert shop.get_level()["qty"] == expected_qty


def test_qty_that_is_not_whole_sheets_is_exact(shop):
    shop.scan_in("5.000")

    with expect_refusal(shop, "409 insufficient_stock: Only 5 in stock"):
        shop.scan_out("5.001")
