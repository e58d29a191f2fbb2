"""Which permission reveals which record and field. Every output is filtered through this module."""

from collections.abc import Collection
from typing import TypeVar

from django.db.models import Model, Q, QuerySet

from panebook.companies.roles import Permission

ALL_RECORDS = Q(pk__isnull=False)

# By model name. A member sees the records that match a condition of one of their permissions.
# An owner sees every record, as does every role of a model that is absent here.
RECORD_CONDITIONS: dict[str, dict[Permission, Q]] = {
    "Contact": {
        Permission.MANAGE_SALES: Q(kind="customer"),
        Permission.MANAGE_PURCHASES: Q(kind="supplier"),
        Permission.MANAGE_STOCK: Q(has_posted_orders=True),
    },
    "Order": {
        Permission.MANAGE_SALES: Q(kind="sale"),
        Permission.MANAGE_PURCHASES: Q(kind="purchase"),
        Permission.MANAGE_STOCK: ~Q(status="draft"),
    },
    # Applies to the events of orders that are themselves visible.
    "OrderEvent": {
        Permission.VIEW_PRICES: ALL_RECORDS,
        Permission.MANAGE_STOCK: Q(
            type__in=[
                "confirmation",
                "cancellation",
                "fulfillment",
                "reversal",
                "return",
                "closing",
            ]
        ),
    },
    "FinanceEntry": {
        Permission.MANAGE_SALES: Q(contact_kind="customer"),
        Permission.MANAGE_PURCHASES: Q(contact_kind="supplier"),
    },
}

# By model name: the fields that are hidden from a member who lacks the permission.
RESTRICTED_FIELDS: dict[str, dict[Permission, list[str]]] = {
    "Company": {Permission.VIEW_PRICES: ["staff_discount_limit"]},
    "Member": {Permission.MANAGE_COMPANY: ["email"]},
    "Product": {
        Permission.VIEW_PRICES: ["sale_price", "sale_price_unit"],
        Permission.VIEW_COSTS: ["purchase_price", "purchase_price_unit"],
    },
    "StockLevel": {Permission.VIEW_COSTS: ["avg_cost", "stock_value"]},
    "StockMovement": {Permission.VIEW_COSTS: ["unit_cost", "cost_amount", "variance_amount"]},
    "Contact": {
        Permission.VIEW_PRICES: [
            "opening_balance",
            "opening_discount_amount",
            "opening_outstanding_amount",
            "balance",
            "available_credit",
        ]
    },
    "Order": {
        Permission.VIEW_PRICES: [
            "total",
            "adjustment_amount",
            "paid",
            "discount_amount",
            "outstanding_amount",
        ]
    },
    "OrderLine": {
        Permission.VIEW_PRICES: [
            "unit_price",
            "price_unit",
            "billed_qty",
            "min_billable_area_m2",
            "edging_price_per_m",
            "edging_amount",
            "extra_amount",
            "amount",
            "fulfilled_amount",
            "returned_amount",
            "cancelled_amount",
        ],
        Permission.VIEW_COSTS: ["cost_amount"],
    },
    "OrderEvent": {
        Permission.VIEW_PRICES: [
            "adjustment_amount",
            "delivered_amount",
            "paid_amount",
            "discount_amount",
            "finance_entry_id",
        ],
        Permission.VIEW_COSTS: ["cost_amount"],
    },
    "OrderEventLine": {
        Permission.VIEW_PRICES: ["adjustment_amount", "delivered_amount"],
        Permission.VIEW_COSTS: ["cost_amount"],
    },
}

ModelT = TypeVar("ModelT", bound=Model)


def filter_visible_records(
    records: QuerySet[ModelT], permissions: Collection[Permission]
) -> QuerySet[ModelT]:
    conditions = RECORD_CONDITIONS.get(records.model.__name__)
    if conditions is None or Permission.MANAGE_COMPANY in permissions:
        return records
    visible_condition = Q(pk__in=[])
    for permission, condition in conditions.items():
        if permission in permissions:
            visible_condition |= condition
    return records.filter(visible_condition)


def get_hidden_field_names(model: type[Model], permissions: Collection[Permission]) -> set[str]:
    return {
        field_name
        for permission, field_names in RESTRICTED_FIELDS.get(model.__name__, {}).items()
        if permission not in permissions
        for field_name in field_names
    }
