import pytest


@pytest.fixture(autouse=True)
def create_orders(shop):
    shop.create_order("sale", date="2026-03-01")
    shop.create_order("sale", date="2026-03-02", status="draft")
    shop.create_order("purchase", date="2026-03-01")


def list_numbers(shop, **filters):
    return [order["number"] for order in shop.owner.get("/orders", **filters)["results"]]


@pytest.mark.parametrize(
    ("filters", "expected_numbers"),
    [
        ({"kind": "sale"}, ["SO-20260302-001", "SO-20260301-001"]),
        ({"status": "draft"}, ["SO-20260302-001"]),
        ({"search": "northern"}, ["PO-20260301-001"]),
        ({"search": "eastside 0301"}, ["SO-20260301-001"]),
        ({"search": "%"}, []),
    ],
)
def test_list_applies_filters(shop, filters, expected_numbers):
    assert list_numbers(shop, **filters) == expected_numbers


def test_list_filters_by_contact(shop):
    assert list_numbers(shop, contactId=shop.supplier["id"]) == ["PO-20260301-001"]
