from datetime import date, timedelta

from django.db.models import QuerySet

from setka.core.dates import get_day_start
from setka.schedule.models import TrainingSession


def list_sessions(*, first_date: date, last_date: date) -> QuerySet[TrainingSession]:
    """Return the sessions that start between the two school dates, both inclusive."""
    return TrainingSession.objects.filter(
        starts_at__gte=get_day_start(first_date), starts_at__lt=get_day_start(last_date + timedelta(days=1))
    ).order_by("starts_at", "id")
