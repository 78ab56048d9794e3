from typing import Any

from rest_framework import serializers

from dev.faults.errors import DEFAULT_CODES, find_error
from setka.core.errors import ApplicationError

API_PREFIX = "/api/v1"
MAX_DELAY_SECONDS = 120


class FaultFilterSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField(default=None)


class FaultSerializer(FaultFilterSerializer):
    method = serializers.ChoiceField(["GET", "POST", "PATCH", "DELETE"])
    path = serializers.RegexField(r"^/[^?]*$", source="path_pattern")
    status = serializers.ChoiceField(list(DEFAULT_CODES), default=None)
    code = serializers.CharField(default=None)
    delay_seconds = serializers.FloatField(min_value=0, max_value=MAX_DELAY_SECONDS, default=0)
    count = serializers.IntegerField(min_value=1, default=1, source="remaining_count")

    def validate_path(self, path: str) -> str:
        return API_PREFIX + path.removeprefix(API_PREFIX)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        status, code = attrs.pop("status"), attrs.pop("code")
        if status is not None:
            return attrs | {"error": get_error(status=status, code=code or DEFAULT_CODES[status])}
        if code is not None or attrs["delay_seconds"] == 0:
            raise serializers.ValidationError({"status": "status is required with code or without delaySeconds."})
        return attrs | {"error": None}


def get_error(*, status: int, code: str) -> ApplicationError:
    error = find_error(status=status, code=code)
    if error is None:
        raise serializers.ValidationError({"code": f"The API has no error with status={status} and code={code!r}."})
    return error
