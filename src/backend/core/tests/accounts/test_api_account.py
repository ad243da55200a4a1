from django.utils import timezone

from core.factories import ClipFactory, UserFactory
from core.tests.helpers import create_client


def test_account_counts_clips_that_are_not_deleted(user, client):
    ClipFactory(user=user)
    ClipFactory(user=user, deleted_at=timezone.now())

    assert client.get("/api/v1/account").json()["clip_count"] == 1


def test_update_account_cannot_change_the_balance(client):
    response = client.patch("/api/v1/account", {"credit_balance": 999})

    assert response.json()["credit_balance"] == 100


def test_push_token_moves_to_the_user_who_set_it_last(client):
    previous_client = create_client(UserFactory())
    previous_client.patch("/api/v1/account", {"push_token": "device-1"})

    client.patch("/api/v1/account", {"push_token": "device-1"})

    assert client.get("/api/v1/account").json()["push_token"] == "device-1"
    assert previous_client.get("/api/v1/account").json()["push_token"] is None
