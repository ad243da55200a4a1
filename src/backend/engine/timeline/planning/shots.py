"""Choose the footage for each slot of one ad."""

from collections.abc import Sequence

import numpy as np
from scipy.optimize import linear_sum_assignment

from engine.timeline.planning.cuts import can_fill_slot
from engine.timeline.planning.labels import find_labeled_clips, is_labeled_for_intent
from engine.timeline.planning.packing import separate_shots
from engine.timeline.planning.scoring import Candidate, ClipScorer
from engine.timeline.planning.types import SelectedClip, Shot, Slot

# On the scale of scoring.py, where the fit to a line's intent is worth up to 1.
LABEL_BONUS = 2.5
INTENT_LABEL_BONUS = 1
SAME_CLIP_PENALTY = 0.7
SLOW_MOTION_PENALTY = 3
SCREEN_TIME_PENALTY = 2
VARIANT_NOISE = 0.3
IMPOSSIBLE_SCORE = -1e6


def select_shots(
    slots: Sequence[Slot],
    clips: Sequence[SelectedClip],
    opening: Shot,
    generator: np.random.Generator,
) -> list[Shot]:
    """Return one shot per slot. Earlier steps take precedence over later ones."""
    selector = _ShotSelector(slots, clips, generator)
    selector.assign_shot(0, Shot(opening.clip, opening.frames[: slots[0].frame_count]))
    selector.fill_labeled_slots()
    selector.assign_unused_clips()
    selector.fill_remaining_slots()
    shots = [selector.shots[index] for index in range(len(slots))]
    for clip in clips:
        scorer = ClipScorer(clip)
        if clip is opening.clip:
            scorer.mark_used(shots[0])
        for free_range in scorer.list_free_ranges():
            shots = separate_shots(shots, clip, free_range)
    return shots


class _ShotSelector:
    def __init__(
        self, slots: Sequence[Slot], clips: Sequence[SelectedClip], generator: np.random.Generator
    ) -> None:
        self.shots: dict[int, Shot] = {}
        self._slots = slots
        self._clips = clips
        self._total_frames = sum(slot.frame_count for slot in slots)
        self._labeled_clips = [find_labeled_clips(slot.span.line.text, clips) for slot in slots]
        utilization = min(1, self._total_frames / sum(len(clip.frames) for clip in clips))
        self._scorers = {clip: ClipScorer(clip, utilization) for clip in clips}
        for scorer in self._scorers.values():
            scorer.add_noise(generator, VARIANT_NOISE)

    def assign_shot(self, index: int, shot: Shot) -> None:
        self.shots[index] = shot
        # A talking clip can open the ad without being one of `clips`.
        if shot.clip in self._scorers:
            self._scorers[shot.clip].mark_used(shot)

    def fill_labeled_slots(self) -> None:
        """Start each line that shares a label's words with that clip."""
        for index in self._list_empty_indices():
            if self._slots[index].offset == 0:
                self._fill_slot(index, self._labeled_clips[index])

    def assign_unused_clips(self) -> None:
        """Give every unused clip one slot, where it displaces a better clip the least."""
        indices = self._list_empty_indices()
        unused_rows = [
            row
            for row, scorer in enumerate(self._scorers.values())
            if scorer.used_frame_count == 0 and not scorer.is_black
        ]
        scores = np.array(
            [[self._find_candidate(index, clip).score for index in indices] for clip in self._clips]
        )
        weights = [self._get_priority(index) for index in indices]
        losses = (scores.max(axis=0) - scores[unused_rows]) * weights
        for row, column in zip(*linear_sum_assignment(losses), strict=True):
            self._fill_slot(indices[column], [self._clips[unused_rows[row]]])

    def fill_remaining_slots(self) -> None:
        for index in sorted(self._list_empty_indices(), key=self._get_priority, reverse=True):
            self._fill_slot(index, self._clips)

    def _get_priority(self, index: int) -> int:
        """The shots under the name and the end card matter most, then each line's first shot."""
        slot = self._slots[index]
        is_name_shot = slot.span.line.shot_intent == "product" and slot.offset == 0
        if is_name_shot or index == len(self._slots) - 1:
            return 3
        return 2 if slot.offset == 0 else 1

    def _list_empty_indices(self) -> list[int]:
        return [index for index in range(len(self._slots)) if index not in self.shots]

    def _fill_slot(self, index: int, clips: Sequence[SelectedClip]) -> None:
        """Assign the best range of `clips`, unless none of them is long enough."""
        candidates = [self._find_candidate(index, clip) for clip in clips]
        best = max(candidates, key=lambda candidate: candidate.score, default=None)
        if best and best.score > IMPOSSIBLE_SCORE:
            self.assign_shot(index, best.shot)

    def _find_candidate(self, index: int, clip: SelectedClip) -> Candidate:
        slot, scorer = self._slots[index], self._scorers[clip]
        best = scorer.find_best_range(slot.frame_count, slot.span.line.shot_intent)
        if not can_fill_slot(clip, slot):
            return Candidate(best.shot, IMPOSSIBLE_SCORE)
        neighbors = [
            self.shots[other].clip for other in (index - 1, index + 1) if other in self.shots
        ]
        score = (
            best.score
            + LABEL_BONUS * (clip in self._labeled_clips[index])
            + INTENT_LABEL_BONUS * is_labeled_for_intent(clip, slot.span.line.shot_intent)
            - SAME_CLIP_PENALTY * neighbors.count(clip)
            - SLOW_MOTION_PENALTY * (1 - len(best.shot.frames) / slot.frame_count)
            - SCREEN_TIME_PENALTY * scorer.used_frame_count / self._total_frames
        )
        return Candidate(best.shot, score)
