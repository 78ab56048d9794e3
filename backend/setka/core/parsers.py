import json
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import camel_to_underscore
from rest_framework.parsers import JSONParser

from setka.core.errors import BodyTooLargeError, MalformedBodyError

MAX_BODY_BYTES = 16 * 1024


def read_bounded_body(stream: IO[bytes]) -> bytes:
    body = stream.read(MAX_BODY_BYTES + 1)
    if len(body) > MAX_BODY_BYTES:
        raise BodyTooLargeError
    return body


def parse_json_object(body: bytes) -> dict[str, Any]:
    """Parse a JSON object and convert its camelCase keys to snake_case."""
    try:
        document = json.loads(body)
        # json.loads accepts NaN and unpaired surrogates, which fail when a response quotes them.
        json.dumps(document, allow_nan=False, ensure_ascii=False).encode()
    except (ValueError, RecursionError) as error:
        raise MalformedBodyError from error
    if not isinstance(document, dict):
        raise MalformedBodyError
    return {camel_to_underscore(key): value for key, value in document.items()}


class BoundedJSONParser(JSONParser):
    def parse(
        self, stream: IO[bytes], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        return parse_json_object(read_bounded_body(stream))
