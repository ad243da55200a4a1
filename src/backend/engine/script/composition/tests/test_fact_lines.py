import re
from itertools import pairwise

import pytest

from engine.script.tests.builders import LAMP, write_lines, write_texts_containing
from engine.script.types import ProductDetails


@pytest.mark.parametrize(
    ("text", "expected_field"),
    [("shelf", "key_points"), ("linen shade", "description"), ("$48", "price_text")],
)
def test_claim_records_its_source_field(text, expected_field):
    source_fields = {line.source_field for line in write_lines(LAMP) if text in line.text}

    assert source_fields == {expected_field}


def test_negation_is_kept():
    texts = write_texts_containing(LAMP, "waterproof")

    assert {text.split(": ")[1] for text in texts} == {"it's not waterproof."}


def test_verb_agrees_with_a_plural_product():
    product = ProductDetails("Wool socks", key_points=("Fits inside most hiking and ski boots",))

    assert set(write_texts_containing(product, "hiking")) == {
        "They fit inside most hiking and ski boots."
    }


@pytest.mark.parametrize(
    "key_point",
    [
        "stepless dimming",
        "step by step instructions",
        "night readers",
        "wide jars",
        "easy to clean shade",
        "built in speaker",
        "lights and stand included",
        "handles on both sides",
        "receipt sent after",
        "founded in 1990",
        "shade screws on",
        "real essential oils",
    ],
)
def test_phrase_of_uncertain_form_gets_no_subject_or_article(key_point):
    texts = write_texts_containing(ProductDetails("Nova Lamp", key_points=(key_point,)), key_point)

    assert set(texts) == {f"{key_point.capitalize()}."}


@pytest.mark.parametrize("key_point", ["keeps its shape", "never shrinks or fades"])
def test_phrase_that_would_disagree_with_a_plural_product_gets_no_subject(key_point):
    texts = write_texts_containing(ProductDetails("Wool socks", key_points=(key_point,)), key_point)

    assert set(texts) == {f"{key_point.capitalize()}."}


@pytest.mark.parametrize("name", ["Drain Doctors", "Wax Melts Lavender"])
def test_product_of_unknown_kind_or_number_gets_neutral_wording(name):
    product = ProductDetails(name, key_points=("Pet safe", "Removes odors"), price_text="$20")

    text = " ".join(line.text for line in write_lines(product))

    assert re.findall(r"(?i)\b(?:they|these|it's pet|it removes|order|book|yours)\b", text) == []


def test_question_is_answered_by_a_full_clause():
    key_points = ("Deep pockets", "Machine washable", "Made in Peru")
    product = ProductDetails("Nova Jacket", key_points=key_points)

    answers = {line.text.partition("? ")[2] for line in write_lines(product)}

    assert answers.isdisjoint({"Deep pockets.", "Machine washable.", "Made in Peru."})


def test_packaging_is_what_the_product_comes_in():
    product = ProductDetails("Nova Tea", key_points=("Resealable pouch",))

    assert "It comes in a resealable pouch." in write_texts_containing(product, "pouch")


def test_packaging_that_is_only_part_of_a_word_in_the_name_is_not_the_product():
    product = ProductDetails("Satin Balm", key_points=("Recyclable tin",))

    assert "It comes in a recyclable tin." in write_texts_containing(product, "recyclable")


def test_two_lines_in_a_row_do_not_open_with_the_pronoun():
    key_points = ("Dimmable", "Clips to any shelf", "Weighted base", "Solid brass", "Sturdy")
    lines = write_lines(ProductDetails("Nova Lamp", key_points=key_points))

    first_words = [re.match(r"\w*", line.text)[0] if line.source_field else "" for line in lines]

    assert ("It", "It") not in pairwise(first_words)


def test_dependent_sentence_is_said_only_after_the_one_it_refers_to():
    product = ProductDetails("Nova Lamp", description="Includes two shades. We dye them for you.")

    texts = write_texts_containing(product, "dye")

    assert {text.endswith("two shades. We dye them for you.") for text in texts} == {True}


def test_line_does_not_say_the_product_noun_beside_its_verb():
    product = ProductDetails("Harbor", description="A dark roast.", key_points=("Roasted daily",))

    texts = write_texts_containing(product, "roasted daily")

    assert {"dark roast" in text for text in texts} == {False}
