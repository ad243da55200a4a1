"""Finds the link in whatever the seller pasted."""

import re

from engine.lookup.errors import build_lookup_error

MAX_URL_LENGTH = 2000

_URL_CHARACTER = r"""[^\s<>"“”«»，。」】\u200b]"""
# "https://example.com/lamp"
FULL_URL_PATTERN = re.compile(rf"https?://{_URL_CHARACTER}+", re.IGNORECASE)
# "example.com/lamp", but not "shop@example.com".
SCHEMELESS_URL_PATTERN = re.compile(
    rf"(?<![\w@./-])(?:(?:[\w-]+\.)+[a-z]{{2,}}|\d+(?:\.\d+){{3}})(?::\d+)?(?![\w@])"
    rf"(?:[/?]{_URL_CHARACTER}*)?",
    re.IGNORECASE,
)


def extract_urls(text: str) -> list[str]:
    """Return the URLs to try in order: one as written, or HTTPS then HTTP without a scheme."""
    if match := FULL_URL_PATTERN.search(text):
        return [_strip_punctuation(match[0])]
    addresses = SCHEMELESS_URL_PATTERN.findall(text)
    if not addresses:
        raise build_lookup_error("url_text contains no HTTP or HTTPS URL.")
    # Share text may name the shop's domain before the link, which is the one with a path.
    address = _strip_punctuation(max(addresses, key=lambda address: "/" in address))
    return [f"https://{address}", f"http://{address}"]


def _strip_punctuation(url: str) -> str:
    url = url.rstrip(".,;:!?'")
    return url.rstrip(")]") if "(" not in url and "[" not in url else url
