"""Signed, expiring download paths."""

import time
from urllib.parse import urlencode

from django.conf import settings
from django.core.signing import Signer
from django.utils.crypto import constant_time_compare


def build_signed_path(key: str) -> str:
    """Return a path that is constant within one window, and valid for at least one more."""
    window_sec = settings.SIGNED_URL_WINDOW_SEC
    expires = str((int(time.time()) // window_sec + 2) * window_sec)
    query = urlencode({"expires": expires, "signature": _compute_signature(key, expires)})
    return f"/media/{key}?{query}"


def is_signature_valid(key: str, expires: str, signature: str) -> bool:
    is_authentic = constant_time_compare(signature, _compute_signature(key, expires))
    return is_authentic and time.time() < int(expires)


def _compute_signature(key: str, expires: str) -> str:
    return Signer(salt="media").signature(f"{key}:{expires}")
