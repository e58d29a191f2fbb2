from typing import Any

from django.utils.translation import gettext as _

from panebook.accounts.models import User
from panebook.accounts.tasks import enqueue_mail
from panebook.companies.errors import DuplicateMemberError, LastOwnerError
from panebook.companies.events import publish_access_revoked
from panebook.companies.models import Member
from panebook.companies.records import assign_fields, save_record
from panebook.companies.roles import Permission, Role
from panebook.companies.selectors import get_company_records
from panebook.companies.writes import WriteContext, open_write


def get_default_member_name(email: str) -> str:
    return email.partition("@")[0]


def invite_member(
    write_context: WriteContext, *, email: str, name: str = "", **values: Any
) -> Member:
    if get_company_records(Member, write_context.member).filter(email=email).exists():
        raise DuplicateMemberError(email=email)
    member = Member(email=email, name=name or get_default_member_name(email), **values)
    save_record(write_context, member)
    body = _(
        "%(inviter)s has invited you to %(company)s on Panebook.\n\n"
        "Open the Panebook app and sign in with %(email)s to join."
    ) % {
        "inviter": write_context.member.name,
        "company": write_context.company.name,
        "email": email,
    }
    enqueue_mail(email, _("You are invited to Panebook"), body)
    return member


def accept_invitations(user: User) -> None:
    invitations = Member.objects.filter(email=user.email, user=None, active=True)
    for member in invitations.select_related("company"):
        with open_write(member) as write_context:
            member.refresh_from_db()
            member.user = user
            save_record(write_context, member)


def update_member(write_context: WriteContext, member: Member, **changes: Any) -> Member:
    """Apply changes to member. A member other than an owner can change only their own name."""
    is_own_name_change = member.id == write_context.member.id and changes.keys() == {"name"}
    if not is_own_name_change:
        write_context.member.require_permission(Permission.MANAGE_COMPANY)
    if changes.get("role", member.role) != member.role:
        member.snapshot_required_at = write_context.timestamp
    assign_fields(member, changes)
    save_record(write_context, member)

    owners = get_company_records(Member, member).filter(role=Role.OWNER, active=True)
    if not owners.exclude(user=None).exists():
        raise LastOwnerError
    if member.user_id and not member.active:
        publish_access_revoked(member.user_id)
    return member
