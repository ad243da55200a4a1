"""Voices."""

import uuid

from rest_framework import serializers

from core import limits
from core.api.serializers.fields import SignedUrlField
from core.api.serializers.text import TextModelSerializer
from core.models import Voice


class VoiceSerializer(serializers.ModelSerializer):
    preview_url = SignedUrlField(source="preview_key", allow_null=True)

    class Meta:
        model = Voice
        fields = [
            "id",
            "kind",
            "name",
            "description",
            "status",
            "error_code",
            "consent_at",
            "preview_url",
        ]


class VoiceSummarySerializer(serializers.ModelSerializer):
    """The voice of a project or an ad. A deleted voice cannot speak new lines."""

    is_deleted = serializers.SerializerMethodField()

    class Meta:
        model = Voice
        fields = ["id", "kind", "name", "is_deleted"]

    def get_is_deleted(self, voice: Voice) -> bool:
        return voice.deleted_at is not None


class NewVoiceSerializer(TextModelSerializer):
    """`has_consent` is the checkbox. A repeat with the same `id` returns the existing clone."""

    id = serializers.UUIDField(default=uuid.uuid4)
    has_consent = serializers.BooleanField()
    consent_upload_id = serializers.UUIDField()

    class Meta:
        model = Voice
        fields = ["id", "name", "has_consent", "consent_upload_id"]


class VoiceSampleSerializer(serializers.Serializer):
    upload_id = serializers.UUIDField()


class PronunciationPreviewSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=limits.VOICE_LINE_MAX_LENGTH, write_only=True)
    audio_url = SignedUrlField(source="audio_key")
