"""Worker side of a clone: verifies its recordings and fits the model."""

import logging
from contextlib import suppress
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from core.enums import VoiceEngine, VoiceStatus
from core.models import ScheduledCloneDeletion, Voice
from core.services import voice_clones
from core.services.deletions import schedule_deletion
from core.services.leases import (
    MAX_ATTEMPT_COUNT,
    Heartbeat,
    LeaseLostError,
    acquire_lease,
    hold_lease,
    release_stale_leases,
)
from core.services.voice_synthesis import get_speech_engine, store_preview
from core.storage.backends import get_storage
from core.storage.keys import get_parent_prefix
from core.storage.scratch import create_scratch_directory
from engine.errors import EngineError
from engine.speech.constants import PREVIEW_TEXT
from engine.speech.enrolment.verification import verify_consent, verify_sample, verify_speaker

logger = logging.getLogger(__name__)


def process_clone(voice_id: str) -> None:
    """Verify the clone's newest recording. After the sample, also fit the model."""
    voice = acquire_lease(_select_processing_clones().filter(id=voice_id))
    if voice is None:
        return
    try:
        with suppress(LeaseLostError), Heartbeat(voice):
            _process_leased_clone(voice)
    finally:
        # A deletion during the work leaves behind what was stored after it.
        if not Voice.objects.filter(id=voice.id, deleted_at=None).exists():
            voice_clones.schedule_erasure(voice)


def recover_lost_clones() -> None:
    for voice in release_stale_leases(_select_processing_clones()):
        if voice.attempt_count < MAX_ATTEMPT_COUNT:
            voice_clones.enqueue_processing(voice)
        else:
            _fail_clone(voice, "worker_lost")


def delete_server_clones() -> None:
    for deletion in ScheduledCloneDeletion.objects.all():
        try:
            get_speech_engine(VoiceEngine.SERVER).delete_clone(deletion.engine_key)
        except EngineError as error:
            logger.warning("Deleting %s failed and stays scheduled: %s", deletion.engine_key, error)
        else:
            deletion.delete()


def _select_processing_clones() -> QuerySet[Voice]:
    return Voice.objects.filter(status=VoiceStatus.PROCESSING, deleted_at=None)


def _process_leased_clone(voice: Voice) -> None:
    try:
        values = _process_recordings(voice)
    except EngineError as error:
        logger.info("Voice %s failed: %s", voice.id, error)
        with hold_lease(voice):
            _fail_clone(voice, error.code)
    else:
        with hold_lease(voice):
            voice.save_fields(**values, lease_id=None)


def _process_recordings(voice: Voice) -> dict[str, Any]:
    """Return the new values of the voice's fields."""
    storage = get_storage()
    # Temporary copies: the host's shared cache would keep recordings after their deletion.
    with create_scratch_directory() as directory:
        storage.download_file(str(voice.consent_key), directory / "consent")
        consent_reading = verify_consent(directory / "consent")
        if voice.sample_key is None:
            return {"status": VoiceStatus.RECORDING, "consent_at": timezone.now()}

        # The model and the preview lie beside the sample, so that a failure erases all three.
        prefix = get_parent_prefix(voice.sample_key)
        storage.download_file(voice.sample_key, directory / "sample")
        sample_reading = verify_sample(directory / "sample")
        verify_speaker(consent_reading, sample_reading)
        clone = get_speech_engine(voice.engine).enrol_clone(voice.engine_key, sample_reading)
        if clone.model is not None:
            voice.model_key = f"{prefix}/model.npz"
            (directory / "model").write_bytes(clone.model)
            storage.upload_file(directory / "model", voice.model_key)

    preview_key = store_preview(voice, PREVIEW_TEXT, prefix)
    return {"status": VoiceStatus.READY, "model_key": voice.model_key, "preview_key": preview_key}


def _fail_clone(voice: Voice, error_code: str) -> None:
    """Erase the recording that was being processed. A verified consent stays for the retake."""
    key_field = "sample_key" if voice.sample_key else "consent_key"
    schedule_deletion(get_parent_prefix(getattr(voice, key_field)))
    voice.save_fields(
        status=VoiceStatus.FAILED, error_code=error_code, lease_id=None, **{key_field: None}
    )
