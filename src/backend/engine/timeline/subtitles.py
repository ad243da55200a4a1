"""Which cues show, and on which output frames.

The app mirrors these functions; both sides are tested against cases.json.
"""

import re
from dataclasses import dataclass

from engine.timeline.arithmetic import (
    FrameRange,
    convert_ms_to_frames,
    schedule_lines,
    schedule_segments,
)
from engine.timeline.cues import build_cues
from engine.timeline.types import Timeline

TOKEN_PATTERN = re.compile(r"[^\W_]+")


@dataclass(frozen=True)
class ScheduledCue(FrameRange):
    words: tuple[str, ...]
    word_start_frames: tuple[int, ...]


def schedule_cues(timeline: Timeline) -> list[ScheduledCue]:
    """Return the visible cues in order. Muting the voiceover does not hide them."""
    if timeline.subtitle_style is None:
        return []
    scheduled_segments = schedule_segments(timeline)
    cues = [
        ScheduledCue(
            start_frame=scheduled.start_frame + convert_ms_to_frames(cue.start_ms),
            end_frame=scheduled.start_frame + convert_ms_to_frames(cue.end_ms),
            words=tuple(word.text for word in cue.words),
            word_start_frames=tuple(
                scheduled.start_frame + convert_ms_to_frames(word.start_ms) for word in cue.words
            ),
        )
        for scheduled in schedule_lines(timeline)
        for cue in build_cues(scheduled.line.take.words)
    ]
    return [
        cue
        for cue in cues
        if not any(
            repeats_overlay(" ".join(cue.words), scheduled.segment.overlay_text or "")
            for scheduled in scheduled_segments
            if scheduled.overlaps_range(cue)
        )
    ]


def repeats_overlay(cue_text: str, overlay_text: str) -> bool:
    """Return whether words of the overlay make up over half of the cue's letters and digits."""
    overlay_tokens = set(TOKEN_PATTERN.findall(overlay_text.lower()))
    cue_tokens = TOKEN_PATTERN.findall(cue_text.lower())
    repeated_length = sum(len(token) for token in cue_tokens if token in overlay_tokens)
    return 2 * repeated_length > sum(len(token) for token in cue_tokens)


def find_spoken_word_index(cue: ScheduledCue, frame: int) -> int:
    """Return the index of the last word that has started by `frame`, or 0 before the first."""
    return max(0, sum(start_frame <= frame for start_frame in cue.word_start_frames) - 1)
