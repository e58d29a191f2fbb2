from uuid import UUID

from rest_framework import serializers
from rest_framework.views import APIView

from panebook.api.core.fields import (
    NameField,
    OptionalCountField,
    OptionalTextField,
    PriceField,
    QtyField,
    ThicknessField,
)
from panebook.api.core.json import JsonObject
from panebook.api.core.lists import MasterRecordFilter, RecordListView
from panebook.api.core.records import RecordSerializer
from panebook.api.core.removal import remove_and_serialize
from panebook.api.core.serializers import (
    CamelCaseSerializer,
    MasterCreateSerializer,
    MasterUpdateSerializer,
)
from panebook.api.core.views import read_endpoint, write_endpoint
from panebook.common.limits import MAX_DIMENSION_MM
from panebook.companies.models import Member
from panebook.companies.roles import Permission
from panebook.companies.selectors import get_record
from panebook.companies.writes import WriteContext
from panebook.products.models import Product, Unit
from panebook.products.services import create_product, remove_product, update_product


class ProductSerializer(RecordSerializer):
    class Meta:
        model = Product
        fields = [
            "id",
            "company_id",
            "sku",
            "barcode",
            "name",
            "category",
            "glass_type",
            "thickness_mm",
            "width_mm",
            "height_mm",
            "unit",
            "purchase_price",
            "purchase_price_unit",
            "sale_price",
            "sale_price_unit",
            "low_stock",
            "archived",
            "created_at",
            "updated_at",
        ]


class ProductFieldsSerializer(CamelCaseSerializer):
    name = NameField()
    sku = NameField()
    barcode = OptionalTextField()
    category = OptionalTextField()
    glass_type = OptionalTextField()
    thickness_mm = ThicknessField(required=False)
    width_mm = OptionalCountField(max_value=MAX_DIMENSION_MM)
    height_mm = OptionalCountField(max_value=MAX_DIMENSION_MM)
    unit = serializers.ChoiceField(Unit.values, required=False)
    purchase_price = PriceField(required=False)
    purchase_price_unit = serializers.ChoiceField(Unit.values, required=False)
    sale_price = PriceField(required=False)
    sale_price_unit = serializers.ChoiceField(Unit.values, required=False)
    low_stock = QtyField(required=False)


class ProductCreateSerializer(MasterCreateSerializer, ProductFieldsSerializer):
    pass


class ProductUpdateSerializer(MasterUpdateSerializer, ProductFieldsSerializer):
    pass


class ProductListView(RecordListView):
    serializer_class = ProductSerializer
    filterset_class = MasterRecordFilter

    @write_endpoint(body=ProductCreateSerializer, response=ProductSerializer, status_code=201)
    def post(self, write_context: WriteContext, values: JsonObject) -> Product:
        """Any role can create a product. Fields that the role cannot see are ignored."""
        return create_product(write_context, **values)


class ProductView(APIView):
    @read_endpoint(response=ProductSerializer)
    def get(self, member: Member, id: UUID) -> Product:
        return get_record(Product, member, id)

    @write_endpoint(
        body=ProductUpdateSerializer,
        response=ProductSerializer,
        permissions=[Permission.MANAGE_COMPANY],
    )
    def patch(self, write_context: WriteContext, values: JsonObject, id: UUID) -> Product:
        product = get_record(Product, write_context.member, id)
        return update_product(write_context, product, **values)

    @write_endpoint(response=ProductSerializer, permissions=[Permission.MANAGE_COMPANY])
    def delete(self, write_context: WriteContext, values: JsonObject, id: UUID) -> JsonObject:
        product = get_record(Product, write_context.member, id)
        return remove_and_serialize(write_context, product, remove_product, ProductSerializer)
