import pytest

from tests.support.reports import FEBRUARY, pick_columns


@pytest.fixture(autouse=True)
def receive_stock(shop):
    shop.receive_purchase("100", "130.00")


@pytest.mark.parametrize("group_by", ["day", "week", "month", "product", "customer"])
def test_shipped_sale_has_revenue_cost_and_margin(shop, get_report, group_by):
    shop.ship_sale("30", "180.00")

    assert get_report("gross-profit", groupBy=group_by)["totals"] == {
        "revenue": "5400.00",
        "cost": "3900.00",
        "grossProfit": "1500.00",
        "marginPercent": "27.8",
    }


def test_only_the_shipped_part_counts(shop, get_report):
    shop.fulfill_order(shop.create_order("sale", "30", "180.00"), "10")

    assert get_report("gross-profit")["totals"]["grossProfit"] == "500.00"


def test_shipment_counts_on_its_own_date(shop, get_report):
    shop.fulfill_order(shop.create_order("sale", "30", "180.00"), date="2027-02-01")

    assert get_report("gross-profit", **FEBRUARY)["totals"]["grossProfit"] == "1500.00"


@pytest.mark.parametrize("group_by", ["day", "product", "customer"])
def test_price_correction_changes_revenue(shop, get_report, group_by):
    order = shop.ship_sale("30", "180.00")

    shop.owner.post(f"/orders/{order['id']}/price-adjustments", amount="-360.00", note="Agreed")

    assert get_report("gross-profit", groupBy=group_by)["totals"]["revenue"] == "5040.00"


def test_shipment_entered_offline_on_31_january_counts_in_january(shop, get_report, time_machine):
    order = shop.create_order("sale", "30", "180.00")
    time_machine.move_to("2027-02-02T04:00:00Z")

    shop.fulfill_order(order, date="2027-01-31")

    assert get_report("gross-profit")["totals"]["grossProfit"] == "1500.00"


def test_return_lowers_the_product_row(shop, get_report):
    shop.return_first_line(shop.ship_sale("30", "180.00"), "10")

    rows = get_report("gross-profit", groupBy="product")["rows"]

    assert pick_columns(rows, "qty", "revenue", "cost") == [("20.000", "3600.00", "2600.00")]


def test_reversed_shipment_leaves_no_product_row(shop, get_report):
    shipment = shop.ship_sale("30", "180.00")["events"][-1]

    shop.owner.post(f"/fulfillments/{shipment['id']}/reverse")

    assert get_report("gross-profit", groupBy="product")["rows"] == []


def test_sale_below_cost_has_a_negative_margin(shop, get_report):
    shop.ship_sale("1", "100.00")

    assert get_report("gross-profit")["totals"]["marginPercent"] == "-30.0"


def test_margin_is_null_without_revenue(get_report):
    assert get_report("gross-profit")["totals"]["marginPercent"] is None
