from dataclasses import fields

from setka.schedule.services import SessionDetails


def build_details(session, **changes):
    """Return the session's details with `changes`. A new starts_at keeps the duration unless ends_at is given."""
    values = {field.name: getattr(session, field.name) for field in fields(SessionDetails)}
    values["ends_at"] += changes.get("starts_at", session.starts_at) - session.starts_at
    return SessionDetails(**values | changes)
