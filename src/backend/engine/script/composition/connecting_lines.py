"""Fills the time that no fact needs with lines that claim nothing."""

from collections.abc import Sequence
from typing import NamedTuple

from engine.script.composition.draft import Draft
from engine.script.types import ScriptLine, ShotIntent

BUDGET_PER_CONNECTING_LINE_MS = 5500
# Only a long script can repeat a scene of another and still differ enough from it.
BUDGET_PER_REPEATED_SCENE_MS = 20_000
# A single scene sounds like a stray remark.
MIN_SCENE_COUNT = 2


class ConnectingLines(NamedTuple):
    before_facts: list[ScriptLine]
    after_facts: list[ScriptLine]


def write_connecting_lines(draft: Draft, fact_count: int) -> ConnectingLines:
    """Return more lines for a long ad, and fewer for one with a high `fact_count`."""
    if draft.is_short and len(draft.product_facts.facts) > 1:
        return ConnectingLines([], [])
    line_count = max(0, draft.budget_ms // BUDGET_PER_CONNECTING_LINE_MS - fact_count // 2)
    scenes = _write_scenes(draft, line_count // 2 + 1)
    closer_templates = draft.phrases.closers[: line_count - len(scenes)]
    closers = _write_phrases(draft, closer_templates, draft.phrases.shot_intent)
    has_opener = fact_count > 2 and len(scenes + closers) < line_count
    openers = _write_phrases(draft, draft.phrases.openers, "product") if has_opener else []
    return ConnectingLines(openers, scenes + closers)


def _write_scenes(draft: Draft, max_count: int) -> list[ScriptLine]:
    """Return the category's least used scenes, in their chronological order."""
    scenes = draft.subject.category.scenes
    repeat_count = draft.budget_ms // BUDGET_PER_REPEATED_SCENE_MS
    available_count = len(draft.picker.filter_unused(scenes)) + repeat_count
    scene_count = min(max_count, len(scenes) // 2, available_count)
    # Scenes address the product's user, which the buyer of a gift is not.
    if draft.angle == "gift" or scene_count < MIN_SCENE_COUNT:
        return []
    templates = sorted(draft.picker.rank_phrases(scenes)[:scene_count], key=scenes.index)
    if not draft.has_time_for(
        _build_line(draft, text, "use") for text in templates[:MIN_SCENE_COUNT]
    ):
        return []
    return _write_phrases(draft, templates, "use")


def _write_phrases(
    draft: Draft, templates: Sequence[str], shot_intent: ShotIntent
) -> list[ScriptLine]:
    """Return lines for the longest prefix of `templates` that fits."""
    lines = []
    for template in templates:
        line = _build_line(draft, template, shot_intent)
        if not draft.has_time_for([line]):
            break
        draft.reserve_time([line])
        draft.picker.record_use(template)
        lines.append(line)
    return lines


def _build_line(draft: Draft, template: str, shot_intent: ShotIntent) -> ScriptLine:
    return ScriptLine(draft.subject.fill_sentence(template), "body", shot_intent)
