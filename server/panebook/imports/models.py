import uuid

from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from panebook.companies.models import Member


class ImportType(models.TextChoices):
    PRODUCTS = "products", _("Products")
    CUSTOMERS = "customers", _("Customers")
    SUPPLIERS = "suppliers", _("Suppliers")


class ImportStatus(models.TextChoices):
    PROCESSING = "processing"
    READY = "ready"
    # The file, or at least one of its rows, has an error.
    FAILED = "failed"
    COMPLETED = "completed"


class RowOutcome(models.TextChoices):
    NEW = "new"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


def get_upload_path(job: "ImportJob", file_name: str) -> str:
    return f"imports/{job.id}"


class ImportJob(models.Model):
    """One uploaded file. It is not synced, so only its commit takes the company's write path."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    client_id = models.UUIDField()
    type = models.TextField(choices=ImportType)
    status = models.TextField(choices=ImportStatus, default=ImportStatus.PROCESSING)
    language = models.TextField()
    file = models.FileField(upload_to=get_upload_path)
    file_name = models.TextField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    # Not a foreign key, which would keep an otherwise unused warehouse from being deleted.
    warehouse_id = models.UUIDField()
    includes_opening_stock = models.BooleanField(default=True)
    # The owner's choices, which override the file: a Unit by the key of a price column.
    price_units = models.JSONField(default=dict)

    # The result of encode_rows.
    encoded_rows = models.BinaryField(null=True)
    # The results of summarize_table and summarize_plan.
    table_summary = models.JSONField(default=dict)
    plan_summary = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["member", "client_id"], name="import_unique_client_id")
        ]
