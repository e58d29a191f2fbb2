import pytest

from tests.support.reports import pick_columns


@pytest.mark.parametrize(
    ("order_date", "expected_bucket"),
    [
        ("2027-01-20", "days0To30"),
        ("2026-12-16", "days0To30"),
        ("2026-12-15", "days31To60"),
        ("2026-11-16", "days31To60"),
        ("2026-11-15", "days61To90"),
        ("2026-10-17", "days61To90"),
        ("2026-10-16", "daysOver90"),
    ],
)
def test_order_ages_from_its_date(shop, get_report, order_date, expected_bucket):
    shop.create_order("sale", "1", "100.00", date=order_date)

    assert get_report("receivables-aging")["totals"][expected_bucket] == "100.00"


def test_unapplied_credit_offsets_the_oldest_debt(shop, get_report):
    shop.create_order("sale", "1", "300.00", date="2026-09-01")
    shop.create_order("sale", "1", "450.00")

    shop.create_entry("receipt", "500.00", contactId=shop.customer["id"], isPrepayment=True)

    rows = get_report("receivables-aging")["rows"]
    assert pick_columns(rows, "amount", "days0To30", "daysOver90") == [("250.00", "250.00", "0.00")]


def test_prepayment_of_one_customer_does_not_hide_the_debt_of_another(shop, get_report):
    shop.create_order("sale", "1", "300.00")
    prepayer = shop.owner.post("/contacts", kind="customer", name="Prepayer")

    shop.create_entry("receipt", "500.00", contactId=prepayer["id"], isPrepayment=True)

    assert get_report("receivables-aging")["totals"]["amount"] == "300.00"


def test_opening_balance_ages_from_the_day_the_customer_was_added(shop, get_report):
    shop.owner.post("/contacts", kind="customer", name="Old", openingBalance="800.00")

    assert get_report("receivables-aging")["totals"]["days0To30"] == "800.00"


def test_payables_are_not_listed(shop, get_report):
    shop.create_order("purchase")

    assert get_report("receivables-aging")["rows"] == []
