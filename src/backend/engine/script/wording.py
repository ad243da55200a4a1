"""Words facts as spoken lines, in the manner of an angle."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from engine.script import grammar
from engine.script.facts import Fact
from engine.script.lexicon import LEXICON
from engine.script.phrases import FRAMES
from engine.script.picker import PhrasePicker
from engine.script.subject import Subject
from engine.script.types import Angle, ScriptLine
from engine.script.words import capitalise_sentences, has_negation

MAX_OVERLAY_LENGTH = 28
MAX_SHORT_FACT_WORD_COUNT = 6


def is_short_phrase(fact: Fact) -> bool:
    """Return True for a fact that can be asked as it stands, as in "Deep pockets? Check."."""
    is_phrase = fact.form in ("adjective", "noun", "fragment") or (
        fact.form == "verb" and fact.text.split()[0] not in LEXICON.auxiliaries
    )
    return is_phrase and not fact.is_caveat and len(fact.text.split()) <= MAX_SHORT_FACT_WORD_COUNT


def format_label(fact: Fact) -> str:
    """Return the fact as a list item or an overlay shows it."""
    return capitalise_sentences(re.sub(r"^(we're |has |have )?(an? )?", "", fact.text))


def build_overlay_text(fact: Fact) -> str | None:
    label = format_label(fact)
    return label if len(label) <= MAX_OVERLAY_LENGTH and not fact.is_caveat else None


@dataclass
class FactWriter:
    """Words the facts of one script."""

    angle: Angle
    subject: Subject
    picker: PhrasePicker

    def write_line(self, fact: Fact, previous_lines: Sequence[ScriptLine]) -> ScriptLine:
        """Word `fact` to follow `previous_lines`, the script's earlier fact lines."""
        template = self._choose_template(fact, previous_lines)
        text = self.subject.fill_sentence(
            template,
            fact=fact.text,
            base_fact=_get_base_form(fact) or "",
            clause=self._write_clause(fact, can_name_product=template == "$clause."),
        )
        reactions = self.picker.filter_unused(fact.topic.reactions if fact.topic else ())
        if (
            reactions
            and "?" not in template
            and self.angle != "three_reasons"
            and not fact.is_caveat
        ):
            text += " " + self.picker.pick_phrase(reactions)
        return ScriptLine(
            text, "body", fact.shot_intent, fact.source_field, build_overlay_text(fact)
        )

    def _write_clause(self, fact: Fact, can_name_product: bool) -> str:
        if fact.form == "noun" and fact.text.startswith("no "):
            return fact.text
        templates = [
            template
            for template in FRAMES.clauses.get(fact.form, ("$fact",))
            if "$this_product" not in template
            or (can_name_product and self.subject.noun and self.subject.noun not in fact.text)
        ]
        text = fact.get_agreeing_text(self.subject)
        return self.subject.fill_clause(self.picker.pick_phrase(templates), fact=text)

    def _choose_template(self, fact: Fact, previous_lines: Sequence[ScriptLine]) -> str:
        if fact.is_caveat and ":" not in fact.text:
            return self.picker.pick_phrase(FRAMES.caveats)
        if fact.form == "standalone" or fact.is_offer:
            return "$clause."
        if self.angle == "three_reasons":
            return FRAMES.counts[len(previous_lines)]
        if self.angle == "checklist" and is_short_phrase(fact):
            return FRAMES.checks[len(previous_lines) % len(FRAMES.checks)]
        if self.angle == "questions":
            return self.picker.pick_phrase(_list_questions(fact, is_first=not previous_lines))
        return self._choose_narrative_template(fact, previous_lines)

    def _choose_narrative_template(self, fact: Fact, previous_lines: Sequence[ScriptLine]) -> str:
        """Alternate plain statements with questions and additions such as "Plus, …"."""
        if not previous_lines:
            return "$clause."
        questions = self.picker.filter_unused(_list_topic_questions(fact))
        if questions and "?" not in previous_lines[-1].text:
            return self.picker.pick_phrase(questions)
        if len(previous_lines) % 3 == 2 and fact.form != "fragment":
            return self.picker.pick_phrase(FRAMES.additions)
        return "$clause."


def _list_topic_questions(fact: Fact) -> list[str]:
    return [f"{question} $clause." for question in fact.topic.questions] if fact.topic else []


def _list_questions(fact: Fact, is_first: bool) -> Sequence[str]:
    if fact.topic:
        return _list_topic_questions(fact)
    can_be_asked = fact.form != "verb" or _get_base_form(fact)
    if is_short_phrase(fact) and can_be_asked and not has_negation(fact.text):
        return FRAMES.questions[fact.form]
    return FRAMES.first_questions if is_first else FRAMES.next_questions


def _get_base_form(fact: Fact) -> str | None:
    """Return "fold flat" for "folds flat", or None unless the fact has one verb, at its start."""
    verb, _, remainder = fact.text.partition(" ")
    lemma = grammar.get_verb_lemma(verb)
    if fact.form != "verb" or lemma is None or re.search(r",| and ", fact.text):
        return None
    return f"{lemma} {remainder}".strip()
