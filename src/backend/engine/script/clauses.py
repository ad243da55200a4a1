"""Splits a seller's text into short statements about the product that can stand in any order."""

import re
from collections import Counter
from itertools import pairwise

from engine.script import grammar
from engine.script.cleaning import split_sentences
from engine.script.forms import classify_form
from engine.script.language import is_english
from engine.script.lexicon import FUNCTION_WORDS, LEXICON, PATTERNS, apply_rewrites
from engine.script.words import has_negation, split_words

PREFERRED_WORD_COUNT = 14
MAX_WORD_COUNT = 26
# Leaves room for a lead-in within the 300 characters of a line.
MAX_CLAUSE_LENGTH = 220
MAX_REPLY_WORD_COUNT = 5
INTRODUCTION_STARTS = (LEXICON.prepositions | LEXICON.determiners | {"featuring"}) - {"a", "an"}

HEADING_PATTERN = re.compile(r"^((?:\S+ ){0,5}?\S+?)(?::|\s[-–—]+)\s(.+)")
DASH_PATTERN = re.compile(r"(?<!\d)\s[-–]+\s|\s?—\s?")
RUN_ON_PATTERN = re.compile(r" (?=i |you (?:just|can) )")
TRAILING_CLAUSE_PATTERN = re.compile(
    r",? (?:so|making|ensuring|allowing|giving|providing|offering|whether) .*"
    r"|, (?:which|while|perfect|ideal) .*"
    r"|, \w{3,}(?<!includ|exclud|depend)ing (?:a|an|the|you|your|it) .*"
)
MAKER_PATTERN = re.compile(rf"^I(?= (?:hand[- ]?)?(?:{'|'.join(LEXICON.maker_verbs)})\b)", re.I)
CONDITION_PATTERN = re.compile(r"^(?:but|except|unless|if|when|only|excluding|depending)\b", re.I)


def extract_clauses(text: str, context_language: str) -> list[str]:
    """Return the usable statements of `text`, without final punctuation."""
    clauses = []
    for previous_sentence, sentence in pairwise(["", *split_sentences(text)]):
        # Questions are dropped, and "Look no further" means nothing without its question.
        if previous_sentence.endswith("?") and _may_be_reply(sentence):
            continue
        # Loanwords such as "unisex" are more frequent in other languages than in English.
        is_known = sentence.lower().rstrip(".") in LEXICON.adjectives
        if _is_about_product(sentence) and (is_known or is_english(sentence, context_language)):
            clauses += _split_sentence(_normalize_sentence(sentence))
    return [clause for clause in map(_shorten_clause, clauses) if _is_speakable(clause)]


def _may_be_reply(sentence: str) -> bool:
    is_feature = " " in sentence and classify_form(sentence) in ("adjective", "verb", "noun")
    return len(sentence.split()) <= MAX_REPLY_WORD_COUNT and not is_feature


def _is_about_product(sentence: str) -> bool:
    is_question_or_unfinished = sentence.endswith(("?", "...", "…", ":"))
    return not (
        is_question_or_unfinished
        or PATTERNS.boilerplate.search(sentence)
        or PATTERNS.instruction.search(sentence)
        or _is_keyword_list(sentence)
    )


def _is_keyword_list(sentence: str) -> bool:
    words = split_words(sentence)
    keywords = [word for word in words if word not in FUNCTION_WORDS]
    counts = Counter(word for word in keywords if word.isalpha() and len(word) > 2)
    repeat_count = sum(
        count - 1 for word, count in counts.items() if word not in LEXICON.adjective_endings
    )
    if len(keywords) < 0.8 * len(words):
        return False
    return repeat_count >= 2 or (len(keywords) == len(words) >= 8 and "," not in sentence)


def _normalize_sentence(sentence: str) -> str:
    sentence = apply_rewrites(sentence, LEXICON.spelling_rewrites)
    sentence = re.sub(r'(?<!\w)"([^"]+)"|[{\[]([^}\]]*)[}\]]|\\', r"\1\2", sentence)
    if MAKER_PATTERN.match(sentence):
        sentence = re.sub(r"\bmy\b", "our", MAKER_PATTERN.sub("We", sentence))
        sentence = sentence.replace("myself", "ourselves")
    return re.sub(r"^(?:[ .!;,:–—~]|-(?!\d))+", "", " ".join(sentence.split())).rstrip(" .!;,:-–—~")


def _split_sentence(sentence: str) -> list[str]:
    heading_match = HEADING_PATTERN.match(sentence)
    if heading_match and _is_heading(heading_match[1], heading_match[2]):
        sentence = heading_match[2]
    parts = DASH_PATTERN.split(sentence)
    if any(CONDITION_PATTERN.match(part) or len(part.split()) < 2 for part in parts[1:]):
        parts = [sentence]
    if sentence.islower():
        parts = [piece for part in parts for piece in _split_run_on(part)]
    return [clause for part in parts if split_words(part) for clause in _split_coordination(part)]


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


def _split_coordination(text: str) -> list[str]:
    """Split at each comma or "and" that separates two statements."""
    first_part, *remainder = re.split(r"(, and |, | and )(?![^(]*\))", text)
    clauses = [first_part]
    for index in range(0, len(remainder), 2):
        separator, part = remainder[index : index + 2]
        if _starts_new_clause(clauses[-1], separator, "".join(remainder[index + 1 :])):
            clauses.append(part)
        else:
            clauses[-1] += separator + part
    return clauses


def _starts_new_clause(previous_text: str, separator: str, following_text: str) -> bool:
    """Return True only where both sides are evidently statements. A list stays whole."""
    part = following_text.split(", ", maxsplit=1)[0]
    previous_words, words = split_words(previous_text), split_words(part)
    if not previous_words or not words or CONDITION_PATTERN.match(part):
        return False
    previous_form, form = classify_form(previous_text), classify_form(part)
    has_own_subject = form == "sentence" and words[0].split("'")[0] in LEXICON.subject_pronouns
    is_negation = words[0] == "no" and separator == ", " and not has_negation(previous_text)
    if previous_form == "sentence":
        # The halves of "you relax, we clean" mean little apart.
        is_separate = is_negation or (has_own_subject and min(len(previous_words), len(words)) > 4)
        return is_separate and previous_words[-1] not in FUNCTION_WORDS
    # "With one tap" and "the lid" are incomplete, and "easy on, easy off" is one phrase.
    if previous_form == "standalone" or previous_words[0] in INTRODUCTION_STARTS | {words[0]}:
        return False
    is_predicate = previous_form == "adjective" or (previous_form == "verb" and previous_words[1:])
    if form == "verb" or has_own_subject:
        # A short conjunct may lean on the first, as in "charges in an hour and runs for ten".
        return bool(is_predicate) and (separator == ", " or len(words) > 3)
    return is_negation or (
        separator == ", " and _is_separate_feature(previous_text, following_text)
    )


def _is_separate_feature(previous_text: str, following_text: str) -> bool:
    """Return True for the comma of "dimmable, made in Spain", but not of "soft, padded straps"."""
    part = following_text.split(", ", maxsplit=1)[0]
    previous_form, form = classify_form(previous_text), classify_form(part)
    if has_negation(f"{previous_text} {part}") or form not in ("adjective", "noun"):
        return False
    first_word, *other_words = split_words(part)
    if grammar.is_participle(first_word) and LEXICON.prepositions & set(other_words[:1]):
        return True
    takes_objects = LEXICON.prepositions & set(split_words(previous_text))
    is_modifier = " " not in previous_text and (form == "noun" or part != following_text)
    return previous_form in ("adjective", "noun") and not takes_objects and not is_modifier


def _shorten_clause(clause: str) -> str:
    if len(clause.split()) <= PREFERRED_WORD_COUNT:
        return clause
    shortened_clause = TRAILING_CLAUSE_PATTERN.sub("", clause)
    words = split_words(shortened_clause)
    return shortened_clause if len(words) >= 5 and words[-1] not in FUNCTION_WORDS else clause


def _is_speakable(clause: str) -> bool:
    words = split_words(clause)
    return (
        0 < len(words) <= MAX_WORD_COUNT
        and len(clause) <= MAX_CLAUSE_LENGTH
        and bool(re.search(r"[^\W\d_]", clause))
        and max(map(len, words)) <= 30
        and words[-1] not in LEXICON.conjunctions | {"a", "an", "the", "of", "your", "our"}
        and not PATTERNS.garbled.search(clause)
        and not PATTERNS.chat.search(clause)
        and not PATTERNS.label_direction.search(clause)
        and not PATTERNS.dependent.search(clause)
    )
