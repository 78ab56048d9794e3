from datetime import UTC, datetime
from typing import Any

from django.utils.translation import gettext
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request


class NewestFirstPagination(CursorPagination):
    """The first field of `ordering` must be a datetime, and the last must be unique."""

    page_size = 30
    ordering: str | tuple[str, ...] = ("-created_at", "-id")

    def decode_cursor(self, request: Request) -> Cursor | None:
        try:
            cursor = super().decode_cursor(request)
            # The base class passes the position to the database without validating it.
            if cursor is not None and cursor.position is not None:
                _validate_position(str(cursor.position))
        except (NotFound, ValueError) as error:
            raise ValidationError({"cursor": gettext("This page cursor is not valid.")}) from error
        return cursor

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return super().get_paginated_response_schema(schema) | {"required": ["next", "previous", "results"]}


def _validate_position(position: str) -> None:
    if datetime.fromisoformat(position).tzinfo != UTC:
        raise ValueError(f"position={position!r} is not in UTC")
