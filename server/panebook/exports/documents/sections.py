"""The sections that orders, delivery notes and statements share."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any, NamedTuple

from django.utils.translation import gettext as _
from reportlab.platypus import Flowable, HRFlowable, KeepTogether, Spacer, Table

from panebook.companies.models import Company
from panebook.contacts.models import Contact
from panebook.exports.documents.formats import format_chinese_capitals, format_money, join_details
from panebook.exports.pdf import theme
from panebook.exports.pdf.font_stacks import measure_text
from panebook.exports.pdf.text import Text

SIDE_WIDTH = 210
MAIN_WIDTH = theme.CONTENT_WIDTH - SIDE_WIDTH
DETAIL_LABEL_WIDTH = 62
SUMMARY_LABEL_WIDTH = 124
SIGNATURE_HEIGHT = 36


class SummaryRow(NamedTuple):
    label: str
    amount: Decimal
    # The one row that is highlighted, and is repeated in Chinese capitals.
    is_total: bool = False


def build_letterhead(company: Company, title: str, reference: str, status: str = "") -> Table:
    company_cell = [
        Spacer(0, theme.TITLE.size - theme.HEADING.size),
        Text(company.name, theme.HEADING),
        Text(join_details(company.address, company.phone), theme.SECONDARY),
    ]
    title_cell = [
        Text(title, theme.TITLE, is_right_aligned=True),
        Text(reference, theme.BODY_BOLD, is_right_aligned=True),
        Text(status, theme.STATUS, is_right_aligned=True),
    ]
    return _build_grid([[company_cell, title_cell]], [MAIN_WIDTH, SIDE_WIDTH])


def build_contact_card(label: str, contact: Contact, details: Mapping[str, str]) -> Table:
    """Return contact beside the non-empty details, such as the document's date."""
    contact_cell = [
        Text(label, theme.SECONDARY),
        Text(contact.name, theme.SUBHEADING),
        Text(join_details(contact.person, contact.phone)),
        Text(contact.address or ""),
    ]
    details_grid = _build_grid(
        [
            [Text(name, theme.SECONDARY), Text(value, theme.BODY_BOLD)]
            for name, value in details.items()
            if value
        ],
        [DETAIL_LABEL_WIDTH, SIDE_WIDTH - DETAIL_LABEL_WIDTH - 2 * theme.CARD_PADDING],
    )
    card = _build_grid(
        [[contact_cell, [details_grid]]],
        [MAIN_WIDTH, SIDE_WIDTH],
        padding=theme.CARD_PADDING,
        cornerRadii=[theme.CORNER_RADIUS] * 4,
        spaceBefore=theme.SECTION_GAP,
        spaceAfter=theme.SECTION_GAP,
    )
    card.setStyle([("BACKGROUND", (0, 0), (-1, -1), theme.TINT_COLOR)])
    return card


def build_summary(rows: Sequence[SummaryRow], currency: str) -> Flowable:
    total = next(row for row in rows if row.is_total)
    padding = theme.CARD_PADDING / 2
    amount_width = 3 * padding + max(
        measure_text(format_money(row.amount, currency), theme.HEADING) for row in rows
    )
    amounts_table = Table(
        [_build_summary_cells(row, currency) for row in rows],
        colWidths=[SUMMARY_LABEL_WIDTH, amount_width],
    )
    total_cells = (0, rows.index(total)), (-1, rows.index(total))
    amounts_table.setStyle(
        [
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("BACKGROUND", *total_cells, theme.TINT_COLOR),
            ("TOPPADDING", *total_cells, padding),
            ("BOTTOMPADDING", *total_cells, padding),
        ]
    )
    capitals_cell = _build_capitals(total.amount) if currency == "CNY" else []
    table_width = SUMMARY_LABEL_WIDTH + amount_width
    widths = [theme.CONTENT_WIDTH - theme.SECTION_GAP - table_width, theme.SECTION_GAP, table_width]
    return KeepTogether(
        [Spacer(0, theme.CARD_PADDING), _build_grid([[capitals_cell, [], [amounts_table]]], widths)]
    )


def build_notes(*notes: str | None) -> list[Flowable]:
    paragraphs = [Text(line) for note in notes if note for line in note.splitlines()]
    if not paragraphs:
        return []
    return [Spacer(0, theme.SECTION_GAP), Text(_("Note"), theme.SECONDARY), *paragraphs]


def build_signature_lines(*labels: str) -> Flowable:
    """Return a line to sign for each of labels, and one for the date."""
    cells = [_build_signature_line(label, width="88%") for label in labels]
    cells.append(_build_signature_line(_("Date"), width="100%"))
    grid = _build_grid([cells], [theme.CONTENT_WIDTH / len(cells)] * len(cells))
    return KeepTogether([Spacer(0, theme.SECTION_GAP + SIGNATURE_HEIGHT), grid])


def _build_signature_line(label: str, width: str) -> list[Flowable]:
    return [
        HRFlowable(width, thickness=0.6, color=theme.SECONDARY_COLOR, spaceAfter=4, hAlign="LEFT"),
        Text(label, theme.SECONDARY),
    ]


def _build_summary_cells(row: SummaryRow, currency: str) -> list[Flowable]:
    amount_style = theme.HEADING if row.is_total else theme.BODY_BOLD
    return [
        Text(row.label, theme.BODY_BOLD if row.is_total else theme.SECONDARY),
        Text(format_money(row.amount, currency), amount_style, is_right_aligned=True),
    ]


def _build_capitals(amount: Decimal) -> list[Flowable]:
    return [
        Text(_("Amount in Chinese capitals"), theme.SECONDARY),
        Text(format_chinese_capitals(amount), theme.SUBHEADING),
    ]


def _build_grid(
    rows: Sequence[list[Any]], widths: Sequence[float], padding: float = 0, **options: Any
) -> Table:
    """Return a borderless table that places cells side by side."""
    sides = ["LEFT", "RIGHT", "TOP", "BOTTOM"]
    style: list[Any] = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        *((f"{side}PADDING", (0, 0), (-1, -1), padding) for side in sides),
    ]
    return Table(rows, colWidths=widths, style=style, splitInRow=1, **options)
