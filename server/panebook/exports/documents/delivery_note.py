from django.utils.translation import gettext as _

from panebook.companies.models import Member
from panebook.exports.documents import sections
from panebook.exports.documents.formats import format_date
from panebook.exports.documents.lines import DocumentLine, build_lines_table, can_view_line_prices
from panebook.exports.files import ExportFile
from panebook.exports.pdf.page import render_document
from panebook.orders.models import OrderEvent
from panebook.reports.statement.deliveries import list_deliveries


def build_delivery_note_pdf(
    member: Member, *, shipment: OrderEvent, hides_prices: bool
) -> ExportFile:
    """Prices appear only if the customer's setting and member's role allow them."""
    company, order = member.company, shipment.order
    shows_prices = (
        order.contact.shows_prices_on_delivery_note
        and can_view_line_prices(member)
        and not hides_prices
    )
    title = _("Delivery note")
    number = next(item.number for item in list_deliveries([order]) if item.id == shipment.id)
    status = _("Delivery reversed") if shipment.is_reversed else ""
    lines = [
        DocumentLine(item.line, item.qty, item.piece_count, item.delivered_amount)
        for item in shipment.lines.select_related("line__product").order_by("line__index")
    ]
    details = {
        _("Date"): format_date(shipment.date),
        _("Order"): order.number,
        _("Warehouse"): (shipment.warehouse or order.warehouse).name,
        _("Handled by"): shipment.member.name,
    }
    flowables = [
        sections.build_letterhead(company, title, number, status),
        sections.build_contact_card(_("Deliver to"), order.contact, details),
        build_lines_table(lines, shows_prices=shows_prices),
    ]
    if shows_prices:
        total = sections.SummaryRow(_("Total"), shipment.delivered_amount, is_total=True)
        flowables.append(sections.build_summary([total], company.currency))
    flowables += sections.build_notes(order.note, shipment.note)
    flowables.append(sections.build_signature_lines(_("Shipped by"), _("Driver"), _("Received by")))
    return render_document(title, number, flowables=flowables)
