"""Stand-in for Apple's sign-in sheet: issues identity tokens that only dev settings trust."""

import secrets
import time
from functools import cache

from django.conf import settings

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from core.services import apple

KEY_ID = "dev"
TOKEN_LIFETIME_SEC = 600


def create_credential(email: str) -> dict[str, str]:
    nonce = secrets.token_hex(16)
    claims = {
        "iss": apple.APPLE_URL,
        "aud": settings.APPLE_BUNDLE_ID,
        "exp": int(time.time()) + TOKEN_LIFETIME_SEC,
        "sub": f"dev.{email}",
        "email": email,
        "email_verified": True,
        "nonce": apple.hash_nonce(nonce),
    }
    private_key = jwt.Key.load(_get_private_key(), "RS256")
    identity_token = jwt.encode(claims, private_key, "RS256", headers={"kid": KEY_ID})
    return {"identity_token": identity_token, "nonce": nonce, "authorization_code": "dev"}


def get_public_key(key_id: str) -> jwt.Key | jwt.PyJWK:
    if key_id == KEY_ID:
        return jwt.Key.load(_get_private_key().public_key(), "RS256")
    return apple.fetch_public_key(key_id)


@cache
def _get_private_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)
