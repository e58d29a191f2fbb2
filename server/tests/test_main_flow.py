import pytest

from tests.support.api_client import ApiError


def test_receiving_a_whole_purchase_completes_it(shop):
    order = shop.receive_purchase("50", "120.00")

    assert order["status"] == "completed"


def test_second_purchase_updates_avg_cost(shop):
    shop.receive_purchase("50", "120.00")

    shop.receive_purchase("50", "140.00")

    assert shop.get_level()["avgCost"] == "130.00"


def test_shipment_lowers_stock(shop):
    shop.receive_purchase("100", "130.00")

    shop.ship_sale("30", "180.00")

    assert shop.get_level()["qty"] == "70.000"


def test_shipment_above_stock_is_refused(shop):
    shop.receive_purchase("10", "130.00")

    with pytest.raises(ApiError, match=r"^409 insufficient_stock: Only 10 in stock$"):
        shop.ship_sale("12", "180.00")


def test_receipt_lowers_customer_balance(shop):
    order = shop.create_order("sale", "10", "90.00")

    shop.create_entry("receipt", "400.00", orderId=order["id"])

    assert shop.get_contact(shop.customer)["balance"] == "500.00"
