"""The spellings of units and currencies, as folded text."""

from panebook.imports.reading.text import build_text_key
from panebook.products.models import Unit

UNIT_NAMES = {
    Unit.SHEET: "sheet sheets pc pcs piece pieces each ea 片 张 块",
    Unit.M2: "m2 sqm squaremetre squaremetres squaremeter squaremeters 平方 平方米 平米 平",
}
UNITS_BY_NAME = {name: unit for unit, names in UNIT_NAMES.items() for name in names.split()}
MILLIMETRE_NAMES = ["", "mm", "毫米"]
# The trade calls a millimetre of thickness 厘.
THICKNESS_UNIT_NAMES = [*MILLIMETRE_NAMES, "厘"]
MILLIMETRES_PER_UNIT = {
    **dict.fromkeys(MILLIMETRE_NAMES, 1),
    **dict.fromkeys(["cm", "厘米", "公分"], 10),
    **dict.fromkeys(["m", "米"], 1000),
}
# Besides its ISO 4217 code.
CURRENCY_NAMES = {
    "AUD": "$ a$",
    "CAD": "$ c$ ca$",
    "CNY": "¥ cn¥ rmb 元 人民币",
    "EUR": "€",
    "GBP": "£",
    "HKD": "$ hk$ 元",
    "INR": "₹ rs",
    "JPY": "¥ jp¥ 円",
    "KRW": "₩",
    "MYR": "rm",
    "NZD": "$ nz$",
    "PHP": "₱",
    "SGD": "$ s$",
    "THB": "฿",
    "TWD": "$ nt$ 元",
    "USD": "$ us$",
    "VND": "₫",
}


def find_unit(text: str) -> Unit | None:
    """Return the unit that text names, also as "per sheet", "/m²", "按片" or "元/片"."""
    return UNITS_BY_NAME.get(build_text_key(text).removeprefix("per").lstrip("按每元"))


def is_currency_name(name: str, currency: str) -> bool:
    return name in [currency.lower(), *CURRENCY_NAMES.get(currency, "").split()]
