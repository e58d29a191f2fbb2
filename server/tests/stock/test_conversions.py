import pytest

from tests.support.assertions import assert_fields, expect_refusal


@pytest.fixture
def m2_product(shop):
    return shop.create_product(unit="m2")


def convert_sheets(shop, qty, to_product):
    return shop.owner.post(
        "/conversions",
        fromProductId=shop.product["id"],
        toProductId=to_product["id"],
        warehouseId=shop.warehouse["id"],
        qty=qty,
    )


def test_sheets_become_area_with_their_whole_cost(shop, m2_product):
    shop.scan_in("10", "130.00")

    convert_sheets(shop, "2", m2_product)

    assert_fields(shop.get_level(), qty="8.000", stockValue="1040.00")
    assert_fields(shop.get_level(m2_product), qty="8.930", stockValue="260.00")


def test_conversion_above_stock_is_refused(shop, m2_product):
    shop.scan_in("1")

    with expect_refusal(shop, "409 insufficient_stock: Only 1 in stock"):
        convert_sheets(shop, "2", m2_product)


def test_conversion_needs_whole_sheets(shop, m2_product):
    with expect_refusal(shop, "400 invalid_input: Enter a whole number of sheets."):
        convert_sheets(shop, "1.5", m2_product)


def test_conversion_needs_m2_destination(shop):
    sheet_product = shop.create_product()
    message = "Sheets can only be opened into a product that is stocked in m²."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        convert_sheets(shop, "1", sheet_product)


def test_conversion_needs_sheet_size(shop, m2_product):
    shop.product = shop.create_product(name="Mirror", widthMm=None)
    message = "Mirror needs a width and a height to work out its area."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        convert_sheets(shop, "1", m2_product)
