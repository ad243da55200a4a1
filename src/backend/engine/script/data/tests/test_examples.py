import re

import pytest

from engine.script.data.files import DATA_DIRECTORY, read_data_file
from engine.script.data.phrases import TOPICS
from engine.script.data.rewrites import REWRITES, apply_rewrites

FOCUS_PATTERNS = [
    angle.get("focus", {})
    for path in sorted(DATA_DIRECTORY.glob("angles/*.yaml"))
    for angle in read_data_file(path).values()
]
PATTERN_EXAMPLES = [
    item
    for alternatives in (*read_data_file("patterns.yaml").values(), *FOCUS_PATTERNS)
    for item in alternatives.items()
]


@pytest.mark.parametrize(("example", "pattern"), PATTERN_EXAMPLES)
def test_pattern_matches_its_example(example, pattern):
    assert re.search(pattern, example, re.IGNORECASE)


@pytest.mark.parametrize("rewrite", [*REWRITES.spelling, *REWRITES.maker, *REWRITES.clause])
def test_rewrite_gives_the_result_of_its_example(rewrite):
    text, expected = rewrite.example

    assert apply_rewrites(text, [rewrite]) == expected


@pytest.mark.parametrize("topic", TOPICS.values(), ids=TOPICS)
def test_topic_matches_its_example(topic):
    assert re.search(topic.pattern, topic.example)
