"""Only segments whose pixels change are encoded."""

from dataclasses import replace

import pytest

from engine.render.ad import RenderResult, render_ad
from engine.timeline.tests.builders import build_line, build_segment
from engine.timeline.types import Timeline

FIRST = build_segment()
SECOND = build_segment(id="second", in_ms=1000, out_ms=1500)
SUBTITLES = {"voice_lines": (build_line(segment_id="second"),), "subtitle_style": "pop"}


def test_first_render_encodes_every_segment(render_segments):
    result = render_segments(FIRST, SECOND)

    assert result == RenderResult(1000, encoded_segment_count=2, cached_segment_count=0)


@pytest.mark.parametrize(
    "edit",
    [{"out_ms": 610}, {"speed": 0.9}, {"motion_preset": "pan"}, {"overlay_text": "New"}],
    ids=str,
)
def test_edit_encodes_only_the_edited_segment(render_segments, cache, edit):
    render_segments(FIRST, SECOND, **SUBTITLES)

    result = render_segments(replace(FIRST, **edit), SECOND, **SUBTITLES)

    assert (result.encoded_segment_count, result.cached_segment_count) == (1, 1)
    assert len(list(cache.root_directory.glob("clips/clip/segments/*.mp4"))) == 3


def test_new_words_encode_only_the_segment_that_shows_them(render_segments):
    render_segments(FIRST, SECOND, **SUBTITLES)
    line = build_line("Locks tight", segment_id="second", take_id="retake")

    result = render_segments(FIRST, SECOND, voice_lines=(line,), subtitle_style="pop")

    assert result.encoded_segment_count == 1


def test_reordering_encodes_nothing(render_segments):
    render_segments(FIRST, SECOND, **SUBTITLES)

    result = render_segments(SECOND, FIRST, **SUBTITLES)

    assert result.encoded_segment_count == 0


def test_sound_edit_encodes_nothing(render_segments):
    render_segments(FIRST)

    result = render_segments(replace(FIRST, keep_original_sound=True))

    assert result.encoded_segment_count == 0


def test_edit_inside_cached_footage_does_not_fetch_the_original(
    render_segments, sources, cache, ad_path
):
    render_segments(FIRST)
    source = replace(sources["clip"], get_path=lambda: pytest.fail("get_path was called"))

    result = render_ad(Timeline((SECOND,)), {"clip": source}, {}, cache, ad_path)

    assert result.encoded_segment_count == 1
