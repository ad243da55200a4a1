from concurrent.futures import ThreadPoolExecutor

import pytest
from botocore.exceptions import ClientError
from botocore.stub import Stubber

from core.storage.backends import BucketStorage


@pytest.fixture
def storage():
    return BucketStorage(
        bucket_name="media", endpoint_url="https://s3.example.com", access_key="a", secret_key="b"
    )


def test_threads_share_one_connection(storage):
    with ThreadPoolExecutor(1) as executor:
        other_connection = executor.submit(lambda: storage.connection).result()

    assert other_connection is storage.connection


def test_partly_refused_deletion_raises(storage):
    stubber = Stubber(storage.bucket.meta.client)
    stubber.add_response("list_objects", {"Contents": [{"Key": "first/file"}]})
    stubber.add_response("delete_objects", {"Errors": [{"Key": "first/file", "Code": "SlowDown"}]})

    with stubber, pytest.raises(OSError, match="SlowDown"):
        storage.delete_directory("first")


def test_missing_bucket_fails_the_access_check(storage):
    stubber = Stubber(storage.bucket.meta.client)
    stubber.add_client_error("head_bucket", http_status_code=404)

    with stubber, pytest.raises(ClientError):
        storage.check_access()
