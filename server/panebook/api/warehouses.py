from uuid import UUID

from rest_framework.views import APIView

from panebook.api.core.fields import NameField
from panebook.api.core.json import JsonObject
from panebook.api.core.lists import RecordListView
from panebook.api.core.records import RecordSerializer
from panebook.api.core.removal import remove_and_serialize
from panebook.api.core.serializers import MasterCreateSerializer, MasterUpdateSerializer
from panebook.api.core.views import read_endpoint, write_endpoint
from panebook.companies.models import Member, Warehouse
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_record
from panebook.companies.services.warehouses import (
    create_warehouse,
    remove_warehouse,
    update_warehouse,
)
from panebook.companies.writes import WriteContext


class WarehouseSerializer(RecordSerializer):
    class Meta:
        model = Warehouse
        fields = ["id", "company_id", "name", "archived", "created_at", "updated_at"]


class WarehouseCreateSerializer(MasterCreateSerializer):
    name = NameField()


class WarehouseUpdateSerializer(MasterUpdateSerializer):
    name = NameField()


class WarehouseListView(RecordListView):
    serializer_class = WarehouseSerializer

    @write_endpoint(
        body=WarehouseCreateSerializer,
        response=WarehouseSerializer,
        permissions=[Permission.MANAGE_COMPANY],
        status_code=201,
    )
    def post(self, write_context: WriteContext, values: JsonObject) -> Warehouse:
        return create_warehouse(write_context, **values)


class WarehouseView(APIView):
    @read_endpoint(response=WarehouseSerializer)
    def get(self, member: Member, id: UUID) -> Warehouse:
        return get_record(Warehouse, member, id)

    @write_endpoint(
        body=WarehouseUpdateSerializer,
        response=WarehouseSerializer,
        permissions=[Permission.MANAGE_COMPANY],
    )
    def patch(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Warehouse:
        warehouse = get_record(Warehouse, write_context.member, id)
        return update_warehouse(write_context, warehouse, **values)

    @write_endpoint(response=WarehouseSerializer, permissions=[Permission.MANAGE_COMPANY])
    def delete(self, write_context: WriteContext, values: JsonObject, id: UUID) -> JsonObject:
        warehouse = get_record(Warehouse, write_context.member, id)
        return remove_and_serialize(write_context, warehouse, remove_warehouse, WarehouseSerializer)
