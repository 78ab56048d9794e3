"""An administrator is a staff user with is_superuser. Any other staff user is a coach."""

from typing import cast

from django.db import models
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from setka.accounts.models import User
from setka.schedule.models import TrainingSession


class Role(models.TextChoices):
    ADMINISTRATOR = "administrator", _("Administrator")
    COACH = "coach", _("Coach")


def get_role(user: User) -> Role:
    return Role.ADMINISTRATOR if user.is_superuser else Role.COACH


def get_staff_user(request: HttpRequest) -> User:
    """Return the user of a request that has passed AdminSite.admin_view."""
    return cast("User", request.user)


def filter_visible_sessions(sessions: models.QuerySet[TrainingSession], user: User) -> models.QuerySet[TrainingSession]:
    sessions = sessions.select_related("hall", "level", "coach")
    return sessions if user.is_superuser else sessions.filter(coach__user=user)
