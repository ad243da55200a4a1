"""How a script refers to the product: its name, noun, grammatical number and category."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from string import Template

from engine.script import grammar
from engine.script.categories import find_final_noun, get_noun_category
from engine.script.cleaning import clean_lines
from engine.script.forms import find_head_words
from engine.script.language import NON_LATIN_LETTER_PATTERN, is_english
from engine.script.lexicon import LEXICON
from engine.script.names import derive_short_name, split_title
from engine.script.phrases import (
    CATEGORIES,
    DEFAULT_CATEGORY,
    GOODS_ANGLES,
    SERVICE_ANGLES,
    AnglePhrases,
    Category,
)
from engine.script.types import Angle, ProductDetails
from engine.script.words import capitalise_sentences, split_words

NUMBER_CHOICE_PATTERN = re.compile(r"\(([^()|]*)\|([^()|]*)\)")
OWNER_PATTERN = re.compile(r"(?!(?:wo)?men|kid|children|chef)\w+'s\b", re.IGNORECASE)
COLLECTIVE_NOUNS = ("set", "kit", "bundle")


@dataclass(frozen=True)
class Subject:
    short_name: str
    # The name inside a sentence: "Halo", "the Halo Lamp" or "our desk lamp".
    spoken_name: str
    noun: str | None
    is_plural: bool
    category: Category

    @property
    def angles(self) -> dict[Angle, AnglePhrases]:
        return SERVICE_ANGLES if self.category.is_service else GOODS_ANGLES

    def fill_clause(self, template: str, **values: str) -> str:
        """Fill a template from `data/`. `values` are inserted literally."""
        text = NUMBER_CHOICE_PATTERN.sub(r"\2" if self.is_plural else r"\1", template)
        # The head of an unlisted compound, such as "filler" of "gap filler", says too little.
        noun = None if self.category is DEFAULT_CATEGORY else self.noun
        if self.is_plural:
            this_product = f"these {noun}" if noun else "these"
        else:
            this_product = f"this {noun or 'one'}"
        return Template(text).substitute(values, name=self.spoken_name, this_product=this_product)

    def fill_sentence(self, template: str, **values: str) -> str:
        return capitalise_sentences(self.fill_clause(template, **values))


def build_subject(product: ProductDetails, description_clauses: Sequence[str]) -> Subject:
    short_name = " ".join(product.short_name.split()) or derive_short_name(product.name)
    name_words = " ".join(clean_lines(short_name)).strip(".!?").split()
    name = " ".join(word for word in name_words if not NON_LATIN_LETTER_PATTERN.search(word))
    if not split_words(name):
        return Subject(short_name, "our pick", None, False, DEFAULT_CATEGORY)

    head_words = find_head_words(name) if is_english(name) else []
    name_noun = (
        find_final_noun(head_words)
        or find_final_noun(split_words(name))
        or _find_unlisted_noun(name, product)
    )
    title_words = find_head_words(derive_short_name(product.name))
    segment_nouns = (find_final_noun(find_head_words(text)) for text in split_title(product.name))
    noun = (
        name_noun
        or find_final_noun(title_words)
        or next(filter(None, segment_nouns), None)
        or _find_described_noun(description_clauses)
    )
    category = _find_category(noun, title_words, product.name)
    head = split_words(name_noun)[-1] if name_noun else "".join(head_words[-1:])
    is_plural = bool(head) and grammar.is_plural_noun(head)
    if noun and not name_noun:
        is_plural = grammar.is_plural_noun(noun.split()[-1])
    spoken_name = _add_determiner(name, category) if name_noun else name
    return Subject(short_name, spoken_name, noun, is_plural, category)


def _find_unlisted_noun(name: str, product: ProductDetails) -> str | None:
    """Return the name's head if it is a common noun, as "Dream" of "Blue Dream" is not."""
    head = find_head_words(name)[-1]
    if not is_english(name) or not head.isalpha() or not grammar.can_be_noun(head):
        return None
    is_lower_case = head in name.split()
    is_described = re.search(
        rf"\b(?i:this|these|our|each) (\S+ ){{0,3}}{head}\b", product.description
    )
    is_tool = head.endswith(("er", "ers", "or")) and " " in name and grammar.is_common_word(head)
    # Invented names are short. Three words that end in a count noun describe the product.
    words = split_words(name)
    is_descriptive = len(words) > 2 and words[0] != "the" and grammar.is_count_noun(head)
    is_generic = head in LEXICON.generic_nouns
    return (
        head if is_lower_case or is_described or is_tool or is_descriptive or is_generic else None
    )


def _find_described_noun(clauses: Sequence[str]) -> str | None:
    """Return the noun of an opening such as "A light jacket for…" or a later "This jacket…"."""
    related_nouns = {noun for category in CATEGORIES.values() for noun in category.related_nouns}
    for index, clause in enumerate(clauses):
        words = find_head_words(clause)
        if words[0] in ("this", "these", "our"):
            nouns = [find_final_noun(words[:end_index]) for end_index in range(5, 1, -1)]
            noun = next(filter(None, nouns), None)
        # A lone first word, as in "Massage into the skin", is usually a verb.
        elif index == 0 and len(words) > 1 and not grammar.is_third_person_verb(words[0]):
            noun = words[-1] if words[-1] in related_nouns else find_final_noun(words)
        else:
            continue
        if noun:
            return noun
    return None


def _find_category(noun: str | None, title_words: list[str], full_name: str) -> Category:
    if noun in COLLECTIVE_NOUNS:
        noun = find_final_noun(title_words[:-1])
    noun_category = get_noun_category(noun) if noun else None
    if noun_category and noun_category.is_service:
        return noun_category
    audiences = {
        *title_words[:-1],
        *re.findall(r"\bfor (?:small |large )?(\w+)", full_name.lower()),
    }
    for category in CATEGORIES.values():
        if noun in category.related_nouns or category.title_keywords & set(split_words(full_name)):
            return category
        if audiences & category.audiences and not (noun_category and noun_category.has_motifs):
            return category
    return noun_category or DEFAULT_CATEGORY


def _add_determiner(name: str, category: Category) -> str:
    """Return a name that ends in a common noun with its determiner."""
    first_word, *other_words = name.split()
    if first_word.lower() in LEXICON.determiners or OWNER_PATTERN.match(name):
        return name
    if other_words and other_words[-1][0].isupper():
        # "The Nova Lamp" is one product, but "the Cordless Lamp" could be anyone's.
        is_generic = (
            grammar.is_adjective(first_word.lower()) or first_word.lower() in LEXICON.materials
        )
        determiner = "our" if is_generic else "the"
        return name if category.is_service else f"{determiner} {name}"
    is_common = grammar.is_common_word(first_word.lower()) or get_noun_category(first_word.lower())
    if is_common and first_word[1:].islower():
        first_word = first_word.lower()
    is_activity = category.is_service and name.lower().endswith(("ing", *LEXICON.activity_nouns))
    return " ".join(["our", first_word, *other_words]) + (" service" if is_activity else "")
