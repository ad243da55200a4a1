from unittest.mock import Mock

from django.test import Client

from core.storage.backends import LocalStorage


def test_liveness_needs_no_database(django_assert_num_queries):
    with django_assert_num_queries(0):
        assert Client().get("/health/live").status_code == 200


def test_readiness_passes_when_every_service_answers():
    assert Client().get("/health/ready").status_code == 200


def test_readiness_names_the_service_that_fails(monkeypatch):
    monkeypatch.setattr(LocalStorage, "check_access", Mock(side_effect=OSError))

    response = Client().get("/health/ready")

    assert response.status_code == 503
    assert response.json() == {"database": True, "redis": True, "storage": False}
