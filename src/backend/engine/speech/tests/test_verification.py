import numpy as np
import pytest

from engine.errors import EngineError
from engine.speech.constants import CONSENT_PHRASE
from engine.speech.enrolment.verification import verify_consent, verify_sample, verify_speaker
from engine.speech.tests.recordings import encode_wav, speak_text
from engine.tests.media import run_ffmpeg

OTHER_TEXT = "The train to the coast leaves at noon, so bring a coat and something to eat."


@pytest.fixture
def write_recording(tmp_path):
    def write_samples(samples):
        path = tmp_path / "recording"
        path.write_bytes(encode_wav(samples))
        return path

    return write_samples


@pytest.fixture
def consent_samples():
    return speak_text(CONSENT_PHRASE, "angus").samples


@pytest.mark.parametrize("file_name", ["phone.m4a", "browser.webm"])
def test_consent_is_heard_in_the_formats_that_recorders_write(
    write_recording, consent_samples, tmp_path, file_name
):
    path = tmp_path / file_name
    run_ffmpeg("-i", write_recording(consent_samples), "-ar", "48000", "-ac", "2", path)

    reading = verify_consent(path)

    assert reading.recognized_fraction > 0.9


@pytest.mark.parametrize(
    "text",
    [
        OTHER_TEXT,
        "Fine, I give permission, go on then.",
        CONSENT_PHRASE.replace("I give", "I do not give"),
        CONSENT_PHRASE.replace("I give", "I give no"),
        CONSENT_PHRASE.replace("This is", "This is not"),
    ],
)
def test_other_or_negated_speech_is_not_consent(write_recording, text):
    path = write_recording(speak_text(text).samples)

    with pytest.raises(EngineError, match="consent_not_heard"):
        verify_consent(path)


def test_silence_is_refused_as_silent(write_recording):
    with pytest.raises(EngineError, match="recording_silent"):
        verify_consent(write_recording(np.zeros(80_000)))


def test_overdriven_speech_is_refused_as_clipped(write_recording, consent_samples):
    with pytest.raises(EngineError, match="recording_clipped"):
        verify_consent(write_recording(consent_samples * 10))


def test_speech_under_heavy_noise_is_refused_as_noisy(write_recording, consent_samples):
    noise = np.random.default_rng(0).normal(scale=0.06, size=len(consent_samples))

    with pytest.raises(EngineError, match="recording_noisy"):
        verify_consent(write_recording(consent_samples + noise))


@pytest.mark.parametrize(
    ("duration_sec", "expected_code"), [(28, "recording_too_short"), (62, "recording_too_long")]
)
def test_sample_of_a_wrong_length_is_refused(
    write_recording, consent_samples, duration_sec, expected_code
):
    path = write_recording(np.resize(consent_samples, duration_sec * 16_000))

    with pytest.raises(EngineError, match=expected_code):
        verify_sample(path)


def test_sample_of_another_text_is_refused(write_recording):
    path = write_recording(np.resize(speak_text(OTHER_TEXT).samples, 30 * 16_000))

    with pytest.raises(EngineError, match="passage_not_heard"):
        verify_sample(path)


def test_sample_that_stops_after_30_seconds_is_accepted(write_recording, passage_reading):
    path = write_recording(passage_reading.audio.samples[: 30 * 16_000])

    reading = verify_sample(path)

    assert 0.6 < reading.recognized_fraction < 0.95


@pytest.mark.parametrize("content", [b"", b"plain text", b"ffconcat version 1.0\nfile recording\n"])
def test_file_that_is_not_audio_is_refused(write_recording, consent_samples, content):
    path = write_recording(consent_samples).with_name("upload")
    path.write_bytes(content)

    with pytest.raises(EngineError, match="not_audio"):
        verify_consent(path)


def test_consent_from_another_speaker_is_refused(write_recording, passage_reading):
    consent_reading = verify_consent(write_recording(speak_text(CONSENT_PHRASE, "kit").samples))

    with pytest.raises(EngineError, match="speaker_mismatch"):
        verify_speaker(consent_reading, passage_reading)
