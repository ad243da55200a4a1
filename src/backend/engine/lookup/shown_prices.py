"""Finds the prices that a page shows near the product's title."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

import regex
from price_parser import Price

from engine.lookup.visible_text import VisibleText, describe_element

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
PRICE_PATTERN = regex.compile(
    rf"(?P<currency>{_CURRENCY}) ?(?P<amount>{_AMOUNT})"
    rf"|(?<![\d.,])(?P<amount>{_AMOUNT}) ?(?![$£] ?\d)(?P<currency>{_CURRENCY})(?!\d)"
)
RANGE_END_PATTERN = regex.compile(rf"\+| ?(?:[-–]|to) ?(?:{PRICE_PATTERN.pattern})")
# Savings, thresholds, delivery fees, instalments, unit prices and prices before tax.
OTHER_AMOUNT_BEFORE_PATTERN = regex.compile(
    r"(?i)(\b(over|under|above|save|savings?|spend|shipping|delivery|postage|of|worth|as low as"
    r"|approx\w*|unit price|ex\w*\.? (vat|tax))|\d ?x( de)?|\+)\W*$"
)
OTHER_AMOUNT_AFTER_PATTERN = regex.compile(
    r"(?i)^\W?(/|\W?(off|per|a month|shipping|delivery|coupon|gift card|ex\w*\.? (vat|tax))\b)"
)
OTHER_AMOUNT_MARKER_PATTERN = regex.compile(
    r"\b(unit price|price tax|saving|savings|shipping|install?ments?|coupon)\b"
)
OTHER_PRODUCT_MARKER_PATTERN = regex.compile(
    r"^(a|footer)\b"
    r"|\b(related|recommend\w*|up ?sells?|cross ?sells?|carousel|sponsored|mini ?cart)\b"
)
FORMER_PRICE_LABEL_PATTERN = regex.compile(
    r"(?i)\b(was|rrp|msrp|uvp|(list|original|retail)( price)?|compare at)\W*$"
)
FORMER_PRICE_MARKER_PATTERN = regex.compile(r"\b(old|was|compare|rrp|msrp|(list|original) price)\b")
STRUCK_THROUGH_MARKER_PATTERN = regex.compile(r"^(del|s)\b|\b(strike|line through)")
REDUCED_PRICE_PATTERN = regex.compile(r"(?i)^ins\b|\b(sale|special|now|new|current|final)\b")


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
    is_struck_through: bool
    # The lowest of several, as in "From $5" or "$5 – $9".
    is_minimum: bool
    # Its element, or one just above, has "price" in a class or id.
    is_marked: bool


def find_shown_prices(page: VisibleText, title_offsets: Sequence[int]) -> list[ShownPrice]:
    """Return the product's possible prices, nearest to the title first."""
    prices = []
    for match in PRICE_PATTERN.finditer(page.text):
        distances = (
            max(match.start() - offset, (offset - match.start()) * PRECEDING_TEXT_WEIGHT)
            for offset in title_offsets
        )
        distance = min(distances, default=MAX_TITLE_DISTANCE)
        if distance < MAX_TITLE_DISTANCE and (price := _read_price(page, match, distance)):
            prices.append(price)
    return sorted(prices, key=lambda price: price.title_distance)


def _read_price(page: VisibleText, match: regex.Match[str], distance: int) -> ShownPrice | None:
    text_before = page.text[max(0, match.start() - CONTEXT_LENGTH) : match.start()].rpartition(
        "\n"
    )[2]
    text_after = page.text[match.end() : match.end() + CONTEXT_LENGTH].partition("\n")[0]
    element = page.get_element(match.start("amount"))
    markers = [
        describe_element(item)
        for item in (element, *element.parents)
        if item.name not in ("body", "html")
    ]
    amount = Price.fromstring(match["amount"].replace("'", "")).amount
    is_marked = any("price" in marker for marker in markers[:4])
    max_line_length = MAX_MARKED_LINE_LENGTH if is_marked else MAX_UNMARKED_LINE_LENGTH
    if (
        not amount
        or len(text_before + text_after) > max_line_length
        or OTHER_AMOUNT_BEFORE_PATTERN.search(text_before)
        or OTHER_AMOUNT_AFTER_PATTERN.search(text_after)
        or any(map(OTHER_AMOUNT_MARKER_PATTERN.search, markers[:3]))
        or any(map(OTHER_PRODUCT_MARKER_PATTERN.search, markers))
    ):
        return None
    is_struck_through = any(map(STRUCK_THROUGH_MARKER_PATTERN.search, markers[:4]))
    return ShownPrice(
        amount=amount,
        currency=match["currency"],
        text=regex.sub(r"(?<=\p{Sc}) (?=\d)", "", match[0]),
        title_distance=distance,
        is_struck_through=is_struck_through,
        is_former=is_struck_through
        or bool(FORMER_PRICE_LABEL_PATTERN.search(text_before))
        or any(map(FORMER_PRICE_MARKER_PATTERN.search, markers[:4])),
        is_reduced=any(map(REDUCED_PRICE_PATTERN.search, [text_before[-15:], *markers[:3]])),
        is_minimum=bool(
            regex.search(r"(?i)\b(from|starting at)\W*$", text_before)
            or RANGE_END_PATTERN.match(text_after)
        ),
        is_marked=is_marked,
    )
