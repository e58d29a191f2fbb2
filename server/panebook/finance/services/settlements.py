"""Applying money to a contact's debts."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Unpack

from panebook.common.decimals import ZERO, sum_decimals
from panebook.companies.roles import Permission
from panebook.companies.writes import WriteContext
from panebook.contacts.models import Contact
from panebook.finance.errors import (
    DiscountLimitError,
    ExceedsAvailableCreditError,
    ExceedsOutstandingAmountError,
)
from panebook.finance.models import EntryType, FinanceEntry
from panebook.finance.selectors import get_unpaid_orders
from panebook.orders.events import EventOptions, build_event, check_status, post_event
from panebook.orders.models import BILLED_STATUSES, Order, OrderEvent, OrderEventType


def add_cash_to_contact(contact: Contact, entry: FinanceEntry, *, sign: int = 1) -> None:
    """Book entry on contact as unallocated money, which payment events then draw on.

    A sign of -1 undoes it.
    """
    amount = entry.amount + entry.opening_discount_amount
    credited_amount = sign * (-amount if entry.type == EntryType.REFUND else amount)
    contact.balance -= credited_amount
    contact.opening_discount_amount += sign * entry.opening_discount_amount
    contact.add_unallocated_amount(credited_amount)


def build_payment_events(
    write_context: WriteContext, entry: FinanceEntry, contact: Contact, orders: Sequence[Order]
) -> list[OrderEvent]:
    """Spread entry over orders, oldest first: its cash, then its round-off.

    With no orders, it settles the opening balance and then every unpaid order. Sets
    entry.opening_discount_amount.
    """
    for order in orders:
        check_status(order, *BILLED_STATUSES)
    opening_amount = ZERO if orders else contact.opening_outstanding_amount
    orders = orders or list(get_unpaid_orders(contact))
    owed_amount = opening_amount + sum_decimals(order.outstanding_amount for order in orders)
    if entry.amount + entry.discount_amount > owed_amount and not entry.is_prepayment:
        raise ExceedsOutstandingAmountError(outstanding_amount=owed_amount)

    opening_cash = min(entry.amount, opening_amount)
    entry.opening_discount_amount = min(entry.discount_amount, opening_amount - opening_cash)
    if entry.opening_discount_amount:
        total_discount = contact.opening_discount_amount + entry.opening_discount_amount
        _check_discount_limit(write_context, total_discount)
    remaining_cash = entry.amount - opening_cash
    remaining_discount = entry.discount_amount - entry.opening_discount_amount

    events = []
    for order in sorted(orders, key=lambda order: (order.date, order.created_at)):
        paid_amount = min(remaining_cash, order.outstanding_amount)
        discount_amount = min(remaining_discount, order.outstanding_amount - paid_amount)
        if paid_amount + discount_amount == 0:
            continue
        if discount_amount:
            _check_discount_limit(write_context, order.discount_amount + discount_amount)
        remaining_cash -= paid_amount
        remaining_discount -= discount_amount
        events.append(
            build_event(
                write_context,
                order,
                OrderEventType.PAYMENT,
                date=entry.date,
                finance_entry_id=entry.id,
                paid_amount=paid_amount,
                discount_amount=discount_amount,
            )
        )
    return events


def allocate_credit(
    write_context: WriteContext, order: Order, *, amount: Decimal, **options: Unpack[EventOptions]
) -> Order:
    """Pay amount of order from its contact's available credit."""
    check_status(order, *BILLED_STATUSES)
    if amount > order.contact.available_credit:
        raise ExceedsAvailableCreditError(available_credit=order.contact.available_credit)
    if amount > order.outstanding_amount:
        raise ExceedsOutstandingAmountError(outstanding_amount=order.outstanding_amount)
    event = build_event(
        write_context, order, OrderEventType.ALLOCATION, paid_amount=amount, **options
    )
    return post_event(write_context, event)


def _check_discount_limit(write_context: WriteContext, total_discount: Decimal) -> None:
    limit = write_context.company.staff_discount_limit
    if total_discount > limit and Permission.MANAGE_COMPANY not in write_context.member.permissions:
        raise DiscountLimitError(limit=limit)
