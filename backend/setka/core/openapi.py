from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # "fields" cannot be a class attribute, because Serializer defines a property of that name.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.ListField(child=serializers.CharField()), required=False),
        }


class ApiSchema(AutoSchema):
    """Adds the error shape to each operation and converts its query parameter names to camelCase."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None

        error_content = {"application/json": {"schema": self.resolve_serializer(ErrorSerializer, "response").ref}}
        operation["responses"]["4XX"] = {"description": "The request was refused.", "content": error_content}
        operation["responses"]["5XX"] = {"description": "The request can be retried.", "content": error_content}
        for parameter in operation.get("parameters", []):
            if parameter["in"] == "query":
                parameter["name"] = camelize_re.sub(underscore_to_camel, parameter["name"])
        return operation
