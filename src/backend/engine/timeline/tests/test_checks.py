from engine.timeline.checks import TimelineChecks, compute_checks, is_in_safe_area
from engine.timeline.styles import TEXT_BOXES
from engine.timeline.tests.builders import build_line, build_segment
from engine.timeline.types import Rectangle, Timeline


def test_checks_describe_a_complete_ad():
    segments = (
        build_segment(out_ms=2000, overlay_text="Tired legs?"),
        build_segment(id="last", out_ms=3000, overlay_text="Trail Stool\nShop now"),
    )
    timeline = Timeline(segments, (build_line(duration_ms=1800, role="hook"),), "pop")

    checks = compute_checks(timeline)

    assert checks == TimelineChecks(
        duration_ms=5000,
        width=1080,
        height=1920,
        hook_end_ms=1800,
        first_cut_ms=2000,
        has_text_in_first_frame=True,
        has_subtitles=True,
        has_end_card=True,
        is_text_in_safe_area=True,
    )


def test_hook_ends_later_when_its_segment_is_moved():
    segments = (build_segment(id="other", out_ms=3000), build_segment())

    checks = compute_checks(Timeline(segments, (build_line(duration_ms=400, role="hook"),)))

    assert checks.hook_end_ms == 3400


def test_muted_voiceover_has_no_hook():
    timeline = Timeline((build_segment(),), (build_line(role="hook"),), is_voiceover_muted=True)

    assert compute_checks(timeline).hook_end_ms is None


def test_first_frame_has_no_text_without_overlay_or_subtitles():
    timeline = Timeline((build_segment(),), (build_line(),), subtitle_style=None)

    assert not compute_checks(timeline).has_text_in_first_frame


def test_every_text_box_is_in_the_safe_area():
    assert [name for name, box in TEXT_BOXES.items() if not is_in_safe_area(box)] == []


def test_rectangle_under_the_side_controls_is_outside_the_safe_area():
    assert not is_in_safe_area(Rectangle(x=200, y=900, width=680, height=100))
