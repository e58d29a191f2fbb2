import uuid
from decimal import Decimal

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Product",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("name", models.TextField()),
                ("archived", models.BooleanField(default=False)),
                ("updated_at", models.DateTimeField()),
                ("sku", models.TextField()),
                ("barcode", models.TextField(null=True)),
                ("sku_key", models.TextField()),
                ("barcode_key", models.TextField(null=True)),
                ("category", models.TextField(null=True)),
                ("glass_type", models.TextField(null=True)),
                (
                    "thickness_mm",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=5),
                ),
                ("width_mm", models.PositiveIntegerField(null=True)),
                ("height_mm", models.PositiveIntegerField(null=True)),
                (
                    "unit",
                    models.TextField(choices=[("sheet", "sheet"), ("m2", "m²")], default="sheet"),
                ),
                (
                    "purchase_price",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "purchase_price_unit",
                    models.TextField(choices=[("sheet", "sheet"), ("m2", "m²")]),
                ),
                (
                    "sale_price",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                ("sale_price_unit", models.TextField(choices=[("sheet", "sheet"), ("m2", "m²")])),
                (
                    "low_stock",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "sync_timestamp"], name="product_sync"),
                    models.Index(fields=["company", "created_at"], name="product_created"),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("company", "sku_key"), name="product_unique_sku"
                    ),
                    models.UniqueConstraint(
                        fields=("company", "barcode_key"), name="product_unique_barcode"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("purchase_price__gte", 0), ("sale_price__gte", 0)),
                        name="product_prices_not_negative",
                    ),
                ],
            },
        ),
    ]
