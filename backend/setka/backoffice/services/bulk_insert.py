from collections.abc import Iterable
from operator import attrgetter

from django.db import connection
from django.db.models import Model


def copy_instances(model: type[Model], instances: Iterable[Model]) -> None:
    """Insert with COPY, which is several times faster than bulk_create. psycopg must be able to adapt every value."""
    fields = model._meta.concrete_fields
    get_values = attrgetter(*(field.attname for field in fields))
    table = connection.ops.quote_name(model._meta.db_table)
    columns = ", ".join(connection.ops.quote_name(str(field.column)) for field in fields)
    # Django's cursor does not convert the exceptions of copy() to its own.
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(f"COPY {table} ({columns}) FROM STDIN") as copy,
    ):
        for instance in instances:
            copy.write_row(get_values(instance))
