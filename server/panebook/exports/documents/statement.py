from django.utils.text import Truncator
from django.utils.translation import gettext as _
from django.utils.translation import pgettext
from reportlab.platypus import Flowable

from panebook.companies.models import Member
from panebook.contacts.models import Contact
from panebook.exports.documents import sections
from panebook.exports.documents.formats import (
    format_amount,
    format_date,
    format_preset,
    join_details,
)
from panebook.exports.documents.sections import SummaryRow
from panebook.exports.files import ExportFile
from panebook.exports.pdf.page import render_document
from panebook.exports.pdf.table import TableRow, build_table
from panebook.finance.models import PaymentMethod
from panebook.orders.models import ADJUSTMENT_EVENT_TYPES
from panebook.reports.figures import Row
from panebook.reports.periods import DateRange
from panebook.reports.statement.selectors import BILLING_ROW_TYPES, Statement, get_statement

MAX_REASON_LENGTH = 120


def build_statement_pdf(member: Member, *, contact: Contact, date_range: DateRange) -> ExportFile:
    company = member.company
    statement = get_statement(contact, date_range)
    title = _("Statement")
    period = " – ".join(map(format_date, date_range))
    details = {_("Date"): format_date(company.get_today()), _("Currency"): company.currency}
    summary_rows = [
        SummaryRow(_("Closing balance"), statement["closing_balance"], is_total=True),
        SummaryRow(_("For goods delivered"), statement["delivered_balance"]),
        SummaryRow(_("Not yet delivered"), statement["undelivered_balance"]),
    ]
    flowables = [
        sections.build_letterhead(company, title, period),
        sections.build_contact_card(contact.get_kind_display(), contact, details),
        _build_rows_table(statement, date_range),
        sections.build_summary(summary_rows, company.currency),
        sections.build_signature_lines(_("Issued by"), _("Confirmed by")),
    ]
    return render_document(title, contact.name, str(date_range), flowables=flowables)


def _build_rows_table(statement: Statement, date_range: DateRange) -> Flowable:
    headers = [_("Billed"), pgettext("statement column", "Settled"), _("Balance")]
    opening_row = TableRow(
        format_date(date_range.start_date),
        pgettext("statement row", "Opening balance"),
        ["", "", format_amount(statement["opening_balance"])],
    )
    totals = [statement["billed_amount"], statement["settled_amount"], statement["closing_balance"]]
    return build_table(
        TableRow(_("Date"), _("Description"), headers),
        [opening_row, *map(_build_row, statement["rows"])],
        TableRow("", _("Total"), list(map(format_amount, totals))),
    )


def _build_row(row: Row) -> TableRow:
    details = [format_preset(PaymentMethod, row["method"])]
    details += map(_describe_delivery, row["deliveries"])
    # The contact needs the reason for a correction, but not the staff's notes on a payment.
    if row["type"] in ADJUSTMENT_EVENT_TYPES and row["note"]:
        details.append(Truncator(row["note"]).chars(MAX_REASON_LENGTH))
    if row["type"] in BILLING_ROW_TYPES:
        changes = [format_amount(row["amount"]), ""]
    else:
        changes = ["", format_amount(-row["amount"]) if row["amount"] else ""]
    return TableRow(
        format_date(row["date"]),
        join_details(row["label"], row["order_number"]),
        [*changes, format_amount(row["balance"])],
        details,
    )


def _describe_delivery(delivery: Row) -> str:
    return join_details(
        _("Delivered %(date)s") % {"date": format_date(delivery["date"])},
        delivery["number"],
        format_amount(delivery["amount"]),
    )
