"""Turns the product's fields into facts: the only source of a script's claims."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace

from engine.script import grammar
from engine.script.casing import normalize_case
from engine.script.clauses import extract_clauses
from engine.script.cleaning import clean_lines
from engine.script.forms import Form, classify_form, find_head_words
from engine.script.language import detect_product_language
from engine.script.lexicon import LEXICON, PATTERNS, apply_rewrites
from engine.script.phrases import CATEGORIES, TOPICS, Topic
from engine.script.subject import Subject, build_subject
from engine.script.types import ProductDetails, ShotIntent, SourceField
from engine.script.words import find_content_words, find_numbers, has_negation, split_words

# A longer fact may mention a topic's keyword without being about it.
MAX_TOPIC_WORD_COUNT = 10


@dataclass(frozen=True)
class Fact:
    """One statement, cased for the middle of a sentence. A verb phrase is in the singular."""

    text: str
    form: Form
    source_field: SourceField
    topic: Topic | None = field(default=None, compare=False)
    # True for an opening statement of the description that says what the product is or does.
    is_summary: bool = False

    @property
    def is_definition(self) -> bool:
        return self.is_summary and self.form == "identity"

    @property
    def is_caveat(self) -> bool:
        return bool(PATTERNS.caveat.search(self.text))

    @property
    def is_offer(self) -> bool:
        return self.topic is TOPICS["offer"] and not self.is_caveat

    @property
    def shot_intent(self) -> ShotIntent:
        if self.topic:
            return self.topic.shot_intent
        return "use" if self.form in ("verb", "sentence", "standalone") else "detail"

    def get_agreeing_text(self, subject: Subject) -> str:
        """Return the text with its verbs in the grammatical number of `subject`."""
        is_plural_verb = self.form == "verb" and subject.is_plural and subject.is_goods
        return grammar.pluralize_verb(self.text) if is_plural_verb else self.text


@dataclass(frozen=True)
class ProductFacts:
    subject: Subject
    facts: tuple[Fact, ...]
    price_text: str | None
    # The fields as the seller wrote them.
    source_text: str


def extract_product_facts(product: ProductDetails) -> ProductFacts:
    language = detect_product_language(product)
    # "Nova is a reading lamp" says what "a reading lamp" does.
    definition_pattern = rf"(?i)^(?:the )?{re.escape(product.name)} is (?=an? )"
    description_clauses = [
        re.sub(definition_pattern, "", clause) if index == 0 else clause
        for index, clause in enumerate(extract_clauses(product.description, language))
        if not PATTERNS.shop_policy.search(clause)
    ]
    subject = build_subject(product, description_clauses)
    key_point_clauses = extract_clauses("\n".join(product.key_points), language)
    facts = [
        *(_build_fact(clause, "key_points", subject) for clause in key_point_clauses),
        *_build_description_facts(description_clauses, subject),
    ]
    stated_numbers = find_numbers(" ".join(fact.text for fact in facts))
    facts += [
        _build_fact(attribute, "name", subject)
        for attribute in _find_title_attributes(product.name)
        if not find_numbers(attribute) & stated_numbers
    ]
    price_text = " ".join(clean_lines(product.price_text or "")).rstrip(".!")
    source_text = "\n".join((product.name, product.description, *product.key_points, price_text))
    return ProductFacts(subject, _drop_duplicates(facts, subject), price_text or None, source_text)


def _build_fact(clause: str, source_field: SourceField, subject: Subject) -> Fact:
    text = apply_rewrites(normalize_case(clause, subject.short_name), LEXICON.clause_rewrites)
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
    return Fact(text, form, source_field, _find_topic(text, subject))


def _classify_fact(text: str, subject: Subject) -> Form:
    """Return the form of `text`, or "fragment" where that would disagree with a plural product."""
    form = classify_form(text)
    if not (subject.is_plural and subject.is_goods):
        return form
    if form == "fragment" and re.match(rf"\d+ (\w+ )?{subject.noun}( for |$)", text):
        return "noun"
    later_words = re.findall(r"(?:,| and| or| but| yet| then) (?:\w+ly )?(\w+)", text)
    has_singular_word = re.search(r"\bit(s|self)?\b", text) or (
        form == "verb" and any(map(grammar.is_third_person_verb, later_words))
    )
    return "fragment" if has_singular_word and form in ("adjective", "verb") else form


def _find_topic(text: str, subject: Subject) -> Topic | None:
    """Return the first topic that suits the product and matches without a negation before it."""
    if len(text.split()) > MAX_TOPIC_WORD_COUNT:
        return None
    for topic in TOPICS.values():
        categories = [CATEGORIES[name] for name in topic.categories] or [subject.category]
        is_suitable = subject.category in categories and (
            subject.is_goods or not topic.is_goods_only
        )
        match = re.search(topic.pattern, text.lower())
        if is_suitable and match and not has_negation(text[: match.start()].rpartition(": ")[2]):
            return topic
    return None


def _strip_product_subject(text: str, subject: Subject) -> str:
    """Reduce "our mugs are glazed by hand" to "glazed by hand", which fits more sentences."""
    noun = re.escape((subject.noun or subject.spoken_name).split()[-1])
    subject_pattern = (
        rf"it|they|(?:this|these|our|the) (?:[\w%-]+ ){{0,3}}{noun}|{re.escape(subject.short_name)}"
    )
    match = re.fullmatch(rf"({subject_pattern})( is|(?<=it)'s| are|'re)? (.+)", text, re.IGNORECASE)
    if not match or LEXICON.prepositions & set(split_words(match[1])):
        return text
    copula, predicate = match[2], match[3]
    # The verb of "soft, and can be folded" would be left without its subject.
    has_second_verb = copula and LEXICON.auxiliaries & set(split_words(predicate))
    is_predicate = _classify_fact(predicate, subject) == ("adjective" if copula else "verb")
    return predicate if is_predicate and not has_second_verb else text


def _build_description_facts(clauses: Sequence[str], subject: Subject) -> Iterator[Fact]:
    for index, clause in enumerate(clauses):
        fact = _build_fact(clause, "description", subject)
        is_verbless = fact.form in ("noun", "fragment")
        # A lone word or "The details" is a heading.
        if is_verbless and re.fullmatch(r"(the (\S+ )?)?\S+", fact.text):
            continue
        if index > 0:
            yield fact
        elif is_verbless and grammar.has_article(clause) and _defines_product(fact.text, subject):
            yield from _split_definition(fact.text, subject)
        else:
            names_product = subject.noun is not None and subject.noun in fact.text
            yield replace(fact, is_summary=names_product or not subject.is_goods)


def _defines_product(noun_phrase: str, subject: Subject) -> bool:
    """Return True for "a reading lamp", and False for the motif "a little fox" of a lamp."""
    return find_head_words(noun_phrase)[-1] in split_words(subject.noun or subject.short_name)[-1:]


def _split_definition(text: str, subject: Subject) -> list[Fact]:
    """Split "a lamp with a brass base" into "a lamp" and "has a brass base"."""
    identity, _, feature = text.partition(" with ")
    is_simple = split_words(identity) == find_head_words(text) and " that " not in feature
    if not (feature and is_simple and subject.is_goods):
        return [Fact(text, "identity", "description", is_summary=True)]
    return [
        Fact(identity.rstrip(","), "identity", "description", is_summary=True),
        _build_fact(f"has {feature}", "description", subject),
    ]


def _find_title_attributes(name: str) -> Iterator[str]:
    title = ", ".join(clean_lines(name))
    for pattern in (PATTERNS.title_attribute, PATTERNS.title_feature):
        for match in pattern.finditer(title):
            segment = title[: match.start()].split(",")[-1]
            # In "Bag with Waterproof Lining" the attribute is not the product's.
            describes_part = {"with", "for"} & set(split_words(segment))
            if not describes_part and not has_negation(" ".join(segment.split()[-1:])):
                yield match[0]


def _drop_duplicates(facts: Sequence[Fact], subject: Subject) -> tuple[Fact, ...]:
    """Drop facts that repeat the name or most of an earlier fact."""
    name_words = find_content_words(subject.short_name)
    words_by_fact: dict[Fact, set[str]] = {}
    for fact in facts:
        words = find_content_words(fact.text) - name_words
        is_duplicate = any(
            len(words & earlier_words) > 0.7 * len(words)
            or (earlier_words <= words and len(words) <= len(earlier_words) + 2)
            for earlier_words in words_by_fact.values()
        )
        if words and not is_duplicate:
            words_by_fact[fact] = words
    return tuple(words_by_fact)
