"""The parameters of each PDF, and the lookup of the records that they name."""

from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from panebook.api.core.json import JsonObject
from panebook.api.core.serializers import CamelCaseSerializer, build_lines_field
from panebook.api.reports.queries import DateRangeQuerySerializer
from panebook.companies.models import Member
from panebook.companies.selectors import get_record, get_records_by_id
from panebook.contacts.models import Contact
from panebook.exports.documents.labels import LABEL_FORMATS
from panebook.exports.errors import NotAShipmentError
from panebook.orders.models import Order, OrderKind
from panebook.orders.selectors import get_fulfillment
from panebook.products.models import Product
from panebook.reports.periods import DateRange

MAX_LABEL_COUNT = 2_000


class OrderParametersSerializer(CamelCaseSerializer):
    order_id = serializers.UUIDField()


class DeliveryNoteParametersSerializer(CamelCaseSerializer):
    fulfillment_id = serializers.UUIDField()
    hides_prices = serializers.BooleanField(default=False)


class StatementParametersSerializer(DateRangeQuerySerializer):
    contact_id = serializers.UUIDField()


class LabelLineSerializer(CamelCaseSerializer):
    product_id = serializers.UUIDField()
    copy_count = serializers.IntegerField(min_value=1, default=1)


class LabelParametersSerializer(CamelCaseSerializer):
    format = serializers.ChoiceField(list(LABEL_FORMATS), default="a4")
    lines = build_lines_field(LabelLineSerializer, MAX_LABEL_COUNT)

    def validate_lines(self, lines: list[JsonObject]) -> list[JsonObject]:
        if sum(line["copy_count"] for line in lines) > MAX_LABEL_COUNT:
            message = _("Print up to %(limit)s labels at a time.")
            raise serializers.ValidationError(message % {"limit": f"{MAX_LABEL_COUNT:,}"})
        return lines


def load_order(member: Member, order_id: UUID) -> JsonObject:
    return {"order": get_record(Order, member, order_id)}


def load_shipment(member: Member, fulfillment_id: UUID, hides_prices: bool) -> JsonObject:
    fulfillment = get_fulfillment(member, fulfillment_id)
    if fulfillment.order.kind != OrderKind.SALE:
        raise NotAShipmentError
    return {"shipment": fulfillment, "hides_prices": hides_prices}


def load_contact(member: Member, contact_id: UUID, date_range: DateRange) -> JsonObject:
    return {"contact": get_record(Contact, member, contact_id), "date_range": date_range}


def load_label_products(member: Member, lines: list[JsonObject], format: str) -> JsonObject:
    products_by_id = get_records_by_id(Product, member, (line["product_id"] for line in lines))
    products = []
    for line in lines:
        products += [products_by_id[line["product_id"]]] * line["copy_count"]
    return {"products": products, "format": format}
