import pytest
from django.core.cache import cache

from tests.support.shop import Shop


@pytest.fixture(autouse=True)
def clear_rate_limits():
    cache.clear()


@pytest.fixture
def shop(db):
    return Shop()
