"""Worker side of previews: the studio voices' own, and the free "Say it like" preview."""

import uuid
from datetime import timedelta

from core.enums import VoiceEngine, VoiceKind, VoiceStatus
from core.models import Voice
from core.services.deletions import schedule_deletion
from core.services.locks import hold_advisory_lock
from core.services.voice_synthesis import store_preview
from core.services.voices import get_server_voice_keys, select_studio_voices
from core.storage.backends import get_storage
from core.storage.keys import get_user_prefix
from engine.speech.constants import PREVIEW_TEXT
from engine.speech.types import Pronunciation

PRONUNCIATION_PREVIEW_LIFETIME = timedelta(hours=1)


def prepare_studio_voices() -> None:
    """Add the configured voices of the speech server, and store each missing preview."""
    for key in get_server_voice_keys():
        Voice.objects.get_or_create(
            engine=VoiceEngine.SERVER,
            engine_key=key,
            defaults={
                "kind": VoiceKind.STUDIO,
                "status": VoiceStatus.READY,
                "name": key.replace("_", " ").title(),
            },
        )
    with hold_advisory_lock("studio-voice-previews"):
        for voice in select_studio_voices():
            if voice.preview_key is None or not get_storage().exists(voice.preview_key):
                prefix = f"voices/{voice.id}"
                voice.save_fields(preview_key=store_preview(voice, PREVIEW_TEXT, prefix))


def store_pronunciation_preview(user_id: str, voice_id: str, text: str) -> str:
    """Say `text` as an ad would say that spelling, and return the storage key of the audio."""
    prefix = f"{get_user_prefix(uuid.UUID(user_id))}/previews/{uuid.uuid4()}"
    schedule_deletion(prefix, delay=PRONUNCIATION_PREVIEW_LIFETIME)
    voice = Voice.objects.get(id=voice_id)
    return store_preview(voice, text, prefix, [Pronunciation(written=text, spoken=text)])
