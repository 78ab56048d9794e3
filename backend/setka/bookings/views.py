from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from setka.accounts.base_views import MemberView
from setka.bookings import serializers
from setka.bookings.models import Booking
from setka.bookings.selectors import BookingPeriod, list_member_bookings, list_open_waitlist_entries
from setka.bookings.services.bookings import cancel_booking, create_booking
from setka.bookings.services.rescheduling import reschedule_booking
from setka.bookings.services.waitlist import join_waitlist, leave_waitlist
from setka.core.pagination import NewestFirstPagination
from setka.core.requests import validate_body, validate_query


class BookingPagination(NewestFirstPagination):
    def get_ordering(self, request: Request, queryset: QuerySet[Any], view: APIView | None) -> tuple[str, ...]:
        if request.query_params.get("period") == BookingPeriod.UPCOMING:
            return ("starts_at", "created_at", "id")
        return ("-starts_at", "-created_at", "-id")


@extend_schema_view(get=extend_schema(parameters=[serializers.BookingFilterSerializer]))
class BookingListView(MemberView, ListAPIView[Booking]):
    serializer_class = serializers.BookingSerializer
    pagination_class = BookingPagination

    def get_queryset(self) -> QuerySet[Booking]:
        filters = validate_query(serializers.BookingFilterSerializer, self.request)
        return list_member_bookings(member_id=self.member.id, **filters)

    @extend_schema(request=serializers.NewBookingSerializer, responses={201: serializers.BookingSerializer})
    def post(self, request: Request) -> Response:
        booking = create_booking(member_id=self.member.id, **validate_body(serializers.NewBookingSerializer, request))
        return Response(serializers.serialize_booking(booking), status=HTTPStatus.CREATED)


class BookingDetailView(MemberView):
    @extend_schema(parameters=[serializers.CancellationSerializer], responses={200: serializers.BookingSerializer})
    def delete(self, request: Request, pk: UUID) -> Response:
        """After the deadline, returns 409 `late_cancellation` unless `acceptCharge` is true."""
        options = validate_query(serializers.CancellationSerializer, request)
        booking = cancel_booking(member_id=self.member.id, booking_id=pk, **options)
        return Response(serializers.serialize_booking(booking))


class RescheduleView(MemberView):
    @extend_schema(request=serializers.SessionReferenceSerializer, responses=serializers.BookingSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        body = validate_body(serializers.SessionReferenceSerializer, request)
        booking = reschedule_booking(member_id=self.member.id, booking_id=pk, **body)
        return Response(serializers.serialize_booking(booking))


class WaitlistEntryListView(MemberView):
    @extend_schema(responses=serializers.WaitlistEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        entries = list_open_waitlist_entries(self.member.id)
        return Response(serializers.WaitlistEntrySerializer(entries, many=True).data)

    @extend_schema(request=serializers.SessionReferenceSerializer, responses={201: serializers.WaitlistEntrySerializer})
    def post(self, request: Request) -> Response:
        body = validate_body(serializers.SessionReferenceSerializer, request)
        entry = join_waitlist(member_id=self.member.id, **body)
        return Response(serializers.WaitlistEntrySerializer(entry).data, status=HTTPStatus.CREATED)


class WaitlistEntryDetailView(MemberView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        leave_waitlist(member_id=self.member.id, entry_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)
