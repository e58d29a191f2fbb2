from django.utils.translation import gettext as _

from panebook.companies.models import Member
from panebook.exports.documents import sections
from panebook.exports.documents.formats import format_date
from panebook.exports.documents.lines import DocumentLine, build_lines_table, can_view_line_prices
from panebook.exports.documents.sections import SummaryRow
from panebook.exports.files import ExportFile
from panebook.exports.pdf.page import render_document
from panebook.orders.models import BILLED_STATUSES, Order, OrderKind, OrderStatus
from panebook.orders.selectors import get_order_lines


def build_order_pdf(member: Member, *, order: Order) -> ExportFile:
    """A draft sale is a quotation. A role without prices gets the quantities alone."""
    company = member.company
    shows_prices = can_view_line_prices(member)
    title, status = _get_title_and_status(order)
    lines = [
        DocumentLine(line, line.qty, line.piece_count, line.amount)
        for line in get_order_lines(order)
    ]
    details = {
        _("Date"): format_date(order.date),
        _("Warehouse"): order.warehouse.name,
        _("Handled by"): order.member.name,
    }
    flowables = [
        sections.build_letterhead(company, title, order.number, status),
        sections.build_contact_card(order.contact.get_kind_display(), order.contact, details),
        build_lines_table(lines, shows_prices=shows_prices),
    ]
    if shows_prices:
        flowables.append(sections.build_summary(_list_summary_rows(order), company.currency))
    flowables += sections.build_notes(order.note)
    flowables.append(sections.build_signature_lines(_("Issued by"), _("Confirmed by")))
    return render_document(title, order.number, flowables=flowables)


def _get_title_and_status(order: Order) -> tuple[str, str]:
    """The status is empty unless the reader must know that the order is not binding."""
    is_sale = order.kind == OrderKind.SALE
    if is_sale and order.status == OrderStatus.DRAFT:
        return _("Quotation"), ""
    title = _("Sales order") if is_sale else _("Purchase order")
    return title, "" if order.status in BILLED_STATUSES else order.get_status_display()


def _list_summary_rows(order: Order) -> list[SummaryRow]:
    rows = []
    if order.adjustment_amount:
        rows.append(SummaryRow(_("Ordered"), order.total))
        rows.append(SummaryRow(_("Returns and corrections"), order.adjustment_amount))
    rows.append(SummaryRow(_("Total"), order.total + order.adjustment_amount, is_total=True))
    if order.paid:
        rows.append(SummaryRow(_("Paid"), -order.paid))
    if order.discount_amount:
        rows.append(SummaryRow(_("Round-off"), -order.discount_amount))
    if order.paid or order.discount_amount:
        rows.append(SummaryRow(_("Outstanding"), order.outstanding_amount))
    return rows
