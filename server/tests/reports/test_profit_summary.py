import pytest


@pytest.fixture
def get_amounts(get_report):
    def get_nonzero_amounts(section="rows"):
        rows = get_report("profit-summary")[section]
        return {row["key"]: row["amount"] for row in rows if row["amount"] != "0.00"}

    return get_nonzero_amounts


def test_result_is_gross_profit_with_losses_income_and_expenses(shop, get_report):
    shop.receive_purchase("100", "130.00")
    shop.ship_sale("30", "180.00")
    shop.post_stock("/breakages", qty="2", reason="handling")
    shop.create_entry("income", "60.00")
    shop.create_entry("expense", "400.00")

    assert get_report("profit-summary")["totals"] == {"amount": "900.00"}


def test_round_off_for_a_customer_subtracts(shop, get_amounts):
    order = shop.create_order("sale", "1", "20050.00")

    shop.create_entry("receipt", "20000.00", discountAmount="50.00", orderId=order["id"])

    assert get_amounts() == {"round_offs_given": "-50.00"}


def test_round_off_from_a_supplier_adds(shop, get_amounts):
    order = shop.create_order("purchase", "1", "1005.00")

    shop.create_entry("payment", "1000.00", discountAmount="5.00", orderId=order["id"])

    assert get_amounts() == {"round_offs_received": "5.00"}


def test_round_off_on_an_opening_balance_subtracts(shop, get_amounts):
    customer = shop.owner.post("/contacts", kind="customer", name="Old", openingBalance="108.00")

    shop.create_entry("receipt", "100.00", discountAmount="8.00", contactId=customer["id"])

    assert get_amounts() == {"round_offs_given": "-8.00"}


def test_void_receipt_leaves_no_round_off(shop, get_amounts):
    order = shop.create_order("sale", "1", "105.00")
    receipt = shop.create_entry("receipt", "100.00", discountAmount="5.00", orderId=order["id"])

    shop.owner.post(f"/finance-entries/{receipt['id']}/void")

    assert get_amounts() == {}


def test_void_expense_does_not_count(shop, get_amounts):
    expense = shop.create_entry("expense", "400.00")

    shop.owner.post(f"/finance-entries/{expense['id']}/void")

    assert get_amounts() == {}


def test_supplier_return_above_average_cost_is_a_variance_gain(shop, get_amounts):
    first_purchase = shop.receive_purchase("10", "100.00")
    shop.receive_purchase("100", "10.00")
    shop.scan_out("100")

    shop.return_first_line(first_purchase, "8")

    assert get_amounts()["cost_variance"] == "654.54"


def test_higher_purchase_price_is_a_variance_expense(shop, get_amounts):
    order = shop.receive_purchase("10", "100.00")

    shop.owner.post(f"/orders/{order['id']}/price-adjustments", amount="30.00", note="Freight")

    assert get_amounts() == {"cost_variance": "-30.00"}


def test_scan_stock_out_subtracts_its_cost(shop, get_amounts):
    shop.receive_purchase("10", "130.00")

    shop.scan_out("2")

    assert get_amounts() == {"scan_stock_outs": "-260.00"}


@pytest.mark.parametrize("movement_type", ["in", "out"])
def test_reversed_scan_does_not_count(shop, get_amounts, movement_type):
    shop.receive_purchase("10", "130.00")
    scan = shop.post_stock("/movements", type=movement_type, qty="2")

    shop.owner.post(f"/movements/{scan['id']}/reverse")

    assert get_amounts() == {}


def test_scan_stock_in_and_cost_correction_are_excluded_rows(shop, get_amounts):
    shop.scan_in("50", "100.00")

    shop.post_stock("/revaluations", avgCost="120.00")

    assert get_amounts() == {}
    assert get_amounts("excludedRows") == {
        "scan_stock_ins": "5000.00",
        "cost_corrections": "1000.00",
    }


def test_scan_stock_in_reversed_at_average_cost_leaves_no_excluded_row(shop, get_amounts):
    scan = shop.scan_in("10", "200.00")
    shop.receive_purchase("10", "100.00")
    shop.scan_out("10")

    shop.owner.post(f"/movements/{scan['id']}/reverse")

    assert get_amounts("excludedRows") == {}
