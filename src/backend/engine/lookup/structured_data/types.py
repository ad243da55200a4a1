"""The product that a page declares for search engines and link previews."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class DeclaredPrice:
    amount: Decimal
    currency_code: str
    # True for a lowest price that comes without a highest one.
    is_minimum: bool = False


@dataclass(frozen=True)
class DeclaredProduct:
    name: str = ""
    description: str = ""
    image_url: str = ""
    prices: tuple[DeclaredPrice, ...] = ()
