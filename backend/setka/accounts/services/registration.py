from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone

from setka.accounts.errors import EmailTakenError, VerificationRequiredError
from setka.accounts.models import CodePurpose, Member, User
from setka.accounts.selectors import find_active_member
from setka.accounts.services.codes import redeem_code, request_code
from setka.accounts.services.tokens import TokenPair, issue_tokens
from setka.accounts.tasks import send_welcome_email
from setka.core.after_commit import enqueue_task


def register_account(
    *, email: str, password: str, name: str, phone: str, language: str, code: str | None = None
) -> TokenPair:
    """Create an account. If the school has a member with `email`, link it once `code` proves the address."""
    # The member is read before the user. Otherwise a registration that commits between the two reads would look
    # like a member without an account.
    known_member = find_active_member(email)
    if User.objects.filter(email=email).exists():
        raise EmailTakenError

    password_hash = make_password(password)
    if known_member is None:
        return _create_account(Member(email=email), password_hash, name=name, phone=phone, language=language)

    if code is None:
        request_code(email=email, purpose=CodePurpose.LINK_ACCOUNT, language=language)
        raise VerificationRequiredError
    with redeem_code(email=email, purpose=CodePurpose.LINK_ACCOUNT, code=code) as member:
        return _create_account(member, password_hash, name=name, phone=phone, language=language)


@transaction.atomic
def _create_account(member: Member, password_hash: str, *, name: str, phone: str, language: str) -> TokenPair:
    member.name = name
    member.phone = phone
    member.language = language
    member.consented_at = timezone.now()
    try:
        member.user = User.objects.create(email=member.email, password=password_hash)
        member.save()
    except IntegrityError as error:
        raise EmailTakenError from error

    enqueue_task(send_welcome_email, member.id)
    return issue_tokens(member.user)
