"""The database repeats the invariants, for writes that bypass the services."""

import pytest
from django.db import IntegrityError

from panebook.contacts.models import Contact
from panebook.finance.models import FinanceEntry
from panebook.orders.models import Order, OrderLine
from panebook.products.models import Product
from panebook.stock.models import StockLevel, StockMovement


@pytest.fixture(autouse=True)
def create_records(shop):
    shop.receive_purchase("10", "60.00")
    shop.record_receipt(shop.ship_sale("4", "90.00"), "100.00")
    shop.scan_in("1", productId=shop.create_product()["id"])


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (Product, {"sku_key": "same"}, "product_unique_sku"),
        (Product, {"barcode_key": "same"}, "product_unique_barcode"),
        (Product, {"sale_price": -1}, "product_prices_not_negative"),
        (Contact, {"available_credit": -1}, "contact_credit_settles_opening"),
        (StockLevel, {"qty": -1}, "stocklevel_not_negative"),
        (StockLevel, {"stock_value": -1}, "stocklevel_not_negative"),
        (StockLevel, {"qty": 0, "stock_value": 1}, "stocklevel_not_negative"),
        (StockMovement, {"type": "in", "qty": -1}, "stockmovement_sign_matches_type"),
        (Order, {"number": "same"}, "order_unique_number"),
        (Order, {"outstanding_amount": -1}, "order_amounts_not_negative"),
        (OrderLine, {"fulfilled_qty": 11}, "orderline_quantities_in_range"),
        (OrderLine, {"returned_qty": 11}, "orderline_quantities_in_range"),
        (FinanceEntry, {"amount": -1}, "financeentry_not_negative"),
    ],
)
def test_invalid_values_violate_constraint(model, values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        model.objects.update(**values)


def test_product_has_one_level_per_warehouse(shop):
    with pytest.raises(IntegrityError, match="stocklevel_unique"):
        StockLevel.objects.update(product_id=shop.product["id"])


def test_movement_has_one_reversal():
    with pytest.raises(IntegrityError, match="stockmovement_reversed_once"):
        StockMovement.objects.update(reverses=StockMovement.objects.first())
