from decimal import Decimal

from tests.properties.records import BILLED_STATUSES, filter_records, read_decimals, sum_field


def list_accounts(snapshot):
    """Return each contact with its billed orders and its entries that are not void."""
    return [
        (
            contact,
            filter_records(snapshot["orders"], contactId=contact["id"], status=BILLED_STATUSES),
            filter_records(snapshot["financeEntries"], contactId=contact["id"], isVoid=False),
        )
        for contact in snapshot["contacts"]
    ]


def sum_net_cash(entries):
    paid_amount = sum_field(entries, "amount", type=["receipt", "payment"])
    return paid_amount - sum_field(entries, "amount", type="refund")


def sum_opening_discounts(snapshot, entries):
    """Return the part of the entries' round-offs that went to no order."""
    events = [event for order in snapshot["orders"] for event in order["events"]]
    entry_ids = [entry["id"] for entry in entries]
    order_discounts = sum_field(events, "discountAmount", financeEntryId=entry_ids)
    return sum_field(entries, "discountAmount") - order_discounts


def check_balance_equals_orders_and_entries(snapshot):
    for contact, orders, entries in list_accounts(snapshot):
        assert Decimal(contact["balance"]) == (
            Decimal(contact["openingBalance"])
            + sum_field(orders, "total")
            + sum_field(orders, "adjustmentAmount")
            - sum_net_cash(entries)
            - sum_field(orders, "discountAmount")
            - sum_opening_discounts(snapshot, entries)
        )


def check_balance_equals_debts_minus_credit(snapshot):
    for contact, orders, _ in list_accounts(snapshot):
        balance, opening_debt, credit = read_decimals(
            contact, "balance", "openingOutstandingAmount", "availableCredit"
        )
        assert balance == sum_field(orders, "outstandingAmount") + opening_debt - credit


def check_credit_is_backed_by_cash(snapshot):
    for contact, orders, entries in list_accounts(snapshot):
        credit, opening_balance = read_decimals(contact, "availableCredit", "openingBalance")
        opening_credit = max(-opening_balance, 0)
        assert 0 <= credit <= sum_net_cash(entries) + opening_credit - sum_field(orders, "paid")


def check_void_entries_settle_nothing(snapshot):
    entries = filter_records(snapshot["financeEntries"], isVoid=False)
    entry_ids = [entry["id"] for entry in entries]
    for order in snapshot["orders"]:
        payments = filter_records(order["events"], financeEntryId=entry_ids)
        allocations = filter_records(order["events"], type="allocation")
        assert Decimal(order["paid"]) <= sum_field(payments + allocations, "paidAmount")
        assert Decimal(order["discountAmount"]) <= sum_field(payments, "discountAmount")


MONEY_INVARIANTS = [
    check_balance_equals_orders_and_entries,
    check_balance_equals_debts_minus_credit,
    check_credit_is_backed_by_cash,
    check_void_entries_settle_nothing,
]
