from core.factories import ClipFactory
from core.models import Upload
from core.tests.helpers import get_error


def create_upload(client, size_bytes):
    return client.post("/api/v1/uploads", {"kind": "clip", "size_bytes": size_bytes})


def test_create_upload_starts_at_offset_zero(client):
    response = create_upload(client, 1024**3)

    assert response.status_code == 201
    assert response.json()["offset_bytes"] == 0


def test_create_upload_refuses_a_clip_over_one_gibibyte(client):
    assert get_error(create_upload(client, 1024**3 + 1)) == (400, "too_large")


def test_create_upload_limits_open_uploads(user, client):
    Upload.objects.bulk_create(Upload(user=user, kind="clip", size_bytes=1) for _ in range(40))

    assert get_error(create_upload(client, 1)) == (409, "too_many_uploads")


def test_create_upload_counts_clips_and_open_uploads_against_the_quota(user, client, settings):
    settings.MAX_STORAGE_BYTES_PER_USER = 100
    ClipFactory(user=user, size_bytes=50)
    create_upload(client, 50)

    assert get_error(create_upload(client, 1)) == (409, "storage_full")
