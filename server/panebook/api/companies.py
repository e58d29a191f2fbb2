from functools import cache
from uuid import UUID
from zoneinfo import available_timezones

from django.http import HttpResponse
from django.utils.translation import gettext_lazy as _
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.views import APIView

from panebook.api.core.fields import AmountField, NameField, NoteField, OptionalTextField, QtyField
from panebook.api.core.json import JsonObject, encode_json
from panebook.api.core.records import RecordSerializer, serialize_record
from panebook.api.core.serializers import (
    CamelCaseSerializer,
    CreateSerializer,
    ErrorSerializer,
    WriteSerializer,
    run_serializer,
)
from panebook.api.core.views import (
    build_write_response,
    get_client_id,
    get_request_user,
    get_write_values,
    write_endpoint,
)
from panebook.api.members import MembershipSerializer
from panebook.api.warehouses import WarehouseSerializer
from panebook.common.errors import RecordNotFoundError
from panebook.companies.models import Company, StoredResponse
from panebook.companies.roles import Permission
from panebook.companies.services.companies import create_company, update_company
from panebook.companies.writes import WriteContext, run_user_write

# available_timezones() scans the time zone database on every call.
get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError(_("This time zone is not known."))


class CompanySerializer(RecordSerializer):
    class Meta:
        model = Company
        fields = [
            "id",
            "name",
            "currency",
            "time_zone",
            "address",
            "phone",
            "min_billable_area_m2",
            "staff_discount_limit",
            "created_at",
        ]


class CompanyUpdateSerializer(WriteSerializer):
    name = NameField()
    currency = serializers.RegexField(
        r"^[A-Z]{3}$",
        required=False,
        error_messages={"invalid": _("Enter a currency code, such as CNY.")},
    )
    time_zone = NameField(required=False, validators=[validate_time_zone])
    address = NoteField()
    phone = OptionalTextField()
    min_billable_area_m2 = QtyField(required=False)
    staff_discount_limit = AmountField(required=False)


class CompanyCreateSerializer(CreateSerializer, CompanyUpdateSerializer):
    warehouse_name = NameField()
    member_name = NameField(required=False, allow_blank=True)


class CompanySetupSerializer(CamelCaseSerializer):
    company = CompanySerializer()
    warehouse = WarehouseSerializer()
    member = MembershipSerializer()


class CompanyCreateView(APIView):
    @extend_schema(
        request=CompanyCreateSerializer,
        responses={201: CompanySetupSerializer, "default": ErrorSerializer},
    )
    def post(self, request: Request) -> HttpResponse:
        """Creates a company with its first warehouse and the user as its owner."""
        user = get_request_user(request)
        client_id = get_client_id(request.data)

        def perform_write() -> StoredResponse:
            values = get_write_values(run_serializer(CompanyCreateSerializer, request.data))
            member, warehouse = create_company(user, client_id, **values)
            setup = {
                "company": serialize_record(CompanySerializer, member.company, member),
                "warehouse": serialize_record(WarehouseSerializer, warehouse, member),
                "member": MembershipSerializer(member).data,
            }
            return StoredResponse(status_code=201, body=encode_json(setup))

        return build_write_response(run_user_write(user, client_id, perform_write))


class CompanyView(APIView):
    @write_endpoint(
        body=CompanyUpdateSerializer,
        response=CompanySerializer,
        permissions=[Permission.MANAGE_COMPANY],
    )
    def patch(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Company:
        if id != write_context.company.id:
            raise RecordNotFoundError
        return update_company(write_context, **values)
