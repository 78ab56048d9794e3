from celery import shared_task
from django.db import transaction
from django.utils import timezone

from setka.accounts.locking import lock_member
from setka.passes.models import Pass, PassStatus
from setka.passes.services.lifecycle import save_paid_pass


@shared_task
def expire_passes() -> None:
    for member_pass in Pass.objects.filter(status=PassStatus.ACTIVE, valid_until__lt=timezone.localdate()):
        with transaction.atomic():
            lock_member(member_pass.member_id)
            member_pass.refresh_from_db()
            save_paid_pass(member_pass)
