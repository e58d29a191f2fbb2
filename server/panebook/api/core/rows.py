from typing import Any

from django.db import connection
from psycopg.types.datetime import TimestamptzLoader
from psycopg.types.string import TextLoader

from panebook.common.queries import CompiledQuery


def fetch_json_rows(query: CompiledQuery[Any], **values: Any) -> list[tuple[Any, ...]]:
    """Like query.fetch_rows, but leaves decimals and UUIDs as the strings that JSON needs."""
    with connection.cursor() as cursor:
        cursor.adapters.register_loader("numeric", TextLoader)
        cursor.adapters.register_loader("uuid", TextLoader)
        # Django replaces this C loader with a subclass written in Python.
        cursor.adapters.register_loader("timestamptz", TimestamptzLoader)
        cursor.execute(*query.bind_values(**values))
        return cursor.fetchall()
