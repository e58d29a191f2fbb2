import re

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Q, QuerySet

from panebook.common.lookups import IsAnyOf, match_ids
from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.contacts.models import Contact
from panebook.orders.models import Order

# The characters of an order number, such as SO-20270108-001.
NUMBER_PART_PATTERN = re.compile(r"[SPOspo0-9-]+")


def search_orders(orders: QuerySet[Order], member: Member, text: str) -> QuerySet[Order]:
    """Return the orders that have each word of text in their number or their contact's name.

    Contacts are matched first, because a condition across a join would read every order.
    """
    contact_ids = get_company_records(Contact, member).values_list("id", flat=True)
    name_conditions = []
    for word in text.split():
        is_in_name = Q(name__icontains=word)
        if NUMBER_PART_PATTERN.fullmatch(word):
            has_contact = IsAnyOf(F("contact_id"), ArraySubquery(contact_ids.filter(is_in_name)))
            orders = orders.filter(Q(number__contains=word.upper()) | Q(has_contact))
        else:
            name_conditions.append(is_in_name)
    if name_conditions:
        # Literal ids tell the planner whether few or many orders match.
        orders = orders.filter(match_ids("contact_id", contact_ids.filter(*name_conditions)))
    return orders
