from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
import time_machine
from django.db import connection

from tests.support.api_client import ApiClient
from tests.support.assertions import assert_fields, expect_refusal
from tests.support.shop import Shop


def test_each_stock_in_updates_avg_cost(shop):
    avg_costs = []
    for qty, unit_cost in [("1", "100.00"), ("1", "200.00"), ("2", "200.00")]:
        shop.scan_in(qty, unit_cost)
        avg_costs.append(shop.get_level()["avgCost"])

    assert avg_costs == ["100.00", "150.00", "175.00"]


def test_stock_out_is_costed_from_unrounded_average(shop):
    shop.scan_in("1000", "0.17")
    shop.scan_in("800", "0.23")

    costs = [shop.scan_out(qty)["costAmount"] for qty in ["1000", "800"]]

    assert costs == ["-196.67", "-157.33"]
    assert shop.get_level()["stockValue"] == "0.00"


def test_last_stock_out_takes_remaining_value(shop):
    shop.scan_in("10", "16.83")
    shop.scan_in("10", "20.00")

    costs = [shop.scan_out(qty)["costAmount"] for qty in ["10", "9", "1"]]

    assert costs == ["-184.15", "-165.74", "-18.41"]
    assert shop.get_level()["stockValue"] == "0.00"


def test_scan_out_has_signed_qty_and_cost(shop):
    shop.scan_in("10", "130.00")

    movement = shop.scan_out("5")

    assert_fields(
        movement,
        type="out",
        sourceType="scan",
        qty="-5.000",
        unitCost="130.00",
        costAmount="-650.00",
    )


def test_stock_in_without_cost_uses_current_average(shop):
    shop.scan_in("10", "130.00")

    assert shop.scan_in("2")["costAmount"] == "260.00"


def test_first_stock_in_without_cost_uses_purchase_price(shop):
    shop.product = shop.create_product(purchasePrice="120.00")

    assert shop.scan_in("2")["costAmount"] == "240.00"


def test_purchase_price_per_m2_gives_cost_per_sheet(shop):
    shop.product = shop.create_product(purchasePrice="40.00", purchasePriceUnit="m2")

    shop.scan_in("50")

    assert_fields(shop.get_level(), qty="50.000", stockValue="8930.40", avgCost="178.61")


def test_unit_cost_from_warehouse_role_is_ignored(shop):
    shop.scan_in("1", "130.00")
    level_ids = {"productId": shop.product["id"], "warehouseId": shop.warehouse["id"]}

    shop.add_member("warehouse").post("/movements", type="in", qty="1", unitCost="1", **level_ids)

    assert shop.get_level()["avgCost"] == "130.00"


def test_costs_follow_posting_order_not_date(shop):
    shop.scan_in("1", "100.00", date="2026-03-01")
    shop.scan_in("1", "200.00", date="2026-03-10")

    movement = shop.scan_out("1", date="2026-03-05")

    assert_fields(movement, date="2026-03-05", costAmount="-150.00")


@time_machine.travel("2027-01-31T23:30:00Z")
def test_date_defaults_to_today_in_company_time_zone(db):
    shop = Shop(timeZone="Asia/Shanghai")

    assert shop.scan_in("1")["date"] == "2027-02-01"


def test_stock_out_above_stock_names_available_qty(shop):
    shop.scan_in("2.5")

    with expect_refusal(shop, "409 insufficient_stock: Only 2.5 in stock") as refusal:
        shop.scan_out("3")

    assert refusal.value.body["details"]["availableQty"] == "2.500"


def test_stock_of_other_warehouse_is_not_available(shop):
    shop.scan_in("10", warehouseId=shop.create_warehouse()["id"])

    with expect_refusal(shop, "409 insufficient_stock: Only 0 in stock"):
        shop.scan_out("1")


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_stock_outs_is_refused(shop):
    shop.scan_in("10")
    level_ids = {"productId": shop.product["id"], "warehouseId": shop.warehouse["id"]}
    barrier = Barrier(2)

    def scan_out_seven(client):
        barrier.wait()
        try:
            return client.send("post", "/movements", type="out", qty="7", **level_ids)
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        responses = executor.map(scan_out_seven, [shop.owner, ApiClient(shop.owner.token)])
    success, refusal = sorted(responses, key=lambda response: response.status_code)

    assert (success.status_code, refusal.status_code) == (201, 409)
    assert refusal.json()["message"] == "Only 3 in stock"
    assert shop.get_level()["qty"] == "3.000"
