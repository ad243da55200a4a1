"""How a script refers to the product: its name, noun, grammatical number and category."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from string import Template

from engine.script import grammar
from engine.script.casing import is_lower_case_word
from engine.script.categories import choose_category, find_final_noun
from engine.script.cleaning import clean_lines
from engine.script.forms import find_head_words
from engine.script.language import NON_LATIN_LETTER_PATTERN, is_english
from engine.script.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.names import derive_short_name, split_title
from engine.script.phrases import ANGLES_BY_KIND, UNKNOWN_CATEGORY, AnglePhrases, Category
from engine.script.types import Angle, ProductDetails
from engine.script.words import capitalize_sentences, split_words

NUMBER_CHOICE_PATTERN = re.compile(r"\(([^()|]*)\|([^()|]*)\)")
# What follows the head noun in "Stand for Guitars" and "Linen Shirt in Sage".
COMPLEMENT_PATTERN = re.compile(r" (?:for|with|by|of|from) .*|(?<= )(\S+) in (?!the).*", re.I)
# "Rosa's Salsa" and "Kiln Co" take no determiner.
PROPER_NAME_PATTERN = re.compile(
    r"\b(?!(?:wo)?men|kid|children|chef)\w+'s\b|\b(?:co|ltd|llc|inc)$", re.I
)
# "Milk & Honey" is a brand, or else two products.
PAIR_PATTERN = re.compile(r"\S+ (?:&|and|\+) \S+")


@dataclass(frozen=True)
class Subject:
    short_name: str
    # The name inside a sentence: "Halo" or "our desk lamp".
    spoken_name: str
    noun: str | None
    is_plural: bool
    category: Category

    @property
    def angles(self) -> dict[Angle, AnglePhrases]:
        return ANGLES_BY_KIND[self.category.kind]

    @property
    def is_goods(self) -> bool:
        return self.category.kind == "goods"

    def filter_templates(self, templates: Iterable[str]) -> list[str]:
        """Return the templates that suit the product. Only goods are called "it" or "these"."""
        return [
            template
            for template in templates
            if self.is_goods or not ("|" in template or "$this_product" in template)
        ]

    def fill_clause(self, template: str, **values: str) -> str:
        """Fill a template from `data/`. `values` are inserted literally."""
        text = NUMBER_CHOICE_PATTERN.sub(r"\2" if self.is_plural else r"\1", template)
        # Without its modifier, a noun such as "holder" or "set" says too little.
        noun = self.noun if self.category.scenes else None
        if self.is_plural:
            this_product = f"these {noun}" if noun else "these"
        else:
            this_product = f"this {noun or 'one'}"
        return Template(text).substitute(values, name=self.spoken_name, this_product=this_product)

    def fill_sentence(self, template: str, **values: str) -> str:
        return capitalize_sentences(self.fill_clause(template, **values))


def build_subject(product: ProductDetails, description_clauses: Sequence[str]) -> Subject:
    short_name = " ".join(product.short_name.split()) or derive_short_name(product.name)
    name_words = " ".join(clean_lines(short_name)).strip(".!?").split()
    name = " ".join(word for word in name_words if not NON_LATIN_LETTER_PATTERN.search(word))
    head_words = _find_name_head_words(name)
    if not head_words:
        return Subject(short_name, "our pick", None, False, UNKNOWN_CATEGORY)
    if PAIR_PATTERN.fullmatch(name):
        return Subject(short_name, name, None, False, UNKNOWN_CATEGORY)

    noun_phrases = _list_noun_phrases(name, product, description_clauses)
    noun_words = next(filter(find_final_noun, noun_phrases), head_words)
    category = choose_category(noun_words, product)
    noun = find_final_noun(noun_words)
    is_plural = grammar.is_plural_noun(head_words[-1])
    # Neither "it" nor "they" suits "Bath Bombs Lavender", or "Nova" as the name of socks.
    number_words = noun_words[-1:] if noun else split_words(name)
    if is_plural != any(map(grammar.is_plural_noun, number_words)):
        category = UNKNOWN_CATEGORY
    if category is UNKNOWN_CATEGORY:
        noun, is_plural = None, False
    return Subject(short_name, _add_determiner(name, category), noun, is_plural, category)


def _find_name_head_words(name: str) -> list[str]:
    return split_words(COMPLEMENT_PATTERN.sub(r"\1", name))


def _list_noun_phrases(
    name: str, product: ProductDetails, description_clauses: Sequence[str]
) -> list[list[str]]:
    """Return the phrases that may say what the product is, each up to its head noun."""
    subtitles = split_title(product.name)[1:2]
    names = [name, derive_short_name(product.name), *(() if " " in name else subtitles)]
    definitions = [
        text for text in (*subtitles, *description_clauses[:1]) if grammar.has_article(text)
    ]
    return [*map(_find_name_head_words, names), *map(find_head_words, definitions)]


def _add_determiner(name: str, category: Category) -> str:
    """Prefix "our", which suits singular, plural and mass nouns, unless `name` is a proper name."""
    first_word, *other_words = name.split()
    head_words = _find_name_head_words(name)
    head = head_words[-1]
    is_capitalized = head not in name.split()
    has_common_word = any(map(is_lower_case_word, head_words)) or not is_capitalized
    is_common_noun = find_final_noun(head_words) or (
        other_words
        and head.isalpha()
        and not (head in FUNCTION_WORDS or grammar.is_adjective(head))
        and (grammar.is_common_word(head) or (has_common_word and is_english(name)))
    )
    starts_phrase = first_word.lower() in FUNCTION_WORDS - LEXICON.adverbs - LEXICON.negations
    if not is_common_noun or starts_phrase or PROPER_NAME_PATTERN.search(name):
        return name
    is_activity = name.lower().endswith(("ing", *LEXICON.activity_nouns))
    if is_capitalized and other_words:
        # "Gutter Guys" and "Ace Plumbing" may name the business itself.
        may_be_business = category.kind != "goods" and (
            is_activity or head.endswith("ing") or grammar.is_plural_noun(head)
        )
        return name if may_be_business else f"our {name}"
    if is_lower_case_word(first_word.lower()) and first_word[1:].islower():
        first_word = first_word.lower()
    suffix = ["service"] if is_activity and category.kind == "service" else []
    return " ".join(["our", first_word, *other_words, *suffix])
