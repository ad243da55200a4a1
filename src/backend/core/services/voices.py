"""Studio voices and the user's clones."""

from uuid import UUID

from django.db.models import Q, QuerySet

from core.errors import ConflictError
from core.models import User, Voice


def list_voices(user: User) -> QuerySet[Voice]:
    return Voice.objects.filter(Q(user=None) | Q(user=user), deleted_at=None)


def get_voice_including_deleted(user: User, voice_id: UUID) -> Voice:
    return Voice.objects.get(Q(user=None) | Q(user=user), id=voice_id)


def check_voice_is_usable(voice: Voice) -> None:
    if voice.deleted_at is not None:
        raise ConflictError("voice_deleted", f"Voice {voice.id} has been deleted.")
    if not voice.is_usable:
        raise ConflictError("voice_not_ready", f"Voice {voice.id} has status {voice.status}.")
