"""Downloads a page from a public address, within limits on time, size and redirects."""

import time
from collections.abc import Collection
from contextlib import closing
from dataclasses import dataclass
from email.message import Message
from urllib.parse import urljoin, urlsplit

import requests
from requests.cookies import RequestsCookieJar
from urllib3.exceptions import HTTPError

from engine.lookup.errors import build_lookup_error
from engine.lookup.transport import DeadlineAdapter, PublicAddressAdapter

MAX_PAGE_SIZE_BYTES = 5 * 1024 * 1024
MAX_REDIRECT_COUNT = 6
CHUNK_SIZE_BYTES = 64 * 1024
DEFAULT_PORTS = {"http": 80, "https": 443}
HTML_CONTENT_TYPES = ("text/html", "application/xhtml+xml")
REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; Hookline link preview)",
    "Accept": "text/html,application/xhtml+xml",
    "Accept-Encoding": "gzip, deflate",
    "Accept-Language": "en",
}


@dataclass(frozen=True)
class FetchedPage:
    # The URL after redirects.
    url: str
    body: bytes
    charset: str | None = None


def fetch_page(url: str, allowed_addresses: Collection[str], deadline: float) -> FetchedPage:
    """Download `url` by `deadline`, a `time.monotonic` value. Each redirect is checked anew."""
    try:
        return _follow_redirects(url, allowed_addresses, deadline)
    except (requests.RequestException, HTTPError, ValueError) as error:
        raise build_lookup_error(f"The request failed with {type(error).__name__}.") from error


def _follow_redirects(url: str, allowed_addresses: Collection[str], deadline: float) -> FetchedPage:
    # A requests.Session would apply the environment's proxy, which bypasses the address check,
    # and would read the body of a redirect without a size limit.
    cookies = RequestsCookieJar()
    for _ in range(MAX_REDIRECT_COUNT + 1):
        request = requests.Request("GET", url, headers=REQUEST_HEADERS, cookies=cookies).prepare()
        url = str(request.url)
        with (
            closing(_create_adapter(url, allowed_addresses, deadline)) as adapter,
            adapter.send(request, stream=True, timeout=_get_remaining_sec(deadline)) as response,
        ):
            if not response.is_redirect:
                return _read_page(url, response, deadline)
            cookies.update(response.cookies)
            url = urljoin(url, response.headers["Location"])
    raise build_lookup_error(f"The URL redirects more than {MAX_REDIRECT_COUNT} times.")


def _create_adapter(
    url: str, allowed_addresses: Collection[str], deadline: float
) -> DeadlineAdapter:
    parts = urlsplit(url)
    if parts.scheme not in DEFAULT_PORTS or parts.username is not None:
        raise build_lookup_error("The URL must use HTTP or HTTPS and carry no credentials.")
    if f"{parts.hostname}:{parts.port or DEFAULT_PORTS[parts.scheme]}" in allowed_addresses:
        return DeadlineAdapter(deadline)
    return PublicAddressAdapter(deadline, is_https_proto=parts.scheme == "https")


def _read_page(url: str, response: requests.Response, deadline: float) -> FetchedPage:
    if response.status_code != 200:
        raise build_lookup_error(f"The response has status {response.status_code}.")
    headers = Message()
    headers["Content-Type"] = response.headers.get("Content-Type", "text/html")
    content_type = headers.get_content_type()
    if content_type not in HTML_CONTENT_TYPES:
        raise build_lookup_error(f"The response's Content-Type {content_type} is not HTML.")
    body = bytearray()
    for chunk in response.iter_content(CHUNK_SIZE_BYTES):
        body += chunk
        if len(body) > MAX_PAGE_SIZE_BYTES:
            raise build_lookup_error(f"The decoded body exceeds {MAX_PAGE_SIZE_BYTES} bytes.")
    # A body that the deadline cut short ends like a complete one.
    _get_remaining_sec(deadline)
    return FetchedPage(url, bytes(body), headers.get_content_charset())


def _get_remaining_sec(deadline: float) -> float:
    remaining_sec = deadline - time.monotonic()
    if remaining_sec <= 0:
        raise requests.Timeout("The deadline has passed.")
    return remaining_sec
