"""Recognises the grammatical form of a phrase, which decides the sentences that can carry it.

An adjective, verb or noun phrase gets a subject or an article, so each needs positive evidence.
The other forms are spoken as typed, and confusing one with another does no harm.
"""

import re
from itertools import dropwhile, takewhile
from typing import Literal

from engine.script.data.lexicon import FUNCTION_WORDS, INDEFINITE_ARTICLES, LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.text import grammar
from engine.script.text.words import get_word, split_words, strip_contraction

Form = Literal[
    "identity",  # a light rain jacket
    "adjective",  # machine washable; made in Italy; only 90 g
    "verb",  # folds flat
    "noun",  # deep pockets
    "sentence",  # we sew every seam twice
    "standalone",  # just add water; anything that may be a sentence
    "fragment",  # batteries included; anything unrecognised
]

CHUNK_BOUNDARIES = (
    LEXICON.prepositions | LEXICON.determiners | LEXICON.subordinators | LEXICON.subject_pronouns
)
CLAUSE_STARTS = LEXICON.subordinators | LEXICON.subject_pronouns
SUBJECT_STARTS = LEXICON.determiners | LEXICON.subject_pronouns
OBJECT_STARTS = (LEXICON.determiners | LEXICON.object_pronouns) - {"that"}
NOUN_COMPLEMENT_STARTS = {"of", "for", "with", "that", "and", "or"}
ADJECTIVE_COMPLEMENT_STARTS = {"of", "for", "with", "in", "on", "to", "from", "by", "as", "the"}

# The "250" of "250g", and the "4x6" of "4x6cm".
LEADING_NUMBER_PATTERN = re.compile(r"^[\d.,x]+")
# The "but" of "light but warm".
CONJUNCTION_PATTERN = re.compile(" (?:and|but|yet) ")
# The comma of "soft, ships fast", which may join unrelated phrases, but not of a list.
COMMA_SPLICE_PATTERN = re.compile(r", (?!.*\b(?:and|or) )")


def classify_form(phrase: str) -> Form:
    """Return any form but "identity", which depends on the phrase's position."""
    words = list(dropwhile(grammar.is_adverb, split_words(phrase)))
    if ": " in phrase or get_word(words, 0) in LEXICON.subordinators:
        return "standalone"
    if not words or PATTERNS.elliptical.search(phrase):
        return "fragment"
    form = _classify_words(words)
    is_spliced = form in ("adjective", "verb", "noun") and COMMA_SPLICE_PATTERN.search(phrase)
    return "fragment" if is_spliced else form


def find_head_words(phrase: str) -> list[str]:
    """Return the words up to the head noun: "a padded strap" of "a padded strap for the bag"."""
    words = split_words(phrase)
    chunk = _take_first_chunk(words)
    # In "a wallet made from cork" the participle follows the head.
    has_participle = 2 < len(chunk) < len(words) and grammar.is_adjective(chunk[-1])
    return chunk[:-1] if has_participle else chunk


def is_measurement(words: list[str]) -> bool:
    """Return True for "250g" and "4 x 6 cm"."""
    units = [LEADING_NUMBER_PATTERN.sub("", word) for word in words]
    return words[0][0].isdigit() and any(units) and set(units) <= LEXICON.unit_words | {""}


def _classify_words(words: list[str]) -> Form:
    if _is_verb_phrase(words):
        return "verb"
    if _may_be_sentence(words):
        has_evident_subject = strip_contraction(words[0]) in SUBJECT_STARTS
        is_evident = has_evident_subject or LEXICON.auxiliaries & set(words[:3])
        return "sentence" if is_evident else "standalone"
    if is_measurement(words) or _is_adjective_phrase(words):
        return "adjective"
    if _may_be_imperative(words):
        return "standalone"
    return "noun" if _is_noun_phrase(words) else "fragment"


def _take_first_chunk(words: list[str]) -> list[str]:
    """Return "very easy" of "very easy to clean"."""
    return words[:1] + list(takewhile(lambda word: word not in CHUNK_BOUNDARIES, words[1:]))


def _is_verb_phrase(words: list[str]) -> bool:
    """Return True for "folds flat", "can be folded" and "doesn't itch"."""
    first_word, next_word = words[0], get_word(words, 1)
    if first_word in ("can", "will", "may", "does"):
        return next_word in ("be", "not")
    if first_word in LEXICON.auxiliaries:
        return bool(next_word) and first_word in ("is", "isn't", "has", "doesn't", "won't")
    if not grammar.is_third_person_verb(first_word):
        return False
    if next_word in OBJECT_STARTS:
        return True
    # "Covers" is a noun in "covers and liners", "covers wash well" and "covers sold apart".
    may_follow_noun = (
        next_word in LEXICON.auxiliaries | LEXICON.conjunctions | {"", "of", "that"}
        or grammar.is_participle(next_word)
        or grammar.is_evident_verb(next_word)
    )
    is_noun = may_follow_noun and grammar.can_be_noun(first_word)
    return grammar.is_evident_verb(first_word) and not is_noun


def _may_be_sentence(words: list[str]) -> bool:
    """Return True for a subject and a verb, as in "the handle stays cool"."""
    if strip_contraction(words[0]) in LEXICON.subject_pronouns:
        return len(words) > 1
    main_words = list(takewhile(lambda word: word not in CLAUSE_STARTS, words))
    return any(map(_may_be_finite_verb, main_words, main_words[1:], words[2:]))


def _may_be_finite_verb(previous_word: str, word: str, next_word: str) -> bool:
    if word in LEXICON.auxiliaries:
        return previous_word != "to"
    if next_word in NOUN_COMPLEMENT_STARTS and grammar.can_be_noun(word):
        return False
    if grammar.is_plural_noun(previous_word) or previous_word == "these":
        return grammar.is_base_verb(word)
    is_subject = grammar.can_be_noun(previous_word) or previous_word in ("this", "each")
    return is_subject and grammar.is_third_person_verb(word)


def _may_be_imperative(words: list[str]) -> bool:
    """Return True for "plug it in" and "stack, sort, spell"."""
    first_word, next_word = words[0], get_word(words, 1)
    if first_word in ("do", "don't") or (len(words) > 2 and all(map(grammar.is_base_verb, words))):
        return True
    has_complement = (
        next_word in FUNCTION_WORDS - {"of", "and"} or next_word.isdigit() or len(words) > 5
    )
    return grammar.is_base_verb(first_word) and (
        has_complement or grammar.is_evident_verb(first_word)
    )


def _is_adjective_phrase(words: list[str]) -> bool:
    """Return True for "light but warm", "easy to clean" and "made from cork"."""
    chunk = _take_first_chunk(words)
    complement = words[len(chunk) :]
    if " ".join(words) in LEXICON.adjectives:
        return True
    if complement and complement[0] not in ADJECTIVE_COMPLEMENT_STARTS:
        return False
    # "Easy to clean" describes the product, but "easy to clean lid" a part of it.
    has_object = len(complement) > 2 and complement[2] not in FUNCTION_WORDS - CLAUSE_STARTS
    if has_object and complement[0] == "to":
        return False
    if get_word(complement, 0) == "from" and len(chunk) == 1:
        return grammar.is_participle(chunk[0]) or grammar.is_adjective(chunk[0])
    conjuncts = CONJUNCTION_PATTERN.split(" ".join(chunk))
    return all(_is_adjective_group(conjunct.split()) for conjunct in conjuncts)


def _is_adjective_group(words: list[str]) -> bool:
    """Return True for "very soft", "dishwasher safe" and "solid oak", but not "card sent"."""
    *modifiers, last_word = [word for word in words if not grammar.is_adverb(word)] or [""]
    if len(modifiers) == 1 and (
        last_word in LEXICON.adjective_endings or modifiers[0] in ("non", "anti")
    ):
        return not grammar.is_plural_noun(modifiers[0]) and modifiers[0] not in LEXICON.count_nouns
    is_head = grammar.is_adjective(last_word) or last_word in LEXICON.materials
    # A rating may precede the adjective, as in "IP67 waterproof".
    return is_head and all(
        re.fullmatch(r"hand|[a-z]+\d+", word) or grammar.is_adjective(word) for word in modifiers
    )


def _is_noun_phrase(words: list[str]) -> bool:
    """Return True for modifiers before a listed noun, as in "two padded straps"."""
    has_article = words[0] in INDEFINITE_ARTICLES and len(words) > 1
    *modifiers, head = words[1:] if has_article else words
    if any(word in FUNCTION_WORDS or grammar.is_third_person_verb(word) for word in modifiers):
        return False
    if head in LEXICON.count_nouns:
        # "One pocket" and "3 drawer" take no article.
        return not (LEXICON.number_words & set(modifiers) or get_word(modifiers, -1).isdigit())
    # Plural accessories, such as "wide jars", may be what the product fits.
    return head.removesuffix("s") in LEXICON.part_nouns
