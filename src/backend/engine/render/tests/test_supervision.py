"""Progress, aborting, stalls and failures."""

import threading
from concurrent.futures import CancelledError, Future
from dataclasses import replace

import pytest

from engine.errors import EngineError
from engine.render.ad import render_ad
from engine.render.pool import SupervisedPool
from engine.timeline.tests.builders import build_segment
from engine.timeline.types import Timeline

TIMELINE = Timeline((build_segment(), build_segment(id="second", in_ms=500, out_ms=1000)))


def abort_render(_progress):
    raise InterruptedError


@pytest.fixture
def release_event():
    event = threading.Event()
    yield event
    event.set()


def test_progress_rises_to_one_also_with_cached_segments(render_segments, sources, cache, ad_path):
    render_segments(TIMELINE.segments[0])
    reported = []

    render_ad(TIMELINE, sources, {}, cache, ad_path, on_progress=reported.append)

    assert reported == sorted(reported)
    assert reported[0] < reported[-1] == 1


def test_exception_from_on_progress_aborts_the_render(sources, cache, ad_path):
    with pytest.raises(InterruptedError):
        render_ad(TIMELINE, sources, {}, cache, ad_path, on_progress=abort_render)

    assert not ad_path.exists()


def test_abort_stops_a_running_task_at_its_next_step(release_event):
    start_event = threading.Event()
    task_error = Future()

    def run_task():
        start_event.set()
        release_event.wait()
        try:
            pool.record_progress()
        except CancelledError as error:
            task_error.set_result(error)

    def abort_started_task(_progress):
        # A task that has not started would be cancelled without running.
        start_event.wait()
        raise InterruptedError

    pool = SupervisedPool(total_work=1, on_progress=abort_started_task, stall_timeout_sec=60)

    with pytest.raises(InterruptedError):
        pool.run_tasks([run_task], thread_count=1)
    release_event.set()

    assert isinstance(task_error.result(timeout=60), CancelledError)


def test_stalled_task_fails_the_run_instead_of_blocking_it(release_event):
    pool = SupervisedPool(total_work=1, on_progress=lambda _: None, stall_timeout_sec=0.01)

    with pytest.raises(EngineError) as raised:
        pool.run_tasks([release_event.wait], thread_count=1)

    assert raised.value.code == "render_stalled"


def test_storage_error_on_a_pool_thread_reaches_the_caller(sources, cache, ad_path):
    def fail_download():
        raise ConnectionError

    source = replace(sources["clip"], get_path=fail_download)

    with pytest.raises(ConnectionError):
        render_ad(TIMELINE, {"clip": source}, {}, cache, ad_path)


def test_unwritable_output_is_reported_as_render_failed(sources, cache, tmp_path):
    with pytest.raises(EngineError) as raised:
        render_ad(TIMELINE, sources, {}, cache, tmp_path / "missing" / "ad.mp4")

    assert raised.value.code == "render_failed"
