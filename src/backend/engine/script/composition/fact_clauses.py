"""Gives a fact a subject: "folds flat" becomes "they fold flat"."""

from collections.abc import Sequence

from engine.script.composition.draft import Draft
from engine.script.data.lexicon import LEXICON
from engine.script.data.phrases import FRAMES, TOPICS
from engine.script.facts.types import Fact
from engine.script.text.words import contains_words, split_words
from engine.script.types import ScriptLine

BARE_CLAUSE_TEMPLATE = "$fact"


def write_clause(draft: Draft, fact: Fact, previous_lines: Sequence[ScriptLine]) -> str:
    """Return the fact with a subject, worded unlike the last lines and the other scripts."""
    templates = draft.subject.filter_templates(
        FRAMES.clauses.get(_get_clause_kind(draft, fact), ())
    )
    if not templates or (fact.form == "noun" and fact.is_caveat):
        return fact.text
    clauses = {
        template: draft.subject.fill_clause(template, fact=fact.get_agreeing_text(draft.subject))
        for template in _filter_clause_templates(draft, templates, fact, previous_lines)
    }

    def get_sort_key(template: str) -> tuple[bool, int]:
        first_word = split_words(clauses[template])[0]
        repeat_count = sum(first_word in split_words(line.text) for line in previous_lines[-2:])
        return repeat_count == 2, draft.picker.batch_counts[f"{template}:{fact.text}"]

    template = min(clauses, key=get_sort_key)
    draft.picker.record_use(template)
    draft.picker.record_use(f"{template}:{fact.text}")
    return clauses[template]


def _filter_clause_templates(
    draft: Draft, templates: Sequence[str], fact: Fact, previous_lines: Sequence[ScriptLine]
) -> list[str]:
    """Return the usual template, and the suitable alternatives that the script has not used."""
    usual_template, *alternatives = templates
    if not previous_lines or fact.is_caveat:
        return [usual_template]
    # The noun stands in for the pronoun once, and never as in "this roast is roasted daily".
    spoken_text = " ".join([fact.text, *(line.text for line in previous_lines)])
    can_say_noun = not draft.is_terse and (draft.subject.noun or "") not in spoken_text
    can_be_bare = " " in fact.text and draft.angle not in ("three_reasons", "questions")
    return [usual_template] + [
        template
        for template in alternatives
        if not draft.picker.script_counts[template]
        and (can_be_bare or template != BARE_CLAUSE_TEMPLATE)
        and (can_say_noun or "$this_product" not in template)
    ]


def _get_clause_kind(draft: Draft, fact: Fact) -> str:
    if fact.form != "noun" or " and " in fact.text:
        return fact.form
    head = split_words(fact.text)[-1]
    if fact.topic is TOPICS["packaging"] and not contains_words(draft.subject.short_name, head):
        return "packaging"
    return "part" if head.removesuffix("s") in LEXICON.part_nouns else "noun"
