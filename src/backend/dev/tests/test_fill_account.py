from django.core.management import call_command

import pytest

from core.factories import StudioVoiceFactory
from core.tests.helpers import download_file, get_balance


@pytest.fixture(autouse=True)
def fill_account(user):
    StudioVoiceFactory()
    call_command("fill_account", user.email, project_count=3, clip_count=1)


def test_filled_account_lists_projects_with_thumbnails(client):
    projects = client.get("/api/v1/projects").json()["results"]

    assert len(projects) == 3
    assert download_file(projects[0]["thumbnail_url"])[:2] == b"\xff\xd8"


def test_filled_account_keeps_its_balance(user):
    assert get_balance(user) == 100
