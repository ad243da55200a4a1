"""The speech engine for an operator's own OpenAI-compatible speech server."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from http import HTTPStatus
from io import BytesIO
from itertools import accumulate, pairwise
from pathlib import Path
from typing import Any
from urllib.parse import quote

import numpy as np
import requests
import soundfile

from engine.errors import EngineError
from engine.speech.audio import Audio, decode_audio, measure_levels
from engine.speech.enrolment.reading import Reading
from engine.speech.recognition import align_words
from engine.speech.takes import prepare_words, write_take
from engine.speech.text.normalizer import SpokenWord, join_words
from engine.speech.types import TAKE_SAMPLE_RATE, EngineVoice, Pronunciation, Speech
from engine.time_range import TimeRange

_MAX_LINE_DURATION_MS = 120_000
_LEVEL_INTERVAL_MS = 10
_SILENCE_LEVEL = 0.003
_ALIGNMENT_TOLERANCE_MS = 30


@dataclass(frozen=True)
class ServerSpeechEngine:
    """Speaks through the server at `url`.

    A failure raises `speech_failed`. There is no fallback to the built-in engine, because the ad
    would change voice midway.
    """

    url: str
    model: str
    api_key: str = field(default="", repr=False)
    timeout_sec: float = 60

    def synthesize_take(
        self,
        text: str,
        voice: EngineVoice,
        pronunciations: Sequence[Pronunciation],
        output_path: Path,
    ) -> Speech:
        words = prepare_words(text, pronunciations)
        body = {
            "model": self.model,
            "input": join_words(words),
            "voice": voice.key,
            "response_format": "wav",
        }
        response = self._send_request("POST", "speech", json=body)
        try:
            audio = decode_audio(BytesIO(response.content), TAKE_SAMPLE_RATE, _MAX_LINE_DURATION_MS)
        except EngineError as error:
            raise EngineError("speech_failed", "speech server response is not audio") from error
        return write_take(text, words, audio, _find_word_ranges(audio, words), output_path)

    def enrol_clone(self, key: str, reading: Reading) -> EngineVoice:
        wav_file = BytesIO()
        soundfile.write(wav_file, reading.audio.samples, reading.audio.sample_rate, format="WAV")
        # A slow reader reaches the time limit before the end of the text.
        read_words = reading.words[: max(reading.word_ranges) + 1]
        # An interrupted attempt may have registered the name already.
        self.delete_clone(key)
        self._send_request(
            "POST",
            "voices",
            data={"name": key, "consent": key, "ref_text": join_words(read_words)},
            files={"audio_sample": ("sample.wav", wav_file.getvalue(), "audio/wav")},
        )
        return EngineVoice(key)

    def delete_clone(self, key: str) -> None:
        self._send_request("DELETE", f"voices/{quote(key, safe='')}")

    def _send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        url = f"{self.url.rstrip('/').removesuffix('/v1')}/v1/audio/{path}"
        headers = {"Authorization": f"Bearer {self.api_key}"} if self.api_key else {}
        try:
            response = requests.request(
                method, url, headers=headers, timeout=self.timeout_sec, **options
            )
        except requests.RequestException as error:
            message = f"speech server {method} {path} failed: {type(error).__name__}"
            raise EngineError("speech_failed", message) from error

        is_already_deleted = method == "DELETE" and response.status_code == HTTPStatus.NOT_FOUND
        if not response.ok and not is_already_deleted:
            message = f"speech server {method} {path} returned status {response.status_code}"
            raise EngineError("speech_failed", message)
        return response


def _find_word_ranges(audio: Audio, words: Sequence[SpokenWord]) -> list[TimeRange]:
    """Force-align `words`. If they do not fit, share the audible range by word length."""
    is_audible = measure_levels(audio, _LEVEL_INTERVAL_MS) > _SILENCE_LEVEL
    audible_times_ms = (np.flatnonzero(is_audible) * _LEVEL_INTERVAL_MS).tolist()
    if not audible_times_ms:
        raise EngineError("speech_failed", "speech server response is silent")
    aligned_words = align_words(audio, [word.text.lower() for word in words])
    if len(aligned_words) == len(words):
        return [_skip_leading_silence(word.time_range, audible_times_ms) for word in aligned_words]

    start_ms = audible_times_ms[0]
    duration_ms = audible_times_ms[-1] + _LEVEL_INTERVAL_MS - start_ms
    letter_offsets = list(accumulate((len(word.text) for word in words), initial=0))
    boundaries_ms = [
        start_ms + duration_ms * offset // letter_offsets[-1] for offset in letter_offsets
    ]
    return [TimeRange(*boundaries) for boundaries in pairwise(boundaries_ms)]


def _skip_leading_silence(word_range: TimeRange, audible_times_ms: list[int]) -> TimeRange:
    """The aligner lets a short word such as "the" absorb the pause before it."""
    search_range = range(word_range.start_ms + _ALIGNMENT_TOLERANCE_MS, word_range.end_ms)
    onset_ms = next((time_ms for time_ms in audible_times_ms if time_ms in search_range), 0)
    return TimeRange(onset_ms, word_range.end_ms) if onset_ms > search_range.start else word_range
