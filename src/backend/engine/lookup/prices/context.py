"""The text and the elements around an amount on a page."""

from dataclasses import dataclass

import regex

from engine.lookup.prices import labels
from engine.lookup.visible_text import VisibleText, describe_ancestry

# An amount amid more text than this is part of a sentence.
MAX_MARKED_LINE_LENGTH = 100
MAX_UNMARKED_LINE_LENGTH = 25
CONTEXT_LENGTH = MAX_MARKED_LINE_LENGTH + 1
# A word such as "now" counts only this close before the amount.
REDUCED_LABEL_LENGTH = 15


@dataclass(frozen=True)
class AmountContext:
    text_before: str
    text_after: str
    # `describe_element` of the amount's element and of each ancestor, innermost first.
    markers: list[str]

    @property
    def is_marked(self) -> bool:
        return self._has_marker(labels.PRICE_MARKER_PATTERN, depth=4)

    @property
    def is_in_sentence(self) -> bool:
        max_line_length = MAX_MARKED_LINE_LENGTH if self.is_marked else MAX_UNMARKED_LINE_LENGTH
        return len(self.text_before + self.text_after) > max_line_length

    @property
    def is_other_amount(self) -> bool:
        """True for a saving, a fee, a unit price or the price of another product."""
        has_other_suffix = labels.OTHER_AMOUNT_AFTER_PATTERN.search(self.text_after)
        return bool(
            labels.OTHER_AMOUNT_BEFORE_PATTERN.search(self.text_before)
            or (has_other_suffix and not self.billing_period)
            or self._has_marker(labels.OTHER_AMOUNT_MARKER_PATTERN, depth=3)
            or self._has_marker(labels.OTHER_PRODUCT_MARKER_PATTERN)
        )

    @property
    def is_visibly_former(self) -> bool:
        is_struck_through = self._has_marker(labels.STRUCK_THROUGH_MARKER_PATTERN, depth=4)
        return is_struck_through or bool(labels.FORMER_PRICE_LABEL_PATTERN.search(self.text_before))

    @property
    def is_former(self) -> bool:
        has_former_class = self._has_marker(labels.FORMER_PRICE_MARKER_PATTERN, depth=4)
        return has_former_class or self.is_visibly_former

    @property
    def is_reduced(self) -> bool:
        has_label = labels.REDUCED_PRICE_PATTERN.search(self.text_before[-REDUCED_LABEL_LENGTH:])
        return bool(has_label) or self._has_marker(labels.REDUCED_PRICE_PATTERN, depth=3)

    @property
    def billing_period(self) -> str | None:
        period_match = labels.BILLING_PERIOD_PATTERN.match(self.text_after)
        return period_match[1].lower() if period_match else None

    def _has_marker(self, pattern: regex.Pattern[str], depth: int | None = None) -> bool:
        """Search the innermost `depth` elements, or all of them."""
        return any(map(pattern.search, self.markers[:depth]))


def read_context(page: VisibleText, price_match: regex.Match[str]) -> AmountContext:
    following_text = page.text[price_match.end() : price_match.end() + CONTEXT_LENGTH]
    return AmountContext(
        text_before=_read_text_before(page, price_match.start()),
        text_after=following_text.partition("\n")[0],
        markers=describe_ancestry(page.get_element(price_match.start("amount"))),
    )


def _read_text_before(page: VisibleText, offset: int) -> str:
    """Return the line up to `offset`, or else a one-word label on the line above."""
    earlier_text, _, line = page.text[max(0, offset - CONTEXT_LENGTH) : offset].rpartition("\n")
    previous_line = earlier_text.rpartition("\n")[2]
    label_patterns = (
        labels.OTHER_AMOUNT_BEFORE_PATTERN,
        labels.FORMER_PRICE_LABEL_PATTERN,
        labels.MINIMUM_LABEL_PATTERN,
    )
    is_label = any(pattern.fullmatch(previous_line) for pattern in label_patterns)
    return previous_line if is_label and not line else line
