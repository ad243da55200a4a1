"""Writes one script for one angle.

Lines take their time from the budget in order of importance, and are then put in speaking order.
"""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass

from engine.script.composition.connecting_lines import write_connecting_lines, write_passage
from engine.script.composition.draft import Draft
from engine.script.composition.fact_lines import write_fact_line
from engine.script.composition.hooks import Hook, choose_hook
from engine.script.composition.intros import write_intro
from engine.script.composition.ordering import order_facts
from engine.script.composition.prices import write_price_line
from engine.script.composition.screen_text import build_end_card_text
from engine.script.facts.types import Fact
from engine.script.types import Script, ScriptLine

MAX_CAVEAT_COUNT = 2


@dataclass(frozen=True)
class Candidate:
    script: Script
    hook: Hook
    body_facts: tuple[Fact, ...]
    draft: Draft


def compose_candidate(draft: Draft, used_hooks: Collection[str]) -> Candidate:
    hook = choose_hook(draft, used_hooks)
    intro = write_intro(draft, hook)
    opening_lines = [hook.build_line(), intro.line]
    closing_line = _write_call_to_action(draft)
    draft.reserve_time([*opening_lines, closing_line])

    stated_facts = (hook.stated_fact, intro.stated_fact)
    facts = [fact for fact in draft.product_facts.selling_points if fact not in stated_facts]
    body_lines, body_facts = _write_body(draft, facts, hook)

    end_card_text = build_end_card_text(draft.product_facts, draft.angle)
    script = Script(draft.angle, (*opening_lines, *body_lines, closing_line), end_card_text)
    return Candidate(script, hook, body_facts, draft)


def _write_call_to_action(draft: Draft) -> ScriptLine:
    template = draft.picker.pick_phrase(draft.phrases.calls_to_action)
    return ScriptLine(draft.subject.fill_sentence(template), "call_to_action", "closing")


def _write_body(
    draft: Draft, facts: Sequence[Fact], hook: Hook
) -> tuple[list[ScriptLine], tuple[Fact, ...]]:
    """Return the lines between the name and the call to action, and their selling points."""
    offers = [fact for fact in draft.product_facts.facts if fact.is_offer]
    caveats = [fact for fact in draft.product_facts.facts if fact.is_caveat]
    definitions = [fact for fact in facts if fact.is_definition]
    facts = [fact for fact in order_facts(draft, facts, hook) if fact not in definitions]

    is_price_first = not draft.is_short or draft.angle == "value"
    price_lines = _write_price(draft) if is_price_first else []
    offer_lines = _add_facts(draft, {}, offers, max_count=1).values()
    definition_lines = _add_facts(draft, {}, definitions, max_count=1).values()
    min_fact_count = draft.phrases.min_fact_count - len(definition_lines)
    line_by_fact = _add_facts(draft, {}, facts, min_fact_count)
    if not is_price_first:
        price_lines = _write_price(draft)
    # The opener announces a fact in focus, and must not separate a hook from its answer.
    starts_in_focus = line_by_fact and draft.is_in_focus(next(iter(line_by_fact)))
    has_opener = starts_in_focus and not (draft.is_short or hook.answering_fact)
    opener_lines = write_passage(draft, draft.phrases.opener) if has_opener else []
    line_by_fact = _add_facts(draft, line_by_fact, facts, draft.phrases.max_fact_count)
    caveat_lines = _add_facts(draft, {}, caveats, MAX_CAVEAT_COUNT).values()
    connecting_lines = write_connecting_lines(draft)

    lines = [
        *definition_lines,
        *opener_lines,
        *line_by_fact.values(),
        *caveat_lines,
        *connecting_lines,
        *offer_lines,
        *price_lines,
    ]
    return lines, tuple(line_by_fact)


def _add_facts(
    draft: Draft, line_by_fact: Mapping[Fact, ScriptLine], facts: Sequence[Fact], max_count: int
) -> dict[Fact, ScriptLine]:
    """Return `line_by_fact` extended to at most `max_count` lines by the `facts` that fit."""
    line_by_fact = dict(line_by_fact)
    for fact in facts:
        if fact in line_by_fact or len(line_by_fact) >= max_count:
            continue
        line = write_fact_line(draft, fact, list(line_by_fact.values()))
        if draft.fit_lines([line]):
            # The first fact counts more, so that later scripts open with another.
            draft.picker.record_use(fact.text, weight=1 if line_by_fact else 3)
            line_by_fact[fact] = line
    return line_by_fact


def _write_price(draft: Draft) -> list[ScriptLine]:
    line = write_price_line(draft.product_facts, draft.picker)
    return draft.fit_lines([line]) if line else []
