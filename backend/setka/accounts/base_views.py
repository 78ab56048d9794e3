from typing import Any, cast

from django.utils.cache import patch_cache_control
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from setka.accounts.models import Member, User
from setka.core.rate_limits import enforce_rate_limit


class MemberView(APIView):
    @property
    def member(self) -> Member:
        return cast("User", self.request.user).member

    def check_throttles(self, request: Request) -> None:
        if request.method not in SAFE_METHODS:
            enforce_rate_limit(scope="write_by_member", identifier=str(self.member.id))

    def finalize_response(self, request: Request, response: Response, *args: Any, **kwargs: Any) -> Response:
        # The phone's HTTP cache outlives sign-out, so it must not hold a member's data.
        patch_cache_control(response, no_store=True)
        return super().finalize_response(request, response, *args, **kwargs)
