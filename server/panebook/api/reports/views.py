from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.http import HttpResponseBase
from rest_framework.views import APIView

from panebook.api.core.json import JsonObject, camelize_keys
from panebook.api.core.views import read_endpoint
from panebook.api.reports.queries import DateRangeQuerySerializer
from panebook.api.reports.serializers import StatementSerializer
from panebook.api.reports.types import REPORT_TYPES
from panebook.companies.models import Member
from panebook.companies.roles import TRADE_PERMISSIONS
from panebook.companies.selectors import get_record
from panebook.contacts.models import Contact
from panebook.reports.periods import DateRange
from panebook.reports.statement.selectors import get_statement


def build_report_view(report_name: str) -> Callable[..., HttpResponseBase]:
    report_type = REPORT_TYPES[report_name]

    class ReportView(APIView):
        @read_endpoint(
            query=report_type.query,
            response=report_type.response,
            permissions=[report_type.permission],
        )
        def get(self, member: Member, **query_values: Any) -> JsonObject:
            return camelize_keys(report_type.get_report(member, **query_values))

    return ReportView.as_view()


class StatementView(APIView):
    @read_endpoint(
        query=DateRangeQuerySerializer, response=StatementSerializer, permissions=TRADE_PERMISSIONS
    )
    def get(self, member: Member, id: UUID, date_range: DateRange) -> JsonObject:
        """Lists what changed the contact's balance, oldest first, with a running balance."""
        return camelize_keys(get_statement(get_record(Contact, member, id), date_range))
