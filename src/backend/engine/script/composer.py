"""Writes one script for one angle, within a time budget."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from engine.script.facts import Fact, ProductFacts
from engine.script.hooks import Hook, choose_hook
from engine.script.picker import PhrasePicker
from engine.script.prices import write_price_line
from engine.script.timing import MAX_NAME_END_MS, estimate_lines_duration_ms
from engine.script.types import Angle, Script, ScriptLine, ShotIntent
from engine.script.wording import FactWriter, is_short_phrase
from engine.script.words import capitalise_sentences

MAX_APPOSITION_WORD_COUNT = 7
# Above this budget, a script keeps time for its price and its connecting lines.
SHORT_BUDGET_MS = 16_000
CONNECTING_SHARE = 0.2
BUDGET_PER_CONNECTING_LINE_MS = 6000
# In these angles the facts form one list, which nothing interrupts.
LIST_ANGLES = ("three_reasons", "checklist", "questions")


@dataclass(frozen=True)
class Candidate:
    script: Script
    hook: Hook
    body_facts: tuple[Fact, ...]
    picker: PhrasePicker


def build_end_card_text(product_facts: ProductFacts, angle: Angle, picker: PhrasePicker) -> str:
    subject = product_facts.subject
    action = subject.fill_sentence(picker.pick_phrase(subject.angles[angle].end_cards))
    name = capitalise_sentences(subject.short_name)
    return "\n".join(filter(None, (name, product_facts.price_text, action)))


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
        notes = [fact for fact in self.product_facts.facts if fact.is_caveat or fact.is_offer]
        facts = [fact for fact in self.product_facts.facts if fact not in notes]
        hook = choose_hook(self.angle, self.subject, facts, used_hooks, self.picker)
        intro_line, intro_fact = self._write_intro(hook, facts)
        closing_text = self._pick_sentence(self.phrases.calls_to_action)
        closing_line = ScriptLine(closing_text, "call_to_action", "closing")
        self.remaining_ms -= estimate_lines_duration_ms(
            [hook.build_line(), intro_line, closing_line]
        )

        is_long = self.budget_ms > SHORT_BUDGET_MS
        is_price_first = is_long or self.angle == "value"
        price_lines = self._write_price() if is_price_first else []
        facts = [fact for fact in facts if fact not in (hook.stated_fact, intro_fact)]
        reserved_ms = round(self.budget_ms * CONNECTING_SHARE) if is_long else 0
        line_by_fact = self._write_facts(self._rank_facts(facts, hook), reserved_ms)
        note_lines = self._write_facts(sorted(notes, key=lambda fact: fact.is_offer)[-2:], 0)
        if not is_price_first:
            price_lines = self._write_price()
        body_lines = self._connect_lines(list(line_by_fact.values()), list(note_lines.values()))

        lines = (hook.build_line(), intro_line, *body_lines, *price_lines, closing_line)
        end_card_text = build_end_card_text(self.product_facts, self.angle, self.picker)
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

    def _rank_facts(self, facts: Sequence[Fact], hook: Hook) -> list[Fact]:
        """Put first the short facts that suit the angle and that earlier scripts left out."""

        def compute_cost(fact: Fact) -> float:
            return (
                self.picker.batch_counts[fact.text] * 0.6
                + self.picker.batch_counts[f"first: {fact.text}"] * 1.5
                + max(0, len(fact.text.split()) - 8) * 0.15
                + (fact.source_field != "key_points") * 0.5
                + (fact.form in ("fragment", "standalone")) * 1.0
                + (fact.shot_intent != self.phrases.shot_intent) * 0.8
                + (self.angle == "checklist" and not is_short_phrase(fact)) * 10
                - (fact == hook.answering_fact) * 100
                + self.picker.random.random()
            )

        if self.angle == "three_reasons":
            facts = [fact for fact in facts if fact.form != "standalone"]
        return sorted(facts, key=compute_cost)

    def _write_facts(self, facts: Sequence[Fact], reserved_ms: int) -> dict[Fact, ScriptLine]:
        line_by_fact: dict[Fact, ScriptLine] = {}
        for fact in facts:
            if len(line_by_fact) == self.phrases.max_fact_count:
                break
            line = self.fact_writer.write_line(fact, list(line_by_fact.values()))
            if self._reserve_time(line, reserved_ms):
                self.picker.record_use(fact.text if line_by_fact else f"first: {fact.text}")
                line_by_fact[fact] = line
        return line_by_fact

    def _write_price(self) -> list[ScriptLine]:
        line = write_price_line(self.product_facts, self.picker)
        return [line] if line and self._reserve_time(line) else []

    def _connect_lines(
        self, fact_lines: list[ScriptLine], note_lines: list[ScriptLine]
    ) -> list[ScriptLine]:
        """Surround the facts with claim-free lines, as many as suit the length."""
        line_count = self.budget_ms // BUDGET_PER_CONNECTING_LINE_MS
        # Scenes address the product's user, which the buyer of a gift is not.
        scene_count = 0 if self.angle == "gift" else (line_count + 2) // 3
        all_scenes = self.subject.category.scenes
        scene_templates = self.picker.rank_phrases(all_scenes)[:scene_count]
        scenes = self._write_phrases(sorted(scene_templates, key=all_scenes.index), "use")
        closers = self._write_phrases(self.picker.rank_phrases(self.phrases.closers)[:1], "product")
        opener_count = int(len(fact_lines) > 1 and self.budget_ms > SHORT_BUDGET_MS)
        opener_templates = self.picker.rank_phrases(self.phrases.openers)[:opener_count]
        openers = self._write_phrases(opener_templates, "product")
        bridge_count = max(0, line_count - len(scenes + closers + openers))
        bridges = self._write_phrases(self.phrases.bridges[:bridge_count], self.phrases.shot_intent)

        if self.angle in LIST_ANGLES:
            return [*scenes, *openers, *fact_lines, *bridges, *closers, *note_lines]
        split_index = (len(fact_lines) + 1) // 2 if len(fact_lines) > 3 else len(fact_lines)
        split_index = max(split_index, 3)
        first_facts, last_facts = fact_lines[:split_index], fact_lines[split_index:]
        return [*openers, *first_facts, *scenes, *last_facts, *note_lines, *bridges, *closers]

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

    def _pick_sentence(self, templates: Sequence[str]) -> str:
        return self.subject.fill_sentence(self.picker.pick_phrase(templates))

    def _reserve_time(self, line: ScriptLine, reserved_ms: int = 0) -> bool:
        """Deduct the line's duration and return True if at least `reserved_ms` then remains."""
        duration_ms = estimate_lines_duration_ms([line])
        if duration_ms > self.remaining_ms - reserved_ms:
            return False
        self.remaining_ms -= duration_ms
        return True
