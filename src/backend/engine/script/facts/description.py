"""Reads the facts of the description, whose opening statement may say what the product is."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from engine.script.data.patterns import PATTERNS
from engine.script.facts.clauses import extract_clauses
from engine.script.facts.parsing import parse_fact, parse_facts
from engine.script.facts.types import Fact
from engine.script.subject.types import Subject
from engine.script.text import grammar
from engine.script.text.forms import find_head_words
from engine.script.text.words import contains_words, get_word, split_words
from engine.script.types import ProductDetails

# "features", "the details", "the small print"
HEADING_PATTERN = re.compile(r"(the (\S+ )?)?\S+")


def extract_description_clauses(product: ProductDetails, language: str) -> list[str]:
    clauses = extract_clauses(product.description, language)
    return [
        "" if PATTERNS.shop_policy.search(clause) else _strip_defined_name(clause, product.name)
        for clause in clauses
    ]


def parse_description_facts(clauses: Sequence[str], subject: Subject) -> Iterator[Fact]:
    for index, fact in enumerate(parse_facts(clauses, "description", subject)):
        is_verbless = fact.form in ("noun", "fragment")
        if is_verbless and HEADING_PATTERN.fullmatch(fact.text):
            continue
        if index > 0:
            yield fact
        elif is_verbless and _defines_product(fact.text, subject):
            yield from _split_definition(fact, subject)
        else:
            names_product = subject.noun is not None and contains_words(fact.text, subject.noun)
            yield replace(fact, is_summary=names_product or not subject.is_goods)


def _strip_defined_name(clause: str, name: str) -> str:
    """Reduce "Nova is a reading lamp" to "a reading lamp"."""
    return re.sub(rf"^(?:the )?{re.escape(name)} is (?=an? )", "", clause, flags=re.IGNORECASE)


def _defines_product(noun_phrase: str, subject: Subject) -> bool:
    """Return True for "a reading lamp", and False for the motif "a little fox" of a lamp."""
    head = get_word(split_words(subject.noun or subject.short_name), -1)
    return grammar.has_article(noun_phrase) and find_head_words(noun_phrase)[-1] == head


def _split_definition(fact: Fact, subject: Subject) -> list[Fact]:
    """Split "a lamp with a brass base" into "a lamp" and "has a brass base"."""
    definition = replace(fact, form="identity", topic=None, is_summary=True)
    identity, _, feature = fact.text.partition(" with ")
    is_simple = split_words(identity) == find_head_words(fact.text) and " that " not in feature
    if fact.continuation or not (feature and is_simple and subject.is_goods):
        return [definition]
    feature_fact = parse_fact(f"has {feature}", "description", subject)
    return [replace(definition, text=identity.rstrip(",")), feature_fact]
