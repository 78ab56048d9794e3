from datetime import date, time, timedelta

from dev.seed.dates import build_datetime, get_relative_date
from dev.seed.descriptions import DESCRIPTIONS_BY_LEVEL
from dev.seed.school import SeededSchool
from dev.seed.timetable import Slot, build_session_id, is_slot_cancelled, list_slots
from setka.schedule.models import SessionStatus, TrainingSession

PAST_DAY_COUNT = 42
FUTURE_DAY_COUNT = 28
SINGLE_PRICES_BY_DURATION = {90: 120_000, 120: 150_000}


def seed_schedule(school: SeededSchool) -> None:
    """Create the sessions of each date that has no seeded session yet."""
    days = [get_relative_date(day_offset) for day_offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT)]
    existing_ids = set(TrainingSession.objects.values_list("id", flat=True))
    new_days = [day for day in days if existing_ids.isdisjoint(build_session_id(day, slot) for slot in list_slots(day))]

    # ON CONFLICT DO NOTHING also skips a session whose hall or coach is taken by one that staff added.
    TrainingSession.objects.bulk_create(
        [_build_session(school, day, slot) for day in new_days for slot in list_slots(day)], ignore_conflicts=True
    )


def _build_session(school: SeededSchool, day: date, slot: Slot) -> TrainingSession:
    start_time = time.fromisoformat(slot.start_time)
    starts_at = build_datetime(day, start_time.hour, start_time.minute)
    descriptions = DESCRIPTIONS_BY_LEVEL[slot.level_name]
    return TrainingSession(
        id=build_session_id(day, slot),
        hall=school.halls[slot.hall_name],
        level=school.levels[slot.level_name],
        coach=school.coaches[slot.coach_name],
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=slot.duration_minutes),
        cancellation_deadline=starts_at - school.settings.cancellation_notice,
        capacity=slot.capacity,
        single_price=SINGLE_PRICES_BY_DURATION[slot.duration_minutes],
        description=descriptions[(day.toordinal() + day.isocalendar().week + start_time.hour) % len(descriptions)],
        status=SessionStatus.CANCELLED if is_slot_cancelled(day, slot) else SessionStatus.SCHEDULED,
        version=1,
    )
