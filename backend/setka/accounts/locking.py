"""Member locks. setka.core.locking states the rules."""

from collections.abc import Iterable
from uuid import UUID

from setka.accounts.models import Member
from setka.core.after_commit import get_member_group, publish_event
from setka.core.errors import NotFoundError
from setka.core.locking import lock_rows_by_id


def lock_members(member_ids: Iterable[UUID]) -> dict[UUID, Member]:
    """Lock the members, and tell their open apps to refetch after commit.

    Every change to a member's data happens under this lock, so no service publishes that event itself.
    """
    requested_ids = set(member_ids)
    members = lock_rows_by_id(Member, requested_ids)
    if members.keys() != requested_ids:
        raise NotFoundError
    for member_id in members:
        publish_event(get_member_group(member_id), {"type": "member_changed"})
    return members


def lock_member(member_id: UUID) -> Member:
    return lock_members([member_id])[member_id]
