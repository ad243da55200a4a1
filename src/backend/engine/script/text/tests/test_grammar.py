import pytest

from engine.script.text.grammar import pluralize_verb


@pytest.mark.parametrize(
    ("verb_phrase", "expected"),
    [
        ("holds keys and covers", "hold keys and covers"),
        ("never shrinks", "never shrink"),
        ("doesn't itch", "don't itch"),
    ],
)
def test_only_the_verb_is_pluralised(verb_phrase, expected):
    assert pluralize_verb(verb_phrase) == expected
