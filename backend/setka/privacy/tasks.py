from uuid import UUID

from celery import shared_task
from django.db import OperationalError

from setka.core.mail import MAIL_ERRORS
from setka.privacy.deletion import complete_deletion, deactivate_member_if_due
from setka.privacy.selectors import list_members_being_deleted, list_members_due_for_deletion


@shared_task(autoretry_for=(*MAIL_ERRORS, OperationalError), retry_backoff=30, max_retries=5)
def anonymize_member(member_id: UUID) -> None:
    complete_deletion(member_id)


@shared_task
def process_due_deletions() -> None:
    """Start the deletions that are about to reach their time limit, and resume interrupted ones."""
    for member in list_members_due_for_deletion():
        deactivate_member_if_due(member.id)
    for member in list_members_being_deleted():
        anonymize_member.delay(member.id)
