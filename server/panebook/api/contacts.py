from uuid import UUID

from django_filters import rest_framework as filters
from rest_framework import serializers
from rest_framework.views import APIView

from panebook.api.core.fields import (
    AmountField,
    NameField,
    NoteField,
    OptionalTextField,
    PriceField,
)
from panebook.api.core.json import JsonObject, camelize_keys
from panebook.api.core.lists import MasterRecordFilter, RecordListView
from panebook.api.core.records import RecordSerializer
from panebook.api.core.removal import remove_and_serialize
from panebook.api.core.serializers import (
    CamelCaseSerializer,
    MasterCreateSerializer,
    MasterUpdateSerializer,
)
from panebook.api.core.views import read_endpoint, write_endpoint
from panebook.companies.models import Member
from panebook.companies.roles import TRADE_PERMISSIONS
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.contacts.models import Contact, ContactKind
from panebook.contacts.services import create_contact, remove_contact, update_contact
from panebook.orders.selectors import get_last_prices
from panebook.products.models import Unit


class ContactSerializer(RecordSerializer):
    class Meta:
        model = Contact
        fields = [
            "id",
            "company_id",
            "kind",
            "name",
            "person",
            "phone",
            "address",
            "note",
            "shows_prices_on_delivery_note",
            "opening_balance",
            "opening_discount_amount",
            "opening_outstanding_amount",
            "balance",
            "available_credit",
            "archived",
            "created_at",
            "updated_at",
        ]


class ContactFieldsSerializer(CamelCaseSerializer):
    name = NameField()
    person = OptionalTextField()
    phone = OptionalTextField()
    address = NoteField()
    note = NoteField()
    shows_prices_on_delivery_note = serializers.BooleanField(required=False)
    opening_balance = AmountField(allow_negative=True, required=False)


class ContactCreateSerializer(MasterCreateSerializer, ContactFieldsSerializer):
    kind = serializers.ChoiceField(ContactKind.values)


class ContactUpdateSerializer(MasterUpdateSerializer, ContactFieldsSerializer):
    pass


class LastPriceSerializer(CamelCaseSerializer):
    product_id = serializers.UUIDField()
    unit_price = PriceField()
    price_unit = serializers.ChoiceField(Unit.values)
    date = serializers.DateField()


class LastPriceListSerializer(CamelCaseSerializer):
    results = LastPriceSerializer(many=True)


class ContactFilter(MasterRecordFilter):
    kind = filters.ChoiceFilter(choices=ContactKind.choices)


class ContactListView(RecordListView):
    serializer_class = ContactSerializer
    filterset_class = ContactFilter

    @write_endpoint(
        body=ContactCreateSerializer,
        response=ContactSerializer,
        permissions=TRADE_PERMISSIONS,
        status_code=201,
    )
    def post(self, write_context: WriteContext, values: JsonObject) -> Contact:
        return create_contact(write_context, **values)


class ContactView(APIView):
    @read_endpoint(response=ContactSerializer)
    def get(self, member: Member, id: UUID) -> Contact:
        return get_record(Contact, member, id)

    @write_endpoint(
        body=ContactUpdateSerializer, response=ContactSerializer, permissions=TRADE_PERMISSIONS
    )
    def patch(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Contact:
        contact = get_record(Contact, write_context.member, id)
        return update_contact(write_context, contact, **values)

    @write_endpoint(response=ContactSerializer, permissions=TRADE_PERMISSIONS)
    def delete(self, write_context: WriteContext, values: JsonObject, id: UUID) -> JsonObject:
        contact = get_record(Contact, write_context.member, id)
        return remove_and_serialize(write_context, contact, remove_contact, ContactSerializer)


class LastPriceListView(APIView):
    @read_endpoint(response=LastPriceListSerializer, permissions=TRADE_PERMISSIONS)
    def get(self, member: Member, id: UUID) -> JsonObject:
        """Lists each product's price on the contact's latest confirmed or completed order."""
        return {"results": camelize_keys(get_last_prices(get_record(Contact, member, id)))}
