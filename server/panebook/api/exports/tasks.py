"""The export job. It is in the API package because it parses parameters with serializers."""

import logging

import orjson
from celery import shared_task
from kombu.exceptions import OperationalError

from panebook.api.exports.types import EXPORT_TYPES
from panebook.common.errors import RoleDeniedError
from panebook.exports.errors import ExportUnavailableError
from panebook.exports.files import ExportFile
from panebook.exports.models import Export, ExportStatus
from panebook.exports.services import complete_export, delete_expired_exports

logger = logging.getLogger(__name__)

# The workbook of a company with a million movements can take half of this.
TIME_LIMIT_SECONDS = 30 * 60


@shared_task(soft_time_limit=TIME_LIMIT_SECONDS)
def run_export(export_id: str) -> None:
    """Write the file of export_id, then delete expired exports, which saves a scheduler process."""
    unfinished_exports = Export.objects.filter(id=export_id, status=ExportStatus.PROCESSING)
    # A message can be delivered twice, or after its export expired.
    if export := unfinished_exports.select_related("member__company").first():
        complete_export(export, _build_file)
    delete_expired_exports()


def enqueue_export(export: Export) -> None:
    """Raises ExportUnavailableError, and frees export.client_id, if the broker is unreachable."""
    try:
        run_export.delay(str(export.id))
    except OperationalError as error:
        logger.warning("Enqueueing export %s failed: %r", export.id, error)
        export.delete()
        raise ExportUnavailableError from error


def _build_file(export: Export) -> ExportFile:
    if export.member.role != export.role:
        raise RoleDeniedError
    export_type = EXPORT_TYPES[export.type]
    arguments = export_type.load_arguments(export.member, orjson.loads(export.parameters_json))
    return export_type.build_file(export.member, **arguments)
