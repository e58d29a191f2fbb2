"""Each prepare function sets up a write with one line or order per product, and returns it."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext


def build_lines(products, **fields):
    return [{"productId": product["id"], **fields} for product in products]


def create_sale(shop, products):
    return shop.create_order("sale", lines=build_lines(products, qty="2", unitPrice="90.00"))


def prepare_order(shop, products):
    return lambda: create_sale(shop, products)


def prepare_shipment(shop, products):
    order = create_sale(shop, products)
    return lambda: shop.fulfill_order(order)


def prepare_reversal(shop, products):
    order = shop.fulfill_order(create_sale(shop, products))
    return lambda: shop.reverse_fulfillment(order)


def prepare_damaged_return(shop, products):
    order = shop.fulfill_order(create_sale(shop, products))
    lines = [{"lineId": line["id"], "qty": "1", "isDamaged": True} for line in order["lines"]]
    return lambda: shop.post_order_action(order, "returns", lines=lines)


def prepare_closing(shop, products):
    order = shop.fulfill_order(create_sale(shop, products), "1")
    return lambda: shop.post_order_action(order, "close")


def prepare_price_adjustment(shop, products):
    order = create_sale(shop, products)
    return lambda: shop.adjust_price(order, "-1.00")


def prepare_transfer(shop, products):
    warehouse = shop.create_warehouse(f"Yard {len(products)}")
    return lambda: shop.transfer_stock(None, warehouse, lines=build_lines(products, qty="1"))


def prepare_count(shop, products):
    lines = build_lines(products, expectedQty="10", countedQty="9")
    return lambda: shop.owner.post("/stock-counts", warehouseId=shop.warehouse["id"], lines=lines)


def prepare_receipt(shop, products):
    order_ids = [create_sale(shop, [product])["id"] for product in products]
    return lambda: shop.create_entry("receipt", str(180 * len(products)), orderIds=order_ids)


def prepare_void(shop, products):
    record_receipt = prepare_receipt(shop, products)
    receipt = record_receipt()
    return lambda: shop.void_entry(receipt)


def count_queries(shop, prepare_write, product_count):
    products = [shop.create_product() for _ in range(product_count)]
    lines = build_lines(products, qty="10", unitPrice="60.00")
    shop.fulfill_order(shop.create_order("purchase", lines=lines))
    send_write = prepare_write(shop, products)
    with CaptureQueriesContext(connection) as queries:
        send_write()
    return len(queries)


@pytest.mark.parametrize(
    "prepare_write",
    [
        prepare_order,
        prepare_shipment,
        prepare_reversal,
        prepare_damaged_return,
        prepare_closing,
        prepare_price_adjustment,
        prepare_transfer,
        prepare_count,
        prepare_receipt,
        prepare_void,
    ],
)
def test_query_count_is_independent_of_line_count(shop, prepare_write):
    # The first sale also creates the customer and the day's number sequence.
    shop.create_order("sale", status="draft")

    assert count_queries(shop, prepare_write, 6) == count_queries(shop, prepare_write, 1) > 0
