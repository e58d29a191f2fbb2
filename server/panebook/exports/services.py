import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile, File
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from panebook.common.errors import PanebookError, RecordNotFoundError, RoleDeniedError
from panebook.common.transactions import open_read_transaction
from panebook.companies.models import Member
from panebook.exports.files import ExportFile
from panebook.exports.models import Export, ExportStatus

logger = logging.getLogger(__name__)

EXPORT_LIFETIME = timedelta(hours=1)


def get_export(member: Member, export_id: UUID) -> Export:
    """Return an unexpired export. Raises RoleDeniedError unless member requested it."""
    try:
        export = Export.objects.get(
            id=export_id,
            member__company=member.company,
            created_at__gt=timezone.now() - EXPORT_LIFETIME,
        )
    except Export.DoesNotExist as error:
        raise RecordNotFoundError from error
    if export.member_id != member.id or export.role != member.role:
        raise RoleDeniedError
    return export


def complete_export(export: Export, build_file: Callable[[Export], ExportFile]) -> None:
    """Store the result of build_file, which runs in export.language on one database snapshot."""
    export.status = ExportStatus.FAILED
    with translation.override(export.language):
        try:
            with open_read_transaction():
                file = build_file(export)
            with _open_content(file) as content:
                export.file.save(str(export.id), content, save=False)
        except PanebookError as error:
            export.error_message = error.message
        except Exception:
            # The app polls until the status changes, so any failure must be recorded.
            logger.exception("Export %s of type %s failed", export.id, export.type)
            export.error_message = _("The file could not be created. Try again.")
        else:
            export.status = ExportStatus.READY
            export.file_name = file.name
            export.mime_type = file.mime_type
    export.save()


def delete_expired_exports() -> None:
    for export in Export.objects.filter(created_at__lte=timezone.now() - EXPORT_LIFETIME):
        export.file.delete(save=False)
        export.delete()


def _open_content(file: ExportFile) -> "File[bytes]":
    return ContentFile(file.content) if isinstance(file.content, bytes) else File(file.content)
