"""Which cues show, and on which output frames.

The app mirrors these functions; both sides are tested against cases.json.
"""

import re
from dataclasses import dataclass

from engine.timeline.arithmetic import (
    FrameRange,
    ScheduledLine,
    convert_ms_to_frames,
    schedule_lines,
    schedule_segments,
)
from engine.timeline.cues import build_cues
from engine.timeline.types import Segment, Timeline, VoiceLine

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
    cues = []
    for scheduled in schedule_lines(timeline):
        for cue in _schedule_line_cues(scheduled):
            segments = [item.segment for item in scheduled_segments if item.overlaps_range(cue)]
            if not any(_is_cue_hidden(cue, scheduled.line, item) for item in segments):
                cues.append(cue)
    return cues


def find_spoken_word_index(cue: ScheduledCue, frame: int) -> int:
    """Return the index of the last word that has started by `frame`, or 0 before the first."""
    return max(0, sum(start_frame <= frame for start_frame in cue.word_start_frames) - 1)


def _schedule_line_cues(scheduled: ScheduledLine) -> list[ScheduledCue]:
    return [
        ScheduledCue(
            start_frame=scheduled.start_frame + convert_ms_to_frames(cue.start_ms),
            end_frame=scheduled.start_frame + convert_ms_to_frames(cue.end_ms),
            words=tuple(word.text for word in cue.words),
            word_start_frames=tuple(
                scheduled.start_frame + convert_ms_to_frames(word.start_ms) for word in cue.words
            ),
        )
        for cue in build_cues(scheduled.line.take.words)
    ]


def _is_cue_hidden(cue: ScheduledCue, line: VoiceLine, segment: Segment) -> bool:
    """Return whether the overlay of `segment` already says what `cue` or its whole line says."""
    line_words = [word.text for word in line.take.words]
    return any(
        _is_repeating_overlay(" ".join(words), segment.overlay_text or "")
        for words in (cue.words, line_words)
    )


def _is_repeating_overlay(text: str, overlay_text: str) -> bool:
    """Return whether words of the overlay make up over half of the letters and digits of `text`."""
    overlay_tokens = set(TOKEN_PATTERN.findall(overlay_text.lower()))
    tokens = TOKEN_PATTERN.findall(text.lower())
    repeated_length = sum(len(token) for token in tokens if token in overlay_tokens)
    return 2 * repeated_length > sum(len(token) for token in tokens)
