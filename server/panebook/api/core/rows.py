from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import QuerySet
from psycopg.types.datetime import TimestamptzLoader
from psycopg.types.string import TextLoader


def fetch_json_rows(rows: QuerySet[Any, Any]) -> list[tuple[Any, ...]]:
    """Run a values_list() query, leaving decimals and UUIDs as the strings that JSON needs."""
    try:
        sql, params = rows.query.sql_with_params()
    except EmptyResultSet:
        return []
    with connection.cursor() as cursor:
        cursor.adapters.register_loader("numeric", TextLoader)
        cursor.adapters.register_loader("uuid", TextLoader)
        # Django replaces this C loader with a subclass written in Python.
        cursor.adapters.register_loader("timestamptz", TimestamptzLoader)
        cursor.execute(sql, params)
        return cursor.fetchall()
