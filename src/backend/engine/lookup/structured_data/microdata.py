"""Reads the product in `itemprop` attributes."""

import re

from bs4 import BeautifulSoup, Tag

from engine.lookup.prices.labels import OTHER_PRODUCT_MARKER_PATTERN
from engine.lookup.structured_data.amounts import parse_prices
from engine.lookup.structured_data.main_product import PRODUCT_TYPE_PATTERN, choose_main_product
from engine.lookup.structured_data.types import DeclaredProduct
from engine.lookup.visible_text import describe_ancestry

MAX_MICRODATA_PRODUCT_COUNT = 30


def read_microdata(document: BeautifulSoup) -> DeclaredProduct:
    scopes = document.find_all(
        None, itemtype=PRODUCT_TYPE_PATTERN, limit=MAX_MICRODATA_PRODUCT_COUNT
    )
    products = [
        _read_microdata_product(scope)
        for scope in scopes
        if not any(map(OTHER_PRODUCT_MARKER_PATTERN.search, describe_ancestry(scope)))
    ]
    return choose_main_product(document, products)


def _read_microdata_product(product: Tag) -> DeclaredProduct:
    offer = _find_property(product, "offers") or product
    return DeclaredProduct(
        name=_read_property(product, "name"),
        description=_read_property(product, "description"),
        image_url=_read_property(product, "image"),
        prices=parse_prices(
            [_read_property(offer, name) for name in ("price", "lowPrice", "highPrice")],
            _read_property(offer, "priceCurrency"),
        ),
    )


def _find_property(scope: Tag, name: str) -> Tag | None:
    """Return the element with this `itemprop` that belongs to `scope` and not to a nested item."""
    elements = scope.find_all(None, itemprop=re.compile(rf"\b{name}\b", re.IGNORECASE))
    return next((item for item in elements if item.find_parent(None, itemtype=True) is scope), None)


def _read_property(scope: Tag, name: str) -> str:
    element = _find_property(scope, name)
    if element is None:
        return ""
    value = element.get("content") or element.get("src")
    if name == "image":
        return str(value or element.get("href") or "")
    # A description keeps its markup, which separates its paragraphs and list items.
    return str(value or (element if name == "description" else element.get_text(" "))).strip()
