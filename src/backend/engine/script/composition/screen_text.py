"""The text that an ad shows besides its subtitles: overlays and the end card."""

import re

from engine.script.facts.types import Fact, ProductFacts
from engine.script.text.words import capitalize_sentences
from engine.script.types import Angle

MAX_OVERLAY_LENGTH = 28

# The "has a " of "has a linen shade".
LEAD_IN_PATTERN = re.compile(r"^(we're |has |have )?(an? )?")


def format_label(fact: Fact) -> str:
    """Return the fact as a list item or an overlay shows it."""
    return capitalize_sentences(LEAD_IN_PATTERN.sub("", fact.text))


def build_overlay_text(fact: Fact) -> str | None:
    label = format_label(fact)
    return label if len(label) <= MAX_OVERLAY_LENGTH and not fact.is_caveat else None


def build_end_card_text(product_facts: ProductFacts, angle: Angle) -> str:
    subject = product_facts.subject
    phrases = subject.angles.get(angle, subject.angles["first_look"])
    lines = (
        capitalize_sentences(subject.short_name),
        product_facts.price_text,
        subject.fill_sentence(phrases.end_card),
    )
    return "\n".join(filter(None, lines))
