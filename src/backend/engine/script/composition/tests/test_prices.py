from dataclasses import replace

import pytest

from engine.script.tests.builders import LAMP, write_texts_containing


def test_minimum_price_is_spoken_as_a_minimum():
    texts = write_texts_containing(replace(LAMP, price_text="From $48"), "$48")

    assert {"start" in text.lower() for text in texts} == {True}


@pytest.mark.parametrize(
    ("price_text", "expected"),
    [
        ("$48 - $60", {"Prices run from $48 to $60.", "It costs between $48 and $60."}),
        ("$48 (was $60)", {"It's $48, down from $60.", "Was $60, now $48."}),
    ],
)
def test_price_with_two_amounts_is_spoken_as_a_sentence(price_text, expected):
    assert set(write_texts_containing(replace(LAMP, price_text=price_text), "$48")) == expected
