from uuid import uuid4

import pytest

from tests.support.assertions import expect_refusal
from tests.support.imports import import_file

BELOW_BILLION = "400 invalid_input: Enter a number below 1,000,000,000."
AMOUNT_LIMIT = "400 invalid_input: An amount must stay below 1,000,000,000,000."


@pytest.mark.parametrize(
    ("qty", "message"),
    [
        ("0", "Enter a number other than zero."),
        ("-1", "This number cannot be negative."),
        ("1000000000", "Enter a number below 1,000,000,000."),
        ("1e999999", "Enter a number below 1,000,000,000."),
        ("1.0005", "Use at most 3 decimal places."),
        ("1,5", "Enter a number."),
        ("NaN", "Enter a number."),
    ],
)
def test_invalid_qty_is_refused_on_its_field(shop, qty, message):
    with expect_refusal(shop, f"400 invalid_input: {message}") as refusal:
        shop.scan_in(qty)

    assert refusal.value.body["fieldErrors"] == {"qty": [message]}


def test_largest_qty_is_stored_exactly(shop):
    assert shop.scan_in("999999999.999")["qty"] == "999999999.999"


def test_stock_level_stays_below_qty_limit(shop):
    shop.scan_in("999999999")

    with expect_refusal(shop, "400 invalid_input: A quantity must stay below 1,000,000,000."):
        shop.scan_in("1")


def test_stock_value_stays_below_amount_limit(shop):
    with expect_refusal(shop, AMOUNT_LIMIT):
        shop.scan_in("999999999.999", "999999999.99")


def test_unit_price_at_limit_is_refused(shop):
    with expect_refusal(shop, BELOW_BILLION):
        shop.create_order("sale", "1", "1000000000")


def test_unit_price_is_not_rounded(shop):
    message = "Use at most 2 decimal places."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.create_order("sale", "1", "1.005")


def test_line_amount_at_limit_is_refused(shop):
    with expect_refusal(shop, AMOUNT_LIMIT):
        shop.create_order("sale", "1000000", "1000000")


def test_order_total_at_limit_is_refused(shop):
    with expect_refusal(shop, AMOUNT_LIMIT):
        shop.create_order("sale", lines=[shop.build_line("1000000", "500000")] * 2)


def test_entry_amount_at_limit_is_refused(shop):
    with expect_refusal(shop, "400 invalid_input: Enter a number below 1,000,000,000,000."):
        shop.create_entry("income", "1000000000000")


def test_order_can_have_500_lines(shop):
    order = shop.create_order("sale", lines=[shop.build_line("1", "1.00")] * 500)

    assert order["total"] == "500.00"


def test_order_with_501_lines_is_refused(shop):
    with expect_refusal(shop, "400 invalid_input: Use at most 500 lines."):
        shop.create_order("sale", lines=[shop.build_line("1", "1.00")] * 501)


def test_order_without_lines_is_refused(shop):
    with expect_refusal(shop, "400 invalid_input: Add at least one line."):
        shop.create_order("sale", lines=[])


def test_count_can_have_10000_lines(shop):
    import_file(shop, "Name,Thickness\n" + "".join(f"Pane {index},6\n" for index in range(10_000)))
    lines = [
        {"productId": product["id"], "countedQty": "1", "expectedQty": "0"}
        for product in shop.owner.get("/sync")["products"]
    ]

    count = shop.owner.post("/stock-counts", warehouseId=shop.warehouse["id"], lines=lines)

    assert len(count["movements"]) == 10_000


def test_count_with_10001_lines_is_refused(shop):
    lines = [{"productId": str(uuid4()), "countedQty": "1", "expectedQty": "0"}] * 10_001
    message = "Use at most 10000 lines."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.owner.post("/stock-counts", warehouseId=shop.warehouse["id"], lines=lines)


def test_name_above_200_characters_is_refused(shop):
    message = "Use at most 200 characters."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.create_product(name="玻" * 201)


def test_note_above_2000_characters_is_refused(shop):
    message = "Use at most 2000 characters."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.create_order("sale", note="x" * 2001)


def test_width_above_100000_mm_is_refused(shop):
    with expect_refusal(shop, "400 invalid_input: Enter a number up to 100000."):
        shop.create_product(widthMm=100_001)


def test_name_can_have_200_characters(shop):
    assert shop.create_product(name="玻" * 200)["name"] == "玻" * 200


def test_note_can_have_2000_characters(shop):
    assert shop.create_order("sale", note="玻" * 2000)["note"] == "玻" * 2000


def test_json_body_above_2_mb_is_refused(shop):
    with expect_refusal(shop, "413 too_large: This is larger than the limit of 2 MB."):
        shop.create_product(name="x" * 2 * 1024 * 1024)


def test_page_size_above_200_is_refused(shop):
    message = "Ensure this value is less than or equal to 200."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.owner.get("/products", pageSize=201)


def test_page_can_have_200_rows(shop):
    shop.fulfill_order(shop.create_order("purchase", lines=[shop.build_line("1", "1.00")] * 201))

    assert len(shop.owner.get("/movements", pageSize=200)["results"]) == 200
