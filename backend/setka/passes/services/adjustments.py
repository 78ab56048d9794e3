from datetime import date
from uuid import UUID

from django.db import transaction

from setka.accounts.locking import lock_member
from setka.accounts.models import User
from setka.accounts.validators import validate_member_active
from setka.passes.errors import InvalidValidityError, NegativeBalanceError, PassNotAdjustableError
from setka.passes.models import Pass, PassStatus
from setka.passes.selectors import get_member_pass
from setka.passes.services.lifecycle import save_paid_pass


@transaction.atomic
def adjust_pass(
    *, member_id: UUID, pass_id: UUID, session_delta: int, valid_until: date, reason: str, author: User
) -> Pass:
    """Change the total and the remainder alike, so that the number of used sessions and the refund stay the same."""
    validate_member_active(lock_member(member_id))
    member_pass = get_member_pass(member_id=member_id, pass_id=pass_id)

    if member_pass.status in (PassStatus.PENDING_PAYMENT, PassStatus.CANCELLED):
        raise PassNotAdjustableError
    if member_pass.sessions_remaining + session_delta < 0:
        raise NegativeBalanceError
    if valid_until < member_pass.valid_from:
        raise InvalidValidityError

    member_pass.adjustments.create(
        author=author,
        session_delta=session_delta,
        previous_valid_until=member_pass.valid_until,
        valid_until=valid_until,
        reason=reason,
    )
    member_pass.sessions_total += session_delta
    member_pass.sessions_remaining += session_delta
    member_pass.valid_until = valid_until
    save_paid_pass(member_pass)
    return member_pass
