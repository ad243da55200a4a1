from django.core.files.base import ContentFile

from core.services import uploads
from core.storage.backends import get_storage
from core.tests.helpers import list_stored_keys, upload_file


def test_cancel_upload_deletes_it_with_its_chunks(user, client, worker):
    upload_id = upload_file(user, b"abc")

    client.delete(f"/api/v1/uploads/{upload_id}")
    worker.run_all()

    assert client.get(f"/api/v1/uploads/{upload_id}").status_code == 404
    assert list_stored_keys() == []


def test_cancel_upload_deletes_an_original_that_got_no_clip(user, client, worker):
    upload_id = upload_file(user, b"abc")
    get_storage().save(f"users/{user.id}/clips/{upload_id}/original.mp4", ContentFile(b"abc"))

    client.delete(f"/api/v1/uploads/{upload_id}")
    worker.run_all()

    assert list_stored_keys() == []


def test_cancel_upload_keeps_the_original_of_a_clip_that_took_it_first(user, worker):
    upload = user.uploads.get(id=upload_file(user, b"abc"))
    key = get_storage().save(f"users/{user.id}/clips/{upload.id}/original.mp4", ContentFile(b"abc"))
    uploads.delete_upload(user.id, upload.id)

    uploads.cancel_upload(upload)
    worker.run_all()

    assert list_stored_keys() == [key]
