from http import HTTPStatus
from typing import Any

from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from setka.accounts import serializers
from setka.accounts.base_views import MemberView
from setka.accounts.models import CodePurpose
from setka.accounts.services.codes import request_code
from setka.accounts.services.members import update_language, update_profile
from setka.accounts.services.passwords import authenticate_member, reset_password
from setka.accounts.services.registration import register_account
from setka.accounts.services.tokens import TokenPair, refresh_tokens, revoke_refresh_token
from setka.core.rate_limits import enforce_rate_limit, get_client_address
from setka.core.requests import validate_body
from setka.core.views import PublicView


def validate_rate_limited_body(serializer_class: type[serializers.EmailSerializer], request: Request) -> dict[str, Any]:
    enforce_rate_limit(scope="auth_by_address", identifier=get_client_address(request))
    body = validate_body(serializer_class, request)
    # Each endpoint has its own counter, so failed sign-ins do not block a password reset.
    enforce_rate_limit(scope="auth_by_account", identifier=f"{request.path} {body['email']}")
    return body


def complete_sign_in(request: Request, tokens: TokenPair, status: HTTPStatus = HTTPStatus.OK) -> Response:
    update_language(member_id=tokens.member_id, language=get_language_from_request(request))
    return Response(serializers.TokenPairSerializer(tokens).data, status=status, headers={"Cache-Control": "no-store"})


class RegisterView(PublicView):
    @extend_schema(request=serializers.RegistrationSerializer, responses={201: serializers.TokenPairSerializer})
    def post(self, request: Request) -> Response:
        """For a known member without an account, e-mails a code and returns 409 `verification_required`."""
        body = validate_rate_limited_body(serializers.RegistrationSerializer, request)
        del body["consent"]
        tokens = register_account(**body, language=get_language_from_request(request))
        return complete_sign_in(request, tokens, HTTPStatus.CREATED)


class LoginView(PublicView):
    @extend_schema(request=serializers.LoginSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        body = validate_rate_limited_body(serializers.LoginSerializer, request)
        return complete_sign_in(request, authenticate_member(**body))


class RefreshView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        body = validate_body(serializers.RefreshTokenSerializer, request)
        return complete_sign_in(request, refresh_tokens(**body))


class LogoutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_refresh_token(**validate_body(serializers.RefreshTokenSerializer, request))
        return Response(status=HTTPStatus.NO_CONTENT)


class ResetRequestView(PublicView):
    @extend_schema(request=serializers.EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mails a code. The response is the same for an unknown address."""
        body = validate_rate_limited_body(serializers.EmailSerializer, request)
        request_code(**body, purpose=CodePurpose.RESET_PASSWORD, language=get_language_from_request(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class ResetConfirmView(PublicView):
    @extend_schema(request=serializers.PasswordResetSerializer, responses=serializers.TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Sets the password, revokes every earlier token and signs in."""
        body = validate_rate_limited_body(serializers.PasswordResetSerializer, request)
        return complete_sign_in(request, reset_password(**body))


class ProfileView(MemberView):
    @extend_schema(responses=serializers.MemberSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.MemberSerializer(self.member).data)

    @extend_schema(request=serializers.ProfileSerializer, responses=serializers.MemberSerializer)
    def patch(self, request: Request) -> Response:
        member = update_profile(member_id=self.member.id, **validate_body(serializers.ProfileSerializer, request))
        return Response(serializers.MemberSerializer(member).data)
