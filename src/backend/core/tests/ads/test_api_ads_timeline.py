from uuid import uuid4

import pytest

from core.tests.helpers import (
    edit_timeline,
    fetch_ad,
    get_balance,
    get_error,
)


def test_save_timeline_stores_the_order(client, ad):
    segments = fetch_ad(client, ad)["segments"]

    body = edit_timeline(client, ad, segments=segments[::-1]).json()

    assert [segment["in_ms"] for segment in body["segments"]] == [10_000, 5000, 0]


def test_changed_timeline_gets_the_next_version(client, ad):
    assert edit_timeline(client, ad, segment={"speed": 2}).json()["timeline_version"] == 2


def test_unchanged_timeline_keeps_its_version(client, ad):
    assert edit_timeline(client, ad).json()["timeline_version"] == 1


def test_stale_timeline_version_is_a_conflict(client, ad):
    edit_timeline(client, ad, is_voiceover_muted=True)

    assert get_error(edit_timeline(client, ad, timeline_version=1)) == (409, "timeline_conflict")


def test_draft_outside_the_target_length_saves(client, ad):
    assert edit_timeline(client, ad, segment={"out_ms": 20_000}).status_code == 200


def test_draft_with_a_deleted_clip_saves(user, client, ad):
    client.delete(f"/api/v1/clips/{user.clips.get().id}")

    assert edit_timeline(client, ad, segment={"speed": 2}).status_code == 200


def test_changed_text_is_unvoiced(client, ad):
    line = edit_timeline(client, ad, line={"text": "New words."}).json()["voice_lines"][0]

    assert (line["state"], line["take"]["text"]) == ("unvoiced", "Thirsty on the trail?")


def test_saving_a_changed_text_is_free(user, client, ad):
    edit_timeline(client, ad, line={"text": "New words."})

    assert get_balance(user) == 100


def test_line_with_an_extra_space_keeps_its_take(client, ad):
    response = edit_timeline(client, ad, line={"text": "Thirsty  on the trail?"})

    assert response.json()["voice_lines"][0]["state"] == "ready"


def test_changed_hook_text_becomes_the_ads_hook(client, ad):
    assert edit_timeline(client, ad, line={"text": "New words."}).json()["hook"] == "New words."


def test_restored_line_gets_its_take_back(client, ad):
    original = fetch_ad(client, ad)
    edit_timeline(client, ad, voice_lines=[])

    body = client.put(f"/api/v1/ads/{ad.id}/timeline", original | {"timeline_version": 2}).json()

    assert body["voice_lines"][0]["take"]["id"] == original["voice_lines"][0]["take"]["id"]


@pytest.mark.parametrize(
    ("segment", "code"),
    [
        ({"out_ms": 900, "speed": 2}, "segment_too_short"),
        ({"out_ms": 20_001}, "segment_outside_clip"),
        ({"in_ms": 5000}, "invalid_request"),
        ({"speed": 2.5}, "invalid_request"),
        ({"speed": "nan"}, "invalid_request"),
        ({"focus_x": 1.5}, "invalid_request"),
    ],
)
def test_invalid_segment_is_refused_and_changes_nothing(client, ad, segment, code):
    original_segments = fetch_ad(client, ad)["segments"]

    response = edit_timeline(client, ad, segment=segment)

    assert get_error(response) == (400, code)
    assert fetch_ad(client, ad)["segments"] == original_segments


def test_line_must_belong_to_a_segment(client, ad):
    response = edit_timeline(client, ad, line={"segment_id": str(uuid4())})

    assert list(response.json()["fields"]) == ["voice_lines"]
