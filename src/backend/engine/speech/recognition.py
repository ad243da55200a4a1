"""Finds the words of a known text in a recording, with PocketSphinx."""

import math
import re
import tempfile
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher
from functools import cache
from itertools import chain, pairwise
from pathlib import Path

import numpy as np
from pocketsphinx import Decoder, LogMath, NGramModel, get_model_path

from engine.speech.audio import INT16_FULL_SCALE, SPEECH_SAMPLE_RATE, Audio, resample_audio
from engine.speech.flite import look_up_phones
from engine.time_range import TimeRange

_DISTRACTOR_COUNT = 1500
# The prior probability that a word is followed by its successor in a phrase.
_TEXT_BIAS = 0.9
_MIN_WORD_PROBABILITY = 0.001
_VARIANT_SUFFIX = re.compile(r"\(\d+\)$")


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    time_range: TimeRange


def recognize_words(audio: Audio, phrases: Sequence[Sequence[str]]) -> list[RecognizedWord]:
    """Transcribe `audio` with a bias towards `phrases`, which are lists of lower-case words.

    Common words compete with the expected ones, so other speech is not mistaken for the text.
    """
    probabilities = dict(_load_distractor_probabilities())
    for word in chain(*phrases):
        probabilities[word] = max(probabilities.get(word, 0), _MIN_WORD_PROBABILITY)
    with tempfile.NamedTemporaryFile("w", suffix=".lm") as model_file:
        model_file.write(_build_bigram_model(phrases, probabilities))
        model_file.flush()
        decoder = _create_decoder(probabilities, language_model_path=model_file.name)
    return decode_words(decoder, audio)


def align_words(audio: Audio, words: Sequence[str]) -> list[RecognizedWord]:
    """Force-align lower-case `words` to `audio`. Words are missing if they do not fit."""
    decoder = _create_decoder(words, language_model_path=None)
    decoder.set_align_text(" ".join(words))
    return decode_words(decoder, audio)


def match_words(
    expected_words: Sequence[str], recognized_words: Sequence[RecognizedWord]
) -> dict[int, TimeRange]:
    """Return the time range of each expected word that was recognised in order, by its index."""
    recognized_texts = [word.text for word in recognized_words]
    matcher = SequenceMatcher(a=expected_words, b=recognized_texts, autojunk=False)
    return {
        block.a + offset: recognized_words[block.b + offset].time_range
        for block in matcher.get_matching_blocks()
        for offset in range(block.size)
    }


def decode_words(decoder: Decoder, audio: Audio) -> list[RecognizedWord]:
    samples = resample_audio(audio, SPEECH_SAMPLE_RATE).samples
    # Digital silence has no logarithm and would skew the cepstral mean, so add dither.
    dither = np.random.default_rng(0).normal(scale=2 / INT16_FULL_SCALE, size=len(samples))
    pcm_samples = (np.clip(samples + dither, -1, 1) * INT16_FULL_SCALE).astype(np.int16)
    decoder.start_utt()
    decoder.process_raw(pcm_samples.tobytes(), full_utt=True)
    decoder.end_utt()

    frame_ms = 1000 // decoder.config["frate"]
    return [
        RecognizedWord(
            _VARIANT_SUFFIX.sub("", segment.word),
            TimeRange(segment.start_frame * frame_ms, (segment.end_frame + 1) * frame_ms),
        )
        for segment in decoder.seg() or ()
        # Silence and noise are written <sil>, [NOISE] and (NULL).
        if segment.word[0].isalpha()
    ]


def _create_decoder(words: Iterable[str], language_model_path: str | None) -> Decoder:
    """Create a decoder that knows only `words`, so that it loads quickly."""
    with tempfile.NamedTemporaryFile("w", suffix=".dict") as dictionary_file:
        dictionary_file.write(_build_dictionary(sorted(set(words))))
        dictionary_file.flush()
        return Decoder(
            dict=dictionary_file.name,
            fwdflat=False,
            bestpath=False,
            loglevel="FATAL",
            lm=language_model_path,
        )


def _build_dictionary(words: Sequence[str]) -> str:
    entries = _load_dictionary_entries()
    lines = [entries[word] for word in words if word in entries]
    if unknown_words := [word for word in words if word not in entries]:
        for word, phones in zip(unknown_words, look_up_phones(unknown_words), strict=True):
            # The acoustic model has no separate schwa.
            lines.append(f"{word} {' '.join(phones).upper().replace('AX', 'AH')}\n")
    return "".join(lines)


def _build_bigram_model(phrases: Sequence[Sequence[str]], probabilities: dict[str, float]) -> str:
    """Return an ARPA model that follows `phrases` and backs off to `probabilities`."""
    pair_counts = Counter(pair for words in phrases for pair in pairwise(["<s>", *words, "</s>"]))
    word_counts = Counter(word for word, _ in pair_counts.elements())
    unigram_lines = [
        f"{math.log10(probability):.4f} {word} "
        f"{math.log10(1 - _TEXT_BIAS) if word in word_counts else 0:.4f}"
        for word, probability in sorted({**probabilities, "<s>": 0.05, "</s>": 0.05}.items())
    ]
    bigram_lines = [
        f"{math.log10(_TEXT_BIAS * count / word_counts[word]):.4f} {word} {next_word}"
        for (word, next_word), count in sorted(pair_counts.items())
    ]
    return "\n".join(
        [
            *("\\data\\", f"ngram 1={len(unigram_lines)}", f"ngram 2={len(bigram_lines)}", ""),
            *("\\1-grams:", *unigram_lines, ""),
            *("\\2-grams:", *bigram_lines, ""),
            "\\end\\\n",
        ]
    )


@cache
def _load_dictionary_entries() -> dict[str, str]:
    """Return the dictionary's lines by word, with all pronunciation variants of each."""
    entries: dict[str, str] = {}
    dictionary_path = Path(get_model_path("en-us/cmudict-en-us.dict"))
    for line in dictionary_path.read_text().splitlines(keepends=True):
        word = _VARIANT_SUFFIX.sub("", line.split()[0])
        entries[word] = entries.get(word, "") + line
    return entries


@cache
def _load_distractor_probabilities() -> dict[str, float]:
    language_model = NGramModel.readfile(get_model_path("en-us/en-us.lm.bin"))
    scores = Counter({word: language_model.prob([word]) for word in _load_dictionary_entries()})
    log_math = LogMath()
    return {word: log_math.exp(score) for word, score in scores.most_common(_DISTRACTOR_COUNT)}
