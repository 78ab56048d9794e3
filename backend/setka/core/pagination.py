from typing import Any

from rest_framework.pagination import CursorPagination


class NewestFirstPagination(CursorPagination):
    page_size = 30
    ordering: str | tuple[str, ...] = ("-created_at", "-id")

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return super().get_paginated_response_schema(schema) | {"required": ["next", "previous", "results"]}
