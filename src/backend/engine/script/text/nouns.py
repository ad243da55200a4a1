"""Finds the product nouns that the categories list."""

import re
from collections.abc import Sequence

from engine.script.data.phrases import CATEGORIES, Category

MAX_NOUN_WORD_COUNT = 3
# "socks", but not "dress", "cactus" or "90s".
PLURAL_ENDING_PATTERN = re.compile(r"[a-z][^\Wsiu\d]s$")
# The "es" of "brushes" and "boxes".
ES_ENDING_PATTERN = re.compile(r"(?<=[hsx])es$")

_CATEGORY_BY_NOUN = {noun: category for category in CATEGORIES.values() for noun in category.nouns}


def get_noun_category(noun: str) -> Category | None:
    """Return the category that lists `noun` or its singular."""
    forms = (noun, noun.removesuffix("s"), ES_ENDING_PATTERN.sub("", noun))
    return next((_CATEGORY_BY_NOUN[form] for form in forms if form in _CATEGORY_BY_NOUN), None)


def find_final_noun(words: Sequence[str]) -> str | None:
    """Return the longest product noun that ends `words`: "coffee table" is no kind of coffee."""
    for word_count in range(MAX_NOUN_WORD_COUNT, 0, -1):
        noun = " ".join(words[-word_count:]).lower()
        if get_noun_category(noun):
            return noun
    return None
