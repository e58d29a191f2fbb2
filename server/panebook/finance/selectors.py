from decimal import Decimal

from django.db.models import Q, QuerySet, Sum

from panebook.common.decimals import ZERO_MONEY
from panebook.contacts.models import Contact
from panebook.finance.models import CashDirection, FinanceEntry
from panebook.orders.models import BILLED_STATUSES, Order


def get_unpaid_orders(contact: Contact) -> QuerySet[Order]:
    return contact.orders.filter(
        company_id=contact.company_id, status__in=BILLED_STATUSES, outstanding_amount__gt=0
    )


def sum_cash_flow(entries: QuerySet[FinanceEntry]) -> dict[str, Decimal]:
    """Return in_amount and out_amount over those of entries that are not void."""
    return entries.filter(is_void=False).aggregate(
        in_amount=Sum("amount", filter=Q(direction=CashDirection.IN), default=ZERO_MONEY),
        out_amount=Sum("amount", filter=Q(direction=CashDirection.OUT), default=ZERO_MONEY),
    )
