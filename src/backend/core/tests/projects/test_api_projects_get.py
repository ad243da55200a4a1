from freezegun import freeze_time

from core.factories import ClipFactory
from core.tests.helpers import start_project


@freeze_time("2030-01-01 12:00:00")
def test_running_project_estimates_its_finish(user, client):
    project = start_project(user, variant_count=2)

    body = client.get(f"/api/v1/projects/{project.id}").json()

    assert body["estimated_finish_at"] == "2030-01-01T12:00:23Z"


def test_finished_project_has_no_estimate(client, ad):
    assert client.get(f"/api/v1/projects/{ad.project_id}").json()["estimated_finish_at"] is None


def test_project_without_a_video_shows_its_first_clip(user, client):
    project = start_project(user, clip=ClipFactory(user=user, thumbnail_key="first-clip.jpg"))

    body = client.get(f"/api/v1/projects/{project.id}").json()

    assert "/media/first-clip.jpg?" in body["thumbnail_url"]
