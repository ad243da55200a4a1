from django.core.files.base import ContentFile
from django.test import Client

import pytest
from freezegun import freeze_time

from core.storage.backends import get_storage
from core.storage.signing import build_signed_path


@pytest.fixture(autouse=True)
def stored_file():
    get_storage().save("first/video.mp4", ContentFile(b"0123456789"))


def request_range(header):
    return Client().get(build_signed_path("first/video.mp4"), headers={"Range": header})


def test_signed_url_serves_the_file():
    response = Client().get(build_signed_path("first/video.mp4"))

    assert (response["Content-Type"], response.getvalue()) == ("video/mp4", b"0123456789")


@pytest.mark.parametrize(
    ("header", "content_range", "content"),
    [
        ("bytes=0-1", "bytes 0-1/10", b"01"),
        ("bytes=7-", "bytes 7-9/10", b"789"),
        ("bytes=-2", "bytes 8-9/10", b"89"),
        ("bytes=8-99", "bytes 8-9/10", b"89"),
    ],
)
def test_signed_url_honours_a_range(header, content_range, content):
    response = request_range(header)

    assert response.status_code == 206
    assert (response["Content-Range"], response.getvalue()) == (content_range, content)


def test_range_past_the_end_is_unsatisfiable():
    assert request_range("bytes=10-").status_code == 416


@pytest.mark.parametrize(("old", "new"), [("first", "other"), ("expires=", "expires=9")])
def test_altered_url_is_refused(old, new):
    path = build_signed_path("first/video.mp4").replace(old, new)

    assert Client().get(path).status_code == 403


def test_signed_url_is_constant_within_a_window():
    with freeze_time("2030-01-01 12:00:00") as clock:
        first_path = build_signed_path("first/video.mp4")
        clock.move_to("2030-01-01 12:59:59")

        assert build_signed_path("first/video.mp4") == first_path


@pytest.mark.parametrize(("time", "status"), [("13:59:59", 200), ("14:00:00", 403)])
def test_signed_url_expires_after_the_next_window(time, status):
    with freeze_time("2030-01-01 12:59:59") as clock:
        path = build_signed_path("first/video.mp4")
        clock.move_to(f"2030-01-01 {time}")

        assert Client().get(path).status_code == status


def test_signed_url_redirects_to_the_bucket(settings):
    options = {
        "bucket_name": "media",
        "endpoint_url": "https://s3.example.com",
        "region_name": "local",
        "access_key": "access",
        "secret_key": "secret",
    }
    settings.STORAGES = {
        "default": {"BACKEND": "core.storage.backends.BucketStorage", "OPTIONS": options}
    }

    response = Client().get(build_signed_path("first/video.mp4"))

    assert response["Location"].startswith("https://s3.example.com/media/first/video.mp4?")
