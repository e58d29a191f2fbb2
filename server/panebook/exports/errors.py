from django.utils.translation import gettext_lazy as _

from panebook.common.errors import PanebookError, ServerBusyError


class ExportUnavailableError(ServerBusyError):
    code = "export_unavailable"
    message_template = _("Files cannot be created right now. Try again in a moment.")


class ExportNotReadyError(PanebookError):
    code = "export_not_ready"
    message_template = _("This file is not ready.")
