import pytest


@pytest.fixture
def sale(shop):
    """A shipped, unpaid sale of 10 at 90.00."""
    shop.scan_in("10", "60.00")
    return shop.ship_sale("10", "90.00")
