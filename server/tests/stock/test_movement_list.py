def list_quantities(shop, **filters):
    return [movement["qty"] for movement in shop.owner.get("/movements", **filters)["results"]]


def test_list_is_newest_first(shop):
    shop.scan_in("5")
    shop.scan_out("2")

    assert list_quantities(shop) == ["-2.000", "5.000"]


def test_list_filters_by_type(shop):
    shop.scan_in("5")
    shop.scan_out("2")

    assert list_quantities(shop, type="in") == ["5.000"]


def test_list_filters_by_product(shop):
    shop.scan_in("5")
    shop.scan_in("2", productId=shop.create_product()["id"])

    assert list_quantities(shop, productId=shop.product["id"]) == ["5.000"]


def test_list_filters_by_warehouse(shop):
    shop.scan_in("5")
    shop.scan_in("2", warehouseId=shop.create_warehouse()["id"])

    assert list_quantities(shop, warehouseId=shop.warehouse["id"]) == ["5.000"]
