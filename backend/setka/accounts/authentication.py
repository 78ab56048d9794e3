from rest_framework.authentication import TokenAuthentication
from rest_framework_simplejwt.tokens import AccessToken

from setka.accounts.models import User
from setka.accounts.services.tokens import decode_token, get_token_user


class MemberAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, AccessToken]:
        token = decode_token(AccessToken, key)
        return get_token_user(token), token
