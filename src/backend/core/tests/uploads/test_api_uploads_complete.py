from core.tests.helpers import get_error, send_chunk, start_upload, upload_file


def test_complete_upload_refuses_missing_bytes(client):
    upload_id = start_upload(client, 6)
    send_chunk(client, upload_id, 0, b"abc")

    response = client.post(f"/api/v1/uploads/{upload_id}/complete")

    assert get_error(response) == (409, "upload_incomplete")


def test_complete_upload_is_repeatable(user, client):
    upload_id = upload_file(user, b"abc")

    response = client.post(f"/api/v1/uploads/{upload_id}/complete")

    assert response.json()["is_complete"] is True
