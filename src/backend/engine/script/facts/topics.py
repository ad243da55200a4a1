"""Finds what a fact is about, such as battery life."""

import re

from engine.script.data.phrases import CATEGORIES, TOPICS, Topic
from engine.script.subject.types import Subject
from engine.script.text.words import has_negation

# A longer fact may mention a topic's keyword without being about it.
MAX_TOPIC_WORD_COUNT = 10


def find_topic(text: str, subject: Subject) -> Topic | None:
    """Return the first topic that suits the product and that `text` affirms."""
    if len(text.split()) > MAX_TOPIC_WORD_COUNT:
        return None
    for topic in TOPICS.values():
        if _suits_subject(topic, subject) and _affirms_topic(text, topic):
            return topic
    return None


def _suits_subject(topic: Topic, subject: Subject) -> bool:
    if topic.is_goods_only and not subject.is_goods:
        return False
    categories = [CATEGORIES[name] for name in topic.categories]
    return not categories or subject.category in categories


def _affirms_topic(text: str, topic: Topic) -> bool:
    """Return True for "fully waterproof", and False for "not waterproof"."""
    match = re.search(topic.pattern, text.lower())
    if match is None:
        return False
    # A negation in a label, as in "no worries: waterproof", does not reach past the colon.
    _, _, text_before = text[: match.start()].rpartition(": ")
    return not has_negation(text_before)
