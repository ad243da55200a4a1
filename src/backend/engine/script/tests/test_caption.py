import pytest

from engine.script.caption import write_caption
from engine.script.types import ProductDetails

LAMP = ProductDetails("Nova Lamp", key_points=("Clips to any shelf",), price_text="$48")
HOOK = "Reading in the dark?"


@pytest.mark.parametrize(
    ("index", "expected"), [(0, "Nova Lamp"), (1, " Clips to any shelf"), (2, "$48")]
)
def test_caption_paragraphs_are_in_order(index, expected):
    paragraphs = write_caption(LAMP, HOOK, None, seed=1).split("\n\n")

    assert expected in paragraphs[index]


def test_caption_opens_with_the_hook():
    assert write_caption(LAMP, HOOK, None, seed=1).startswith("Reading in the dark?\n")


def test_caption_ends_with_the_hashtags_of_the_name_and_category():
    _, _, _, hashtags = write_caption(LAMP, HOOK, None, seed=1).split("\n\n")

    assert set(hashtags.split()) == {
        "#novalamp",
        "#lamp",
        "#homedecor",
        "#interiorinspo",
        "#homefinds",
    }


def test_caption_differs_from_the_previous_one_even_with_the_same_seed():
    previous_caption = write_caption(LAMP, HOOK, None, seed=1)

    assert write_caption(LAMP, HOOK, previous_caption, seed=1) != previous_caption


def test_caption_keeps_a_fact_that_is_only_part_of_a_word_in_the_hook():
    product = ProductDetails("Nova Lamp", key_points=("Oak",))

    assert " Oak\n" in write_caption(product, "Soaking up a book?", None, seed=1)
