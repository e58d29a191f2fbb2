"""Model field factories. Columns are wider than the input limits, so that sums fit too."""

from decimal import Decimal

from django.db import models

from panebook.common.decimals import ZERO


def build_money_field() -> "models.DecimalField[Decimal, Decimal]":
    return models.DecimalField(max_digits=20, decimal_places=2, default=ZERO)


def build_qty_field() -> "models.DecimalField[Decimal, Decimal]":
    return models.DecimalField(max_digits=20, decimal_places=3, default=ZERO)
