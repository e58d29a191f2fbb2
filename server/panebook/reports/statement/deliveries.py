"""What had been delivered to or by a contact at the end of a statement."""

import datetime
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import F, Q, Sum, Window
from django.db.models.expressions import Combinable
from django.db.models.functions import RowNumber

from panebook.common.decimals import ZERO_MONEY, prorate_amount
from panebook.contacts.models import Contact
from panebook.orders.models import BILLED_STATUSES, Order, OrderEvent, OrderEventType
from panebook.reports.periods import DateRange


@dataclass(frozen=True)
class Delivery:
    id: UUID
    date: datetime.date
    created_at: datetime.datetime
    amount: Decimal
    order_id: UUID
    order_number: str
    # From 1, among all fulfillments of the order. A reversed one keeps its number.
    sequence_number: int

    @property
    def number(self) -> str:
        return f"{self.order_number}-{self.sequence_number}"


def list_deliveries(orders: Iterable[Order]) -> list[Delivery]:
    """Return every fulfillment of orders, oldest first."""
    fulfillments = OrderEvent.objects.filter(order__in=orders, type=OrderEventType.FULFILLMENT)
    sequence_number = Window(RowNumber(), partition_by="order_id", order_by="created_at")
    rows = fulfillments.order_by("date", "created_at").values_list(
        "id", "date", "created_at", "delivered_amount", "order_id", "order__number", sequence_number
    )
    return [Delivery(*row) for row in rows]


def group_deliveries_by_order(
    contact: Contact, date_range: DateRange
) -> dict[UUID, list[Delivery]]:
    """Return the deliveries in date_range that had not been reversed by its end."""
    events = OrderEvent.objects.filter(order__contact=contact, date__lte=date_range.end_date)
    reversed_ids = set(
        events.filter(type=OrderEventType.REVERSAL).values_list("reverses_id", flat=True)
    )
    orders = contact.orders.filter(
        status__in=BILLED_STATUSES,
        events__type=OrderEventType.FULFILLMENT,
        events__date__range=date_range,
    )
    deliveries_by_order_id = defaultdict(list)
    for delivery in list_deliveries(orders):
        is_in_range = date_range.start_date <= delivery.date <= date_range.end_date
        if is_in_range and delivery.id not in reversed_ids:
            deliveries_by_order_id[delivery.order_id].append(delivery)
    return dict(deliveries_by_order_id)


def sum_undelivered_amount(contact: Contact, date: datetime.date) -> Decimal:
    """Return the value that was billed but not delivered at the end of date.

    An order's price corrections are shared between its delivered and undelivered goods, by value.
    """

    def sum_events(amount: Combinable, **filters: str) -> Sum:
        return Sum(amount, filter=Q(events__date__lte=date, **filters), default=ZERO_MONEY)

    adjustment = F("events__adjustment_amount")
    orders = contact.orders.filter(status__in=BILLED_STATUSES, date__lte=date).annotate(
        billed_amount=F("total") + sum_events(adjustment),
        undelivered_amount=F("total") + sum_events(adjustment - F("events__delivered_amount")),
        correction_amount=sum_events(adjustment, events__type=OrderEventType.PRICE_ADJUSTMENT),
    )
    total_amount = ZERO_MONEY
    for order in orders.filter(undelivered_amount__gt=0):
        # A return that is dated before its delivery can leave fewer goods than are undelivered.
        goods_amount = max(order.billed_amount - order.correction_amount, order.undelivered_amount)
        total_amount += prorate_amount(order.billed_amount, order.undelivered_amount, goods_amount)
    return total_amount
