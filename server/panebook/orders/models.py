import uuid
from decimal import Decimal

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.utils.translation import gettext_lazy as _

from panebook.common.decimals import ZERO
from panebook.common.fields import build_money_field, build_qty_field
from panebook.companies.models import (
    UNFINISHED_ORDER_STATUSES,
    Company,
    CompanyRecord,
    Member,
    Warehouse,
)
from panebook.contacts.models import Contact, ContactKind
from panebook.products.models import Product, Unit
from panebook.stock.models import StockMovement


class OrderKind(models.TextChoices):
    SALE = "sale", _("Sale")
    PURCHASE = "purchase", _("Purchase")


class OrderStatus(models.TextChoices):
    DRAFT = "draft", _("Draft")
    CONFIRMED = "confirmed", _("Confirmed")
    COMPLETED = "completed", _("Completed")
    CANCELLED = "cancelled", _("Cancelled")


class OrderEventType(models.TextChoices):
    CONFIRMATION = "confirmation", _("Confirmed")
    CANCELLATION = "cancellation", _("Cancelled")
    FULFILLMENT = "fulfillment", _("Delivery")
    REVERSAL = "reversal", _("Delivery reversed")
    RETURN = "return", _("Return")
    CLOSING = "closing", _("Order closed")
    PRICE_ADJUSTMENT = "price_adjustment", _("Price correction")
    PAYMENT = "payment", _("Paid")
    ALLOCATION = "allocation", _("Credit applied")
    RELEASE = "release", _("Moved to credit")
    VOID = "void", _("Payment voided")


ORDER_CONTACT_KINDS: dict[str, ContactKind] = {
    OrderKind.SALE: ContactKind.CUSTOMER,
    OrderKind.PURCHASE: ContactKind.SUPPLIER,
}
# Orders in these statuses count in balances and totals.
BILLED_STATUSES = [OrderStatus.CONFIRMED, OrderStatus.COMPLETED]
# Events of these types carry an adjustment_amount.
ADJUSTMENT_EVENT_TYPES = [
    OrderEventType.RETURN,
    OrderEventType.CLOSING,
    OrderEventType.PRICE_ADJUSTMENT,
]
IS_UNFINISHED = Q(status__in=UNFINISHED_ORDER_STATUSES)
IS_OPEN = IS_UNFINISHED | Q(outstanding_amount__gt=0)
HAS_DISCOUNT = ~Q(discount_amount=0)


class Order(CompanyRecord):
    """adjustment_amount, paid and discount_amount equal the sums over the order's events."""

    kind = models.TextField(choices=OrderKind)
    number = models.TextField()
    contact = models.ForeignKey(Contact, models.PROTECT, related_name="orders", db_index=False)
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="orders")
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    date = models.DateField()
    status = models.TextField(choices=OrderStatus, default=OrderStatus.DRAFT)
    note = models.TextField(null=True)
    total = build_money_field()
    adjustment_amount = build_money_field()
    paid = build_money_field()
    discount_amount = build_money_field()
    outstanding_amount = build_money_field()

    class Meta(CompanyRecord.Meta):
        indexes = [
            *CompanyRecord.Meta.indexes,
            models.Index(fields=["company", "kind", "date"], name="order_date"),
            models.Index(fields=["contact", "created_at"], name="order_contact"),
            models.Index(fields=["company", "contact"], condition=IS_OPEN, name="order_open"),
            # Needs the pg_trgm extension, which the first migration creates.
            GinIndex(fields=["number"], opclasses=["gin_trgm_ops"], name="order_number_search"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["company", "number"], name="order_unique_number"),
            models.CheckConstraint(
                condition=Q(outstanding_amount__gte=0, paid__gte=0, discount_amount__gte=0),
                name="order_amounts_not_negative",
            ),
        ]

    @property
    def net_amount(self) -> Decimal:
        if self.status == OrderStatus.CANCELLED:
            return ZERO
        return self.total + self.adjustment_amount


class OrderLine(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    order = models.ForeignKey(Order, models.CASCADE, related_name="lines")
    index = models.PositiveSmallIntegerField()
    product = models.ForeignKey(Product, models.PROTECT, related_name="order_lines")
    qty = build_qty_field()
    note = models.TextField(null=True)

    # Set together, on a cut-size line.
    width_mm = models.PositiveIntegerField(null=True)
    height_mm = models.PositiveIntegerField(null=True)
    piece_count = models.PositiveIntegerField(null=True)

    unit_price = build_money_field()
    price_unit = models.TextField(choices=Unit)
    min_billable_area_m2 = build_qty_field()
    billed_qty = build_qty_field()
    edging_price_per_m = build_money_field()
    edging_amount = build_money_field()
    extra_amount = build_money_field()
    amount = build_money_field()

    # Returned figures are a part of the fulfilled ones. Closing the order cancels the remainder.
    fulfilled_qty = build_qty_field()
    returned_qty = build_qty_field()
    cancelled_qty = build_qty_field()
    fulfilled_piece_count = models.PositiveIntegerField(default=0)
    returned_piece_count = models.PositiveIntegerField(default=0)
    cancelled_piece_count = models.PositiveIntegerField(default=0)
    fulfilled_amount = build_money_field()
    returned_amount = build_money_field()
    cancelled_amount = build_money_field()
    # The stock cost of what was fulfilled and not returned.
    cost_amount = build_money_field()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.CheckConstraint(
                condition=Q(
                    qty__gt=0,
                    returned_qty__gte=0,
                    fulfilled_qty__gte=F("returned_qty"),
                    fulfilled_qty__lte=F("qty") - F("cancelled_qty"),
                ),
                name="orderline_quantities_in_range",
            )
        ]


class OrderEvent(CompanyRecord):
    """A row of an order's history. Once posted, only is_reversed changes.

    The amounts are signed. Those that OrderEventLine also has are the sums over the lines.
    """

    order = models.ForeignKey(Order, models.PROTECT, related_name="events")
    # Repeats order.kind, which saves reports a join.
    order_kind = models.TextField(choices=OrderKind)
    type = models.TextField(choices=OrderEventType)
    date = models.DateField()
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    note = models.TextField(null=True)
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, null=True, related_name="+")
    reverses = models.OneToOneField("self", models.PROTECT, null=True, related_name="+")
    is_reversed = models.BooleanField(default=False)
    finance_entry_id = models.UUIDField(null=True, db_index=True)
    adjustment_amount = build_money_field()
    delivered_amount = build_money_field()
    cost_amount = build_money_field()
    paid_amount = build_money_field()
    discount_amount = build_money_field()

    class Meta:
        ordering = ["created_at"]
        indexes = [
            models.Index(fields=["company", "type", "date"], name="orderevent_date"),
            models.Index(
                fields=["company", "date"], condition=HAS_DISCOUNT, name="orderevent_discount"
            ),
        ]


class OrderEventLine(models.Model):
    """The effect of an event on one order line."""

    event = models.ForeignKey(OrderEvent, models.PROTECT, related_name="lines")
    line = models.ForeignKey(OrderLine, models.PROTECT, related_name="event_lines")
    # Repeats line.product_id, which saves reports a join.
    product_id = models.UUIDField()
    movement = models.ForeignKey(
        StockMovement, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # qty and piece_count are unsigned; the event's type gives their direction.
    qty = build_qty_field()
    piece_count = models.PositiveIntegerField(null=True)
    is_damaged = models.BooleanField(default=False)
    # The change of the amount that the order bills.
    adjustment_amount = build_money_field()
    # The change of the value delivered: revenue for a sale, value received for a purchase.
    delivered_amount = build_money_field()
    # The change of the stock cost delivered: for a sale, the cost of goods sold.
    cost_amount = build_money_field()

    class Meta:
        ordering = ["id"]


class OrderNumberSequence(models.Model):
    company = models.ForeignKey(Company, models.PROTECT, related_name="+", db_index=False)
    # Such as "SO-20270108".
    prefix = models.TextField()
    last_value = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["company", "prefix"], name="ordernumber_unique_prefix")
        ]
