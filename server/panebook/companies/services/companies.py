from typing import Any
from uuid import UUID

from panebook.accounts.models import User
from panebook.companies.models import Company, Member, Warehouse
from panebook.companies.records import assign_fields, save_record
from panebook.companies.roles import Role
from panebook.companies.services.members import get_default_member_name
from panebook.companies.services.warehouses import create_warehouse
from panebook.companies.writes import WriteContext


def create_company(
    user: User, client_id: UUID, *, warehouse_name: str, member_name: str = "", **values: Any
) -> tuple[Member, Warehouse]:
    """Create a company from values. Return user's owner membership and the first warehouse."""
    company = Company.objects.create(**values)
    member = Member(
        company=company,
        user=user,
        name=member_name or get_default_member_name(user.email),
        email=user.email,
        role=Role.OWNER,
    )
    write_context = WriteContext(company, member, company.sync_timestamp, client_id)
    save_record(write_context, member)
    return member, create_warehouse(write_context, name=warehouse_name)


def update_company(write_context: WriteContext, **changes: Any) -> Company:
    assign_fields(write_context.company, changes)
    write_context.company.save()
    return write_context.company
