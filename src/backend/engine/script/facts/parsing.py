"""Turns clauses into facts, in grammatical forms that the writer's sentences can carry."""

import re
from collections.abc import Sequence
from dataclasses import replace

from engine.script.data.lexicon import LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.data.rewrites import REWRITES, apply_rewrites
from engine.script.facts.references import group_clauses
from engine.script.facts.topics import find_topic
from engine.script.facts.types import Fact
from engine.script.subject.types import Subject
from engine.script.text import grammar
from engine.script.text.casing import normalize_case
from engine.script.text.forms import Form, classify_form
from engine.script.text.words import split_words
from engine.script.types import SourceField

# The "fades" of "never shrinks or fades".
LATER_CONJUNCT_PATTERN = re.compile(r"(?:,| and| or| but| yet| then) (?:\w+ly )?(\w+)")
# The "its" of "keeps its shape".
SINGULAR_PRONOUN_PATTERN = re.compile(r"\bit(s|self)?\b")


def parse_facts(clauses: Sequence[str], source_field: SourceField, subject: Subject) -> list[Fact]:
    return [
        replace(parse_fact(clause, source_field, subject), continuation=continuation)
        for clause, continuation in group_clauses(clauses, subject)
    ]


def parse_fact(clause: str, source_field: SourceField, subject: Subject) -> Fact:
    text = apply_rewrites(normalize_case(clause, subject.short_name), REWRITES.clause)
    if PATTERNS.volume.search(text):
        text = f"comes in {grammar.add_indefinite_article(text)} size"
    elif subject.is_goods:
        text = _strip_product_subject(text, subject)
    elif PATTERNS.provider_attribute.search(text):
        text = f"we've been {text}" if " since " in text else f"we're {text}"
    elif subject.category.kind == "service" and PATTERNS.accepted_group.search(text):
        return Fact(f"{text} are welcome", "sentence", source_field)
    form = _classify_fact(text, subject)
    is_singular_noun = form == "noun" and split_words(text)[-1] in LEXICON.count_nouns
    if is_singular_noun and not grammar.has_article(text):
        text = grammar.add_indefinite_article(text)
    return Fact(text, form, source_field, find_topic(text, subject))


def _classify_fact(text: str, subject: Subject) -> Form:
    """Return the form of `text`, or "fragment" where that would disagree with a plural product."""
    form = classify_form(text)
    if not (subject.is_plural and subject.is_goods):
        return form
    if form == "fragment" and _counts_product(text, subject):
        return "noun"
    if form in ("adjective", "verb") and _needs_singular_subject(text, form):
        return "fragment"
    return form


def _counts_product(text: str, subject: Subject) -> bool:
    """Return True for "26 beech blocks" when the product is blocks."""
    return bool(re.match(rf"\d+ (\w+ )?{subject.noun}( for |$)", text))


def _needs_singular_subject(text: str, form: Form) -> bool:
    """Return True when `text` would keep a singular word after its first verb is pluralised."""
    later_words = LATER_CONJUNCT_PATTERN.findall(text)
    has_later_verb = form == "verb" and any(map(grammar.is_third_person_verb, later_words))
    return has_later_verb or bool(SINGULAR_PRONOUN_PATTERN.search(text))


def _strip_product_subject(text: str, subject: Subject) -> str:
    """Reduce "our mugs are glazed by hand" to "glazed by hand", which fits more sentences."""
    match = _compile_product_sentence_pattern(subject).fullmatch(text)
    # "The lid of the mug is oak" is about the lid.
    if not match or LEXICON.prepositions & set(split_words(match["subject"])):
        return text
    copula, predicate = match["copula"], match["predicate"]
    # The verb of "soft, and can be folded" would be left without its subject.
    has_second_verb = copula and LEXICON.auxiliaries & set(split_words(predicate))
    is_predicate = _classify_fact(predicate, subject) == ("adjective" if copula else "verb")
    return predicate if is_predicate and not has_second_verb else text


def _compile_product_sentence_pattern(subject: Subject) -> re.Pattern[str]:
    """Match "it's dimmable", "this small lamp folds flat" and "Nova is cordless"."""
    noun = re.escape((subject.noun or subject.spoken_name).split()[-1])
    noun_phrase = rf"(?:this|these|our|the) (?:[\w%-]+ ){{0,3}}{noun}"
    return re.compile(
        rf"(?P<subject>it|they|{noun_phrase}|{re.escape(subject.short_name)})"
        r"(?P<copula> is|(?<=it)'s| are|'re)? (?P<predicate>.+)",
        re.IGNORECASE,
    )
