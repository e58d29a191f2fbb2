import uuid
from decimal import Decimal

import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.expressions
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        ("contacts", "0001_initial"),
        ("products", "0001_initial"),
        ("stock", "0001_initial"),
    ]

    operations = [
        # order_number_search needs this, and makemigrations does not generate it.
        TrigramExtension(),
        migrations.CreateModel(
            name="Order",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("kind", models.TextField(choices=[("sale", "Sale"), ("purchase", "Purchase")])),
                ("number", models.TextField()),
                ("date", models.DateField()),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("draft", "Draft"),
                            ("confirmed", "Confirmed"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="draft",
                    ),
                ),
                ("note", models.TextField(null=True)),
                (
                    "total",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "adjustment_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "paid",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "discount_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "outstanding_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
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
                (
                    "contact",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="orders",
                        to="contacts.contact",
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
                    "warehouse",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="orders",
                        to="companies.warehouse",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="OrderEvent",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                (
                    "order_kind",
                    models.TextField(choices=[("sale", "Sale"), ("purchase", "Purchase")]),
                ),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("confirmation", "Confirmed"),
                            ("cancellation", "Cancelled"),
                            ("fulfillment", "Delivery"),
                            ("reversal", "Delivery reversed"),
                            ("return", "Return"),
                            ("closing", "Order closed"),
                            ("price_adjustment", "Price correction"),
                            ("payment", "Paid"),
                            ("allocation", "Credit applied"),
                            ("release", "Moved to credit"),
                            ("void", "Payment voided"),
                        ]
                    ),
                ),
                ("date", models.DateField()),
                ("note", models.TextField(null=True)),
                ("is_reversed", models.BooleanField(default=False)),
                ("finance_entry_id", models.UUIDField(db_index=True, null=True)),
                (
                    "adjustment_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "delivered_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "cost_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "paid_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "discount_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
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
                    "order",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="events",
                        to="orders.order",
                    ),
                ),
                (
                    "reverses",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="orders.orderevent",
                    ),
                ),
                (
                    "warehouse",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.warehouse",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="OrderLine",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("index", models.PositiveSmallIntegerField()),
                ("qty", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20)),
                ("note", models.TextField(null=True)),
                ("width_mm", models.PositiveIntegerField(null=True)),
                ("height_mm", models.PositiveIntegerField(null=True)),
                ("piece_count", models.PositiveIntegerField(null=True)),
                (
                    "unit_price",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                ("price_unit", models.TextField(choices=[("sheet", "sheet"), ("m2", "m²")])),
                (
                    "min_billable_area_m2",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                (
                    "billed_qty",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                (
                    "edging_price_per_m",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "edging_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "extra_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "fulfilled_qty",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                (
                    "returned_qty",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                (
                    "cancelled_qty",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                ("fulfilled_piece_count", models.PositiveIntegerField(default=0)),
                ("returned_piece_count", models.PositiveIntegerField(default=0)),
                ("cancelled_piece_count", models.PositiveIntegerField(default=0)),
                (
                    "fulfilled_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "returned_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "cancelled_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "cost_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "order",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="lines",
                        to="orders.order",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="order_lines",
                        to="products.product",
                    ),
                ),
            ],
            options={
                "ordering": ["index"],
            },
        ),
        migrations.CreateModel(
            name="OrderEventLine",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("product_id", models.UUIDField()),
                ("qty", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20)),
                ("piece_count", models.PositiveIntegerField(null=True)),
                ("is_damaged", models.BooleanField(default=False)),
                (
                    "adjustment_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "delivered_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "cost_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "event",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="lines",
                        to="orders.orderevent",
                    ),
                ),
                (
                    "movement",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="stock.stockmovement",
                    ),
                ),
                (
                    "line",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="event_lines",
                        to="orders.orderline",
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.CreateModel(
            name="OrderNumberSequence",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("prefix", models.TextField()),
                ("last_value", models.PositiveIntegerField(default=0)),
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
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(fields=["company", "sync_timestamp"], name="order_sync"),
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(fields=["company", "created_at"], name="order_created"),
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(fields=["company", "kind", "date"], name="order_date"),
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(fields=["contact", "created_at"], name="order_contact"),
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(
                condition=models.Q(
                    ("status__in", ["draft", "confirmed"]),
                    ("outstanding_amount__gt", 0),
                    _connector="OR",
                ),
                fields=["company", "contact"],
                name="order_open",
            ),
        ),
        migrations.AddIndex(
            model_name="order",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["number"], name="order_number_search", opclasses=["gin_trgm_ops"]
            ),
        ),
        migrations.AddConstraint(
            model_name="order",
            constraint=models.UniqueConstraint(
                fields=("company", "number"), name="order_unique_number"
            ),
        ),
        migrations.AddConstraint(
            model_name="order",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("discount_amount__gte", 0), ("outstanding_amount__gte", 0), ("paid__gte", 0)
                ),
                name="order_amounts_not_negative",
            ),
        ),
        migrations.AddIndex(
            model_name="orderevent",
            index=models.Index(fields=["company", "type", "date"], name="orderevent_date"),
        ),
        migrations.AddIndex(
            model_name="orderevent",
            index=models.Index(
                condition=models.Q(("discount_amount", 0), _negated=True),
                fields=["company", "date"],
                name="orderevent_discount",
            ),
        ),
        migrations.AddConstraint(
            model_name="orderline",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("fulfilled_qty__gte", models.F("returned_qty")),
                    (
                        "fulfilled_qty__lte",
                        django.db.models.expressions.CombinedExpression(
                            models.F("qty"), "-", models.F("cancelled_qty")
                        ),
                    ),
                    ("qty__gt", 0),
                    ("returned_qty__gte", 0),
                ),
                name="orderline_quantities_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="ordernumbersequence",
            constraint=models.UniqueConstraint(
                fields=("company", "prefix"), name="ordernumber_unique_prefix"
            ),
        ),
    ]
