from django.utils.translation import gettext_lazy as _

from setka.core.errors import ApplicationError


class ConcurrentChangeError(ApplicationError):
    code = "concurrent_change"
    message = _("Someone else has just saved a change that clashes with this one. Check the details and try again.")


class DuplicateSubmissionError(ApplicationError):
    code = "duplicate_submission"
    message = _("This form has already been saved, so nothing was repeated.")


class MemberEmailTakenError(ApplicationError):
    code = "member_email_taken"
    message = _("A member or a staff account already has this e-mail.")


class SessionInUseError(ApplicationError):
    code = "session_in_use"
    message = _("Players have signed up for this session, so it can only be cancelled.")
