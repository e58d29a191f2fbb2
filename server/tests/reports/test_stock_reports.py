import pytest

from tests.support.reports import pick_columns


@pytest.fixture(autouse=True)
def scan_in_stock(shop):
    shop.scan_in("100", "130.00", date="2027-01-05")


def test_stock_value_has_a_row_per_warehouse(shop, get_report):
    shop.owner.post("/warehouses", name="Yard")

    assert pick_columns(get_report("stock-value")["rows"], "label", "stockValue") == [
        ("Main warehouse", "13000.00"),
        ("Yard", "0.00"),
    ]


@pytest.mark.parametrize(
    ("date", "expected_value"),
    [("2027-01-04", "0.00"), ("2027-01-05", "13000.00"), ("2027-01-10", "9100.00")],
)
def test_stock_value_at_a_date_omits_later_movements(shop, get_report, date, expected_value):
    shop.scan_out("30", date="2027-01-10")

    assert get_report("stock-value", date=date)["totals"] == {"stockValue": expected_value}


def test_stock_value_omits_an_empty_archived_warehouse(shop, get_report):
    yard = shop.owner.post("/warehouses", name="Yard")

    shop.owner.patch(f"/warehouses/{yard['id']}", archived=True)

    assert [row["label"] for row in get_report("stock-value")["rows"]] == ["Main warehouse"]


def test_losses_by_reason_include_count_losses_and_damaged_returns(shop, get_report):
    shop.count_stock(expected_qty="100", counted_qty="97")
    shop.post_stock("/breakages", qty="2", reason="handling")
    shop.return_first_line(shop.ship_sale("5", "180.00"), "1", is_damaged=True)

    assert pick_columns(get_report("losses", groupBy="reason")["rows"], "key", "amount") == [
        ("count_loss", "390.00"),
        ("handling", "260.00"),
        ("damaged_return", "130.00"),
    ]


def test_losses_by_product_have_the_lost_qty(shop, get_report):
    shop.post_stock("/breakages", qty="2", reason="handling")

    assert pick_columns(get_report("losses")["rows"], "qty", "amount") == [("2.000", "260.00")]


def test_count_gain_is_not_a_loss(shop, get_report):
    shop.count_stock(expected_qty="100", counted_qty="103")

    assert get_report("losses")["totals"] == {"amount": "0.00"}


def test_reversed_breakage_is_not_a_loss(shop, get_report):
    breakage = shop.post_stock("/breakages", qty="2", reason="handling")

    shop.owner.post(f"/movements/{breakage['id']}/reverse")

    assert get_report("losses")["rows"] == []


def test_count_loss_and_its_recount_cancel_out_in_the_result(shop, get_report):
    shop.count_stock(expected_qty="100", counted_qty="10")

    shop.count_stock(expected_qty="10", counted_qty="100")

    assert get_report("profit-summary")["totals"] == {"amount": "0.00"}
