import pytest

from core.factories import ProductFactory
from core.tests.helpers import upload_file
from engine.tests.media import build_video


@pytest.fixture(scope="package")
def video_bytes(tmp_path_factory):
    path = tmp_path_factory.mktemp("video") / "clip.mp4"
    return build_video(path, duration_sec=2, size=(90, 160), tone_hz=440).read_bytes()


@pytest.fixture
def clip_payload(user, video_bytes):
    return {
        "upload_id": upload_file(user, video_bytes),
        "product_id": str(ProductFactory(user=user).id),
        "source": "imported",
    }


@pytest.fixture
def clip_url(client, clip_payload):
    """The URL of a new clip whose ingest is enqueued."""
    return f"/api/v1/clips/{client.post('/api/v1/clips', clip_payload).json()['id']}"
