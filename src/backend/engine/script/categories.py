"""Finds the product's noun and category. A category needs evidence that nothing contradicts."""

import re
from collections.abc import Sequence

from engine.script.lexicon import LEXICON, PATTERNS
from engine.script.phrases import CATEGORIES, UNKNOWN_CATEGORY, Category
from engine.script.types import ProductDetails
from engine.script.words import split_words

MAX_NOUN_WORD_COUNT = 3
OTHER_GOODS_CATEGORY = CATEGORIES["other_goods"]

_CATEGORY_BY_NOUN = {noun: category for category in CATEGORIES.values() for noun in category.nouns}


def get_noun_category(noun: str) -> Category | None:
    """Return the category that lists `noun` or its singular."""
    forms = (noun, noun.removesuffix("s"), re.sub(r"(?<=[hsx])es$", "", noun))
    return next((_CATEGORY_BY_NOUN[form] for form in forms if form in _CATEGORY_BY_NOUN), None)


def find_final_noun(words: Sequence[str]) -> str | None:
    """Return the longest product noun that ends `words`: "coffee table" is no kind of coffee."""
    for word_count in range(MAX_NOUN_WORD_COUNT, 0, -1):
        noun = " ".join(words[-word_count:]).lower()
        if get_noun_category(noun):
            return noun
    return None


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
    modifier = "".join(noun_words[: -len(noun.split())][-1:])
    return _refine_goods_category(category, noun, modifier, product.name)


def _has_goods_evidence(product: ProductDetails) -> bool:
    # In "we polish the glass", the material may be the customer's.
    description = "" if "we" in split_words(product.description) else product.description
    text = "\n".join((product.name, description, *product.key_points))
    return bool(PATTERNS.goods_evidence.search(text) or LEXICON.materials & set(split_words(text)))


def _refine_goods_category(category: Category, noun: str, modifier: str, title: str) -> Category:
    """Return `category`, unless the word before `noun` or the `title` changes the noun's sense."""
    title_words = set(split_words(title))
    user_words = {modifier, *re.findall(r"\bfor (?:small |large )?(\w+)", title.lower())}
    for other_category in CATEGORIES.values():
        if other_category.title_keywords & title_words:
            return other_category
        is_other_audience = other_category is not category and not category.has_motifs
        if other_category.audiences & title_words and is_other_audience:
            # A "dog sweater" is for dogs, and a "dog mom sweater" is not.
            return other_category if other_category.audiences & user_words else OTHER_GOODS_CATEGORY
    is_ambiguous = {noun, noun.removesuffix("s")} & LEXICON.ambiguous_nouns
    if is_ambiguous and modifier and modifier not in LEXICON.materials | LEXICON.title_modifiers:
        return OTHER_GOODS_CATEGORY
    return category
