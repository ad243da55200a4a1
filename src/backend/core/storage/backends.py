"""The two storage backends, with the operations that Django's storage API lacks."""

import mimetypes
import shutil
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import cast

from django.core.files.storage import FileSystemStorage, storages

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
    def download(self, key: str, destination_path: Path) -> None:
        self.bucket.meta.client.download_file(self.bucket_name, key, str(destination_path))

    def upload(self, source_path: Path, key: str) -> None:
        content_type = mimetypes.guess_type(key)[0] or self.default_content_type
        self.bucket.meta.client.upload_file(
            str(source_path), self.bucket_name, key, ExtraArgs={"ContentType": content_type}
        )

    def delete_directory(self, prefix: str) -> None:
        self.bucket.objects.filter(Prefix=f"{prefix}/").delete()


def get_storage() -> LocalStorage | BucketStorage:
    return cast(LocalStorage | BucketStorage, storages["default"])
