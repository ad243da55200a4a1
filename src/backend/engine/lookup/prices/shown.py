"""Finds the prices that a page shows near the product's title."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

import regex
from price_parser import Price

from engine.lookup.prices import labels
from engine.lookup.prices.context import AmountContext, read_context
from engine.lookup.visible_text import VisibleText

# Distances are in characters of visible text. Text before the title counts triple.
MAX_TITLE_DISTANCE = 1500
PRECEDING_TEXT_WEIGHT = 3

_CURRENCY = (
    r"(?:\b[A-Z]{1,2}|\b(?:US|AU|CA|NZ) )?\p{Sc}|[元円]"
    r"|(?<!\p{L})(?:USD|EUR|GBP|AUD|CAD|NZD|CHF|SEK|NOK|DKK|PLN"
    r"|INR|JPY|AED|ZAR|Rs\.?|kr|zł|Kč)(?!\p{L})"
)
_AMOUNT = r"(?:\d{1,3}(?:[ .,']\d{3})+|\d{1,2}(?:,\d\d)+,\d{3}|\d{1,9})(?:[.,]\d{1,2})?(?!\d)"
# French shops write "48€99".
SPLIT_EURO_PATTERN = regex.compile(r"(\d)€(\d\d)")
# "48€99", "A$48.99", "1 048,99 kr"
PRICE_PATTERN = regex.compile(
    r"(?P<amount>(?:\d{1,3} )?\d{1,4}(?P<currency>€)\d\d)(?![\d.,])"
    rf"|(?P<currency>{_CURRENCY}) ?(?P<amount>{_AMOUNT})"
    rf"|(?<![\d.,])(?P<amount>{_AMOUNT}) ?(?![$£] ?\d)(?P<currency>{_CURRENCY})(?!\d)"
)
# The space of "$ 48".
SYMBOL_SPACE_PATTERN = regex.compile(r"(?<=\p{Sc}) (?=\d)")
# The ",99" of "48,99".
CENTS_PATTERN = regex.compile(r"[.,]\d\d$")
# "preço"
LETTERS_PATTERN = regex.compile(r"\p{L}+")
# What follows "$5" in "$5+" and "$5 – $9".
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
    heading_match = labels.OTHER_PRODUCTS_HEADING_PATTERN.search(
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
    amount = _parse_amount(page, match)
    context = read_context(page, match)
    if not amount or context.is_in_sentence or context.is_other_amount:
        return None
    return ShownPrice(
        amount=amount,
        currency=match["currency"],
        text=SYMBOL_SPACE_PATTERN.sub("", SPLIT_EURO_PATTERN.sub(r"\1,\2 €", match[0])),
        title_distance=distance,
        is_former=context.is_former,
        is_reduced=context.is_reduced,
        is_visibly_former=context.is_visibly_former,
        is_minimum=_is_minimum(context),
        is_marked=context.is_marked,
        has_unknown_label=_has_unknown_label(context),
        billing_period=context.billing_period,
    )


def _is_minimum(context: AmountContext) -> bool:
    has_label = labels.MINIMUM_LABEL_PATTERN.search(context.text_before)
    return bool(has_label or RANGE_END_PATTERN.match(context.text_after))


def _has_unknown_label(context: AmountContext) -> bool:
    text = PRICE_PATTERN.sub("", f"{context.text_before} {context.text_after}")
    return not all(map(labels.PRICE_LABEL_WORD_PATTERN.fullmatch, LETTERS_PATTERN.findall(text)))


def _parse_amount(page: VisibleText, match: regex.Match[str]) -> Decimal | None:
    start_offset, end_offset = match.span("amount")
    is_split = page.get_element(start_offset) is not page.get_element(end_offset - 1)
    # A space between two elements, as in "$48" and "120 sold", is no thousands separator.
    if is_split and " " in match["amount"] and not CENTS_PATTERN.search(match["amount"]):
        return None
    return Price.fromstring(match["amount"].replace("'", "").replace("€", ",")).amount
