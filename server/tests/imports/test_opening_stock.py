import pytest

from tests.support.imports import (
    commit_review,
    import_file,
    list_errors,
    list_fields,
    review_file,
)

HEADER = "Name,SKU,Purchase price,Quantity,Opening cost,Stock value"


def build_file(qty="50", cost="", stock_value="", purchase_price="120"):
    return f"{HEADER}\nClear,CL-6,{purchase_price},{qty},{cost},{stock_value}"


def test_opening_stock_is_a_movement_into_the_chosen_warehouse(shop):
    warehouse = shop.create_warehouse()

    import_file(shop, build_file(), warehouseId=warehouse["id"])

    assert list_fields(shop, "movements", "warehouseId", "sourceType", "qty") == [
        (warehouse["id"], "opening", "50.000")
    ]


@pytest.mark.parametrize(
    ("cells", "expected_level"),
    [
        ({}, ("120.00", "6000.00")),
        ({"cost": "118.50"}, ("118.50", "5925.00")),
        ({"cost": "0"}, ("0.00", "0.00")),
        ({"qty": "3", "cost": "33.33", "stock_value": "100"}, ("33.33", "100.00")),
    ],
)
def test_opening_stock_is_valued_by_the_most_exact_cell(shop, cells, expected_level):
    import_file(shop, build_file(**cells))

    assert list_fields(shop, "stockLevels", "avgCost", "stockValue") == [expected_level]


def test_review_totals_the_opening_stock(shop):
    review = review_file(shop, build_file() + "\nGrey,GR-5,100,2\nBlue,BL-8,100,0")

    assert review["openingStock"] == {"productCount": 2, "stockValue": "6200.00", "skippedCount": 0}


def test_stock_value_that_contradicts_the_cost_is_an_error(shop):
    [error] = list_errors(review_file(shop, build_file(cost="120", stock_value="9000")))

    assert error[1:] == (
        "Stock value",
        "The quantity and the cost give 6,000.00, which differs from this value.",
    )


def test_stock_value_past_the_limit_is_an_error(shop):
    assert list_errors(review_file(shop, build_file(qty="999999999", cost="9999"))) == [
        (2, "Quantity", "An amount must stay below 1,000,000,000,000.")
    ]


def test_recorded_opening_stock_is_skipped(shop):
    import_file(shop, build_file())

    job = import_file(shop, build_file(purchase_price="125"))

    assert job["openingStock"]["skippedCount"] == 1
    assert list_fields(shop, "stockLevels", "qty", "stockValue") == [("50.000", "6000.00")]


def test_opening_stock_is_not_added_to_a_counted_level(shop):
    shop.product = shop.create_product(sku="CL-6")
    shop.count_stock(expected_qty="0", counted_qty="48")

    job = import_file(shop, build_file())

    assert job["openingStock"]["skippedCount"] == 1
    assert shop.get_level()["qty"] == "48.000"


def test_opening_stock_is_added_to_goods_received_before_the_import(shop):
    shop.product = shop.create_product(sku="CL-6")
    shop.receive_purchase("20", "120.00")

    import_file(shop, build_file())

    assert shop.get_level()["qty"] == "70.000"


@pytest.mark.parametrize("cells", [{"qty": "60"}, {"cost": "110"}])
def test_different_second_opening_stock_is_an_error(shop, cells):
    import_file(shop, build_file())

    [error] = review_file(shop, build_file(**cells))["errors"]

    assert error["message"].startswith(
        "This warehouse already has an opening stock of 50, worth 6,000.00."
    )


def test_each_warehouse_accepts_its_own_opening_stock(shop):
    import_file(shop, build_file())

    import_file(shop, build_file(), warehouseId=shop.create_warehouse()["id"])

    assert list_fields(shop, "stockLevels", "qty") == [("50.000",), ("50.000",)]


def test_leaving_out_the_stock_clears_its_errors(shop):
    import_file(shop, build_file())
    review = review_file(shop, build_file(qty="60", purchase_price="125"))

    shop.owner.patch(f"/imports/{review['id']}", includesOpeningStock=False)
    commit_review(shop, review)

    assert list_fields(shop, "products", "purchasePrice") == [("125.00",)]
    assert list_fields(shop, "stockLevels", "qty") == [("50.000",)]


def test_archived_product_takes_no_opening_stock(shop):
    product = shop.create_product(sku="CL-6")
    shop.owner.patch(f"/products/{product['id']}", archived=True)

    assert list_errors(review_file(shop, build_file())) == [
        (2, "Quantity", "Clear is archived. Restore it first.")
    ]


def test_deleted_warehouse_must_be_replaced(shop):
    warehouse = shop.create_warehouse()
    review = review_file(shop, build_file(), warehouseId=warehouse["id"])
    shop.owner.delete(f"/warehouses/{warehouse['id']}")

    assert list_errors(shop.owner.patch(f"/imports/{review['id']}")) == [
        (2, "Quantity", "Choose a warehouse for the opening stock.")
    ]
