"""Studio voices and users' clones."""

from django.db import models

from core import limits
from core.enums import VoiceEngine, VoiceKind, VoiceStatus
from core.models.accounts import User
from core.models.base import BaseModel, LeasedModel


class Voice(LeasedModel):
    """A deleted clone loses its files and keeps its row, because ads and takes refer to it."""

    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="voices")
    kind = models.CharField(choices=VoiceKind)
    name = models.CharField(max_length=limits.VOICE_NAME_MAX_LENGTH)
    description = models.CharField(blank=True)
    status = models.CharField(choices=VoiceStatus)
    error_code = models.CharField(null=True)
    engine = models.CharField(choices=VoiceEngine, default=VoiceEngine.BUILT_IN)
    engine_key = models.CharField()
    consent_at = models.DateTimeField(null=True)
    consent_key = models.CharField(null=True)
    sample_key = models.CharField(null=True)
    model_key = models.CharField(null=True)
    preview_key = models.CharField(null=True)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="voice_key_unique", fields=["engine", "engine_key"]),
            models.CheckConstraint(
                name="voice_owner_matches_kind",
                condition=models.Q(kind=VoiceKind.STUDIO, user__isnull=True)
                | models.Q(kind=VoiceKind.CLONE, user__isnull=False),
            ),
        ]

    @property
    def is_usable(self) -> bool:
        return self.status == VoiceStatus.READY and self.deleted_at is None


class ScheduledCloneDeletion(BaseModel):
    """A clone that the speech server has yet to erase. The row outlives the voice and its user."""

    engine_key = models.CharField()
