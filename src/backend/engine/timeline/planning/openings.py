"""The variant uniqueness rule.

Openings depend on the request alone, so each variant can be planned without the others' takes.
"""

import math
from dataclasses import dataclass

from engine.timeline.planning.scoring import ClipScorer
from engine.timeline.planning.talking import list_voiceover_clips
from engine.timeline.planning.types import PlanRequest, Shot
from engine.timeline.types import MotionPreset

MOVING_PRESETS: tuple[MotionPreset, ...] = ("slowZoomIn", "zoomOut", "pan")
ALL_PRESETS: tuple[MotionPreset, ...] = (*MOVING_PRESETS, "none")
# The length for which ranges are compared, since the hook's own length is not known yet.
NOMINAL_OPENING_FRAMES = 75
# On a short clip, the share that one opening takes, which leaves room for other in-points.
SHARED_CLIP_FRACTION = 0.6


@dataclass(frozen=True)
class Opening:
    """`shot` is all the footage that the first slot may use, from its in-point on."""

    shot: Shot
    # For the first two shots. No two variants have the same pair.
    motion_presets: tuple[MotionPreset, MotionPreset]


def plan_openings(request: PlanRequest) -> list[Opening]:
    """Give each variant its own clip or, with too few clips, its own in-point and motion."""
    scorers = _rank_clips(request)[: request.variant_count]
    variants_per_clip = math.ceil(request.variant_count / len(scorers))
    presets = MOVING_PRESETS if variants_per_clip <= len(MOVING_PRESETS) else ALL_PRESETS
    clip_fraction = SHARED_CLIP_FRACTION if variants_per_clip > 1 else 1

    openings: list[Opening] = []
    for variant_index in range(request.variant_count):
        reuse_count, rank = divmod(variant_index, len(scorers))
        scorer = scorers[rank]
        frame_count = min(NOMINAL_OPENING_FRAMES, round(len(scorer.clip.frames) * clip_fraction))
        shot = scorer.find_best_range(frame_count, "hook").shot
        scorer.mark_used(shot)

        first_preset = presets[(rank + reuse_count) % len(presets)]
        earlier_count = sum(opening.motion_presets[0] == first_preset for opening in openings)
        second_presets = [preset for preset in MOVING_PRESETS if preset != first_preset]
        second_preset = second_presets[(request.seed + earlier_count) % len(second_presets)]
        openings.append(Opening(scorer.extend_shot(shot), (first_preset, second_preset)))
    return openings


def _rank_clips(request: PlanRequest) -> list[ClipScorer]:
    """Return the best opening clips first. Talking clips, which open muted, come last."""
    has_enough_clips = len(request.clips) >= request.variant_count
    clips = request.clips if has_enough_clips else list_voiceover_clips(request.clips)
    scorers = [ClipScorer(clip) for clip in clips]
    return sorted(
        [scorer for scorer in scorers if not scorer.is_black] or scorers,
        key=lambda scorer: (
            scorer.clip.has_speech,
            -scorer.find_best_range(NOMINAL_OPENING_FRAMES, "hook").score,
        ),
    )
