from tests.support.assertions import expect_refusal
from tests.support.shop import Shop

DUPLICATE_NAME = "409 duplicate_warehouse_name: Another warehouse already has this name."


def rename_warehouse(shop, name):
    return shop.owner.patch(f"/warehouses/{shop.warehouse['id']}", name=name)


def test_name_is_unique_ignoring_case(shop):
    with expect_refusal(shop, DUPLICATE_NAME):
        shop.create_warehouse("main WAREHOUSE")


def test_rename_cannot_take_name_of_other_warehouse(shop):
    shop.create_warehouse("North yard")

    with expect_refusal(shop, DUPLICATE_NAME):
        rename_warehouse(shop, "North yard")


def test_rename_can_change_only_the_case(shop):
    assert rename_warehouse(shop, "Main Warehouse")["name"] == "Main Warehouse"


def test_other_company_can_use_the_same_name(shop):
    shop.create_warehouse("North yard")

    assert Shop().create_warehouse("North yard")["name"] == "North yard"
