"""Mono audio in memory, and FFmpeg filters over it."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from fractions import Fraction
from itertools import chain
from typing import BinaryIO

import av
import av.filter
import numpy as np
from numpy.typing import NDArray

from engine.errors import EngineError

FloatArray = NDArray[np.float64]

# The rate of the Flite voices and of the recogniser's acoustic model.
SPEECH_SAMPLE_RATE = 16_000
INT16_FULL_SCALE = 32_767
# None of these containers can make the decoder open another file or address.
_CONTAINER_FORMATS = "aac,caf,flac,matroska,mov,mp3,ogg,wav"


@dataclass(frozen=True)
class Audio:
    """Mono samples, with full scale at 1."""

    samples: FloatArray
    sample_rate: int

    @property
    def duration_ms(self) -> int:
        return len(self.samples) * 1000 // self.sample_rate

    def count_samples(self, duration_ms: int) -> int:
        return duration_ms * self.sample_rate // 1000


@dataclass(frozen=True)
class TimeRange:
    """A range of an audio signal. `end_ms` is exclusive."""

    start_ms: int
    end_ms: int

    def shift(self, offset_ms: int) -> "TimeRange":
        return TimeRange(self.start_ms + offset_ms, self.end_ms + offset_ms)


def decode_audio(file: BinaryIO, sample_rate: int, max_duration_ms: int) -> Audio:
    """Decode `file` to mono, or raise `not_audio`. Decoding stops just after `max_duration_ms`."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=sample_rate)
    chunks = []
    remaining_sample_count = (max_duration_ms + 1) * sample_rate // 1000
    try:
        with av.open(file, "r", options={"format_whitelist": _CONTAINER_FORMATS}) as container:
            for frame in chain(container.decode(audio=0), [None]):
                for resampled_frame in resampler.resample(frame):
                    chunks.append(resampled_frame.to_ndarray()[0])
                    remaining_sample_count -= resampled_frame.samples
                if remaining_sample_count < 0:
                    break
        return Audio(np.concatenate(chunks) / INT16_FULL_SCALE, sample_rate)
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise EngineError("not_audio", f"no decodable audio: {type(error).__name__}") from error


def apply_filters(audio: Audio, *filters: str) -> Audio:
    """Run `audio` through FFmpeg filters, each written as "name=options"."""
    frames = list(_run_filter_graph(audio, *filters, "aformat=sample_fmts=dbl"))
    samples = np.concatenate([frame.to_ndarray()[0] for frame in frames])
    return Audio(samples, frames[0].sample_rate)


def resample_audio(audio: Audio, sample_rate: int) -> Audio:
    return apply_filters(audio, f"aresample={sample_rate}")


def measure_loudness_lufs(audio: Audio) -> float:
    """Return the integrated loudness. The meter needs 400 ms, so shorter audio is padded."""
    frames = _run_filter_graph(audio, "apad=whole_dur=0.5", "ebur128=metadata=1")
    readings = [frame.metadata["lavfi.r128.I"] for frame in frames if frame.metadata]
    return float(readings[-1])


def measure_levels(audio: Audio, interval_ms: int) -> FloatArray:
    """Return the RMS level of each interval. The last interval is padded with silence."""
    interval_size = audio.count_samples(interval_ms)
    padded_samples = np.pad(audio.samples, (0, -len(audio.samples) % interval_size))
    return np.sqrt(np.mean(padded_samples.reshape(-1, interval_size) ** 2, axis=1))


def _run_filter_graph(audio: Audio, *filters: str) -> Iterator[av.AudioFrame]:
    time_base = Fraction(1, audio.sample_rate)
    graph = av.filter.Graph()
    graph.threads = 1
    graph.link_nodes(
        graph.add_abuffer(
            format="dbl", layout="mono", sample_rate=audio.sample_rate, time_base=time_base
        ),
        *(graph.add(*description.split("=", 1)) for description in filters),
        graph.add("abuffersink"),
    ).configure()

    input_frame = av.AudioFrame.from_ndarray(audio.samples[None], format="dbl", layout="mono")
    input_frame.sample_rate = audio.sample_rate
    input_frame.pts = 0
    graph.push(input_frame)
    graph.push(None)
    with suppress(av.EOFError):
        while isinstance(frame := graph.pull(), av.AudioFrame):
            yield frame
