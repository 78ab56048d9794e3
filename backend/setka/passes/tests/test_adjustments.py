from datetime import timedelta

import pytest
from django.utils import timezone

from setka.accounts.errors import MemberDeactivatedError
from setka.accounts.tests.factories import UserFactory
from setka.passes.errors import InvalidValidityError, NegativeBalanceError, PassNotAdjustableError, PassNotFoundError
from setka.passes.models import Pass, PassStatus
from setka.passes.pricing import calculate_refund
from setka.passes.services.adjustments import adjust_pass
from setka.passes.tests.factories import PassFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("now")]


def apply_adjustment(member_pass, **overrides):
    arguments = {
        "member_id": member_pass.member_id,
        "pass_id": member_pass.id,
        "session_delta": 0,
        "valid_until": member_pass.valid_until,
        "reason": "Injury",
        "author": UserFactory(is_staff=True),
    }
    adjust_pass(**arguments | overrides)
    return Pass.objects.get(id=member_pass.id)


@pytest.mark.parametrize(("session_delta", "expected"), [(2, (10, 7, "active")), (-5, (3, 0, "exhausted"))])
def test_adjustment_changes_the_total_and_the_remainder_alike(session_delta, expected):
    adjusted = apply_adjustment(PassFactory(sessions_total=8, sessions_remaining=5), session_delta=session_delta)

    assert (adjusted.sessions_total, adjusted.sessions_remaining, adjusted.status) == expected


def test_adjustment_keeps_the_refund():
    member_pass = PassFactory(price_paid=720_000, sessions_total=8, sessions_remaining=5)

    assert calculate_refund(apply_adjustment(member_pass, session_delta=2)) == 360_000


def test_adjustment_is_recorded_with_its_author_and_reason():
    member_pass, author = PassFactory(), UserFactory(is_staff=True)
    valid_until = member_pass.valid_until + timedelta(days=7)

    apply_adjustment(member_pass, session_delta=1, valid_until=valid_until, reason="Illness", author=author)

    adjustment = member_pass.adjustments.get()
    assert (adjustment.author, adjustment.reason, adjustment.session_delta) == (author, "Illness", 1)
    assert (adjustment.previous_valid_until, adjustment.valid_until) == (member_pass.valid_until, valid_until)


def test_later_valid_until_reactivates_an_expired_pass():
    member_pass = PassFactory(status=PassStatus.EXPIRED, valid_until=timezone.localdate() - timedelta(days=1))

    assert apply_adjustment(member_pass, valid_until=timezone.localdate()).status == PassStatus.ACTIVE


def test_adjustment_cannot_remove_more_sessions_than_remain():
    with pytest.raises(NegativeBalanceError):
        apply_adjustment(PassFactory(sessions_remaining=5), session_delta=-6)


def test_adjustment_cannot_end_the_pass_before_it_starts():
    member_pass = PassFactory()

    with pytest.raises(InvalidValidityError):
        apply_adjustment(member_pass, valid_until=member_pass.valid_from - timedelta(days=1))


@pytest.mark.parametrize("status", [PassStatus.PENDING_PAYMENT, PassStatus.CANCELLED])
def test_unpaid_or_cancelled_pass_cannot_be_adjusted(status):
    with pytest.raises(PassNotAdjustableError):
        apply_adjustment(PassFactory(status=status), session_delta=1)


def test_pass_of_a_deactivated_member_cannot_be_adjusted(now):
    with pytest.raises(MemberDeactivatedError):
        apply_adjustment(PassFactory(member__deactivated_at=now), session_delta=1)


def test_pass_of_another_member_is_not_found(member):
    with pytest.raises(PassNotFoundError):
        apply_adjustment(PassFactory(), member_id=member.id)
