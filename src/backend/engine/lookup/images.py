"""Chooses the product's image."""

import re
from collections.abc import Sequence
from contextlib import suppress
from urllib.parse import urljoin

from bs4 import BeautifulSoup
from requests.utils import requote_uri

from engine.lookup.links import MAX_URL_LENGTH
from engine.lookup.structured_data.types import DeclaredProduct

# Shops cut a long title short in `alt`.
TITLE_PREFIX_LENGTH = 30


def choose_image_url(
    document: BeautifulSoup, products: Sequence[DeclaredProduct], title: str, page_url: str
) -> str | None:
    """Return the declared image, or else the first whose `alt` has `title`."""
    captioned_images = document.find_all(
        "img", alt=re.compile(re.escape(title[:TITLE_PREFIX_LENGTH]), re.IGNORECASE)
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
