"""Chooses the product's category. A category needs evidence that nothing contradicts."""

import re
from collections.abc import Sequence

from engine.script.data.lexicon import LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.data.phrases import CATEGORIES, OTHER_GOODS_CATEGORY, UNKNOWN_CATEGORY, Category
from engine.script.text.nouns import find_final_noun, get_noun_category
from engine.script.text.words import get_word, split_words
from engine.script.types import ProductDetails

# Modifiers that keep the sense of a noun, as in "silver ring".
NEUTRAL_MODIFIERS = LEXICON.materials | LEXICON.colors | LEXICON.title_modifiers
# The "dogs" of "harness for small dogs".
AUDIENCE_PATTERN = re.compile(r"\bfor (?:small |large )?(\w+)")


def choose_category(noun_words: Sequence[str], product: ProductDetails) -> Category:
    """Return the category of the head noun that ends `noun_words`, or a more general one."""
    noun = find_final_noun(noun_words) or ""
    category = get_noun_category(noun)
    if category and category.kind == "service":
        return UNKNOWN_CATEGORY if _has_goods_evidence(product) else category
    texts = (product.name, product.description, *product.key_points, product.price_text or "")
    if any(map(PATTERNS.service_evidence.search, texts)):
        return UNKNOWN_CATEGORY
    if category is None:
        is_goods = _has_goods_evidence(product) and not noun_words[-1].endswith("ing")
        return OTHER_GOODS_CATEGORY if is_goods else UNKNOWN_CATEGORY
    modifier = get_word(noun_words, -len(noun.split()) - 1)
    return _refine_goods_category(category, noun, modifier, product.name)


def _has_goods_evidence(product: ProductDetails) -> bool:
    # In "we polish the glass", the material may be the customer's.
    description = "" if "we" in split_words(product.description) else product.description
    text = "\n".join((product.name, description, *product.key_points))
    return bool(PATTERNS.goods_evidence.search(text) or LEXICON.materials & set(split_words(text)))


def _refine_goods_category(category: Category, noun: str, modifier: str, title: str) -> Category:
    """Return `category`, unless the word before `noun` or the `title` changes the noun's sense."""
    title_words = set(split_words(title))
    audience_words = {modifier, *AUDIENCE_PATTERN.findall(title.lower())}
    for other_category in CATEGORIES.values():
        if other_category.title_keywords & title_words:
            return other_category
        is_other_audience = other_category is not category and not category.has_motifs
        if other_category.audiences & title_words and is_other_audience:
            # A "dog sweater" is for dogs, and a "dog mom sweater" is not.
            is_for_audience = other_category.audiences & audience_words
            return other_category if is_for_audience else OTHER_GOODS_CATEGORY
    is_ambiguous = {noun, noun.removesuffix("s")} & LEXICON.ambiguous_nouns
    if is_ambiguous and modifier and modifier not in NEUTRAL_MODIFIERS:
        return OTHER_GOODS_CATEGORY
    return category
