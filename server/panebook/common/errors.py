from decimal import Decimal
from typing import TYPE_CHECKING, Any

from django.utils.translation import gettext_lazy as _

from panebook.common.decimals import format_qty, round_money, round_qty

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


class PanebookError(Exception):
    """A refused request.

    The keyword arguments fill message_template and become the response's details. A Decimal whose
    name ends in "qty" is a quantity; any other Decimal is money. field_name is the input field at
    fault, if there is one.
    """

    status_code = 409
    code: str
    message_template: "StrOrPromise"
    field_name: str | None = None

    def __init__(self, *, field_name: str | None = None, **details: Any) -> None:
        super().__init__(self.code)
        self.field_name = field_name or self.field_name
        self.details = {name: _round_detail(name, value) for name, value in details.items()}

    @property
    def message(self) -> str:
        values = {name: _format_detail(name, value) for name, value in self.details.items()}
        return str(self.message_template) % values


def _round_detail(name: str, value: Any) -> Any:
    if not isinstance(value, Decimal):
        return value
    return round_qty(value) if name.endswith("qty") else round_money(value)


def _format_detail(name: str, value: Any) -> str:
    if name.endswith("qty"):
        return format_qty(value)
    return f"{value:,}" if isinstance(value, int) else str(value)


class InvalidInputError(PanebookError):
    status_code = 400
    code = "invalid_input"
    message_template = _("The request is not valid.")


class QtyLimitError(InvalidInputError):
    message_template = _("A quantity must stay below %(limit)s.")


class AmountLimitError(InvalidInputError):
    message_template = _("An amount must stay below %(limit)s.")


class RoleDeniedError(PanebookError):
    status_code = 403
    code = "permission_denied"
    message_template = _("Your role does not allow this.")


class RecordNotFoundError(PanebookError):
    status_code = 404
    code = "not_found"
    message_template = _("This record does not exist. It may have been deleted.")


class DuplicateIdError(PanebookError):
    code = "duplicate_id"
    message_template = _("This record has already been saved.")


class BodyTooLargeError(PanebookError):
    status_code = 413
    code = "too_large"
    message_template = _("This is larger than the limit of %(limit_mb)s MB.")


class ServerBusyError(PanebookError):
    status_code = 503
    code = "busy"
    message_template = _("The server is busy. Try again in a moment.")
