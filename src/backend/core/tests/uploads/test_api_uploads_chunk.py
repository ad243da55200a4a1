from unittest.mock import Mock

import pytest

from core.services.uploads import assemble_upload
from core.storage.backends import LocalStorage
from core.tests.helpers import get_error, run_concurrently, send_chunk, start_upload


def test_chunks_are_joined_in_order(user, client):
    upload_id = start_upload(client, 12)

    for offset_bytes, chunk in ((0, b"ab"), (2, b"cdefghij"), (10, b"kl")):
        send_chunk(client, upload_id, offset_bytes, chunk)

    with assemble_upload(user.uploads.get()) as path:
        assert path.read_bytes() == b"abcdefghijkl"


def test_get_upload_gives_the_offset_to_resume_from(client):
    upload_id = start_upload(client, 6)
    send_chunk(client, upload_id, 0, b"abc")

    assert client.get(f"/api/v1/uploads/{upload_id}").json()["offset_bytes"] == 3


def test_chunk_at_a_wrong_offset_gets_the_right_one(client):
    upload_id = start_upload(client, 6)
    send_chunk(client, upload_id, 0, b"abc")

    response = send_chunk(client, upload_id, 0, b"abc")

    assert get_error(response) == (409, "offset_mismatch")
    assert response.json()["offset_bytes"] == 3


@pytest.mark.parametrize("chunk", [b"", b"abcd"])
def test_chunk_that_is_empty_or_past_the_size_is_refused(client, chunk):
    upload_id = start_upload(client, 3)

    assert get_error(send_chunk(client, upload_id, 0, chunk)) == (400, "invalid_chunk")


@pytest.mark.parametrize(("size_bytes", "status"), [(8 * 1024**2, 200), (8 * 1024**2 + 1, 413)])
def test_chunk_size_is_limited_to_eight_mebibytes(client, size_bytes, status):
    upload_id = start_upload(client, size_bytes)

    assert send_chunk(client, upload_id, 0, bytes(size_bytes)).status_code == status


@pytest.mark.django_db(transaction=True)
def test_concurrent_copies_of_a_chunk_are_stored_once(client):
    upload_id = start_upload(client, 9)

    statuses = run_concurrently(lambda: send_chunk(client, upload_id, 0, b"abc").status_code, 3)

    assert sorted(statuses) == [200, 409, 409]


def test_chunk_during_a_storage_outage_gets_503_and_keeps_the_offset(user, client, monkeypatch):
    upload_id = start_upload(client, 3)
    monkeypatch.setattr(LocalStorage, "upload_file", Mock(side_effect=OSError))

    response = send_chunk(client, upload_id, 0, b"abc")

    assert (response.status_code, user.uploads.get().offset_bytes) == (503, 0)
