from base64 import b64encode
from unittest.mock import Mock

from django.core.cache.backends.redis import RedisCache

import pytest
from redis import ConnectionError as RedisConnectionError

from core.api.throttling import RequestThrottle
from core.tests.helpers import get_error


def test_body_over_one_mebibyte_is_refused(client):
    response = client.post("/api/v1/products", {"name": "x" * 1024**2})

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize("body", ["{", "[" * 100_000, b"\xff"], ids=["cut", "nested", "binary"])
def test_malformed_json_is_refused(client, body):
    response = client.post("/api/v1/products", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_cursor_with_an_invalid_position_is_refused(client):
    response = client.get("/api/v1/projects", {"cursor": b64encode(b"p=no-date").decode()})

    assert get_error(response) == (404, "not_found")


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/api/v1/products/not-an-id")) == (404, "not_found")


def test_options_method_is_refused(client):
    assert get_error(client.options("/api/v1/products")) == (405, "method_not_allowed")


def test_requests_over_the_rate_get_a_retry_time(client, monkeypatch):
    monkeypatch.setitem(RequestThrottle.THROTTLE_RATES, "default", "1/hour")
    client.get("/api/v1/account")

    response = client.get("/api/v1/account")

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["retry_after_sec"] == int(response["Retry-After"])


def test_api_answers_while_redis_is_down(client, monkeypatch):
    monkeypatch.setattr(RedisCache, "get", Mock(side_effect=RedisConnectionError))

    assert client.get("/api/v1/account").status_code == 200
