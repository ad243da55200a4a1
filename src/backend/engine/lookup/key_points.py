"""Suggests key points from a page's feature lists and description."""

import re
from collections.abc import Iterator
from itertools import islice

from bs4 import BeautifulSoup, Tag

from engine.lookup.visible_text import describe_element
from engine.script.data.patterns import PATTERNS
from engine.script.text.cleaning import split_sentences
from engine.script.text.words import compile_phrase_pattern

MAX_LIST_COUNT = 1000
MAX_ANCESTOR_COUNT = 4
MAX_KEY_POINT_COUNT = 5
MIN_KEY_POINT_LENGTH = 6
MAX_KEY_POINT_LENGTH = 80

# <div id="feature-bullets">
FEATURE_MARKER_PATTERN = re.compile(
    r"\b(bullets?|features|descriptions?|highlights?|benefits?|product details?|rte)\b"
)
# <ul class="footer-menu">
OTHER_LIST_MARKER_PATTERN = re.compile(
    r"\b(nav|menu|footer|breadcrumbs?|reviews?|related|shipping|delivery|cookies?|swatch\w*|faq)\b"
)
# A long bullet often opens with its own summary: "【Quiet motor】…" or "QUIET MOTOR: …".
SUMMARY_PATTERN = re.compile(r"\W*([^【】:\[\]]{8,60}?)(?:[】\]:]| [-–—] ).{50}")


def suggest_key_points(document: BeautifulSoup, name: str, description: str) -> tuple[str, ...]:
    # A line of the description without final punctuation is usually a heading.
    sentences = [text for text in split_sentences(description) if text.endswith((".", "!"))]
    candidates = [*_iterate_list_items(document), *sentences]
    key_points = {
        text.casefold().rstrip(".!;, "): text.rstrip(".!;, ")
        for text in candidates
        if _is_key_point(text) and not compile_phrase_pattern(text.rstrip(".")).search(name)
    }
    return tuple(key_points.values())[:MAX_KEY_POINT_COUNT]


def _iterate_list_items(document: BeautifulSoup) -> Iterator[str]:
    for list_element in filter(_is_feature_list, document.find_all("ul", limit=MAX_LIST_COUNT)):
        for item in list_element.find_all("li", recursive=False):
            if not item.find(["a", "button", "input", "ul"]):
                text = _read_list_item(item)
                summary_match = SUMMARY_PATTERN.match(text)
                yield from split_sentences(summary_match[1] if summary_match else text)[:1]


def _is_feature_list(list_element: Tag) -> bool:
    elements = [list_element, *islice(list_element.parents, MAX_ANCESTOR_COUNT)]
    markers = " ".join(describe_element(item) for item in elements if item.name != "body")
    if OTHER_LIST_MARKER_PATTERN.search(markers):
        return False
    is_beside_title = list_element.find_previous_sibling("h1") is not None
    return is_beside_title or bool(FEATURE_MARKER_PATTERN.search(markers))


def _read_list_item(item: Tag) -> str:
    """Return the item's text, with a colon between a label and a value in separate elements."""
    texts = [" ".join(text.split()) for text in item.stripped_strings]
    is_label_and_value = len(texts) == len(item.find_all(True, recursive=False)) == 2
    return f"{texts[0].rstrip(' :')}: {texts[1]}" if is_label_and_value else " ".join(texts)


def _is_key_point(text: str) -> bool:
    patterns = (
        PATTERNS.boilerplate,
        PATTERNS.shop_policy,
        PATTERNS.instruction,
        PATTERNS.dependent,
        PATTERNS.plural_pronoun,
        PATTERNS.caveat,
        PATTERNS.chat,
    )
    return (
        MIN_KEY_POINT_LENGTH <= len(text) <= MAX_KEY_POINT_LENGTH
        and not text.endswith((":", "?", "...", "…"))
        and not any(pattern.search(text) for pattern in patterns)
    )
