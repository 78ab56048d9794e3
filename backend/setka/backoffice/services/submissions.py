from uuid import UUID

from setka.backoffice.errors import DuplicateSubmissionError
from setka.backoffice.models import FormSubmission


def record_submission(submission_id: UUID) -> None:
    """Call it first in the action's transaction. A concurrent duplicate waits here, before it holds any row lock."""
    _, is_created = FormSubmission.objects.get_or_create(id=submission_id)
    if not is_created:
        raise DuplicateSubmissionError
