"""The two storage backends, with the operations that Django's storage API lacks."""

import mimetypes
import shutil
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, cast

from django.core.files.storage import FileSystemStorage, storages

from botocore.config import Config
from botocore.exceptions import ClientError
from storages.backends.s3 import S3Storage


class LocalStorage(FileSystemStorage):
    def __init__(self) -> None:
        super().__init__(allow_overwrite=True)

    def download(self, key: str, destination_path: Path) -> None:
        shutil.copyfile(self.path(key), destination_path)

    def upload(self, source_path: Path, key: str) -> None:
        """Write the file atomically, as a bucket does."""
        path = Path(self.path(key))
        path.parent.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=path.parent) as directory:
            shutil.copyfile(source_path, Path(directory) / path.name).replace(path)

    def delete_directory(self, prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.path(prefix))


class BucketStorage(S3Storage):
    """`download` and `upload` share one client; the inherited methods make one per thread."""

    def __init__(self, **options: Any) -> None:
        client_config = Config(
            signature_version="s3v4",
            connect_timeout=5,
            read_timeout=30,
            retries={"mode": "standard"},
        )
        super().__init__(client_config=client_config, **options)

    def download(self, key: str, destination_path: Path) -> None:
        try:
            self.bucket.meta.client.download_file(self.bucket_name, key, str(destination_path))
        except ClientError as error:
            if error.response["ResponseMetadata"]["HTTPStatusCode"] == 404:
                raise FileNotFoundError(key) from error
            raise

    def upload(self, source_path: Path, key: str) -> None:
        content_type = mimetypes.guess_type(key)[0] or self.default_content_type
        self.bucket.meta.client.upload_file(
            str(source_path), self.bucket_name, key, ExtraArgs={"ContentType": content_type}
        )

    def delete_directory(self, prefix: str) -> None:
        self.bucket.objects.filter(Prefix=f"{prefix}/").delete()


def get_storage() -> LocalStorage | BucketStorage:
    return cast(LocalStorage | BucketStorage, storages["default"])
