"""Words a fact as a spoken line, in the manner of an angle."""

from collections.abc import Sequence

from engine.script.composition.draft import Draft
from engine.script.composition.questions import (
    get_base_form,
    list_specific_questions,
    list_topic_questions,
)
from engine.script.composition.screen_text import build_overlay_text
from engine.script.data.lexicon import LEXICON
from engine.script.data.phrases import FRAMES, TOPICS
from engine.script.facts.types import Fact
from engine.script.subject.types import Subject
from engine.script.text.words import (
    contains_words,
    get_word,
    has_coordination,
    has_negation,
    split_words,
    strip_contraction,
)
from engine.script.types import ScriptLine

PLAIN_TEMPLATE = "$clause."
# A longer fact says enough without a reaction.
MAX_REACTION_FACT_WORD_COUNT = 4


def write_fact_line(draft: Draft, fact: Fact, previous_lines: Sequence[ScriptLine]) -> ScriptLine:
    """Word `fact` to follow `previous_lines`, the script's earlier fact lines."""
    clause = _write_clause(draft, fact)
    template = _choose_template(draft, fact, clause, previous_lines)
    text = draft.subject.fill_sentence(
        template, fact=fact.text, base_fact=get_base_form(fact) or "", clause=clause
    )
    if fact.continuation and not draft.is_short:
        text = f"{text} {fact.continuation}"
    elif "?" not in template and (reactions := _list_reactions(draft, fact)):
        text = f"{text} {draft.subject.fill_sentence(draft.picker.pick_phrase(reactions))}"
    return ScriptLine(text, "body", fact.shot_intent, fact.source_field, build_overlay_text(fact))


def _write_clause(draft: Draft, fact: Fact) -> str:
    """Give the fact a subject where its form needs one: "folds flat" becomes "they fold flat"."""
    clause_kind = _get_clause_kind(fact, draft.subject)
    templates = draft.subject.filter_templates(FRAMES.clauses.get(clause_kind, ()))
    text = fact.get_agreeing_text(draft.subject)
    if not templates or (fact.form == "noun" and fact.is_caveat):
        return text
    return draft.subject.fill_clause(draft.picker.pick_phrase(templates), fact=text)


def _get_clause_kind(fact: Fact, subject: Subject) -> str:
    if fact.form != "noun":
        return fact.form
    head = split_words(fact.text)[-1]
    if fact.topic is TOPICS["packaging"] and not contains_words(subject.short_name, head):
        return "packaging"
    return "part" if head.removesuffix("s") in LEXICON.part_nouns else "noun"


def _choose_template(
    draft: Draft, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
) -> str:
    if fact.is_caveat and ":" not in fact.text:
        return draft.picker.pick_phrase(FRAMES.caveats)
    if fact.form == "standalone" or fact.is_offer or fact.is_definition:
        return PLAIN_TEMPLATE
    if draft.angle == "three_reasons":
        return FRAMES.counts[len(previous_lines)]
    if draft.angle == "checklist" and fact.is_short_phrase:
        return FRAMES.checks[len(previous_lines) % len(FRAMES.checks)]
    if draft.angle == "questions":
        open_questions = FRAMES.next_questions if previous_lines else FRAMES.first_questions
        questions = list_specific_questions(fact, draft.subject)
        return draft.picker.pick_phrase(questions or open_questions)
    return _choose_transition(draft, fact, clause, previous_lines)


def _choose_transition(
    draft: Draft, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
) -> str:
    """Lead in with a question or a link, so that two facts in a row do not open alike."""
    # A phrase without a subject is no answer to a question, and takes no link.
    has_subject = fact.form == "sentence" or not clause.startswith(fact.text)
    if not (has_subject and previous_lines):
        return PLAIN_TEMPLATE
    previous_text = previous_lines[-1].text
    questions = draft.picker.filter_unused(list_topic_questions(fact))
    if questions and not (draft.is_terse or "?" in previous_text):
        return draft.picker.pick_phrase(questions)
    _, _, previous_sentence = previous_text.replace("? ", ". ").rpartition(". ")
    if _get_first_word(clause) != _get_first_word(previous_sentence):
        return PLAIN_TEMPLATE
    return draft.picker.pick_phrase(FRAMES.links[_get_link_kind(fact, clause)])


def _get_link_kind(fact: Fact, clause: str) -> str:
    if has_coordination(clause):
        return "compound"
    is_short_adjective = fact.form == "adjective" and fact.is_short_phrase
    return "adjective" if is_short_adjective and not has_negation(clause) else "simple"


def _get_first_word(text: str) -> str:
    return strip_contraction(get_word(split_words(text), 0))


def _list_reactions(draft: Draft, fact: Fact) -> list[str]:
    is_brief = len(fact.text.split()) <= MAX_REACTION_FACT_WORD_COUNT
    if fact.topic is None or fact.is_caveat or draft.is_terse or not is_brief:
        return []
    return draft.picker.filter_unused(fact.topic.reactions)
