import uuid

from django.db import models
from django.utils import timezone

from panebook.companies.models import Member
from panebook.companies.roles import Role


class ExportStatus(models.TextChoices):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Export(models.Model):
    """One request for a file. It is not synced, so it does not take the company's write path."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    # The file holds what this role sees, so a member whose role changed cannot download it.
    role = models.TextField(choices=Role)
    client_id = models.UUIDField()
    type = models.TextField()
    # As the request sent them, so not jsonb, which refuses a NUL character.
    parameters_json = models.TextField()
    language = models.TextField()
    status = models.TextField(choices=ExportStatus, default=ExportStatus.PROCESSING)
    file = models.FileField(upload_to="exports")
    file_name = models.TextField(null=True)
    mime_type = models.TextField(null=True)
    error_message = models.TextField(null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["member", "client_id"], name="export_unique_client_id")
        ]
