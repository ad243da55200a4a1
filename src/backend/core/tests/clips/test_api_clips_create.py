from uuid import uuid4

from core.tests.helpers import download_file, get_error, list_stored_keys, start_upload, upload_file


def test_create_clip_returns_the_probed_facts(client, clip_payload):
    clip = client.post("/api/v1/clips", clip_payload).json()

    assert (clip["duration_ms"], clip["width"], clip["height"]) == (2000, 90, 160)
    assert clip["has_audio"] is True


def test_create_clip_stores_the_original_unchanged(client, clip_payload, video_bytes):
    clip = client.post("/api/v1/clips", clip_payload).json()

    assert download_file(clip["original_url"]) == video_bytes


def test_repeated_create_clip_returns_the_same_clip(user, client, clip_payload):
    payload = clip_payload | {"id": str(uuid4())}
    client.post("/api/v1/clips", payload)

    response = client.post("/api/v1/clips", payload)

    assert response.json()["id"] == payload["id"]
    assert user.clips.count() == 1


def test_create_clip_refuses_a_file_that_is_no_video(user, client, clip_payload):
    upload_id = upload_file(user, b"plain text")

    response = client.post("/api/v1/clips", clip_payload | {"upload_id": upload_id})

    assert get_error(response) == (400, "not_video")


def test_repeat_of_a_refused_request_gets_the_same_error(user, client, worker, clip_payload):
    payload = clip_payload | {"upload_id": upload_file(user, b"plain text")}
    client.post("/api/v1/clips", payload)
    worker.run_all()

    assert get_error(client.post("/api/v1/clips", payload)) == (400, "not_video")


def test_create_clip_deletes_a_refused_file(user, client, worker, clip_payload):
    upload_id = upload_file(user, b"plain text")

    client.post("/api/v1/clips", clip_payload | {"upload_id": upload_id})
    worker.run_all()

    assert not any(upload_id in key for key in list_stored_keys())


def test_create_clip_refuses_an_incomplete_upload(client, clip_payload):
    response = client.post("/api/v1/clips", clip_payload | {"upload_id": start_upload(client, 9)})

    assert get_error(response) == (409, "upload_incomplete")
