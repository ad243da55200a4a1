"""Decides which facts a script says first, and which it joins into one line."""

from collections.abc import Sequence
from dataclasses import replace

from engine.script.composition.draft import Draft
from engine.script.composition.hooks import Hook
from engine.script.composition.picker import PhrasePicker
from engine.script.data.lexicon import FUNCTION_WORDS
from engine.script.data.patterns import PATTERNS
from engine.script.data.phrases import TOPICS
from engine.script.facts.types import Fact
from engine.script.text.forms import is_measurement
from engine.script.text.words import find_numbers, has_coordination, has_negation, split_words

# In these angles the facts form one list, with a line for each.
LIST_ANGLES = ("three_reasons", "checklist", "questions")
MAX_JOINED_WORD_COUNT = 8
JOIN_PROBABILITY = 0.6


def order_facts(draft: Draft, facts: Sequence[Fact], hook: Hook) -> list[Fact]:
    """Return the fact that answers `hook`, then the others from best to worst."""
    facts = [fact for fact in facts if fact != hook.answering_fact]
    if draft.angle == "three_reasons":
        facts = [fact for fact in facts if fact.form != "standalone"]
    ranked_facts = sorted(facts, key=lambda fact: _compute_cost(draft, fact, facts.index(fact)))
    if draft.angle not in LIST_ANGLES:
        ranked_facts = _join_facts(ranked_facts, draft.picker)
    return [hook.answering_fact, *ranked_facts] if hook.answering_fact else ranked_facts


def _compute_cost(draft: Draft, fact: Fact, index: int) -> float:
    """Favour facts that the seller put first, that suit the angle, and that are still unused."""
    word_count = len(fact.text.split())
    is_bare_keyword = fact.form in ("fragment", "standalone") and word_count < 5 and not fact.topic
    return (
        index * 0.2
        + draft.picker.batch_counts[fact.text] * 0.7
        + max(0, word_count - 11) * 0.2
        + is_bare_keyword
        + (fact.shot_intent != draft.phrases.shot_intent) * 0.8
        + (draft.angle == "checklist" and not fact.is_short_phrase) * 10
        + _is_minor_detail(fact) * 3
        - fact.is_summary * 3
        - (fact.topic is not None) * 0.4
        + draft.picker.random.random()
    )


def _is_minor_detail(fact: Fact) -> bool:
    return is_measurement(split_words(fact.text)) or bool(PATTERNS.minor_detail.search(fact.text))


def _join_facts(facts: Sequence[Fact], picker: PhrasePicker) -> list[Fact]:
    """Join some pairs of short facts, as in "quiet and easy to clean"."""
    joined_facts: list[Fact] = []
    for fact in facts:
        if joined_facts and picker.random.random() < JOIN_PROBABILITY:
            first, second = sorted((joined_facts[-1], fact), key=lambda item: len(item.text))
            if _can_join(first, second):
                picker.record_use(first.text)
                picker.record_use(second.text)
                joined_facts[-1] = replace(first, text=f"{first.text} and {second.text}")
                continue
        joined_facts.append(fact)
    return joined_facts


def _can_join(first: Fact, second: Fact) -> bool:
    text = f"{first.text} {second.text}"
    return (
        first.form in ("adjective", "noun")
        and (first.form, first.source_field) == (second.form, second.source_field)
        and len(text.split()) < MAX_JOINED_WORD_COUNT
        and not (has_coordination(text) or has_negation(text) or find_numbers(text))
        and TOPICS["packaging"] not in (first.topic, second.topic)
        # After "safe for cats", a second fact would read as another object of "for".
        and not (set(split_words(first.text)) - {"a", "an"}) & FUNCTION_WORDS
    )
