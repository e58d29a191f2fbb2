"""The role table."""

from django.db import models
from django.utils.translation import pgettext_lazy


class Role(models.TextChoices):
    OWNER = "owner", pgettext_lazy("role", "Owner")
    SALES = "sales", pgettext_lazy("role", "Sales")
    PURCHASER = "purchaser", pgettext_lazy("role", "Purchaser")
    WAREHOUSE = "warehouse", pgettext_lazy("role", "Warehouse")


class Permission(models.TextChoices):
    # Sale prices, and the amounts of every order and contact that the role sees.
    VIEW_PRICES = "view_prices"
    # Purchase prices, costs and stock value.
    VIEW_COSTS = "view_costs"
    MANAGE_SALES = "manage_sales"
    MANAGE_PURCHASES = "manage_purchases"
    MANAGE_STOCK = "manage_stock"
    MANAGE_COMPANY = "manage_company"


ROLE_PERMISSIONS: dict[str, list[Permission]] = {
    Role.OWNER: list(Permission),
    Role.SALES: [Permission.VIEW_PRICES, Permission.MANAGE_SALES],
    Role.PURCHASER: [Permission.VIEW_PRICES, Permission.VIEW_COSTS, Permission.MANAGE_PURCHASES],
    Role.WAREHOUSE: [Permission.MANAGE_STOCK],
}

# Either one gives access to contacts, orders and finance entries of its own kind.
TRADE_PERMISSIONS = (Permission.MANAGE_SALES, Permission.MANAGE_PURCHASES)
