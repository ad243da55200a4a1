"""Describe the selected footage in words, for the script writer."""

from collections.abc import Sequence
from statistics import fmean

from engine.timeline.planning.types import SelectedClip

MIN_CLOSE_UP_CLOSENESS = 0.66
MIN_MEDIUM_SHOT_CLOSENESS = 0.33
MIN_ACTION_MOTION = 0.3


def describe_shots(clips: Sequence[SelectedClip]) -> tuple[str, ...]:
    """Return one description per clip, such as "The pour: close-up with action, 8 s"."""
    return tuple(_describe_clip(clip) for clip in clips)


def _describe_clip(clip: SelectedClip) -> str:
    content = "the seller talking" if clip.has_speech else _describe_picture(clip)
    description = f"{content}, {max(1, round((clip.out_ms - clip.in_ms) / 1000))} s"
    label = " ".join(clip.label.split())
    return f"{label}: {description}" if label else description


def _describe_picture(clip: SelectedClip) -> str:
    samples = clip.get_samples(clip.in_ms, clip.out_ms)
    closeness = fmean(sample.closeness for sample in samples)
    if closeness >= MIN_CLOSE_UP_CLOSENESS:
        framing = "close-up"
    elif closeness >= MIN_MEDIUM_SHOT_CLOSENESS:
        framing = "medium shot"
    else:
        framing = "wide shot"
    has_action = fmean(sample.motion for sample in samples) >= MIN_ACTION_MOTION
    return f"{framing} with action" if has_action else framing
