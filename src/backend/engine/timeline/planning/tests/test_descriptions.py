from engine.timeline.planning.descriptions import describe_shots
from engine.timeline.planning.tests.builders import build_clip


def test_description_has_label_framing_action_and_length():
    clip = build_clip(
        duration_ms=8000, label="The pour", get_measurements=lambda _: {"closeness": 1, "motion": 1}
    )

    assert describe_shots([clip]) == ("The pour: close-up with action, 8 s",)


def test_description_covers_the_trim_only():
    clip = build_clip(
        out_ms=4000, get_measurements=lambda time_ms: {"closeness": float(time_ms > 4000)}
    )

    assert describe_shots([clip]) == ("wide shot, 4 s",)
