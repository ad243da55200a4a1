"""Writes one script for one angle, within a time budget."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from engine.script.facts import Fact, ProductFacts
from engine.script.hooks import Hook, choose_hook
from engine.script.ordering import LIST_ANGLES, rank_facts
from engine.script.phrases import FRAMES
from engine.script.picker import PhrasePicker
from engine.script.prices import write_price_line
from engine.script.timing import MAX_NAME_END_MS, estimate_lines_duration_ms
from engine.script.types import Angle, Script, ScriptLine, ShotIntent
from engine.script.wording import FactWriter
from engine.script.words import capitalise_sentences

MAX_APPOSITION_WORD_COUNT = 7
# Above this budget, a script keeps time for its price and its connecting lines.
SHORT_BUDGET_MS = 16_000
CONNECTING_SHARE = 0.2
BUDGET_PER_CONNECTING_LINE_MS = 4500
# Only a long script can repeat a scene of another and still differ enough from it.
BUDGET_PER_REPEATED_SCENE_MS = 20_000
MAX_CONSECUTIVE_FACT_COUNT = 6


@dataclass(frozen=True)
class Candidate:
    script: Script
    hook: Hook
    body_facts: tuple[Fact, ...]
    picker: PhrasePicker


def build_end_card_text(product_facts: ProductFacts, angle: Angle) -> str:
    subject = product_facts.subject
    phrases = subject.angles.get(angle, subject.angles["first_look"])
    lines = (
        capitalise_sentences(subject.short_name),
        product_facts.price_text,
        subject.fill_sentence(phrases.end_card),
    )
    return "\n".join(filter(None, lines))


class ScriptComposer:
    """Adds lines in order of importance while they fit, then puts them in speaking order."""

    def __init__(
        self, angle: Angle, product_facts: ProductFacts, budget_ms: int, picker: PhrasePicker
    ) -> None:
        self.angle = angle
        self.product_facts = product_facts
        self.subject = product_facts.subject
        self.phrases = self.subject.angles[angle]
        self.picker = picker
        self.fact_writer = FactWriter(angle, self.subject, picker)
        self.budget_ms = budget_ms
        self.remaining_ms = budget_ms

    def compose_candidate(self, used_hooks: Collection[str]) -> Candidate:
        caveats = [fact for fact in self.product_facts.facts if fact.is_caveat]
        offers = [fact for fact in self.product_facts.facts if fact.is_offer]
        facts = [fact for fact in self.product_facts.facts if fact not in caveats + offers]
        hook = choose_hook(self.angle, self.subject, facts, used_hooks, self.picker)
        intro_line, intro_fact = self._write_intro(hook, facts)
        opening_lines = [hook.build_line(), intro_line]
        closing_text = self.subject.fill_sentence(
            self.picker.pick_phrase(self.phrases.calls_to_action)
        )
        closing_line = ScriptLine(closing_text, "call_to_action", "closing")
        self.remaining_ms -= estimate_lines_duration_ms([*opening_lines, closing_line])

        is_long = self.budget_ms > SHORT_BUDGET_MS
        is_price_first = is_long or self.angle == "value"
        price_lines = self._write_price() if is_price_first else []
        offer_lines = self._write_facts(offers[:1]).values()
        facts = [fact for fact in facts if fact not in (hook.stated_fact, intro_fact)]
        reserved_ms = round(self.budget_ms * CONNECTING_SHARE) if is_long else 0
        line_by_fact = self._write_facts(self._order_facts(facts, hook), reserved_ms)
        caveat_lines = self._write_facts(caveats[:2]).values()
        if not is_price_first:
            price_lines = self._write_price()
        body_lines = self._connect_lines(list(line_by_fact.values()), list(caveat_lines))

        lines = (*opening_lines, *body_lines, *offer_lines, *price_lines, closing_line)
        end_card_text = build_end_card_text(self.product_facts, self.angle)
        script = Script(self.angle, lines, end_card_text)
        return Candidate(script, hook, tuple(line_by_fact), self.picker)

    def _write_intro(self, hook: Hook, facts: Sequence[Fact]) -> tuple[ScriptLine, Fact | None]:
        """Return the line that names the product, and the fact that it adds in apposition."""
        lines = {
            template: ScriptLine(self.subject.fill_sentence(template), "body", "product", "name")
            for template in self.phrases.intros
        }
        timely_templates = [
            template
            for template, line in lines.items()
            if estimate_lines_duration_ms([hook.build_line(), line]) <= MAX_NAME_END_MS
        ]
        template = self.picker.pick_phrase(timely_templates or ["$name."])
        text = self.subject.fill_sentence(template)
        for fact in facts:
            is_short = len(fact.text.split()) <= MAX_APPOSITION_WORD_COUNT
            has_time = self.angle not in LIST_ANGLES or self.budget_ms > SHORT_BUDGET_MS
            is_free = fact != hook.answering_fact and template.endswith("$name.")
            if fact.form == "identity" and is_short and has_time and is_free:
                text = f"{text.removesuffix('.')}, {fact.text}."
                return ScriptLine(text, "body", "product", fact.source_field), fact
        return ScriptLine(text, "body", "product", "name"), None

    def _order_facts(self, facts: Sequence[Fact], hook: Hook) -> list[Fact]:
        other_facts = [fact for fact in facts if fact != hook.answering_fact]
        ranked_facts = rank_facts(other_facts, self.angle, self.phrases.shot_intent, self.picker)
        return [hook.answering_fact, *ranked_facts] if hook.answering_fact else ranked_facts

    def _write_facts(self, facts: Sequence[Fact], reserved_ms: int = 0) -> dict[Fact, ScriptLine]:
        line_by_fact: dict[Fact, ScriptLine] = {}
        for fact in facts:
            if len(line_by_fact) == self.phrases.max_fact_count:
                break
            line = self.fact_writer.write_line(fact, list(line_by_fact.values()))
            if self._reserve_time(line, reserved_ms):
                # The first fact counts more, so that later scripts open with another.
                self.picker.record_use(fact.text, weight=1 if line_by_fact else 3)
                line_by_fact[fact] = line
        return line_by_fact

    def _write_price(self) -> list[ScriptLine]:
        line = write_price_line(self.product_facts, self.picker)
        return [line] if line and self._reserve_time(line) else []

    def _connect_lines(
        self, fact_lines: list[ScriptLine], caveat_lines: list[ScriptLine]
    ) -> list[ScriptLine]:
        """Surround the facts with claim-free lines: more in a long ad, fewer with many facts."""
        line_count = self.budget_ms // BUDGET_PER_CONNECTING_LINE_MS - len(fact_lines) // 2
        scenes = self._write_scenes(line_count // 2 + 1, follows_facts=bool(fact_lines))
        closers = self._write_phrases(self.picker.rank_phrases(self.phrases.closers)[:1], "product")
        opener_count = int(len(fact_lines) > 1 and self.budget_ms > SHORT_BUDGET_MS)
        opener_templates = self.picker.rank_phrases(self.phrases.openers)[:opener_count]
        openers = self._write_phrases(opener_templates, "product")
        bridge_count = max(0, line_count - len(scenes + closers + openers))
        bridges = self._write_phrases(self.phrases.bridges[:bridge_count], self.phrases.shot_intent)

        lines = fact_lines + caveat_lines
        if self.angle in LIST_ANGLES:
            return [*openers, *lines, *bridges, *closers, *scenes]
        split_index = len(lines) // 2 if len(lines) > MAX_CONSECUTIVE_FACT_COUNT else len(lines)
        return [*openers, *lines[:split_index], *scenes, *lines[split_index:], *bridges, *closers]

    def _write_scenes(self, scene_count: int, follows_facts: bool) -> list[ScriptLine]:
        """Return a few of the category's scenes, or none where one would stand alone."""
        scenes = self.subject.category.scenes
        repeat_count = self.budget_ms // BUDGET_PER_REPEATED_SCENE_MS
        available_count = len(self.picker.filter_unused(scenes)) + repeat_count
        scene_count = min(scene_count, len(scenes) // 2, available_count)
        # Scenes address the product's user, which the buyer of a gift is not.
        if self.angle == "gift" or scene_count < 2:
            return []
        leads = self.picker.rank_phrases(FRAMES.scene_leads)[:1] if follows_facts else []
        templates = leads + sorted(self.picker.rank_phrases(scenes)[:scene_count], key=scenes.index)
        required_texts = map(self.subject.fill_sentence, templates[: len(leads) + 2])
        required_lines = [ScriptLine(text, "body", "use") for text in required_texts]
        if estimate_lines_duration_ms(required_lines) > self.remaining_ms:
            return []
        return self._write_phrases(templates, "use")

    def _write_phrases(self, templates: Sequence[str], shot_intent: ShotIntent) -> list[ScriptLine]:
        """Return lines for the longest prefix of `templates` that fits."""
        lines = []
        for template in templates:
            line = ScriptLine(self.subject.fill_sentence(template), "body", shot_intent)
            if not self._reserve_time(line):
                break
            self.picker.record_use(template)
            lines.append(line)
        return lines

    def _reserve_time(self, line: ScriptLine, reserved_ms: int = 0) -> bool:
        """Deduct the line's duration and return True if at least `reserved_ms` then remains."""
        duration_ms = estimate_lines_duration_ms([line])
        if duration_ms > self.remaining_ms - reserved_ms:
            return False
        self.remaining_ms -= duration_ms
        return True
