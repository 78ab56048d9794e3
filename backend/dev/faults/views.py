from http import HTTPStatus

from rest_framework.request import Request
from rest_framework.response import Response

from dev.faults.registry import Fault, fault_registry
from dev.faults.serializers import FaultFilterSerializer, FaultSerializer
from setka.core.requests import validate_body, validate_query
from setka.core.views import PublicView


class FaultView(PublicView):
    # Excludes the view from openapi.yaml.
    schema = None

    def post(self, request: Request) -> Response:
        fault_registry.add_fault(Fault(**validate_body(FaultSerializer, request)))
        return Response(status=HTTPStatus.NO_CONTENT)

    def delete(self, request: Request) -> Response:
        fault_registry.delete_faults(**validate_query(FaultFilterSerializer, request))
        return Response(status=HTTPStatus.NO_CONTENT)
