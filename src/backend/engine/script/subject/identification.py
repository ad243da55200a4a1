"""Works out what the product is from its name and the opening of its description."""

import re

from engine.script.data.phrases import UNKNOWN_CATEGORY
from engine.script.subject.categories import choose_category
from engine.script.subject.short_name import derive_short_name, split_title
from engine.script.subject.spoken_name import build_spoken_name, find_name_head_words
from engine.script.subject.types import Subject
from engine.script.text import grammar
from engine.script.text.cleaning import clean_text
from engine.script.text.forms import find_head_words
from engine.script.text.language import NON_LATIN_LETTER_PATTERN
from engine.script.text.nouns import find_final_noun
from engine.script.text.words import split_words
from engine.script.types import ProductDetails

# "Milk & Honey" is a brand, or else two products.
PAIR_PATTERN = re.compile(r"\S+ (?:&|and|\+) \S+")


def build_subject(product: ProductDetails, opening_clause: str) -> Subject:
    short_name = " ".join(product.short_name.split()) or derive_short_name(product.name)
    name_words = clean_text(short_name).strip(".!?").split()
    name = " ".join(word for word in name_words if not NON_LATIN_LETTER_PATTERN.search(word))
    head_words = find_name_head_words(name)
    if not head_words:
        return Subject(short_name, "our pick", None, False, UNKNOWN_CATEGORY)
    if PAIR_PATTERN.fullmatch(name):
        return Subject(short_name, name, None, False, UNKNOWN_CATEGORY)

    noun_phrases = _list_noun_phrases(name, product, opening_clause)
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
    return Subject(short_name, build_spoken_name(name, category.kind), noun, is_plural, category)


def _list_noun_phrases(name: str, product: ProductDetails, opening_clause: str) -> list[list[str]]:
    """Return the phrases that may say what the product is, each up to its head noun."""
    subtitles = split_title(product.name)[1:2]
    names = [name, derive_short_name(product.name)]
    # After a one-word name, the subtitle says what it is: "Nova | Desk Lamp".
    if " " not in name:
        names += subtitles
    definitions = [text for text in (*subtitles, opening_clause) if grammar.has_article(text)]
    return [*map(find_name_head_words, names), *map(find_head_words, definitions)]
