"""The table of glass on an order or a delivery note."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.utils.translation import gettext as _
from reportlab.platypus import Flowable

from panebook.common.decimals import ZERO, prorate_amount, sum_decimals
from panebook.companies.models import Member
from panebook.companies.visibility import get_hidden_field_names
from panebook.exports.documents import formats
from panebook.exports.pdf.table import TableRow, build_table
from panebook.orders.models import OrderLine
from panebook.orders.pricing import calculate_edge_length
from panebook.products.area import get_sheet_area, has_size, is_whole_sheets
from panebook.products.models import GlassType, Unit

KG_PER_M2_PER_MM = Decimal("2.5")


@dataclass(frozen=True)
class DocumentLine:
    """An order line, or the part of it that one shipment carries. An unknown figure is zero."""

    order_line: OrderLine
    qty: Decimal
    cut_piece_count: int | None
    amount: Decimal

    @property
    def piece_count(self) -> Decimal:
        """The cut pieces or whole sheets."""
        product = self.order_line.product
        if self.cut_piece_count:
            return Decimal(self.cut_piece_count)
        if is_whole_sheets(product, self.qty):
            return Decimal(round(self.qty / get_sheet_area(product)))
        return self.qty if product.unit == Unit.SHEET else ZERO

    @property
    def area_m2(self) -> Decimal:
        order_line, product = self.order_line, self.order_line.product
        if product.unit == Unit.M2:
            return self.qty
        if order_line.price_unit == Unit.M2:
            # The area must explain the amount, also after the product's size is edited.
            return order_line.billed_qty * self.qty / order_line.qty
        return self.qty * get_sheet_area(product) if has_size(product) else ZERO

    @property
    def weight_kg(self) -> Decimal:
        return self.area_m2 * self.order_line.product.thickness_mm * KG_PER_M2_PER_MM


def can_view_line_prices(member: Member) -> bool:
    return "amount" not in get_hidden_field_names(OrderLine, member.permissions)


def build_lines_table(lines: Sequence[DocumentLine], *, shows_prices: bool) -> Flowable:
    headers = [_("Size (mm)"), _("Pieces"), _("Area (m²)"), _("Weight (kg)")]
    totals = ["", *_format_measures(lines)]
    if shows_prices:
        headers += [_("Unit price"), _("Amount")]
        totals += ["", formats.format_amount(sum_decimals(line.amount for line in lines))]
    return build_table(
        TableRow("#", _("Product"), headers),
        [_build_row(number, line, shows_prices) for number, line in enumerate(lines, start=1)],
        TableRow("", _("Total"), totals),
    )


def _build_row(number: int, line: DocumentLine, shows_prices: bool) -> TableRow:
    order_line, product = line.order_line, line.order_line.product
    sized_record = order_line if line.cut_piece_count else product
    size = formats.format_size(sized_record.width_mm, sized_record.height_mm)
    figures = [size if size and line.piece_count else formats.EMPTY_VALUE]
    figures += _format_measures([line])
    details = [
        formats.join_details(
            formats.format_thickness(product.thickness_mm),
            formats.format_preset(GlassType, product.glass_type),
            product.sku,
        )
    ]
    if shows_prices:
        price_unit = Unit(order_line.price_unit).label
        unit_price = f"{formats.format_amount(order_line.unit_price)}/{price_unit}"
        figures += [unit_price, formats.format_amount(line.amount)]
        details += _describe_charges(line)
    return TableRow(str(number), product.name, figures, [*details, order_line.note or ""])


def _format_measures(lines: Sequence[DocumentLine]) -> list[str]:
    return [
        formats.format_number(sum_decimals(line.piece_count for line in lines)),
        formats.format_area(sum_decimals(line.area_m2 for line in lines)),
        formats.format_weight(sum_decimals(line.weight_kg for line in lines)),
    ]


def _describe_charges(line: DocumentLine) -> list[str]:
    """Return what makes line.amount more than its quantity times its unit price."""
    order_line = line.order_line
    charges = []
    if line.cut_piece_count and order_line.billed_qty > order_line.qty:
        min_area = order_line.min_billable_area_m2
        values = {
            "area": formats.format_area(min_area * line.cut_piece_count),
            "min_area": formats.format_number(min_area),
        }
        charges.append(_("Billed as %(area)s m² (min. %(min_area)s m² each)") % values)
    if line.cut_piece_count and order_line.edging_price_per_m:
        length_m = calculate_edge_length(order_line, line.cut_piece_count)
        values = {
            "length": formats.format_number(length_m),
            "price": formats.format_amount(order_line.edging_price_per_m),
        }
        charges.append(_("Edging %(length)s m × %(price)s") % values)
    if order_line.extra_amount:
        amount = prorate_amount(order_line.extra_amount, line.qty, order_line.qty)
        charges.append(_("Extra charge %(amount)s") % {"amount": formats.format_amount(amount)})
    return charges
