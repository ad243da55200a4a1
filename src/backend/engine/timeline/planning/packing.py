"""Slide overlapping shots apart, into footage that the choice of best ranges left unused."""

from collections.abc import Sequence
from dataclasses import replace

from engine.timeline.planning.types import SelectedClip, Shot


def separate_shots(shots: Sequence[Shot], clip: SelectedClip, free_range: range) -> list[Shot]:
    """Remove the overlap of the shots of `clip` that are centred in `free_range`, if they fit it.

    The opening shot, `shots[0]`, never moves.
    """
    ranges = {
        index: shot.frames
        for index, shot in enumerate(shots[1:], start=1)
        if shot.clip is clip
        and _get_middle_frame(shot.frames) in free_range
        and len(shot.frames) <= len(free_range)
    }
    indices = sorted(ranges, key=lambda index: _get_middle_frame(ranges[index]))
    if sum(len(frames) for frames in ranges.values()) > len(free_range):
        return list(shots)

    limit = free_range.start
    for index in indices:
        ranges[index] = _shift_range(ranges[index], max(0, limit - ranges[index].start))
        limit = ranges[index].stop
    limit = free_range.stop
    for index in reversed(indices):
        ranges[index] = _shift_range(ranges[index], min(0, limit - ranges[index].stop))
        limit = ranges[index].start
    return [
        replace(shot, frames=ranges.get(index, shot.frames)) for index, shot in enumerate(shots)
    ]


def _get_middle_frame(frames: range) -> int:
    return frames[len(frames) // 2]


def _shift_range(frames: range, offset: int) -> range:
    return range(frames.start + offset, frames.stop + offset)
