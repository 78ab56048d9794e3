"""The weekly timetable, and the slots that it gives each date."""

import calendar
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dev.seed.ids import build_seed_id

CANCELLATION_INTERVAL_DAYS = 8


@dataclass(frozen=True)
class Demand:
    min_remaining_capacity: int
    max_remaining_capacity: int
    waitlist_count: int = 0


MODERATE = Demand(4, 8)
NEARLY_FULL = Demand(1, 3)
FULL = Demand(0, 0)
WAITLISTED = Demand(0, 0, waitlist_count=2)


@dataclass(frozen=True)
class Slot:
    start_time: str
    duration_minutes: int
    level_name: str
    hall_name: str
    coach_name: str
    capacity: int
    demand: Demand


# Each day has two Intermediate slots: is_slot_cancelled may cancel the first, and the regular books the second.
SLOTS_BY_WEEKDAY: dict[int, list[Slot]] = {
    calendar.MONDAY: [
        Slot("12:30", 90, "Intermediate", "Dinamo", "Pavel Kim", 10, MODERATE),
        Slot("18:00", 90, "Beginner", "Sokolniki", "Olga Belova", 12, MODERATE),
        Slot("19:30", 90, "Intermediate", "Taganka", "Denis Orlov", 12, MODERATE),
        Slot("20:00", 120, "Pro", "Sokolniki", "Elena Gromova", 14, NEARLY_FULL),
        Slot("21:00", 90, "Advanced", "Dinamo", "Marat Safonov", 12, FULL),
    ],
    calendar.TUESDAY: [
        Slot("07:30", 90, "Intermediate", "Taganka", "Irina Volkova", 12, MODERATE),
        Slot("18:30", 90, "Beginner", "Dinamo", "Pavel Kim", 16, MODERATE),
        Slot("19:00", 90, "Intermediate", "Sokolniki", "Olga Belova", 12, NEARLY_FULL),
        Slot("20:00", 90, "Advanced", "Taganka", "Denis Orlov", 14, MODERATE),
    ],
    calendar.WEDNESDAY: [
        Slot("12:30", 90, "Intermediate", "Dinamo", "Pavel Kim", 8, NEARLY_FULL),
        Slot("18:00", 90, "Beginner", "Sokolniki", "Irina Volkova", 14, MODERATE),
        Slot("19:30", 90, "Intermediate", "Taganka", "Denis Orlov", 12, MODERATE),
        Slot("19:45", 90, "Advanced", "Sokolniki", "Elena Gromova", 12, MODERATE),
        Slot("20:30", 120, "Pro", "Dinamo", "Marat Safonov", 14, MODERATE),
    ],
    calendar.THURSDAY: [
        Slot("07:30", 90, "Beginner", "Taganka", "Irina Volkova", 12, MODERATE),
        Slot("18:00", 90, "Intermediate", "Dinamo", "Elena Gromova", 10, FULL),
        Slot("19:00", 90, "Intermediate", "Sokolniki", "Olga Belova", 12, MODERATE),
        Slot("19:30", 90, "Beginner", "Taganka", "Pavel Kim", 12, NEARLY_FULL),
        Slot("21:00", 90, "Advanced", "Dinamo", "Marat Safonov", 14, MODERATE),
    ],
    calendar.FRIDAY: [
        Slot("17:30", 90, "Intermediate", "Sokolniki", "Irina Volkova", 12, MODERATE),
        Slot("18:00", 90, "Beginner", "Taganka", "Olga Belova", 12, FULL),
        Slot("19:30", 90, "Intermediate", "Sokolniki", "Pavel Kim", 18, MODERATE),
        Slot("20:00", 90, "Advanced", "Taganka", "Denis Orlov", 12, NEARLY_FULL),
        Slot("20:30", 120, "Pro", "Dinamo", "Marat Safonov", 14, MODERATE),
    ],
    calendar.SATURDAY: [
        Slot("10:00", 90, "Beginner", "Sokolniki", "Irina Volkova", 16, MODERATE),
        Slot("11:00", 120, "Advanced", "Dinamo", "Marat Safonov", 12, WAITLISTED),
        Slot("12:00", 90, "Intermediate", "Sokolniki", "Olga Belova", 12, NEARLY_FULL),
        Slot("14:00", 120, "Pro", "Dinamo", "Elena Gromova", 14, MODERATE),
        Slot("15:00", 90, "Beginner", "Taganka", "Pavel Kim", 12, MODERATE),
        Slot("17:00", 90, "Intermediate", "Taganka", "Denis Orlov", 14, MODERATE),
    ],
    calendar.SUNDAY: [
        Slot("10:30", 90, "Beginner", "Dinamo", "Pavel Kim", 12, MODERATE),
        Slot("12:00", 90, "Intermediate", "Taganka", "Irina Volkova", 12, MODERATE),
        Slot("16:00", 120, "Advanced", "Dinamo", "Elena Gromova", 12, NEARLY_FULL),
        Slot("18:00", 90, "Intermediate", "Sokolniki", "Denis Orlov", 12, MODERATE),
    ],
}


def list_slots(day: date) -> list[Slot]:
    return SLOTS_BY_WEEKDAY[day.weekday()]


def build_session_id(day: date, slot: Slot) -> UUID:
    return build_seed_id("session", day, slot.start_time, slot.hall_name)


def is_slot_cancelled(day: date, slot: Slot) -> bool:
    first_intermediate_slot = next(candidate for candidate in list_slots(day) if candidate.level_name == "Intermediate")
    return day.toordinal() % CANCELLATION_INTERVAL_DAYS == 0 and slot == first_intermediate_slot
