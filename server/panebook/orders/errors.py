from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError


class InvalidOrderStatusError(PanebookError):
    code = "invalid_order_status"
    message_template = _("This is not possible for %(number)s, whose status is: %(status_label)s.")


class WrongContactKindError(InvalidInputError):
    field_name = "contact_id"
    message_template = _("Sales and receipts need a customer; purchases and payments, a supplier.")


class QtyRequiredError(InvalidInputError):
    message_template = _("Enter a quantity.")


class IncompleteCutSizeError(InvalidInputError):
    message_template = _("A cut size needs a width, a height and a number of pieces.")


class CutSizeUnitError(InvalidInputError):
    message_template = _("Cut sizes are for products that are stocked in m².")


class CutSizeTooSmallError(InvalidInputError):
    message_template = _("A piece must be at least 0.001 m². Sizes are in millimetres.")


class EdgingWithoutCutSizeError(InvalidInputError):
    message_template = _("Edging needs a cut size.")


class WholePiecesRequiredError(InvalidInputError):
    message_template = _("%(name)s is cut to size, so enter a whole number of pieces.")


class UnknownOrderLineError(InvalidInputError):
    message_template = _("This line is not on the order.")


class ExceedsRemainingQtyError(PanebookError):
    code = "exceeds_remaining_qty"
    message_template = _(
        "Only %(remaining_qty)s of %(name)s left on this order; you entered %(requested_qty)s."
    )


class ExceedsReturnableQtyError(PanebookError):
    code = "exceeds_returnable_qty"
    message_template = _(
        "Only %(remaining_qty)s of %(name)s can be returned; you entered %(requested_qty)s."
    )


class OrderPartlyFulfilledError(PanebookError):
    code = "order_partly_fulfilled"
    message_template = _("Part of %(number)s has been delivered. Close the order instead.")


class NothingFulfilledError(PanebookError):
    code = "nothing_fulfilled"
    message_template = _("Nothing on %(number)s has been delivered. Cancel the order instead.")


class FulfillmentHasReturnError(PanebookError):
    code = "fulfillment_has_return"
    message_template = _(
        "%(returned_qty)s of %(name)s came back after this delivery, so it cannot be reversed."
    )


class AdjustmentExceedsOrderError(PanebookError):
    code = "exceeds_order_amount"
    field_name = "amount"
    message_template = _("The order comes to %(net_amount)s, so it cannot be lowered by more.")
