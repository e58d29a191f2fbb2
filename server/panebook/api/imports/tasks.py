"""The parsing job. It is in the API package because it validates rows with serializers."""

import logging

from celery import shared_task
from kombu.exceptions import OperationalError

from panebook.api.imports.validation import build_value_validator
from panebook.imports.errors import ImportUnavailableError
from panebook.imports.models import ImportJob, ImportStatus
from panebook.imports.services import delete_expired_imports, delete_import, parse_import

logger = logging.getLogger(__name__)

TIME_LIMIT_SECONDS = 120


@shared_task(soft_time_limit=TIME_LIMIT_SECONDS)
def run_import(import_id: str) -> None:
    """Parse the file of import_id, then delete expired imports, which saves a scheduler process."""
    unparsed_jobs = ImportJob.objects.filter(id=import_id, status=ImportStatus.PROCESSING)
    # A message can be delivered twice, or after its import expired.
    if job := unparsed_jobs.select_related("member__company").first():
        parse_import(job, build_value_validator(job.type))
    delete_expired_imports()


def enqueue_import(job: ImportJob) -> None:
    """Raises ImportUnavailableError, and frees job.client_id, if the broker is unreachable."""
    try:
        run_import.delay(str(job.id))
    except OperationalError as error:
        logger.warning("Enqueueing import %s failed: %r", job.id, error)
        delete_import(job)
        raise ImportUnavailableError from error
