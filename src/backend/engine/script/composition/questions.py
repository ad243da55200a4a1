"""The questions that a fact answers."""

from collections.abc import Sequence

from engine.script.data.phrases import FRAMES
from engine.script.facts.types import Fact
from engine.script.subject.types import Subject
from engine.script.text import grammar
from engine.script.text.words import find_numbers, has_coordination, has_negation


def list_topic_questions(fact: Fact) -> list[str]:
    return [f"{question} $clause." for question in fact.topic.questions] if fact.topic else []


def list_specific_questions(fact: Fact, subject: Subject) -> Sequence[str]:
    """Return the templates that ask about this fact in particular, unlike "What else?"."""
    if fact.topic and fact.form != "standalone":
        return list_topic_questions(fact)
    can_be_asked = fact.is_short_phrase and (fact.form != "verb" or get_base_form(fact))
    # Nobody asks "Is it 5 kg?" or "Is it not heavy?".
    if not can_be_asked or find_numbers(fact.text) or has_negation(fact.text):
        return ()
    return subject.filter_templates(FRAMES.questions[fact.form]) or FRAMES.questions["fragment"]


def get_base_form(fact: Fact) -> str | None:
    """Return "fold flat" for "folds flat", or None unless the fact has one verb, at its start."""
    verb, _, remainder = fact.text.partition(" ")
    lemma = grammar.get_verb_lemma(verb)
    if fact.form != "verb" or lemma is None or has_coordination(fact.text):
        return None
    return f"{lemma} {remainder}".strip()
