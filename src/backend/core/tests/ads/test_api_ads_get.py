from core.tests.helpers import fetch_ad


def test_get_ad_gives_each_take_its_cues(client, ad):
    take = fetch_ad(client, ad)["voice_lines"][0]["take"]

    assert [(cue["start_ms"], cue["end_ms"]) for cue in take["cues"]] == [(0, 900)]


def test_get_ad_names_the_source_of_each_claim(client, ad):
    lines = fetch_ad(client, ad)["voice_lines"]

    assert [line["source_field"] for line in lines] == [None, "name"]


def test_get_ad_numbers_the_segments(client, ad):
    assert [segment["order"] for segment in fetch_ad(client, ad)["segments"]] == [0, 1, 2]
