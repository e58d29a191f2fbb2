import pytest
from django.core.cache import cache

from tests.support.shop import Shop


@pytest.fixture(autouse=True)
def clear_rate_limits():
    cache.clear()


@pytest.fixture
def shop(db):
    return Shop()


@pytest.fixture
def committed_shop(transactional_db):
    """A shop whose writes commit, so that other threads and on_commit callbacks see them."""
    return Shop()
