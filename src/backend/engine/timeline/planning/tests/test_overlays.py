import pytest

from engine.timeline.planning.tests.builders import build_clip, build_clips, plan_ad


def test_first_shot_shows_the_hook():
    assert plan_ad(build_clips(3)).segments[0].overlay_text == "Cold tea again?"


def test_last_shot_shows_the_end_card():
    assert plan_ad(build_clips(3)).segments[-1].overlay_text == "Ember Flask\n$24\nShop now"


def test_hook_overlay_ends_with_its_speech():
    timeline = plan_ad(build_clips(3), body=[])

    assert timeline.segments[1].overlay_text is None


@pytest.mark.parametrize(
    ("focus_y", "product_height", "expected_position"),
    [(0.25, 0.3, "bottom"), (0.6, 0.3, "top"), (0.5, 0.9, "top")],
    ids=["high product", "low product", "tall product"],
)
def test_overlay_moves_down_only_if_that_clears_the_product(
    focus_y, product_height, expected_position
):
    product = {"focus_y": focus_y, "product_height": product_height, "focus_confidence": 0.8}

    timeline = plan_ad([build_clip(get_measurements=lambda _: product)])

    positions = {segment.overlay_position for segment in timeline.segments if segment.overlay_text}
    assert positions == {expected_position}
