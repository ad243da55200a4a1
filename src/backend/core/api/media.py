"""Downloads through signed URLs."""

import mimetypes
import re
from collections.abc import Iterator
from pathlib import Path

from django.conf import settings
from django.http import (
    Http404,
    HttpRequest,
    HttpResponse,
    HttpResponseBase,
    HttpResponseRedirect,
    JsonResponse,
    StreamingHttpResponse,
)
from django.views.decorators.http import require_safe

from core.storage.backends import LocalStorage, get_storage
from core.storage.signing import is_signature_valid

BLOCK_SIZE_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=(?:(\d{1,18})-(\d{0,18})|-(\d{1,18}))")


@require_safe
def serve_file(request: HttpRequest, key: str) -> HttpResponseBase:
    """Stream a local file, or redirect to the bucket. Both honour `Range`."""
    expires, signature = request.GET.get("expires", ""), request.GET.get("signature", "")
    if not is_signature_valid(key, expires, signature):
        body = {"code": "invalid_signature", "message": "The URL has expired or was altered."}
        return JsonResponse(body, status=403)

    storage = get_storage()
    if not isinstance(storage, LocalStorage):
        return HttpResponseRedirect(storage.url(key, http_method=request.method))
    if not storage.exists(key):
        raise Http404
    return _stream_file(Path(storage.path(key)), request.headers.get("Range", ""))


def _stream_file(path: Path, range_header: str) -> HttpResponseBase:
    size_bytes = path.stat().st_size
    requested_range = _parse_range(range_header, size_bytes)
    byte_range = range(size_bytes) if requested_range is None else requested_range
    if not byte_range:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size_bytes}"})

    response = StreamingHttpResponse(
        _read_blocks(path, byte_range),
        content_type=mimetypes.guess_type(path)[0] or "application/octet-stream",
        headers={
            "Accept-Ranges": "bytes",
            "Cache-Control": f"private, max-age={settings.SIGNED_URL_WINDOW_SEC}",
            "Content-Length": len(byte_range),
        },
    )
    if requested_range is not None:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size_bytes}"
    return response


def _parse_range(header: str, size_bytes: int) -> range | None:
    """Return the offsets of a single byte range, or None to ignore the header."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(0, size_bytes - int(suffix_length)), size_bytes)
    return range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)


def _read_blocks(path: Path, byte_range: range) -> Iterator[bytes]:
    with path.open("rb") as file:
        file.seek(byte_range.start)
        for offset in byte_range[::BLOCK_SIZE_BYTES]:
            yield file.read(min(BLOCK_SIZE_BYTES, byte_range.stop - offset))
