"""A row updates the customer or supplier that has its name."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from django.utils.translation import gettext as _

from panebook.common.limits import MAX_NAME_LENGTH
from panebook.companies.models import Member
from panebook.companies.selectors import get_company_records
from panebook.contacts.models import Contact, ContactKind
from panebook.contacts.services import apply_contact_changes
from panebook.imports.errors import CellError
from panebook.imports.planning.plan import (
    Plan,
    PlannedRow,
    UniqueValues,
    get_replaced_values,
    get_required_value,
    plan_rows,
)
from panebook.imports.reading.rows import Row
from panebook.imports.reading.text import fold_text


def plan_contacts(member: Member, kind: ContactKind, rows: Sequence[Row]) -> Plan:
    return plan_rows(rows, _ContactPlanner(member, kind).plan_row)


class _ContactPlanner:
    def __init__(self, member: Member, kind: ContactKind) -> None:
        self._member = member
        self._kind = kind
        self._unique_values = UniqueValues()
        self._contacts_by_name: dict[str, list[Contact]] = defaultdict(list)
        for contact in get_company_records(Contact, member).filter(kind=kind):
            self._contacts_by_name[fold_text(contact.name)].append(contact)

    def plan_row(self, row: Row) -> PlannedRow:
        name_key = fold_text(get_required_value(row, "name"))
        self._unique_values.add_value(row, "name", name_key)
        values = _join_phone_numbers(row.values)
        stored_contact = self._find_contact(name_key, values.get("phone"))
        replaced_values = get_replaced_values(stored_contact, values)
        contact = stored_contact or Contact(kind=self._kind)
        apply_contact_changes(self._member, contact, **values)
        return PlannedRow(row.row_number, contact, stored_contact is None, replaced_values)

    def _find_contact(self, name_key: str, phone: str | None) -> Contact | None:
        contacts = self._contacts_by_name[name_key]
        if len(contacts) > 1:
            contacts = [contact for contact in contacts if contact.phone == phone]
            if len(contacts) != 1:
                message = _("Several of your contacts have this name. Rename one in the app.")
                raise CellError(message, "name")
        return contacts[0] if contacts else None


def _join_phone_numbers(row_values: dict[str, Any]) -> dict[str, Any]:
    """Return row_values with the mobile column moved into a contact's one phone field."""
    values = dict(row_values)
    if mobile := values.pop("mobile", None):
        phone = values.get("phone", mobile)
        values["phone"] = mobile if phone == mobile else f"{mobile} / {phone}"
        if len(values["phone"]) > MAX_NAME_LENGTH:
            message = _("This cell has more than %(limit)s characters.")
            raise CellError(message % {"limit": MAX_NAME_LENGTH}, "phone")
    return values
