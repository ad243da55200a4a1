"""Studio voices and the user's clones."""

from uuid import UUID

from django.conf import settings
from django.db.models import Q, QuerySet

from celery.exceptions import CeleryError
from kombu.exceptions import OperationalError
from redis import RedisError

from core.enums import Queue, VoiceEngine, VoiceKind
from core.errors import ConflictError, ServiceError, UnavailableError
from core.models import User, Voice
from engine.speech.text.normalizer import is_speakable
from hookline.celery import app

PREVIEW_TIMEOUT_SEC = 10


def get_clone_engine_name() -> VoiceEngine:
    return VoiceEngine.SERVER if settings.SPEECH_SERVER_URL else VoiceEngine.BUILT_IN


def get_server_voice_keys() -> list[str]:
    return settings.SPEECH_SERVER_VOICES if settings.SPEECH_SERVER_URL else []


def select_studio_voices() -> QuerySet[Voice]:
    """Return the studio voices on offer. The others still speak for the ads that use them."""
    studio_voices = Voice.objects.filter(kind=VoiceKind.STUDIO)
    if keys := get_server_voice_keys():
        return studio_voices.filter(engine=VoiceEngine.SERVER, engine_key__in=keys)
    return studio_voices.filter(engine=VoiceEngine.BUILT_IN)


def list_voices(user: User) -> QuerySet[Voice]:
    return select_studio_voices() | user.voices.filter(deleted_at=None)


def get_voice(user: User, voice_id: UUID) -> Voice:
    return list_voices(user).get(id=voice_id)


def get_voice_including_deleted(user: User, voice_id: UUID) -> Voice:
    return Voice.objects.get(Q(user=None) | Q(user=user), id=voice_id)


def check_voice_is_usable(voice: Voice) -> None:
    if voice.deleted_at is not None:
        raise ConflictError("voice_deleted", f"Voice {voice.id} has been deleted.")
    if not voice.is_usable:
        raise ConflictError("voice_not_ready", f"Voice {voice.id} has status {voice.status}.")


def request_pronunciation_preview(user: User, voice_id: UUID, text: str) -> str:
    """Wait for a worker to say `text`, and return the storage key of the audio."""
    voice = get_voice_including_deleted(user, voice_id)
    check_voice_is_usable(voice)
    if not is_speakable(text):
        raise ServiceError("nothing_to_say", "text has no Latin letter or digit.")
    try:
        result = app.send_task(
            "core.tasks.voices.store_pronunciation_preview",
            args=[str(user.id), str(voice.id), text],
            queue=Queue.INTERACTIVE.value,
            expires=PREVIEW_TIMEOUT_SEC,
        )
        result.get(timeout=PREVIEW_TIMEOUT_SEC, propagate=False)
    except (CeleryError, OperationalError, RedisError) as error:
        message = f"The preview task returned no result within {PREVIEW_TIMEOUT_SEC} s."
        raise UnavailableError("speech_failed", message) from error
    if not result.successful():
        raise UnavailableError("speech_failed", "The speech engine failed.")
    return str(result.result)
