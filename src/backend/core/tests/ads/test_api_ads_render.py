from django.utils import timezone

import pytest

from core.factories import ClonedVoiceFactory
from core.tests.helpers import (
    create_ready_ad,
    edit_timeline,
    fetch_ad,
    get_balance,
    get_error,
    revoice_hook,
)
from engine.errors import EngineError

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")


def request_render(client, ad, **body):
    return client.post(f"/api/v1/ads/{ad.id}/render", body)


def test_render_of_a_picture_edit_is_free(user, client, ad):
    edit_timeline(client, ad, segment={"speed": 1.25})

    request_render(client, ad)

    assert get_balance(user) == 100


def test_render_publishes_a_new_video(client, ad, worker):
    edit_timeline(client, ad, segment={"speed": 1.25})

    request_render(client, ad)
    worker.run_all()

    body = fetch_ad(client, ad)
    assert (body["state"], body["render_version"], body["duration_ms"]) == ("ready", 2, 14_000)
    assert body["is_render_outdated"] is False
    assert ad.output_key not in body["video_url"]


def test_last_video_stays_during_a_render(client, ad):
    body = request_render(client, ad).json()

    assert body["state"] == "rendering"
    assert ad.output_key in body["video_url"]


def test_render_charges_for_an_unvoiced_line(user, client, ad, worker):
    edit_timeline(client, ad, line={"text": "New words."})

    request_render(client, ad)
    worker.run_all()

    assert get_balance(user) == 99


def test_render_speaks_an_unvoiced_line(client, ad, worker, renderer):
    edit_timeline(client, ad, line={"text": "New words."})

    request_render(client, ad)
    worker.run_all()

    assert renderer.call_args.args[0].voice_lines[0].take.text == "New words."
    assert fetch_ad(client, ad)["is_render_outdated"] is False


def test_render_does_not_charge_a_line_that_is_being_revoiced(user, client, ad):
    revoice_hook(client, ad, "New words.")

    request_render(client, ad)

    assert get_balance(user) == 99


def test_render_superseded_before_speaking_charges_a_line_once(user, client, ad):
    edit_timeline(client, ad, line={"text": "New words."})
    request_render(client, ad)

    request_render(client, ad)

    assert get_balance(user) == 99


def test_render_superseded_after_speaking_charges_a_line_once(user, client, ad, worker):
    edit_timeline(client, ad, line={"text": "New words."})
    request_render(client, ad)
    worker.run_all("interactive")

    request_render(client, ad)

    assert get_balance(user) == 99


@pytest.mark.parametrize(("out_ms", "code"), [(1900, "ad_too_short"), (8100, "ad_too_long")])
def test_render_refuses_a_length_outside_the_tolerance(client, ad, out_ms, code):
    edit_timeline(client, ad, segment={"out_ms": out_ms})

    assert get_error(request_render(client, ad)) == (400, code)


def test_render_refuses_a_deleted_clip(user, client, ad):
    client.delete(f"/api/v1/clips/{user.clips.get().id}")

    assert get_error(request_render(client, ad)) == (400, "clip_missing")


def test_render_refuses_a_stale_timeline_version(client, ad):
    assert get_error(request_render(client, ad, timeline_version=0)) == (409, "timeline_conflict")


def test_new_take_that_does_not_fit_fails_the_render(client, ad, worker):
    edit_timeline(client, ad, line={"text": "word " * 50})

    request_render(client, ad)
    worker.run_all()

    assert fetch_ad(client, ad)["error_code"] == "speech_cut_off"


def test_new_take_that_does_not_fit_stays_on_its_line(client, ad, worker):
    edit_timeline(client, ad, line={"text": "word " * 50})

    request_render(client, ad)
    worker.run_all()

    assert fetch_ad(client, ad)["voice_lines"][0]["take"]["duration_ms"] == 17_500


def test_failed_render_keeps_the_video(client, ad, worker, renderer):
    renderer.side_effect = EngineError("render_failed", "encoder failed")

    request_render(client, ad)
    worker.run_all()

    body = fetch_ad(client, ad)
    assert (body["state"], body["error_code"]) == ("ready", "render_failed")
    assert ad.output_key in body["video_url"]


def test_failed_render_refunds_its_charge(user, client, ad, worker, renderer):
    renderer.side_effect = EngineError("render_failed", "encoder failed")
    edit_timeline(client, ad, line={"text": "New words."})

    request_render(client, ad)
    worker.run_all()

    assert (fetch_ad(client, ad)["refunded_credits"], get_balance(user)) == (1, 100)


def test_edit_during_a_render_is_kept_and_not_rendered(client, ad, worker, renderer):
    request_render(client, ad)
    edit_timeline(client, ad, segment={"speed": 1.25})

    worker.run_all()

    body = fetch_ad(client, ad)
    assert renderer.call_args.args[0].segments[0].speed == 1
    assert (body["segments"][0]["speed"], body["is_render_outdated"]) == (1.25, True)


def test_older_render_never_replaces_a_newer_one(client, ad, worker, renderer):
    def finish_newer_render(timeline, on_progress):
        renderer.side_effect = None
        edit_timeline(client, ad, segment={"speed": 1.25})
        request_render(client, ad)
        worker.run_all()

    renderer.side_effect = finish_newer_render
    request_render(client, ad)

    worker.run_all()

    body = fetch_ad(client, ad)
    assert (body["render_version"], body["duration_ms"]) == (2, 14_000)


def test_ad_of_a_deleted_clone_still_renders(user, client, worker):
    ad = create_ready_ad(user, voice=ClonedVoiceFactory(user=user, deleted_at=timezone.now()))

    request_render(client, ad)
    worker.run_all()

    assert fetch_ad(client, ad)["render_version"] == 2
