from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError


class StatementTooLongError(InvalidInputError):
    code = "statement_too_long"
    field_name = "start_date"
    message_template = _("A statement holds up to %(limit)s entries. Choose a shorter period.")
