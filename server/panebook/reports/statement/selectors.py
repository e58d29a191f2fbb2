from decimal import Decimal
from typing import TypedDict

from panebook.common.decimals import ZERO_MONEY
from panebook.contacts.models import Contact
from panebook.reports.figures import Row
from panebook.reports.periods import DateRange
from panebook.reports.statement.changes import (
    BalanceChange,
    RowType,
    get_balance_before,
    list_balance_changes,
)
from panebook.reports.statement.deliveries import (
    Delivery,
    group_deliveries_by_order,
    sum_undelivered_amount,
)

BILLING_ROW_TYPES = [RowType.ORDER, RowType.RETURN, RowType.CLOSING, RowType.PRICE_ADJUSTMENT]


class Statement(TypedDict):
    """closing_balance = opening_balance + billed_amount - settled_amount."""

    opening_balance: Decimal
    billed_amount: Decimal
    settled_amount: Decimal
    closing_balance: Decimal
    # The two parts of closing_balance. Money pays for delivered goods first.
    delivered_balance: Decimal
    undelivered_balance: Decimal
    rows: list[Row]


def get_statement(contact: Contact, date_range: DateRange) -> Statement:
    changes = list_balance_changes(contact, date_range)
    deliveries_by_order_id = group_deliveries_by_order(contact, date_range)
    listed_order_ids = {change.order_id for change in changes if change.type == RowType.ORDER}
    changes += [
        _build_delivery_change(deliveries[0])
        for order_id, deliveries in deliveries_by_order_id.items()
        if order_id not in listed_order_ids
    ]

    opening_balance = balance = get_balance_before(contact, date_range.start_date)
    rows = []
    for change in sorted(changes, key=lambda change: (change.date, change.created_at)):
        balance += change.amount
        rows.append(_build_row(change, balance, deliveries_by_order_id.get(change.record_id, [])))

    billed_amount = sum(
        (change.amount for change in changes if change.type in BILLING_ROW_TYPES), ZERO_MONEY
    )
    undelivered_amount = sum_undelivered_amount(contact, date_range.end_date)
    undelivered_balance = max(min(undelivered_amount, balance), ZERO_MONEY)
    return {
        "opening_balance": opening_balance,
        "billed_amount": billed_amount,
        "settled_amount": opening_balance + billed_amount - balance,
        "closing_balance": balance,
        "delivered_balance": balance - undelivered_balance,
        "undelivered_balance": undelivered_balance,
        "rows": rows,
    }


def _build_delivery_change(delivery: Delivery) -> BalanceChange:
    """Return the zero change that lists the deliveries of an order dated outside the range."""
    return BalanceChange(
        record_id=delivery.order_id,
        date=delivery.date,
        created_at=delivery.created_at,
        type=RowType.DELIVERY.value,
        amount=ZERO_MONEY,
        order_id=delivery.order_id,
        order_number=delivery.order_number,
    )


def _build_row(change: BalanceChange, balance: Decimal, deliveries: list[Delivery]) -> Row:
    return {
        "key": f"{change.type}:{change.record_id}",
        "date": change.date,
        "type": change.type,
        "label": str(RowType(change.type).label),
        "order_id": change.order_id,
        "order_number": change.order_number,
        "method": change.method,
        "note": change.note,
        "amount": change.amount,
        "balance": balance,
        "deliveries": [
            {"id": item.id, "number": item.number, "date": item.date, "amount": item.amount}
            for item in deliveries
        ],
    }
