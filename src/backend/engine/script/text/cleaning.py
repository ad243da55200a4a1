"""Turns pasted shop text into plain sentences."""

import ftfy
import regex
from bs4 import BeautifulSoup

from engine.script.data.lexicon import LEXICON

BLOCK_TAGS = ["p", "div", "li", "br", "tr", "dd", "h1", "h2", "h3", "h4", "h5", "h6"]
# "<li>", "</b>"
TAG_PATTERN = regex.compile(r"</?[a-zA-Z][^<>]*>")
# Emoji, bullets and bracketed headings such as 【LONG BATTERY】 separate statements.
SEPARATOR_PATTERN = regex.compile(
    r"【[^】]*】|^\[[^\]]*\](?= ?\w)"
    r"|[\p{Extended_Pictographic}\p{Regional_Indicator}•·◎●▪■◆►➤✓✔★☆→|]",
    regex.MULTILINE,
)
# "™", "**", "#handmade", "@shop", "____", and invisible characters.
DECORATION_PATTERN = regex.compile(
    r"[™®©*`\p{Format}\p{Variation_Selector}\p{Emoji_Modifier}\u20e3]|(?<!\S)[#@]\p{L}\w+|_{2,}"
)
# "- " and "1. ", but not the sign of "-20".
LIST_MARKER_PATTERN = regex.compile(r"^(?:[-–—+>#]+(?!\d)|\d{1,2}[.)-](?= ))\s*")
# The break in "Soft. Warm" and "Soft.Warm", but not in "approx. 5 cm".
SENTENCE_END_PATTERN = regex.compile(
    r"(?<=[!?…;]|(?<!\b(?i:\L<abbreviations>))\.)\s+|(?<=\p{Ll}{2}[.!])(?=\p{Lu}\p{Ll})",
    abbreviations=LEXICON.abbreviations,
)


def clean_lines(text: str) -> list[str]:
    """Return the non-empty lines of `text` without markup, emoji, hashtags and list markers."""
    text = DECORATION_PATTERN.sub("", ftfy.fix_text(_strip_tags(ftfy.fix_text(text))))
    lines = (" ".join(line.split()) for line in SEPARATOR_PATTERN.sub("\n", text).splitlines())
    return [LIST_MARKER_PATTERN.sub("", line) for line in lines if regex.search(r"\w", line)]


def clean_text(text: str) -> str:
    return " ".join(clean_lines(text))


def split_sentences(text: str) -> list[str]:
    """Return the cleaned sentences of `text`, each with its final punctuation."""
    return [sentence for line in clean_lines(text) for sentence in SENTENCE_END_PATTERN.split(line)]


def _strip_tags(text: str) -> str:
    if not TAG_PATTERN.search(text):
        return text
    document = BeautifulSoup(text, "lxml")
    for element in document.find_all(BLOCK_TAGS):
        element.insert_before("\n")
        element.insert_after("\n")
    return document.get_text()
