"""Slide overlapping shots apart, into footage that the choice of best ranges left unused."""

from collections.abc import Sequence
from dataclasses import replace

from engine.timeline.planning.types import SelectedClip, Shot


def separate_shots(shots: Sequence[Shot], clip: SelectedClip, stretch: range) -> list[Shot]:
    """Remove the overlap of the shots of `clip` that are centred in `stretch`, if they fit it.

    The opening shot, `shots[0]`, never moves.
    """
    ranges = {
        index: shot.frames
        for index, shot in enumerate(shots[1:], start=1)
        if shot.clip is clip and _get_middle(shot.frames) in stretch
        if len(shot.frames) <= len(stretch)
    }
    indices = sorted(ranges, key=lambda index: _get_middle(ranges[index]))
    if sum(len(frames) for frames in ranges.values()) > len(stretch):
        return list(shots)

    limit = stretch.start
    for index in indices:
        ranges[index] = _shift_range(ranges[index], max(0, limit - ranges[index].start))
        limit = ranges[index].stop
    limit = stretch.stop
    for index in reversed(indices):
        ranges[index] = _shift_range(ranges[index], min(0, limit - ranges[index].stop))
        limit = ranges[index].start
    return [
        replace(shot, frames=ranges.get(index, shot.frames)) for index, shot in enumerate(shots)
    ]


def _get_middle(frames: range) -> int:
    return frames[len(frames) // 2]


def _shift_range(frames: range, offset: int) -> range:
    return range(frames.start + offset, frames.stop + offset)
