"""Font fallback, which ReportLab lacks: a character takes the first font that has its glyph."""

from functools import cache, lru_cache
from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from panebook.exports.pdf.theme import TextStyle

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT_NAMES = ["Mulish-Regular", "NotoSansSC-Regular"]
BOLD_FONT_NAMES = ["Mulish-Bold", "NotoSansSC-Bold", "NotoSansSC-Regular"]
CACHED_CHARACTER_COUNT = 8192


@lru_cache(CACHED_CHARACTER_COUNT)
def find_font_name(character: str, is_bold: bool) -> str:
    font_names = BOLD_FONT_NAMES if is_bold else REGULAR_FONT_NAMES
    matches = (name for name in font_names if ord(character) in _load_font(name).face.charToGlyph)
    return next(matches, font_names[0])


def measure_text(text: str, style: TextStyle) -> float:
    """Return the width of text on one line."""
    return style.size * sum(_measure_character(character, style.is_bold) for character in text)


@lru_cache(CACHED_CHARACTER_COUNT)
def _measure_character(character: str, is_bold: bool) -> float:
    return pdfmetrics.stringWidth(character, find_font_name(character, is_bold), 1)


@cache
def _load_font(font_name: str) -> TTFont:
    """Register a font at its first use, so that web processes never parse the large ones."""
    font = TTFont(font_name, str(FONT_DIRECTORY / f"{font_name}.ttf"))
    pdfmetrics.registerFont(font)
    return font
