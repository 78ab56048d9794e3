from datetime import date, datetime, time, timedelta

from django.utils import timezone


def get_relative_date(day_offset: int) -> date:
    return timezone.localdate() + timedelta(days=day_offset)


def build_datetime(day: date, hour: int, minute: int = 0) -> datetime:
    return timezone.make_aware(datetime.combine(day, time(hour, minute)))
