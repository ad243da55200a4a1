"""Parses the amounts of structured data."""

import re
from decimal import Decimal

from babel.numbers import get_currency_precision
from price_parser import Price

from engine.lookup.structured_data.types import DeclaredPrice

# "48.00"
PLAIN_AMOUNT_PATTERN = re.compile(r"\d{1,12}(\.\d+)?")
# "19.990"
THREE_DECIMALS_PATTERN = re.compile(r"\d{1,3}\.\d{3}")


def parse_prices(amount_texts: list[str], currency_code: str) -> tuple[DeclaredPrice, ...]:
    currency_code = currency_code.upper()
    amounts = (_parse_amount(text, currency_code) for text in amount_texts)
    return tuple(DeclaredPrice(amount, currency_code) for amount in amounts if amount)


def _parse_amount(text: str, currency_code: str) -> Decimal | None:
    if THREE_DECIMALS_PATTERN.fullmatch(text):
        # "19.990" is 19,990 pesos or 19.99 dinars, and ambiguous in a currency with cents.
        amount_by_precision = {0: Decimal(text) * 1000, 3: Decimal(text)}
        return amount_by_precision.get(get_currency_precision(currency_code))
    return Decimal(text) if PLAIN_AMOUNT_PATTERN.fullmatch(text) else Price.fromstring(text).amount
