"""Writes the text that is posted with an ad."""

import re
from random import Random

from engine.script.composition.picker import PhrasePicker
from engine.script.composition.prices import write_price_line
from engine.script.composition.screen_text import format_label
from engine.script.data.phrases import FRAMES
from engine.script.facts.extraction import extract_product_facts
from engine.script.facts.types import ProductFacts
from engine.script.subject.types import Subject
from engine.script.text.words import contains_words
from engine.script.types import ProductDetails

MAX_FACT_COUNT = 4
MAX_HASHTAG_COUNT = 5
MAX_HASHTAG_LENGTH = 24


def write_caption(
    product: ProductDetails, hook: str, previous_caption: str | None, seed: int
) -> str:
    """Return `hook`, the name, facts, the price, a call to action and hashtags.

    The introduction and the call to action differ from those of `previous_caption`.
    """
    product_facts = extract_product_facts(product)
    subject = product_facts.subject
    random = Random(seed)

    def pick_new_sentence(frame_name: str) -> str:
        sentences = [subject.fill_sentence(template) for template in FRAMES.caption[frame_name]]
        new_sentences = [text for text in sentences if text not in (previous_caption or "")]
        return random.choice(new_sentences or sentences)

    price_line = write_price_line(product_facts, PhrasePicker(random))
    call_to_action = pick_new_sentence(subject.category.kind)
    paragraphs = [
        f"{hook}\n{pick_new_sentence('intros')}".strip(),
        _format_facts(product_facts, hook, random),
        f"{price_line.text} {call_to_action}" if price_line else call_to_action,
        _format_hashtags(subject, random),
    ]
    return "\n\n".join(filter(None, paragraphs))


def _format_facts(product_facts: ProductFacts, hook: str, random: Random) -> str:
    facts = [
        fact
        for fact in product_facts.facts
        if not fact.is_caveat and not contains_words(hook, fact.text)
    ]
    shortest_facts = sorted(facts, key=lambda fact: len(fact.text))[: MAX_FACT_COUNT + 2]
    random.shuffle(shortest_facts)
    bullet = random.choice(FRAMES.caption["bullets"])
    return "\n".join(f"{bullet} {format_label(fact)}" for fact in shortest_facts[:MAX_FACT_COUNT])


def _format_hashtags(subject: Subject, random: Random) -> str:
    category_tags = sorted(subject.category.hashtags)
    random.shuffle(category_tags)
    names = [subject.short_name, subject.noun or "", *category_tags, *FRAMES.caption["hashtags"]]
    tags = dict.fromkeys(re.sub(r"\W", "", name.lower()) for name in names)
    valid_tags = [tag for tag in tags if 0 < len(tag) <= MAX_HASHTAG_LENGTH and not tag.isdigit()]
    return " ".join(f"#{tag}" for tag in valid_tags[:MAX_HASHTAG_COUNT])
