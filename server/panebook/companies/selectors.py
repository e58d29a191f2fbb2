"""Tenant scoping: every lookup of a company's records starts here."""

from collections.abc import Iterable
from functools import cache
from typing import TypeVar
from uuid import UUID

from django.db.models import F, QuerySet

from panebook.accounts.models import User
from panebook.common.errors import RecordNotFoundError, RoleDeniedError
from panebook.common.lookups import IsAnyOf, format_id_array
from panebook.common.queries import CompiledQuery, Parameter
from panebook.companies.errors import AmbiguousCompanyError, MemberDeactivatedError, NoCompanyError
from panebook.companies.models import Company, CompanyRecord, Member, StoredResponse
from panebook.companies.roles import ROLE_PERMISSIONS
from panebook.companies.visibility import filter_visible_records

RecordT = TypeVar("RecordT", bound=CompanyRecord)

MEMBERSHIPS_QUERY = CompiledQuery(Member.objects.filter(user=Parameter("user_id")))
COMPANY_QUERY = CompiledQuery(Company.objects.filter(id=Parameter("id")))


def get_active_member(user: User, company_id: UUID | None) -> Member:
    """Return the membership of user in company_id, which is optional if user has only one."""
    members = MEMBERSHIPS_QUERY.fetch_records(user_id=user.id)
    if company_id:
        members = [member for member in members if member.company_id == company_id]
    if not members:
        raise RecordNotFoundError if company_id else NoCompanyError
    active_members = [member for member in members if member.active]
    if not active_members:
        raise MemberDeactivatedError
    if len(active_members) > 1:
        raise AmbiguousCompanyError
    [member] = active_members
    [member.company] = COMPANY_QUERY.fetch_records(id=member.company_id)
    return member


def get_active_memberships(user: User) -> QuerySet[Member]:
    return user.members.filter(active=True).select_related("company").order_by("created_at")


def is_write_committed(member: Member, client_id: UUID) -> bool:
    responses = StoredResponse.objects.filter(user=member.user_id, client_id=client_id)
    return responses.filter(status_code__lt=400).exists()


def get_company_records(model: type[RecordT], member: Member) -> QuerySet[RecordT]:
    """Return all records of member's company. Output must use get_visible_records instead."""
    return model._default_manager.filter(company_id=member.company_id)


def get_visible_records(model: type[RecordT], member: Member) -> QuerySet[RecordT]:
    return filter_visible_records(get_company_records(model, member), member.permissions)


def get_role_records(model: type[RecordT], role: str) -> QuerySet[RecordT]:
    """Like get_visible_records, for a CompiledQuery that takes company_id."""
    records = model._default_manager.filter(company=Parameter("company_id"))
    return filter_visible_records(records, ROLE_PERMISSIONS[role])


def get_records_by_id(
    model: type[RecordT], member: Member, record_ids: Iterable[UUID]
) -> dict[UUID, RecordT]:
    """Load record_ids in one query.

    Raises RoleDeniedError if member's role hides one, and RecordNotFoundError if one is missing or
    belongs to another company.
    """
    unique_ids = set(record_ids)
    query = _get_id_query(model, member.role)
    records = query.fetch_records(company_id=member.company_id, ids=format_id_array(unique_ids))
    records_by_id = {record.id: record for record in records}
    missing_ids = unique_ids - records_by_id.keys()
    if missing_ids:
        is_hidden = get_company_records(model, member).filter(id__in=missing_ids).exists()
        raise RoleDeniedError if is_hidden else RecordNotFoundError
    return records_by_id


def get_record(model: type[RecordT], member: Member, record_id: UUID) -> RecordT:
    return get_records_by_id(model, member, [record_id])[record_id]


@cache
def _get_id_query(model: type[RecordT], role: str) -> CompiledQuery[RecordT]:
    return CompiledQuery(get_role_records(model, role).filter(IsAnyOf(F("id"), Parameter("ids"))))
