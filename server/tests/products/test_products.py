from uuid import uuid4

import pytest

from tests.support.assertions import assert_fields, expect_refusal
from tests.support.shop import Shop

UNIT_FIXED = (
    "409 unit_fixed: The unit cannot change once the product has orders or stock movements."
)


def edit_product(shop, product, **changes):
    return shop.owner.patch(f"/products/{product['id']}", **changes)


def test_product_needs_only_name_and_sku(shop):
    product = shop.owner.post("/products", name="Mirror", sku="M4")

    assert_fields(product, unit="sheet", salePrice="0.00", salePriceUnit="sheet", barcode=None)


def test_product_keeps_id_from_client(shop):
    product_id = str(uuid4())

    assert shop.create_product(id=product_id)["id"] == product_id


def test_create_cannot_overwrite_existing_id(shop):
    with expect_refusal(shop, "409 duplicate_id: This record has already been saved."):
        shop.create_product(id=shop.product["id"])


def test_sku_is_unique_ignoring_case(shop):
    shop.create_product(name="Mirror", sku="MIR-4")

    with expect_refusal(shop, "409 duplicate_sku: Mirror already has this SKU.") as refusal:
        shop.create_product(sku="mir-4")

    assert refusal.value.body["fieldErrors"] == {"sku": ["Mirror already has this SKU."]}


def test_edit_cannot_take_sku_of_other_product(shop):
    shop.create_product(name="Mirror", sku="MIR-4")

    with expect_refusal(shop, "409 duplicate_sku: Mirror already has this SKU."):
        edit_product(shop, shop.product, sku="MIR-4")


@pytest.mark.parametrize(
    ("stored_barcode", "new_barcode"),
    [("GL-1", "GL-1"), ("050000463916", "0050000463916"), ("0050000463916", "050000463916")],
)
def test_barcode_is_unique_across_upc_and_ean(shop, stored_barcode, new_barcode):
    shop.create_product(name="Mirror", barcode=stored_barcode)

    with expect_refusal(shop, "409 duplicate_barcode: Mirror already has this barcode."):
        shop.create_product(barcode=new_barcode)


def test_empty_barcodes_do_not_conflict(shop):
    shop.create_product(barcode="")

    assert shop.create_product(barcode="")["barcode"] is None


def test_other_company_can_use_same_codes(shop):
    shop.create_product(sku="MIR-4", barcode="GL-1")

    product = Shop().create_product(sku="MIR-4", barcode="GL-1")

    assert_fields(product, sku="MIR-4", barcode="GL-1")


def test_unit_change_of_unused_product_also_changes_price_units(shop):
    product = edit_product(shop, shop.product, unit="m2")

    assert_fields(product, unit="m2", purchasePriceUnit="m2", salePriceUnit="m2")


def test_unit_is_fixed_by_movement(shop):
    shop.scan_in("1")

    with expect_refusal(shop, UNIT_FIXED):
        edit_product(shop, shop.product, unit="m2")


def test_unit_is_fixed_by_order(shop):
    shop.create_order("sale", status="draft")

    with expect_refusal(shop, UNIT_FIXED):
        edit_product(shop, shop.product, unit="m2")


def test_price_per_m2_needs_sheet_size(shop):
    message = "Mirror needs a width and a height to work out its area."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.create_product(name="Mirror", widthMm=None, salePriceUnit="m2")


def test_m2_product_cannot_be_priced_per_sheet(shop):
    message = "Mirror is stocked in m², so it is priced per m²."

    with expect_refusal(shop, f"400 invalid_input: {message}"):
        shop.create_product(name="Mirror", unit="m2", salePriceUnit="sheet")


def test_edit_keeps_fields_that_it_does_not_send(shop):
    product = shop.create_product(barcode="GL-1", salePrice="180.00")

    edited_product = edit_product(shop, product, name="Mirror")

    assert_fields(edited_product, name="Mirror", barcode="GL-1", salePrice="180.00")


def test_newer_edit_wins(shop):
    product = shop.create_product(updatedAt="2020-01-01T00:00:00Z")

    edited_product = edit_product(shop, product, name="New", updatedAt="2020-01-01T00:00:00.001Z")

    assert edited_product["name"] == "New"


def test_older_edit_is_ignored(shop):
    product = shop.create_product(name="Stored", updatedAt="2020-01-02T00:00:00Z")

    stored_product = edit_product(shop, product, name="Old", updatedAt="2020-01-01T00:00:00Z")

    assert_fields(stored_product, name="Stored", updatedAt="2020-01-02T00:00:00Z")


def test_updated_at_defaults_to_server_clock(shop):
    assert shop.product["updatedAt"] == shop.product["createdAt"]


def test_future_updated_at_does_not_block_later_edits(shop):
    product = shop.create_product(updatedAt="2099-01-01T00:00:00Z")

    assert edit_product(shop, product, name="New")["name"] == "New"
