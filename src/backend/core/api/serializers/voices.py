"""Voices."""

from rest_framework import serializers

from core.api.serializers.fields import SignedUrlField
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
