"""The app's light palette and type, in points for paper."""

from dataclasses import dataclass

from reportlab.lib import colors
from reportlab.lib.pagesizes import A4

BRAND_COLOR = colors.HexColor("#233E55")
TINT_COLOR = colors.HexColor("#ECF1F7")
BORDER_COLOR = colors.HexColor("#CBD2DC")
TEXT_COLOR = colors.HexColor("#111827")
SECONDARY_COLOR = colors.HexColor("#595A5C")
ERROR_COLOR = colors.HexColor("#C4161F")

PAGE_MARGIN = 40
CONTENT_WIDTH = A4[0] - 2 * PAGE_MARGIN
SECTION_GAP = 16
CARD_PADDING = 12
CORNER_RADIUS = 7


@dataclass(frozen=True)
class TextStyle:
    size: float
    line_height: float
    color: colors.Color = TEXT_COLOR
    is_bold: bool = False


BODY = TextStyle(9, 13)
BODY_BOLD = TextStyle(9, 13, is_bold=True)
SECONDARY = TextStyle(9, 13, SECONDARY_COLOR)
CAPTION = TextStyle(7.5, 10.5, SECONDARY_COLOR)
COLUMN_HEADER = TextStyle(7.5, 10.5, colors.white, is_bold=True)
SUBHEADING = TextStyle(11, 16, is_bold=True)
STATUS = TextStyle(11, 16, ERROR_COLOR, is_bold=True)
HEADING = TextStyle(14, 19, BRAND_COLOR, is_bold=True)
TITLE = TextStyle(22, 28, BRAND_COLOR, is_bold=True)
