from decimal import Decimal

from tests.properties.records import BILLED_STATUSES, sum_field

# By the kind of an order or a contact.
ENTRY_TYPES = {
    "sale": "receipt",
    "customer": "receipt",
    "purchase": "payment",
    "supplier": "payment",
}
AMOUNTS = ["0.01", "33.33", "500.00", "20050.00"]


def post_entry(simulation, entry_type, amount, **fields):
    simulation.post("/finance-entries", type=entry_type, amount=amount, method="cash", **fields)


def settle_debt(simulation, kind, owed_amount, **fields):
    """Settle about owed_amount, in cash or with a round-off."""
    total = simulation.choose_near_limit(owed_amount, "0.01")
    discount = min(Decimal(total), Decimal(simulation.choose(["0", "0", "0.17", "50.00"])))
    cash = Decimal(total) - discount
    post_entry(simulation, ENTRY_TYPES[kind], str(cash), discountAmount=str(discount), **fields)


def pay_order(simulation):
    order = simulation.choose_record("orders")
    settle_debt(simulation, order["kind"], order["outstandingAmount"], orderId=order["id"])


def pay_chosen_orders(simulation):
    contact = simulation.choose_record("contacts")
    orders = simulation.choose_subset(
        simulation.list_records("orders", contactId=contact["id"], status=BILLED_STATUSES)
    )
    owed_amount = sum_field(orders, "outstandingAmount")
    order_ids = [order["id"] for order in orders]
    settle_debt(simulation, contact["kind"], owed_amount, orderIds=order_ids)


def pay_contact(simulation):
    contact = simulation.choose_record("contacts")
    owed_amount = Decimal(contact["balance"]) + Decimal(contact["availableCredit"])
    settle_debt(simulation, contact["kind"], owed_amount, contactId=contact["id"])


def record_prepayment(simulation):
    contact = simulation.choose_record("contacts")
    entry_type, amount = ENTRY_TYPES[contact["kind"]], simulation.choose(AMOUNTS)
    post_entry(simulation, entry_type, amount, contactId=contact["id"], isPrepayment=True)


def overpay_order(simulation):
    order = simulation.choose_record("orders", status=BILLED_STATUSES)
    amount = Decimal(order["outstandingAmount"]) + Decimal(simulation.choose(AMOUNTS))
    fields = {"orderId": order["id"], "isPrepayment": True, "settlesDebts": True}
    post_entry(simulation, ENTRY_TYPES[order["kind"]], str(amount), **fields)


def allocate_credit(simulation):
    order = simulation.choose_record("orders", status=BILLED_STATUSES)
    contact = simulation.choose_record("contacts", id=order["contactId"])
    limit = min(Decimal(contact["availableCredit"]), Decimal(order["outstandingAmount"]))
    amount = simulation.choose_near_limit(limit, "0.01")
    simulation.post(f"/orders/{order['id']}/allocations", amount=amount)


def refund_credit(simulation):
    contact = simulation.choose_record("contacts")
    orders = simulation.list_records("orders", contactId=contact["id"])
    order_id = simulation.choose([None, *(order["id"] for order in orders)])
    amount = simulation.choose_near_limit(contact["availableCredit"], "0.01")
    post_entry(simulation, "refund", amount, contactId=contact["id"], orderId=order_id)


def record_income_or_expense(simulation):
    post_entry(simulation, simulation.choose(["income", "expense"]), simulation.choose(AMOUNTS))


def void_entry(simulation):
    entry = simulation.choose_record("financeEntries")
    simulation.shop.void_entry(entry)


def set_opening_balance(simulation):
    contact = simulation.choose_record("contacts")
    amount = simulation.choose(["-200.00", "0.00", "33.33", "1050.00"])
    simulation.owner.patch(f"/contacts/{contact['id']}", openingBalance=amount)


# Relative frequencies.
MONEY_OPERATIONS = {
    pay_order: 3,
    pay_chosen_orders: 2,
    pay_contact: 2,
    record_prepayment: 1,
    overpay_order: 1,
    allocate_credit: 6,
    refund_credit: 3,
    record_income_or_expense: 0.5,
    void_entry: 3,
    set_opening_balance: 1,
}
