"""Voiding a finance entry, which takes its money back from wherever it went."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Q, Sum

from panebook.common.decimals import ZERO
from panebook.companies.records import save_record, upsert_records
from panebook.companies.writes import WriteContext
from panebook.contacts.models import Contact
from panebook.finance.errors import AlreadyVoidError, CreditRefundedError
from panebook.finance.models import FinanceEntry
from panebook.finance.services.settlements import add_cash_to_contact
from panebook.orders.events import build_event, post_events
from panebook.orders.models import Order, OrderEvent, OrderEventType


def void_finance_entry(
    write_context: WriteContext, entry: FinanceEntry, *, note: str | None = None
) -> FinanceEntry:
    if entry.is_void:
        raise AlreadyVoidError(amount=entry.amount)
    entry.is_void = True
    entry.voided_at = write_context.timestamp
    entry.voided_by = write_context.member
    entry.void_note = note
    save_record(write_context, entry)
    if entry.contact:
        _remove_from_contact(write_context, entry, entry.contact)
    return entry


def _remove_from_contact(
    write_context: WriteContext, entry: FinanceEntry, contact: Contact
) -> None:
    previous_opening_amount = contact.opening_outstanding_amount
    payments = list(OrderEvent.objects.filter(finance_entry_id=entry.id))
    void_events = _build_void_events(write_context, entry, contact, payments)
    for payment in payments:
        payment.is_reversed = True
    upsert_records(write_context, payments)
    add_cash_to_contact(contact, entry, sign=-1)
    post_events(write_context, contact, void_events)

    missing_credit = contact.opening_outstanding_amount - previous_opening_amount
    if missing_credit > 0:
        withdrawals = _build_credit_withdrawals(write_context, contact, missing_credit)
        post_events(write_context, contact, withdrawals)
    if refunded_amount := contact.get_overdrawn_credit():
        raise CreditRefundedError(refunded_amount=refunded_amount)


def _build_void_events(
    write_context: WriteContext,
    entry: FinanceEntry,
    contact: Contact,
    payments: Sequence[OrderEvent],
) -> list[OrderEvent]:
    """Undo the entry's payments, on their own date so that they leave every period's totals.

    What an order has released goes first: cash that is still credit, and lapsed round-offs.
    """
    orders_by_id = _load_orders_with_releases(payments)
    remaining_credit = contact.available_credit
    events = []
    for payment in payments:
        order = orders_by_id[payment.order_id]
        reclaimed_credit = min(payment.paid_amount, order.released_cash, remaining_credit)
        remaining_credit -= reclaimed_credit
        events.append(
            build_event(
                write_context,
                order,
                OrderEventType.VOID,
                date=payment.date,
                note=entry.void_note,
                finance_entry_id=entry.id,
                paid_amount=-min(payment.paid_amount - reclaimed_credit, order.paid),
                discount_amount=-max(payment.discount_amount - order.lapsed_discount, ZERO),
            )
        )
    return events


def _load_orders_with_releases(payments: Sequence[OrderEvent]) -> dict[UUID, Any]:
    """Annotate released_cash and lapsed_discount, net of what earlier voids have reclaimed."""
    # A voided payment and its void event sum to the amount that the void reclaimed.
    is_counted = (
        Q(events__type=OrderEventType.RELEASE)
        | Q(events__type=OrderEventType.PAYMENT, events__is_reversed=True)
        | Q(events__type=OrderEventType.VOID, events__finance_entry_id__isnull=False)
    )
    return Order.objects.annotate(
        released_cash=-Sum("events__paid_amount", filter=is_counted, default=ZERO),
        lapsed_discount=-Sum("events__discount_amount", filter=is_counted, default=ZERO),
    ).in_bulk([payment.order_id for payment in payments])


def _build_credit_withdrawals(
    write_context: WriteContext, contact: Contact, amount: Decimal
) -> list[OrderEvent]:
    """Take up to amount of applied credit back from the contact's orders, newest first."""
    is_credit_event = Q(
        events__type__in=[OrderEventType.ALLOCATION, OrderEventType.VOID],
        events__finance_entry_id=None,
    )
    credited_orders = (
        contact.orders.annotate(
            applied_credit=Sum("events__paid_amount", filter=is_credit_event, default=ZERO)
        )
        .filter(applied_credit__gt=0, paid__gt=0)
        .order_by("-date", "-created_at")
    )
    events = []
    for order in credited_orders:
        withdrawn_amount = min(amount, order.applied_credit, order.paid)
        if withdrawn_amount == 0:
            break
        amount -= withdrawn_amount
        events.append(
            build_event(write_context, order, OrderEventType.VOID, paid_amount=-withdrawn_amount)
        )
    return events
