"""Product labels, in plain black for thermal printers."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from django.utils.text import Truncator
from django.utils.translation import gettext as _
from reportlab.lib import colors
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepInFrame

from panebook.companies.models import Member
from panebook.exports.documents.formats import format_size, format_thickness
from panebook.exports.files import ExportFile, build_file_name
from panebook.exports.pdf.page import PDF_MIME_TYPE
from panebook.exports.pdf.qr_code import draw_qr_code
from panebook.exports.pdf.text import Text
from panebook.exports.pdf.theme import BORDER_COLOR, TextStyle
from panebook.products.models import Product

# Also the QR code's quiet zone.
PADDING = 3 * mm
QR_CODE_SIZE = 19 * mm
# Longer text would shrink below a legible size.
MAX_TEXT_LENGTH = 60

NAME_STYLE = TextStyle(13, 16, colors.black, is_bold=True)
THICKNESS_STYLE = TextStyle(17, 22, colors.black, is_bold=True)
SIZE_STYLE = TextStyle(12, 17, colors.black, is_bold=True)
SKU_STYLE = TextStyle(7.5, 8.5, colors.black)


@dataclass(frozen=True)
class LabelFormat:
    """A grid of labels that is centred on its page."""

    page_size: tuple[float, float]
    width: float
    height: float
    column_count: int = 1
    row_count: int = 1
    column_gap: float = 0
    # A faint guide for cutting labels out of plain paper.
    has_outline: bool = False

    def list_origins(self) -> list[tuple[float, float]]:
        """Return the bottom left corner of each label of a page, in reading order."""
        column_pitch = self.width + self.column_gap
        left = (self.page_size[0] - self.column_count * column_pitch + self.column_gap) / 2
        top = (self.page_size[1] + self.row_count * self.height) / 2
        return [
            (left + column_index * column_pitch, top - (row_index + 1) * self.height)
            for row_index in range(self.row_count)
            for column_index in range(self.column_count)
        ]


LABEL_FORMATS = {
    "a4": LabelFormat(
        A4, 63.5 * mm, 38.1 * mm, column_count=3, row_count=7, column_gap=2.5 * mm, has_outline=True
    ),
    "60x40": LabelFormat((60 * mm, 40 * mm), 60 * mm, 40 * mm),
}


def build_labels_pdf(member: Member, *, products: Sequence[Product], format: str) -> ExportFile:
    """products has one item per label, so a product is repeated for each copy."""
    label_format = LABEL_FORMATS[format]
    output = BytesIO()
    canvas = Canvas(output, pagesize=label_format.page_size)
    canvas.setTitle(_("Labels"))
    # Fitting the page to the printer's margins would shift the labels off their stickers.
    canvas.setViewerPreference("PrintScaling", "None")
    for product in dict.fromkeys(products):
        canvas.beginForm(product.id.hex)
        _draw_label(canvas, product, label_format)
        canvas.endForm()

    origins = label_format.list_origins()
    for start_index in range(0, len(products), len(origins)):
        for origin, product in zip(origins, products[start_index:], strict=False):
            canvas.saveState()
            canvas.translate(*origin)
            canvas.doForm(product.id.hex)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    file_name = build_file_name(_("Labels"), member.company.get_today(), extension="pdf")
    return ExportFile(file_name, PDF_MIME_TYPE, output.getvalue())


def _draw_label(canvas: Canvas, product: Product, label_format: LabelFormat) -> None:
    if label_format.has_outline:
        canvas.setStrokeColor(BORDER_COLOR)
        canvas.setLineWidth(0.3)
        canvas.roundRect(0.5, 0.5, label_format.width - 1, label_format.height - 1, 2 * mm)

    content_width = label_format.width - 2 * PADDING
    name, name_height = _fit_texts(
        canvas,
        [(product.name, NAME_STYLE)],
        content_width,
        label_format.height - QR_CODE_SIZE - 3 * PADDING,
    )
    name.drawOn(canvas, PADDING, label_format.height - PADDING - name_height)

    attribute_texts = [
        (format_thickness(product.thickness_mm), THICKNESS_STYLE),
        (format_size(product.width_mm, product.height_mm), SIZE_STYLE),
        (product.sku, SKU_STYLE),
    ]
    attributes_width = content_width - QR_CODE_SIZE - PADDING
    attributes = _fit_texts(canvas, attribute_texts, attributes_width, QR_CODE_SIZE)[0]
    attributes.drawOn(canvas, PADDING, PADDING)

    qr_code_x = label_format.width - PADDING - QR_CODE_SIZE
    draw_qr_code(canvas, product.barcode or product.sku, qr_code_x, PADDING, QR_CODE_SIZE)


def _fit_texts(
    canvas: Canvas, texts: Sequence[tuple[str, TextStyle]], width: float, max_height: float
) -> tuple[Flowable, float]:
    """Return texts, shrunk if they exceed max_height, and their height."""
    paragraphs: list[Flowable] = [
        Text(Truncator(text).chars(MAX_TEXT_LENGTH), style) for text, style in texts
    ]
    block = KeepInFrame(width, max_height, paragraphs, mode="shrink")
    return block, block.wrapOn(canvas, width, max_height)[1]
