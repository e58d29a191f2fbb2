import pytest

from tests.support.api_client import ApiError
from tests.support.reports import FEBRUARY, pick_columns
from tests.support.shop import Shop


def test_day_without_trade_is_a_zero_row(shop, get_report):
    shop.create_order("sale", "10", "90.00", date="2027-01-02")

    rows = get_report("sales", endDate="2027-01-03")["rows"]

    assert pick_columns(rows, "key", "amount") == [
        ("2027-01-01", "0.00"),
        ("2027-01-02", "900.00"),
        ("2027-01-03", "0.00"),
    ]


def test_weeks_start_on_monday_and_are_clipped_to_the_range(get_report):
    rows = get_report("sales", endDate="2027-01-12", groupBy="week")["rows"]

    assert pick_columns(rows, "startDate", "endDate") == [
        ("2027-01-01", "2027-01-03"),
        ("2027-01-04", "2027-01-10"),
        ("2027-01-11", "2027-01-12"),
    ]


def test_return_counts_on_its_own_date(shop, get_report):
    shop.scan_in("10", "50.00")
    shop.return_first_line(shop.ship_sale("10", "90.00"), "2", date="2027-02-03")

    rows = get_report("sales", endDate="2027-02-28", groupBy="month")["rows"]

    assert [row["amount"] for row in rows] == ["900.00", "-180.00"]


def test_draft_does_not_count(shop, get_report):
    shop.create_order("sale", status="draft")

    assert get_report("sales")["totals"] == {"amount": "0.00"}


def test_cancelled_order_and_its_price_correction_do_not_count(shop, get_report):
    order = shop.create_order("sale")
    shop.owner.post(f"/orders/{order['id']}/price-adjustments", amount="-10.00", note="Agreed")

    shop.owner.post(f"/orders/{order['id']}/cancel", date="2027-02-03")

    assert get_report("sales")["totals"] == {"amount": "0.00"}


def test_order_of_another_company_does_not_count(get_report):
    Shop().create_order("sale")

    assert get_report("sales")["totals"] == {"amount": "0.00"}


@pytest.fixture
def corrected_sale(shop):
    """10 at 90.00 ordered, 4 shipped, the rest closed, 1 returned and 20.00 taken off."""
    shop.scan_in("10", "50.00")
    order = shop.fulfill_order(shop.create_order("sale", "10", "90.00"), "4")
    shop.owner.post(f"/orders/{order['id']}/close")
    shop.return_first_line(order, "1")
    shop.owner.post(f"/orders/{order['id']}/price-adjustments", amount="-20.00", note="Agreed")


@pytest.mark.parametrize("group_by", ["day", "week", "month", "product", "customer", "employee"])
def test_every_grouping_has_the_same_total(corrected_sale, get_report, group_by):
    assert get_report("sales", groupBy=group_by)["totals"] == {"amount": "250.00"}


def test_product_row_has_the_net_qty(corrected_sale, get_report):
    rows = get_report("sales", groupBy="product")["rows"]

    assert pick_columns(rows, "label", "qty", "unit") == [("Clear float 6 mm", "3.000", "sheet")]


def test_daily_total_of_sync_includes_corrections(corrected_sale, shop):
    assert shop.owner.get("/sync")["dailyTotals"][-1] == {
        "date": "2027-01-15",
        "salesAmount": "250.00",
        "purchasesAmount": "0.00",
    }


def test_suppliers_are_listed_largest_first(shop, get_report):
    other_supplier = shop.owner.post("/contacts", kind="supplier", name="Southern Mirror")
    shop.create_order("purchase", "1", "100.00")
    shop.create_order("purchase", "3", "100.00", contactId=other_supplier["id"])

    rows = get_report("purchases", groupBy="supplier")["rows"]

    assert pick_columns(rows, "label", "amount") == [
        ("Southern Mirror", "300.00"),
        ("Northern Float", "100.00"),
    ]


def test_previous_totals_of_a_month_cover_the_month_before(shop, get_report):
    shop.create_order("sale", "1", "100.00", date="2026-12-31")
    shop.create_order("sale", "2", "100.00", date="2027-01-01")

    assert get_report("sales", **FEBRUARY)["previousTotals"] == {"amount": "200.00"}


def test_range_of_ten_years_is_accepted(get_report):
    assert len(get_report("sales", startDate="2017-01-31", groupBy="month")["rows"]) == 121


def test_range_over_ten_years_is_refused(get_report):
    with pytest.raises(ApiError, match=r"^400 .*at most 10 years"):
        get_report("sales", startDate="2017-01-30")


def test_end_before_start_is_refused(get_report):
    with pytest.raises(ApiError, match=r"^400 .*before the start"):
        get_report("sales", endDate="2026-12-31")
