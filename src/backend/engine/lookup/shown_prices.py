"""Finds the prices that a page shows near the product's title."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

import regex
from price_parser import Price

from engine.lookup import price_labels
from engine.lookup.visible_text import VisibleText, describe_ancestry

# Distances are in characters of visible text. Text before the title counts triple.
MAX_TITLE_DISTANCE = 1500
PRECEDING_TEXT_WEIGHT = 3
# An amount amid more text than this is part of a sentence.
MAX_MARKED_LINE_LENGTH = 100
MAX_UNMARKED_LINE_LENGTH = 25
CONTEXT_LENGTH = MAX_MARKED_LINE_LENGTH + 1

_CURRENCY = (
    r"(?:\b[A-Z]{1,2}|\b(?:US|AU|CA|NZ) )?\p{Sc}|[元円]"
    r"|(?<!\p{L})(?:USD|EUR|GBP|AUD|CAD|NZD|CHF|SEK|NOK|DKK|PLN"
    r"|INR|JPY|AED|ZAR|Rs\.?|kr|zł|Kč)(?!\p{L})"
)
_AMOUNT = r"(?:\d{1,3}(?:[ .,']\d{3})+|\d{1,2}(?:,\d\d)+,\d{3}|\d{1,9})(?:[.,]\d{1,2})?(?!\d)"
# French shops write "48€99".
SPLIT_EURO_PATTERN = regex.compile(r"(\d)€(\d\d)")
PRICE_PATTERN = regex.compile(
    r"(?P<amount>(?:\d{1,3} )?\d{1,4}(?P<currency>€)\d\d)(?![\d.,])"
    rf"|(?P<currency>{_CURRENCY}) ?(?P<amount>{_AMOUNT})"
    rf"|(?<![\d.,])(?P<amount>{_AMOUNT}) ?(?![$£] ?\d)(?P<currency>{_CURRENCY})(?!\d)"
)
RANGE_END_PATTERN = regex.compile(rf"\+| ?(?:[-–]|to) ?(?:{PRICE_PATTERN.pattern})")


@dataclass(frozen=True)
class ShownPrice:
    amount: Decimal
    # The symbol or code, and the whole price, as the page writes them.
    currency: str
    text: str
    title_distance: int
    # The price before a reduction, and the price after one.
    is_former: bool
    is_reduced: bool
    # Struck through or labelled "was", as opposed to having only a class that suggests it.
    is_visibly_former: bool
    # The lowest of several, as in "From $5" or "$5 – $9".
    is_minimum: bool
    # Its element, or one just above, has "price" in a class or id.
    is_marked: bool
    # Its line has other words than price labels, so it may be a deposit, a fee or an instalment.
    has_unknown_label: bool
    # "month" for "$5/month".
    billing_period: str | None


def find_shown_prices(page: VisibleText, title_offsets: Sequence[int]) -> list[ShownPrice]:
    """Return the product's possible prices, nearest to the title first."""
    heading_match = price_labels.OTHER_PRODUCTS_HEADING_PATTERN.search(
        page.text, pos=max(title_offsets, default=0)
    )
    end_offset = heading_match.start() if heading_match else len(page.text)
    prices = []
    for match in PRICE_PATTERN.finditer(page.text, endpos=end_offset):
        distances = (
            max(match.start() - offset, (offset - match.start()) * PRECEDING_TEXT_WEIGHT)
            for offset in title_offsets
        )
        distance = min(distances, default=MAX_TITLE_DISTANCE)
        if distance < MAX_TITLE_DISTANCE and (price := _read_price(page, match, distance)):
            prices.append(price)
    return sorted(prices, key=lambda price: price.title_distance)


def _read_price(page: VisibleText, match: regex.Match[str], distance: int) -> ShownPrice | None:
    text_before = _read_text_before(page, match.start())
    text_after = page.text[match.end() : match.end() + CONTEXT_LENGTH].partition("\n")[0]
    period_match = price_labels.BILLING_PERIOD_PATTERN.match(text_after)
    markers = describe_ancestry(page.get_element(match.start("amount")))
    amount = _parse_amount(page, match)
    is_marked = any("price" in marker for marker in markers[:4])
    max_line_length = MAX_MARKED_LINE_LENGTH if is_marked else MAX_UNMARKED_LINE_LENGTH
    if (
        not amount
        or len(text_before + text_after) > max_line_length
        or price_labels.OTHER_AMOUNT_BEFORE_PATTERN.search(text_before)
        or (price_labels.OTHER_AMOUNT_AFTER_PATTERN.search(text_after) and not period_match)
        or any(map(price_labels.OTHER_AMOUNT_MARKER_PATTERN.search, markers[:3]))
        or any(map(price_labels.OTHER_PRODUCT_MARKER_PATTERN.search, markers))
    ):
        return None
    is_visibly_former = any(
        map(price_labels.STRUCK_THROUGH_MARKER_PATTERN.search, markers[:4])
    ) or bool(price_labels.FORMER_PRICE_LABEL_PATTERN.search(text_before))
    label_words = regex.findall(r"\p{L}+", PRICE_PATTERN.sub("", f"{text_before} {text_after}"))
    return ShownPrice(
        amount=amount,
        currency=match["currency"],
        text=regex.sub(r"(?<=\p{Sc}) (?=\d)", "", SPLIT_EURO_PATTERN.sub(r"\1,\2 €", match[0])),
        title_distance=distance,
        is_visibly_former=is_visibly_former,
        is_former=is_visibly_former
        or any(map(price_labels.FORMER_PRICE_MARKER_PATTERN.search, markers[:4])),
        is_reduced=any(
            map(price_labels.REDUCED_PRICE_PATTERN.search, [text_before[-15:], *markers[:3]])
        ),
        is_minimum=bool(
            price_labels.MINIMUM_LABEL_PATTERN.search(text_before)
            or RANGE_END_PATTERN.match(text_after)
        ),
        is_marked=is_marked,
        has_unknown_label=not all(
            map(price_labels.PRICE_LABEL_WORD_PATTERN.fullmatch, label_words)
        ),
        billing_period=period_match[1].lower() if period_match else None,
    )


def _read_text_before(page: VisibleText, offset: int) -> str:
    """Return the line up to `offset`, or else a one-word label on the line above."""
    earlier_text, _, line = page.text[max(0, offset - CONTEXT_LENGTH) : offset].rpartition("\n")
    previous_line = earlier_text.rpartition("\n")[2]
    label_patterns = (
        price_labels.OTHER_AMOUNT_BEFORE_PATTERN,
        price_labels.FORMER_PRICE_LABEL_PATTERN,
        price_labels.MINIMUM_LABEL_PATTERN,
    )
    is_label = any(pattern.fullmatch(previous_line) for pattern in label_patterns)
    return previous_line if is_label and not line else line


def _parse_amount(page: VisibleText, match: regex.Match[str]) -> Decimal | None:
    start_offset, end_offset = match.span("amount")
    is_split = page.get_element(start_offset) is not page.get_element(end_offset - 1)
    # A space between two elements, as in "$48" and "120 sold", is no thousands separator.
    if is_split and " " in match["amount"] and not regex.search(r"[.,]\d\d$", match["amount"]):
        return None
    return Price.fromstring(match["amount"].replace("'", "").replace("€", ",")).amount
