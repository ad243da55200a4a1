"""Reads a product from a downloaded page. Makes no request."""

import re
import textwrap
from collections.abc import Sequence
from contextlib import suppress
from urllib.parse import urljoin, urlsplit, urlunsplit

from bs4 import BeautifulSoup, UnicodeDammit
from requests.utils import requote_uri

from engine.lookup.errors import build_lookup_error
from engine.lookup.fetching import FetchedPage
from engine.lookup.key_points import suggest_key_points
from engine.lookup.prices import choose_price_text
from engine.lookup.shown_prices import find_shown_prices
from engine.lookup.structured_data import (
    DeclaredProduct,
    read_json_ld,
    read_meta_tags,
    read_microdata,
    read_open_graph,
)
from engine.lookup.titles import choose_title, list_site_names
from engine.lookup.types import ProductPage
from engine.lookup.visible_text import read_visible_text
from engine.script.text.cleaning import clean_lines
from engine.script.text.words import find_content_words, split_words

MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 2000
MAX_URL_LENGTH = 2000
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
    description = _choose_description(products, title, site_names)
    image_url = _choose_image_url(document, products, title, page.url)
    if not (product_name or open_graph.name or price_text or description or image_url):
        raise build_lookup_error("The page has a title but no product data.")
    return ProductPage(
        source_url=_shorten_url(page.url),
        name=_truncate_text(title, MAX_NAME_LENGTH).rstrip(" ,;:-–|&/("),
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


def _choose_description(
    products: Sequence[DeclaredProduct], title: str, site_names: Sequence[str]
) -> str:
    """Return the longest description that is neither the title again nor the shop's slogan."""
    descriptions = []
    for product in products:
        description = "\n".join(clean_lines(product.description[: 20 * MAX_DESCRIPTION_LENGTH]))
        words, title_words = find_content_words(description), find_content_words(title)
        repeats_title = len(words & title_words) > len(words - title_words)
        is_slogan = set(split_words(description)) & set(site_names) and not words & title_words
        if not repeats_title and not is_slogan:
            descriptions.append(description)
    return _truncate_description(max(descriptions, key=len, default=""))


def _truncate_description(description: str) -> str:
    """Cut after a sentence where possible, since a script could repeat a cut sentence."""
    if len(description) <= MAX_DESCRIPTION_LENGTH:
        return description
    text = _truncate_text(description, MAX_DESCRIPTION_LENGTH)
    sentences_match = re.match(r".+(?:[.!?](?=\s)|(?=\n))", text, re.DOTALL)
    return sentences_match[0] if sentences_match else text


def _truncate_text(text: str, max_length: int) -> str:
    """Cut at a word, or inside one only if it is longer than `max_length`."""
    lines = textwrap.wrap(
        text[: 2 * max_length], max_length, replace_whitespace=False, break_on_hyphens=False
    )
    return lines[0]


def _choose_image_url(
    document: BeautifulSoup, products: Sequence[DeclaredProduct], title: str, page_url: str
) -> str | None:
    captioned_images = document.find_all(
        "img", alt=re.compile(re.escape(title[:30]), re.IGNORECASE)
    )
    references = [
        *(product.image_url for product in products),
        *(str(image.get("data-src") or image.get("src") or "") for image in captioned_images),
    ]
    for reference in filter(None, references):
        with suppress(ValueError):
            url = requote_uri(urljoin(page_url, reference))
            if url.startswith(("http://", "https://")) and len(url) <= MAX_URL_LENGTH:
                return url
    return None
