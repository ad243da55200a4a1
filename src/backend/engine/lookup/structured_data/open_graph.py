"""Reads the product in Open Graph and Twitter meta tags."""

import re

from bs4 import BeautifulSoup

from engine.lookup.structured_data.amounts import parse_prices
from engine.lookup.structured_data.types import DeclaredProduct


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
        prices=parse_prices(
            [get_content(*(f"{prefix}:amount" for prefix in prefixes))],
            get_content(*(f"{prefix}:currency" for prefix in prefixes)),
        ),
    )
