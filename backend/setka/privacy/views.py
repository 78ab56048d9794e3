from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from setka.accounts.base_views import MemberView
from setka.accounts.serializers import MemberSerializer
from setka.privacy.services import request_deletion, withdraw_deletion


class DeletionView(MemberView):
    @extend_schema(request=None, responses={200: MemberSerializer})
    def post(self, request: Request) -> Response:
        """Sets `deletionRequestedAt`. The account works until the school processes the request."""
        return Response(MemberSerializer(request_deletion(member_id=self.member.id)).data)

    @extend_schema(responses={200: MemberSerializer})
    def delete(self, request: Request) -> Response:
        """Withdraws the request."""
        return Response(MemberSerializer(withdraw_deletion(member_id=self.member.id)).data)
