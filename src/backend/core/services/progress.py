"""An ad's `progress_percent`, which never decreases during a job."""

from core.enums import AdState
from core.models import Ad, Job
from core.services.leases import Heartbeat, hold_lease

# Each stage's share is about its share of the time.
PERCENT_RANGE_BY_STATE = {
    AdState.SCRIPTING: (1, 3),
    AdState.VOICING: (3, 12),
    AdState.RENDERING: (12, 99),
}


class StageProgress:
    def __init__(self, job: Job, heartbeat: Heartbeat, state: AdState) -> None:
        self._job = job
        self._heartbeat = heartbeat
        self._state = state
        self._percent = 0

    def report_progress(self, fraction: float) -> None:
        """Record that `fraction` of the stage is done. A repeated attempt has to catch up first."""
        self._heartbeat.record_progress()
        start_percent, end_percent = PERCENT_RANGE_BY_STATE[self._state]
        percent = int(start_percent + fraction * (end_percent - start_percent))
        if percent > self._percent:
            self._percent = percent
            with hold_lease(self._job):
                ad = Ad.objects.filter(id=self._job.ad_id, progress_percent__lte=percent)
                ad.update(state=self._state, progress_percent=percent)
