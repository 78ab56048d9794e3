import gzip

from django.http import HttpResponse
from django.http.response import HttpResponseBase
from django.utils.cache import get_conditional_response, patch_vary_headers
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView, RetrieveAPIView
from rest_framework.request import Request

from setka.core.requests import validate_query
from setka.core.views import PublicView
from setka.schedule import serializers
from setka.schedule.cache import get_rendered_schedule
from setka.schedule.models import Coach, Hall, Level, TrainingSession


class HallListView(PublicView, ListAPIView[Hall]):
    queryset = Hall.objects.all()
    serializer_class = serializers.HallSerializer


class LevelListView(PublicView, ListAPIView[Level]):
    queryset = Level.objects.all()
    serializer_class = serializers.LevelSerializer


class CoachListView(PublicView, ListAPIView[Coach]):
    queryset = Coach.objects.prefetch_related("levels")
    serializer_class = serializers.CoachSerializer


class CoachDetailView(PublicView, RetrieveAPIView[Coach]):
    queryset = Coach.objects.all()
    serializer_class = serializers.CoachSerializer


class SessionListView(PublicView):
    @extend_schema(
        parameters=[serializers.DateRangeSerializer],
        responses={200: serializers.SessionSerializer(many=True), 304: None},
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Sessions between two school dates, both inclusive: at most 31 days, and 14 from today by default."""
        schedule = get_rendered_schedule(**validate_query(serializers.DateRangeSerializer, request))

        headers = {"Content-Type": "application/json", "ETag": schedule.etag, "Cache-Control": "no-cache"}
        if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
            response = HttpResponse(schedule.gzip_body, headers=headers | {"Content-Encoding": "gzip"})
        else:
            response = HttpResponse(gzip.decompress(schedule.gzip_body), headers=headers)
        patch_vary_headers(response, ["Accept-Encoding"])
        return get_conditional_response(request, etag=schedule.etag, response=response) or response


class SessionDetailView(PublicView, RetrieveAPIView[TrainingSession]):
    queryset = TrainingSession.objects.all()
    serializer_class = serializers.SessionSerializer
