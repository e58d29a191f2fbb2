from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework import serializers
from rest_framework.generics import GenericAPIView
from rest_framework.views import APIView

from panebook.api.core.fields import AmountField, DateField, NameField, NoteField
from panebook.api.core.json import JsonObject, camelize_keys
from panebook.api.core.lists import RecordFilter, RecordListView
from panebook.api.core.records import RecordSerializer
from panebook.api.core.serializers import CamelCaseSerializer, CreateSerializer, WriteSerializer
from panebook.api.core.views import read_endpoint, write_endpoint
from panebook.common.limits import MAX_ORDER_LINE_COUNT
from panebook.companies.models import Member
from panebook.companies.roles import TRADE_PERMISSIONS, Permission
from panebook.companies.selectors import get_record, get_visible_records
from panebook.companies.writes import WriteContext
from panebook.finance.models import EntryType, FinanceEntry
from panebook.finance.selectors import sum_cash_flow
from panebook.finance.services.entries import create_finance_entry
from panebook.finance.services.voids import void_finance_entry
from panebook.orders.models import OrderEvent


class FinanceEntrySerializer(RecordSerializer):
    class Meta:
        model = FinanceEntry
        fields = [
            "id",
            "company_id",
            "type",
            "direction",
            "contact_id",
            "order_id",
            "amount",
            "discount_amount",
            "is_prepayment",
            "method",
            "date",
            "note",
            "member_id",
            "created_at",
            "is_void",
            "voided_at",
            "voided_by_id",
            "void_note",
        ]


class FinanceEntryCreateSerializer(CreateSerializer):
    type = serializers.ChoiceField(EntryType.values)
    amount = AmountField()
    discount_amount = AmountField(required=False)
    method = NameField()
    date = DateField(required=False)
    contact_id = serializers.UUIDField(required=False, allow_null=True)
    order_id = serializers.UUIDField(required=False, allow_null=True)
    order_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ORDER_LINE_COUNT, required=False
    )
    is_prepayment = serializers.BooleanField(required=False)
    settles_debts = serializers.BooleanField(
        required=False,
        help_text="With isPrepayment: the entry settles debts, and only its excess is credit.",
    )
    note = NoteField()


class VoidSerializer(WriteSerializer):
    note = NoteField()


class CashFlowSerializer(CamelCaseSerializer):
    in_amount = AmountField()
    out_amount = AmountField()


class FinanceEntryFilter(RecordFilter):
    type = filters.MultipleChoiceFilter(choices=EntryType.choices, distinct=False)
    contactId = filters.UUIDFilter("contact_id")
    orderId = filters.UUIDFilter(method="filter_by_order")
    startDate = filters.DateFilter("date", "gte", input_formats=["%Y-%m-%d"])
    endDate = filters.DateFilter("date", "lte", input_formats=["%Y-%m-%d"])

    def filter_by_order(
        self, entries: QuerySet[FinanceEntry], name: str, value: UUID
    ) -> QuerySet[FinanceEntry]:
        # An entry that paid several orders has no order_id.
        paying_entry_ids = OrderEvent.objects.filter(order_id=value).values("finance_entry_id")
        naming_entry_ids = FinanceEntry.objects.filter(order_id=value).values("id")
        return entries.filter(id__in=naming_entry_ids.union(paying_entry_ids))


class FinanceEntryListView(RecordListView):
    serializer_class = FinanceEntrySerializer
    filterset_class = FinanceEntryFilter
    list_permissions = TRADE_PERMISSIONS

    @write_endpoint(
        body=FinanceEntryCreateSerializer,
        response=FinanceEntrySerializer,
        permissions=TRADE_PERMISSIONS,
        status_code=201,
    )
    def post(self, write_context: WriteContext, values: JsonObject) -> FinanceEntry:
        """A receipt or payment settles orderId, or orderIds, or all that the contact owes."""
        return create_finance_entry(write_context, **values)


class CashFlowView(GenericAPIView):
    queryset = FinanceEntry.objects.none()
    filter_backends = [filters.DjangoFilterBackend]
    filterset_class = FinanceEntryFilter

    @read_endpoint(response=CashFlowSerializer, permissions=TRADE_PERMISSIONS, filters=True)
    def get(self, member: Member) -> JsonObject:
        """Sums the matching entries that are not void."""
        entries = self.filter_queryset(get_visible_records(FinanceEntry, member))
        return camelize_keys(sum_cash_flow(entries))


class VoidView(APIView):
    @write_endpoint(
        body=VoidSerializer,
        response=FinanceEntrySerializer,
        permissions=[Permission.MANAGE_COMPANY],
    )
    def post(self, write_context: WriteContext, values: JsonObject, id: UUID) -> FinanceEntry:
        entry = get_record(FinanceEntry, write_context.member, id)
        return void_finance_entry(write_context, entry, **values)
