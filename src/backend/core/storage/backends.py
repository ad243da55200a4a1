"""The two storage backends, with the operations that Django's storage API lacks."""

import mimetypes
import shutil
from contextlib import suppress
from functools import cached_property
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, cast

from django.core.files.storage import FileSystemStorage, storages

from boto3.exceptions import Boto3Error
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from storages.backends.s3 import S3Storage

from core.limits import MIB

STORAGE_ERRORS = (OSError, Boto3Error, BotoCoreError, ClientError)
# An upload chunk takes one request, and a download holds at most 1 MiB in memory.
TRANSFER_CONFIG = TransferConfig(
    multipart_threshold=32 * MIB, multipart_chunksize=32 * MIB, max_concurrency=4, max_io_queue=4
)


class LocalStorage(FileSystemStorage):
    def __init__(self) -> None:
        super().__init__(allow_overwrite=True)

    def check_access(self) -> None:
        Path(self.location).mkdir(parents=True, exist_ok=True)

    def download_file(self, key: str, destination_path: Path) -> None:
        shutil.copyfile(self.path(key), destination_path)

    def upload_file(self, source_path: Path, key: str) -> None:
        """Write the file atomically, as a bucket does."""
        path = Path(self.path(key))
        path.parent.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=path.parent) as directory:
            shutil.copyfile(source_path, Path(directory) / path.name).replace(path)

    def delete_directory(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.path(prefix))


class BucketStorage(S3Storage):
    def __init__(self, **options: Any) -> None:
        client_config = Config(
            signature_version="s3v4",
            connect_timeout=5,
            read_timeout=30,
            retries={"mode": "standard"},
            max_pool_connections=32,
        )
        super().__init__(client_config=client_config, **options)

    @cached_property
    def connection(self) -> Any:
        """Shared by all threads. The inherited property spends 13 MB on each thread's own."""
        return super().connection

    def check_access(self) -> None:
        self.connection.meta.client.head_bucket(Bucket=self.bucket_name)

    def download_file(self, key: str, destination_path: Path) -> None:
        try:
            self.bucket.download_file(key, str(destination_path), Config=TRANSFER_CONFIG)
        except ClientError as error:
            if error.response["ResponseMetadata"]["HTTPStatusCode"] == 404:
                raise FileNotFoundError(key) from error
            raise

    def upload_file(self, source_path: Path, key: str) -> None:
        content_type = mimetypes.guess_type(key)[0] or self.default_content_type
        self.bucket.upload_file(
            str(source_path), key, ExtraArgs={"ContentType": content_type}, Config=TRANSFER_CONFIG
        )

    def delete_directory(self, prefix: str) -> None:
        # S3 reports the objects that it could not delete in a successful response.
        for response in self.bucket.objects.filter(Prefix=f"{prefix}/").delete():
            if errors := response.get("Errors"):
                raise OSError(f"{len(errors)} objects under {prefix} were not deleted: {errors[0]}")


def get_storage() -> LocalStorage | BucketStorage:
    return cast(LocalStorage | BucketStorage, storages["default"])
