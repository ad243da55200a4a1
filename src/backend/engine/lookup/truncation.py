"""Cuts a field to the length that a saved product allows."""

import re
import textwrap

# The "Soft. Warm." of "Soft. Warm. Made in".
WHOLE_SENTENCES_PATTERN = re.compile(r".+(?:[.!?](?=\s)|(?=\n))", re.DOTALL)


def truncate_at_word(text: str, max_length: int) -> str:
    """Cut at a word, or inside one only if it is longer than `max_length`."""
    lines = textwrap.wrap(
        text[: 2 * max_length], max_length, replace_whitespace=False, break_on_hyphens=False
    )
    return lines[0]


def truncate_at_sentence(text: str, max_length: int) -> str:
    """Cut after a sentence where possible, since a script could repeat a cut sentence."""
    if len(text) <= max_length:
        return text
    text = truncate_at_word(text, max_length)
    sentences_match = WHOLE_SENTENCES_PATTERN.match(text)
    return sentences_match[0] if sentences_match else text
