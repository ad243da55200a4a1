"""The state of one script while it is being written."""

from collections.abc import Iterable
from dataclasses import dataclass

from engine.script.composition.picker import PhrasePicker
from engine.script.data.phrases import AnglePhrases
from engine.script.facts.types import ProductFacts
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
        """True when time is too short for the questions and reactions that decorate a fact."""
        return self.is_short and len(self.product_facts.facts) > self.phrases.min_fact_count

    def has_time_for(self, lines: Iterable[ScriptLine]) -> bool:
        return self.used_ms + estimate_lines_duration_ms(lines) <= self.budget_ms

    def reserve_time(self, lines: Iterable[ScriptLine]) -> None:
        self.used_ms += estimate_lines_duration_ms(lines)
