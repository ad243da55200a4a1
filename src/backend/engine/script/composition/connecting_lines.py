"""Writes the passages that claim nothing: scenes, and an angle's opener and closer."""

from engine.script.composition.draft import Draft
from engine.script.text.cleaning import split_sentences
from engine.script.types import ScriptLine

BUDGET_PER_PASSAGE_MS = 13_000


def write_connecting_lines(draft: Draft) -> list[ScriptLine]:
    if draft.is_short and len(draft.product_facts.facts) > 1:
        return []
    return [line for template in _choose_passages(draft) for line in write_passage(draft, template)]


def _choose_passages(draft: Draft) -> list[str]:
    """Prefer scenes, which are about the product's category, to the angle's general closer."""
    max_count = max(1, draft.budget_ms // BUDGET_PER_PASSAGE_MS)
    scenes = _choose_scenes(draft)
    if len(scenes) >= max_count:
        return scenes[:max_count]
    closer = draft.phrases.closer
    return [closer, *scenes] if draft.phrases.is_closer_about_facts else [*scenes, closer]


def _choose_scenes(draft: Draft) -> list[str]:
    """Return this script's share of the scenes, so that none is repeated in the batch."""
    # Scenes address the product's user, which the buyer of a gift is not.
    if draft.angle == "gift":
        return []
    scenes = draft.subject.category.scenes
    unused_scenes = draft.picker.rank_phrases(draft.picker.filter_unused(scenes))
    return unused_scenes[: len(scenes) // draft.variant_count]


def write_passage(draft: Draft, template: str) -> list[ScriptLine]:
    """Return a line for each sentence, or none unless all of them fit."""
    sentences = split_sentences(draft.subject.fill_sentence(template))
    lines = draft.fit_lines([ScriptLine(sentence, "body", "use") for sentence in sentences])
    if lines:
        draft.picker.record_use(template)
    return lines
