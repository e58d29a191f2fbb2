"""An import is uploaded, parsed once by a job, reviewed any number of times, and committed."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db.models import QuerySet
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from panebook.common.transactions import open_read_transaction, open_write_transaction
from panebook.companies.master_records import check_not_archived
from panebook.companies.models import Member, Warehouse
from panebook.companies.records import assign_fields, insert_records, upsert_records
from panebook.companies.selectors import get_company_records, get_record
from panebook.companies.writes import WriteContext
from panebook.contacts.models import ContactKind
from panebook.imports import errors
from panebook.imports.models import ImportJob, ImportStatus, ImportType
from panebook.imports.planning.contacts import plan_contacts
from panebook.imports.planning.plan import Plan
from panebook.imports.planning.products import plan_products
from panebook.imports.reading.rows import Row, ValueValidator, decode_rows, encode_rows, parse_rows
from panebook.imports.reading.table import read_table
from panebook.imports.review import list_overwrite_keys, summarize_plan, summarize_table
from panebook.stock.ledger import post_movements

logger = logging.getLogger(__name__)

IMPORT_LIFETIME = timedelta(hours=24)


def create_import(
    member: Member,
    *,
    client_id: UUID,
    type: str,
    file: UploadedFile,
    warehouse_id: UUID | None = None,
) -> tuple[ImportJob, bool]:
    """Store file. Returns the job, and False if an earlier request with client_id created it."""
    return ImportJob.objects.get_or_create(
        member=member,
        client_id=client_id,
        defaults={
            "type": type,
            "language": str(translation.get_language()),
            "file": file,
            "file_name": str(file.name),
            "warehouse_id": _get_warehouse(member, warehouse_id).id,
        },
    )


def get_import(member: Member, import_id: UUID) -> ImportJob:
    return _get_job(ImportJob.objects.defer("encoded_rows"), member, import_id)


def parse_import(job: ImportJob, validate_value: ValueValidator) -> None:
    """Parse job.file and store its first review, in job.language."""
    with translation.override(job.language):
        try:
            rows = _parse_file(job, validate_value)
            with open_read_transaction():
                plan = _build_plan(job, rows)
            job.encoded_rows = encode_rows(rows)
        except errors.FileError as error:
            plan = Plan(errors=[errors.RowError(None, None, str(error))])
        except Exception:
            # The app polls until the status changes, so any failure must be recorded.
            logger.exception("Import %s of type %s failed", job.id, job.type)
            message = _("The file could not be checked. Try again.")
            plan = Plan(errors=[errors.RowError(None, None, message)])
        _save_review(job, plan)


def review_import(
    member: Member, import_id: UUID, *, price_units: dict[str, str] | None = None, **options: Any
) -> ImportJob:
    """Change the options of an import, and check its rows against the current records."""
    with open_write_transaction():
        job = _lock_job(member, import_id)
        if job.status == ImportStatus.COMPLETED:
            return job
        if "warehouse_id" in options:
            _get_warehouse(member, options["warehouse_id"])
        assign_fields(job, options)
        job.price_units |= price_units or {}
        _save_review(job, _build_plan(job, _load_rows(job)))
        return job


def commit_import(write_context: WriteContext, import_id: UUID) -> ImportJob:
    """Save every row, or none if one would now fail or replace a value that was not reviewed."""
    job = _lock_job(write_context.member, import_id)
    if job.status == ImportStatus.COMPLETED:
        return job
    if job.status != ImportStatus.READY:
        raise errors.ImportNotReadyError
    plan = _build_plan(job, _load_rows(job))
    if plan.errors or set(list_overwrite_keys(plan)) - set(job.plan_summary["overwrite_keys"]):
        raise errors.ImportStaleError
    _save_plan(write_context, plan)
    job.status = ImportStatus.COMPLETED
    job.plan_summary = summarize_plan(plan)
    job.encoded_rows = None
    job.save()
    return job


def delete_import(job: ImportJob) -> None:
    job.file.delete(save=False)
    job.delete()


def delete_expired_imports() -> None:
    expired_jobs = ImportJob.objects.filter(created_at__lte=timezone.now() - IMPORT_LIFETIME)
    for job in expired_jobs.only("file"):
        delete_import(job)


def _get_job(jobs: QuerySet[ImportJob], member: Member, import_id: UUID) -> ImportJob:
    job = jobs.filter(
        id=import_id, member=member, created_at__gt=timezone.now() - IMPORT_LIFETIME
    ).first()
    if job is None:
        raise errors.ImportNotFoundError
    job.member = member
    return job


def _lock_job(member: Member, import_id: UUID) -> ImportJob:
    return _get_job(ImportJob.objects.select_for_update(), member, import_id)


def _get_warehouse(member: Member, warehouse_id: UUID | None) -> Warehouse:
    """The default is the company's oldest active warehouse."""
    if warehouse_id is None:
        return get_company_records(Warehouse, member).filter(archived=False).earliest("created_at")
    warehouse = get_record(Warehouse, member, warehouse_id)
    check_not_archived(warehouse)
    return warehouse


def _parse_file(job: ImportJob, validate_value: ValueValidator) -> list[Row]:
    with job.file.open() as file:
        table = read_table(file.read(), job.type)
    # Saved now, so that the app can show the row count while the rows are checked.
    job.table_summary = summarize_table(table)
    job.save(update_fields=["table_summary"])
    return parse_rows(table, job.member.company.currency, validate_value)


def _load_rows(job: ImportJob) -> list[Row]:
    if job.encoded_rows is None:
        raise errors.ImportNotReadyError
    return decode_rows(bytes(job.encoded_rows))


def _build_plan(job: ImportJob, rows: Sequence[Row]) -> Plan:
    if job.type == ImportType.PRODUCTS:
        return plan_products(job, rows)
    kind = ContactKind.CUSTOMER if job.type == ImportType.CUSTOMERS else ContactKind.SUPPLIER
    return plan_contacts(job.member, kind, rows)


def _save_review(job: ImportJob, plan: Plan) -> None:
    job.status = ImportStatus.FAILED if plan.errors else ImportStatus.READY
    job.plan_summary = summarize_plan(plan)
    job.save()


def _save_plan(write_context: WriteContext, plan: Plan) -> None:
    new_records = [row.record for row in plan.rows if row.is_new]
    changed_records = [row.record for row in plan.rows if row.replaced_values]
    for record in new_records + changed_records:
        record.updated_at = write_context.timestamp
    insert_records(write_context, new_records)
    upsert_records(write_context, changed_records)
    post_movements(write_context, [row.opening_stock for row in plan.rows if row.opening_stock])
