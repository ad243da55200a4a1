"""Rules for prices: $49.95, 27,50 €, US $10-20, 99¢."""

import re

from engine.speech.text.numbers import (
    NUMBER,
    read_cardinal,
    read_integer,
    read_number,
    split_number,
)
from engine.speech.text.vocabulary import VOCABULARY, WORD_END, create_rule, join_alternatives

_CURRENCY = join_alternatives(VOCABULARY.currencies)
_CURRENCY_CODE = join_alternatives(code for code in VOCABULARY.currencies if code.isalpha())
_DOLLAR_COUNTRY = r"(?:(?:USD?|AUD?|CAD?|NZD?|HK|SG) ?|[ACS])(?=\$)"
_AMOUNT = rf"(?:\d{{1,3}}(?: \d{{3}})+(?:,\d\d)?(?= ?{_CURRENCY})|{NUMBER})"
_SCALES = {"k": "thousand", "m": "million", "million": "million", "billion": "billion"}


def _read_amount(written: str, currency: str) -> str:
    unit, units, subunits = VOCABULARY.currencies[currency]
    integer_digits, fraction_digits = split_number(written)
    if len(fraction_digits) == 3 and integer_digits != "0":
        # No listed currency has three decimals, so the dot in 1.299 € separates thousands.
        integer_digits, fraction_digits = integer_digits + fraction_digits, ""
    if len(fraction_digits) > 2:
        return f"{read_number(written)} {units}"

    whole_words = f"{read_integer(integer_digits)} {unit if integer_digits == '1' else units}"
    subunit_count = int(fraction_digits.ljust(2, "0"))
    if subunit_count == 0:
        return whole_words
    if integer_digits == "0":
        return f"{read_cardinal(subunit_count)} {subunits}"
    if subunit_count < 10:
        return f"{whole_words} oh {read_cardinal(subunit_count)}"
    return f"{whole_words} {read_cardinal(subunit_count)}"


def _read_price(match: re.Match[str]) -> str:
    price_words = _read_amount(match["amount"], match["currency"])
    if re.search(r"(?i)\ban? $", match.string[: match.start()]):
        # "A $20 gift card" is "a twenty dollar gift card".
        unit, units, _ = VOCABULARY.currencies[match["currency"]]
        price_words = price_words.replace(units, unit)
    if not match["low"]:
        return price_words
    if match["low"].isdigit():
        return f"{read_integer(match['low'])} to {price_words}"
    return f"{_read_amount(match['low'], match['currency'])} to {price_words}"


def _read_scaled_price(match: re.Match[str]) -> str:
    _, units, _ = VOCABULARY.currencies[match["currency"]]
    return f"{read_number(match['amount'])} {_SCALES[match['scale'].strip().lower()]} {units}"


PRICE_RULES = (
    create_rule(
        rf"(?P<currency>{_CURRENCY})(?P<amount>{NUMBER})(?P<scale>[kKmM]| [mb]illion){WORD_END}",
        _read_scaled_price,
    ),
    create_rule(
        rf"(?:{_DOLLAR_COUNTRY})?(?P<currency>{_CURRENCY}) ?"
        rf"(?:(?P<low>{NUMBER})(?: ?- ?(?:{_DOLLAR_COUNTRY})?{_CURRENCY} ?|-))?"
        rf"(?P<amount>{NUMBER})(?: ?{_CURRENCY_CODE}{WORD_END})?",
        _read_price,
    ),
    create_rule(
        rf"(?:(?P<low>{NUMBER})(?: ?{_CURRENCY} ?- ?|-))?"
        rf"(?P<amount>{_AMOUNT})(?:,-)? ?(?P<currency>{_CURRENCY}){WORD_END}",
        _read_price,
    ),
    create_rule(rf"(\d\d?)p{WORD_END}", lambda match: f"{read_integer(match[1])} pence"),
)
