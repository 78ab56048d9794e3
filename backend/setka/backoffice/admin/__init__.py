"""Importing a module registers its ModelAdmin classes."""

from setka.backoffice.admin import (
    billing,
    bookings,
    content,
    history,
    members,
    passes,
    schedule,
    school,
    sessions,
    staff,
)

__all__ = ["billing", "bookings", "content", "history", "members", "passes", "schedule", "school", "sessions", "staff"]
