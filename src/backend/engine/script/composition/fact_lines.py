"""Words a fact as a spoken line, in the manner of an angle."""

from collections.abc import Sequence

from engine.script.composition.draft import Draft
from engine.script.composition.fact_clauses import write_clause
from engine.script.composition.questions import (
    get_base_form,
    list_specific_questions,
    list_topic_questions,
)
from engine.script.composition.screen_text import build_overlay_text
from engine.script.data.phrases import FRAMES
from engine.script.facts.types import Fact
from engine.script.text.words import has_coordination, has_negation
from engine.script.types import ScriptLine

PLAIN_TEMPLATE = "$clause."


def write_fact_line(draft: Draft, fact: Fact, previous_lines: Sequence[ScriptLine]) -> ScriptLine:
    """Word `fact` to follow `previous_lines`, the script's earlier fact lines."""
    clause = write_clause(draft, fact, previous_lines)
    template = _choose_template(draft, fact, clause, previous_lines)
    base_fact = get_base_form(fact) or ""
    text = draft.subject.fill_sentence(template, fact=fact.text, base_fact=base_fact, clause=clause)
    reactions = draft.picker.filter_unused(fact.topic.reactions if fact.topic else ())
    is_plain = template == PLAIN_TEMPLATE and len(fact.text.split()) < 5
    if reactions and is_plain and not draft.is_terse:
        text += " " + draft.picker.pick_phrase(reactions)
    return ScriptLine(text, "body", fact.shot_intent, fact.source_field, build_overlay_text(fact))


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
    return _choose_narrative_template(draft, fact, clause, previous_lines)


def _choose_narrative_template(
    draft: Draft, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
) -> str:
    """Alternate plain statements with questions and links such as "Plus, …"."""
    is_simple = fact.is_short_phrase and not (has_negation(clause) or has_coordination(clause))
    # A phrase without a subject is no answer, and "Plus, …" does not suit every form.
    is_bare = clause == fact.text and fact.form != "sentence"
    if is_bare or not previous_lines:
        takes_link = is_simple and fact.form != "fragment" and len(previous_lines) == 2
        return draft.picker.pick_phrase(FRAMES.links) if takes_link else PLAIN_TEMPLATE
    previous_text = previous_lines[-1].text
    questions = [] if draft.is_terse else draft.picker.filter_unused(list_topic_questions(fact))
    if questions and "?" not in previous_text and " and " not in fact.text:
        return draft.picker.pick_phrase(questions)
    # "Plus, you get 12 blocks" would offer the product itself as an extra.
    if fact.form == "noun" and fact.text[0].isdigit():
        return PLAIN_TEMPLATE
    if len(previous_lines) % 3 == 2:
        return draft.picker.pick_phrase(FRAMES.additions)
    repeats_opening = previous_text[:2].lower() == clause[:2]
    if repeats_opening and is_simple and len(previous_lines) == 1 and not draft.is_terse:
        return draft.picker.pick_phrase(FRAMES.links)
    return PLAIN_TEMPLATE
