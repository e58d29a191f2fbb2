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


class RateLimitedError(PanebookError):
    status_code = 429
    code = "rate_limited"
    message_template = _("Too many attempts. Try again in %(remaining_minutes)s min.")


class SignInUnavailableError(PanebookError):
    status_code = 503
    code = "sign_in_unavailable"
    message_template = _("Signing in is not available right now. Try again in a few minutes.")


class MailUnavailableError(PanebookError):
    status_code = 503
    code = "mail_unavailable"
    message_template = _("Email cannot be sent right now. Try again in a few minutes.")
