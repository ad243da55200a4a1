from datetime import timedelta
from unittest.mock import Mock

from django.utils import timezone

import pytest
from kombu.exceptions import OperationalError

from core.factories import ClipFactory
from core.models import Clip, Job
from core.services.recovery import recover_lost_work
from core.services.scheduling import claim_next_clip, claim_next_job
from core.tests.helpers import get_balance, start_project
from hookline.celery import app

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")


def recover_after_timeout():
    for model in (Clip, Job):
        model.objects.update(heartbeat_at=timezone.now() - timedelta(minutes=1))
    recover_lost_work()


def test_project_created_while_the_broker_is_down_finishes(user, worker, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(app, "send_task", Mock(side_effect=OperationalError))
        project = start_project(user)

    recover_after_timeout()
    worker.run_all()

    assert project.ads.get().state == "ready"


def test_job_of_a_dead_worker_finishes(user, worker):
    project = start_project(user)
    claim_next_job("default")

    recover_after_timeout()
    worker.run_all()

    assert (project.ads.get().state, get_balance(user)) == ("ready", 88)


def test_job_with_a_recent_heartbeat_is_left_running(user):
    start_project(user)
    claim_next_job("default")

    recover_lost_work()

    assert Job.objects.get().state == "running"


def test_job_that_kills_three_workers_fails_and_is_refunded_once(user):
    project = start_project(user)

    for _ in range(4):
        claim_next_job("default")
        recover_after_timeout()

    assert (project.ads.get().error_code, get_balance(user)) == ("worker_lost", 100)


def test_message_delivered_twice_renders_once(user, worker, renderer):
    start_project(user)
    worker.run_all("default")
    worker.messages *= 2

    worker.run_all()

    assert renderer.call_count == 1


def test_replaced_worker_cannot_fail_a_finished_job(user, worker, renderer):
    project = start_project(user)

    def stall_then_fail(timeline, on_progress):
        renderer.side_effect = None
        recover_after_timeout()
        worker.run_all()
        raise OSError

    renderer.side_effect = stall_then_fail

    worker.run_all()

    assert (project.ads.get().render_version, get_balance(user)) == (1, 88)


def test_backlog_gets_no_further_messages(user, worker):
    start_project(user, variant_count=3)

    recover_after_timeout()

    assert len(worker.messages) == 3


def test_ad_whose_ingest_is_lost_three_times_does_not_blame_the_clip(user, worker):
    project = start_project(user, clip=ClipFactory(user=user, ingest_state="pending"))
    for _ in range(3):
        claim_next_clip("ingest")
        recover_after_timeout()

    worker.run_all()

    assert (project.ads.get().error_code, get_balance(user)) == ("worker_lost", 100)
