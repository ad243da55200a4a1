"""Reads a product from a downloaded page. Makes no request."""

import re
from urllib.parse import urlsplit, urlunsplit

from bs4 import BeautifulSoup, UnicodeDammit

from engine.lookup.descriptions import choose_description
from engine.lookup.errors import build_lookup_error
from engine.lookup.fetching import FetchedPage
from engine.lookup.images import choose_image_url
from engine.lookup.key_points import suggest_key_points
from engine.lookup.links import MAX_URL_LENGTH
from engine.lookup.prices.selection import choose_price_text
from engine.lookup.prices.shown import find_shown_prices
from engine.lookup.structured_data.json_ld import read_json_ld
from engine.lookup.structured_data.microdata import read_microdata
from engine.lookup.structured_data.open_graph import read_meta_tags, read_open_graph
from engine.lookup.titles import choose_title, list_site_names
from engine.lookup.truncation import truncate_at_word
from engine.lookup.types import ProductPage
from engine.lookup.visible_text import read_visible_text

MAX_NAME_LENGTH = 120
# Bounds the parser's time and memory, which depend on tags more than on bytes.
MAX_TAG_COUNT = 80_000


def parse_product_page(page: FetchedPage) -> ProductPage:
    """Raise EngineError with code `lookup_failed` when the page shows no product."""
    if page.body.count(b"<") > MAX_TAG_COUNT:
        raise build_lookup_error(f"The page has more than {MAX_TAG_COUNT} tags.")
    charsets = [page.charset] if page.charset else []
    markup = UnicodeDammit(page.body, user_encodings=charsets, is_html=True).unicode_markup
    document = BeautifulSoup(markup or "", "lxml")
    meta_tags = read_meta_tags(document)
    products = (read_json_ld(document), read_microdata(document), read_open_graph(meta_tags))
    json_ld, microdata, open_graph = products

    site_names = list_site_names(page.url, meta_tags.get("og:site_name", ""))
    product_name = json_ld.name or microdata.name
    # A single-product shop may share its name with the product.
    title = choose_title(document, product_name, open_graph.name, site_names) or product_name
    if not re.search(r"\w", title):
        raise build_lookup_error("The page has no product title.")

    visible_text = read_visible_text(document)
    shown_prices = find_shown_prices(visible_text, visible_text.find_title_offsets(title))
    price_text = choose_price_text(products, shown_prices)
    description = choose_description(products, title, site_names)
    image_url = choose_image_url(document, products, title, page.url)
    if not (product_name or open_graph.name or price_text or description or image_url):
        raise build_lookup_error("The page has a title but no product data.")
    return ProductPage(
        source_url=_shorten_url(page.url),
        name=truncate_at_word(title, MAX_NAME_LENGTH).rstrip(" ,;:-–|&/("),
        description=description,
        price_text=price_text,
        image_url=image_url,
        suggested_key_points=suggest_key_points(document, title, description),
    )


def _shorten_url(url: str) -> str:
    """Drop the query and fragment, usually tracking data, of a URL that is too long to save."""
    if len(url) <= MAX_URL_LENGTH:
        return url
    parts = urlsplit(url)
    return urlunsplit((parts.scheme, parts.netloc, parts.path, "", ""))[:MAX_URL_LENGTH]
