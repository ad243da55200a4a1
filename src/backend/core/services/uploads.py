"""Resumable uploads. Chunks go to storage, so any API process can take the next one."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import Sum
from django.utils import timezone

from core import limits
from core.enums import UploadKind
from core.errors import ConflictError, ServiceError, TooLargeError
from core.models import Upload, User
from core.services.deletions import schedule_deletion
from core.services.locks import lock_user
from core.storage.backends import get_storage
from core.storage.keys import get_upload_prefix
from core.storage.scratch import create_scratch_directory

IDLE_UPLOAD_LIFETIME = timedelta(hours=24)

MAX_SIZE_BYTES_BY_KIND: dict[str, int] = {
    UploadKind.CLIP: limits.CLIP_MAX_SIZE_BYTES,
    UploadKind.VOICE_SAMPLE: limits.VOICE_SAMPLE_MAX_SIZE_BYTES,
    UploadKind.PRODUCT_IMAGE: limits.PRODUCT_IMAGE_MAX_SIZE_BYTES,
}


def create_upload(user: User, kind: str, size_bytes: int) -> Upload:
    max_size_bytes = MAX_SIZE_BYTES_BY_KIND[kind]
    if size_bytes > max_size_bytes:
        raise ServiceError("too_large", f"size_bytes of a {kind} is at most {max_size_bytes}.")
    with lock_user(user.id):
        if user.uploads.count() >= limits.OPEN_UPLOAD_MAX_COUNT:
            raise ConflictError(
                "too_many_uploads", f"At most {limits.OPEN_UPLOAD_MAX_COUNT} uploads may be open."
            )
        if _sum_stored_bytes(user) + size_bytes > settings.MAX_STORAGE_BYTES_PER_USER:
            raise ConflictError(
                "storage_full",
                f"Clips and uploads may total {settings.MAX_STORAGE_BYTES_PER_USER} bytes.",
            )
        return user.uploads.create(kind=kind, size_bytes=size_bytes)


@transaction.atomic
def append_chunk(user: User, upload_id: UUID, offset_bytes: int, chunk: bytes) -> Upload:
    upload = user.uploads.select_for_update().get(id=upload_id)
    _check_chunk(upload, offset_bytes, len(chunk))
    get_storage().save(_get_chunk_key(upload, offset_bytes), ContentFile(chunk))
    upload.save_fields(
        offset_bytes=offset_bytes + len(chunk), chunk_offsets=[*upload.chunk_offsets, offset_bytes]
    )
    return upload


@transaction.atomic
def complete_upload(user: User, upload_id: UUID) -> Upload:
    upload = user.uploads.select_for_update().get(id=upload_id)
    if upload.offset_bytes < upload.size_bytes:
        raise _build_incomplete_error(upload)
    upload.save_fields(is_complete=True)
    return upload


def get_complete_upload(user: User, upload_id: UUID, kind: UploadKind) -> Upload:
    upload = user.uploads.get(id=upload_id, kind=kind)
    if not upload.is_complete:
        raise _build_incomplete_error(upload)
    return upload


@contextmanager
def assemble_upload(upload: Upload) -> Iterator[Path]:
    """Yield a scratch file that holds the joined chunks."""
    with create_scratch_directory() as directory:
        path = directory / "upload"
        with path.open("wb") as file:
            for offset_bytes in upload.chunk_offsets:
                with get_storage().open(_get_chunk_key(upload, offset_bytes)) as chunk_file:
                    shutil.copyfileobj(chunk_file, file)
        yield path


@transaction.atomic
def delete_upload(upload: Upload) -> None:
    Upload.objects.filter(id=upload.id).delete()
    schedule_deletion(get_upload_prefix(upload.user_id, upload.id))


def delete_abandoned_uploads() -> None:
    for upload in Upload.objects.filter(updated_at__lt=timezone.now() - IDLE_UPLOAD_LIFETIME):
        delete_upload(upload)


def _check_chunk(upload: Upload, offset_bytes: int, size_bytes: int) -> None:
    if size_bytes > limits.UPLOAD_CHUNK_MAX_SIZE_BYTES:
        raise TooLargeError(
            "chunk_too_large", f"A chunk is at most {limits.UPLOAD_CHUNK_MAX_SIZE_BYTES} bytes."
        )
    if offset_bytes != upload.offset_bytes:
        raise ConflictError(
            "offset_mismatch",
            f"offset_bytes must be {upload.offset_bytes}, got {offset_bytes}.",
            offset_bytes=upload.offset_bytes,
        )
    remaining_bytes = upload.size_bytes - offset_bytes
    if not 0 < size_bytes <= remaining_bytes:
        raise ServiceError(
            "invalid_chunk", f"The chunk has {size_bytes} bytes, and {remaining_bytes} remain."
        )
    if len(upload.chunk_offsets) >= limits.UPLOAD_CHUNK_MAX_COUNT:
        raise ServiceError(
            "invalid_chunk", f"An upload has at most {limits.UPLOAD_CHUNK_MAX_COUNT} chunks."
        )


def _build_incomplete_error(upload: Upload) -> ConflictError:
    return ConflictError(
        "upload_incomplete",
        f"The upload is not complete: it has {upload.offset_bytes} of {upload.size_bytes} bytes.",
        offset_bytes=upload.offset_bytes,
    )


def _sum_stored_bytes(user: User) -> int:
    return sum(
        queryset.aggregate(total=Sum("size_bytes", default=0))["total"]
        for queryset in (user.uploads.all(), user.clips.filter(deleted_at=None))
    )


def _get_chunk_key(upload: Upload, offset_bytes: int) -> str:
    return f"{get_upload_prefix(upload.user_id, upload.id)}/{offset_bytes}"
