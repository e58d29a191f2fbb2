"""Saves and deletes company records, stamping each so that /sync reports it."""

from collections.abc import Mapping, Sequence
from typing import Any

from django.db import connection
from django.db.models import Model

from panebook.companies.models import CompanyRecord, Tombstone
from panebook.companies.writes import WriteContext

MIN_COPY_RECORD_COUNT = 100


def assign_fields(record: Model, values: Mapping[str, Any]) -> None:
    for field_name, value in values.items():
        setattr(record, field_name, value)


def save_record(write_context: WriteContext, record: CompanyRecord) -> None:
    _stamp_record(write_context, record)
    # A new record's id can come from the client, so it must never update an existing row.
    record.save(force_insert=record._state.adding)


def insert_records(write_context: WriteContext, records: Sequence[CompanyRecord]) -> None:
    """Insert records of one model in one query."""
    if not records:
        return
    for record in records:
        _stamp_record(write_context, record)
    if len(records) < MIN_COPY_RECORD_COUNT:
        type(records[0])._default_manager.bulk_create(records)
    else:
        _copy_records(records)


def upsert_records(write_context: WriteContext, records: Sequence[CompanyRecord]) -> None:
    """Insert or update records of one model in one query.

    A new record's id must be server-generated, because a matching id overwrites the stored row.
    """
    if all(record._state.adding for record in records):
        insert_records(write_context, records)
        return
    for record in records:
        _stamp_record(write_context, record)
    model = type(records[0])
    model._default_manager.bulk_create(
        records,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )


def delete_record(write_context: WriteContext, record: CompanyRecord) -> None:
    tombstone = Tombstone(record_type=type(record).__name__.lower(), record_id=record.id)
    save_record(write_context, tombstone)
    record.delete()


def _copy_records(records: Sequence[CompanyRecord]) -> None:
    """Insert records with COPY, which holds the company lock for far less time than bulk_create."""
    options = records[0]._meta
    columns = ", ".join(f'"{field.column}"' for field in options.fields)
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(f'COPY "{options.db_table}" ({columns}) FROM STDIN') as copy,
    ):
        for record in records:
            copy.write_row([getattr(record, field.attname) for field in options.fields])
            record._state.adding = False


def _stamp_record(write_context: WriteContext, record: CompanyRecord) -> None:
    if record._state.adding:
        record.company_id = write_context.company.id
        record.created_at = write_context.issue_created_at()
    record.sync_timestamp = write_context.timestamp
