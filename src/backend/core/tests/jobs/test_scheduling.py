import pytest

from core.factories import ClipFactory
from core.services.scheduling import claim_next_clip, claim_next_job
from core.tests.helpers import create_user_with_credits, run_concurrently, start_project


def test_users_are_served_in_turn(user):
    other_user = create_user_with_credits(100)
    start_project(user, variant_count=3)
    start_project(other_user, variant_count=2)

    served_users = [claim_next_job("default").user for _ in range(5)]

    assert served_users == [user, other_user, user, other_user, user]


def test_ads_of_a_project_are_served_in_order(user):
    start_project(user, variant_count=3)

    assert [claim_next_job("default").ad.index for _ in range(3)] == [0, 1, 2]


def test_rerender_goes_before_the_users_own_batch(user, client, ad, worker, synthesizer):
    start_project(user, variant_count=2)
    client.post(f"/api/v1/ads/{ad.id}/render")
    worker.run_all("default", "interactive")

    assert claim_next_job("render").ad == ad


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_claim_different_jobs(user):
    start_project(user, variant_count=5)

    jobs = run_concurrently(lambda: claim_next_job("default"), 5)

    assert sorted(job.ad.index for job in jobs) == [0, 1, 2, 3, 4]


def test_clips_of_different_users_are_analysed_in_turn(user):
    ClipFactory.create_batch(3, user=user, ingest_state="pending")
    other_user = ClipFactory(ingest_state="pending").user

    served_users = [claim_next_clip("ingest").user for _ in range(4)]

    assert served_users == [user, other_user, user, user]


def test_clip_that_an_ad_waits_for_is_analysed_first(user):
    _, selected_clip = ClipFactory.create_batch(2, user=user, ingest_state="pending")
    start_project(user, clip=selected_clip)

    assert claim_next_clip("ingest") == selected_clip


@pytest.mark.usefixtures("synthesizer")
def test_failed_attempt_is_not_repeated_before_its_delay(user, worker, renderer, settings):
    settings.RETRY_DELAYS_SEC = (3600, 3600)
    renderer.side_effect = OSError("storage is unreachable")
    start_project(user)

    worker.run_all()

    assert (renderer.call_count, user.jobs.get().state) == (1, "queued")
