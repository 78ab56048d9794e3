from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from setka.core.selectors import get_school
from setka.core.serializers import SchoolSerializer


class PublicView(APIView):
    # The Authorization header is ignored, so an expired token never blocks public data.
    authentication_classes = ()
    permission_classes = ()


class SchoolView(PublicView):
    @extend_schema(responses=SchoolSerializer)
    def get(self, request: Request) -> Response:
        return Response(SchoolSerializer(get_school()).data)
