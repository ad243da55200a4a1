import pytest

from engine.script.facts.extraction import extract_product_facts
from engine.script.types import ProductDetails


def extract_facts(name, description, key_points=()):
    return extract_product_facts(ProductDetails(name, "", description, key_points)).facts


@pytest.mark.parametrize(
    ("name", "sentence", "next_sentence"),
    [
        ("Desk lamp", "Includes two bulbs.", "They last for years."),
        ("Desk lamp", "The shade is linen.", "It is washable."),
        ("Desk lamp", "Dims at night.", "This saves you power."),
        ("Earbuds", "Includes a case.", "It is waterproof."),
    ],
)
def test_sentence_that_refers_to_a_fact_is_its_continuation(name, sentence, next_sentence):
    [fact] = extract_facts(name, f"{sentence} {next_sentence}")

    assert fact.continuation == next_sentence


def test_sentence_that_refers_to_dropped_text_is_dropped():
    assert extract_facts("Desk lamp", "See our other shades. They are washable.") == ()


def test_continuation_is_kept_when_a_key_point_repeats_its_fact():
    description = "Includes two bulbs. They last for years."

    [fact] = extract_facts("Desk lamp", description, key_points=("Includes two bulbs",))

    assert fact.continuation == "They last for years."
