from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError


class InsufficientStockError(PanebookError):
    code = "insufficient_stock"
    message_template = _("Only %(available_qty)s in stock")


class StaleStockCountError(PanebookError):
    code = "stock_count_stale"
    message_template = _("Stock has moved since you counted. Review the changed products.")


class SameWarehouseError(InvalidInputError):
    field_name = "to_warehouse_id"
    message_template = _("Choose two different warehouses.")


class AlreadyReversedError(PanebookError):
    code = "already_reversed"
    message_template = _("This has already been reversed.")


class IrreversibleMovementError(PanebookError):
    code = "not_reversible"
    message_template = _("Only a scan or a breakage can be reversed here.")


class NoStockToRevalueError(PanebookError):
    code = "no_stock"
    message_template = _("There is no stock of %(name)s in this warehouse to set a cost for.")


class ConversionUnitError(InvalidInputError):
    message_template = _("Sheets can only be opened into a product that is stocked in m².")


class ConversionQtyError(InvalidInputError):
    field_name = "qty"
    message_template = _("Enter a whole number of sheets.")
