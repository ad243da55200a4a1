"""Words facts as spoken lines, in the manner of an angle."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from engine.script import grammar
from engine.script.facts import Fact
from engine.script.lexicon import LEXICON
from engine.script.phrases import FRAMES, TOPICS
from engine.script.picker import PhrasePicker
from engine.script.subject import Subject
from engine.script.types import Angle, ScriptLine
from engine.script.words import capitalize_sentences, find_numbers, has_negation, split_words

MAX_OVERLAY_LENGTH = 28
MAX_SHORT_FACT_WORD_COUNT = 6
PLAIN_TEMPLATE = "$clause."
BARE_CLAUSE_TEMPLATE = "$fact"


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
    return capitalize_sentences(re.sub(r"^(we're |has |have )?(an? )?", "", fact.text))


def build_overlay_text(fact: Fact) -> str | None:
    label = format_label(fact)
    return label if len(label) <= MAX_OVERLAY_LENGTH and not fact.is_caveat else None


@dataclass
class FactWriter:
    """Words the facts of one script."""

    angle: Angle
    subject: Subject
    picker: PhrasePicker
    # True when time is too short for the questions and reactions that decorate a fact.
    is_terse: bool

    def write_line(self, fact: Fact, previous_lines: Sequence[ScriptLine]) -> ScriptLine:
        """Word `fact` to follow `previous_lines`, the script's earlier fact lines."""
        clause = self._write_clause(fact, previous_lines)
        template = self._choose_template(fact, clause, previous_lines)
        base_fact = _get_base_form(fact) or ""
        text = self.subject.fill_sentence(
            template, fact=fact.text, base_fact=base_fact, clause=clause
        )
        reactions = self.picker.filter_unused(fact.topic.reactions if fact.topic else ())
        is_plain = template == PLAIN_TEMPLATE and len(fact.text.split()) < 5
        if reactions and is_plain and not self.is_terse:
            text += " " + self.picker.pick_phrase(reactions)
        return ScriptLine(
            text, "body", fact.shot_intent, fact.source_field, build_overlay_text(fact)
        )

    def _write_clause(self, fact: Fact, previous_lines: Sequence[ScriptLine]) -> str:
        """Return the fact with a subject, worded unlike the last lines and the other scripts."""
        templates = self.subject.filter_templates(
            FRAMES.clauses.get(self._get_clause_kind(fact), ())
        )
        if not templates or (fact.form == "noun" and fact.is_caveat):
            return fact.text
        clauses = {
            template: self.subject.fill_clause(template, fact=fact.get_agreeing_text(self.subject))
            for template in self._filter_clause_templates(templates, fact, previous_lines)
        }

        def get_sort_key(template: str) -> tuple[bool, int]:
            first_word = split_words(clauses[template])[0]
            repeat_count = sum(first_word in split_words(line.text) for line in previous_lines[-2:])
            return repeat_count == 2, self.picker.batch_counts[f"{template}:{fact.text}"]

        template = min(clauses, key=get_sort_key)
        self.picker.record_use(template)
        self.picker.record_use(f"{template}:{fact.text}")
        return clauses[template]

    def _filter_clause_templates(
        self, templates: Sequence[str], fact: Fact, previous_lines: Sequence[ScriptLine]
    ) -> list[str]:
        """Return the usual template, and the suitable alternatives that the script has not used."""
        usual_template, *alternatives = templates
        if not previous_lines or fact.is_caveat:
            return [usual_template]
        # The noun stands in for the pronoun once, and never as in "this roast is roasted daily".
        spoken_text = " ".join([fact.text, *(line.text for line in previous_lines)])
        can_say_noun = not self.is_terse and (self.subject.noun or "") not in spoken_text
        can_be_bare = " " in fact.text and self.angle not in ("three_reasons", "questions")
        return [usual_template] + [
            template
            for template in alternatives
            if not self.picker.script_counts[template]
            and (can_be_bare or template != BARE_CLAUSE_TEMPLATE)
            and (can_say_noun or "$this_product" not in template)
        ]

    def _get_clause_kind(self, fact: Fact) -> str:
        if fact.form != "noun" or " and " in fact.text:
            return fact.form
        head = split_words(fact.text)[-1]
        if fact.topic is TOPICS["packaging"] and head not in self.subject.short_name.lower():
            return "packaging"
        return "part" if head.removesuffix("s") in LEXICON.part_nouns else "noun"

    def _choose_template(
        self, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
    ) -> str:
        if fact.is_caveat and ":" not in fact.text:
            return self.picker.pick_phrase(FRAMES.caveats)
        if fact.form == "standalone" or fact.is_offer or fact.is_definition:
            return PLAIN_TEMPLATE
        if self.angle == "three_reasons":
            return FRAMES.counts[len(previous_lines)]
        if self.angle == "checklist" and is_short_phrase(fact):
            return FRAMES.checks[len(previous_lines) % len(FRAMES.checks)]
        if self.angle == "questions":
            open_questions = FRAMES.next_questions if previous_lines else FRAMES.first_questions
            questions = list_specific_questions(fact, self.subject)
            return self.picker.pick_phrase(questions or open_questions)
        return self._choose_narrative_template(fact, clause, previous_lines)

    def _choose_narrative_template(
        self, fact: Fact, clause: str, previous_lines: Sequence[ScriptLine]
    ) -> str:
        """Alternate plain statements with questions and links such as "Plus, …"."""
        is_simple = is_short_phrase(fact) and not (
            has_negation(clause) or re.search(",| and ", clause)
        )
        # A phrase without a subject is no answer, and "Plus, …" does not suit every form.
        is_bare = clause == fact.text and fact.form != "sentence"
        if is_bare or not previous_lines:
            takes_link = is_simple and fact.form != "fragment" and len(previous_lines) == 2
            return self.picker.pick_phrase(FRAMES.links) if takes_link else PLAIN_TEMPLATE
        previous_text = previous_lines[-1].text
        questions = [] if self.is_terse else self.picker.filter_unused(_list_topic_questions(fact))
        if questions and "?" not in previous_text and " and " not in fact.text:
            return self.picker.pick_phrase(questions)
        # "Plus, you get 12 blocks" would offer the product itself as an extra.
        if fact.form == "noun" and fact.text[0].isdigit():
            return PLAIN_TEMPLATE
        if len(previous_lines) % 3 == 2:
            return self.picker.pick_phrase(FRAMES.additions)
        repeats_opening = previous_text[:2].lower() == clause[:2]
        if repeats_opening and is_simple and len(previous_lines) == 1 and not self.is_terse:
            return self.picker.pick_phrase(FRAMES.links)
        return PLAIN_TEMPLATE


def _list_topic_questions(fact: Fact) -> list[str]:
    return [f"{question} $clause." for question in fact.topic.questions] if fact.topic else []


def list_specific_questions(fact: Fact, subject: Subject) -> Sequence[str]:
    """Return the templates that ask about this fact in particular, unlike "What else?"."""
    if fact.topic and fact.form != "standalone":
        return _list_topic_questions(fact)
    can_be_asked = is_short_phrase(fact) and (fact.form != "verb" or _get_base_form(fact))
    # Nobody asks "Is it 5 kg?" or "Is it not heavy?".
    if not can_be_asked or find_numbers(fact.text) or has_negation(fact.text):
        return ()
    return subject.filter_templates(FRAMES.questions[fact.form]) or FRAMES.questions["fragment"]


def _get_base_form(fact: Fact) -> str | None:
    """Return "fold flat" for "folds flat", or None unless the fact has one verb, at its start."""
    verb, _, remainder = fact.text.partition(" ")
    lemma = grammar.get_verb_lemma(verb)
    if fact.form != "verb" or lemma is None or re.search(r",| and ", fact.text):
        return None
    return f"{lemma} {remainder}".strip()
