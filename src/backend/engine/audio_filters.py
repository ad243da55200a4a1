"""Runs audio in memory through FFmpeg's filters."""

from collections.abc import Iterator
from contextlib import suppress
from fractions import Fraction

import av
import av.filter


def run_audio_filters(frame: av.AudioFrame, *filters: str) -> Iterator[av.AudioFrame]:
    """Filter `frame`, which holds the whole signal. Each filter is written as "name=options"."""
    graph = av.filter.Graph()
    graph.threads = 1
    graph.link_nodes(
        graph.add_abuffer(
            format=frame.format.name,
            layout=frame.layout.name,
            sample_rate=frame.sample_rate,
            time_base=Fraction(1, frame.sample_rate),
        ),
        *(graph.add(*description.split("=", 1)) for description in filters),
        graph.add("abuffersink"),
    ).configure()
    graph.push(frame)
    graph.push(None)
    with suppress(av.EOFError):
        while isinstance(output_frame := graph.pull(), av.AudioFrame):
            yield output_frame
