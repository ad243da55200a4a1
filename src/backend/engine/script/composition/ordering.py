"""Decides which facts a script says first, and which it joins into one line."""

from collections.abc import Sequence
from dataclasses import replace

from engine.script.composition.draft import Draft
from engine.script.composition.hooks import Hook
from engine.script.composition.picker import PhrasePicker
from engine.script.data.lexicon import FUNCTION_WORDS, INDEFINITE_ARTICLES, LEXICON
from engine.script.data.phrases import TOPICS
from engine.script.facts.types import Fact
from engine.script.text.words import has_coordination, has_negation, split_words

MAX_JOINED_WORD_COUNT = 10
# "Quiet and compact", "quiet and folds flat", "folds flat and holds 5 kg", "a lid and a strap".
JOINABLE_FORMS = (
    ("adjective", "adjective"),
    ("adjective", "verb"),
    ("verb", "verb"),
    ("noun", "noun"),
)
JOIN_PROBABILITY = 0.7


def order_facts(draft: Draft, facts: Sequence[Fact], hook: Hook) -> list[Fact]:
    """Return the fact that answers `hook`, then the others from best to worst."""
    facts = [fact for fact in facts if fact != hook.answering_fact]
    if draft.angle == "three_reasons":
        facts = [fact for fact in facts if fact.form not in ("standalone", "fragment")]
    ranked_facts = sorted(facts, key=lambda fact: _compute_cost(draft, fact, facts.index(fact)))
    if not (draft.phrases.is_list or draft.is_short):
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
        + fact.is_minor_detail * 3
        - fact.is_summary * 3
        - (fact.topic is not None) * 0.4
        + draft.picker.random.random()
    )


def _join_facts(facts: Sequence[Fact], picker: PhrasePicker) -> list[Fact]:
    """Give some facts a later one as their conjunct, as in "quiet and easy to clean"."""
    remaining_facts = list(facts)
    joined_facts = []
    while remaining_facts:
        fact = remaining_facts.pop(0)
        conjunct = next((other for other in remaining_facts if _can_join(fact, other)), None)
        if conjunct and picker.random.random() < JOIN_PROBABILITY:
            remaining_facts.remove(conjunct)
            picker.record_use(conjunct.text)
            fact = replace(fact, conjunct=conjunct)
        joined_facts.append(fact)
    return joined_facts


def _can_join(first: Fact, second: Fact) -> bool:
    text = f"{first.text} {second.text}"
    first_words = set(split_words(first.text))
    # After "safe for cats", "quiet" would read as another object of "for".
    is_ambiguous = second.form != "verb" and first_words & (
        FUNCTION_WORDS - INDEFINITE_ARTICLES - LEXICON.adverbs
    )
    repeats_verb = first.form == "verb" and first.text.split()[0] == second.text.split()[0]
    return (
        (first.form, second.form) in JOINABLE_FORMS
        and not repeats_verb
        and first.source_field == second.source_field
        and len(text.split()) <= MAX_JOINED_WORD_COUNT
        and not (has_coordination(text) or has_negation(text))
        and not (is_ambiguous or first_words & LEXICON.subordinators)
        and TOPICS["packaging"] not in (first.topic, second.topic)
    )
