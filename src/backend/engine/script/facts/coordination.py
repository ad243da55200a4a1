"""Splits a sentence at each comma or "and" that separates two statements. A list stays whole."""

import re

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.text import grammar
from engine.script.text.forms import classify_form
from engine.script.text.words import get_word, has_negation, split_words, strip_contraction

INTRODUCTION_STARTS = (LEXICON.prepositions | LEXICON.determiners | {"featuring"}) - {"a", "an"}

# The separators of "soft, warm and dry", outside parentheses.
SEPARATOR_PATTERN = re.compile(r"(, and |, | and )(?![^(]*\))")
# "but only on the lowest setting"
CONDITION_PATTERN = re.compile(r"^(?:but|except|unless|if|when|only|excluding|depending)\b", re.I)


def split_coordination(text: str) -> list[str]:
    # Parts are at the even indexes, and their separators at the odd ones.
    tokens = SEPARATOR_PATTERN.split(text)
    clauses = [tokens[0]]
    for index in range(1, len(tokens), 2):
        separator, part = tokens[index], tokens[index + 1]
        if _starts_new_clause(clauses[-1], separator, "".join(tokens[index + 1 :])):
            clauses.append(part)
        else:
            clauses[-1] += separator + part
    return clauses


def _starts_new_clause(clause: str, separator: str, remainder: str) -> bool:
    """Return True only where `clause` and the start of `remainder` are evidently statements."""
    part, _, _ = remainder.partition(", ")
    clause_words, part_words = split_words(clause), split_words(part)
    if not clause_words or not part_words or CONDITION_PATTERN.match(part):
        return False
    clause_form = classify_form(clause)
    is_comma = separator == ", "
    # "Soft, no seams" is two statements, and "no glare, no hum" one.
    starts_negation = is_comma and part_words[0] == "no" and not has_negation(clause)
    if clause_form == "sentence":
        # The halves of "you relax, we clean" mean little apart.
        are_both_long = min(len(clause_words), len(part_words)) > 4
        is_separate = starts_negation or (_has_pronoun_subject(part) and are_both_long)
        return is_separate and clause_words[-1] not in FUNCTION_WORDS
    # "With one tap" and "the lid" are incomplete, and "easy on, easy off" is one phrase.
    is_incomplete = clause_words[0] in INTRODUCTION_STARTS or clause_words[0] == part_words[0]
    if clause_form == "standalone" or is_incomplete:
        return False
    if classify_form(part) == "verb" or _has_pronoun_subject(part):
        # A short conjunct may depend on the first, as in "charges in an hour and runs for ten".
        return _is_predicate(clause) and (is_comma or len(part_words) > 3)
    is_last_part = part == remainder
    return starts_negation or (is_comma and _is_separate_feature(clause, part, is_last_part))


def _has_pronoun_subject(text: str) -> bool:
    first_word = strip_contraction(split_words(text)[0])
    return first_word in LEXICON.subject_pronouns and classify_form(text) == "sentence"


def _is_predicate(text: str) -> bool:
    form = classify_form(text)
    return form == "adjective" or (form == "verb" and len(split_words(text)) > 1)


def _is_separate_feature(clause: str, part: str, is_last_part: bool) -> bool:
    """Return True for the comma of "dimmable, made in Spain", but not of "soft, padded straps"."""
    part_form = classify_form(part)
    if has_negation(f"{clause} {part}") or part_form not in ("adjective", "noun"):
        return False
    part_words = split_words(part)
    if grammar.is_participle(part_words[0]) and get_word(part_words, 1) in LEXICON.prepositions:
        return True
    takes_objects = LEXICON.prepositions & set(split_words(clause))
    is_modifier = " " not in clause and (part_form == "noun" or not is_last_part)
    return classify_form(clause) in ("adjective", "noun") and not takes_objects and not is_modifier
