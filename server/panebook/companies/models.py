import datetime
import uuid
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from panebook.accounts.models import User
from panebook.common.errors import RoleDeniedError
from panebook.common.fields import build_qty_field
from panebook.companies.roles import ROLE_PERMISSIONS, Permission, Role

# Repeats values of orders.OrderStatus for the apps that reach orders by a reverse relation.
UNFINISHED_ORDER_STATUSES = ["draft", "confirmed"]


class Company(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.TextField()
    currency = models.CharField(max_length=3, default="CNY")
    time_zone = models.TextField(default="Asia/Shanghai")
    address = models.TextField(null=True)
    phone = models.TextField(null=True)
    min_billable_area_m2 = build_qty_field()
    # The largest round-off per order that a member other than an owner can grant.
    staff_discount_limit = models.DecimalField(
        max_digits=20, decimal_places=2, default=Decimal(100)
    )
    created_at = models.DateTimeField(default=timezone.now)
    # The timestamp of the latest write, which is the sync cursor.
    sync_timestamp = models.DateTimeField(default=timezone.now)

    def get_today(self) -> datetime.date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))


class CompanyRecord(models.Model):
    """A row of one company. Only the functions in companies.records save it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    company = models.ForeignKey(Company, models.PROTECT, related_name="+", db_index=False)
    created_at = models.DateTimeField()
    sync_timestamp = models.DateTimeField()

    class Meta:
        abstract = True
        indexes = [
            models.Index(fields=["company", "sync_timestamp"], name="%(class)s_sync"),
            models.Index(fields=["company", "created_at"], name="%(class)s_created"),
        ]


class MasterRecord(CompanyRecord):
    """An editable record. Edits are last-write-wins by updated_at."""

    name = models.TextField()
    archived = models.BooleanField(default=False)
    updated_at = models.DateTimeField()

    class Meta(CompanyRecord.Meta):
        abstract = True


class Member(CompanyRecord):
    # Null until the invited email signs in.
    user = models.ForeignKey(User, models.PROTECT, null=True, related_name="members")
    name = models.TextField(default="")
    email = models.EmailField(db_index=True)
    role = models.TextField(choices=Role)
    active = models.BooleanField(default=True)
    # A device whose cursor is earlier than this receives a snapshot.
    snapshot_required_at = models.DateTimeField(null=True)

    class Meta(CompanyRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["company", "email"], name="member_unique_email")
        ]

    @property
    def permissions(self) -> list[Permission]:
        return ROLE_PERMISSIONS[self.role]

    def require_permission(self, *permissions: Permission) -> None:
        """Raises RoleDeniedError unless the role has at least one of permissions."""
        if set(permissions).isdisjoint(self.permissions):
            raise RoleDeniedError


class Warehouse(MasterRecord):
    pass


class Tombstone(CompanyRecord):
    """Tells devices to remove a deleted record from their cache."""

    record_type = models.TextField()
    record_id = models.UUIDField()


class StoredResponse(models.Model):
    """The response to a committed write, returned again when its client_id is repeated.

    For the refusal of an attempt, client_id is the id of that attempt.
    """

    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    client_id = models.UUIDField()
    status_code = models.PositiveSmallIntegerField()
    body = models.BinaryField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="response_unique_client_id")
        ]
