from datetime import timedelta

import pytest

from core.factories import ClipFactory
from core.models import Clip
from core.services.leases import Heartbeat, LeaseLostError, acquire_lease
from core.tests.helpers import wait_until


@pytest.fixture
def clip():
    ClipFactory()
    return acquire_lease(Clip.objects.all())


@pytest.mark.django_db(transaction=True)
def test_heartbeat_thread_renews_the_lease(clip, settings):
    settings.HEARTBEAT_INTERVAL = timedelta(milliseconds=1)
    renewed_clips = Clip.objects.filter(heartbeat_at__gt=clip.heartbeat_at)

    with Heartbeat(clip):
        wait_until(renewed_clips.exists)

    assert renewed_clips.exists()


def test_stalled_work_stops_renewing_its_lease(clip, settings):
    settings.STALL_TIMEOUT = timedelta(seconds=-1)

    Heartbeat(clip).renew_lease()

    assert Clip.objects.get().heartbeat_at == clip.heartbeat_at


def test_progress_after_a_lost_lease_stops_the_work(clip):
    heartbeat = Heartbeat(clip)
    Clip.objects.update(lease_id=None)
    heartbeat.renew_lease()

    with pytest.raises(LeaseLostError):
        heartbeat.record_progress()


def test_missing_file_of_a_deleted_row_is_a_lost_lease(clip):
    Clip.objects.all().delete()

    with pytest.raises(LeaseLostError), Heartbeat(clip):
        raise FileNotFoundError


def test_missing_file_of_a_leased_row_stays_an_error(clip):
    with pytest.raises(FileNotFoundError), Heartbeat(clip):
        raise FileNotFoundError
