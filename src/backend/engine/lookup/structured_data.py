"""Reads the product that a page declares in JSON-LD, microdata and Open Graph tags."""

import json
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, replace
from decimal import Decimal
from typing import Any

from babel.numbers import get_currency_precision
from bs4 import BeautifulSoup, Tag
from price_parser import Price

from engine.lookup.price_labels import OTHER_PRODUCT_MARKER_PATTERN
from engine.lookup.visible_text import describe_ancestry
from engine.script.text.words import split_words

PRODUCT_TYPE_PATTERN = re.compile(r"\b(Individual)?Product(Group|Model)?\b", re.IGNORECASE)
PLAIN_AMOUNT_PATTERN = re.compile(r"\d{1,12}(\.\d+)?")
THREE_DECIMALS_PATTERN = re.compile(r"\d{1,3}\.\d{3}")
MAX_MICRODATA_PRODUCT_COUNT = 30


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


def read_meta_tags(document: BeautifulSoup) -> dict[str, str]:
    """Return the first content of each meta tag, by lower-case property or name."""
    return {
        str(tag.get("property") or tag.get("name")).strip().lower(): str(tag["content"]).strip()
        for tag in reversed(document.find_all("meta", content=re.compile(r"\S")))
    }


def read_open_graph(meta_tags: dict[str, str]) -> DeclaredProduct:
    def get_content(*names: str) -> str:
        return next((meta_tags[name] for name in names if name in meta_tags), "")

    prefixes = ("product:sale_price", "product:price", "og:price")
    return DeclaredProduct(
        name=get_content("og:title", "twitter:title"),
        description=get_content("og:description", "description", "twitter:description"),
        image_url=get_content("og:image:secure_url", "og:image", "twitter:image"),
        prices=_parse_prices(
            [get_content(*(f"{prefix}:amount" for prefix in prefixes))],
            get_content(*(f"{prefix}:currency" for prefix in prefixes)),
        ),
    )


def read_json_ld(document: BeautifulSoup) -> DeclaredProduct:
    products = [
        _read_json_ld_product(node)
        for node in _iterate_json_ld_nodes(document)
        if PRODUCT_TYPE_PATTERN.search(str(node.get("@type")))
    ]
    return _choose_main_product(document, products)


def read_microdata(document: BeautifulSoup) -> DeclaredProduct:
    scopes = document.find_all(
        None, itemtype=PRODUCT_TYPE_PATTERN, limit=MAX_MICRODATA_PRODUCT_COUNT
    )
    products = [
        _read_microdata_product(scope)
        for scope in scopes
        if not any(map(OTHER_PRODUCT_MARKER_PATTERN.search, describe_ancestry(scope)))
    ]
    return _choose_main_product(document, products)


def _choose_main_product(
    document: BeautifulSoup, products: list[DeclaredProduct]
) -> DeclaredProduct:
    """Return the product whose name agrees best with the page's title and main headings."""
    title_words = set(
        split_words(" ".join(tag.get_text(" ") for tag in document.find_all(["title", "h1"])))
    )

    def compute_match_score(product: DeclaredProduct) -> int:
        words = set(split_words(product.name))
        return len(words & title_words) - len(words - title_words)

    named_products = [product for product in products if product.name]
    return max(named_products or products, key=compute_match_score, default=DeclaredProduct())


def _read_json_ld_product(node: dict[str, Any]) -> DeclaredProduct:
    variants = [node, *_list_objects(node.get("hasVariant"))]
    offers = [offer for variant in variants for offer in _list_objects(variant.get("offers"))]
    return DeclaredProduct(
        name=_get_text(node.get("name")),
        description=_get_text(node.get("description")),
        image_url=_get_text([variant.get("image") for variant in variants]),
        prices=tuple(price for offer in offers for price in _read_offer_prices(offer)),
    )


def _read_microdata_product(product: Tag) -> DeclaredProduct:
    offer = _find_property(product, "offers") or product
    return DeclaredProduct(
        name=_read_property(product, "name"),
        description=_read_property(product, "description"),
        image_url=_read_property(product, "image"),
        prices=_parse_prices(
            [_read_property(offer, name) for name in ("price", "lowPrice", "highPrice")],
            _read_property(offer, "priceCurrency"),
        ),
    )


def _iterate_json_ld_nodes(document: BeautifulSoup) -> Iterator[dict[str, Any]]:
    for script in document.find_all("script", type=re.compile(r"ld\+json", re.IGNORECASE)):
        # Shop themes often emit one broken block among valid ones.
        with suppress(ValueError, RecursionError):
            for root in _list_objects(json.loads(script.string or "", strict=False)):
                for node in [root, *_list_objects(root.get("@graph"))]:
                    yield node
                    yield from _list_objects(node.get("mainEntity"))


def _read_offer_prices(offer: dict[str, Any]) -> tuple[DeclaredPrice, ...]:
    specifications = [
        specification
        for specification in _list_objects(offer.get("priceSpecification"))
        if not re.search("List|Strikethrough|MSRP", str(specification.get("priceType")))
        and "referenceQuantity" not in specification
    ]
    for source in (offer, *specifications):
        keys = ("price",) if source.get("price") else ("lowPrice", "highPrice")
        currency_code = _get_text([source.get("priceCurrency"), offer.get("priceCurrency")])
        if prices := _parse_prices([_get_text(source.get(key)) for key in keys], currency_code):
            is_minimum = "lowPrice" in keys and not source.get("highPrice")
            return tuple(replace(price, is_minimum=is_minimum) for price in prices)
    nested_offers = _list_objects(offer.get("offers"))
    return tuple(price for item in nested_offers for price in _read_offer_prices(item))


def _parse_prices(amount_texts: list[str], currency_code: str) -> tuple[DeclaredPrice, ...]:
    currency_code = currency_code.upper()
    amounts = (_parse_amount(text, currency_code) for text in amount_texts)
    return tuple(DeclaredPrice(amount, currency_code) for amount in amounts if amount)


def _parse_amount(text: str, currency_code: str) -> Decimal | None:
    if THREE_DECIMALS_PATTERN.fullmatch(text):
        # "19.990" is 19,990 pesos or 19.99 dinars, and ambiguous in a currency with cents.
        amount_by_precision = {0: Decimal(text) * 1000, 3: Decimal(text)}
        return amount_by_precision.get(get_currency_precision(currency_code))
    return Decimal(text) if PLAIN_AMOUNT_PATTERN.fullmatch(text) else Price.fromstring(text).amount


def _list_objects(value: Any) -> list[dict[str, Any]]:
    values = value if isinstance(value, list) else [value]
    return [item for item in values if isinstance(item, dict)]


def _get_text(value: Any) -> str:
    """Return the first text of a JSON-LD value, which may be a list or an object."""
    if isinstance(value, dict):
        value = [
            item for key, item in value.items() if key.lower() in ("url", "contenturl", "@value")
        ]
    if isinstance(value, list):
        return next(filter(None, map(_get_text, value)), "")
    return "" if value is None else str(value).strip()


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
