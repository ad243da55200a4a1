"""Link lookup's entry point."""

import time
from collections.abc import Collection
from contextlib import suppress

from engine.errors import EngineError
from engine.lookup.fetching import FetchedPage, fetch_page
from engine.lookup.links import extract_urls
from engine.lookup.parsing import parse_product_page
from engine.lookup.types import ProductPage

TIMEOUT_SEC = 10


def look_up_product(
    url_text: str, allowed_addresses: Collection[str] = (), timeout_sec: float = TIMEOUT_SEC
) -> ProductPage:
    """Read the product at the link in `url_text`, or raise EngineError with code `lookup_failed`.

    Only public addresses are fetched, except the `host:port` entries of `allowed_addresses`.
    """
    deadline = time.monotonic() + timeout_sec
    return parse_product_page(
        _fetch_first_page(extract_urls(url_text), allowed_addresses, deadline)
    )


def _fetch_first_page(
    urls: list[str], allowed_addresses: Collection[str], deadline: float
) -> FetchedPage:
    for url in urls[:-1]:
        with suppress(EngineError):
            return fetch_page(url, allowed_addresses, deadline)
    return fetch_page(urls[-1], allowed_addresses, deadline)
