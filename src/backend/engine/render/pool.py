"""A thread pool whose caller can report progress, abort, and time out on a stalled thread."""

import threading
import time
from collections.abc import Callable, Iterable, Iterator, Sequence
from concurrent.futures import FIRST_EXCEPTION, CancelledError, ThreadPoolExecutor, wait
from typing import TypeVar

from engine.errors import EngineError

POLL_INTERVAL_SEC = 0.25

Item = TypeVar("Item")
Result = TypeVar("Result")


class SupervisedPool:
    """Runs tasks that together call `record_progress` with `total_work` units."""

    def __init__(
        self, total_work: int, on_progress: Callable[[float], None], stall_timeout_sec: float
    ) -> None:
        self._total_work = total_work
        self._on_progress = on_progress
        self._stall_timeout_sec = stall_timeout_sec
        self._completed_work = 0
        self._last_progress_time = time.monotonic()
        self._lock = threading.Lock()
        self._is_aborted = False

    def record_progress(self, work: int = 1) -> None:
        """Record a task's progress. Raises CancelledError in the task once the run is aborted."""
        if self._is_aborted:
            raise CancelledError
        with self._lock:
            self._completed_work += work
            self._last_progress_time = time.monotonic()

    def track_progress(self, items: Iterable[Item]) -> Iterator[Item]:
        """Yield `items`, and record one unit of work after each."""
        for item in items:
            yield item
            self.record_progress()

    def run_tasks(self, tasks: Sequence[Callable[[], Result]], thread_count: int) -> list[Result]:
        """Return the results in task order, calling `on_progress` on this thread meanwhile."""
        executor = ThreadPoolExecutor(thread_count, thread_name_prefix="render")
        try:
            futures = [executor.submit(task) for task in tasks]
            pending = set(futures)
            while pending:
                finished, pending = wait(pending, POLL_INTERVAL_SEC, FIRST_EXCEPTION)
                for future in finished:
                    future.result()
                if time.monotonic() - self._last_progress_time > self._stall_timeout_sec:
                    message = f"no progress within stall_timeout_sec={self._stall_timeout_sec}"
                    raise EngineError("render_stalled", message)
                self._on_progress(self._completed_work / self._total_work)
            return [future.result() for future in futures]
        except BaseException:
            self._is_aborted = True
            raise
        finally:
            # A thread inside a codec cannot be interrupted, so it is not joined.
            executor.shutdown(wait=False, cancel_futures=True)
