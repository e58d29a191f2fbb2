from uuid import UUID

from rest_framework import serializers
from rest_framework.views import APIView

from panebook.api.core.fields import EmailField, NameField
from panebook.api.core.json import JsonObject
from panebook.api.core.lists import RecordListView
from panebook.api.core.records import RecordSerializer
from panebook.api.core.serializers import CamelCaseSerializer, CreateSerializer, WriteSerializer
from panebook.api.core.views import write_endpoint
from panebook.companies.models import Member
from panebook.companies.roles import Permission, Role
from panebook.companies.selectors import get_record
from panebook.companies.services.members import invite_member, update_member
from panebook.companies.writes import WriteContext


class MemberSerializer(RecordSerializer):
    class Meta:
        model = Member
        fields = ["id", "company_id", "user_id", "name", "email", "role", "active", "created_at"]


class MembershipSerializer(CamelCaseSerializer):
    """The signed-in user's own member record."""

    id = serializers.UUIDField()
    company_id = serializers.UUIDField()
    company_name = serializers.CharField(source="company.name")
    user_id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.EmailField()
    role = serializers.ChoiceField(Role.values)
    active = serializers.BooleanField()
    permissions = serializers.ListField(child=serializers.ChoiceField(Permission.values))


class InvitationSerializer(CreateSerializer):
    email = EmailField()
    role = serializers.ChoiceField(Role.values)
    name = NameField(required=False, allow_blank=True)


class MemberUpdateSerializer(WriteSerializer):
    role = serializers.ChoiceField(Role.values)
    active = serializers.BooleanField()
    name = NameField()


class MemberListView(RecordListView):
    serializer_class = MemberSerializer
    list_permissions = (Permission.MANAGE_COMPANY,)


class InvitationView(APIView):
    @write_endpoint(
        body=InvitationSerializer,
        response=MemberSerializer,
        permissions=[Permission.MANAGE_COMPANY],
        status_code=201,
    )
    def post(self, write_context: WriteContext, values: JsonObject) -> Member:
        return invite_member(write_context, **values)


class MemberView(APIView):
    @write_endpoint(body=MemberUpdateSerializer, response=MemberSerializer)
    def patch(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Member:
        """Any member can change their own name. Every other change needs an owner."""
        return update_member(write_context, get_record(Member, write_context.member, id), **values)
