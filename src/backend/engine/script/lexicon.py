"""Word lists and text patterns from `data/lexicon.yaml`."""

import re
from typing import Annotated

from pydantic import BeforeValidator

from engine.script.data_files import DataModel, WordSet, read_data_file

# A pattern is written as a list of case-insensitive alternatives.
Pattern = Annotated[
    re.Pattern[str], BeforeValidator(lambda parts: re.compile("|".join(parts), re.IGNORECASE))
]


class Patterns(DataModel):
    boilerplate: Pattern
    shop_policy: Pattern
    instruction: Pattern
    label_direction: Pattern
    dependent: Pattern
    caveat: Pattern
    title_noise: Pattern
    title_attribute: Pattern
    title_feature: Pattern
    claim: Pattern
    provider_attribute: Pattern
    accepted_group: Pattern
    volume: Pattern
    minor_detail: Pattern
    elliptical: Pattern
    adjective_affix: Pattern
    goods_evidence: Pattern
    service_evidence: Pattern
    chat: Pattern
    garbled: Pattern


class Lexicon(DataModel):
    determiners: WordSet
    subject_pronouns: WordSet
    object_pronouns: WordSet
    prepositions: WordSet
    conjunctions: WordSet
    subordinators: WordSet
    auxiliaries: WordSet
    negations: WordSet
    adverbs: WordSet
    number_words: WordSet
    product_verbs: WordSet
    maker_verbs: WordSet
    adjectives: WordSet
    adjective_endings: WordSet
    title_modifiers: WordSet
    compound_starts: WordSet
    materials: WordSet
    ambiguous_nouns: WordSet
    activity_nouns: WordSet
    part_nouns: WordSet
    accessory_nouns: WordSet
    unit_words: WordSet
    acronyms: WordSet
    proper_nouns: WordSet
    abbreviations: WordSet
    patterns: Patterns
    spelling_rewrites: dict[str, str]
    clause_rewrites: dict[str, str]

    @property
    def count_nouns(self) -> frozenset[str]:
        return self.part_nouns | self.accessory_nouns


LEXICON = Lexicon.model_validate(read_data_file("lexicon.yaml"))
PATTERNS = LEXICON.patterns
FUNCTION_WORDS = (
    LEXICON.determiners
    | LEXICON.subject_pronouns
    | LEXICON.object_pronouns
    | LEXICON.prepositions
    | LEXICON.conjunctions
    | LEXICON.subordinators
    | LEXICON.auxiliaries
    | LEXICON.negations
    | LEXICON.adverbs
)


def apply_rewrites(text: str, rewrites: dict[str, str]) -> str:
    for pattern, replacement in rewrites.items():
        text = re.sub(pattern, replacement, text, flags=re.IGNORECASE)
    return text
