"""Overlays and subtitles, measured on frames of a grey clip."""

import numpy as np
import pytest

from engine.footage.mezzanine import read_mezzanine_frames
from engine.render.frames import compose_frames
from engine.render.plan import plan_segments
from engine.render.tests.measurements import (
    ACCENT_RGB,
    DARK_RGB,
    WHITE_RGB,
    find_bounds,
    find_color_mask,
    find_text_mask,
)
from engine.tests.media import read_frame
from engine.timeline.tests.builders import build_line, build_segment
from engine.timeline.types import Timeline

DIFFICULT_TEXTS = {
    "markup": 'Don\'t miss: "50% off" {a}\\b <b>',
    "long word": "W" * 40,
    "300 characters": "Folds flat. " * 25,
    "emoji": "New 🔥👩‍👩‍👧❤️" * 9,
    "Arabic": "كرسي خفيف قابل للطي " * 6,
    "Chinese": "轻便折叠凳" * 60,
    "many lines": "a\n" * 60,
    "stacked accents": "a" + "\u0301" * 60,
    "control characters": "a\x00b\x0bc\r\nd\u200b",
}


@pytest.fixture
def compose_first_frame(sources, cache):
    def compose_frame(segment, **timeline_fields):
        [plan] = plan_segments(Timeline((segment,), **timeline_fields), sources)
        frame = next(compose_frames(plan, read_mezzanine_frames(sources["clip"], 0, 1, cache)))
        return frame.to_ndarray(format="rgb24", src_colorspace="ITU709")

    return compose_frame


def count_pixels_outside_safe_area(mask):
    return mask.sum() - mask[288:840, 120:888].sum() - mask[840:1248, 120:780].sum()


def measure_text_width(frame):
    left, _, right, _ = find_bounds(find_text_mask(frame))
    return right - left


@pytest.mark.parametrize(
    ("position", "expected_top"), [("top", 304), ("middle", 722), ("bottom", 1130)]
)
def test_overlay_is_centred_at_its_position(render_segments, ad_path, position, expected_top):
    render_segments(build_segment(overlay_text="Folds flat", overlay_position=position))

    left, top, right, _ = find_bounds(find_color_mask(read_frame(ad_path), WHITE_RGB))
    assert ((left + right) / 2, top) == pytest.approx((540, expected_top), abs=3)


@pytest.mark.parametrize(
    ("style", "expected_white_fraction", "expected_dark_fraction"),
    [("pop", 0.25, 0.5), ("label", 0.8, 0.15), ("clean", 0.35, 0)],
)
def test_overlay_style_sets_fill_and_outline(
    render_segments, ad_path, style, expected_white_fraction, expected_dark_fraction
):
    render_segments(build_segment(overlay_text="Folds flat", overlay_style=style))

    frame = read_frame(ad_path)
    text_area = find_text_mask(frame).sum()
    fractions = [find_color_mask(frame, rgb).sum() / text_area for rgb in (WHITE_RGB, DARK_RGB)]
    assert fractions == pytest.approx([expected_white_fraction, expected_dark_fraction], abs=0.12)


def test_overlay_ends_with_its_segment(render_segments, ad_path):
    render_segments(build_segment(overlay_text="Folds flat"), build_segment(id="second"))

    assert find_text_mask(read_frame(ad_path, 14)).any()
    assert not find_text_mask(read_frame(ad_path, 15)).any()


def test_end_card_stacks_title_price_and_accent_button(compose_first_frame):
    frame = compose_first_frame(build_segment(overlay_text="Trail Stool\n$39\nShop now"))

    block_colors = frame[[314, 464, 580], 540].astype(int)
    assert block_colors == pytest.approx(np.array([WHITE_RGB, DARK_RGB, ACCENT_RGB]), abs=4)


@pytest.mark.parametrize("style", ["pop", "label", "clean"])
def test_subtitle_highlight_follows_the_spoken_word(render_segments, ad_path, style):
    render_segments(build_segment(), voice_lines=(build_line("fold fold"),), subtitle_style=style)

    _, _, first_word_right, _ = find_bounds(find_color_mask(read_frame(ad_path, 5), ACCENT_RGB))
    second_word_left, *_ = find_bounds(find_color_mask(read_frame(ad_path, 6), ACCENT_RGB))
    assert (first_word_right, second_word_left) == pytest.approx((535, 545), abs=12)


def test_subtitle_style_none_draws_nothing(render_segments, ad_path):
    render_segments(build_segment(), voice_lines=(build_line(),), subtitle_style=None)

    assert not find_text_mask(read_frame(ad_path)).any()


def test_subtitle_continues_across_a_cut(render_segments, ad_path):
    segments = (build_segment(), build_segment(id="second"))

    render_segments(*segments, voice_lines=(build_line(duration_ms=800),), subtitle_style="pop")

    assert find_text_mask(read_frame(ad_path, 23)).any()
    assert not find_text_mask(read_frame(ad_path, 24)).any()


def test_subtitle_does_not_repeat_the_overlay(compose_first_frame):
    segment = build_segment(overlay_text="FOLDS FLAT!")

    frame = compose_first_frame(
        segment, voice_lines=(build_line("Folds flat."),), subtitle_style="pop"
    )

    assert not find_text_mask(frame)[840:].any()


def test_subtitle_moves_above_an_overlay_at_the_bottom(compose_first_frame):
    segment = build_segment(overlay_text="Locks tight. " * 20, overlay_position="bottom")

    frame = compose_first_frame(segment, voice_lines=(build_line(),), subtitle_style="pop")

    _, top, _, bottom = find_bounds(find_color_mask(frame, ACCENT_RGB))
    assert 700 < top < bottom < 840


@pytest.mark.parametrize(
    ("position", "style"), [("top", "pop"), ("middle", "clean"), ("bottom", "label")]
)
@pytest.mark.parametrize("text", DIFFICULT_TEXTS.values(), ids=DIFFICULT_TEXTS)
def test_overlay_stays_inside_the_safe_area(compose_first_frame, text, position, style):
    segment = build_segment(overlay_text=text, overlay_position=position, overlay_style=style)

    mask = find_text_mask(compose_first_frame(segment))

    assert mask.any()
    assert count_pixels_outside_safe_area(mask) == 0


@pytest.mark.parametrize("text", DIFFICULT_TEXTS.values(), ids=DIFFICULT_TEXTS)
def test_subtitle_stays_inside_the_safe_area(compose_first_frame, text):
    line = build_line(text, duration_ms=9000)

    frame = compose_first_frame(build_segment(), voice_lines=(line,), subtitle_style="label")

    mask = find_text_mask(frame)
    assert mask.any()
    assert count_pixels_outside_safe_area(mask) == 0


@pytest.mark.parametrize("text", ["<b>x</b>", "&#120;", "{\\b1}x"])
def test_markup_is_drawn_literally(compose_first_frame, text):
    interpreted_frame = compose_first_frame(build_segment(overlay_text="x"))

    frame = compose_first_frame(build_segment(overlay_text=text))

    assert measure_text_width(frame) > measure_text_width(interpreted_frame) + 100


def test_emoji_is_drawn_in_colour(compose_first_frame):
    frame = compose_first_frame(build_segment(overlay_text="🔥"))

    is_orange = (frame[..., 0] > 200) & (frame[..., 2] < 100)
    assert is_orange.sum() > 1000


def test_chinese_is_drawn_with_real_glyphs(compose_first_frame):
    frame = compose_first_frame(build_segment(overlay_text="一"))

    left, top, right, bottom = find_bounds(find_color_mask(frame, DARK_RGB))
    assert (right - left, bottom - top) == pytest.approx((58, 8), abs=5)


def test_arabic_letters_are_joined(compose_first_frame):
    frame = compose_first_frame(build_segment(overlay_text="سلسل"))

    mask = find_color_mask(frame, DARK_RGB)
    left, _, right, _ = find_bounds(mask)
    assert right - left > 100
    assert mask[:, left:right].any(axis=0).all()


def test_invisible_text_draws_nothing(compose_first_frame):
    frame = compose_first_frame(build_segment(overlay_text="\u200b", overlay_style="pop"))

    assert not find_text_mask(frame).any()
