"""Score every range of one clip for a slot, given the ranges that the ad already uses."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from engine.footage.analysis.summary import get_crop_width
from engine.script.types import ShotIntent
from engine.timeline.limits import FRAME_RATE
from engine.timeline.planning.types import SelectedClip, Shot

# Weights in descending priority: a repeat is better than a bad range or a cut inside a shot, and
# worse than any unused good range.
BLACK_PENALTY = 200
BAD_RANGE_PENALTY = 40
SCENE_CUT_PENALTY = 30
REPEAT_PENALTY = 8
QUALITY_WEIGHT = 2
OFF_CENTER_PENALTY = 1
CLIP_END_PENALTY = 1
FRAGMENTATION_PENALTY = 1.5

# A frame is bad below this quality, or below this fraction of the quality that its clip reaches.
MIN_QUALITY = 0.3
MIN_RELATIVE_QUALITY = 0.45
MAX_BLACK_EXPOSURE = 0.02
# The phone often moves while the seller starts and stops the recording.
CLIP_END_MS = 700
# An unused range shorter than this is unlikely to fit a later slot.
MIN_USEFUL_FRAMES = 60

FrameValues = NDArray[np.float64]


@dataclass(frozen=True)
class Candidate:
    shot: Shot
    score: float


class ClipScorer:
    """Holds one value per frame of the clip's trim for each measurement."""

    def __init__(self, clip: SelectedClip, utilization: float = 0) -> None:
        """`utilization` is the fraction of all selected footage that the ad needs, at most 1."""
        self.clip = clip
        self._fragmentation_penalty = FRAGMENTATION_PENALTY * utilization**2
        self._times_ms = np.array(clip.frames) * 1000 / FRAME_RATE
        self._use_counts = np.zeros(len(clip.frames))
        self._is_used_start = np.zeros(len(clip.frames), dtype=bool)

        quality = self._interpolate_field("quality")
        threshold = max(MIN_QUALITY, MIN_RELATIVE_QUALITY * float(np.percentile(quality, 90)))
        self._is_bad = self._mark_frames_below("quality", threshold)
        self._is_black = self._mark_frames_below("exposure", MAX_BLACK_EXPOSURE)
        self._is_cut = np.zeros(len(clip.frames))
        for cut in clip.analysis.scene_cuts:
            self._is_cut[(self._times_ms >= cut.start_ms) & (self._times_ms < cut.end_ms)] = 1
        self._base_scores = QUALITY_WEIGHT * quality - OFF_CENTER_PENALTY * self._measure_offset()
        end_distances_ms = np.minimum(self._times_ms, clip.probe.duration_ms - self._times_ms)
        self._base_scores -= CLIP_END_PENALTY * np.maximum(1 - end_distances_ms / CLIP_END_MS, 0)
        self._intent_scores = self._compute_intent_scores()

    @property
    def is_black(self) -> bool:
        return bool(self._is_black.all())

    @property
    def used_frame_count(self) -> int:
        return int(self._use_counts.sum())

    def add_noise(self, generator: np.random.Generator, amplitude: float) -> None:
        """Vary the scores slowly over time, so that variants choose differently among equals."""
        knots_ms = np.arange(self._times_ms[0], self._times_ms[-1] + 3000, 3000)
        noise = generator.uniform(0, amplitude, len(knots_ms))
        self._base_scores += np.interp(self._times_ms, knots_ms, noise)

    def find_best_range(self, frame_count: int, intent: ShotIntent) -> Candidate:
        """Return the best `frame_count` frames, or the whole trim if it is shorter."""
        length = min(frame_count, len(self.clip.frames))
        scores = _average_windows(self._base_scores + self._intent_scores[intent], length)
        for penalty, values in (
            (BLACK_PENALTY, self._is_black),
            (BAD_RANGE_PENALTY, self._is_bad),
            (SCENE_CUT_PENALTY, self._is_cut),
            (REPEAT_PENALTY, self._use_counts / (1 + self._use_counts)),
        ):
            fraction = _average_windows(values, length)
            is_affected = fraction > 1e-9
            scores -= penalty * (is_affected + fraction)
        scores -= self._fragmentation_penalty * self._measure_fragmentation(length)
        is_used_start = self._is_used_start[: len(scores)]
        if not is_used_start.all():
            scores[is_used_start] = -np.inf
        start = int(scores.argmax())
        return Candidate(Shot(self.clip, self.clip.frames[start : start + length]), scores[start])

    def extend_shot(self, shot: Shot) -> Shot:
        """Return `shot` continued up to the next bad frame, scene cut or end of the trim."""
        end = shot.frames.stop - self.clip.frames.start
        is_usable = np.append((self._is_bad + self._is_cut)[end:] == 0, False)
        return Shot(self.clip, range(shot.frames.start, shot.frames.stop + is_usable.argmin()))

    def mark_used(self, shot: Shot) -> None:
        start = shot.frames.start - self.clip.frames.start
        self._use_counts[start : start + len(shot.frames)] += 1
        self._is_used_start[start] = True

    def list_free_ranges(self) -> list[range]:
        """Return the runs of frames that are unused, good and within one scene."""
        edges = np.flatnonzero(np.diff(self._mark_free_frames(), prepend=False, append=False))
        return [self.clip.frames[start:end] for start, end in edges.reshape(-1, 2).tolist()]

    def _compute_intent_scores(self) -> dict[ShotIntent, FrameValues]:
        closeness = self._interpolate_field("closeness")
        motion = self._interpolate_field("motion")
        confidence = self._interpolate_field("focus_confidence")
        crop_width = get_crop_width(self.clip.probe.aspect_ratio)
        product_width = self._interpolate_field("product_width")
        visible_fraction = crop_width / np.maximum(product_width, crop_width)
        medium_shot = 1 - 1.5 * np.abs(closeness - 0.35)
        full_view = visible_fraction * (confidence + (1 - motion) + medium_shot) / 3
        return {
            "hook": (motion + confidence) / 2,
            "product": full_view,
            "detail": closeness,
            "use": motion,
            # A clip of a process shows its result at the end.
            "closing": 0.8 * full_view + 0.2 * np.linspace(0, 1, len(full_view)),
        }

    def _mark_free_frames(self) -> NDArray[np.bool_]:
        return np.asarray((self._use_counts == 0) & (self._is_bad == 0) & (self._is_cut == 0))

    def _interpolate_field(self, field: str) -> FrameValues:
        return self._interpolate_values(
            [getattr(sample, field) for sample in self.clip.analysis.samples]
        )

    def _mark_frames_below(self, field: str, threshold: float) -> FrameValues:
        """Mark the frames on both sides of a low sample, since the change can be anywhere there."""
        is_low = [getattr(sample, field) < threshold for sample in self.clip.analysis.samples]
        return np.ceil(self._interpolate_values(is_low))

    def _interpolate_values(self, sample_values: list[float]) -> FrameValues:
        times_ms = [sample.time_ms for sample in self.clip.analysis.samples]
        return np.asarray(np.interp(self._times_ms, times_ms, sample_values))

    def _measure_offset(self) -> FrameValues:
        """Return how surely the product lies outside the centred crop, from 0 to 1."""
        if self.clip.follow_product:
            return np.zeros(len(self.clip.frames))
        distance = np.abs(self._interpolate_field("focus_x") - 0.5)
        offset = np.minimum(2 * distance / get_crop_width(self.clip.probe.aspect_ratio), 1)
        return np.asarray(offset**2 * self._interpolate_field("focus_confidence"))

    def _measure_fragmentation(self, length: int) -> FrameValues:
        """Return, for each range, the footage that it leaves too short to use on either side."""
        is_free = self._mark_free_frames()
        free_before = _count_preceding_run(is_free)[: len(is_free) - length + 1]
        free_after = _count_preceding_run(is_free[::-1])[::-1][length - 1 :]
        remainders = np.array([free_before, free_after]) / MIN_USEFUL_FRAMES
        return np.asarray(np.where(remainders < 1, remainders, 0).sum(axis=0))


def _average_windows(values: FrameValues, length: int) -> FrameValues:
    """Return the mean of `values[start : start + length]` for each start."""
    sums = np.concatenate([[0], np.cumsum(values)])
    return np.asarray((sums[length:] - sums[:-length]) / length)


def _count_preceding_run(flags: NDArray[np.bool_]) -> NDArray[np.int64]:
    """Return, for each index, the number of consecutive true values just before it."""
    indices = np.arange(len(flags))
    run_lengths = indices - np.maximum.accumulate(np.where(flags, -1, indices))
    return np.concatenate([[0], run_lengths[:-1]])
