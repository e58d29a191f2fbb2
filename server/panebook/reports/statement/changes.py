"""Reads the records that changed a contact's balance.

Cancelled orders and void entries are omitted, as in every total. Applying or releasing credit
moves money between a contact's orders without changing the balance, so it has no row.
"""

import datetime
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, Expression, F, OuterRef, QuerySet, Subquery, Sum, Value, When
from django.db.models.functions import Coalesce
from django.utils.translation import gettext_lazy as _

from panebook.common.decimals import ZERO_MONEY, sum_decimals
from panebook.contacts.models import Contact
from panebook.finance.models import EntryType
from panebook.orders.models import (
    ADJUSTMENT_EVENT_TYPES,
    BILLED_STATUSES,
    OrderEvent,
    OrderEventType,
)
from panebook.reports.errors import StatementTooLongError
from panebook.reports.periods import DateRange

MAX_ROW_COUNT = 5_000
NO_TEXT = Value(None, models.TextField())


class RowType(models.TextChoices):
    ORDER = "order", _("Order")
    DELIVERY = "delivery", _("Delivery")
    RETURN = "return", _("Return")
    CLOSING = "closing", _("Order closed")
    PRICE_ADJUSTMENT = "price_adjustment", _("Price correction")
    RECEIPT = "receipt", _("Receipt")
    PAYMENT = "payment", _("Payment")
    REFUND = "refund", _("Refund")
    ROUND_OFF = "round_off", _("Round-off")
    ROUND_OFF_LAPSE = "round_off_lapse", _("Round-off withdrawn")


@dataclass(frozen=True)
class BalanceChange:
    record_id: UUID
    date: datetime.date
    created_at: datetime.datetime
    type: str
    # Positive when the balance rises.
    amount: Decimal
    order_id: UUID | None
    order_number: str | None
    method: str | None = None
    note: str | None = None


@dataclass(frozen=True)
class ChangeSource:
    """Records of one table, with the expression for each BalanceChange field that differs."""

    records: QuerySet[Any]
    amount: Expression | F
    type: Expression | str = "type"
    order_id: str = "order_id"
    order_number: str = "order__number"
    method: Expression | str = NO_TEXT
    note: Expression | str = "note"
    created_at: Subquery | str = "created_at"


def get_balance_before(contact: Contact, date: datetime.date) -> Decimal:
    totals = (
        source.records.filter(date__lt=date).aggregate(change=Sum(source.amount))["change"]
        for source in _build_sources(contact)
    )
    return contact.opening_balance + sum_decimals(total or ZERO_MONEY for total in totals)


def list_balance_changes(contact: Contact, date_range: DateRange) -> list[BalanceChange]:
    """Raises StatementTooLongError if there are more than MAX_ROW_COUNT."""
    changes = [
        change for source in _build_sources(contact) for change in _read_changes(source, date_range)
    ]
    if len(changes) > MAX_ROW_COUNT:
        raise StatementTooLongError(limit=MAX_ROW_COUNT)
    return changes


def _read_changes(source: ChangeSource, date_range: DateRange) -> Iterator[BalanceChange]:
    records = source.records.filter(date__range=date_range).annotate(change=source.amount)
    rows = records.exclude(change=0).values_list(
        "id",
        "date",
        source.created_at,
        source.type,
        "change",
        source.order_id,
        source.order_number,
        source.method,
        source.note,
    )
    return (BalanceChange(*row) for row in rows[: MAX_ROW_COUNT + 1])


def _build_sources(contact: Contact) -> list[ChangeSource]:
    orders = contact.orders.filter(status__in=BILLED_STATUSES)
    events = OrderEvent.objects.filter(order__contact=contact)
    entries = contact.finance_entries.filter(is_void=False)
    round_off = Value(RowType.ROUND_OFF.value)
    # A void takes back the round-off that is left. A part that lapsed earlier keeps both its rows.
    void_events = OrderEvent.objects.filter(
        type=OrderEventType.VOID,
        order=OuterRef("order"),
        finance_entry_id=OuterRef("finance_entry_id"),
    )
    voided_discount = Coalesce(Subquery(void_events.values("discount_amount")), ZERO_MONEY)
    # The entry's timestamp sorts a round-off directly after its receipt or payment.
    paying_entries = contact.finance_entries.filter(id=OuterRef("finance_entry_id"))
    return [
        ChangeSource(
            orders, F("total"), Value(RowType.ORDER.value), order_id="id", order_number="number"
        ),
        ChangeSource(
            events.filter(type__in=ADJUSTMENT_EVENT_TYPES, order__status__in=BILLED_STATUSES),
            F("adjustment_amount"),
        ),
        ChangeSource(
            entries,
            Case(When(type=EntryType.REFUND, then="amount"), default=-F("amount")),
            method="method",
        ),
        ChangeSource(entries, -F("opening_discount_amount"), round_off, note=NO_TEXT),
        ChangeSource(
            events.filter(type=OrderEventType.PAYMENT, discount_amount__gt=0),
            -F("discount_amount") - voided_discount,
            round_off,
            created_at=Subquery(paying_entries.values("created_at")),
        ),
        ChangeSource(
            events.filter(type=OrderEventType.RELEASE),
            -F("discount_amount"),
            Value(RowType.ROUND_OFF_LAPSE.value),
        ),
    ]
