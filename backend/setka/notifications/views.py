from http import HTTPStatus
from typing import cast
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework_simplejwt.tokens import AccessToken

from setka.accounts.base_views import MemberView
from setka.accounts.services.tokens import GRANT_CLAIM
from setka.core.pagination import NewestFirstPagination
from setka.core.requests import validate_body
from setka.notifications import serializers
from setka.notifications.models import Notification
from setka.notifications.services import mark_notifications_read, register_device, unregister_device


class NotificationListView(MemberView, ListAPIView[Notification]):
    serializer_class = serializers.NotificationSerializer
    pagination_class = NewestFirstPagination

    def get_queryset(self) -> QuerySet[Notification]:
        return self.member.notifications.all()


class NotificationReadView(MemberView):
    @extend_schema(request=serializers.ReadMarkerSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Marks `latestId` and every older notification as read; without `latestId`, all of them."""
        mark_notifications_read(member_id=self.member.id, **validate_body(serializers.ReadMarkerSerializer, request))
        return Response(status=HTTPStatus.NO_CONTENT)


class DeviceView(MemberView):
    @property
    def grant_id(self) -> UUID:
        return UUID(cast("AccessToken", self.request.auth)[GRANT_CLAIM])

    @extend_schema(request=serializers.DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Registers the APNs or FCM token of this sign-in. A token belongs to the member who registered it last."""
        body = validate_body(serializers.DeviceSerializer, request)
        register_device(member_id=self.member.id, grant_id=self.grant_id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        unregister_device(grant_id=self.grant_id)
        return Response(status=HTTPStatus.NO_CONTENT)
