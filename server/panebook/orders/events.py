"""The only code that changes a posted order's money, and its contact's balance with it."""

import datetime
from collections.abc import Sequence
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID, uuid4

from panebook.common.decimals import ZERO, prorate_amount, sum_decimals
from panebook.companies.records import insert_records, upsert_records
from panebook.companies.writes import WriteContext
from panebook.contacts.models import Contact
from panebook.contacts.services import save_contact
from panebook.orders.errors import InvalidOrderStatusError
from panebook.orders.models import Order, OrderEvent, OrderEventLine, OrderEventType, OrderLine
from panebook.orders.portions import Portion


class EventOptions(TypedDict, total=False):
    event_id: UUID
    # The business date. Defaults to the company's today.
    date: datetime.date
    note: str | None


def check_status(order: Order, *allowed_statuses: str) -> None:
    if order.status not in allowed_statuses:
        raise InvalidOrderStatusError(
            number=order.number, status=order.status, status_label=order.get_status_display()
        )


def build_event(
    write_context: WriteContext,
    order: Order,
    event_type: OrderEventType,
    *,
    event_id: UUID | None = None,
    date: datetime.date | None = None,
    **values: Any,
) -> OrderEvent:
    return OrderEvent(
        id=event_id or uuid4(),
        order=order,
        order_kind=order.kind,
        type=event_type,
        member_id=write_context.member.id,
        date=date or write_context.company.get_today(),
        **values,
    )


def build_event_line(line: OrderLine, portion: Portion, **values: Any) -> OrderEventLine:
    return OrderEventLine(
        line=line,
        product_id=line.product_id,
        qty=portion.qty,
        piece_count=portion.piece_count or None,
        **values,
    )


def post_event(
    write_context: WriteContext, event: OrderEvent, event_lines: Sequence[OrderEventLine] = ()
) -> Order:
    """Post event, then the events that keep the order's outstanding amount at or above zero."""
    order = event.order
    events, all_lines = [event], _attach_lines(event, event_lines)

    net_amount = order.net_amount + event.adjustment_amount
    if net_amount < 0:
        # Goods are credited at the line's price, which a price correction may have lowered.
        withdrawal = build_event(
            write_context, order, OrderEventType.PRICE_ADJUSTMENT, date=event.date
        )
        all_lines += _attach_lines(withdrawal, spread_price_adjustment(order, -net_amount))
        events.append(withdrawal)
        net_amount = ZERO

    overpaid_amount = order.paid + order.discount_amount - net_amount
    if overpaid_amount > 0:
        # Cash becomes the contact's credit. A round-off is not cash, so it lapses.
        release = build_event(write_context, order, OrderEventType.RELEASE, date=event.date)
        release.paid_amount = -min(overpaid_amount, order.paid)
        release.discount_amount = -overpaid_amount - release.paid_amount
        events.append(release)

    post_events(write_context, order.contact, events)
    OrderEventLine.objects.bulk_create(all_lines)
    return order


def post_events(
    write_context: WriteContext, contact: Contact, events: Sequence[OrderEvent]
) -> None:
    """Apply events to contact and its orders and save them all, in a fixed number of queries.

    Events of the same order must share one Order instance.
    """
    for event in events:
        order = event.order
        order.adjustment_amount += event.adjustment_amount
        order.paid += event.paid_amount
        order.discount_amount += event.discount_amount
        order.outstanding_amount = order.net_amount - order.paid - order.discount_amount
        contact.balance += event.adjustment_amount - event.discount_amount
        contact.add_unallocated_amount(-event.paid_amount)
        contact.has_posted_orders = True
    upsert_records(write_context, list({event.order for event in events}))
    insert_records(write_context, events)
    save_contact(write_context, contact)


def spread_price_adjustment(order: Order, amount: Decimal) -> list[OrderEventLine]:
    """Split amount over the order's lines by value, so that reports by product include it."""
    lines = list(order.lines.all())
    weights = [line.amount - line.cancelled_amount - line.returned_amount for line in lines]
    if not any(weights):
        weights = [line.amount if order.total else line.qty for line in lines]
    total_weight = sum_decimals(weights)

    event_lines = []
    running_weight = spread_amount = ZERO
    for line, weight in zip(lines, weights, strict=True):
        running_weight += weight
        share = prorate_amount(amount, running_weight, total_weight) - spread_amount
        spread_amount += share
        event_lines.append(
            OrderEventLine(
                line=line,
                product_id=line.product_id,
                adjustment_amount=share,
                delivered_amount=share,
            )
        )
    return event_lines


def _attach_lines(event: OrderEvent, event_lines: Sequence[OrderEventLine]) -> list[OrderEventLine]:
    for event_line in event_lines:
        event_line.event = event
        event.adjustment_amount += event_line.adjustment_amount
        event.delivered_amount += event_line.delivered_amount
        event.cost_amount += event_line.cost_amount
    return list(event_lines)
