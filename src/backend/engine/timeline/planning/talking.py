"""Clips in which the seller talks. They play whole, while the voiceover waits."""

from collections.abc import Sequence

from engine.errors import EngineError
from engine.timeline.limits import LENGTH_TOLERANCE_PERCENT
from engine.timeline.planning.types import SelectedClip

# The time that the hook and the call to action need in every ad.
RESERVED_VOICEOVER_MS = 7000


def get_max_talking_duration_ms(target_length_sec: int) -> int:
    max_ad_duration_ms = target_length_sec * 1000 * (100 + LENGTH_TOLERANCE_PERCENT) // 100
    return max_ad_duration_ms - RESERVED_VOICEOVER_MS


def check_talking_duration(duration_ms: int, target_length_sec: int) -> None:
    """Raise `EngineError` with code talking_too_long if no ad of that length can hold it."""
    max_duration_ms = get_max_talking_duration_ms(target_length_sec)
    if duration_ms > max_duration_ms:
        raise EngineError(
            "talking_too_long",
            f"The talking clips last {duration_ms} ms, and at most {max_duration_ms} ms fit.",
        )


def get_talking_duration_ms(clips: Sequence[SelectedClip], target_length_sec: int) -> int:
    """Return the total duration of the talking clips, after `check_talking_duration`."""
    duration_ms = sum(clip.out_ms - clip.in_ms for clip in clips if clip.has_speech)
    check_talking_duration(duration_ms, target_length_sec)
    return duration_ms


def list_voiceover_clips(clips: Sequence[SelectedClip]) -> list[SelectedClip]:
    """Return the clips to show under the voiceover: talking clips only if there are no others."""
    return [clip for clip in clips if not clip.has_speech] or list(clips)


def distribute_talking_clips(
    clips: Sequence[SelectedClip], line_count: int
) -> list[list[SelectedClip]]:
    """Return the talking clips that play before each line, in the seller's order.

    They come after the second line, which names the product, and before the call to action.
    """
    talking_clips = [clip for clip in clips if clip.has_speech]
    line_indices = range(min(2, line_count - 1), line_count)
    clips_by_line: list[list[SelectedClip]] = [[] for _ in range(line_count)]
    for index, clip in enumerate(talking_clips):
        clips_by_line[line_indices[index * len(line_indices) // len(talking_clips)]].append(clip)
    return clips_by_line
