import pytest

from core import limits
from core.factories import ProductFactory
from core.tests.helpers import (
    download_file,
    get_error,
    list_stored_keys,
    upload_file,
)
from engine.tests.media import build_photo


@pytest.fixture
def product_url(user):
    return f"/api/v1/products/{ProductFactory(user=user).id}"


@pytest.fixture
def image_body(user, tmp_path):
    photo = build_photo(tmp_path / "photo.jpg").read_bytes()
    return {"image_upload_id": upload_file(user, photo, "product_image")}


def test_uploaded_image_is_served_as_a_jpeg(client, product_url, image_body):
    product = client.patch(product_url, image_body).json()

    assert download_file(product["image_url"])[:2] == b"\xff\xd8"


def test_repeated_image_update_keeps_the_image(client, product_url, image_body):
    client.patch(product_url, image_body)

    response = client.patch(product_url, image_body)

    assert response.json()["has_uploaded_image"] is True


def test_echoed_image_url_keeps_the_image(client, product_url, image_body):
    product = client.patch(product_url, image_body).json()

    response = client.patch(product_url, {"image_url": product["image_url"]})

    assert response.json()["has_uploaded_image"] is True


def test_null_image_url_deletes_the_stored_image(client, worker, product_url, image_body):
    client.patch(product_url, image_body)

    response = client.patch(product_url, {"image_url": None})
    worker.run_all()

    assert response.json()["image_url"] is None
    assert list_stored_keys() == []


@pytest.mark.parametrize(
    "content", [b"plain text", b'<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']
)
def test_upload_that_is_no_photo_is_refused(user, client, product_url, content):
    upload_id = upload_file(user, content, "product_image")

    response = client.patch(product_url, {"image_upload_id": upload_id})

    assert get_error(response) == (400, "not_image")


def test_refused_image_counts_against_no_limit(user, client, product_url, settings, monkeypatch):
    settings.MAX_STORAGE_BYTES_PER_USER = 10
    monkeypatch.setattr(limits, "OPEN_UPLOAD_MAX_COUNT", 1)
    upload_id = upload_file(user, b"plain text", "product_image")
    client.patch(product_url, {"image_upload_id": upload_id})

    response = client.post("/api/v1/uploads", {"kind": "product_image", "size_bytes": 10})

    assert response.status_code == 201
