import pytest

from core.tests.helpers import get_balance, list_stored_keys, start_project

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")


def test_delete_project_refunds_only_unfinished_ads(user, client, worker):
    project = start_project(user, variant_count=3)
    worker.run_all("default")
    worker.run_next("render")

    client.delete(f"/api/v1/projects/{project.id}")

    assert get_balance(user) == 88


def test_delete_project_removes_its_videos_and_takes(user, client, worker):
    project = start_project(user)
    worker.run_all()

    client.delete(f"/api/v1/projects/{project.id}")
    worker.run_all()

    assert list_stored_keys() == []


def test_project_deleted_during_a_render_leaves_no_file(user, client, worker, renderer):
    project = start_project(user)

    def delete_project(timeline, on_progress):
        client.delete(f"/api/v1/projects/{project.id}")
        worker.run_all()

    renderer.side_effect = delete_project

    worker.run_all()

    assert (list_stored_keys(), get_balance(user)) == ([], 100)
