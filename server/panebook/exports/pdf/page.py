"""Renders flowables on numbered A4 pages."""

from collections.abc import Iterable
from functools import partial
from io import BytesIO
from typing import Any

from django.utils.translation import gettext as _
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from panebook.exports.files import ExportFile, build_file_name
from panebook.exports.pdf.text import Text
from panebook.exports.pdf.theme import CAPTION, CONTENT_WIDTH, PAGE_MARGIN

PDF_MIME_TYPE = "application/pdf"
FOOTER_HEIGHT = 14


class FooterCanvas(Canvas):
    """Each page refers to a footer form that is defined last, when the page count is known."""

    def __init__(self, *args: Any, footer_text: str, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.footer_text = footer_text

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"footer{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for number in range(1, page_count + 1):
            page_text = _("Page %(number)s of %(count)s") % {"number": number, "count": page_count}
            self.beginForm(f"footer{number}")
            for text, is_right_aligned in [(self.footer_text, False), (page_text, True)]:
                frame = build_frame(PAGE_MARGIN, 0, CONTENT_WIDTH, PAGE_MARGIN)
                frame.add(Text(text, CAPTION, is_right_aligned=is_right_aligned), self)
            self.endForm()
        super().save()


def build_frame(x: float, y: float, width: float, height: float) -> Frame:
    return Frame(x, y, width, height, leftPadding=0, bottomPadding=0, rightPadding=0, topPadding=0)


def render_document(title: str, *references: str, flowables: Iterable[Flowable]) -> ExportFile:
    """title and references, such as an order number, name the file and fill the footer."""
    file_name = build_file_name(title, *references, extension="pdf")
    document_name = file_name.removesuffix(".pdf")
    bottom = PAGE_MARGIN + FOOTER_HEIGHT
    frame = build_frame(PAGE_MARGIN, bottom, CONTENT_WIDTH, A4[1] - PAGE_MARGIN - bottom)
    output = BytesIO()
    template = BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame])],
        title=document_name,
        author="",
        subject="",
        creator="Panebook",
    )
    template.build(list(flowables), canvasmaker=partial(FooterCanvas, footer_text=document_name))
    return ExportFile(file_name, PDF_MIME_TYPE, output.getvalue())
