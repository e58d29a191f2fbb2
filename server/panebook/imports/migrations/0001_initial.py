import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import panebook.imports.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ImportJob",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("client_id", models.UUIDField()),
                (
                    "type",
                    models.TextField(
                        choices=[
                            ("products", "Products"),
                            ("customers", "Customers"),
                            ("suppliers", "Suppliers"),
                        ]
                    ),
                ),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("processing", "Processing"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                            ("completed", "Completed"),
                        ],
                        default="processing",
                    ),
                ),
                ("language", models.TextField()),
                ("file", models.FileField(upload_to=panebook.imports.models.get_upload_path)),
                ("file_name", models.TextField()),
                (
                    "created_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
                ),
                ("warehouse_id", models.UUIDField()),
                ("includes_opening_stock", models.BooleanField(default=True)),
                ("price_units", models.JSONField(default=dict)),
                ("encoded_rows", models.BinaryField(null=True)),
                ("table_summary", models.JSONField(default=dict)),
                ("plan_summary", models.JSONField(default=dict)),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="companies.member",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("member", "client_id"), name="import_unique_client_id"
                    )
                ],
            },
        ),
    ]
