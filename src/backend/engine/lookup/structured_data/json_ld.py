"""Reads the product in JSON-LD scripts."""

import json
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import replace
from typing import Any

from bs4 import BeautifulSoup

from engine.lookup.structured_data.amounts import parse_prices
from engine.lookup.structured_data.main_product import PRODUCT_TYPE_PATTERN, choose_main_product
from engine.lookup.structured_data.types import DeclaredPrice, DeclaredProduct

# "https://schema.org/ListPrice"
FORMER_PRICE_TYPE_PATTERN = re.compile("List|Strikethrough|MSRP")


def read_json_ld(document: BeautifulSoup) -> DeclaredProduct:
    products = [
        _read_json_ld_product(node)
        for node in _iterate_json_ld_nodes(document)
        if PRODUCT_TYPE_PATTERN.search(str(node.get("@type")))
    ]
    return choose_main_product(document, products)


def _iterate_json_ld_nodes(document: BeautifulSoup) -> Iterator[dict[str, Any]]:
    for script in document.find_all("script", type=re.compile(r"ld\+json", re.IGNORECASE)):
        # Shop themes often emit one broken block among valid ones.
        with suppress(ValueError, RecursionError):
            for root in _list_objects(json.loads(script.string or "", strict=False)):
                for node in [root, *_list_objects(root.get("@graph"))]:
                    yield node
                    yield from _list_objects(node.get("mainEntity"))


def _read_json_ld_product(node: dict[str, Any]) -> DeclaredProduct:
    variants = [node, *_list_objects(node.get("hasVariant"))]
    offers = [offer for variant in variants for offer in _list_objects(variant.get("offers"))]
    return DeclaredProduct(
        name=_get_text(node.get("name")),
        description=_get_text(node.get("description")),
        image_url=_get_text([variant.get("image") for variant in variants]),
        prices=tuple(price for offer in offers for price in _read_offer_prices(offer)),
    )


def _read_offer_prices(offer: dict[str, Any]) -> tuple[DeclaredPrice, ...]:
    specifications = [
        specification
        for specification in _list_objects(offer.get("priceSpecification"))
        if not FORMER_PRICE_TYPE_PATTERN.search(str(specification.get("priceType")))
        and "referenceQuantity" not in specification
    ]
    for source in (offer, *specifications):
        keys = ("price",) if source.get("price") else ("lowPrice", "highPrice")
        currency_code = _get_text([source.get("priceCurrency"), offer.get("priceCurrency")])
        if prices := parse_prices([_get_text(source.get(key)) for key in keys], currency_code):
            is_minimum = "lowPrice" in keys and not source.get("highPrice")
            return tuple(replace(price, is_minimum=is_minimum) for price in prices)
    nested_offers = _list_objects(offer.get("offers"))
    return tuple(price for item in nested_offers for price in _read_offer_prices(item))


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
