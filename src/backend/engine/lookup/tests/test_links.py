import pytest

from engine.errors import EngineError
from engine.lookup.links import extract_urls


@pytest.mark.parametrize(
    "text",
    [
        " https://example.com/lamp?v=2\n",
        "example.com/lamp?v=2",
        "Look at this! https://example.com/lamp?v=2.",
        "Nova Lamp (https://example.com/lamp?v=2) is $48.00",
        "Found on Example.com for $48.00: example.com/lamp?v=2",
    ],
)
def test_link_is_found_in_pasted_text(text):
    assert extract_urls(text)[0] == "https://example.com/lamp?v=2"


@pytest.mark.parametrize("text", ["", "desk lamp", "file:///lamp.html", "seller@example.com"])
def test_text_without_a_web_link_fails(text):
    with pytest.raises(EngineError, match="lookup_failed"):
        extract_urls(text)
