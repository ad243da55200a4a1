import os

import numpy as np
import pytest
import soundfile

from engine.errors import EngineError
from engine.speech import flite
from engine.speech.audio import Audio, measure_loudness_lufs
from engine.speech.builtin import BuiltInSpeechEngine
from engine.speech.constants import ENROLMENT_PASSAGE
from engine.speech.flite import FLITE_VOICES, look_up_phones
from engine.speech.text.normalizer import normalize_text
from engine.speech.text.pacing import estimate_duration_ms
from engine.speech.types import EngineVoice, Pronunciation


def synthesize_line(text, take_path, voice_key="kit", pronunciations=()):
    return BuiltInSpeechEngine().synthesize_take(
        text, EngineVoice(voice_key), pronunciations, take_path
    )


@pytest.mark.parametrize("voice_key", FLITE_VOICES)
def test_every_studio_voice_is_mastered_to_the_same_level(take_path, voice_key):
    synthesize_line("Meet the lamp that folds flat.", take_path, voice_key)

    audio = Audio(*soundfile.read(take_path))
    assert measure_loudness_lufs(audio) == pytest.approx(-17, abs=0.7)
    assert np.abs(audio.samples).max() <= 0.85


def test_take_is_a_48_khz_mono_file_of_the_reported_duration(take_path):
    speech = synthesize_line("It folds flat.", take_path)

    info = soundfile.info(take_path)
    assert (info.samplerate, info.channels) == (48_000, 1)
    assert info.duration * 1000 == pytest.approx(speech.duration_ms, abs=1)


def test_waveform_has_one_level_per_50_ms(take_path):
    speech = synthesize_line("It folds flat.", take_path)

    assert len(speech.waveform) == pytest.approx(speech.duration_ms / 50, abs=1)


def test_waveform_is_normalized_to_its_peak(take_path):
    speech = synthesize_line("It folds flat.", take_path)

    assert max(speech.waveform) == 1


def test_words_keep_their_written_form(take_path):
    speech = synthesize_line("Holds 500ml, for 27,50 €.", take_path)

    assert [word.text for word in speech.words] == ["Holds", "500ml,", "for", "27,50", "€."]
    assert all(word.end_ms > word.start_ms for word in speech.words)


def test_emoji_is_timed_with_no_duration(take_path):
    speech = synthesize_line("So warm 🔥 tonight", take_path)

    warm, emoji = speech.words[1:3]
    assert emoji.start_ms == emoji.end_ms == warm.end_ms


@pytest.mark.parametrize("voice_key", FLITE_VOICES)
def test_sentence_ends_with_a_silent_pause_at_the_reported_time(take_path, voice_key):
    speech = synthesize_line("Sam's USB-C hub is $49.95. Try it.", take_path, voice_key)

    samples, _ = soundfile.read(take_path)
    price, next_word = speech.words[4:6]
    pause_samples = samples[(price.end_ms + 60) * 48 : (next_word.start_ms - 60) * 48]
    assert next_word.start_ms - price.end_ms >= 280
    assert np.abs(pause_samples).max() < 0.03


def test_pronunciation_changes_the_speech(take_path):
    plain_speech = synthesize_line("Meet Qi.", take_path)

    speech = synthesize_line(
        "Meet Qi.", take_path, pronunciations=[Pronunciation("qi", "kee oh la")]
    )

    assert speech.duration_ms > plain_speech.duration_ms + 150


def test_pronunciation_keeps_the_written_words(take_path):
    speech = synthesize_line(
        "Meet Qi.", take_path, pronunciations=[Pronunciation("qi", "kee oh la")]
    )

    assert [word.text for word in speech.words] == ["Meet", "Qi."]


def test_text_that_looks_like_an_option_is_spoken(take_path):
    speech = synthesize_line("-o /tmp/file --help", take_path)

    assert all(word.end_ms > word.start_ms for word in speech.words)


def test_text_without_a_speakable_word_is_refused(take_path):
    with pytest.raises(EngineError, match="nothing_to_say"):
        synthesize_line("🔥🔥", take_path)


def test_truncated_flite_output_is_an_error(take_path, monkeypatch):
    run_flite = flite._run_flite

    def run_and_truncate(*arguments):
        phone_report = run_flite(*arguments)
        os.truncate(arguments[-1], 10_000)
        return phone_report

    monkeypatch.setattr(flite, "_run_flite", run_and_truncate)

    with pytest.raises(OSError, match="flite wrote 4978 of"):
        synthesize_line("It folds flat.", take_path)


def test_duration_estimate_is_close_to_the_take(take_path):
    text = "Meet the travel kettle, now $39. It boils water in 3 min."

    speech = synthesize_line(text, take_path, "clara")

    assert estimate_duration_ms(text) == pytest.approx(speech.duration_ms, rel=0.12)


def test_lexicon_corrects_a_word_that_flite_mispronounces():
    assert look_up_phones(["latte"]) == [["l", "aa", "t", "ey"]]


def test_enrolment_passage_contains_all_39_phonemes():
    words = [word.text for word in normalize_text(ENROLMENT_PASSAGE)]

    phones = {phone for word_phones in look_up_phones(words) for phone in word_phones}

    assert len(phones) == 39
