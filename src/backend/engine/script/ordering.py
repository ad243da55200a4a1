"""Decides which facts a script says first, and which it joins into one line."""

from collections.abc import Sequence
from dataclasses import replace

from engine.script.facts import Fact
from engine.script.forms import is_measurement
from engine.script.lexicon import FUNCTION_WORDS, PATTERNS
from engine.script.phrases import TOPICS
from engine.script.picker import PhrasePicker
from engine.script.types import Angle, ShotIntent
from engine.script.wording import is_short_phrase
from engine.script.words import find_numbers, has_negation, split_words

# In these angles the facts form one list, with a line for each.
LIST_ANGLES = ("three_reasons", "checklist", "questions")
MAX_JOINED_WORD_COUNT = 8
JOIN_PROBABILITY = 0.6


def rank_facts(
    facts: Sequence[Fact], angle: Angle, shot_intent: ShotIntent, picker: PhrasePicker
) -> list[Fact]:
    """Prefer facts that the seller put first, that suit the angle, and that are still unused."""

    def compute_cost(fact: Fact) -> float:
        word_count = len(fact.text.split())
        return (
            facts.index(fact) * 0.2
            + picker.batch_counts[fact.text] * 0.7
            + max(0, word_count - 11) * 0.2
            + (fact.form in ("fragment", "standalone") and word_count < 5 and not fact.topic)
            + (fact.shot_intent != shot_intent) * 0.8
            + (angle == "checklist" and not is_short_phrase(fact)) * 10
            + _is_minor_detail(fact) * 3
            - fact.is_summary * 3
            - (fact.topic is not None) * 0.4
            + picker.random.random()
        )

    if angle == "three_reasons":
        facts = [fact for fact in facts if fact.form != "standalone"]
    ranked_facts = sorted(facts, key=compute_cost)
    return ranked_facts if angle in LIST_ANGLES else _join_facts(ranked_facts, picker)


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
        and not ("," in text or " and " in text or has_negation(text) or find_numbers(text))
        and TOPICS["packaging"] not in (first.topic, second.topic)
        # After "safe for cats", a second fact would read as another object of "for".
        and not (set(split_words(first.text)) - {"a", "an"}) & FUNCTION_WORDS
    )
