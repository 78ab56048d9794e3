from datetime import date, datetime, timedelta

import pytest
from django.utils import timezone

from setka.passes.eligibility import get_ineligibility_reason, select_default_pass, validate_pass_eligible
from setka.passes.errors import PassNotEligibleError
from setka.passes.models import PassStatus
from setka.passes.tests.factories import PassFactory
from setka.schedule.tests.factories import LevelFactory, SessionFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("now")]


@pytest.mark.parametrize(
    ("status", "expected_message"),
    [
        (PassStatus.PENDING_PAYMENT, "This pass has not been paid for yet."),
        (PassStatus.EXHAUSTED, "This pass has no sessions left."),
        (PassStatus.EXPIRED, "This pass has expired."),
        (PassStatus.CANCELLED, "This pass has been cancelled."),
    ],
)
def test_inactive_pass_is_refused_with_its_reason(status, expected_message):
    with pytest.raises(PassNotEligibleError) as error:
        validate_pass_eligible(member_pass=PassFactory(status=status), session=SessionFactory())

    assert error.value.build_body() == {"code": "pass_not_eligible", "message": expected_message}


@pytest.mark.parametrize(
    ("starts_at", "expected_reason"),
    [
        ("2027-02-09T23:59+03:00", "This pass starts after the session."),
        ("2027-02-10T00:00+03:00", None),
        ("2027-02-20T23:59+03:00", None),
        ("2027-02-21T00:00+03:00", "This pass ends before the session."),
    ],
)
def test_validity_includes_both_dates_in_school_time(time_machine, starts_at, expected_reason):
    time_machine.move_to("2027-02-01T12:00+03:00")
    member_pass = PassFactory(valid_from=date(2027, 2, 10), valid_until=date(2027, 2, 20))
    session = SessionFactory(starts_at=datetime.fromisoformat(starts_at))

    assert get_ineligibility_reason(member_pass=member_pass, session=session) == expected_reason


def test_pass_covers_a_listed_level():
    session = SessionFactory()
    member_pass = PassFactory(level_ids=[LevelFactory().id, session.level_id])

    assert get_ineligibility_reason(member_pass=member_pass, session=session) is None


def test_pass_does_not_cover_an_unlisted_level():
    reason = get_ineligibility_reason(member_pass=PassFactory(level_ids=[LevelFactory().id]), session=SessionFactory())

    assert reason == "This pass does not cover the session's level."


def test_default_pass_is_the_eligible_one_that_expires_first(member):
    today = timezone.localdate()
    PassFactory(member=member, valid_until=today + timedelta(days=20))
    PassFactory(member=member, valid_until=today + timedelta(days=5), level_ids=[LevelFactory().id])
    expected = PassFactory(member=member, valid_until=today + timedelta(days=10))

    assert select_default_pass(member_id=member.id, session=SessionFactory()) == expected


def test_default_pass_is_never_that_of_another_member(member):
    PassFactory()

    with pytest.raises(PassNotEligibleError):
        select_default_pass(member_id=member.id, session=SessionFactory())
