"""The word lists of `lexicon.yaml`."""

from engine.script.data.files import DataModel, WordSet, read_data_file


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
    colors: WordSet
    compound_starts: WordSet
    materials: WordSet
    ambiguous_nouns: WordSet
    modifying_nouns: WordSet
    activity_nouns: WordSet
    part_nouns: WordSet
    accessory_nouns: WordSet
    unit_words: WordSet
    acronyms: WordSet
    proper_nouns: WordSet
    abbreviations: WordSet

    @property
    def count_nouns(self) -> frozenset[str]:
        return self.part_nouns | self.accessory_nouns


LEXICON = Lexicon.model_validate(read_data_file("lexicon.yaml"))
INDEFINITE_ARTICLES = frozenset({"a", "an"})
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
