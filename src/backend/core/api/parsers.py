"""Request body parsing."""

import io
from typing import IO, Any

from django.conf import settings

from rest_framework.parsers import JSONParser

from core.errors import TooLargeError


class BoundedJSONParser(JSONParser):
    """Refuses a body over DATA_UPLOAD_MAX_MEMORY_SIZE without reading the rest."""

    def parse(self, stream: IO[Any], media_type: Any = None, parser_context: Any = None) -> Any:
        max_size_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        body = stream.read(max_size_bytes + 1)
        if len(body) > max_size_bytes:
            raise TooLargeError("request_too_large", f"The body exceeds {max_size_bytes} bytes.")
        return super().parse(io.BytesIO(body), media_type, parser_context)
