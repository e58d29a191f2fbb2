from django.db import models
from django.utils.translation import gettext_lazy as _

from panebook.common.decimals import ZERO
from panebook.common.fields import build_money_field, build_qty_field
from panebook.companies.models import MasterRecord


class Unit(models.TextChoices):
    SHEET = "sheet", _("sheet")
    M2 = "m2", "m²"


class GlassType(models.TextChoices):
    """Presets of Product.glass_type, which can also hold any other text."""

    CLEAR = "clear", _("Clear")
    LOW_IRON = "low_iron", _("Low-iron")
    TEMPERED = "tempered", _("Tempered")
    LAMINATED = "laminated", _("Laminated")
    INSULATED = "insulated", _("Insulated")
    LOW_E = "low_e", "Low-E"
    REFLECTIVE = "reflective", _("Reflective")
    FROSTED = "frosted", _("Frosted")
    PATTERNED = "patterned", _("Patterned")
    GREY = "grey", _("Grey")
    BRONZE = "bronze", _("Bronze")
    BLUE = "blue", _("Blue")
    MIRROR = "mirror", _("Mirror")


class Product(MasterRecord):
    sku = models.TextField()
    barcode = models.TextField(null=True)
    # The normalized forms of sku and barcode, which are unique per company.
    sku_key = models.TextField()
    barcode_key = models.TextField(null=True)
    category = models.TextField(null=True)
    glass_type = models.TextField(null=True)
    thickness_mm = models.DecimalField(max_digits=5, decimal_places=2, default=ZERO)
    width_mm = models.PositiveIntegerField(null=True)
    height_mm = models.PositiveIntegerField(null=True)
    unit = models.TextField(choices=Unit, default=Unit.SHEET)
    purchase_price = build_money_field()
    purchase_price_unit = models.TextField(choices=Unit)
    sale_price = build_money_field()
    sale_price_unit = models.TextField(choices=Unit)
    low_stock = build_qty_field()

    class Meta(MasterRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["company", "sku_key"], name="product_unique_sku"),
            models.UniqueConstraint(
                fields=["company", "barcode_key"], name="product_unique_barcode"
            ),
            models.CheckConstraint(
                condition=models.Q(purchase_price__gte=0, sale_price__gte=0),
                name="product_prices_not_negative",
            ),
        ]
