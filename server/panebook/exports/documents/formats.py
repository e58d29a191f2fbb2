"""Figures and dates as documents print them, in the active language."""

import datetime
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_currency
from cn2an import an2cn
from django.conf import settings
from django.db.models import TextChoices
from django.utils import dateformat, translation
from django.utils.translation import pgettext

from panebook.common.decimals import round_qty

EMPTY_VALUE = "–"
WEIGHT_STEP = Decimal("0.1")


def format_number(value: Decimal | None) -> str:
    """Return value without trailing zeros: "1,200" for 1200.000."""
    return f"{value.normalize():,f}" if value else EMPTY_VALUE


def format_area(area_m2: Decimal) -> str:
    return f"{round_qty(area_m2):,}" if area_m2 else EMPTY_VALUE


def format_weight(weight_kg: Decimal) -> str:
    return f"{weight_kg.quantize(WEIGHT_STEP, ROUND_HALF_UP):,}" if weight_kg else EMPTY_VALUE


def format_thickness(thickness_mm: Decimal) -> str:
    return f"{format_number(thickness_mm)} mm" if thickness_mm else ""


def format_size(width_mm: int | None, height_mm: int | None) -> str:
    return f"{width_mm} × {height_mm}" if width_mm and height_mm else ""


def format_amount(amount: Decimal) -> str:
    return f"{amount:z,.2f}".replace("-", "−")


def format_money(amount: Decimal, currency: str) -> str:
    locale = translation.to_locale(translation.get_language() or settings.LANGUAGE_CODE)
    return format_currency(amount, currency, locale=locale, currency_digits=False).replace("-", "−")


def format_chinese_capitals(amount: Decimal) -> str:
    """Return a CNY amount in financial numerals: "伍仟肆佰元整" for 5400.00."""
    return str(an2cn(f"{amount:z.2f}", "rmb"))


def format_date(date: datetime.date) -> str:
    return dateformat.format(date, pgettext("date format", "j M Y"))


def format_preset(presets: type[TextChoices], value: str | None) -> str:
    """Return the label of value, or value itself if it is free text."""
    return str(presets(value).label) if value in presets.values else value or ""


def join_details(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)
