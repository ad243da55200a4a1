"""Reads the facts of the description, whose opening statement may say what the product is."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from engine.script.data.patterns import PATTERNS
from engine.script.facts.clauses import extract_clauses
from engine.script.facts.parsing import parse_fact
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
    if clauses:
        clauses[0] = _strip_defined_name(clauses[0], product.name)
    return [clause for clause in clauses if not PATTERNS.shop_policy.search(clause)]


def parse_description_facts(clauses: Sequence[str], subject: Subject) -> Iterator[Fact]:
    for index, clause in enumerate(clauses):
        fact = parse_fact(clause, "description", subject)
        is_verbless = fact.form in ("noun", "fragment")
        if is_verbless and HEADING_PATTERN.fullmatch(fact.text):
            continue
        if index > 0:
            yield fact
        elif is_verbless and grammar.has_article(clause) and _defines_product(fact.text, subject):
            yield from _split_definition(fact.text, subject)
        else:
            names_product = subject.noun is not None and contains_words(fact.text, subject.noun)
            yield replace(fact, is_summary=names_product or not subject.is_goods)


def _strip_defined_name(clause: str, name: str) -> str:
    """Reduce "Nova is a reading lamp" to "a reading lamp"."""
    return re.sub(rf"^(?:the )?{re.escape(name)} is (?=an? )", "", clause, flags=re.IGNORECASE)


def _defines_product(noun_phrase: str, subject: Subject) -> bool:
    """Return True for "a reading lamp", and False for the motif "a little fox" of a lamp."""
    product_words = split_words(subject.noun or subject.short_name)
    return find_head_words(noun_phrase)[-1] == get_word(product_words, -1)


def _split_definition(text: str, subject: Subject) -> list[Fact]:
    """Split "a lamp with a brass base" into "a lamp" and "has a brass base"."""
    identity, _, feature = text.partition(" with ")
    is_simple = split_words(identity) == find_head_words(text) and " that " not in feature
    if not (feature and is_simple and subject.is_goods):
        return [Fact(text, "identity", "description", is_summary=True)]
    return [
        Fact(identity.rstrip(","), "identity", "description", is_summary=True),
        parse_fact(f"has {feature}", "description", subject),
    ]
