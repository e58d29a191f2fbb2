from typing import Any
from uuid import UUID

from django.apps import apps
from django.db import transaction
from django.db.models import Q

from panebook.accounts.models import User
from panebook.companies.errors import CurrencyFixedError
from panebook.companies.models import Company, Member, Warehouse
from panebook.companies.records import assign_fields, save_record
from panebook.companies.roles import Role
from panebook.companies.services.members import get_default_member_name
from panebook.companies.services.warehouses import create_warehouse
from panebook.companies.writes import WriteContext, get_next_timestamp, save_sync_timestamp

# By model label, because those apps import this one: the records that hold an amount of money.
MONEY_RECORD_CONDITIONS = {
    "contacts.Contact": ~Q(opening_balance=0),
    "stock.StockMovement": ~Q(cost_amount=0),
    "orders.Order": Q(),
    "finance.FinanceEntry": Q(),
}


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
    company = write_context.company
    is_currency_changed = changes.get("currency", company.currency) != company.currency
    if is_currency_changed and _has_money_records(company):
        raise CurrencyFixedError
    assign_fields(company, changes)
    company.save()
    return company


@transaction.atomic
def require_snapshots(company_id: UUID) -> None:
    """Invalidate every cursor that was issued for company_id until now.

    After a restore, a device's cursor can be later than the company's. The threshold is therefore
    a new timestamp, not the restored one.
    """
    company = Company.objects.select_for_update(no_key=True).get(id=company_id)
    timestamp = get_next_timestamp(company)
    save_sync_timestamp(company, timestamp)
    Member.objects.filter(company=company).update(snapshot_required_at=timestamp)


def _has_money_records(company: Company) -> bool:
    return any(
        apps.get_model(model_label).objects.filter(condition, company=company).exists()
        for model_label, condition in MONEY_RECORD_CONDITIONS.items()
    )
