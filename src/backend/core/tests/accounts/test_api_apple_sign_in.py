import hashlib
import time
from unittest.mock import Mock
from urllib.parse import parse_qs

from django.core.cache.backends.redis import RedisCache

import jwt
import pytest
import responses
from cryptography.hazmat.primitives.asymmetric import rsa
from redis import RedisError
from rest_framework.test import APIClient

from core.factories import UserFactory
from core.models import LedgerEntry, User
from core.tests.helpers import get_error, run_concurrently

SIGNING_KEY = rsa.generate_private_key(65537, 2048)
KEYS_URL = "https://appleid.apple.com/auth/keys"
TOKEN_URL = "https://appleid.apple.com/auth/token"


@pytest.fixture(autouse=True)
def apple_server(settings):
    settings.APPLE_BUNDLE_ID = "com.example.app"
    settings.APPLE_KEY_PROVIDER = "core.services.apple.fetch_public_key"
    public_key = jwt.algorithms.RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    with responses.RequestsMock(assert_all_requests_are_fired=False) as server:
        server.get(KEYS_URL, json={"keys": [public_key | {"kid": "key-1"}]})
        yield server


def sign_in(signing_key=SIGNING_KEY, key_id="key-1", **claim_overrides):
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "com.example.app",
        "exp": time.time() + 600,
        "sub": "subject-1",
        "email": "seller@example.com",
        "email_verified": True,
        "nonce": hashlib.sha256(b"nonce-1").hexdigest(),
        **claim_overrides,
    }
    token = jwt.encode(claims, jwt.Key.load(signing_key, "RS256"), "RS256", headers={"kid": key_id})
    body = {"identity_token": token, "nonce": "nonce-1", "authorization_code": "code-1"}
    return APIClient().post("/api/v1/auth/apple", body)


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_apple_sign_in_creates_an_account_with_welcome_credits(email_verified):
    response = sign_in(email_verified=email_verified)

    assert response.json()["user"]["credit_balance"] == 60


def test_apple_sign_in_joins_the_account_of_the_same_email():
    user = UserFactory(email="seller@example.com")

    response = sign_in(email="Seller@example.com")

    assert response.json()["user"]["id"] == str(user.id)


def test_apple_sign_in_identifies_the_user_by_subject():
    user = UserFactory(apple_subject="subject-1")

    response = sign_in(email="changed@example.com")

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "overrides",
    [
        {"aud": "com.example.other"},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"nonce": "nonce-1"},
        {"email_verified": "false"},
        {"key_id": "unknown"},
        {"signing_key": rsa.generate_private_key(65537, 2048)},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_apple_sign_in_refuses_an_invalid_token(overrides):
    assert get_error(sign_in(**overrides)) == (400, "invalid_identity_token")


def test_apple_sign_in_reports_unreachable_keys(apple_server):
    apple_server.replace("GET", KEYS_URL, status=500)

    assert get_error(sign_in()) == (503, "apple_unavailable")


def test_apple_sign_in_works_while_redis_is_down(monkeypatch):
    monkeypatch.setattr(RedisCache, "get", Mock(side_effect=RedisError))

    assert sign_in().status_code == 200


def test_apple_sign_in_keeps_the_refresh_token(apple_server, client_key):
    apple_server.post(TOKEN_URL, json={"refresh_token": "refresh-1"})

    sign_in()

    assert User.objects.get().apple_refresh_token == "refresh-1"


def test_code_exchange_is_signed_with_the_client_key(apple_server, client_key):
    exchange = apple_server.post(TOKEN_URL, json={})

    sign_in()

    [secret] = parse_qs(exchange.calls[0].request.body)["client_secret"]
    public_key = jwt.Key.load(client_key.public_key(), "ES256")
    claims = jwt.decode(secret, public_key, ["ES256"], audience="https://appleid.apple.com")
    assert (claims["iss"], claims["sub"]) == ("TEAM", "com.example.app")


def test_apple_sign_in_survives_a_failed_code_exchange(apple_server, client_key):
    apple_server.post(TOKEN_URL, status=500)

    assert sign_in().status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_sign_ins_grant_the_welcome_credits_once():
    statuses = run_concurrently(lambda: sign_in().status_code, 5)

    assert statuses == [200] * 5
    assert list(LedgerEntry.objects.values_list("delta", flat=True)) == [60]
