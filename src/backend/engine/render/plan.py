"""Resolves a timeline into one self-contained plan per segment."""

import math
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import partial
from itertools import groupby

from engine.footage.types import ClipSource
from engine.timeline.arithmetic import (
    FrameRange,
    ScheduledSegment,
    convert_ms_to_frames,
    schedule_segments,
)
from engine.timeline.motion import compute_crop
from engine.timeline.styles import END_CARD_STYLE, TEXT_BOXES, TEXT_STYLES, TextBox
from engine.timeline.subtitles import ScheduledCue, find_spoken_word_index, schedule_cues
from engine.timeline.text_layout import (
    TextBlock,
    build_overlay_blocks,
    fit_text_block,
    get_subtitle_position,
)
from engine.timeline.types import Rectangle, Timeline


@dataclass(frozen=True)
class PlannedText(FrameRange):
    """A stack of text blocks, `gap` pixels apart. Frames count from the start of the segment."""

    blocks: tuple[TextBlock, ...]
    box: TextBox
    highlighted_word_index: int | None = None
    gap: int = END_CARD_STYLE.gap


@dataclass(frozen=True)
class SegmentPlan:
    """Everything that determines a segment's pixels, and nothing else, so it is the cache key.

    `source_indexes` and `crops` have one entry per output frame.
    """

    clip_id: str
    source_indexes: tuple[int, ...]
    crops: tuple[Rectangle, ...]
    texts: tuple[PlannedText, ...]

    @property
    def frame_count(self) -> int:
        return len(self.source_indexes)

    @property
    def source_range(self) -> tuple[int, int]:
        """The start and the exclusive end of the clip's frames that the segment spans."""
        return self.source_indexes[0], self.source_indexes[-1] + 1


def plan_segments(timeline: Timeline, sources: Mapping[str, ClipSource]) -> list[SegmentPlan]:
    cues = schedule_cues(timeline)
    plans = []
    for scheduled in schedule_segments(timeline):
        segment = scheduled.segment
        probe = sources[segment.clip_id].probe
        frames = range(scheduled.end_frame - scheduled.start_frame)
        in_frame = convert_ms_to_frames(segment.in_ms)
        plan = SegmentPlan(
            clip_id=segment.clip_id,
            source_indexes=tuple(in_frame + math.floor(frame * segment.speed) for frame in frames),
            crops=tuple(
                compute_crop(segment, probe.aspect_ratio, frame / max(1, frames[-1]))
                for frame in frames
            ),
            texts=(*_plan_overlay(timeline, scheduled), *_plan_cues(timeline, scheduled, cues)),
        )
        plans.append(plan)
    return plans


def _plan_overlay(timeline: Timeline, scheduled: ScheduledSegment) -> Iterator[PlannedText]:
    if blocks := build_overlay_blocks(timeline, scheduled.segment):
        box = TEXT_BOXES[scheduled.segment.overlay_position]
        yield PlannedText(0, scheduled.end_frame - scheduled.start_frame, tuple(blocks), box)


def _plan_cues(
    timeline: Timeline, scheduled: ScheduledSegment, cues: list[ScheduledCue]
) -> Iterator[PlannedText]:
    """Yield one text for each word that is spoken during the segment."""
    if timeline.subtitle_style is None:
        return
    style = TEXT_STYLES[timeline.subtitle_style]
    box = TEXT_BOXES[get_subtitle_position(scheduled.segment)]
    for cue in filter(scheduled.overlaps_range, cues):
        # Fitting to the bottom box keeps a cue's size when an overlay displaces it.
        block = fit_text_block(" ".join(cue.words), style, TEXT_BOXES["bottom"])
        visible_frames = range(
            max(cue.start_frame, scheduled.start_frame), min(cue.end_frame, scheduled.end_frame)
        )
        for word_index, group in groupby(visible_frames, partial(find_spoken_word_index, cue)):
            frames = [frame - scheduled.start_frame for frame in group]
            yield PlannedText(frames[0], frames[-1] + 1, (block,), box, word_index)
