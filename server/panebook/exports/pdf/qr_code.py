import segno
from reportlab.pdfgen.canvas import Canvas


def draw_qr_code(canvas: Canvas, text: str, x: float, y: float, size: float) -> None:
    """Draw text in a square whose bottom left is (x, y). The caller leaves the quiet zone."""
    # Without the ECI header, a scanner has to guess that non-ASCII bytes are UTF-8.
    code = segno.make_qr(text, error="m", mode="byte", encoding="utf-8", eci=not text.isascii())
    module_size = size / len(code.matrix)
    # One path, because viewers draw hairlines between separately filled squares.
    path = canvas.beginPath()
    for row_index, row in enumerate(code.matrix):
        for column_index, is_dark in enumerate(row):
            if is_dark:
                path.rect(column_index, row_index, 1, 1)
    canvas.saveState()
    canvas.translate(x, y + size)
    canvas.scale(module_size, -module_size)
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()
