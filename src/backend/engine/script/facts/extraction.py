"""Turns the product's fields into its subject, facts and price."""

from collections.abc import Sequence

from engine.script.facts.clauses import extract_clauses
from engine.script.facts.description import extract_description_clauses, parse_description_facts
from engine.script.facts.parsing import parse_facts
from engine.script.facts.title import parse_title_facts
from engine.script.facts.types import Fact, ProductFacts
from engine.script.subject.identification import build_subject
from engine.script.subject.types import Subject
from engine.script.text.cleaning import clean_text
from engine.script.text.language import detect_product_language
from engine.script.text.words import find_content_words
from engine.script.types import ProductDetails

# A fact is a duplicate when an earlier one has more than this fraction of its words,
MAX_SHARED_WORD_RATIO = 0.7
# or when it adds fewer than this many words to an earlier one.
MIN_NEW_WORD_COUNT = 3


def extract_product_facts(product: ProductDetails) -> ProductFacts:
    language = detect_product_language(product)
    description_clauses = extract_description_clauses(product, language)
    key_point_clauses = extract_clauses("\n".join(product.key_points), language)
    subject = build_subject(product, next(filter(None, description_clauses), ""))

    facts = parse_facts(key_point_clauses, "key_points", subject)
    facts += parse_description_facts(description_clauses, subject)
    facts += parse_title_facts(product.name, subject, facts)

    price_text = clean_text(product.price_text or "").rstrip(".!")
    source_text = "\n".join((product.name, product.description, *product.key_points, price_text))
    return ProductFacts(subject, _drop_duplicates(facts, subject), price_text or None, source_text)


def _drop_duplicates(facts: Sequence[Fact], subject: Subject) -> tuple[Fact, ...]:
    """Drop facts that repeat the name, an earlier fact or a fact that has a continuation."""
    name_words = find_content_words(subject.short_name)
    words_by_fact: dict[Fact, set[str]] = {}
    for fact in sorted(facts, key=lambda fact: not fact.continuation):
        words = find_content_words(fact.text) - name_words
        if words and not any(_repeats_words(words, other) for other in words_by_fact.values()):
            words_by_fact[fact] = words
    return tuple(sorted(words_by_fact, key=facts.index))


def _repeats_words(words: set[str], earlier_words: set[str]) -> bool:
    is_mostly_shared = len(words & earlier_words) > MAX_SHARED_WORD_RATIO * len(words)
    adds_little = earlier_words <= words and len(words - earlier_words) < MIN_NEW_WORD_COUNT
    return is_mostly_shared or adds_little
