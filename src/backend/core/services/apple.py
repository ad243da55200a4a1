"""The Sign in with Apple protocol."""

import hashlib
import logging
import time
from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.core.cache import caches
from django.utils.module_loading import import_string

import jwt
import requests

from core.errors import ServiceError, UnavailableError

logger = logging.getLogger(__name__)

APPLE_URL = "https://appleid.apple.com"
REQUEST_TIMEOUT_SEC = 10
KEY_SET_LIFETIME_SEC = 600
CLIENT_SECRET_LIFETIME_SEC = 300
CLOCK_SKEW_SEC = 30


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


def verify_identity_token(identity_token: str, nonce: str) -> AppleIdentity:
    if not settings.APPLE_BUNDLE_ID:
        raise UnavailableError("apple_unavailable", "APPLE_BUNDLE_ID is not configured.")
    try:
        key_id = jwt.get_unverified_header(identity_token)["kid"]
        claims = jwt.decode(
            identity_token,
            import_string(settings.APPLE_KEY_PROVIDER)(key_id),
            algorithms=["RS256"],
            audience=settings.APPLE_BUNDLE_ID,
            issuer=APPLE_URL,
            leeway=CLOCK_SKEW_SEC,
            options={"require": ["exp", "nonce", "sub"]},
        )
    except (jwt.InvalidTokenError, KeyError) as error:
        raise ServiceError("invalid_identity_token", "identity_token is not valid.") from error
    if claims["nonce"] != hash_nonce(nonce):
        raise ServiceError("invalid_identity_token", "nonce does not match identity_token.")

    email = claims.get("email") if claims.get("email_verified") in (True, "true") else None
    return AppleIdentity(claims["sub"], email.lower() if email else None)


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


def fetch_public_key(key_id: str) -> jwt.PyJWK:
    """Raises KeyError if Apple publishes no such key."""
    key_set: Any = caches["process"].get_or_set("apple-keys", _fetch_key_set, KEY_SET_LIFETIME_SEC)
    return jwt.PyJWKSet.from_dict(key_set)[key_id]


def exchange_authorization_code(authorization_code: str) -> str | None:
    """Return a refresh token, or None without APPLE_PRIVATE_KEY or on failure."""
    if not settings.APPLE_PRIVATE_KEY:
        return None
    form = {"grant_type": "authorization_code", "code": authorization_code}
    try:
        return post_as_client("/auth/token", form).json().get("refresh_token")
    except requests.RequestException as error:
        logger.warning("Exchanging an Apple authorization code failed: %s", error)
        return None


def post_as_client(path: str, form: dict[str, str]) -> requests.Response:
    """POST `form` to Apple with this app's client credentials."""
    now = int(time.time())
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_BUNDLE_ID,
        "aud": APPLE_URL,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME_SEC,
    }
    private_key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    client_secret = jwt.encode(claims, private_key, "ES256", headers={"kid": settings.APPLE_KEY_ID})
    response = requests.post(
        f"{APPLE_URL}{path}",
        data={**form, "client_id": settings.APPLE_BUNDLE_ID, "client_secret": client_secret},
        timeout=REQUEST_TIMEOUT_SEC,
    )
    response.raise_for_status()
    return response


def _fetch_key_set() -> Any:
    try:
        response = requests.get(f"{APPLE_URL}/auth/keys", timeout=REQUEST_TIMEOUT_SEC)
        response.raise_for_status()
        return response.json()
    except requests.RequestException as error:
        raise UnavailableError("apple_unavailable", "Apple's keys could not be read.") from error
