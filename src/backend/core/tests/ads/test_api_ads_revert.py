import pytest

from core.factories import StudioVoiceFactory, TakeFactory
from core.tests.helpers import HOOK_TEXT, edit_timeline, fetch_ad, get_error, revoice_hook

pytestmark = pytest.mark.usefixtures("synthesizer")


def revert_ad(client, ad):
    return client.post(f"/api/v1/ads/{ad.id}/revert")


def test_revert_restores_the_rendered_timeline(client, ad):
    original = fetch_ad(client, ad)
    edit_timeline(client, ad, segment={"speed": 2}, voice_lines=[], subtitle_style="clean")

    body = revert_ad(client, ad).json()

    assert (body["segments"], body["is_render_outdated"]) == (original["segments"], False)


def test_revert_raises_the_version(client, ad):
    edit_timeline(client, ad, segment={"speed": 2})

    assert revert_ad(client, ad).json()["timeline_version"] == 3


def test_revert_returns_to_the_latest_render(client, ad, worker, renderer):
    edit_timeline(client, ad, segment={"speed": 1.25})
    client.post(f"/api/v1/ads/{ad.id}/render")
    worker.run_all()
    edit_timeline(client, ad, segment={"speed": 2})

    body = revert_ad(client, ad).json()

    assert (body["segments"][0]["speed"], body["is_render_outdated"]) == (1.25, False)


def test_revert_restores_a_revoiced_line(client, ad, worker):
    revoice_hook(client, ad, "New words.")
    worker.run_all()

    line = revert_ad(client, ad).json()["voice_lines"][0]

    assert (line["state"], line["take"]["text"]) == ("ready", "Thirsty on the trail?")


def test_revert_wins_over_a_revoice_that_finishes_later(client, ad, worker):
    revoice_hook(client, ad, "New words.")

    revert_ad(client, ad)
    worker.run_all()

    assert fetch_ad(client, ad)["is_render_outdated"] is False


def test_revert_restores_the_voice(client, ad, worker):
    voice = StudioVoiceFactory(engine_key="rowan")
    client.post(f"/api/v1/ads/{ad.id}/voice", {"voice_id": voice.id})
    worker.run_all()

    assert revert_ad(client, ad).json()["voice"]["name"] == "Clara"


def test_revert_without_edits_keeps_the_version(client, ad):
    assert revert_ad(client, ad).json()["timeline_version"] == 1


def test_revert_is_refused_during_a_render(client, ad):
    edit_timeline(client, ad, segment={"speed": 1.25})
    client.post(f"/api/v1/ads/{ad.id}/render")

    assert get_error(revert_ad(client, ad)) == (409, "ad_not_ready")


def test_revert_is_refused_without_a_snapshot(client, ad):
    ad.save_fields(rendered_snapshot=None)
    edit_timeline(client, ad, segment={"speed": 1.25})

    assert get_error(revert_ad(client, ad)) == (409, "render_outdated")


def test_changed_pronunciation_cannot_be_reverted(client, ad, worker):
    client.patch(f"/api/v1/products/{ad.project.product_id}", {"spoken_name": "Trayl Bottle"})
    worker.run_all()

    assert fetch_ad(client, ad)["can_revert"] is False


def test_revert_clears_the_error_of_a_failed_render(client, ad, worker):
    edit_timeline(client, ad, line={"text": "word " * 50})
    client.post(f"/api/v1/ads/{ad.id}/render")
    worker.run_all()

    assert revert_ad(client, ad).json()["error_code"] is None


def test_revert_keeps_the_rendered_take_when_a_newer_one_has_the_same_text(client, ad):
    TakeFactory(ad=ad, text=HOOK_TEXT)
    edit_timeline(client, ad, segment={"speed": 1.25})

    assert revert_ad(client, ad).json()["is_render_outdated"] is False
