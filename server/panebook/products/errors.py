from django.utils.translation import gettext_lazy as _

from panebook.common.errors import InvalidInputError, PanebookError


class DuplicateSkuError(PanebookError):
    code = "duplicate_sku"
    field_name = "sku"
    message_template = _("%(name)s already has this SKU.")


class DuplicateBarcodeError(PanebookError):
    code = "duplicate_barcode"
    field_name = "barcode"
    message_template = _("%(name)s already has this barcode.")


class UnitFixedError(PanebookError):
    code = "unit_fixed"
    field_name = "unit"
    message_template = _("The unit cannot change once the product has orders or stock movements.")


class SizeRequiredError(InvalidInputError):
    message_template = _("%(name)s needs a width and a height to work out its area.")


class SheetPriceUnitError(InvalidInputError):
    message_template = _("%(name)s is stocked in m², so it is priced per m².")
