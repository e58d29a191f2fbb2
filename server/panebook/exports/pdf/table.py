"""A table that continues over pages and repeats its header on each."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any

from reportlab.platypus import LongTable

from panebook.exports.pdf import theme
from panebook.exports.pdf.font_stacks import measure_text
from panebook.exports.pdf.text import Text

CELL_PADDING = 5
MIN_DESCRIPTION_WIDTH = 130
MAX_DESCRIPTION_WIDTH = 220
# Only a row with a very long note is tall enough to be split across pages.
MIN_ROW_PART_HEIGHT = 100

TABLE_STYLE: list[Any] = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("RIGHTPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("TOPPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ("BOTTOMPADDING", (0, 0), (-1, -1), CELL_PADDING - 1),
    ("BACKGROUND", (0, 0), (-1, 0), theme.BRAND_COLOR),
    ("LINEBELOW", (0, 1), (-1, -3), 0.4, theme.BORDER_COLOR),
    ("LINEABOVE", (0, -1), (-1, -1), 1, theme.BRAND_COLOR),
]


@dataclass(frozen=True)
class TableRow:
    # The first column, such as a line number or a date.
    key: str
    # The second column, which is the only one that wraps.
    description: str
    figures: Sequence[str]
    # Lines of small text below description.
    details: Sequence[str] = ()


def build_table(header: TableRow, rows: Sequence[TableRow], total: TableRow) -> LongTable:
    column_widths, scale = _fit_columns(_measure_columns(header, [*rows, total]))
    return LongTable(
        [
            _build_cells(header, theme.COLUMN_HEADER, scale),
            *(_build_cells(row, theme.BODY, scale) for row in rows),
            _build_cells(total, theme.BODY_BOLD, scale),
        ],
        colWidths=column_widths,
        style=TABLE_STYLE,
        repeatRows=1,
        splitInRow=MIN_ROW_PART_HEIGHT,
    )


def _measure_columns(header: TableRow, rows: Sequence[TableRow]) -> list[float]:
    """Return the text width of the key column and of each figure column."""
    styled_rows = [(header, theme.COLUMN_HEADER), *((row, theme.BODY_BOLD) for row in rows)]
    widths = [
        [measure_text(text, style) for text in (row.key, *row.figures)]
        for row, style in styled_rows
    ]
    # The extra point absorbs rounding, which would wrap the widest cell.
    return [max(column) + 1 for column in zip(*widths, strict=True)]


def _fit_columns(text_widths: Sequence[float]) -> tuple[list[float], float]:
    """Return the width of every column, and the font scale at which no figure wraps."""
    padding_width = 2 * CELL_PADDING * len(text_widths)
    available_width = theme.CONTENT_WIDTH - MIN_DESCRIPTION_WIDTH - padding_width
    scale = min(1, available_width / sum(text_widths))
    widths = [width * scale + 2 * CELL_PADDING for width in text_widths]
    description_width = min(theme.CONTENT_WIDTH - sum(widths), MAX_DESCRIPTION_WIDTH)
    spare_width = theme.CONTENT_WIDTH - description_width - sum(widths)
    key_width, *figure_widths = (width + spare_width / len(widths) for width in widths)
    return [key_width, description_width, *figure_widths], scale


def _build_cells(row: TableRow, style: theme.TextStyle, scale: float) -> list[list[Text]]:
    scaled_style = replace(style, size=style.size * scale)
    return [
        [Text(row.key, scaled_style)],
        [
            Text(row.description, replace(style, is_bold=True)),
            *(Text(detail, theme.CAPTION) for detail in row.details if detail),
        ],
        *([Text(figure, scaled_style, is_right_aligned=True)] for figure in row.figures),
    ]
