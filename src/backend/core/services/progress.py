"""An ad's `progress_percent`, which never decreases during a job."""

from core.enums import AdState
from core.models import Ad, Job
from core.services.leases import Heartbeat

# Each stage's share is about its share of the time.
PERCENT_RANGE_BY_STATE = {
    AdState.SCRIPTING: (1, 3),
    AdState.VOICING: (3, 12),
    AdState.RENDERING: (12, 99),
}


class StageProgress:
    def __init__(self, job: Job, heartbeat: Heartbeat, state: AdState) -> None:
        self._ad = Ad.objects.filter(id=job.ad_id, jobs__lease_id=job.lease_id)
        self._heartbeat = heartbeat
        self._state = state
        self._percent = 0

    def report(self, fraction: float) -> None:
        """Record that `fraction` of the stage is done. A repeated attempt has to catch up first."""
        self._heartbeat.record_progress()
        start_percent, end_percent = PERCENT_RANGE_BY_STATE[self._state]
        percent = int(start_percent + fraction * (end_percent - start_percent))
        if percent > self._percent:
            self._percent = percent
            self._ad.filter(progress_percent__lte=percent).update(
                state=self._state, progress_percent=percent
            )
