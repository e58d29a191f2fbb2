from decimal import Decimal

from django.db import models
from django.utils.translation import gettext_lazy as _

from panebook.common.decimals import ZERO
from panebook.common.fields import build_money_field
from panebook.companies.models import MasterRecord
from panebook.companies.roles import Permission


class ContactKind(models.TextChoices):
    CUSTOMER = "customer", _("Customer")
    SUPPLIER = "supplier", _("Supplier")


# The permission that manages a kind of contact, with its orders and finance entries.
CONTACT_PERMISSIONS: dict[str, Permission] = {
    ContactKind.CUSTOMER: Permission.MANAGE_SALES,
    ContactKind.SUPPLIER: Permission.MANAGE_PURCHASES,
}


class Contact(MasterRecord):
    """A customer or supplier.

    Invariant: balance = the outstanding amounts of its confirmed and completed orders
    + opening_outstanding_amount - available_credit.
    """

    kind = models.TextField(choices=ContactKind)
    person = models.TextField(null=True)
    phone = models.TextField(null=True)
    address = models.TextField(null=True)
    note = models.TextField(null=True)
    shows_prices_on_delivery_note = models.BooleanField(default=False)
    # Whether any of its orders has left the draft status.
    has_posted_orders = models.BooleanField(default=False)
    opening_balance = build_money_field()
    # The round-offs granted on opening_balance.
    opening_discount_amount = build_money_field()
    balance = build_money_field()
    opening_outstanding_amount = build_money_field()
    available_credit = build_money_field()

    class Meta(MasterRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(available_credit=0, opening_outstanding_amount__gte=0)
                | models.Q(available_credit__gt=0, opening_outstanding_amount=0),
                name="contact_credit_settles_opening",
            )
        ]

    def add_unallocated_amount(self, amount: Decimal) -> None:
        """Add signed money that pays no order. It settles the opening balance, then is credit."""
        net_credit = self.available_credit - self.opening_outstanding_amount + amount
        self.available_credit = max(net_credit, ZERO)
        self.opening_outstanding_amount = max(-net_credit, ZERO)

    def get_overdrawn_credit(self) -> Decimal:
        """Return the credit that was applied or refunded but no longer exists."""
        opening_debt = max(self.opening_balance - self.opening_discount_amount, ZERO)
        return max(self.opening_outstanding_amount - opening_debt, ZERO)
