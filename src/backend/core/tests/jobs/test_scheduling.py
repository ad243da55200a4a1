import pytest

from core.services.scheduling import claim_next_job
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
