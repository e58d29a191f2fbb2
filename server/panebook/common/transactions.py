from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction

LOCK_TIMEOUT_MS = 1000


@contextmanager
def open_read_transaction() -> Iterator[None]:
    """Make every query in the block see one database snapshot."""
    if connection.in_atomic_block:
        # PostgreSQL fixes the isolation level at the first statement of the outer transaction.
        yield
        return
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        yield


@contextmanager
def open_write_transaction() -> Iterator[None]:
    """Run the block atomically, with a lock timeout so that waiters release their connections."""
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute(f"SET LOCAL lock_timeout = {LOCK_TIMEOUT_MS}")
        yield
