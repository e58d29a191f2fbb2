from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError


class AmountRequiredError(InvalidInputError):
    field_name = "amount"
    message_template = _("Enter an amount above zero.")


class ContactRequiredError(InvalidInputError):
    field_name = "contact_id"
    message_template = _("Choose a customer or supplier.")


class InapplicableFieldError(InvalidInputError):
    message_template = _("This does not apply to this kind of entry.")


class OrderContactMismatchError(InvalidInputError):
    field_name = "contact_id"
    message_template = _("%(number)s belongs to another customer or supplier.")


class ExceedsOutstandingAmountError(PanebookError):
    code = "exceeds_outstanding_amount"
    field_name = "amount"
    message_template = _("Only %(outstanding_amount)s is outstanding.")


class ExceedsAvailableCreditError(PanebookError):
    code = "exceeds_available_credit"
    field_name = "amount"
    message_template = _("Only %(available_credit)s of credit is available.")


class DiscountLimitError(PanebookError):
    code = "exceeds_discount_limit"
    field_name = "discount_amount"
    message_template = _("You can round off up to %(limit)s per order. Ask the owner for more.")


class AlreadyVoidError(PanebookError):
    code = "already_void"
    message_template = _("This entry of %(amount)s is already void.")


class CreditRefundedError(PanebookError):
    code = "credit_refunded"
    message_template = _("%(refunded_amount)s of this has been refunded. Void the refund first.")
