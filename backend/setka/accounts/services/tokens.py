from dataclasses import dataclass
from typing import TypeVar, cast
from uuid import UUID

from django.db import DEFAULT_DB_ALIAS
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from setka.accounts.models import Member, TokenGrant, User
from setka.core.after_commit import get_member_group, send_group_message
from setka.core.errors import NotAuthenticatedError

GRANT_CLAIM = "grant_id"
# Every request of a member runs this query, and compiling it from a QuerySet costs more than executing it.
GRANT_MEMBER_SQL = """
    SELECT * FROM accounts_member WHERE user_id = (
        SELECT id FROM accounts_user WHERE is_active AND id = (SELECT user_id FROM accounts_tokengrant WHERE id = %s)
    )
"""

TokenT = TypeVar("TokenT", bound=Token)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str
    member_id: UUID


def issue_tokens(user: User) -> TokenPair:
    grant = TokenGrant.objects.create(user=user, expires_at=timezone.now() + RefreshToken.lifetime)
    refresh_token = RefreshToken.for_user(user)
    refresh_token[GRANT_CLAIM] = str(grant.id)
    return TokenPair(str(refresh_token.access_token), str(refresh_token), user.member.id)


def refresh_tokens(*, refresh_token: str) -> TokenPair:
    """Issue a new access token. The refresh token does not rotate, so a lost response signs nobody out."""
    token = decode_token(RefreshToken, refresh_token)
    return TokenPair(str(token.access_token), refresh_token, get_token_user(token).member.id)


def get_token_user(token: Token) -> User:
    """Return the user, with the member loaded, unless the token's grant has been revoked."""
    member = next(iter(Member.objects.raw(GRANT_MEMBER_SQL, [token[GRANT_CLAIM]])), None)
    if member is None:
        raise NotAuthenticatedError
    # The user's other fields are deferred.
    member.user = User.from_db(DEFAULT_DB_ALIAS, ["id"], [member.user_id])
    return member.user


def revoke_refresh_token(*, refresh_token: str) -> None:
    _revoke_grants(TokenGrant.objects.filter(id=decode_token(RefreshToken, refresh_token)[GRANT_CLAIM]))


def revoke_member_tokens(member_id: UUID) -> None:
    _revoke_grants(TokenGrant.objects.filter(user__member=member_id))


def _revoke_grants(grants: QuerySet[TokenGrant]) -> None:
    revoked_grants = list(grants.values_list("id", "user__member"))
    grants.delete()
    for grant_id, member_id in revoked_grants:
        send_group_message(get_member_group(member_id), {"type": "revoke_grant", "grant_id": str(grant_id)})


def decode_token(token_class: type[TokenT], encoded_token: str) -> TokenT:
    try:
        # simplejwt annotates this parameter as Token, but it takes the encoded string.
        return token_class(cast("Token", encoded_token))
    except TokenError as error:
        raise NotAuthenticatedError from error
