from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from setka.accounts.models import User
from setka.core.models import UUIDModel


class StaffAccount(User):
    class Meta:
        proxy = True
        verbose_name = _("staff account")
        verbose_name_plural = _("staff accounts")


class FormSubmission(UUIDModel):
    """The idempotency key of a form whose action has been committed."""

    created_at = models.DateTimeField(default=timezone.now)
