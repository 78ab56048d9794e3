from django.utils.translation import gettext_lazy as _

from setka.core.errors import NotFoundError


class SessionNotFoundError(NotFoundError):
    message = _("This session is not on the schedule.")
