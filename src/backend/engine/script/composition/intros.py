"""Writes the line that names the product."""

from dataclasses import replace
from typing import NamedTuple

from engine.script.composition.draft import Draft
from engine.script.composition.hooks import Hook
from engine.script.data.phrases import FRAMES
from engine.script.facts.types import Fact
from engine.script.rules.timing import MAX_NAME_END_MS, estimate_lines_duration_ms
from engine.script.subject.types import Subject
from engine.script.text.forms import find_head_words
from engine.script.text.words import contains_words
from engine.script.types import ScriptLine

MAX_APPOSITION_WORD_COUNT = 7


class Intro(NamedTuple):
    line: ScriptLine
    # The definition that the line or the hook states, which the body must not repeat.
    stated_fact: Fact | None = None


def write_intro(draft: Draft, hook: Hook) -> Intro:
    template = _choose_template(draft, hook)
    line = _build_line(template, draft.subject)
    definition = next(filter(_can_be_apposition, draft.product_facts.selling_points), None)
    if not definition or definition == hook.answering_fact or not template.endswith("$name."):
        return Intro(line)
    if contains_words(hook.text, definition.text):
        return Intro(line, definition)
    # "Our Nova Lamp, a brass lamp" would say its noun twice.
    if contains_words(draft.subject.short_name, find_head_words(definition.text)[-1]):
        return Intro(line)
    text = f"{line.text.removesuffix('.')}, {definition.text}."
    return Intro(replace(line, text=text, source_field=definition.source_field), definition)


def _choose_template(draft: Draft, hook: Hook) -> str:
    """Return a template that ends by `MAX_NAME_END_MS`, or else the name alone."""

    def ends_in_time(template: str) -> bool:
        lines = [hook.build_line(), _build_line(template, draft.subject)]
        return estimate_lines_duration_ms(lines) <= MAX_NAME_END_MS

    angle_templates = list(filter(ends_in_time, draft.phrases.intros))
    short_templates = list(filter(ends_in_time, FRAMES.short_intros))
    return draft.picker.pick_phrase(angle_templates or short_templates or ["$name."])


def _build_line(template: str, subject: Subject) -> ScriptLine:
    return ScriptLine(subject.fill_sentence(template), "body", "product", "name")


def _can_be_apposition(fact: Fact) -> bool:
    """Return True for a fact that can follow the name, as in "Nova, a reading lamp"."""
    is_short = len(fact.text.split()) <= MAX_APPOSITION_WORD_COUNT and not fact.continuation
    return fact.is_definition and is_short
