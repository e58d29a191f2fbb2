import re
from collections.abc import Iterator
from itertools import groupby

from reportlab.platypus import Flowable

from panebook.exports.pdf.font_stacks import find_font_name, measure_text
from panebook.exports.pdf.theme import BODY, TextStyle

# A line can break after a word or a Chinese character, but not before closing punctuation.
WORD_PATTERN = re.compile(r"[（《]*(?:[^\s\u2e80-\uffef]+|\S)[，。、；：！？）》]* ?")


class Text(Flowable):
    """Plain wrapping text.

    ReportLab's Paragraph would parse users' text as markup, has no font fallback, and takes
    several kilobytes for each of the tens of thousands of cells of a long statement.
    """

    def __init__(
        self, text: str, style: TextStyle = BODY, *, is_right_aligned: bool = False
    ) -> None:
        super().__init__()
        self.text = " ".join(text.split())
        self.text_style = style
        self.is_right_aligned = is_right_aligned
        self.lines: list[str] = []

    def wrap(self, width: float, available_height: float) -> tuple[float, float]:
        if width != self.width:
            self.width = width
            self.lines = list(_break_lines(self.text, self.text_style, width))
            self.height = len(self.lines) * self.text_style.line_height
        return self.width, self.height

    def split(self, width: float, available_height: float) -> list[Flowable]:
        self.wrap(width, available_height)
        line_count = int(available_height // self.text_style.line_height)
        if line_count <= 0:
            return []
        return [
            Text("".join(lines), self.text_style, is_right_aligned=self.is_right_aligned)
            for lines in (self.lines[:line_count], self.lines[line_count:])
        ]

    def draw(self) -> None:
        style = self.text_style
        text_object = self.canv.beginText()
        text_object.setFillColor(style.color)
        for index, line in enumerate(map(str.rstrip, self.lines)):
            x = self.width - measure_text(line, style) if self.is_right_aligned else 0
            text_object.setTextOrigin(x, self.height - style.size - index * style.line_height)
            for font_name, run in groupby(line, lambda item: find_font_name(item, style.is_bold)):
                text_object.setFont(font_name, style.size)
                text_object.textOut("".join(run))
        self.canv.drawText(text_object)


def _break_lines(text: str, style: TextStyle, max_width: float) -> Iterator[str]:
    line, line_width = "", 0.0
    for word in WORD_PATTERN.findall(text):
        is_wider_than_line = measure_text(word.rstrip(), style) > max_width
        for part in list(word) if is_wider_than_line else [word]:
            if line and line_width + measure_text(part.rstrip(), style) > max_width:
                yield line
                line, line_width = "", 0.0
            line += part
            line_width += measure_text(part, style)
    if line:
        yield line
