"""Writes one script for one angle, within a time budget."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass

from engine.script.facts import Fact, ProductFacts
from engine.script.hooks import Hook, choose_hook
from engine.script.ordering import rank_facts
from engine.script.phrases import FRAMES
from engine.script.picker import PhrasePicker
from engine.script.prices import write_price_line
from engine.script.timing import MAX_NAME_END_MS, estimate_lines_duration_ms
from engine.script.types import Angle, Script, ScriptLine, ShotIntent
from engine.script.wording import FactWriter
from engine.script.words import capitalize_sentences

MAX_APPOSITION_WORD_COUNT = 7
# Up to this budget, a script has time for little besides its facts and its price.
SHORT_BUDGET_MS = 16_000
BUDGET_PER_CONNECTING_LINE_MS = 5500
# Only a long script can repeat a scene of another and still differ enough from it.
BUDGET_PER_REPEATED_SCENE_MS = 20_000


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
        capitalize_sentences(subject.short_name),
        product_facts.price_text,
        subject.fill_sentence(phrases.end_card),
    )
    return "\n".join(filter(None, lines))


def _can_be_apposition(fact: Fact) -> bool:
    """Return True for a fact that can follow the name, as in "Nova, a reading lamp"."""
    words = fact.text.split()
    return (
        fact.form == "identity"
        and words[0] in ("a", "an")
        and len(words) <= MAX_APPOSITION_WORD_COUNT
    )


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
        self.is_short = budget_ms <= SHORT_BUDGET_MS
        is_terse = self.is_short and len(product_facts.facts) > self.phrases.min_fact_count
        self.fact_writer = FactWriter(angle, self.subject, picker, is_terse)
        self.budget_ms = budget_ms
        self.remaining_ms = budget_ms

    def compose_candidate(self, used_hooks: Collection[str]) -> Candidate:
        facts = [fact for fact in self.product_facts.facts if not (fact.is_caveat or fact.is_offer)]
        hook = choose_hook(self.angle, self.subject, facts, used_hooks, self.picker)
        intro_line, intro_fact = self._write_intro(hook, facts)
        opening_lines = [hook.build_line(), intro_line]
        closing_text = self.subject.fill_sentence(
            self.picker.pick_phrase(self.phrases.calls_to_action)
        )
        closing_line = ScriptLine(closing_text, "call_to_action", "closing")
        self.remaining_ms -= estimate_lines_duration_ms([*opening_lines, closing_line])

        facts = [fact for fact in facts if fact not in (hook.stated_fact, intro_fact)]
        body_lines, body_facts = self._write_body(facts, hook)
        end_card_text = build_end_card_text(self.product_facts, self.angle)
        script = Script(self.angle, (*opening_lines, *body_lines, closing_line), end_card_text)
        return Candidate(script, hook, body_facts, self.picker)

    def _write_body(
        self, facts: Sequence[Fact], hook: Hook
    ) -> tuple[list[ScriptLine], tuple[Fact, ...]]:
        """Return the lines between the name and the call to action, and their selling points."""
        offers = [fact for fact in self.product_facts.facts if fact.is_offer]
        caveats = [fact for fact in self.product_facts.facts if fact.is_caveat]
        definitions = [fact for fact in facts if fact.is_definition][:1]
        facts = [fact for fact in self._order_facts(facts, hook) if fact not in definitions]

        is_price_first = not self.is_short or self.angle == "value"
        price_lines = self._write_price() if is_price_first else []
        offer_lines = self._add_facts({}, offers, max_count=1).values()
        definition_lines = self._add_facts({}, definitions, max_count=1).values()
        line_by_fact = self._add_facts({}, facts, self.phrases.min_fact_count)
        if not is_price_first:
            price_lines = self._write_price()
        line_by_fact = self._add_facts(line_by_fact, facts, self.phrases.max_fact_count)
        caveat_lines = self._add_facts({}, caveats, max_count=2).values()
        lines = self._connect_lines(list(line_by_fact.values()), list(caveat_lines))
        return [*definition_lines, *lines, *offer_lines, *price_lines], tuple(line_by_fact)

    def _write_intro(self, hook: Hook, facts: Sequence[Fact]) -> tuple[ScriptLine, Fact | None]:
        """Return the line that names the product, and the fact in its apposition or the hook."""
        template = self.picker.pick_phrase(
            self._filter_intros_by_duration(self.phrases.intros, hook)
            or self._filter_intros_by_duration(FRAMES.short_intros, hook)
            or ["$name."]
        )
        text = self.subject.fill_sentence(template)
        for fact in facts:
            is_free = fact != hook.answering_fact and template.endswith("$name.")
            if _can_be_apposition(fact) and is_free:
                _, _, noun_phrase = fact.text.partition(" ")
                if noun_phrase in hook.build_line().text:
                    return ScriptLine(text, "body", "product", "name"), fact
                text = f"{text.removesuffix('.')}, {fact.text}."
                return ScriptLine(text, "body", "product", fact.source_field), fact
        return ScriptLine(text, "body", "product", "name"), None

    def _filter_intros_by_duration(self, templates: Sequence[str], hook: Hook) -> list[str]:
        lines = {
            template: ScriptLine(self.subject.fill_sentence(template), "body", "product")
            for template in templates
        }
        return [
            template
            for template, line in lines.items()
            if estimate_lines_duration_ms([hook.build_line(), line]) <= MAX_NAME_END_MS
        ]

    def _order_facts(self, facts: Sequence[Fact], hook: Hook) -> list[Fact]:
        other_facts = [fact for fact in facts if fact != hook.answering_fact]
        ranked_facts = rank_facts(other_facts, self.angle, self.phrases.shot_intent, self.picker)
        return [hook.answering_fact, *ranked_facts] if hook.answering_fact else ranked_facts

    def _add_facts(
        self, line_by_fact: Mapping[Fact, ScriptLine], facts: Sequence[Fact], max_count: int
    ) -> dict[Fact, ScriptLine]:
        """Return `line_by_fact` extended to at most `max_count` lines by the `facts` that fit."""
        line_by_fact = dict(line_by_fact)
        for fact in facts:
            if fact in line_by_fact or len(line_by_fact) >= max_count:
                continue
            line = self.fact_writer.write_line(fact, list(line_by_fact.values()))
            if self._reserve_time(line):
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
        if self.is_short and len(self.product_facts.facts) > 1:
            return fact_lines + caveat_lines
        line_count = max(0, self.budget_ms // BUDGET_PER_CONNECTING_LINE_MS - len(fact_lines) // 2)
        scenes = self._write_scenes(line_count // 2 + 1)
        closer_templates = self.phrases.closers[: line_count - len(scenes)]
        closers = self._write_phrases(closer_templates, self.phrases.shot_intent)
        has_opener = len(fact_lines) > 2 and len(scenes + closers) < line_count
        openers = self._write_phrases(self.phrases.openers, "product") if has_opener else []
        return [*openers, *fact_lines, *caveat_lines, *scenes, *closers]

    def _write_scenes(self, scene_count: int) -> list[ScriptLine]:
        """Return a few of the category's scenes, or none where one would stand alone."""
        scenes = self.subject.category.scenes
        repeat_count = self.budget_ms // BUDGET_PER_REPEATED_SCENE_MS
        available_count = len(self.picker.filter_unused(scenes)) + repeat_count
        scene_count = min(scene_count, len(scenes) // 2, available_count)
        # Scenes address the product's user, which the buyer of a gift is not.
        if self.angle == "gift" or scene_count < 2:
            return []
        templates = sorted(self.picker.rank_phrases(scenes)[:scene_count], key=scenes.index)
        required_texts = map(self.subject.fill_sentence, templates[:2])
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

    def _reserve_time(self, line: ScriptLine) -> bool:
        """Deduct the line's duration and return True, or return False if it does not fit."""
        duration_ms = estimate_lines_duration_ms([line])
        if duration_ms > self.remaining_ms:
            return False
        self.remaining_ms -= duration_ms
        return True
