"""Tells the page's own product from the others that it declares."""

import re

from bs4 import BeautifulSoup

from engine.lookup.structured_data.types import DeclaredProduct
from engine.script.text.words import split_words

# "Product", "https://schema.org/ProductGroup"
PRODUCT_TYPE_PATTERN = re.compile(r"\b(Individual)?Product(Group|Model)?\b", re.IGNORECASE)


def choose_main_product(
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
