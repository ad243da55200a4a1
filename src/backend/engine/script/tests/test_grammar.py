import pytest

from engine.script.grammar import pluralise_verbs


@pytest.mark.parametrize(
    ("verb_phrase", "expected"),
    [
        ("holds keys and covers", "hold keys and covers"),
        ("softens, warms and protects", "soften, warm and protect"),
        ("stretches well but keeps its shape", "stretch well but keep their shape"),
        ("never shrinks or fades", "never shrink or fade"),
        ("doesn't itch", "don't itch"),
    ],
)
def test_every_verb_and_no_noun_is_pluralised(verb_phrase, expected):
    assert pluralise_verbs(verb_phrase) == expected
