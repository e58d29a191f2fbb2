"""Invariants that compare the reports with each other and with the synced records."""

from decimal import Decimal

from tests.properties.records import BILLED_STATUSES, filter_records, read_decimals, sum_field
from tests.properties.simulation import DATES, TODAY

DATE_RANGE = {"startDate": DATES[0], "endDate": DATES[-1]}
PERIOD_GROUPINGS = ["day", "week", "month"]


def sum_billed_amount(snapshot, kind):
    orders = filter_records(snapshot["orders"], kind=kind, status=BILLED_STATUSES)
    return sum_field(orders, "total") + sum_field(orders, "adjustmentAmount")


def sum_delivered_amount(snapshot, kind):
    return sum(
        sum_field(order["lines"], "fulfilledAmount")
        - sum_field(order["lines"], "returnedAmount")
        + sum_field(order["events"], "adjustmentAmount", type="price_adjustment")
        for order in filter_records(snapshot["orders"], kind=kind, status=BILLED_STATUSES)
    )


def sum_count_gains(movements):
    counts = filter_records(movements, sourceType="count")
    return sum_field([count for count in counts if Decimal(count["qty"]) > 0], "costAmount")


def check_every_grouping_has_same_total(client, snapshot):
    movements = snapshot["movements"]
    adjusted_value = sum_field(movements, "costAmount", sourceType=["breakage", "count"])
    gross_profit_totals = {
        "revenue": sum_delivered_amount(snapshot, "sale"),
        "cost": -sum_field(movements, "costAmount", sourceType=["sale", "sale_return"]),
    }
    for report_name, groupings, expected_totals in [
        ("sales", ["customer", "employee"], {"amount": sum_billed_amount(snapshot, "sale")}),
        ("purchases", ["supplier"], {"amount": sum_billed_amount(snapshot, "purchase")}),
        ("gross-profit", ["customer"], gross_profit_totals),
        ("losses", ["reason"], {"amount": sum_count_gains(movements) - adjusted_value}),
    ]:
        for group_by in [*PERIOD_GROUPINGS, "product", *groupings]:
            report = client.get(f"/reports/{report_name}", groupBy=group_by, **DATE_RANGE)
            for field_name, expected_total in expected_totals.items():
                label = f"{field_name} of {report_name} by {group_by}"
                assert Decimal(report["totals"][field_name]) == expected_total, label
                assert sum_field(report["rows"], field_name) == expected_total, label


def check_stock_value_is_conserved(client, snapshot):
    """Each term has its own source: order lines, order events, movements or stock levels."""
    movements = snapshot["movements"]
    scans = filter_records(movements, sourceType="scan", isReversed=False, reversesId=None)
    received_value = (
        sum_delivered_amount(snapshot, "purchase")
        + sum_field(scans, "costAmount", type="in")
        + sum_count_gains(movements)
        + sum_field(movements, "costAmount", sourceType="revaluation")
    )
    cost_of_goods_sold = client.get("/reports/gross-profit", **DATE_RANGE)["totals"]["cost"]
    losses = client.get("/reports/losses", **DATE_RANGE)["totals"]["amount"]
    other_stock_outs = -sum_field(scans, "costAmount", type="out")
    summary_rows = client.get("/reports/profit-summary", **DATE_RANGE)["rows"]
    cost_variance = -sum_field(summary_rows, "amount", key="cost_variance")
    value_on_hand = client.get("/reports/stock-value")["totals"]["stockValue"]

    terms = [cost_of_goods_sold, losses, other_stock_outs, cost_variance, value_on_hand]
    assert received_value == sum(map(Decimal, terms))


def sum_claims(snapshot, contact_kind, order_kind):
    """Return the change of the contacts' balances, without the goods that are not delivered."""
    contacts = filter_records(snapshot["contacts"], kind=contact_kind)
    return (
        sum_field(contacts, "balance")
        - sum_field(contacts, "openingBalance")
        - sum_billed_amount(snapshot, order_kind)
        + sum_delivered_amount(snapshot, order_kind)
    )


def check_result_equals_change_in_net_assets(client, snapshot):
    cash_in, cash_out = read_decimals(
        client.get("/finance-entries/totals"), "inAmount", "outAmount"
    )
    net_assets = (
        cash_in
        - cash_out
        + sum_field(snapshot["stockLevels"], "stockValue")
        + sum_claims(snapshot, "customer", "sale")
        - sum_claims(snapshot, "supplier", "purchase")
    )
    summary = client.get("/reports/profit-summary", **DATE_RANGE)

    assert sum_field(summary["rows"] + summary["excludedRows"], "amount") == net_assets


def check_stock_value_at_date_equals_movements(client, snapshot):
    for index, date in enumerate(DATES):
        stock_value = client.get("/reports/stock-value", date=date)["totals"]["stockValue"]
        expected_value = sum_field(snapshot["movements"], "costAmount", date=DATES[: index + 1])
        assert Decimal(stock_value) == expected_value


def check_statement_closes_at_balance(client, snapshot):
    for contact in snapshot["contacts"]:
        for start_date in [DATES[0], DATES[-2]]:
            path = f"/contacts/{contact['id']}/statement"
            statement = client.get(path, startDate=start_date, endDate=DATES[-1])
            assert statement["closingBalance"] == contact["balance"]


def check_daily_total_equals_reports(client, snapshot):
    today = snapshot["dailyTotals"][-1]
    for report_name in ["sales", "purchases"]:
        report = client.get(f"/reports/{report_name}", startDate=TODAY, endDate=TODAY)
        assert today[f"{report_name}Amount"] == report["totals"]["amount"]


def check_aging_sums_positive_balances(client, snapshot):
    customers = filter_records(snapshot["contacts"], kind="customer")
    receivables = sum(max(Decimal(customer["balance"]), 0) for customer in customers)
    amounts_by_age = client.get("/reports/receivables-aging")["totals"]
    assert Decimal(amounts_by_age.pop("amount")) == receivables
    assert sum(map(Decimal, amounts_by_age.values())) == receivables


REPORT_INVARIANTS = [
    check_every_grouping_has_same_total,
    check_stock_value_is_conserved,
    check_result_equals_change_in_net_assets,
    check_stock_value_at_date_equals_movements,
    check_statement_closes_at_balance,
    check_daily_total_equals_reports,
    check_aging_sums_positive_balances,
]
