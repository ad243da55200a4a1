"""Synthetic recordings, spoken by the studio voices."""

from functools import cache
from io import BytesIO

import soundfile

from engine.speech.flite import FLITE_VOICES, synthesize_words
from engine.speech.text.normalizer import normalize_text


@cache
def speak_text(text, voice_key="kit"):
    audio, _ = synthesize_words(normalize_text(text), FLITE_VOICES[voice_key])
    return audio


def encode_wav(samples):
    file = BytesIO()
    soundfile.write(file, samples.clip(-1, 1), 16_000, format="WAV")
    return file.getvalue()
