from datetime import datetime
from decimal import Decimal
from typing import Any

from panebook.common.decimals import ZERO
from panebook.companies.master_records import (
    advance_updated_at,
    cap_updated_at,
    delete_or_archive_record,
)
from panebook.companies.models import Member
from panebook.companies.records import assign_fields, save_record
from panebook.companies.roles import Permission
from panebook.companies.writes import WriteContext
from panebook.contacts.errors import (
    ContactHasBalanceError,
    OpeningBelowDiscountError,
    OpeningCreditUsedError,
)
from panebook.contacts.models import CONTACT_PERMISSIONS, Contact


def create_contact(
    write_context: WriteContext,
    *,
    updated_at: datetime | None = None,
    opening_balance: Decimal = ZERO,
    **values: Any,
) -> Contact:
    contact = Contact(updated_at=cap_updated_at(write_context, updated_at), **values)
    write_context.member.require_permission(CONTACT_PERMISSIONS[contact.kind])
    _set_opening_balance(write_context.member, contact, opening_balance)
    save_record(write_context, contact)
    return contact


def update_contact(
    write_context: WriteContext,
    contact: Contact,
    *,
    updated_at: datetime | None = None,
    **changes: Any,
) -> Contact:
    write_context.member.require_permission(CONTACT_PERMISSIONS[contact.kind])
    if not advance_updated_at(write_context, contact, updated_at):
        return contact
    apply_contact_changes(write_context.member, contact, **changes)
    save_record(write_context, contact)
    return contact


def apply_contact_changes(
    member: Member, contact: Contact, *, opening_balance: Decimal | None = None, **changes: Any
) -> None:
    """Check changes and assign them to contact, without saving it."""
    if opening_balance is not None:
        _set_opening_balance(member, contact, opening_balance)
    if changes.get("archived"):
        _check_archivable(contact)
    assign_fields(contact, changes)
    _restore_if_unsettled(contact)


def remove_contact(write_context: WriteContext, contact: Contact) -> bool:
    """Return True if contact was deleted, and False if it was archived."""
    write_context.member.require_permission(CONTACT_PERMISSIONS[contact.kind])
    _check_archivable(contact)
    return delete_or_archive_record(write_context, contact)


def save_contact(write_context: WriteContext, contact: Contact) -> None:
    _restore_if_unsettled(contact)
    save_record(write_context, contact)


def _restore_if_unsettled(contact: Contact) -> None:
    """An archived contact that gains a balance is restored, so that no debt is hidden."""
    if contact.balance != 0:
        contact.archived = False


def _set_opening_balance(member: Member, contact: Contact, opening_balance: Decimal) -> None:
    """Set opening_balance and the figures that follow from it, without saving contact."""
    difference = opening_balance - contact.opening_balance
    if difference == 0:
        return
    member.require_permission(Permission.MANAGE_COMPANY)
    # A round-off is not cash, so it must not turn into refundable credit.
    if contact.opening_discount_amount > max(opening_balance, ZERO):
        raise OpeningBelowDiscountError(discount_amount=contact.opening_discount_amount)
    contact.opening_balance = opening_balance
    contact.balance += difference
    contact.add_unallocated_amount(-difference)
    if used_amount := contact.get_overdrawn_credit():
        raise OpeningCreditUsedError(used_amount=used_amount)


def _check_archivable(contact: Contact) -> None:
    if contact.balance != 0:
        raise ContactHasBalanceError(name=contact.name, balance=contact.balance)
