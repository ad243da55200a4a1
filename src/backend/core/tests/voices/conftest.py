from types import SimpleNamespace
from unittest.mock import Mock

import pytest

from core.services import voice_enrolment
from core.tests.voices.helpers import send_consent, send_sample
from engine.speech.enrolment.reading import Reading
from engine.speech.tests.mock_server import run_speech_server
from engine.speech.tests.recordings import speak_text
from engine.speech.text.normalizer import normalize_text
from engine.time_range import TimeRange


@pytest.fixture
def speech_server(settings):
    with run_speech_server() as server:
        settings.SPEECH_SERVER_URL = server.url
        yield server


@pytest.fixture
def verifiers(monkeypatch):
    """Replace the checks of recordings with mocks that accept anything."""
    reading = Reading(speak_text("Hello"), normalize_text("Hello"), [], {0: TimeRange(0, 500)})
    mocks = SimpleNamespace(
        verify_consent=Mock(), verify_sample=Mock(return_value=reading), verify_speaker=Mock()
    )
    for name, mock in vars(mocks).items():
        monkeypatch.setattr(voice_enrolment, name, mock)
    return mocks


@pytest.fixture
def consented_voice_id(user, worker, verifiers):
    voice_id = send_consent(user).json()["id"]
    worker.run_all()
    return voice_id


@pytest.fixture
def server_clone_id(speech_server, user, worker, consented_voice_id):
    """A ready clone that the speech server holds."""
    send_sample(user, consented_voice_id)
    worker.run_all()
    return consented_voice_id
