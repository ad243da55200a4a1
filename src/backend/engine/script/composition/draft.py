"""The state of one script while it is being written."""

from collections.abc import Iterable
from dataclasses import dataclass

from engine.script.composition.picker import PhrasePicker
from engine.script.data.phrases import AnglePhrases
from engine.script.facts.types import Fact, ProductFacts
from engine.script.rules.timing import estimate_lines_duration_ms
from engine.script.subject.types import Subject
from engine.script.types import Angle, ScriptLine

# Up to this budget, a script has time for little besides its facts and its price.
SHORT_BUDGET_MS = 16_000


@dataclass
class Draft:
    angle: Angle
    product_facts: ProductFacts
    picker: PhrasePicker
    budget_ms: int
    # The size of the batch, whose scripts share the category's scenes.
    variant_count: int = 1
    used_ms: int = 0

    @property
    def subject(self) -> Subject:
        return self.product_facts.subject

    @property
    def phrases(self) -> AnglePhrases:
        return self.subject.angles[self.angle]

    @property
    def is_short(self) -> bool:
        return self.budget_ms <= SHORT_BUDGET_MS

    @property
    def is_terse(self) -> bool:
        """True when time is too short for a question before a fact or a reaction after it."""
        return self.is_short and len(self.product_facts.facts) > self.phrases.min_fact_count

    def is_in_focus(self, fact: Fact) -> bool:
        """Return True when `fact` is of the kind that the angle is about."""
        return bool(self.phrases.focus and self.phrases.focus.search(fact.text))

    def reserve_time(self, lines: Iterable[ScriptLine]) -> None:
        self.used_ms += estimate_lines_duration_ms(lines)

    def fit_lines(self, lines: list[ScriptLine]) -> list[ScriptLine]:
        """Reserve time for `lines` and return them, or return none if they exceed the budget."""
        if self.used_ms + estimate_lines_duration_ms(lines) > self.budget_ms:
            return []
        self.reserve_time(lines)
        return lines
