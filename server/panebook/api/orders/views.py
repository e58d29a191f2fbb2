"""Order endpoints.

A role with a trade permission sees only the kinds of order that it manages, so get_record is the
check on the order's kind.
"""

from functools import partial
from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework.views import APIView

from panebook.api.core.json import JsonObject
from panebook.api.core.lists import RecordFilter, RecordListView
from panebook.api.core.records import serialize_record
from panebook.api.core.serializers import ReversalSerializer
from panebook.api.core.views import get_request_member, read_endpoint, write_endpoint
from panebook.api.orders.records import OrderSerializer
from panebook.api.orders.serializers import (
    AllocationSerializer,
    CounterSaleSerializer,
    DraftCounterSaleSerializer,
    FulfillmentSerializer,
    OrderActionSerializer,
    OrderCreateSerializer,
    OrderUpdateSerializer,
    PriceAdjustmentSerializer,
    ReturnSerializer,
)
from panebook.common.limits import MAX_NAME_LENGTH
from panebook.companies.models import Member
from panebook.companies.roles import TRADE_PERMISSIONS, Permission
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.finance.models import FinanceEntry
from panebook.finance.services.counter_sales import create_counter_sale
from panebook.finance.services.settlements import allocate_credit
from panebook.orders.models import Order, OrderEvent, OrderKind, OrderLine, OrderStatus
from panebook.orders.search import search_orders
from panebook.orders.selectors import get_fulfillment
from panebook.orders.services.drafts import create_order, delete_order, update_order
from panebook.orders.services.fulfillments import fulfill_order, reverse_fulfillment
from panebook.orders.services.price_adjustments import adjust_order_price
from panebook.orders.services.returns import return_order_lines
from panebook.orders.services.status import cancel_order, close_order, confirm_order

FULFILLMENT_PERMISSIONS = [*TRADE_PERMISSIONS, Permission.MANAGE_STOCK]

order_endpoint = partial(write_endpoint, response=OrderSerializer, permissions=TRADE_PERMISSIONS)


class OrderFilter(RecordFilter):
    kind = filters.ChoiceFilter(choices=OrderKind.choices)
    status = filters.ChoiceFilter(choices=OrderStatus.choices)
    contactId = filters.UUIDFilter("contact_id")
    productId = filters.UUIDFilter(method="filter_by_product")
    financeEntryId = filters.UUIDFilter(method="filter_by_finance_entry")
    search = filters.CharFilter(method="filter_by_text", max_length=MAX_NAME_LENGTH)

    def filter_by_product(self, orders: QuerySet[Order], name: str, value: UUID) -> QuerySet[Order]:
        return orders.filter(id__in=OrderLine.objects.filter(product_id=value).values("order_id"))

    def filter_by_finance_entry(
        self, orders: QuerySet[Order], name: str, value: UUID
    ) -> QuerySet[Order]:
        # An entry that paid several orders has no order_id, and a refund has no event.
        paid_order_ids = OrderEvent.objects.filter(finance_entry_id=value).values("order_id")
        named_order_ids = FinanceEntry.objects.filter(id=value).values("order_id")
        return orders.filter(id__in=paid_order_ids.union(named_order_ids))

    def filter_by_text(self, orders: QuerySet[Order], name: str, value: str) -> QuerySet[Order]:
        return search_orders(orders, get_request_member(self.request), value)


class OrderListView(RecordListView):
    serializer_class = OrderSerializer
    filterset_class = OrderFilter

    @order_endpoint(body=OrderCreateSerializer, status_code=201)
    def post(self, write_context: WriteContext, values: JsonObject) -> Order:
        return create_order(write_context, **values)


class OrderView(APIView):
    @read_endpoint(response=OrderSerializer)
    def get(self, member: Member, id: UUID) -> Order:
        return get_record(Order, member, id)

    @order_endpoint(body=OrderUpdateSerializer)
    def patch(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        return update_order(write_context, _get_order(write_context, id), **values)

    @order_endpoint()
    def delete(self, write_context: WriteContext, values: JsonObject, id: UUID) -> JsonObject:
        order = _get_order(write_context, id)
        last_state = serialize_record(OrderSerializer, order, write_context.member)
        delete_order(write_context, order)
        return last_state


class CounterSaleView(APIView):
    @order_endpoint(
        body=CounterSaleSerializer, permissions=[Permission.MANAGE_SALES], status_code=201
    )
    def post(self, write_context: WriteContext, values: JsonObject) -> Order:
        """Confirms, ships and pays a sale, all or nothing."""
        return create_counter_sale(write_context, **values)


class DraftCounterSaleView(APIView):
    @order_endpoint(body=DraftCounterSaleSerializer, permissions=[Permission.MANAGE_SALES])
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        """Updates, confirms, ships and pays a draft sale, all or nothing."""
        return create_counter_sale(write_context, draft=_get_order(write_context, id), **values)


class ConfirmationView(APIView):
    @order_endpoint(body=OrderActionSerializer)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        return confirm_order(write_context, _get_order(write_context, id), **values)


class CancellationView(APIView):
    @order_endpoint(body=OrderActionSerializer)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        return cancel_order(write_context, _get_order(write_context, id), **values)


class ClosingView(APIView):
    @order_endpoint(body=OrderActionSerializer)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        return close_order(write_context, _get_order(write_context, id), **values)


class FulfillmentView(APIView):
    @order_endpoint(body=FulfillmentSerializer, permissions=FULFILLMENT_PERMISSIONS)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        """Ships a sale or receives a purchase. The fulfillment is an item of the order's events."""
        return fulfill_order(write_context, _get_order(write_context, id), **values)


class FulfillmentReversalView(APIView):
    @order_endpoint(body=ReversalSerializer, permissions=FULFILLMENT_PERMISSIONS)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        fulfillment = get_fulfillment(write_context.member, id)
        return reverse_fulfillment(write_context, fulfillment, **values)


class ReturnView(APIView):
    @order_endpoint(body=ReturnSerializer)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        return return_order_lines(write_context, _get_order(write_context, id), **values)


class PriceAdjustmentView(APIView):
    @order_endpoint(body=PriceAdjustmentSerializer, permissions=[Permission.MANAGE_COMPANY])
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        return adjust_order_price(write_context, _get_order(write_context, id), **values)


class AllocationView(APIView):
    @order_endpoint(body=AllocationSerializer)
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Order:
        """Pays the order from its contact's availableCredit."""
        return allocate_credit(write_context, _get_order(write_context, id), **values)


def _get_order(write_context: WriteContext, order_id: UUID) -> Order:
    return get_record(Order, write_context.member, order_id)
