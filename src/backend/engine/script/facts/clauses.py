"""Splits a seller's text into short statements about the product."""

import re
from itertools import pairwise

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.data.rewrites import REWRITES, apply_rewrites
from engine.script.facts.coordination import CONDITION_PATTERN, split_coordination
from engine.script.facts.filters import is_speakable_clause, is_usable_sentence
from engine.script.text.cleaning import split_sentences
from engine.script.text.forms import classify_form
from engine.script.text.words import has_negation, split_words

PREFERRED_WORD_COUNT = 14

# Quotes and brackets, as in "50% off" and {sugar-free}, and backslashes.
ENCLOSURE_PATTERN = re.compile(r'(?<!\w)"(?P<quoted>[^"]+)"|[{\[](?P<bracketed>[^}\]]*)[}\]]|\\')
# The start of "- soft" and "...soft", but not of "-20 degrees".
LEADING_PUNCTUATION_PATTERN = re.compile(r"^(?:[ .!;,:–—~]|-(?!\d))+")
# "EASY CARE: rinse it under the tap"
HEADING_PATTERN = re.compile(r"^(?P<heading>(?:\S+ ){0,5}?\S+?)(?::|\s[-–—]+)\s(?P<body>.+)")
# The dash of "very soft - made in Peru", but not of "3 - 5 years".
DASH_PATTERN = re.compile(r"(?<!\d)\s[-–]+\s|\s?—\s?")
# The space before "you" in "no laces you just slip them on".
RUN_ON_PATTERN = re.compile(r" (?=i |you (?:just|can) )")
# ", so you can relax", ", which saves time", ", keeping your hands free"
TRAILING_CLAUSE_PATTERN = re.compile(
    r",? (?:so|making|ensuring|allowing|giving|providing|offering|whether) .*"
    r"|, (?:which|while|perfect|ideal) .*"
    r"|, \w{3,}(?<!includ|exclud|depend)ing (?:a|an|the|you|your|it) .*"
)
# The start of "I hand-pour each candle".
MAKER_PATTERN = re.compile(rf"(then )?I (hand[- ]?)?({'|'.join(LEXICON.maker_verbs)})\b", re.I)


def extract_clauses(text: str, context_language: str) -> list[str]:
    """Return the statements of `text` without final punctuation, and "" for each unusable one."""
    clauses = []
    for previous_sentence, sentence in pairwise(["", *split_sentences(text)]):
        is_usable = is_usable_sentence(sentence, previous_sentence, context_language)
        clauses += _split_sentence(_normalize_sentence(sentence)) if is_usable else [""]
    return [text if is_speakable_clause(text) else "" for text in map(_shorten_clause, clauses)]


def _normalize_sentence(sentence: str) -> str:
    sentence = apply_rewrites(sentence, REWRITES.spelling)
    sentence = ENCLOSURE_PATTERN.sub(r"\g<quoted>\g<bracketed>", sentence)
    if MAKER_PATTERN.match(sentence):
        sentence = apply_rewrites(sentence, REWRITES.maker)
    sentence = LEADING_PUNCTUATION_PATTERN.sub("", " ".join(sentence.split()))
    return sentence.rstrip(" .!;,:-–—~")


def _split_sentence(sentence: str) -> list[str]:
    heading_match = HEADING_PATTERN.match(sentence)
    if heading_match and _is_heading(heading_match["heading"], heading_match["body"]):
        sentence = heading_match["body"]
    parts = DASH_PATTERN.split(sentence)
    if any(CONDITION_PATTERN.match(part) or len(part.split()) < 2 for part in parts[1:]):
        parts = [sentence]
    if sentence.islower():
        parts = [piece for part in parts for piece in _split_run_on(part)]
    return [clause for part in parts if split_words(part) for clause in split_coordination(part)]


def _is_heading(heading: str, body: str) -> bool:
    """Return True for "EASY CARE: rinse it under the tap", and False for "Color: red"."""
    is_emphasized = heading.isupper() or (
        " " in heading and heading.rsplit(maxsplit=1)[-1][0].isupper()
    )
    return is_emphasized and len(body.split()) >= 4 and not has_negation(heading)


def _split_run_on(text: str) -> list[str]:
    """Split unpunctuated chat before a new subject, unless a word such as "so" links the two."""
    parts = RUN_ON_PATTERN.split(text)
    is_linked = any(part.split()[-1] in FUNCTION_WORDS for part in parts[:-1] if part)
    is_relative_clause = " you can " in text and classify_form(parts[0]) != "adjective"
    return [text] if is_linked or is_relative_clause else [part.strip(" ,") for part in parts]


def _shorten_clause(clause: str) -> str:
    """Drop the trailing subordinate clause of a long statement."""
    if len(clause.split()) <= PREFERRED_WORD_COUNT:
        return clause
    shortened_clause = TRAILING_CLAUSE_PATTERN.sub("", clause)
    words = split_words(shortened_clause)
    return shortened_clause if len(words) >= 5 and words[-1] not in FUNCTION_WORDS else clause
