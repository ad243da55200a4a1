"""Chooses the product's description."""

from collections.abc import Sequence

from engine.lookup.structured_data.types import DeclaredProduct
from engine.lookup.truncation import truncate_at_sentence
from engine.script.text.cleaning import clean_lines
from engine.script.text.words import find_content_words, split_words

MAX_DESCRIPTION_LENGTH = 2000
# Bounds the time spent on cleaning a description.
MAX_MARKUP_LENGTH = 20 * MAX_DESCRIPTION_LENGTH


def choose_description(
    products: Sequence[DeclaredProduct], title: str, site_names: Sequence[str]
) -> str:
    """Return the longest description that is neither the title again nor the shop's slogan."""
    descriptions = []
    for product in products:
        description = "\n".join(clean_lines(product.description[:MAX_MARKUP_LENGTH]))
        words, title_words = find_content_words(description), find_content_words(title)
        repeats_title = len(words & title_words) > len(words - title_words)
        is_slogan = set(split_words(description)) & set(site_names) and not words & title_words
        if not repeats_title and not is_slogan:
            descriptions.append(description)
    return truncate_at_sentence(max(descriptions, key=len, default=""), MAX_DESCRIPTION_LENGTH)
