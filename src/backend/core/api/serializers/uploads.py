"""Resumable uploads."""

from rest_framework import serializers

from core.enums import UploadKind
from core.models import Upload


class UploadSerializer(serializers.ModelSerializer):
    class Meta:
        model = Upload
        fields = ["id", "kind", "size_bytes", "offset_bytes", "is_complete"]


class NewUploadSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(UploadKind.choices)
    size_bytes = serializers.IntegerField(min_value=1)


class ChunkQuerySerializer(serializers.Serializer):
    offset_bytes = serializers.IntegerField(min_value=0)
