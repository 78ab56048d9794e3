from django.contrib.auth.backends import ModelBackend
from django.contrib.auth.hashers import make_password
from django.db import transaction

from setka.accounts.errors import InvalidCredentialsError
from setka.accounts.locking import lock_member
from setka.accounts.models import CodePurpose, User
from setka.accounts.selectors import find_active_member
from setka.accounts.services.codes import redeem_code
from setka.accounts.services.tokens import TokenPair, issue_tokens, revoke_member_tokens


def authenticate_member(*, email: str, password: str) -> TokenPair:
    # ModelBackend is called directly because the other configured backends guard the back office only.
    user = ModelBackend().authenticate(None, username=email, password=password)
    member = find_active_member(email)
    if user is None or member is None or member.user_id != user.id:
        raise InvalidCredentialsError

    with transaction.atomic():
        member = lock_member(member.id)
        # A deactivation or reset that committed while the hash was being checked must not leave this sign-in valid.
        if not member.is_active or not User.objects.filter(id=user.id, password=user.password).exists():
            raise InvalidCredentialsError
        return issue_tokens(user)


def reset_password(*, email: str, code: str, password: str) -> TokenPair:
    password_hash = make_password(password)
    with redeem_code(email=email, purpose=CodePurpose.RESET_PASSWORD, code=code) as member:
        user = User.objects.get(member=member)
        user.password = password_hash
        user.save(update_fields=["password"])
        revoke_member_tokens(member.id)
        return issue_tokens(user)
