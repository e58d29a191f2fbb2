from datetime import datetime
from uuid import UUID

from rest_framework import serializers
from rest_framework.views import APIView

from panebook.api.companies import CompanySerializer
from panebook.api.core.fields import AmountField
from panebook.api.core.json import JsonObject, camelize_keys
from panebook.api.core.records import serialize_record
from panebook.api.core.serializers import CamelCaseSerializer
from panebook.api.core.views import read_endpoint
from panebook.api.members import MembershipSerializer
from panebook.api.sync.changes import COLLECTIONS, read_changes
from panebook.companies.events import format_cursor
from panebook.companies.models import Member
from panebook.companies.selectors import is_write_committed
from panebook.reports.order_totals import get_daily_totals


class SyncQuerySerializer(CamelCaseSerializer):
    since = serializers.DateTimeField(required=False, help_text="A cursor from an earlier sync.")
    pending_client_id = serializers.UUIDField(
        required=False, help_text="The clientId of a write that was sent without an answer."
    )


class DailyTotalSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    sales_amount = AmountField(required=False)
    purchases_amount = AmountField(required=False)


class SyncSerializer(CamelCaseSerializer):
    cursor = serializers.CharField()
    is_snapshot = serializers.BooleanField()
    is_pending_committed = serializers.BooleanField()
    company = CompanySerializer()
    member = MembershipSerializer()
    daily_totals = DailyTotalSerializer(many=True)

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for name, (_, serializer_class) in COLLECTIONS.items():
            fields[name] = serializer_class(many=True)
        return fields


class SyncView(APIView):
    @read_endpoint(query=SyncQuerySerializer, response=SyncSerializer)
    def get(
        self, member: Member, since: datetime | None = None, pending_client_id: UUID | None = None
    ) -> JsonObject:
        """Returns the records changed after since, or a snapshot that replaces the cache."""
        return {
            "cursor": format_cursor(member.company.sync_timestamp),
            "isPendingCommitted": pending_client_id is not None
            and is_write_committed(member, pending_client_id),
            "company": serialize_record(CompanySerializer, member.company, member),
            "member": MembershipSerializer(member).data,
            "dailyTotals": camelize_keys(get_daily_totals(member)),
            **read_changes(member, since),
        }
