"""Six-digit codes that prove access to a member's e-mail address."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from setka.accounts.errors import InvalidCodeError
from setka.accounts.locking import lock_member
from setka.accounts.models import CodePurpose, Member, VerificationCode
from setka.accounts.selectors import find_active_member
from setka.accounts.tasks import send_verification_code
from setka.core.after_commit import enqueue_task
from setka.core.rate_limits import enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=15)
MAX_CODE_ATTEMPTS = 5


def request_code(*, email: str, purpose: CodePurpose, language: str) -> None:
    """E-mail a code that replaces any earlier one. The caller cannot tell whether `email` is known."""
    enforce_rate_limit(scope="code_by_account", identifier=email)
    member = find_active_member(email)
    if member is None or (purpose == CodePurpose.RESET_PASSWORD and member.user_id is None):
        return

    with transaction.atomic():
        if not lock_member(member.id).is_active:
            return
        member.verification_codes.filter(purpose=purpose).delete()
        verification_code = member.verification_codes.create(
            purpose=purpose, language=language, expires_at=timezone.now() + CODE_LIFETIME
        )
        enqueue_task(send_verification_code, verification_code.id)


@contextmanager
def redeem_code(*, email: str, purpose: CodePurpose, code: str) -> Iterator[Member]:
    """Consume the code, and yield its member, locked, inside the transaction that consumes it."""
    verification_code = _count_attempt(email=email, purpose=purpose)
    if not constant_time_compare(code, verification_code.digits):
        raise InvalidCodeError

    with transaction.atomic():
        member = lock_member(verification_code.member_id)
        deleted_count, _ = verification_code.delete()
        if deleted_count == 0 or not member.is_active:
            raise InvalidCodeError
        member.email_verified_at = timezone.now()
        member.save(update_fields=["email_verified_at"])
        yield member


# durable=True: inside an outer transaction, InvalidCodeError would roll the attempt back.
@transaction.atomic(durable=True)
def _count_attempt(*, email: str, purpose: CodePurpose) -> VerificationCode:
    usable_codes = VerificationCode.objects.filter(expires_at__gt=timezone.now(), attempt_count__lt=MAX_CODE_ATTEMPTS)
    verification_code = usable_codes.filter(member__email=email, purpose=purpose).first()
    if verification_code is None:
        raise InvalidCodeError
    if usable_codes.filter(id=verification_code.id).update(attempt_count=F("attempt_count") + 1) == 0:
        raise InvalidCodeError
    return verification_code
