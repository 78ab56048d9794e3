"""Validation of request bodies and query strings."""

from typing import Any

from djangorestframework_camel_case.util import camel_to_underscore
from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_data(serializer_class: type[Serializer[Any]], data: object) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_body(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, request.data)


def validate_query(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    parameters = {camel_to_underscore(name): value for name, value in request.query_params.items()}
    return validate_data(serializer_class, parameters)
