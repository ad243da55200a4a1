"""Resumable uploads. Chunks go to storage, so any API process can take the next one."""

import shutil
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, contextmanager
from datetime import timedelta
from functools import partial
from pathlib import Path
from typing import IO
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet, Sum
from django.utils import timezone

from core import limits
from core.enums import UploadKind
from core.errors import ConflictError, ServiceError, TooLargeError
from core.models import Upload, User
from core.services.deletions import schedule_deletion
from core.services.locks import hold_advisory_lock, lock_user
from core.storage.backends import get_storage
from core.storage.keys import get_clip_prefix, get_upload_prefix
from core.storage.scratch import create_scratch_directory
from engine.errors import EngineError

IDLE_UPLOAD_LIFETIME = timedelta(hours=24)
READ_SIZE_BYTES = 64 * 1024
# A clip has up to a thousand chunks, so one download at a time would mostly wait for the bucket.
ASSEMBLY_THREAD_COUNT = 4

MAX_SIZE_BYTES_BY_KIND: dict[str, int] = {
    UploadKind.CLIP: limits.CLIP_MAX_SIZE_BYTES,
    UploadKind.VOICE_SAMPLE: limits.VOICE_SAMPLE_MAX_SIZE_BYTES,
    UploadKind.PRODUCT_IMAGE: limits.PRODUCT_IMAGE_MAX_SIZE_BYTES,
}


def create_upload(user: User, kind: str, size_bytes: int) -> Upload:
    max_size_bytes = MAX_SIZE_BYTES_BY_KIND[kind]
    if size_bytes > max_size_bytes:
        message = f"size_bytes of a {kind} must be at most {max_size_bytes}, got {size_bytes}."
        raise ServiceError("too_large", message)
    with lock_user(user.id):
        if _select_open_uploads(user).count() >= limits.OPEN_UPLOAD_MAX_COUNT:
            raise ConflictError(
                "too_many_uploads", f"At most {limits.OPEN_UPLOAD_MAX_COUNT} uploads may be open."
            )
        if _sum_stored_bytes(user) + size_bytes > settings.MAX_STORAGE_BYTES_PER_USER:
            raise ConflictError(
                "storage_full",
                f"Clips and uploads may total {settings.MAX_STORAGE_BYTES_PER_USER} bytes.",
            )
        return user.uploads.create(kind=kind, size_bytes=size_bytes)


def get_upload(user: User, upload_id: UUID) -> Upload:
    return user.uploads.get(id=upload_id)


def lock_upload(upload_id: UUID) -> AbstractContextManager[None]:
    """Serialise the chunks, the assembly and the cancellation of one upload."""
    return hold_advisory_lock(f"upload:{upload_id}")


def append_chunk(user: User, upload_id: UUID, offset_bytes: int, body: IO[bytes]) -> Upload:
    with _receive_chunk(body) as path, lock_upload(upload_id):
        upload = user.uploads.select_for_update().get(id=upload_id)
        size_bytes = path.stat().st_size
        _check_chunk(upload, offset_bytes, size_bytes)
        get_storage().upload_file(path, _get_chunk_key(upload, offset_bytes))
        upload.save_fields(
            offset_bytes=offset_bytes + size_bytes,
            chunk_offsets=[*upload.chunk_offsets, offset_bytes],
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
    if upload.error:
        raise ServiceError(upload.error["code"], upload.error["message"])
    return upload


@contextmanager
def consume_upload(user: User, upload_id: UUID) -> Iterator[None]:
    """Lock the upload, and delete it once the block has stored its file."""
    try:
        with lock_upload(upload_id):
            yield
            delete_upload(user.id, upload_id)
    except EngineError as error:
        # The lock's transaction has been rolled back.
        _refuse_upload(user, upload_id, error)
        raise


@contextmanager
def assemble_upload(upload: Upload) -> Iterator[Path]:
    """Yield a scratch file that holds the joined chunks."""
    with create_scratch_directory() as directory:
        path = directory / "upload"
        path.touch()
        with ThreadPoolExecutor(ASSEMBLY_THREAD_COUNT) as executor:
            list(executor.map(partial(_copy_chunk, upload, path), upload.chunk_offsets))
        yield path


@transaction.atomic
def delete_upload(user_id: UUID, upload_id: UUID) -> None:
    Upload.objects.filter(user_id=user_id, id=upload_id).delete()
    schedule_deletion(get_upload_prefix(user_id, upload_id))


def cancel_upload(upload: Upload) -> None:
    """Also deletes the original that an interrupted POST /clips has stored without a clip."""
    with lock_upload(upload.id):
        if Upload.objects.filter(id=upload.id).exists():
            delete_upload(upload.user_id, upload.id)
            schedule_deletion(get_clip_prefix(upload.user_id, upload.id))


def delete_abandoned_uploads() -> None:
    for upload in Upload.objects.filter(updated_at__lt=timezone.now() - IDLE_UPLOAD_LIFETIME):
        cancel_upload(upload)


@transaction.atomic
def _refuse_upload(user: User, upload_id: UUID, error: EngineError) -> None:
    """Delete the chunks. The row stays until it expires, so that a repeat gets the same error."""
    user.uploads.filter(id=upload_id).update(error={"code": error.code, "message": error.message})
    schedule_deletion(get_upload_prefix(user.id, upload_id))


@contextmanager
def _receive_chunk(body: IO[bytes]) -> Iterator[Path]:
    """Yield a scratch file with the body, so that memory does not grow with parallel uploads."""
    with create_scratch_directory() as directory:
        path = directory / "chunk"
        with path.open("wb") as file:
            while file.write(body.read(READ_SIZE_BYTES)):
                if file.tell() > limits.UPLOAD_CHUNK_MAX_SIZE_BYTES:
                    message = f"A chunk is at most {limits.UPLOAD_CHUNK_MAX_SIZE_BYTES} bytes."
                    raise TooLargeError("chunk_too_large", message)
        yield path


def _copy_chunk(upload: Upload, output_path: Path, offset_bytes: int) -> None:
    chunk_path = output_path.with_name(str(offset_bytes))
    get_storage().download_file(_get_chunk_key(upload, offset_bytes), chunk_path)
    with chunk_path.open("rb") as chunk_file, output_path.open("r+b") as output_file:
        output_file.seek(offset_bytes)
        shutil.copyfileobj(chunk_file, output_file)
    chunk_path.unlink()


def _check_chunk(upload: Upload, offset_bytes: int, size_bytes: int) -> None:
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


def _select_open_uploads(user: User) -> QuerySet[Upload]:
    return user.uploads.filter(error__isnull=True)


def _sum_stored_bytes(user: User) -> int:
    return sum(
        queryset.aggregate(total=Sum("size_bytes", default=0))["total"]
        for queryset in (_select_open_uploads(user), user.clips.filter(deleted_at=None))
    )


def _get_chunk_key(upload: Upload, offset_bytes: int) -> str:
    return f"{get_upload_prefix(upload.user_id, upload.id)}/{offset_bytes}"
