from django.utils.translation import gettext_lazy as _

from panebook.common.errors import PanebookError


class ContactHasBalanceError(PanebookError):
    code = "has_balance"
    message_template = _("%(name)s has a balance of %(balance)s, so it cannot be archived.")


class OpeningCreditUsedError(PanebookError):
    code = "opening_credit_used"
    field_name = "opening_balance"
    message_template = _(
        "%(used_amount)s of this credit has been applied or refunded, so it cannot be removed."
    )


class OpeningBelowDiscountError(PanebookError):
    code = "opening_below_discount"
    field_name = "opening_balance"
    message_template = _(
        "%(discount_amount)s of the opening balance has been rounded off. Void that entry first."
    )
