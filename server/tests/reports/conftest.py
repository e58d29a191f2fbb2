import pytest

from tests.support.reports import JANUARY, freeze_clock  # noqa: F401


@pytest.fixture
def get_report(shop):
    return lambda name, **query: shop.owner.get(f"/reports/{name}", **JANUARY | query)
