"""When segments and voice lines play, counted in output frames.

The app mirrors these functions; both sides are tested against cases.json.
"""

import math
from dataclasses import dataclass

from engine.timeline.limits import FRAME_RATE
from engine.timeline.types import Segment, Timeline, VoiceLine


@dataclass(frozen=True)
class FrameRange:
    """Output frames from `start_frame` to `end_frame` (exclusive)."""

    start_frame: int
    end_frame: int

    def overlaps_range(self, other: "FrameRange") -> bool:
        return self.start_frame < other.end_frame and other.start_frame < self.end_frame


@dataclass(frozen=True)
class ScheduledSegment(FrameRange):
    segment: Segment


@dataclass(frozen=True)
class ScheduledLine(FrameRange):
    line: VoiceLine


def convert_ms_to_frames(duration_ms: float) -> int:
    """Round to the nearest frame, halves up, as JavaScript's Math.round does."""
    return math.floor(duration_ms * FRAME_RATE / 1000 + 0.5)


def convert_frames_to_ms(frame_count: int) -> int:
    return round(frame_count * 1000 / FRAME_RATE)


def count_segment_frames(segment: Segment) -> int:
    return convert_ms_to_frames((segment.out_ms - segment.in_ms) / segment.speed)


def count_take_frames(duration_ms: int) -> int:
    """Round up, so that consecutive takes never overlap."""
    return math.ceil(duration_ms * FRAME_RATE / 1000)


def count_timeline_frames(timeline: Timeline) -> int:
    return sum(count_segment_frames(segment) for segment in timeline.segments)


def compute_duration_ms(timeline: Timeline) -> int:
    return convert_frames_to_ms(count_timeline_frames(timeline))


def schedule_segments(timeline: Timeline) -> list[ScheduledSegment]:
    scheduled_segments = []
    start_frame = 0
    for segment in timeline.segments:
        end_frame = start_frame + count_segment_frames(segment)
        scheduled_segments.append(ScheduledSegment(start_frame, end_frame, segment))
        start_frame = end_frame
    return scheduled_segments


def schedule_lines(timeline: Timeline) -> list[ScheduledLine]:
    """Return the voice lines in speaking order.

    A line starts with its segment, or when the previous line ends. A line that would overlap an
    audible talking segment starts when that segment ends.
    """
    scheduled_segments = schedule_segments(timeline)
    talking_ranges = [
        scheduled
        for scheduled in scheduled_segments
        if scheduled.segment.is_talking and scheduled.segment.keep_original_sound
    ]
    scheduled_lines = []
    end_frame = 0
    for scheduled in scheduled_segments:
        for line in timeline.voice_lines:
            if line.segment_id != scheduled.segment.id:
                continue
            frame_count = count_take_frames(line.take.duration_ms)
            start_frame = max(scheduled.start_frame, end_frame)
            for talking_range in talking_ranges:
                if talking_range.overlaps_range(FrameRange(start_frame, start_frame + frame_count)):
                    start_frame = talking_range.end_frame
            end_frame = start_frame + frame_count
            scheduled_lines.append(ScheduledLine(start_frame, end_frame, line))
    return scheduled_lines
