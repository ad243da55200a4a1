"""Rules for words, initialisms, abbreviations, web addresses and symbols."""

import re

from engine.speech.text.vocabulary import (
    VOCABULARY,
    WORD_END,
    WORD_START,
    create_rule,
    join_alternatives,
)

_TOP_LEVEL_DOMAIN = r"(?:com|net|org|shop|store|io|co|uk|de|fr|ca|au|eu|app|example)\b"
# Splits camel case, so that "AirPods" is two words.
_WORD = r"(?:[A-Z]{2,}s(?![a-z])|[A-Z]+(?![a-z])|[A-Z]?[a-z]+)(?:'[A-Za-z]+)*"
_LABEL_BEHIND = re.compile(r"(?i)(?:\b(?:vitamins?|type|grade|class|size|plan|series) |[\d&-])$")


def _is_letter_a(match: re.Match[str]) -> bool:
    """Tell the letter in "vitamin A" and "A4" from the article in "A light cream"."""
    text_before, text_after = match.string[: match.start()], match.string[match.end() :]
    if text_before.endswith("-") and text_after.startswith("-"):
        return False
    return bool(_LABEL_BEHIND.search(text_before)) or not text_after.startswith(" ")


def _read_word(match: re.Match[str]) -> str:
    word = match[0]
    if word == "A":
        return "A" if _is_letter_a(match) else "a"

    stem = re.sub(r"'?s$", "", word)
    if not (stem.isupper() and stem.isalpha()):
        return word.lower()
    is_model_code = len(stem) <= 2 and match.string[match.end() : match.end() + 1].isdigit()
    if stem in VOCABULARY.initialisms or is_model_code or not re.search(r"[AEIOUY]", stem):
        return " ".join(stem) + ("'s" if stem != word else "")
    return word.lower()


WORD_RULES = (
    create_rule(r"(?i)https?://(?:www\.)?|www\.|</?[a-z]+/?>", lambda _: ""),
    create_rule(rf"(?<=\w)\.(?=(?:[a-z0-9-]+\.)*{_TOP_LEVEL_DOMAIN})", lambda _: "dot"),
    create_rule(r"(?:(?<=\.com)|(?<=\.net)|(?<=\.org)|(?<=\.shop))/(?=\w)", lambda _: "slash"),
    create_rule(r"#(?=[A-Za-z])", lambda _: "hashtag"),
    create_rule(
        rf"{WORD_START}{join_alternatives(VOCABULARY.mixed_case_words)}(?![A-Za-z])",
        lambda match: VOCABULARY.mixed_case_words[match[0]],
    ),
    create_rule(
        rf"(?i){WORD_START}{join_alternatives(VOCABULARY.abbreviations)}(?:(?<=/)|{WORD_END})",
        lambda match: VOCABULARY.abbreviations[match[0].lower()],
    ),
    create_rule(rf"{WORD_START}(?:[A-Z]\.){{2,}}", lambda match: match[0].replace(".", " ")),
    create_rule(rf"(?<=[a-z] )US{WORD_END}|{WORD_START}US(?=[ -][a-z\d])", lambda _: "U S"),
    # Mixed-case initialisms, such as IoT and PhD.
    create_rule(
        rf"{WORD_START}[A-Z][a-z][A-Z]{WORD_END}", lambda match: " ".join(match[0].upper())
    ),
    create_rule(_WORD, _read_word),
    create_rule(join_alternatives(VOCABULARY.symbols), lambda match: VOCABULARY.symbols[match[0]]),
)
