"""Reads the facts that a search title states, such as "Waterproof" and "48H Playtime"."""

from collections.abc import Iterator, Sequence

from engine.script.data.patterns import PATTERNS
from engine.script.facts.parsing import parse_fact
from engine.script.facts.types import Fact
from engine.script.subject.types import Subject
from engine.script.text.cleaning import clean_lines
from engine.script.text.words import find_numbers, get_word, has_negation, split_words


def parse_title_facts(name: str, subject: Subject, stated_facts: Sequence[Fact]) -> list[Fact]:
    """Return the attributes in `name`, except those whose number or topic is in `stated_facts`."""
    stated_numbers = find_numbers(" ".join(fact.text for fact in stated_facts))
    stated_topics = [fact.topic for fact in stated_facts if fact.topic]
    facts = [parse_fact(attribute, "name", subject) for attribute in _find_attributes(name)]
    return [
        fact
        for fact in facts
        if fact.topic not in stated_topics and not find_numbers(fact.text) & stated_numbers
    ]


def _find_attributes(name: str) -> Iterator[str]:
    title = ", ".join(clean_lines(name))
    for pattern in (PATTERNS.title_attribute, PATTERNS.title_feature):
        for match in pattern.finditer(title):
            _, _, text_before = title[: match.start()].rpartition(",")
            # In "Bag with Waterproof Lining" the attribute is not the product's.
            describes_part = {"with", "for"} & set(split_words(text_before))
            is_negated = has_negation(get_word(text_before.split(), -1))
            if not describes_part and not is_negated:
                yield match[0]
