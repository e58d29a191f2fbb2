import pytest


@pytest.fixture
def draft(shop):
    """SO-20260301-001, a draft for 10 at 90.00, with 100 in stock at 60.00."""
    shop.scan_in("100", "60.00")
    return shop.create_order("sale", "10", "90.00", date="2026-03-01", status="draft")


@pytest.fixture
def sale(shop, draft):
    return shop.post_order_action(draft, "confirm")
