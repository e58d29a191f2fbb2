"""Runs values_list() queries, leaving decimals and UUIDs as the strings that JSON needs."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import QuerySet
from psycopg.types.datetime import TimestamptzLoader
from psycopg.types.string import TextLoader

from panebook.common.lookups import format_id_array, match_ids

JsonRow = tuple[Any, ...]

PLACEHOLDER_IDS = ["placeholder"]


class CompiledIdQuery:
    """Selects rows by the ids in field_name. Compiling such a query costs more than running it."""

    def __init__(self, rows: QuerySet[Any, Any], field_name: str) -> None:
        query = rows.filter(match_ids(field_name, PLACEHOLDER_IDS)).query
        self._sql, self._params = query.sql_with_params()
        self._ids_index = self._params.index(format_id_array(PLACEHOLDER_IDS))

    def fetch_rows(self, ids: Iterable[UUID | str]) -> list[JsonRow]:
        params = list(self._params)
        params[self._ids_index] = format_id_array(ids)
        return _execute_query(self._sql, params)


def fetch_json_rows(rows: QuerySet[Any, Any]) -> list[JsonRow]:
    try:
        return _execute_query(*rows.query.sql_with_params())
    except EmptyResultSet:
        return []


def _execute_query(sql: str, params: Sequence[Any]) -> list[JsonRow]:
    with connection.cursor() as cursor:
        cursor.adapters.register_loader("numeric", TextLoader)
        cursor.adapters.register_loader("uuid", TextLoader)
        # Django replaces this C loader with a subclass written in Python.
        cursor.adapters.register_loader("timestamptz", TimestamptzLoader)
        cursor.execute(sql, params)
        return cursor.fetchall()
