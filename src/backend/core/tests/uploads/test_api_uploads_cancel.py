from core.tests.helpers import list_stored_keys, upload_file


def test_cancel_upload_deletes_it_with_its_chunks(user, client, worker):
    upload_id = upload_file(user, b"abc")

    client.delete(f"/api/v1/uploads/{upload_id}")
    worker.run_all()

    assert client.get(f"/api/v1/uploads/{upload_id}").status_code == 404
    assert list_stored_keys() == []
