from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from setka.accounts.models import Member

MAX_DELETION_DURATION = timedelta(days=30)
# Covers the interval of process_due_deletions and the retries of the last e-mail.
PROCESSING_MARGIN = timedelta(hours=6)


def list_members_due_for_deletion() -> QuerySet[Member]:
    latest_request_time = timezone.now() - MAX_DELETION_DURATION + PROCESSING_MARGIN
    return Member.objects.filter(deactivated_at=None, deletion_requested_at__lte=latest_request_time)


def list_members_being_deleted() -> QuerySet[Member]:
    return Member.objects.filter(deactivated_at__isnull=False, anonymized_at=None)
