"""Decides which facts a script says first."""

from collections.abc import Sequence

from engine.script.composition.draft import Draft
from engine.script.composition.hooks import Hook
from engine.script.facts.types import Fact


def order_facts(draft: Draft, facts: Sequence[Fact], hook: Hook) -> list[Fact]:
    """Return the fact that answers `hook`, then the others from best to worst."""
    facts = [fact for fact in facts if fact != hook.answering_fact]
    if draft.angle == "three_reasons":
        facts = [fact for fact in facts if fact.form not in ("standalone", "fragment")]
    ranked_facts = sorted(facts, key=lambda fact: _compute_cost(draft, fact, facts.index(fact)))
    return [hook.answering_fact, *ranked_facts] if hook.answering_fact else ranked_facts


def _compute_cost(draft: Draft, fact: Fact, index: int) -> float:
    """Favour facts that suit the angle, that the seller put first, and that are still unused."""
    word_count = len(fact.text.split())
    is_bare_keyword = fact.form in ("fragment", "standalone") and word_count < 5 and not fact.topic
    return (
        index * 0.2
        + draft.picker.batch_counts[fact.text] * 0.7
        + max(0, word_count - 11) * 0.2
        + is_bare_keyword
        + (draft.angle == "checklist" and not fact.is_short_phrase) * 10
        + fact.is_minor_detail * 3
        - draft.is_in_focus(fact) * 3
        - fact.is_summary * 3
        - (fact.topic is not None) * 0.4
        + draft.picker.random.random()
    )
