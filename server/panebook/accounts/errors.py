from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError


class InvalidTokenError(PanebookError):
    status_code = 401
    code = "invalid_token"
    message_template = _("You have been signed out. Sign in again.")


class WrongCodeError(InvalidInputError):
    code = "wrong_code"
    field_name = "code"
    message_template = _("That code is wrong or has expired.")


class EmailLockedError(PanebookError):
    status_code = 429
    code = "email_locked"
    message_template = _("Too many wrong codes. Try again in %(remaining_minutes)s min.")
