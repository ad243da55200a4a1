import pytest

from engine.script.text.language import find_non_english_fields, is_english
from engine.script.types import ProductDetails


@pytest.mark.parametrize(
    "text", ["vegan", "500 ml", "bakuchiol and squalane", "IP67", "Matcha latte"]
)
def test_short_or_technical_text_counts_as_english(text):
    assert is_english(text)


@pytest.mark.parametrize(
    "text", ["hecho a mano", "Sehr leicht und stabil", "手工制作", "из дерева"]
)
def test_other_language_is_recognised(text):
    assert not is_english(text)


def test_unknown_word_follows_the_language_around_it():
    assert not is_english("Handgemacht", context_language="de")


def test_only_fields_with_other_language_text_are_reported():
    product = ProductDetails(
        "Lampe Soleil", description="A brass lamp.", key_points=("Fabriquée à la main en France",)
    )

    assert find_non_english_fields(product) == ["key_points"]


def test_name_in_another_script_is_reported():
    assert find_non_english_fields(ProductDetails("台灯")) == ["name"]


def test_english_words_in_a_japanese_listing_are_english():
    assert is_english("Leakproof stainless tumbler", context_language="ja")
