import pytest
from rest_framework.test import APIClient

from core.tests.helpers import get_balance, start_project

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")


def test_sign_in_code_route_gives_a_working_code(settings):
    settings.EMAIL_BACKEND = "dev.mail.CacheEmailBackend"
    client, address = APIClient(), {"email": "seller@example.com"}
    client.post("/api/v1/auth/code/request", address)

    code = client.get("/dev/sign-in-code", address).json()

    assert client.post("/api/v1/auth/code/verify", address | code).status_code == 200


def test_apple_credential_route_gives_a_working_credential():
    credential = APIClient().post("/dev/apple-credential").json()

    assert APIClient().post("/api/v1/auth/apple", credential).status_code == 200


@pytest.mark.parametrize(("credit_amount", "expected_balance"), [(40, 140), (-90, 10)])
def test_credits_route_changes_the_balance(user, credit_amount, expected_balance):
    APIClient().post("/dev/credits", {"email": user.email, "credit_amount": credit_amount})

    assert get_balance(user) == expected_balance


def test_ad_failures_route_fails_that_many_ads(user, worker):
    APIClient().post("/dev/ad-failures", {"email": user.email, "failure_count": 1})
    project = start_project(user, variant_count=2)

    worker.run_all()

    assert [ad.state for ad in project.ads.all()] == ["failed", "ready"]


def test_push_route_lists_the_notifications_of_a_token(user, client, worker):
    client.patch("/api/v1/account", {"push_token": "device-1"})
    project = start_project(user)
    worker.run_all()

    results = APIClient().get("/dev/push-notifications?token=device-1").json()["results"]

    assert [result["data"]["project_id"] for result in results] == [str(project.id)]
