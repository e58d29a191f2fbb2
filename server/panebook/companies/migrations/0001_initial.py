import uuid
from decimal import Decimal

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Company",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("name", models.TextField()),
                ("currency", models.CharField(default="CNY", max_length=3)),
                ("time_zone", models.TextField(default="Asia/Shanghai")),
                ("address", models.TextField(null=True)),
                ("phone", models.TextField(null=True)),
                (
                    "min_billable_area_m2",
                    models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=20),
                ),
                (
                    "staff_discount_limit",
                    models.DecimalField(decimal_places=2, default=Decimal("100"), max_digits=20),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("sync_timestamp", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name="Member",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("name", models.TextField(default="")),
                ("email", models.EmailField(db_index=True, max_length=254)),
                (
                    "role",
                    models.TextField(
                        choices=[
                            ("owner", "Owner"),
                            ("sales", "Sales"),
                            ("purchaser", "Purchaser"),
                            ("warehouse", "Warehouse"),
                        ]
                    ),
                ),
                ("active", models.BooleanField(default=True)),
                ("snapshot_required_at", models.DateTimeField(null=True)),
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
                    "user",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="members",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["company", "sync_timestamp"], name="member_sync"),
                    models.Index(fields=["company", "created_at"], name="member_created"),
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("company", "email"), name="member_unique_email")
                ],
            },
        ),
        migrations.CreateModel(
            name="StoredResponse",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.UUIDField()),
                ("status_code", models.PositiveSmallIntegerField()),
                ("body", models.BinaryField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "client_id"), name="response_unique_client_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Tombstone",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("record_type", models.TextField()),
                ("record_id", models.UUIDField()),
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
                    models.Index(fields=["company", "sync_timestamp"], name="tombstone_sync"),
                    models.Index(fields=["company", "created_at"], name="tombstone_created"),
                ],
            },
        ),
        migrations.CreateModel(
            name="Warehouse",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField()),
                ("sync_timestamp", models.DateTimeField()),
                ("name", models.TextField()),
                ("archived", models.BooleanField(default=False)),
                ("updated_at", models.DateTimeField()),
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
                    models.Index(fields=["company", "sync_timestamp"], name="warehouse_sync"),
                    models.Index(fields=["company", "created_at"], name="warehouse_created"),
                ],
            },
        ),
    ]
