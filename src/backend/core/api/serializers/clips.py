"""Clips."""

from rest_framework import serializers

from core.api.serializers.fields import SignedUrlField
from core.api.serializers.text import TextModelSerializer
from core.models import Clip


class ClipSerializer(serializers.ModelSerializer):
    product_id = serializers.UUIDField()
    product_name = serializers.CharField(source="product.name")
    thumbnail_url = SignedUrlField(source="thumbnail_key", allow_null=True)
    filmstrip_url = SignedUrlField(
        source="filmstrip_key",
        allow_null=True,
        help_text="One row of `filmstrip_frame_count` evenly spaced, uncropped frames.",
    )
    preview_url = SignedUrlField(
        source="preview_key", allow_null=True, help_text="A phone-size MP4, made after ingest."
    )
    original_url = SignedUrlField(source="storage_key")

    class Meta:
        model = Clip
        fields = [
            "id",
            "product_id",
            "product_name",
            "label",
            "source",
            "duration_ms",
            "width",
            "height",
            "has_audio",
            "size_bytes",
            "ingest_state",
            "thumbnail_url",
            "filmstrip_url",
            "filmstrip_frame_count",
            "preview_url",
            "original_url",
            "focus_x",
            "focus_y",
            "focus_confidence",
            "is_product_cropped",
            "created_at",
        ]


class NewClipSerializer(TextModelSerializer):
    """A repeat with the same `id` or `upload_id` returns the existing clip."""

    id = serializers.UUIDField(required=False)
    upload_id = serializers.UUIDField()
    product_id = serializers.UUIDField()

    class Meta:
        model = Clip
        fields = ["id", "upload_id", "product_id", "source", "label"]


class ClipUpdateSerializer(TextModelSerializer):
    class Meta:
        model = Clip
        fields = ["label"]


class ClipQuerySerializer(serializers.Serializer):
    product_id = serializers.UUIDField(required=False)


class ClipUsageSerializer(serializers.Serializer):
    """A clip cannot be deleted while `unfinished_ad_count` is above 0."""

    unfinished_ad_count = serializers.IntegerField()
    unfinished_project_id = serializers.UUIDField(allow_null=True)
    finished_ad_count = serializers.IntegerField()
