from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError, ServerBusyError


class ExportUnavailableError(ServerBusyError):
    code = "export_unavailable"
    message_template = _("Files cannot be created right now. Try again in a moment.")


class ExportNotReadyError(PanebookError):
    code = "export_not_ready"
    message_template = _("This file is not ready.")


class NotAShipmentError(InvalidInputError):
    field_name = "fulfillment_id"
    message_template = _("Only a shipment to a customer has a delivery note.")
