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
            name="Contact",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("name", models.TextField()),
                ("archived", models.BooleanField(default=False)),
                ("updated_at", models.DateTimeField()),
                (
                    "kind",
                    models.TextField(choices=[("customer", "Customer"), ("supplier", "Supplier")]),
                ),
                ("person", models.TextField(null=True)),
                ("phone", models.TextField(null=True)),
                ("address", models.TextField(null=True)),
                ("note", models.TextField(null=True)),
                ("shows_prices_on_delivery_note", models.BooleanField(default=False)),
                ("has_posted_orders", models.BooleanField(default=False)),
                (
                    "opening_balance",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "opening_discount_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "balance",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "opening_outstanding_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "available_credit",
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
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "sync_timestamp"], name="contact_sync"),
                    models.Index(fields=["company", "created_at"], name="contact_created"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(
                                ("available_credit", 0), ("opening_outstanding_amount__gte", 0)
                            ),
                            models.Q(
                                ("available_credit__gt", 0), ("opening_outstanding_amount", 0)
                            ),
                            _connector="OR",
                        ),
                        name="contact_credit_settles_opening",
                    )
                ],
            },
        ),
    ]
