from django.db import models
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from panebook.common.fields import build_money_field, build_qty_field
from panebook.companies.models import CompanyRecord, Member, Warehouse
from panebook.products.models import Product


class MovementType(models.TextChoices):
    IN = "in", _("Stock-in")
    OUT = "out", _("Stock-out")
    TRANSFER_IN = "transfer_in", _("Transfer in")
    TRANSFER_OUT = "transfer_out", _("Transfer out")
    ADJUST = "adjust", _("Adjustment")


class SourceType(models.TextChoices):
    PURCHASE = "purchase", _("Purchase")
    SALE = "sale", _("Sale")
    SCAN = "scan", _("Scan")
    TRANSFER = "transfer", _("Transfer")
    COUNT = "count", _("Stock count")
    SALE_RETURN = "sale_return", _("Customer return")
    PURCHASE_RETURN = "purchase_return", _("Supplier return")
    BREAKAGE = "breakage", _("Breakage")
    REVALUATION = "revaluation", _("Cost correction")
    CONVERSION = "conversion", _("Opened for cutting")
    OPENING = "opening", _("Opening stock")


class BreakageReason(models.TextChoices):
    IN_TRANSIT = "in_transit", _("In transit")
    HANDLING = "handling", _("Handling")
    CUTTING = "cutting", _("Cutting")
    OTHER = "other", _("Other")
    DAMAGED_RETURN = "damaged_return", _("Returned damaged")


NON_TRADE_SOURCE_TYPES = [
    SourceType.SCAN,
    SourceType.COUNT,
    SourceType.BREAKAGE,
    SourceType.REVALUATION,
]
IS_OUTSIDE_GROSS_PROFIT = Q(source_type__in=NON_TRADE_SOURCE_TYPES) | ~Q(variance_amount=0)


class StockLevel(CompanyRecord):
    """One product in one warehouse. qty and stock_value equal the sums of its movements."""

    product = models.ForeignKey(
        Product, models.PROTECT, related_name="stock_levels", db_index=False
    )
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="stock_levels")
    qty = build_qty_field()
    stock_value = build_money_field()
    # Rounded for display. Costs are prorated from stock_value.
    avg_cost = build_money_field()
    counted_at = models.DateTimeField(null=True)
    # A movement entered before the latest count was posted after it.
    needs_recount = models.BooleanField(default=False)

    class Meta(CompanyRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["product", "warehouse"], name="stocklevel_unique"),
            models.CheckConstraint(
                condition=Q(qty__gt=0, stock_value__gte=0) | Q(qty=0, stock_value=0),
                name="stocklevel_not_negative",
            ),
        ]


class StockMovement(CompanyRecord):
    """A row of the stock ledger. Once posted, only is_reversed changes."""

    product = models.ForeignKey(Product, models.PROTECT, related_name="movements", db_index=False)
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="+", db_index=False)
    type = models.TextField(choices=MovementType)
    # qty and cost_amount are signed changes of the stock level.
    qty = build_qty_field()
    cost_amount = build_money_field()
    unit_cost = build_money_field()
    # The booked amount minus cost_amount. Positive is an expense, negative a gain.
    variance_amount = build_money_field()
    source_type = models.TextField(choices=SourceType)
    source_id = models.UUIDField(null=True)
    source_number = models.TextField(null=True)
    counterpart_warehouse_id = models.UUIDField(null=True)
    reason = models.TextField(choices=BreakageReason, null=True)
    note = models.TextField(null=True)
    reverses = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="+", db_index=False
    )
    is_reversed = models.BooleanField(default=False)
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    client_id = models.UUIDField()
    date = models.DateField()

    class Meta(CompanyRecord.Meta):
        indexes = [
            *CompanyRecord.Meta.indexes,
            models.Index(fields=["product", "created_at"], name="stockmovement_product"),
            models.Index(fields=["warehouse", "created_at"], name="stockmovement_warehouse"),
            models.Index(
                fields=["company", "source_type", "created_at"], name="stockmovement_source"
            ),
            models.Index(fields=["company", "date"], name="stockmovement_date"),
            # Holds every column that the losses report and the profit summary read.
            models.Index(
                fields=["company", "date", "source_type"],
                include=["product", "qty", "cost_amount", "variance_amount", "reason", "reverses"],
                condition=IS_OUTSIDE_GROSS_PROFIT,
                name="stockmovement_result",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(type__in=["in", "transfer_in"], qty__gt=0, cost_amount__gte=0)
                | Q(type__in=["out", "transfer_out"], qty__lt=0, cost_amount__lte=0)
                | Q(type="adjust"),
                name="stockmovement_sign_matches_type",
            ),
            models.UniqueConstraint(
                fields=["reverses"],
                condition=Q(reverses__isnull=False),
                name="stockmovement_reversed_once",
            ),
        ]
