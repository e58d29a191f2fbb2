import uuid
from decimal import Decimal

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
        ("contacts", "0001_initial"),
        ("orders", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="FinanceEntry",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("receipt", "Receipt"),
                            ("payment", "Payment"),
                            ("income", "Other income"),
                            ("expense", "Expense"),
                            ("refund", "Refund"),
                        ]
                    ),
                ),
                ("direction", models.TextField(choices=[("in", "Money in"), ("out", "Money out")])),
                (
                    "contact_kind",
                    models.TextField(
                        choices=[("customer", "Customer"), ("supplier", "Supplier")], null=True
                    ),
                ),
                (
                    "amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "discount_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                (
                    "opening_discount_amount",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=20),
                ),
                ("is_prepayment", models.BooleanField(default=False)),
                ("method", models.TextField()),
                ("date", models.DateField()),
                ("note", models.TextField(null=True)),
                ("is_void", models.BooleanField(default=False)),
                ("voided_at", models.DateTimeField(null=True)),
                ("void_note", models.TextField(null=True)),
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
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="finance_entries",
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
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="orders.order",
                    ),
                ),
                (
                    "voided_by",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.member",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "sync_timestamp"], name="financeentry_sync"),
                    models.Index(fields=["company", "created_at"], name="financeentry_created"),
                    models.Index(fields=["company", "date"], name="financeentry_date"),
                    models.Index(
                        fields=["company", "created_at", "date"], name="financeentry_period"
                    ),
                    models.Index(
                        fields=["company", "type", "created_at"], name="financeentry_type"
                    ),
                    models.Index(fields=["contact", "created_at"], name="financeentry_contact"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("amount__gte", 0), ("discount_amount__gte", 0)),
                        name="financeentry_not_negative",
                    )
                ],
            },
        ),
    ]
