"""Mono audio in memory, and FFmpeg filters over it."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain
from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

from engine.audio_filters import run_audio_filters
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
    frames = list(_run_filters(audio, *filters, "aformat=sample_fmts=dbl"))
    samples = np.concatenate([frame.to_ndarray()[0] for frame in frames])
    return Audio(samples, frames[0].sample_rate)


def resample_audio(audio: Audio, sample_rate: int) -> Audio:
    return apply_filters(audio, f"aresample={sample_rate}")


def measure_loudness_lufs(audio: Audio) -> float:
    """Return the integrated loudness. The meter needs 400 ms, so shorter audio is padded."""
    frames = _run_filters(audio, "apad=whole_dur=0.5", "ebur128=metadata=1")
    readings = [frame.metadata["lavfi.r128.I"] for frame in frames if frame.metadata]
    return float(readings[-1])


def measure_levels(audio: Audio, interval_ms: int) -> FloatArray:
    """Return the RMS level of each interval. The last interval is padded with silence."""
    interval_size = audio.count_samples(interval_ms)
    padded_samples = np.pad(audio.samples, (0, -len(audio.samples) % interval_size))
    return np.sqrt(np.mean(padded_samples.reshape(-1, interval_size) ** 2, axis=1))


def _run_filters(audio: Audio, *filters: str) -> Iterator[av.AudioFrame]:
    frame = av.AudioFrame.from_ndarray(audio.samples[None], format="dbl", layout="mono")
    frame.sample_rate = audio.sample_rate
    frame.pts = 0
    return run_audio_filters(frame, *filters)
