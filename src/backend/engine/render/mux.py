"""Joins encoded segments and the audio track into the final MP4, by stream copy."""

import heapq
from collections.abc import Iterator, Sequence
from fractions import Fraction
from pathlib import Path

import av
from av.container import OutputContainer
from av.stream import Stream

from engine.footage.audio import SAMPLE_RATE
from engine.footage.encoding import open_derived_file
from engine.timeline.limits import FRAME_RATE

AAC_PACKET_SAMPLE_COUNT = 1024
MUXER_OPTIONS = {"movflags": "+faststart", "use_editlist": "0"}


def mux_ad(segment_paths: Sequence[Path], audio_path: Path, output_path: Path) -> None:
    with av.open(output_path, "w", format="mp4", options=MUXER_OPTIONS) as output:
        video_stream = _copy_stream_parameters(segment_paths[0], output)
        audio_stream = _copy_stream_parameters(audio_path, output)
        timed_packets = heapq.merge(
            _read_packets(segment_paths, video_stream, Fraction(1, FRAME_RATE)),
            _read_packets(
                [audio_path], audio_stream, Fraction(AAC_PACKET_SAMPLE_COUNT, SAMPLE_RATE)
            ),
            key=lambda timed_packet: timed_packet[0],
        )
        for _, packet in timed_packets:
            output.mux(packet)


def _copy_stream_parameters(path: Path, output: OutputContainer) -> Stream:
    with av.open(path) as container:
        return output.add_stream_from_template(container.streams[0], opaque=True)


def _read_packets(
    paths: Sequence[Path], output_stream: Stream, packet_duration_sec: Fraction
) -> Iterator[tuple[float, av.Packet]]:
    """Yield the files' packets with their times in seconds, numbered as one gapless stream."""
    index = 0
    for path in paths:
        with open_derived_file(path) as container:
            for packet in container.demux():
                if packet.size == 0:
                    continue
                packet.stream = output_stream
                packet.time_base = packet_duration_sec
                packet.pts, packet.dts, packet.duration = index, index, 1
                yield index * float(packet_duration_sec), packet
                index += 1
