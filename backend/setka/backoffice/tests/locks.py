from contextlib import closing, contextmanager

from django.db import connection


@contextmanager
def hold_row_lock(instance):
    """Lock the row from another connection, and shorten this connection's lock timeout."""
    with closing(connection.copy()) as other_connection, closing(connection):
        other_connection.set_autocommit(False)
        other_connection.cursor().execute(
            f"SELECT 1 FROM {instance._meta.db_table} WHERE id = %s FOR NO KEY UPDATE", [instance.id]
        )
        connection.cursor().execute("SET lock_timeout = '50ms'")
        yield
