from uuid import uuid4

import pytest

from panebook.api.core import views
from panebook.companies.writes import store_refusal
from tests.support.api_client import ApiClient, ApiError
from tests.support.assertions import expect_refusal

CLIENT_ID = str(uuid4())
FIRST_ATTEMPT_ID = str(uuid4())
SECOND_ATTEMPT_ID = str(uuid4())


@pytest.fixture
def post_stock_out(shop):
    level = {"productId": shop.product["id"], "warehouseId": shop.warehouse["id"]}

    def post_attempt(attempt_id):
        client = ApiClient(shop.owner.token, **{"X-Attempt-Id": attempt_id})
        return client.post("/movements", clientId=CLIENT_ID, type="out", qty="5", **level)

    return post_attempt


@pytest.fixture
def restocked_shop(shop, post_stock_out):
    """A shop that received 8 after the first attempt was refused."""
    with pytest.raises(ApiError):
        post_stock_out(FIRST_ATTEMPT_ID)
    shop.scan_in("8")
    return shop


def test_late_duplicate_of_a_refused_attempt_is_refused(restocked_shop, post_stock_out):
    with expect_refusal(restocked_shop, "409 insufficient_stock: Only 0 in stock"):
        post_stock_out(FIRST_ATTEMPT_ID)


def test_new_attempt_of_a_refused_write_can_succeed(restocked_shop, post_stock_out):
    post_stock_out(SECOND_ATTEMPT_ID)

    assert restocked_shop.get_level()["qty"] == "3.000"


def test_refused_attempt_gets_the_response_of_a_later_commit(restocked_shop, post_stock_out):
    movement = post_stock_out(SECOND_ATTEMPT_ID)

    assert post_stock_out(FIRST_ATTEMPT_ID) == movement


def test_refused_attempt_is_not_reported_as_committed(restocked_shop):
    sync = restocked_shop.owner.get("/sync", pendingClientId=CLIENT_ID)

    assert sync["isPendingCommitted"] is False


def test_attempt_succeeds_if_its_duplicate_commits_before_the_refusal_is_stored(
    shop, post_stock_out, monkeypatch
):
    def store_refusal_after_duplicate(*args):
        shop.scan_in("8")
        post_stock_out(FIRST_ATTEMPT_ID)
        return store_refusal(*args)

    monkeypatch.setattr(views, "store_refusal", store_refusal_after_duplicate)

    assert post_stock_out(FIRST_ATTEMPT_ID)["qty"] == "-5.000"
