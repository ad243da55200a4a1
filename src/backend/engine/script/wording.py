"""Words facts as spoken lines, in the manner of an angle."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from engine.script import grammar
from engine.script.facts import Fact
from engine.script.forms import find_head_words
from engine.script.lexicon import LEXICON
from engine.script.phrases import FRAMES
from engine.script.picker import PhrasePicker
from engine.script.subject import Subject
from engine.script.types import Angle, ScriptLine
from engine.script.words import capitalise_sentences, has_negation

MAX_OVERLAY_LENGTH = 28
MAX_SHORT_FACT_WORD_COUNT = 6
PLAIN_TEMPLATE = "$clause."
BARE_TEMPLATE = "$fact."


def is_short_phrase(fact: Fact) -> bool:
    """Return True for a fact that can be asked as it stands, as in "Deep pockets? Check."."""
    is_phrase = fact.form in ("adjective", "noun", "fragment") or (
        fact.form == "verb" and fact.text.split()[0] not in LEXICON.auxiliaries
    )
    return (
        is_phrase
        and not fact.is_caveat
        and " or " not in fact.text
        and len(fact.text.split()) <= MAX_SHORT_FACT_WORD_COUNT
    )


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
        clause = self._write_clause(fact, previous_lines)
        template = self._choose_template(fact, clause, previous_lines)
        base_fact = _get_base_form(fact) or ""
        text = self.subject.fill_sentence(
            template, fact=fact.text, base_fact=base_fact, clause=clause
        )
        reactions = self.picker.filter_unused(fact.topic.reactions if fact.topic else ())
        if reactions and template == PLAIN_TEMPLATE and len(fact.text.split()) < 5:
            text += " " + self.picker.pick_phrase(reactions)
        return ScriptLine(
            text, "body", fact.shot_intent, fact.source_field, build_overlay_text(fact)
        )

    def _write_clause(self, fact: Fact, previous_lines: Sequence[ScriptLine]) -> str:
        """Return the fact with a subject, avoiding one that two earlier lines already have."""
        is_negative_noun = fact.form == "noun" and (fact.is_caveat or fact.text.startswith("no "))
        if fact.form not in FRAMES.clauses or is_negative_noun:
            return fact.text
        recent_text = " ".join(line.text for line in previous_lines[-3:]).lower()
        text = fact.get_agreeing_text(self.subject)
        head = find_head_words(fact.text)[-1].removesuffix("s")
        is_part = fact.form == "noun" and head in LEXICON.part_nouns and " and " not in fact.text
        for template in FRAMES.clauses["part" if is_part else fact.form]:
            opening = self.subject.fill_clause(template, fact="").strip()
            if len(re.findall(rf"\b{re.escape(opening)}\b", recent_text)) < 2:
                break
        return self.subject.fill_clause(template, fact=text)

    def _choose_template(
        self, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
    ) -> str:
        if fact.is_caveat and ":" not in fact.text:
            return self.picker.pick_phrase(FRAMES.caveats)
        if fact.form == "standalone" or fact.is_offer:
            return PLAIN_TEMPLATE
        if self.angle == "three_reasons":
            return FRAMES.counts[len(previous_lines)]
        if self.angle == "checklist" and is_short_phrase(fact):
            return FRAMES.checks[len(previous_lines) % len(FRAMES.checks)]
        if self.angle == "questions":
            return self.picker.pick_phrase(_list_questions(fact, is_first=not previous_lines))
        return self._choose_narrative_template(fact, clause, previous_lines)

    def _choose_narrative_template(
        self, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
    ) -> str:
        """Alternate plain statements with questions, bare phrases and links such as "Plus, …"."""
        can_stand_alone = fact.form == "adjective" and len(fact.text.split()) > 2
        statements = [PLAIN_TEMPLATE, BARE_TEMPLATE] if can_stand_alone else [PLAIN_TEMPLATE]
        if not previous_lines:
            return self.picker.random.choice(statements)
        previous_text = previous_lines[-1].text
        questions = self.picker.filter_unused(_list_topic_questions(fact))
        if questions and "?" not in previous_text and " and " not in fact.text:
            return self.picker.pick_phrase(questions)
        repeats_opening = previous_text[:2].lower() == clause[:2]
        if fact.form == "fragment" or not (repeats_opening or len(previous_lines) % 3 == 2):
            return self.picker.random.choice(statements)
        if len(previous_lines) % 3 == 2:
            return self.picker.pick_phrase(FRAMES.additions)
        if can_stand_alone:
            return BARE_TEMPLATE
        is_simple = not has_negation(fact.text) and not re.search(",| and ", fact.text)
        return self.picker.pick_phrase(FRAMES.links) if is_simple else PLAIN_TEMPLATE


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
