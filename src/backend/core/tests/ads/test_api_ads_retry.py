import pytest

from core.tests.helpers import fetch_ad, get_balance, get_error, start_project
from engine.errors import EngineError


@pytest.fixture
def failed_ad(user, worker, synthesizer, renderer):
    renderer.side_effect = EngineError("render_failed", "encoder failed")
    project = start_project(user)
    worker.run_all()
    return project.ads.get()


def retry_ad(client, ad):
    return client.post(f"/api/v1/ads/{ad.id}/retry")


def test_retry_charges_the_ads_share_again(user, client, failed_ad):
    retry_ad(client, failed_ad)

    assert get_balance(user) == 88


def test_retry_makes_the_ad(client, worker, renderer, failed_ad):
    renderer.side_effect = None

    retry_ad(client, failed_ad)
    worker.run_all()

    body = fetch_ad(client, failed_ad)
    assert (body["state"], body["error_code"], body["refunded_credits"]) == ("ready", None, 0)


def test_failed_retry_is_refunded_too(user, client, worker, failed_ad):
    retry_ad(client, failed_ad)
    worker.run_all()

    assert get_balance(user) == 100


def test_second_retry_of_one_failure_is_refused(client, failed_ad):
    retry_ad(client, failed_ad)

    assert get_error(retry_ad(client, failed_ad)) == (409, "ad_not_failed")


def test_retry_without_any_clip_is_refused(user, client, failed_ad):
    client.delete(f"/api/v1/clips/{user.clips.get().id}")

    assert get_error(retry_ad(client, failed_ad)) == (409, "clip_missing")
