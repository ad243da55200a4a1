import pytest

from core.factories import ProjectFactory
from core.tests.helpers import start_project


def test_list_projects_shows_own_projects_newest_first(user, client):
    older, newer = ProjectFactory.create_batch(2, user=user)
    ProjectFactory()

    results = client.get("/api/v1/projects").json()["results"]

    assert [project["id"] for project in results] == [str(newer.id), str(older.id)]


@pytest.mark.parametrize("project_count", [1, 6])
def test_list_projects_has_a_constant_query_count(
    user, client, django_assert_num_queries, project_count
):
    for _ in range(project_count):
        start_project(user)

    with django_assert_num_queries(4):
        client.get("/api/v1/projects")
