"""Rules shared by warehouses, products and contacts."""

from datetime import datetime

from django.db.models import ManyToOneRel

from panebook.companies.errors import RecordArchivedError
from panebook.companies.models import MasterRecord
from panebook.companies.records import delete_record, save_record
from panebook.companies.writes import WriteContext


def cap_updated_at(write_context: WriteContext, updated_at: datetime | None) -> datetime:
    """Limit a device's updated_at to the server's clock, which is also the default."""
    return min(updated_at or write_context.timestamp, write_context.timestamp)


def advance_updated_at(
    write_context: WriteContext, record: MasterRecord, updated_at: datetime | None
) -> bool:
    """Set record.updated_at for an edit. Return False if the stored record is newer."""
    edited_at = cap_updated_at(write_context, updated_at)
    if edited_at < record.updated_at:
        return False
    record.updated_at = edited_at
    return True


def check_not_archived(record: MasterRecord) -> None:
    if record.archived:
        raise RecordArchivedError(name=record.name)


def delete_or_archive_record(write_context: WriteContext, record: MasterRecord) -> bool:
    """Delete record and return True, or archive it if another row refers to it."""
    if not _is_referenced(record):
        delete_record(write_context, record)
        return True
    record.archived = True
    record.updated_at = write_context.timestamp
    save_record(write_context, record)
    return False


def _is_referenced(record: MasterRecord) -> bool:
    return any(
        relation.field.model._default_manager.filter(**{relation.field.name: record}).exists()
        for relation in record._meta.get_fields(include_hidden=True)
        if isinstance(relation, ManyToOneRel)
    )
