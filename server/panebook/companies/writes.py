"""The write path: company lock, clientId replay and sync timestamp, in one transaction."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import count
from operator import attrgetter
from uuid import UUID, uuid4

from django.db.models import F
from django.utils import timezone

from panebook.accounts.models import User
from panebook.common.lookups import IsAnyOf, format_id_array
from panebook.common.queries import CompiledQuery, Parameter
from panebook.common.transactions import open_write_transaction
from panebook.companies.errors import MemberDeactivatedError
from panebook.companies.events import publish_record_changed
from panebook.companies.models import Company, Member, StoredResponse

MICROSECOND = timedelta(microseconds=1)

COMPANY_LOCK_QUERY = CompiledQuery(
    Company.objects.filter(id=Parameter("id")).select_for_update(no_key=True)
)
MEMBER_ACCESS_QUERY = CompiledQuery(
    Member.objects.filter(id=Parameter("id")).values_list("role", "active")
)
RESPONSES_QUERY = CompiledQuery(
    StoredResponse.objects.filter(
        IsAnyOf(F("client_id"), Parameter("client_ids")), user=Parameter("user_id")
    )
)


@dataclass(frozen=True)
class WriteContext:
    """One write, whose transaction holds the company lock."""

    company: Company
    member: Member
    timestamp: datetime
    client_id: UUID
    _record_indexes: Iterator[int] = field(default_factory=count)

    def issue_created_at(self) -> datetime:
        """Return a distinct timestamp per call, which orders the records of one write."""
        return self.timestamp + next(self._record_indexes) * MICROSECOND


def run_member_write(
    member: Member,
    client_id: UUID,
    attempt_id: UUID | None,
    perform_write: Callable[[WriteContext], StoredResponse],
) -> StoredResponse:
    """Call perform_write under the company lock, unless either id has a stored response."""
    with open_write_transaction():
        _lock_company(member)
        if stored_response := _find_response(member.user_id, client_id, attempt_id):
            return stored_response
        with _open_write_context(member, client_id) as write_context:
            response = perform_write(write_context)
        return _store_response(member.user_id, client_id, response)


def store_refusal(
    member: Member, client_id: UUID, attempt_id: UUID, refusal: StoredResponse
) -> StoredResponse:
    """Make refusal the final response to attempt_id, unless a duplicate was answered meanwhile.

    A delayed duplicate could otherwise commit a write that the device shows as failed.
    """
    with open_write_transaction():
        _lock_company(member)
        stored_response = _find_response(member.user_id, client_id, attempt_id)
        return stored_response or _store_response(member.user_id, attempt_id, refusal)


def run_user_write(
    user: User, client_id: UUID, perform_write: Callable[[], StoredResponse]
) -> StoredResponse:
    """Like run_member_write, under the lock of user, for the write that creates a company."""
    with open_write_transaction():
        User.objects.select_for_update(no_key=True).get(id=user.id)
        stored_response = _find_response(user.id, client_id)
        return stored_response or _store_response(user.id, client_id, perform_write())


@contextmanager
def open_write(member: Member) -> Iterator[WriteContext]:
    """Open a write that the server starts itself, so that there is no clientId to replay."""
    with open_write_transaction():
        _lock_company(member)
        with _open_write_context(member, uuid4()) as write_context:
            yield write_context


def get_next_timestamp(company: Company) -> datetime:
    return max(timezone.now(), company.sync_timestamp + MICROSECOND)


def save_sync_timestamp(company: Company, timestamp: datetime) -> None:
    """Save and publish the cursor of company, whose row the caller has locked."""
    company.sync_timestamp = timestamp
    company.save(update_fields=["sync_timestamp"])
    publish_record_changed(company.id, timestamp)


def _lock_company(member: Member) -> None:
    """Lock member.company and bring member up to date."""
    [company] = COMPANY_LOCK_QUERY.fetch_records(id=member.company_id)
    if company.sync_timestamp != member.company.sync_timestamp:
        # A write committed since member was loaded, and it may have changed member.
        [(member.role, member.active)] = MEMBER_ACCESS_QUERY.fetch_rows(id=member.id)
    member.company = company
    if not member.active:
        raise MemberDeactivatedError


@contextmanager
def _open_write_context(member: Member, client_id: UUID) -> Iterator[WriteContext]:
    company = member.company
    write_context = WriteContext(company, member, get_next_timestamp(company), client_id)
    yield write_context
    # The next write's records must sort after these, also if its server's clock is behind.
    save_sync_timestamp(company, write_context.issue_created_at())


def _find_response(user_id: UUID | None, *client_ids: UUID | None) -> StoredResponse | None:
    responses = RESPONSES_QUERY.fetch_records(
        user_id=user_id, client_ids=format_id_array(filter(None, client_ids))
    )
    # A committed write takes precedence over the refusal of an earlier attempt.
    return min(responses, key=attrgetter("status_code"), default=None)


def _store_response(
    user_id: UUID | None, client_id: UUID, response: StoredResponse
) -> StoredResponse:
    assert user_id is not None, "an invited member cannot send a request"
    response.user_id = user_id
    response.client_id = client_id
    response.save()
    return response
