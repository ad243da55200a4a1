"""A page's text in reading order, with the element that each character came from."""

import re
from bisect import bisect_right
from dataclasses import dataclass
from itertools import chain

from bs4 import BeautifulSoup, Tag

INLINE_TAGS = frozenset(
    "a abbr b bdi del em font i ins label mark s small span strike strong sub sup u".split()
)
IGNORED_TAGS = ("head", "noscript", "select", "svg", "nav")
MAX_TITLE_WORD_COUNT = 8
MAX_TITLE_MATCH_COUNT = 50
# Later mentions of the title outside a heading are in reviews and the like.
MAX_PLAIN_TITLE_MATCH_COUNT = 2

# style="display: none"
HIDDEN_STYLE_PATTERN = re.compile(r"display: ?none")
# The word breaks of "oldPrice", "old-price" and "old_price".
NAME_BREAK_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])|[-_]+")
# ".99", or "." alone.
DECIMAL_PART_PATTERN = re.compile(r"[.,](\d\d|$)")
# <sup>, <span class="price-fraction">
CENTS_MARKER_PATTERN = re.compile(r"^sup\b|fraction|cents|decimal")


@dataclass(frozen=True)
class VisibleText:
    # One line for each block of text.
    text: str
    # The start offset in `text` of each text node, and its parent element.
    offsets: tuple[int, ...]
    elements: tuple[Tag, ...]

    def get_element(self, offset: int) -> Tag:
        return self.elements[bisect_right(self.offsets, offset) - 1]

    def find_title_offsets(self, title: str) -> list[int]:
        """Return where the page shows `title`: in main headings if any do, else outside links."""
        pattern = r"\W+".join(re.findall(r"\w+", title)[:MAX_TITLE_WORD_COUNT])
        matches = re.finditer(pattern, self.text, re.IGNORECASE)
        offsets = [match.start() for match in matches][:MAX_TITLE_MATCH_COUNT]
        heading_offsets = [offset for offset in offsets if self._is_inside_tag(offset, "h1")]
        plain_offsets = [offset for offset in offsets if not self._is_inside_tag(offset, "a")]
        return heading_offsets or plain_offsets[:MAX_PLAIN_TITLE_MATCH_COUNT]

    def _is_inside_tag(self, offset: int, tag_name: str) -> bool:
        element = self.get_element(offset)
        return element.name == tag_name or element.find_parent(tag_name) is not None


def describe_element(element: Tag) -> str:
    """Return the tag name, classes, id and style as lower-case words: "span, old price"."""
    attributes = (element.get_attribute_list(name) for name in ("class", "id", "style"))
    names = ", ".join(chain([element.name], *attributes))
    return NAME_BREAK_PATTERN.sub(" ", names).lower()


def describe_ancestry(element: Tag) -> list[str]:
    """Describe `element` and its ancestors below the body, innermost first."""
    ancestry = (element, *element.parents)
    return [describe_element(item) for item in ancestry if item.name not in ("body", "html")]


def read_visible_text(document: BeautifulSoup) -> VisibleText:
    ignored_ids = {id(text) for tag in document.find_all(_is_ignored) for text in tag.strings}
    parts: list[str] = []
    offsets: list[int] = []
    elements: list[Tag] = []
    length = 0
    previous_block = None
    for node in document.strings:
        text = " ".join(node.split())
        if not text or node.parent is None or id(node) in ignored_ids:
            continue
        block = next(parent for parent in node.parents if parent.name not in INLINE_TAGS)
        is_same_line = block is previous_block
        parts.append(
            (_choose_separator(parts[-1], text, node.parent) if is_same_line else "\n") + text
        )
        offsets.append(length)
        elements.append(node.parent)
        length += len(parts[-1])
        previous_block = block
    return VisibleText("".join(parts), tuple(offsets), tuple(elements))


def _is_ignored(element: Tag) -> bool:
    is_hidden = element.has_attr("hidden") or HIDDEN_STYLE_PATTERN.search(str(element.get("style")))
    # Some pages hide the whole body until their scripts have run.
    return element.name in IGNORED_TAGS or (
        bool(is_hidden) and element.name not in ("html", "body")
    )


def _choose_separator(previous_text: str, text: str, element: Tag) -> str:
    """Rejoin an amount whose cents are in an element of their own."""
    if previous_text[-1].isdigit() and DECIMAL_PART_PATTERN.match(text):
        return ""
    if (
        len(text) == 2
        and text.isdecimal()
        and CENTS_MARKER_PATTERN.search(describe_element(element))
    ):
        return "." if previous_text[-1].isdigit() else ""
    return " "
