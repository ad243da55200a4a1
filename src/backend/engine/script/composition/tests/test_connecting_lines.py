from collections import Counter

from engine.script.tests.builders import LAMP, write_lines


def test_no_connecting_line_is_repeated_in_a_batch():
    texts = [
        line.text for line in write_lines(LAMP) if line.role == "body" and not line.source_field
    ]

    assert set(Counter(texts).values()) == {1}
