"""Checks a line's claims against the product's facts, by comparing words."""

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.data.phrases import FRAMES
from engine.script.facts.types import ProductFacts
from engine.script.text import grammar
from engine.script.text.words import find_content_words, find_numbers, has_negation, split_words
from engine.script.types import ScriptLine

FIGURE_SYMBOLS = frozenset("$€£¥%")
# These fields match facts, so their words are claims.
PATTERN_FIELDS = {"example", "pattern", "focus"}


def find_unsupported_claim(line: ScriptLine, product_facts: ProductFacts) -> str | None:
    """Return why the line goes beyond its source field, or None if it does not."""
    source_facts = [fact for fact in product_facts.facts if fact.source_field == line.source_field]
    source_texts = [f"{fact.text} {fact.continuation}" for fact in source_facts]
    if line.source_field == "price_text":
        source_texts.append(product_facts.price_text or "")
    source_text = "\n".join([product_facts.subject.short_name, *source_texts])

    if _find_figures(line.text) - _find_figures(source_text):
        return "has a number or currency that is not in its source field"
    if PATTERNS.chat.search(line.text) and not PATTERNS.chat.search(source_text):
        return "claims personal experience"
    if _find_claim_words(line.text, product_facts) - find_content_words(source_text):
        return "has a claim that is not in its source field"
    name_words = find_content_words(product_facts.subject.short_name)
    words = find_content_words(line.text) - name_words
    affirmed_text = " ".join(fact.text for fact in source_facts if not has_negation(fact.text))
    for fact in source_facts:
        negated_words = _find_negated_words(fact.text) - find_content_words(affirmed_text)
        is_used = negated_words and 2 * len(words & negated_words) >= len(negated_words)
        if is_used and not has_negation(line.text):
            return "drops a negation"
    return None


def _find_figures(text: str) -> set[str]:
    return find_numbers(text) | (set(text) & FIGURE_SYMBOLS)


def _find_negated_words(text: str) -> set[str]:
    words = text.split()
    index = next((index for index, word in enumerate(words) if has_negation(word)), len(words))
    return find_content_words(" ".join(words[index:]))


def _find_claim_words(text: str, product_facts: ProductFacts) -> set[str]:
    """Return the words of `text` that promise or describe, unless a claim-free phrase has them."""
    subject = product_facts.subject
    topics = filter(None, (fact.topic for fact in product_facts.facts))
    phrase_sources = [FRAMES, subject.category, *subject.angles.values(), *topics]
    phrase_text = " ".join(item.model_dump_json(exclude=PATTERN_FIELDS) for item in phrase_sources)
    words = set(split_words(text)) - set(split_words(f"{phrase_text} {subject.noun}"))
    descriptive_words = [
        word
        for word in words - FUNCTION_WORDS
        if word in LEXICON.materials | LEXICON.number_words
        or (grammar.can_be_adjective(word) and not word.endswith("ing"))
        or not grammar.is_common_word(word)
    ]
    promises = [match[0] for match in PATTERNS.claim.finditer(text)]
    return find_content_words(" ".join(descriptive_words + promises))
