from uuid import uuid4

import pytest

from tests.support.api_client import ApiClient, ApiError
from tests.support.assertions import assert_fields, expect_refusal
from tests.support.shop import sign_in

SETUP = {"name": "Harbour Glass", "warehouseName": "Main warehouse"}


@pytest.fixture
def new_user(db):
    return sign_in("mei@example.com")


def test_setup_creates_the_company_its_warehouse_and_its_owner(new_user):
    new_user.post("/companies", **SETUP)

    snapshot = new_user.get("/sync")
    assert_fields(snapshot["company"], name="Harbour Glass", currency="CNY")
    assert_fields(snapshot["member"], name="mei", role="owner")
    assert [warehouse["name"] for warehouse in snapshot["warehouses"]] == ["Main warehouse"]


def test_repeated_setup_creates_one_company(new_user):
    body = SETUP | {"clientId": str(uuid4())}
    new_user.post("/companies", **body)

    new_user.post("/companies", **body)

    assert len(new_user.post("/auth/memberships")["members"]) == 1


def test_unknown_time_zone_is_refused(new_user):
    with pytest.raises(ApiError, match="400 invalid_input: This time zone is not known"):
        new_user.post("/companies", **SETUP, timeZone="Asia/Atlantis")


def test_user_without_a_company_cannot_sync(new_user):
    with pytest.raises(ApiError, match="403 no_company"):
        new_user.get("/sync")


def test_user_with_two_companies_must_select_one(shop):
    shop.owner.post("/companies", **SETUP)

    with pytest.raises(ApiError, match="400 company_id_required"):
        shop.owner.get("/sync")


def test_header_selects_the_company(shop):
    company = shop.owner.post("/companies", name="Bay Mirrors", warehouseName="Shop")["company"]
    client = ApiClient(shop.owner.token, **{"X-Company-Id": company["id"]})

    assert client.get("/sync")["company"]["name"] == "Bay Mirrors"


def test_currency_can_change_before_any_amount_is_recorded(shop):
    assert shop.owner.patch(f"/companies/{shop.company['id']}", currency="USD")["currency"] == "USD"


def test_currency_is_fixed_once_an_order_exists(shop):
    shop.create_order("sale")
    message = "The currency cannot change, because amounts are already recorded in it."

    with expect_refusal(shop, f"409 currency_fixed: {message}"):
        shop.owner.patch(f"/companies/{shop.company['id']}", currency="USD")
