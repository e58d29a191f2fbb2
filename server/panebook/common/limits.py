import datetime
from decimal import Decimal

from panebook.common.errors import AmountLimitError, BodyTooLargeError, QtyLimitError

# Exclusive upper bounds.
QTY_LIMIT = 10**9
UNIT_PRICE_LIMIT = 10**9
AMOUNT_LIMIT = 10**12
THICKNESS_LIMIT_MM = 1000

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_UNCOMPRESSED_UPLOAD_BYTES = 100 * 1024 * 1024
MAX_IMPORT_ROW_COUNT = 20_000
# Excel's limits: the rows of a worksheet, and the significant digits of a number.
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_SHEET_DIGIT_COUNT = 15
MAX_ORDER_LINE_COUNT = 500
MAX_COUNT_LINE_COUNT = 10_000
MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2_000
MAX_DIMENSION_MM = 100_000
MAX_PIECE_COUNT = 1_000_000
MAX_PAGE_SIZE = 200
MIN_DATE = datetime.date(2000, 1, 1)
MAX_DATE = datetime.date(2099, 12, 31)


def check_qty_limit(qty: Decimal) -> None:
    if abs(qty) >= QTY_LIMIT:
        raise QtyLimitError(limit=QTY_LIMIT)


def check_amount_limit(amount: Decimal) -> None:
    if abs(amount) >= AMOUNT_LIMIT:
        raise AmountLimitError(limit=AMOUNT_LIMIT)


def check_byte_count(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise BodyTooLargeError(limit_mb=max_byte_count // 1024**2)
