"""Measures how much wording two scripts share."""

from engine.script.facts.types import ProductFacts
from engine.script.text.words import Trigram, find_trigrams
from engine.script.types import Script

MAX_SHARED_TRIGRAM_RATIO = 0.3


def find_generated_trigrams(script: Script, product_facts: ProductFacts) -> frozenset[Trigram]:
    """Return the script's word trigrams that are not the product's own wording."""
    script_text = " ".join(line.text for line in script.lines)
    return find_trigrams(script_text) - find_trigrams(product_facts.source_text)


def compute_shared_ratio(trigrams: frozenset[Trigram], other_trigrams: frozenset[Trigram]) -> float:
    """Return the fraction of the smaller set that is also in the other."""
    return len(trigrams & other_trigrams) / max(1, min(len(trigrams), len(other_trigrams)))
