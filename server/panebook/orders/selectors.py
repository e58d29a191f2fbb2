from typing import Any
from uuid import UUID

from django.db.models import F

from panebook.common.errors import RecordNotFoundError
from panebook.companies.models import Member
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_record
from panebook.contacts.models import CONTACT_PERMISSIONS, Contact
from panebook.orders.models import (
    BILLED_STATUSES,
    ORDER_CONTACT_KINDS,
    Order,
    OrderEvent,
    OrderEventType,
    OrderLine,
)


def get_order_permission(kind: str) -> Permission:
    return CONTACT_PERMISSIONS[ORDER_CONTACT_KINDS[kind]]


def get_order_lines(order: Order) -> list[OrderLine]:
    return list(order.lines.select_related("product"))


def get_fulfillment(member: Member, fulfillment_id: UUID) -> OrderEvent:
    """Return a shipment or goods receipt of an order that member can see."""
    event = get_record(OrderEvent, member, fulfillment_id)
    if event.type != OrderEventType.FULFILLMENT:
        raise RecordNotFoundError
    event.order = get_record(Order, member, event.order_id)
    return event


def get_last_prices(contact: Contact) -> list[Any]:
    """Return product_id, unit_price, price_unit and date from each product's latest order line."""
    return list(
        OrderLine.objects.filter(order__contact=contact, order__status__in=BILLED_STATUSES)
        .order_by("product_id", "-order__date", "-order__created_at", "index")
        .distinct("product_id")
        .values("product_id", "unit_price", "price_unit", date=F("order__date"))
    )
