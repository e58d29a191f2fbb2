"""Posts distinctive prices, then searches everything that each role can receive for them."""

from contextlib import suppress
from datetime import timedelta

import pytest
from asgiref.sync import sync_to_async
from django.utils import timezone

from panebook.api.reports.types import REPORT_TYPES
from tests.access.endpoints import ENDPOINTS
from tests.support.api_client import ApiError
from tests.support.exports import download_export, download_pdf_text
from tests.support.socket_client import join_company

PURCHASE_PRICE = "731.19"
SALE_PRICE = "947.23"
# The price, and its multiples for the quantities that record_trade posts.
PURCHASE_FIGURES = ["731.19", "1462.38", "2193.57", "2924.76"]
SALE_FIGURES = ["947.23", "1894.46"]


def record_trade(shop):
    """Return a purchase and a sale, each partly fulfilled and partly paid."""
    shop.product = shop.create_product(purchasePrice=PURCHASE_PRICE, salePrice=SALE_PRICE)
    purchase = shop.fulfill_order(shop.create_order("purchase", "4", PURCHASE_PRICE), "3")
    sale = shop.fulfill_order(shop.create_order("sale", "2", SALE_PRICE), "1")
    shop.create_entry("payment", PURCHASE_PRICE, orderId=purchase["id"])
    shop.record_receipt(sale, SALE_PRICE)
    return [purchase, sale]


def list_writes(shop, orders):
    level = {"productId": shop.product["id"], "warehouseId": shop.warehouse["id"]}
    line = {"productId": shop.product["id"], "qty": "1"}
    stale_line = line | {"expectedQty": "99", "countedQty": "1"}
    warehouse_ids = {
        "fromWarehouseId": shop.warehouse["id"],
        "toWarehouseId": shop.create_warehouse()["id"],
    }
    for order in orders:
        lines = [{"lineId": order["lines"][0]["id"], "qty": "1"}]
        yield f"/orders/{order['id']}/fulfillments", {"lines": lines}
        yield f"/orders/{order['id']}/returns", {"lines": lines}
        yield f"/orders/{order['id']}/allocations", {"amount": "99999.00"}
        yield f"/fulfillments/{order['events'][-1]['id']}/reverse", {}
    yield "/movements", level | {"type": "in", "qty": "1"}
    yield "/movements", level | {"type": "out", "qty": "99"}
    yield "/breakages", level | {"qty": "1", "reason": "handling"}
    yield "/transfers", warehouse_ids | {"lines": [line]}
    yield "/stock-counts", level | {"lines": [stale_line]}


def list_read_paths(shop, orders):
    for method, path in (endpoint.request.split() for endpoint in ENDPOINTS):
        if method == "GET" and "{" not in path:
            yield path
    yield f"/products/{shop.product['id']}"
    for order in orders:
        yield f"/orders/{order['id']}"
        for suffix in ["", "/last-prices", "/statement"]:
            yield f"/contacts/{order['contactId']}{suffix}"


def build_date_query():
    today = timezone.localdate()
    return {"startDate": today - timedelta(days=2), "endDate": today + timedelta(days=2)}


def collect_responses(shop, role):
    """Return the text of every response to role, refusals included."""
    client = shop.add_member(role)
    cursor = client.get("/sync")["cursor"]
    orders = record_trade(shop)
    dates = build_date_query()
    responses = [
        *(client.send("get", path, **dates) for path in list_read_paths(shop, orders)),
        *(client.send("post", path, **body) for path, body in list_writes(shop, orders)),
        client.send("get", "/sync", since=cursor),
    ]
    return "\n".join(response.text for response in responses)


def collect_file_texts(shop, role):
    """Return the text of every CSV and PDF file that role can export."""
    client = shop.add_member(role)
    shop.owner.patch(f"/contacts/{shop.customer['id']}", showsPricesOnDeliveryNote=True)
    texts = []
    for order in record_trade(shop):
        parameters = build_date_query() | {
            "orderId": order["id"],
            "fulfillmentId": order["events"][-1]["id"],
            "contactId": order["contactId"],
            "lines": [{"productId": shop.product["id"]}],
        }
        for report_name in REPORT_TYPES:
            with suppress(ApiError):
                texts.append(download_export(client, report_name, **parameters).text)
        for document_type in ["order", "delivery_note", "statement", "labels"]:
            with suppress(ApiError):
                texts.append(download_pdf_text(client, document_type, **parameters))
    return "\n".join(texts)


def find_figures(text):
    # Messages format amounts with thousands separators.
    ungrouped_text = text.replace(",", "")
    return [figure for figure in PURCHASE_FIGURES + SALE_FIGURES if figure in ungrouped_text]


@pytest.mark.parametrize(
    ("role", "expected_figures"),
    [
        ("owner", PURCHASE_FIGURES + SALE_FIGURES),
        ("sales", SALE_FIGURES),
        ("purchaser", [*PURCHASE_FIGURES, SALE_PRICE]),
        ("warehouse", []),
    ],
)
def test_responses_hold_only_the_figures_of_the_role(shop, role, expected_figures):
    assert find_figures(collect_responses(shop, role)) == expected_figures


@pytest.mark.parametrize(
    ("role", "expected_figures"),
    [
        ("owner", PURCHASE_FIGURES + SALE_FIGURES),
        ("sales", SALE_FIGURES),
        ("purchaser", PURCHASE_FIGURES),
        ("warehouse", []),
    ],
)
def test_files_hold_only_the_figures_of_the_role(shop, role, expected_figures):
    assert find_figures(collect_file_texts(shop, role)) == expected_figures


async def test_socket_frames_hold_only_a_cursor(committed_shop):
    keeper = await sync_to_async(committed_shop.add_member)("warehouse")

    async with join_company(keeper) as socket:
        await sync_to_async(record_trade)(committed_shop)
        frames = await socket.receive_all_frames()

    assert {key for frame in frames for key in frame.payload} == {"cursor"}
