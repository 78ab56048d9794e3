from uuid import UUID

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from setka.passes.errors import PassNotEligibleError
from setka.passes.models import Pass, PassStatus
from setka.schedule.models import TrainingSession

INACTIVE_STATUS_REASONS = {
    PassStatus.PENDING_PAYMENT: _("This pass has not been paid for yet."),
    PassStatus.EXHAUSTED: _("This pass has no sessions left."),
    PassStatus.EXPIRED: _("This pass has expired."),
    PassStatus.CANCELLED: _("This pass has been cancelled."),
}


def get_ineligibility_reason(*, member_pass: Pass, session: TrainingSession) -> StrOrPromise | None:
    if member_pass.current_status != PassStatus.ACTIVE:
        return INACTIVE_STATUS_REASONS[member_pass.current_status]
    if session.local_date < member_pass.valid_from:
        return _("This pass starts after the session.")
    if session.local_date > member_pass.valid_until:
        return _("This pass ends before the session.")
    if member_pass.level_ids and session.level_id not in member_pass.level_ids:
        return _("This pass does not cover the session's level.")
    return None


def validate_pass_eligible(*, member_pass: Pass, session: TrainingSession) -> None:
    reason = get_ineligibility_reason(member_pass=member_pass, session=session)
    if reason is not None:
        raise PassNotEligibleError(reason)


def select_default_pass(*, member_id: UUID, session: TrainingSession) -> Pass:
    """Return the member's eligible pass that expires first."""
    active_passes = Pass.objects.filter(member_id=member_id, status=PassStatus.ACTIVE)
    for member_pass in active_passes.order_by("valid_until", "id"):
        if get_ineligibility_reason(member_pass=member_pass, session=session) is None:
            return member_pass
    raise PassNotEligibleError(_("There is no pass that fits this session."))
