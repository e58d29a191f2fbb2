from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError


class MemberDeactivatedError(PanebookError):
    status_code = 401
    code = "member_deactivated"
    message_template = _("Your access to this company has been deactivated.")


class NoCompanyError(PanebookError):
    status_code = 403
    code = "no_company"
    message_template = _("Set up a company first.")


class AmbiguousCompanyError(InvalidInputError):
    code = "company_id_required"
    message_template = _("You belong to several companies. Send the X-Company-Id header.")


class CurrencyFixedError(PanebookError):
    code = "currency_fixed"
    field_name = "currency"
    message_template = _("The currency cannot change, because amounts are already recorded in it.")


class DuplicateMemberError(PanebookError):
    code = "duplicate_member"
    field_name = "email"
    message_template = _("%(email)s is already in your team.")


class LastOwnerError(PanebookError):
    code = "last_owner"
    message_template = _("The company needs an owner. Make someone else an owner first.")


class DuplicateWarehouseNameError(PanebookError):
    code = "duplicate_warehouse_name"
    field_name = "name"
    message_template = _("Another warehouse already has this name.")


class LastWarehouseError(PanebookError):
    code = "last_warehouse"
    message_template = _("The last warehouse cannot be archived.")


class RecordHasStockError(PanebookError):
    code = "has_stock"
    message_template = _("%(name)s still has stock, so it cannot be archived.")


class RecordHasOpenOrdersError(PanebookError):
    code = "has_open_orders"
    message_template = _("%(name)s has open orders, so it cannot be archived.")


class RecordArchivedError(PanebookError):
    code = "archived"
    message_template = _("%(name)s is archived. Restore it first.")
