"""Row locks.

1. A transaction locks sessions first and members second, each kind in one query ordered by id. This prevents
   deadlocks.
2. A session's lock covers its counters, reservations and waitlist.
3. A member's lock covers their passes, bookings, orders and transactions. Read those rows after taking the lock.
4. No network call happens while a lock is held.

A lock that is not granted within the connection's lock_timeout raises OperationalError, which the API returns as 503.
"""

from typing import TypeVar

from django.db.models import Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


def lock_rows(queryset: QuerySet[ModelT]) -> list[ModelT]:
    # FOR NO KEY UPDATE does not block foreign-key checks, which would otherwise take locks out of order.
    return list(queryset.select_for_update(no_key=True, of=("self",)).order_by("id"))
