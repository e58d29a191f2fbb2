from dataclasses import dataclass

from django.utils.translation import gettext_lazy as _

from panebook.common.errors import PanebookError, ServerBusyError


@dataclass(frozen=True)
class RowError:
    """An entry of the review. Without row_number, it concerns the whole file."""

    row_number: int | None
    column_key: str | None
    message: str


class FileError(Exception):
    """The file cannot be read as a table. The argument is the translated message."""


class CellError(Exception):
    """A value cannot be imported. column_key defaults to the column that is being parsed."""

    def __init__(self, message: str, column_key: str | None = None) -> None:
        super().__init__(message)
        self.column_key = column_key


class ImportUnavailableError(ServerBusyError):
    code = "import_unavailable"
    message_template = _("Files cannot be imported right now. Try again in a moment.")


class ImportNotFoundError(PanebookError):
    status_code = 404
    code = "not_found"
    message_template = _("This import has expired. Choose the file again.")


class ImportNotReadyError(PanebookError):
    code = "import_not_ready"
    message_template = _("This file has errors or is still being checked.")


class ImportStaleError(PanebookError):
    code = "import_stale"
    message_template = _(
        "Your records changed after this file was checked, so nothing was imported."
        " Review it again."
    )
