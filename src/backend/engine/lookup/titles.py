"""Chooses the product's name among a page's titles."""

import html
import re
from collections.abc import Sequence
from itertools import accumulate
from urllib.parse import urlsplit

import regex
from bs4 import BeautifulSoup

MAX_SITE_NAME_WORD_COUNT = 20

# "lamp", "40" and "cm" in "lamp 40cm". In a script without spaces, each letter counts as a word.
WORD_PATTERN = regex.compile(r"\p{Cased}+|\p{N}+|\p{L}")
# The separators of "Example.com: Nova Lamp - Brass | Lighting".
SEPARATOR_PATTERN = re.compile(r"(\s*[|｜]\s*|\s[-–—·•»]\s|\s?:+\s)")
# Bot checks, error pages and sign-in walls that are served with status 200: "Just a moment...".
BLOCKED_TITLE_PATTERN = re.compile(
    r"(just a moment|one moment|please wait|attention required"
    r"|access (to this page has been )?denied"
    r"|(robot|security|bot|human) (check|verification)|robot or human|are you (a )?(human|robot)"
    r"|.*\bcaptcha\b.*|verify(ing)? (that )?you.*|checking your browser.*|pardon our interruption"
    r"|sorry! something went wrong|(error )?[45]0\d( not found| forbidden| error)?|error"
    r"|(404 )?(page |product )?not found|(sign|log) ?in|loading|please enable .*)\W*",
    re.IGNORECASE,
)


def choose_title(
    document: BeautifulSoup, product_name: str, social_title: str, site_names: Sequence[str]
) -> str:
    """Return the product's name, or "" when the page has none or withholds its content.

    `product_name` is from JSON-LD or microdata and `social_title` from Open Graph. These and the
    title element often add the shop's name or search keywords, so a heading that they confirm wins.
    """
    page_title = document.title.get_text() if document.title else ""
    titles = _clean_titles([product_name, social_title, page_title], site_names)
    headings = _clean_titles([tag.get_text(" ") for tag in document.find_all("h1")], site_names)
    if not product_name and any(map(_is_blocked_title, titles + headings[:1])):
        return ""
    confirmed_headings = [
        text for text in headings if titles and _contains_heading(titles[0], text)
    ]
    if confirmed_headings:
        return max(confirmed_headings, key=len)
    has_only_heading = not product_name and not social_title and len(headings) == 1
    return next(iter(headings if has_only_heading else titles + headings), "")


def list_site_names(url: str, declared_site_name: str) -> list[str]:
    labels = (urlsplit(url).hostname or "").removeprefix("www.").split(".")
    names = map(_simplify_text, [declared_site_name, *labels[:-1]])
    return [name for name in names if len(name) > 2 and not name.isdigit()]


def _clean_titles(texts: Sequence[str], site_names: Sequence[str]) -> list[str]:
    titles = (_strip_site_name(" ".join(html.unescape(text).split()), site_names) for text in texts)
    return [title for title in titles if _simplify_text(title)]


def _strip_site_name(title: str, site_names: Sequence[str]) -> str:
    """Drop a first segment that is the site's name, and a last one that starts with it."""
    parts = SEPARATOR_PATTERN.split(title)
    if len(parts) > 1 and _starts_with_site_name(parts[-1], site_names):
        parts = parts[:-2]
    if _simplify_text(parts[0].split(".")[0]) in site_names:
        parts = parts[2:]
    return "".join(parts)


def _starts_with_site_name(text: str, site_names: Sequence[str]) -> bool:
    """Compare whole words without their spaces: "Nova Home Store" starts with "novahome"."""
    return any(
        prefix in site_names for prefix in accumulate(_split_words(text)[:MAX_SITE_NAME_WORD_COUNT])
    )


def _contains_heading(title: str, heading: str) -> bool:
    """Compare whole words: a logo's heading "Art" is not in "Heart Necklace"."""
    return f" {' '.join(_split_words(heading))} " in f" {' '.join(_split_words(title))} "


def _is_blocked_title(title: str) -> bool:
    return bool(BLOCKED_TITLE_PATTERN.fullmatch(SEPARATOR_PATTERN.split(title)[0]))


def _simplify_text(text: str) -> str:
    return "".join(_split_words(text))


def _split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.casefold())
