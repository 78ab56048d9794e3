"""Row locks.

1. A transaction locks sessions first and members second, each kind in one query ordered by id. This prevents
   deadlocks.
2. A session's lock covers its counters, reservations and waitlist.
3. A member's lock covers their passes, bookings, orders and transactions. Read those rows after taking the lock.
4. No network call happens while a lock is held.

A lock that is not granted within the connection's lock_timeout raises OperationalError, which the API returns as 503.
"""

from typing import TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


def lock_rows(queryset: QuerySet[ModelT]) -> list[ModelT]:
    # FOR NO KEY UPDATE does not block foreign-key checks, which would otherwise take locks out of order.
    return list(queryset.select_for_update(no_key=True, of=("self",)).order_by("id"))


def lock_rows_by_id(model: type[ModelT], ids: set[UUID]) -> dict[UUID, ModelT]:
    """Take the same locks as lock_rows. Every write runs this query, and compiling it costs more than executing it."""
    sql = f"SELECT * FROM {model._meta.db_table} WHERE id = ANY(%s) ORDER BY id FOR NO KEY UPDATE"
    return {row.pk: row for row in model._default_manager.raw(sql, [list(ids)])}
