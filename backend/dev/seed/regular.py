"""The history of the regular player. Every `day_offset` is relative to today."""

from datetime import datetime, timedelta

from django.db.models import F, QuerySet
from django.utils import timezone

from dev.seed.batch import Batch
from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.purchases import build_pass, build_single_visit_order, covers_session
from dev.seed.school import SeededSchool
from setka.accounts.models import Member
from setka.billing.models import OrderStatus
from setka.bookings.models import Booking, BookingStatus
from setka.passes.models import Pass
from setka.schedule.models import SessionStatus, TrainingSession
from setka.schedule.selectors import list_sessions


def seed_regular_history(member: Member, school: SeededSchool) -> None:
    history = HistoryBuilder(member, school)

    expired_pass = history.buy_pass("4 sessions", day_offset=-50)
    for day_offset in (-41, -38, -34):
        history.book_session(expired_pass, day_offset, BookingStatus.ATTENDED)

    history.decline_pass_order("8 sessions", day_offset=-32)
    exhausted_pass = history.buy_pass("8 sessions", day_offset=-32)
    for day_offset in (-31, -28, -24, -19, -16, -9):
        history.book_session(exhausted_pass, day_offset, BookingStatus.ATTENDED)
    history.book_session(exhausted_pass, -21, BookingStatus.NO_SHOW)
    history.cancel_booking(exhausted_pass, -14, deadline_offset=timedelta(hours=-3))
    history.cancel_booking(exhausted_pass, -12, deadline_offset=timedelta(hours=1))

    current_pass = history.buy_pass("8 sessions", day_offset=-7)
    history.book_session(current_pass, -6, BookingStatus.ATTENDED)
    history.refund_single_visit(day_offset=-2)
    for day_offset in (1, 3):
        history.book_session(current_pass, day_offset, BookingStatus.BOOKED)
    history.book_cancelled_session(current_pass)
    history.join_waitlist()

    history.buy_pass("4 sessions", day_offset=-1)
    history.batch.save()


def renew_pass(member: Member, school: SeededSchool) -> None:
    """Sell a pass once every earlier one has ended, so that the login can book in a database of any age."""
    if not member.passes.filter(valid_until__gte=timezone.localdate()).exists():
        history = HistoryBuilder(member, school)
        history.buy_pass("8 sessions", day_offset=-1)
        history.batch.save()


class HistoryBuilder:
    """Omits a booking whose session or pass has been edited so that it no longer fits."""

    def __init__(self, member: Member, school: SeededSchool) -> None:
        self.member = member
        self.school = school
        self.batch = Batch()

    def buy_pass(self, product_name: str, *, day_offset: int, minute: int = 41) -> Pass:
        member_pass = build_pass(
            member=self.member,
            product=self.school.products[product_name],
            school=self.school.settings,
            paid_at=build_datetime(get_relative_date(day_offset), 9, minute),
        )
        self.batch.add_pass(member_pass)
        return member_pass

    def decline_pass_order(self, product_name: str, *, day_offset: int) -> None:
        order = self.buy_pass(product_name, day_offset=day_offset, minute=35).order
        order.status = OrderStatus.FAILED
        order.paid_at = None

    def book_session(self, member_pass: Pass, day_offset: int, status: BookingStatus) -> None:
        if session := self._find_session(day_offset):
            self._add_pass_booking(member_pass, session, status)

    def cancel_booking(self, member_pass: Pass, day_offset: int, *, deadline_offset: timedelta) -> None:
        if session := self._find_session(day_offset):
            cancelled_at = session.cancellation_deadline + deadline_offset
            self._add_pass_booking(member_pass, session, BookingStatus.CANCELLED_BY_MEMBER, cancelled_at)

    def book_cancelled_session(self, member_pass: Pass) -> None:
        if session := _lock_sessions_between(2, 13).filter(status=SessionStatus.CANCELLED).first():
            cancelled_at = timezone.now() - timedelta(hours=2)
            self._add_pass_booking(member_pass, session, BookingStatus.CANCELLED_BY_SCHOOL, cancelled_at)

    def join_waitlist(self) -> None:
        if session := _lock_sessions_between(2, 13).filter(waitlist_count__gt=0, booked_count=F("capacity")).first():
            self.batch.add_waitlist_entry(member=self.member, session=session)

    def refund_single_visit(self, *, day_offset: int) -> None:
        session = self._find_session(day_offset)
        if session is None:
            return
        cancelled_at = session.cancellation_deadline - timedelta(days=1)
        order = build_single_visit_order(member=self.member, session=session, paid_at=cancelled_at - timedelta(days=2))
        self.batch.add_order(order)
        self.batch.add_booking(
            Booking(
                member=self.member,
                session=session,
                order=order,
                status=BookingStatus.CANCELLED_BY_MEMBER,
                created_at=order.created_at,
                cancelled_at=cancelled_at,
            )
        )
        self.batch.add_refund(order, refunded_at=cancelled_at)

    def _find_session(self, day_offset: int) -> TrainingSession | None:
        sessions = _lock_sessions_between(day_offset, day_offset).filter(level=self.school.levels["Intermediate"])
        return sessions.filter(status=SessionStatus.SCHEDULED, booked_count__lt=F("capacity")).last()

    def _add_pass_booking(
        self, member_pass: Pass, session: TrainingSession, status: BookingStatus, cancelled_at: datetime | None = None
    ) -> None:
        if not covers_session(member_pass, session):
            return
        self.batch.add_booking(
            Booking(
                member=self.member,
                session=session,
                member_pass=member_pass,
                status=status,
                created_at=max(member_pass.created_at, min(session.starts_at, timezone.now()) - timedelta(days=3)),
                cancelled_at=cancelled_at,
            )
        )


def _lock_sessions_between(first_day_offset: int, last_day_offset: int) -> QuerySet[TrainingSession]:
    first_date, last_date = get_relative_date(first_day_offset), get_relative_date(last_day_offset)
    return list_sessions(first_date=first_date, last_date=last_date).select_for_update(no_key=True)
