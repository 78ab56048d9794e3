from django.db import models
from django.utils import timezone

from setka.accounts.models import Member
from setka.core.models import UUIDModel


class DeletionEmail(UUIDModel):
    """Records that the member's last e-mail was sent, so that a resumed deletion does not repeat it."""

    member = models.OneToOneField(Member, on_delete=models.CASCADE, related_name="+")
    sent_at = models.DateTimeField(default=timezone.now)
