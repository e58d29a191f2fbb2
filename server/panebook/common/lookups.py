from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import F, Lookup, Value


class IsAnyOf(Lookup):
    """Whether the left side, a UUID, is an element of the right side, an array."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        lhs_sql, lhs_params = self.process_lhs(compiler, connection)
        rhs_sql, rhs_params = self.process_rhs(compiler, connection)
        return f"{lhs_sql} = ANY({rhs_sql}::uuid[])", (*lhs_params, *rhs_params)


def match_ids(field_name: str, ids: Iterable[UUID | str]) -> IsAnyOf:
    """Like <field_name>__in, which takes ten times as long to prepare thousands of ids."""
    return IsAnyOf(F(field_name), Value(format_id_array(ids)))


def format_id_array(ids: Iterable[UUID | str]) -> str:
    return "{" + ",".join(map(str, ids)) + "}"
