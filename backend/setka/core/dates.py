from datetime import date, datetime, time

from django.utils import timezone

# Request dates are limited to this range, so that date arithmetic cannot overflow.
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2999, 12, 31)


def get_day_start(day: date) -> datetime:
    """Return midnight at the start of `day` in the school's time zone."""
    return timezone.make_aware(datetime.combine(day, time.min))
