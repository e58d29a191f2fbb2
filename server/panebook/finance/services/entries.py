"""Recording receipts, payments, refunds, income and expenses."""

import datetime
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from panebook.companies.models import Member
from panebook.companies.records import save_record
from panebook.companies.roles import TRADE_PERMISSIONS, Permission
from panebook.companies.selectors import get_record, get_records_by_id
from panebook.companies.writes import WriteContext
from panebook.contacts.models import Contact, ContactKind
from panebook.finance.errors import (
    AmountRequiredError,
    ContactRequiredError,
    ExceedsAvailableCreditError,
    InapplicableFieldError,
    OrderContactMismatchError,
)
from panebook.finance.models import CashDirection, EntryType, FinanceEntry
from panebook.finance.services.settlements import add_cash_to_contact, build_payment_events
from panebook.orders.errors import WrongContactKindError
from panebook.orders.events import check_status, post_events
from panebook.orders.models import BILLED_STATUSES, Order, OrderStatus

ENTRY_PERMISSIONS: dict[str, Sequence[Permission]] = {
    EntryType.RECEIPT: [Permission.MANAGE_SALES],
    EntryType.PAYMENT: [Permission.MANAGE_PURCHASES],
    EntryType.REFUND: TRADE_PERMISSIONS,
    EntryType.INCOME: [Permission.MANAGE_COMPANY],
    EntryType.EXPENSE: [Permission.MANAGE_COMPANY],
}
# Every valid pair of entry type and contact kind.
CASH_DIRECTIONS: dict[tuple[str, str | None], CashDirection] = {
    (EntryType.RECEIPT, ContactKind.CUSTOMER): CashDirection.IN,
    (EntryType.PAYMENT, ContactKind.SUPPLIER): CashDirection.OUT,
    (EntryType.REFUND, ContactKind.CUSTOMER): CashDirection.OUT,
    (EntryType.REFUND, ContactKind.SUPPLIER): CashDirection.IN,
    (EntryType.INCOME, None): CashDirection.IN,
    (EntryType.EXPENSE, None): CashDirection.OUT,
}


def create_finance_entry(
    write_context: WriteContext,
    *,
    date: datetime.date | None = None,
    order_ids: Sequence[UUID] = (),
    settles_debts: bool = False,
    **values: Any,
) -> FinanceEntry:
    """Create an entry from values.

    A receipt or payment settles its order_id, or else order_ids, or else all that the contact
    owes. A prepayment does so only with settles_debts, may exceed them, and has no order_id.
    """
    member = write_context.member
    entry = FinanceEntry(
        member_id=member.id, date=date or write_context.company.get_today(), **values
    )
    member.require_permission(*ENTRY_PERMISSIONS[entry.type])
    order_ids = [entry.order_id] if entry.order_id else order_ids
    _check_applicable_fields(entry, order_ids)
    if entry.type not in (EntryType.INCOME, EntryType.EXPENSE):
        orders = list(get_records_by_id(Order, member, order_ids).values())
        contact = _get_contact(member, entry, orders)
        _post_to_contact(write_context, entry, contact, orders, settles_debts=settles_debts)
    entry.direction = CASH_DIRECTIONS[entry.type, entry.contact_kind]
    save_record(write_context, entry)
    return entry


def _check_applicable_fields(entry: FinanceEntry, order_ids: Sequence[UUID]) -> None:
    is_payment = entry.type in (EntryType.RECEIPT, EntryType.PAYMENT)
    has_contact = is_payment or entry.type == EntryType.REFUND
    if entry.amount + entry.discount_amount == 0:
        raise AmountRequiredError
    if entry.is_prepayment and not is_payment:
        raise InapplicableFieldError(field_name="is_prepayment")
    if entry.discount_amount and (entry.is_prepayment or not is_payment):
        raise InapplicableFieldError(field_name="discount_amount")
    if order_ids and not has_contact:
        raise InapplicableFieldError(field_name="order_id")
    if entry.contact_id and not has_contact:
        raise InapplicableFieldError(field_name="contact_id")


def _get_contact(member: Member, entry: FinanceEntry, orders: Sequence[Order]) -> Contact:
    contact_id = entry.contact_id or (orders[0].contact_id if orders else None)
    if contact_id is None:
        raise ContactRequiredError
    contact = get_record(Contact, member, contact_id)
    if (entry.type, contact.kind) not in CASH_DIRECTIONS:
        raise WrongContactKindError
    for order in orders:
        if order.contact_id != contact.id:
            raise OrderContactMismatchError(number=order.number)
    return contact


def _post_to_contact(
    write_context: WriteContext,
    entry: FinanceEntry,
    contact: Contact,
    orders: Sequence[Order],
    *,
    settles_debts: bool,
) -> None:
    entry.contact = contact
    entry.contact_kind = contact.kind
    events = []
    if entry.type == EntryType.REFUND:
        _check_refund(entry, contact, orders)
    elif settles_debts or not entry.is_prepayment:
        events = build_payment_events(write_context, entry, contact, orders)
    if entry.is_prepayment:
        entry.order = None
    add_cash_to_contact(contact, entry)
    post_events(write_context, contact, events)


def _check_refund(entry: FinanceEntry, contact: Contact, orders: Sequence[Order]) -> None:
    for order in orders:
        check_status(order, *BILLED_STATUSES, OrderStatus.CANCELLED)
    if entry.amount > contact.available_credit:
        raise ExceedsAvailableCreditError(available_credit=contact.available_credit)
