"""Recognises the grammatical form of a phrase, which decides the sentences that can carry it.

Every rule errs towards "fragment": a phrase spoken by itself, as typed, is always acceptable.
"""

import re
from itertools import dropwhile, takewhile
from typing import Literal

from engine.script import grammar
from engine.script.lexicon import FUNCTION_WORDS, LEXICON, PATTERNS
from engine.script.words import split_words

Form = Literal[
    "identity",  # a light rain jacket
    "adjective",  # machine washable; made in Italy; only 90 g
    "verb",  # folds flat
    "noun",  # deep pockets
    "sentence",  # we sew every seam twice
    "standalone",  # just add water; when it rains, it keeps you dry
    "fragment",  # batteries included
]

_CHUNK_BOUNDARIES = (
    LEXICON.prepositions | LEXICON.determiners | LEXICON.subordinators | LEXICON.subject_pronouns
)
_OBJECT_STARTS = LEXICON.determiners | LEXICON.object_pronouns
_NOUN_COMPLEMENT_STARTS = {"of", "for", "with", "in", "per", "to", "that", "and"}


def classify_form(phrase: str) -> Form:
    """Return any form but "identity", which depends on the product."""
    words = list(dropwhile(grammar.is_adverb, split_words(phrase)))
    if not words:
        return "fragment"
    if ": " in phrase or words[0] in LEXICON.subordinators or _is_imperative(words):
        return "standalone"
    follows_never = phrase.startswith("never ") and grammar.is_third_person_verb(words[0])
    if follows_never or _is_verb_phrase(words):
        return "verb"
    if _is_sentence(words) or any(map(_starts_sentence, phrase.split(", ")[1:])):
        has_introduction = ", " in phrase and not _is_sentence(
            split_words(phrase.split(", ", maxsplit=1)[0])
        )
        return "standalone" if has_introduction else "sentence"
    return _classify_verbless_form(words)


def find_head_words(phrase: str) -> list[str]:
    """Return the words up to the head noun: "a padded strap" of "a padded strap for the bag"."""
    words = split_words(phrase)
    chunk = _take_first_chunk(words)
    # In "a wallet made from cork" the participle follows the head.
    if 2 < len(chunk) < len(words) and words[0] in ("a", "an") and grammar.is_adjective(chunk[-1]):
        chunk = chunk[:-1]
    for index, word in enumerate(chunk[1:], start=1):
        if word in LEXICON.conjunctions and not grammar.can_be_adjective(chunk[index - 1]):
            return chunk[:index]
    return chunk


def needs_article(noun_phrase: str) -> bool:
    words = find_head_words(noun_phrase)
    return (
        words[0] not in LEXICON.determiners | {"one", "only", "just", "zero"}
        and not grammar.is_plural_noun(words[-1])
        and grammar.is_count_noun(words[-1])
    )


def lacks_subject_article(sentence: str) -> bool:
    """Return True for headline style, as in "padded strap protects your shoulder"."""
    words = split_words(sentence)
    verb_indexes = (index for index in range(1, len(words)) if _is_finite_verb(words, index))
    subject_words = words[: next(verb_indexes, 0)]
    return (
        bool(subject_words)
        and sentence[0].islower()
        and not set(subject_words) & (FUNCTION_WORDS | LEXICON.number_words)
        and needs_article(" ".join(subject_words))
    )


def _classify_verbless_form(words: list[str]) -> Form:
    chunk = _take_first_chunk(words)
    if PATTERNS.elliptical.search(" ".join(chunk)):
        return "fragment"
    if is_measurement(words) or _is_adjective_phrase(words):
        return "adjective"
    return "noun" if _is_noun_phrase(words) else "fragment"


def _take_first_chunk(words: list[str]) -> list[str]:
    return words[:1] + list(takewhile(lambda word: word not in _CHUNK_BOUNDARIES, words[1:]))


def _is_imperative(words: list[str]) -> bool:
    first_word, next_word = words[0], "".join(words[1:2])
    if first_word in ("do", "don't"):
        return True
    if grammar.get_verb_lemma(first_word) != first_word or next_word in ("", "of"):
        return False
    if grammar.is_participle(first_word) and next_word in LEXICON.prepositions:
        return False
    if next_word in LEXICON.adjective_endings or words[-1] == "included":
        return False
    return (
        first_word in LEXICON.imperative_verbs
        or next_word in _OBJECT_STARTS
        or set(grammar.get_lemmas(first_word)) == {"VERB"}
        or (first_word in LEXICON.product_verbs and not grammar.can_be_adjective(first_word))
    )


def _is_verb_phrase(words: list[str]) -> bool:
    first_word, next_word = words[0], "".join(words[1:2])
    if first_word in LEXICON.auxiliaries:
        return bool(next_word)
    if not grammar.is_third_person_verb(first_word):
        return False
    if not grammar.can_be_noun(first_word):
        return True
    if next_word in LEXICON.auxiliaries | {"", "of", "available"} or next_word.endswith("ed"):
        return len(words) > 2 and next_word.endswith("ed") and grammar.can_be_noun(words[2])
    return next_word in _OBJECT_STARTS - {"that"} or grammar.is_mostly_verb(first_word)


def _starts_sentence(phrase: str) -> bool:
    words = split_words(phrase)
    subject_starts = LEXICON.subject_pronouns | LEXICON.determiners
    return bool(words) and words[0].split("'")[0] in subject_starts and _is_sentence(words)


def _is_sentence(words: list[str]) -> bool:
    if not words:
        return False
    if words[0].split("'")[0] in LEXICON.subject_pronouns:
        return len(words) > 1
    clause_starts = LEXICON.subordinators | LEXICON.subject_pronouns
    for index, word in enumerate(words[1:], start=1):
        if word in clause_starts:
            return False
        if _is_finite_verb(words, index):
            return True
    return False


def _is_finite_verb(words: list[str], index: int) -> bool:
    previous_word, word = words[index - 1], words[index]
    next_word = "".join(words[index + 1 : index + 2])
    if word in LEXICON.auxiliaries:
        return bool(next_word) and previous_word != "to"
    is_subject = grammar.can_be_noun(previous_word) or previous_word.endswith("ing")
    if not is_subject and previous_word not in ("this", "these", "each"):
        return False
    if grammar.is_plural_noun(previous_word) or previous_word == "these":
        agrees = grammar.get_verb_lemma(word) == word
    else:
        agrees = grammar.is_third_person_verb(word)
    if not agrees or next_word in ("of", "that"):
        return False
    if next_word in _OBJECT_STARTS or not grammar.can_be_noun(word):
        return True
    has_determiner = words[0] in LEXICON.determiners - {"no", "a", "an"}
    has_object = bool(next_word) and next_word not in FUNCTION_WORDS - {"up"}
    return grammar.is_mostly_verb(word) and (has_determiner or has_object)


def is_measurement(words: list[str]) -> bool:
    units = [re.sub(r"^[\d.,x]+", "", word) for word in words]
    return words[0][0].isdigit() and any(units) and set(units) <= LEXICON.unit_words | {""}


def _is_adjective_phrase(words: list[str]) -> bool:
    chunk = _take_first_chunk(words)
    has_complement = len(words) > len(chunk)
    first_word, last_word = chunk[0], chunk[-1]
    if first_word in LEXICON.part_nouns and len(chunk) == 2 and last_word.endswith("able"):
        return False
    if (
        first_word in ("for", "from")
        or (first_word in ("non", "anti") and len(chunk) == 2)
        or " ".join(chunk) in LEXICON.adjectives
    ):
        return True
    if first_word in _CHUNK_BOUNDARIES | {"zero"} or any(map(grammar.is_plural_noun, chunk)):
        return False
    if last_word in LEXICON.materials or grammar.is_adjective(last_word):
        # "Dishwasher safe" describes the product, but "long spout designed for…" a part of it.
        is_part = len(chunk) > 2 and has_complement and grammar.is_participle(last_word)
        return len(chunk) <= 5 and (not is_part or "and" in chunk)
    if grammar.is_participle(first_word) and all(map(_is_modifier, chunk[1:])):
        return "ADV" in grammar.get_lemmas(last_word) or len(chunk) == 1 or "and" in chunk
    # "Light" is an adjective in "soft and light", but a noun in "soft light".
    stands_alone = len(chunk) == 1 or chunk[-2] in LEXICON.conjunctions | LEXICON.adverbs
    is_number = first_word in LEXICON.number_words
    return (
        (stands_alone or last_word == "enough") and not is_number and all(map(_is_modifier, chunk))
    )


def _is_modifier(word: str) -> bool:
    return grammar.can_be_adjective(word) or grammar.is_adverb(word) or word in LEXICON.conjunctions


def _is_noun_phrase(words: list[str]) -> bool:
    head_words = find_head_words(" ".join(words))
    head, next_word = head_words[-1], "".join(words[len(head_words) :][:1])
    if next_word and not grammar.is_common_word(head):
        return words[0] in ("a", "an", "no")
    if words[0] in LEXICON.prepositions or any(map(grammar.is_third_person_verb, head_words[:-1])):
        return False
    if next_word and grammar.is_third_person_verb(head) and len(head_words) > 1:
        # "Lid screws on" and "case charges in an hour" are sentences without an article.
        allowed_words = {"of", "for"} if grammar.is_mostly_verb(head) else _NOUN_COMPLEMENT_STARTS
        return next_word in allowed_words
    return grammar.can_be_noun(head) and (
        words[0] in ("a", "an", "no")
        or head in LEXICON.mass_nouns
        or grammar.is_plural_noun(head)
        or grammar.is_count_noun(head)
    )
