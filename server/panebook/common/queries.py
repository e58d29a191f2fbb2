"""ORM queries that are compiled once. Building a simple query takes longer than running it."""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import DEFAULT_DB_ALIAS, connection
from django.db.models import Expression, Field, Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


class Parameter(Expression):
    """Stands for the keyword argument of this name, in the queryset of a CompiledQuery."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


class CompiledQuery(Generic[ModelT]):
    """For a query that most requests run. Each method takes a value per Parameter.

    Values pass to and from psycopg without a field's conversion, which a JSONField would need.
    """

    def __init__(self, queryset: QuerySet[ModelT, Any]) -> None:
        self._queryset = queryset

    def fetch_records(self, **values: Any) -> list[ModelT]:
        """For a queryset that selects exactly the fields of its model."""
        model = self._queryset.model
        field_names = [field.attname for field in model._meta.fields]
        return [
            model.from_db(DEFAULT_DB_ALIAS, field_names, row) for row in self.fetch_rows(**values)
        ]

    def fetch_rows(self, **values: Any) -> list[tuple[Any, ...]]:
        """For a values_list() queryset."""
        with connection.cursor() as cursor:
            cursor.execute(*self.bind_values(**values))
            return cursor.fetchall()

    def bind_values(self, **values: Any) -> tuple[str, list[Any]]:
        """Return the arguments of cursor.execute()."""
        sql, params = self._sql_with_params
        return sql, [
            values[param.name] if isinstance(param, Parameter) else param for param in params
        ]

    @cached_property
    def _sql_with_params(self) -> tuple[str, tuple[Any, ...]]:
        # With elide_empty, a queryset that cannot match would raise EmptyResultSet.
        return self._queryset.all().query.get_compiler(DEFAULT_DB_ALIAS, elide_empty=False).as_sql()
