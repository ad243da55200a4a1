"""Chooses phrases so that the scripts of one batch share as few as possible."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from random import Random


@dataclass
class PhrasePicker:
    random: Random
    # How often the batch's earlier scripts used each phrase or fact.
    batch_counts: Counter[str] = field(default_factory=Counter)
    script_counts: Counter[str] = field(default_factory=Counter)

    def rank_phrases(self, phrases: Iterable[str]) -> list[str]:
        """Sort by use in this script, then by use in the batch, then at random."""
        return sorted(phrases, key=lambda phrase: (*self.get_counts(phrase), self.random.random()))

    def pick_phrase(self, phrases: Iterable[str]) -> str:
        phrase = self.rank_phrases(phrases)[0]
        self.record_use(phrase)
        return phrase

    def filter_unused(self, phrases: Iterable[str]) -> list[str]:
        return [phrase for phrase in phrases if self.get_counts(phrase) == (0, 0)]

    def get_counts(self, phrase: str) -> tuple[int, int]:
        return self.script_counts[phrase], self.batch_counts[phrase]

    def record_use(self, phrase: str, weight: int = 1) -> None:
        self.script_counts[phrase] += weight
