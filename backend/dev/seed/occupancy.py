"""Books background members into seeded sessions, and sells them the passes that they need."""

from collections import defaultdict
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from dev.seed.batch import Batch
from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.members import MEMBER_IDS, MEMBER_IDS_BY_LEVEL
from dev.seed.purchases import build_pass, covers_session
from dev.seed.schedule import PAST_DAY_COUNT
from dev.seed.school import SeededSchool
from dev.seed.timetable import Slot, build_session_id, list_slots
from setka.accounts.models import Member
from setka.bookings.models import Booking, BookingStatus
from setka.core.locking import lock_rows
from setka.passes.models import Pass, PassStatus
from setka.schedule.models import SessionStatus, TrainingSession
from setka.schedule.serializers import DEFAULT_RANGE_DAYS

NO_SHOW_PROBABILITY = 0.06
MAX_BOOKING_LEAD_DAYS = 10


def seed_occupancy(school: SeededSchool) -> None:
    """Fill the seeded sessions that were never booked, up to the last date that the app's schedule shows."""
    days = [get_relative_date(day_offset) for day_offset in range(-PAST_DAY_COUNT, DEFAULT_RANGE_DAYS)]
    slots = {build_session_id(day, slot): slot for day in days for slot in list_slots(day)}
    has_bookings = Exists(Booking.objects.filter(session=OuterRef("id")))
    sessions = lock_rows(TrainingSession.objects.filter(~has_bookings, id__in=slots, booked_count=0))
    if not sessions:
        return

    generator = BookingGenerator(school)
    for session in sorted(sessions, key=lambda session: session.starts_at):
        generator.fill_session(session, slots[session.id])
    generator.batch.save()


class BookingGenerator:
    def __init__(self, school: SeededSchool) -> None:
        self.school = school
        self.batch = Batch()
        self.random = Random(timezone.localdate().toordinal())
        members = lock_rows(Member.objects.filter(id__in=MEMBER_IDS, deactivated_at=None))
        self.members = {member.id: member for member in members}
        # One booking for each member and date rules out overlapping bookings.
        self.booked_dates = set(
            Booking.objects.filter(member__in=members).values_list("member_id", "session__starts_at__date")
        )
        self.passes: dict[UUID, list[Pass]] = defaultdict(list)
        for member_pass in Pass.objects.filter(member__in=members, status=PassStatus.ACTIVE).select_related("order"):
            self.passes[member_pass.member_id].append(member_pass)

    def fill_session(self, session: TrainingSession, slot: Slot) -> None:
        demand, day = slot.demand, session.local_date
        members = [
            self.members[member_id]
            for member_id in MEMBER_IDS_BY_LEVEL[slot.level_name]
            if member_id in self.members and (member_id, day) not in self.booked_dates
        ]
        self.random.shuffle(members)
        remaining_capacity = self.random.randint(demand.min_remaining_capacity, demand.max_remaining_capacity)
        booking_count = max(1, session.capacity - remaining_capacity)

        for member in members[:booking_count]:
            self._add_booking(member, session)
        if session.remaining_capacity == 0 and not session.has_started:
            for member in members[booking_count:][: demand.waitlist_count]:
                if self._find_or_buy_pass(member, session, paid_at=self._pick_booking_time(session)):
                    self.batch.add_waitlist_entry(member=member, session=session)

    def _add_booking(self, member: Member, session: TrainingSession) -> None:
        booked_at = self._pick_booking_time(session)
        member_pass = self._find_or_buy_pass(member, session, paid_at=booked_at)
        if member_pass is None:
            return

        created_at = max(booked_at, member_pass.created_at)
        booking = Booking(member=member, session=session, member_pass=member_pass, created_at=created_at)
        if session.status == SessionStatus.CANCELLED:
            booking.status = BookingStatus.CANCELLED_BY_SCHOOL
            booking.cancelled_at = min(session.cancellation_deadline, timezone.now())
        elif session.ends_at < timezone.now():
            is_no_show = self.random.random() < NO_SHOW_PROBABILITY
            booking.status = BookingStatus.NO_SHOW if is_no_show else BookingStatus.ATTENDED
        self.batch.add_booking(booking)
        self.booked_dates.add((member.id, session.local_date))

    def _pick_booking_time(self, session: TrainingSession) -> datetime:
        lead_time = timedelta(days=self.random.randint(1, MAX_BOOKING_LEAD_DAYS))
        day = min(session.local_date, timezone.localdate()) - lead_time
        return build_datetime(day, self.random.randint(9, 21), self.random.randrange(60))

    def _find_or_buy_pass(self, member: Member, session: TrainingSession, *, paid_at: datetime) -> Pass | None:
        """Return None if the products have been edited so that none covers `session`."""
        for member_pass in self.passes[member.id]:
            if covers_session(member_pass, session):
                return member_pass

        products = [product for product in self.school.products.values() if product.is_on_sale]
        self.random.shuffle(products)
        for product in products:
            member_pass = build_pass(member=member, product=product, school=self.school.settings, paid_at=paid_at)
            if covers_session(member_pass, session):
                self.batch.add_pass(member_pass)
                self.passes[member.id].append(member_pass)
                return member_pass
        return None
