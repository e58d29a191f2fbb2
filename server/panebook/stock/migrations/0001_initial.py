import uuid
from decimal import Decimal

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        ("products", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="StockLevel",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("qty", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20)),
                (
                    "stock_value",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "avg_cost",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                ("counted_at", models.DateTimeField(null=True)),
                ("needs_recount", models.BooleanField(default=False)),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="stock_levels",
                        to="products.product",
                    ),
                ),
                (
                    "warehouse",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="stock_levels",
                        to="companies.warehouse",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "sync_timestamp"], name="stocklevel_sync"),
                    models.Index(fields=["company", "created_at"], name="stocklevel_created"),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("product", "warehouse"), name="stocklevel_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("qty__gt", 0), ("stock_value__gte", 0)),
                            models.Q(("qty", 0), ("stock_value", 0)),
                            _connector="OR",
                        ),
                        name="stocklevel_not_negative",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="StockMovement",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("in", "Stock-in"),
                            ("out", "Stock-out"),
                            ("transfer_in", "Transfer in"),
                            ("transfer_out", "Transfer out"),
                            ("adjust", "Adjustment"),
                        ]
                    ),
                ),
                ("qty", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20)),
                (
                    "cost_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "unit_cost",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "variance_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "source_type",
                    models.TextField(
                        choices=[
                            ("purchase", "Purchase"),
                            ("sale", "Sale"),
                            ("scan", "Scan"),
                            ("transfer", "Transfer"),
                            ("count", "Stock count"),
                            ("sale_return", "Customer return"),
                            ("purchase_return", "Supplier return"),
                            ("breakage", "Breakage"),
                            ("revaluation", "Cost correction"),
                            ("conversion", "Opened for cutting"),
                            ("opening", "Opening stock"),
                        ]
                    ),
                ),
                ("source_id", models.UUIDField(null=True)),
                ("source_number", models.TextField(null=True)),
                ("counterpart_warehouse_id", models.UUIDField(null=True)),
                (
                    "reason",
                    models.TextField(
                        choices=[
                            ("in_transit", "In transit"),
                            ("handling", "Handling"),
                            ("cutting", "Cutting"),
                            ("other", "Other"),
                            ("damaged_return", "Returned damaged"),
                        ],
                        null=True,
                    ),
                ),
                ("note", models.TextField(null=True)),
                ("is_reversed", models.BooleanField(default=False)),
                ("client_id", models.UUIDField()),
                ("date", models.DateField()),
                (
                    "company",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.company",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.member",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="movements",
                        to="products.product",
                    ),
                ),
                (
                    "reverses",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="stock.stockmovement",
                    ),
                ),
                (
                    "warehouse",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.warehouse",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "sync_timestamp"], name="stockmovement_sync"),
                    models.Index(fields=["company", "created_at"], name="stockmovement_created"),
                    models.Index(fields=["product", "created_at"], name="stockmovement_product"),
                    models.Index(
                        fields=["warehouse", "created_at"], name="stockmovement_warehouse"
                    ),
                    models.Index(
                        fields=["company", "source_type", "created_at"], name="stockmovement_source"
                    ),
                    models.Index(fields=["company", "date"], name="stockmovement_date"),
                    models.Index(
                        condition=models.Q(
                            ("source_type__in", ["scan", "count", "breakage", "revaluation"]),
                            models.Q(("variance_amount", 0), _negated=True),
                            _connector="OR",
                        ),
                        fields=["company", "date", "source_type"],
                        include=(
                            "product",
                            "qty",
                            "cost_amount",
                            "variance_amount",
                            "reason",
                            "reverses",
                        ),
                        name="stockmovement_result",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(
                                ("cost_amount__gte", 0),
                                ("qty__gt", 0),
                                ("type__in", ["in", "transfer_in"]),
                            ),
                            models.Q(
                                ("cost_amount__lte", 0),
                                ("qty__lt", 0),
                                ("type__in", ["out", "transfer_out"]),
                            ),
                            ("type", "adjust"),
                            _connector="OR",
                        ),
                        name="stockmovement_sign_matches_type",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("reverses__isnull", False)),
                        fields=("reverses",),
                        name="stockmovement_reversed_once",
                    ),
                ],
            },
        ),
    ]
