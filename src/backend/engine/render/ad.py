"""Renders a timeline to the finished MP4, encoding only what is absent from the cache."""

import hashlib
import threading
from collections.abc import Callable, Mapping
from contextlib import nullcontext
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path

import av
import cv2

from engine.cache import FileCache
from engine.errors import EngineError
from engine.footage.mezzanine import (
    CHUNK_FRAME_COUNT,
    MEZZANINE_VERSION,
    get_chunk_count,
    get_mezzanine_chunk,
    is_large_clip,
    read_mezzanine_frames,
)
from engine.footage.types import ClipSource
from engine.render.allocator import configure_allocator
from engine.render.encoder import ENCODER_OPTIONS, encode_segment
from engine.render.frames import compose_frames
from engine.render.mastering import AAC_OPTIONS, master_audio
from engine.render.mix import mix_audio
from engine.render.mix_plan import plan_mix
from engine.render.mux import mux_ad
from engine.render.plan import SegmentPlan, plan_segments
from engine.render.pool import SupervisedPool
from engine.timeline.arithmetic import compute_duration_ms
from engine.timeline.types import Timeline

# Increment when the same plan gives other pixels or samples, to invalidate the cache.
RENDERER_VERSION = 2
# Bounds memory. Each encoder has threads of its own, so more cores than this are still used.
MAX_PARALLEL_SEGMENTS = 3
MAX_PARALLEL_SEGMENTS_WITH_LARGE_CLIP = 2
STALL_TIMEOUT_SEC = 120
# Progress is counted in encoded frames; these are the other steps' costs in that unit.
AUDIO_WORK = 20
MUX_WORK = 5


@dataclass(frozen=True)
class RenderResult:
    duration_ms: int
    encoded_segment_count: int
    cached_segment_count: int


def render_ad(  # noqa: PLR0913
    timeline: Timeline,
    sources: Mapping[str, ClipSource],
    take_paths: Mapping[str, Path],
    cache: FileCache,
    output_path: Path,
    *,
    on_progress: Callable[[float], None] = lambda _: None,
    stall_timeout_sec: float = STALL_TIMEOUT_SEC,
) -> RenderResult:
    """Write the ad to `output_path`. `sources` is keyed by clip id, `take_paths` by take id.

    `on_progress` receives the completed fraction on the calling thread, several times a second
    even if it is unchanged. An exception that it raises aborts the render and propagates.
    `cache` and the sources are used from other threads.
    """
    configure_allocator()
    plans = plan_segments(timeline, sources)
    # Longest first, so that the cores finish together.
    queued_plans = sorted(dict.fromkeys(plans), key=lambda plan: -plan.frame_count)
    total_work = sum(plan.frame_count for plan in queued_plans) + AUDIO_WORK + MUX_WORK
    pool = SupervisedPool(total_work, on_progress, stall_timeout_sec)
    render = _Render(sources, take_paths, cache, pool)
    tasks = [
        partial(render.get_audio, timeline),
        *(partial(render.get_segment, plan) for plan in queued_plans),
    ]
    thread_count = _choose_thread_count([sources[plan.clip_id] for plan in plans])
    try:
        audio_path, *queued_paths = pool.run_tasks(tasks, thread_count)
        segment_paths = [queued_paths[queued_plans.index(plan)] for plan in plans]
        pool.run_tasks([partial(render.write_output, segment_paths, audio_path, output_path)], 1)
    except av.FFmpegError as error:
        raise EngineError("render_failed", str(error)) from error
    encoded_count = len(render.encoded_plans)
    return RenderResult(compute_duration_ms(timeline), encoded_count, len(plans) - encoded_count)


@dataclass(frozen=True)
class _Render:
    """The steps of one render, which run on the pool's threads."""

    sources: Mapping[str, ClipSource]
    take_paths: Mapping[str, Path]
    cache: FileCache
    pool: SupervisedPool
    encoded_plans: set[SegmentPlan] = field(default_factory=set)
    large_clip_lock: threading.Lock = field(default_factory=threading.Lock)

    def get_segment(self, plan: SegmentPlan) -> Path:
        def create_segment(path: Path) -> None:
            source = self.sources[plan.clip_id]
            self._prepare_chunks(plan, source)
            source_frames = read_mezzanine_frames(source, *plan.source_range, self.cache)
            frames = compose_frames(plan, source_frames)
            encode_segment(self.pool.track_progress(frames), plan.frame_count, path)
            self.encoded_plans.add(plan)

        digest = _compute_digest(plan, ENCODER_OPTIONS, MEZZANINE_VERSION)
        path = self.cache.get_or_create(
            f"clips/{plan.clip_id}/segments/{digest}.mp4", create_segment
        )
        if plan not in self.encoded_plans:
            self.pool.record_progress(plan.frame_count)
        return path

    def get_audio(self, timeline: Timeline) -> Path:
        plan = plan_mix(timeline)

        def create_audio(path: Path) -> None:
            master_audio(mix_audio(plan, self.sources, self.take_paths, self.cache), path)

        # Every cache entry belongs to a clip. The lowest id is unaffected by reordering.
        clip_id = min(segment.clip_id for segment in timeline.segments)
        digest = _compute_digest(plan, AAC_OPTIONS)
        path = self.cache.get_or_create(f"clips/{clip_id}/mixes/{digest}.m4a", create_audio)
        self.pool.record_progress(AUDIO_WORK)
        return path

    def write_output(self, segment_paths: list[Path], audio_path: Path, output_path: Path) -> None:
        mux_ad(segment_paths, audio_path, output_path)
        self.pool.record_progress(MUX_WORK)

    def _prepare_chunks(self, plan: SegmentPlan, source: ClipSource) -> None:
        """Cache the segment's mezzanine chunks before its encoder allocates memory."""
        last_index = get_chunk_count(source.probe) - 1
        indexes = {min(frame // CHUNK_FRAME_COUNT, last_index) for frame in plan.source_indexes}
        for chunk_index in sorted(indexes):
            with self.large_clip_lock if is_large_clip(source.probe) else nullcontext():
                get_mezzanine_chunk(source, chunk_index, self.cache)
            self.pool.record_progress(0)


def _choose_thread_count(sources: list[ClipSource]) -> int:
    has_large_clip = any(is_large_clip(source.probe) for source in sources)
    max_count = MAX_PARALLEL_SEGMENTS_WITH_LARGE_CLIP if has_large_clip else MAX_PARALLEL_SEGMENTS
    # OpenCV's count honours the CPU affinity and the cgroup quota.
    return min(cv2.getNumberOfCPUs(), max_count)


def _compute_digest(*inputs: object) -> str:
    return hashlib.sha256(repr((RENDERER_VERSION, inputs)).encode()).hexdigest()
