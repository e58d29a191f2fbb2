from tests.support.assertions import assert_fields
from tests.support.imports import (
    PRODUCTS_CSV,
    commit_review,
    import_file,
    list_errors,
    list_fields,
    review_file,
)

FILE_WITHOUT_SKUS = "品名,厚度,规格\n白玻,6,2440*1830\n白玻,6,3660*2440\n白玻,6,"


def test_commit_creates_the_products(shop):
    job = import_file(shop, PRODUCTS_CSV)

    assert job["status"] == "completed"
    assert list_fields(shop, "products", "sku", "barcode", "glassType", "unit", "salePrice") == [
        ("CL-6", "0050000463916", "clear", "sheet", "180.00"),
        ("LI-10", "6932170012345", "low_iron", "sheet", "1650.75"),
        ("LM-6", None, "laminated", "m2", "95.00"),
    ]


def test_same_file_again_changes_no_record(shop):
    import_file(shop, PRODUCTS_CSV)
    cursor = shop.owner.get("/sync")["cursor"]

    job = import_file(shop, PRODUCTS_CSV)

    assert job["rowCounts"] == {"new": 0, "updated": 0, "unchanged": 3, "invalid": 0}
    assert_fields(shop.owner.get("/sync", since=cursor), products=[], stockLevels=[], movements=[])


def test_known_sku_updates_the_product_and_shows_the_replaced_values(shop):
    shop.create_product(sku="CL-6", name="Clear", salePrice="180.00")

    job = import_file(shop, "Name,SKU,Sale price\nClear,cl-6,185")

    assert job["previewRows"][0]["replacedValues"] == {"sku": "CL-6", "salePrice": "180.00"}
    assert list_fields(shop, "products", "salePrice") == [("185.00",)]


def test_empty_cell_keeps_the_stored_value(shop):
    shop.create_product(sku="CL-6", salePrice="180.00")

    import_file(shop, "Name,SKU,Sale price\nRenamed,CL-6,")

    assert list_fields(shop, "products", "name", "salePrice") == [("Renamed", "180.00")]


def test_file_without_skus_gets_unused_ones(shop):
    shop.create_product(sku="p0002")

    import_file(shop, FILE_WITHOUT_SKUS)

    assert list_fields(shop, "products", "sku") == [("P0001",), ("P0003",), ("P0004",), ("p0002",)]


def test_file_without_skus_matches_by_name_thickness_and_size(shop):
    import_file(shop, FILE_WITHOUT_SKUS)

    assert review_file(shop, FILE_WITHOUT_SKUS)["rowCounts"]["unchanged"] == 3


def test_row_that_matches_several_products_is_an_error(shop):
    import_file(shop, FILE_WITHOUT_SKUS)

    assert list_errors(review_file(shop, "品名,售价\n白玻,180")) == [
        (2, "品名", "Several of your products match this row. Add a SKU column.")
    ]


def test_name_and_sku_are_required(shop):
    assert list_errors(review_file(shop, "Name,SKU\n,CL-6\nGrey,")) == [
        (2, "Name", "This cell cannot be empty."),
        (3, "SKU", "This cell cannot be empty."),
    ]


def test_repeated_sku_names_its_first_row(shop):
    assert list_errors(review_file(shop, "Name,SKU\nClear,CL-6\nGrey,cl-6")) == [
        (3, "SKU", "“cl-6” is also in row 2.")
    ]


def test_upc_and_its_ean_form_are_one_barcode(shop):
    review = review_file(shop, "Name,Barcode\nClear,050000463916\nGrey,0050000463916")

    assert list_errors(review) == [(3, "Barcode", "“0050000463916” is also in row 2.")]


def test_barcode_of_another_product_is_an_error(shop):
    shop.create_product(name="Mirror", barcode="4006381333931")

    assert list_errors(review_file(shop, "Name,SKU,Barcode\nClear,CL-6,4006381333931")) == [
        (2, "Barcode", "Mirror already has this barcode.")
    ]


def test_unit_of_a_product_with_movements_cannot_change(shop):
    shop.scan_in("1")

    review = review_file(shop, f"Name,SKU,Unit\nClear,{shop.product['sku']},m2")

    assert list_errors(review) == [
        (2, "Unit", "The unit cannot change once the product has orders or stock movements.")
    ]


def test_review_says_how_each_price_is_read(shop):
    review = review_file(shop, "品名,规格,进价(元/㎡),售价\n白玻,2440*1830,40,220")

    assert review["prices"] == [
        {"key": "purchasePrice", "unit": "m2", "isChangeable": True},
        {"key": "salePrice", "unit": "sheet", "isChangeable": True},
    ]


def test_rows_that_state_different_price_units_keep_them(shop):
    review = review_file(shop, "品名,规格,售价\n白玻,2440*1830,40/㎡\n灰玻,2440*1830,220/片")

    assert review["prices"] == [{"key": "salePrice", "unit": "mixed", "isChangeable": False}]


def test_price_without_a_unit_keeps_the_unit_of_the_stored_price(shop):
    shop.create_product(sku="CL-6", salePrice="40.00", salePriceUnit="m2")

    import_file(shop, "Name,SKU,Sale price\nClear,CL-6,42")

    assert list_fields(shop, "products", "salePrice", "salePriceUnit") == [("42.00", "m2")]


def test_owner_can_have_a_price_read_per_square_metre(shop):
    review = review_file(shop, "品名,规格,进价,售价,数量\n白玻,2440*1830,40,220,50")

    shop.owner.patch(f"/imports/{review['id']}", priceUnits={"purchasePrice": "m2"})
    commit_review(shop, review)

    assert list_fields(shop, "products", "purchasePriceUnit", "salePriceUnit") == [("m2", "sheet")]
    assert list_fields(shop, "stockLevels", "qty", "stockValue") == [("50.000", "8930.40")]


def test_product_stocked_in_square_metres_ignores_a_per_sheet_choice(shop):
    review = review_file(shop, "Name,Unit,Sale price\nTempered,m2,95")

    review = shop.owner.patch(f"/imports/{review['id']}", priceUnits={"salePrice": "sheet"})

    assert review["previewRows"][0]["salePriceUnit"] == "m2"
