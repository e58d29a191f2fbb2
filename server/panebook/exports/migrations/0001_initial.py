import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("companies", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Export",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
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
                ("client_id", models.UUIDField()),
                ("type", models.TextField()),
                ("parameters_json", models.TextField()),
                ("language", models.TextField()),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("processing", "Processing"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                        ],
                        default="processing",
                    ),
                ),
                ("file", models.FileField(upload_to="exports")),
                ("file_name", models.TextField(null=True)),
                ("mime_type", models.TextField(null=True)),
                ("error_message", models.TextField(null=True)),
                (
                    "created_at",
                    models.DateTimeField(db_index=True, default=django.utils.timezone.now),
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
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("member", "client_id"), name="export_unique_client_id"
                    )
                ],
            },
        ),
    ]
