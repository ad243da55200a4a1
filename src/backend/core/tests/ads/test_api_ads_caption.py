from unittest.mock import Mock

from core.services import captioning
from core.tests.helpers import fetch_ad, get_balance


def request_caption(client, ad):
    return client.post(f"/api/v1/ads/{ad.id}/caption")


def test_caption_is_written_for_one_credit(user, client, ad, worker):
    request_caption(client, ad)
    worker.run_all()

    body = fetch_ad(client, ad)
    assert "$29" in body["caption"]
    assert (body["caption_state"], get_balance(user)) == ("succeeded", 99)


def test_request_during_a_caption_job_is_free(user, client, ad):
    request_caption(client, ad)
    request_caption(client, ad)

    assert get_balance(user) == 99


def test_failed_caption_is_refunded(user, client, ad, worker, monkeypatch):
    monkeypatch.setattr(captioning, "write_caption", Mock(side_effect=RuntimeError))

    request_caption(client, ad)
    worker.run_all()

    assert (fetch_ad(client, ad)["caption_state"], get_balance(user)) == ("failed", 100)
