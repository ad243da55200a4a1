"""Fixtures of the API and service tests."""

from types import SimpleNamespace
from unittest.mock import Mock

import pytest

from core.services import rendering, speaking
from core.tests.helpers import create_client, create_ready_ad, create_user_with_credits
from engine.speech.types import Speech
from engine.timeline.types import WordTiming

WORD_DURATION_MS = 350


@pytest.fixture(autouse=True)
def enable_database(db):
    pass


@pytest.fixture
def user():
    return create_user_with_credits(100)


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def ad(user):
    return create_ready_ad(user)


@pytest.fixture
def synthesizer(monkeypatch):
    """Replace speech synthesis with a mock that takes WORD_DURATION_MS per word."""

    def synthesize_take(text, output_path):
        output_path.write_text(text)
        words = tuple(
            WordTiming(word, index * WORD_DURATION_MS, (index + 1) * WORD_DURATION_MS)
            for index, word in enumerate(text.split())
        )
        return Speech(words[-1].end_ms, words, (0.5,))

    mock = Mock(side_effect=synthesize_take)
    monkeypatch.setattr(speaking, "create_synthesizer", lambda voice, pronunciations: mock)
    return mock


@pytest.fixture
def renderer(monkeypatch):
    """Replace encoding with a mock that is called with the timeline and `on_progress`."""
    mock = Mock()

    def render_ad(timeline, sources, take_paths, cache, output_path, **options):
        mock(timeline, options["on_progress"])
        output_path.write_bytes(b"video")
        return SimpleNamespace(encoded_segment_count=0, cached_segment_count=0)

    monkeypatch.setattr(rendering, "render_ad", render_ad)
    monkeypatch.setattr(rendering, "create_thumbnail", lambda _, path: path.write_bytes(b"image"))
    return mock
