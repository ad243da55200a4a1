"""Lists as `{results, next}`."""

from typing import Any

from django.core.exceptions import ValidationError
from django.db import DataError

from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class ForwardCursorPagination(CursorPagination):
    """Pages newest first, or by the view's `ordering`."""

    page_size = 30
    page_size_query_param = "page_size"
    max_page_size = 100
    # Rows that tie on the first ordering field, such as one product's clips, page by offset.
    offset_cutoff = 1_000_000

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return getattr(view, "ordering", ("-created_at", "id"))

    def paginate_queryset(self, queryset: Any, request: Any, view: Any = None) -> Any:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (ValidationError, DataError) as error:
            raise NotFound(self.invalid_cursor_message) from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        next_schema = {
            "type": "string",
            "nullable": True,
            "description": "The URL of the next page, which carries its `cursor` parameter.",
        }
        return {"type": "object", "properties": {"results": schema, "next": next_schema}}
