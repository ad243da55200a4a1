import numpy as np
import pytest

from engine.errors import EngineError
from engine.speech.builtin import BuiltInSpeechEngine
from engine.speech.server import ServerSpeechEngine
from engine.speech.tests.mock_server import run_speech_server
from engine.speech.tests.recordings import encode_wav
from engine.speech.types import EngineVoice

VOICE = EngineVoice("vivian")


@pytest.fixture
def server():
    with run_speech_server() as server:
        yield server


@pytest.fixture
def engine(server):
    return ServerSpeechEngine(server.url, model="studio", api_key="secret")


@pytest.mark.parametrize("url_suffix", ["", "/", "/v1"])
def test_server_is_asked_for_the_spoken_form_as_wav(server, take_path, url_suffix):
    engine = ServerSpeechEngine(server.url + url_suffix, model="studio")

    engine.synthesize_take("Only $5!", VOICE, (), take_path)

    assert server.speech_requests == [
        {
            "model": "studio",
            "input": "only five dollars!",
            "voice": "vivian",
            "response_format": "wav",
        }
    ]


def test_api_key_is_sent_as_a_bearer_token(server, engine, take_path):
    engine.synthesize_take("Hello there.", VOICE, (), take_path)

    assert server.authorization == "Bearer secret"


def test_forced_alignment_times_words_that_no_dictionary_has(engine, take_path):
    text = "Meet Zorblax, the 500ml flask."
    expected_words = (
        BuiltInSpeechEngine().synthesize_take(text, EngineVoice("kit"), (), take_path).words
    )

    speech = engine.synthesize_take(text, VOICE, (), take_path)

    assert [word.start_ms for word in speech.words] == pytest.approx(
        [word.start_ms for word in expected_words], abs=80
    )


def test_words_that_cannot_be_aligned_share_the_audible_range(server, engine, take_path):
    tone = 0.3 * np.sin(np.arange(4_800) * 0.2)
    server.forced_response = (200, encode_wav(tone))

    speech = engine.synthesize_take("bright yellow summer", VOICE, (), take_path)

    assert [word.start_ms for word in speech.words] == [40, 140, 240]


@pytest.mark.parametrize(
    "response",
    [(500, b""), (200, b"<html>"), (200, encode_wav(np.zeros(16_000)))],
    ids=["error", "not audio", "silence"],
)
def test_bad_response_fails_without_falling_back_to_another_voice(
    server, engine, take_path, response
):
    server.forced_response = response

    with pytest.raises(EngineError, match="speech_failed"):
        engine.synthesize_take("Hello there.", VOICE, (), take_path)

    assert not take_path.exists()


def test_unreachable_server_fails(take_path):
    with run_speech_server() as stopped_server:
        engine = ServerSpeechEngine(stopped_server.url, model="studio")

    with pytest.raises(EngineError, match="speech_failed"):
        engine.synthesize_take("Hello there.", VOICE, (), take_path)


def test_enrolment_uploads_the_recording_with_its_text(server, engine, passage_reading):
    voice = engine.enrol_clone("clone-1", passage_reading)

    fields = server.voices["clone-1"]
    assert voice == EngineVoice("clone-1")
    assert fields["audio_sample"].startswith(b"RIFF")
    assert fields["ref_text"].startswith(b"good morning, and welcome")


def test_deletion_removes_the_clone_from_the_server(server, engine):
    server.voices = {"clone-1": {"name": b"clone-1"}, "clone-2": {"name": b"clone-2"}}

    engine.delete_clone("clone-1")

    assert list(server.voices) == ["clone-2"]
