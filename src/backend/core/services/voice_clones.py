"""API side of a clone: the consent recording, then the sample, and deletion.

The status goes processing (consent), recording, processing (sample), ready. A refused recording
gives failed. `consent_at` is set once a worker has heard the consent phrase.
"""

from typing import Any, cast
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from core.enums import Queue, UploadKind, VoiceEngine, VoiceKind, VoiceStatus
from core.errors import ConflictError, ServiceError
from core.limits import CLONE_MAX_COUNT
from core.models import ScheduledCloneDeletion, Upload, User, Voice
from core.services import uploads
from core.services.deletions import schedule_deletion
from core.services.dispatch import enqueue_task
from core.services.locks import lock_user
from core.services.voices import get_clone_engine_name
from core.storage.backends import get_storage
from core.storage.keys import get_voice_prefix

_UNFINISHED_STATUSES = (VoiceStatus.RECORDING, VoiceStatus.FAILED)


def create_clone(user: User, values: dict[str, Any]) -> Voice:
    """Store the consent recording for verification. It replaces the user's unfinished clone."""
    if not values["has_consent"]:
        raise ServiceError("consent_required", "has_consent must be true.")
    with lock_user(user.id):
        if Voice.objects.filter(id=values["id"]).exists():
            return _select_clones(user).get(id=values["id"])
        upload_id = values["consent_upload_id"]
        upload = uploads.get_complete_upload(user, upload_id, UploadKind.VOICE_SAMPLE)
        for unfinished_clone in _select_clones(user).filter(status__in=_UNFINISHED_STATUSES):
            _mark_deleted(unfinished_clone)
        if _select_clones(user).count() >= CLONE_MAX_COUNT:
            raise ConflictError("too_many_voices", f"A user has at most {CLONE_MAX_COUNT} clones.")

        voice = user.voices.create(
            id=values["id"],
            kind=VoiceKind.CLONE,
            name=values["name"],
            status=VoiceStatus.PROCESSING,
            engine=get_clone_engine_name(),
            engine_key=f"clone-{values['id']}",
        )
        voice.save_fields(consent_key=_store_recording(voice, upload))
        enqueue_processing(voice)
        return voice


def submit_sample(user: User, voice_id: UUID, upload_id: UUID) -> Voice:
    """Store the reading of the passage for enrolment. A refused sample may be replaced."""
    with lock_user(user.id):
        voice = _select_clones(user).get(id=voice_id)
        if voice.sample_key == _get_recording_key(voice, upload_id):
            return voice
        upload = uploads.get_complete_upload(user, upload_id, UploadKind.VOICE_SAMPLE)
        if voice.consent_at is None:
            raise ConflictError("consent_required", f"Voice {voice.id} has no verified consent.")
        if voice.status not in _UNFINISHED_STATUSES:
            raise ConflictError("voice_has_sample", f"Voice {voice.id} has status {voice.status}.")

        voice.save_fields(
            status=VoiceStatus.PROCESSING,
            error_code=None,
            sample_key=_store_recording(voice, upload),
            attempt_count=0,
            heartbeat_at=timezone.now(),
        )
        enqueue_processing(voice)
        return voice


def enqueue_processing(voice: Voice) -> None:
    enqueue_task("core.tasks.voices.process_clone", Queue.DEFAULT, voice.id)


def delete_clone(user: User, voice_id: UUID) -> None:
    """Erase the clone's recordings and model. Takes that it has spoken stay with their ads."""
    with lock_user(user.id):
        _mark_deleted(_select_clones(user).get(id=voice_id))


def schedule_erasure(voice: Voice) -> None:
    """Erase the clone's stored files, and its copy on the speech server."""
    schedule_deletion(get_clone_prefix(voice))
    if voice.engine == VoiceEngine.SERVER:
        ScheduledCloneDeletion.objects.create(engine_key=voice.engine_key)
        enqueue_task("core.tasks.voices.delete_server_clones", Queue.DEFAULT)


def get_clone_prefix(voice: Voice) -> str:
    # A database constraint gives every clone a user.
    return get_voice_prefix(cast(UUID, voice.user_id), voice.id)


def _select_clones(user: User) -> QuerySet[Voice]:
    return user.voices.filter(deleted_at=None)


def _mark_deleted(voice: Voice) -> None:
    voice.save_fields(
        deleted_at=timezone.now(),
        consent_key=None,
        sample_key=None,
        model_key=None,
        preview_key=None,
        lease_id=None,
    )
    schedule_erasure(voice)


def _store_recording(voice: Voice, upload: Upload) -> str:
    key = _get_recording_key(voice, upload.id)
    with uploads.assemble_upload(upload) as path:
        get_storage().upload_file(path, key)
    uploads.delete_upload(upload.user_id, upload.id)
    return key


def _get_recording_key(voice: Voice, upload_id: UUID) -> str:
    # A directory per recording, because deletions are scheduled by directory.
    return f"{get_clone_prefix(voice)}/{upload_id}/recording"
