"""Projects."""

from datetime import datetime
from typing import Any

from rest_framework import serializers

from core import limits
from core.api.serializers.ads import AdSummarySerializer
from core.api.serializers.fields import build_signed_url
from core.api.serializers.voices import VoiceSummarySerializer
from core.enums import TextStyleName
from core.models import Project, ProjectClip
from core.services.estimates import estimate_finish_time


class ProjectClipSerializer(serializers.ModelSerializer):
    clip_id = serializers.UUIDField()

    class Meta:
        model = ProjectClip
        fields = [
            "clip_id",
            "in_ms",
            "out_ms",
            "keep_original_sound",
            "is_talking",
            "follow_product",
        ]


class NewProjectSerializer(serializers.Serializer):
    product_id = serializers.UUIDField()
    clips = serializers.ListField(
        child=ProjectClipSerializer(), min_length=1, max_length=limits.PROJECT_CLIP_MAX_COUNT
    )
    variant_count = serializers.IntegerField(min_value=1, max_value=limits.VARIANT_MAX_COUNT)
    target_length_sec = serializers.IntegerField(help_text="One of the config's `target_lengths`.")
    voice_id = serializers.UUIDField()
    include_subtitles = serializers.BooleanField()
    subtitle_style = serializers.ChoiceField(TextStyleName.choices, required=False)

    def validate_clips(self, clips: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({clip["clip_id"] for clip in clips}) < len(clips):
            raise serializers.ValidationError("Each clip_id must be unique.")
        return clips

    def validate_target_length_sec(self, length_sec: int) -> int:
        if length_sec not in limits.TARGET_LENGTHS_SEC:
            raise serializers.ValidationError(f"Must be one of {limits.TARGET_LENGTHS_SEC}.")
        return length_sec


class ProjectSerializer(serializers.ModelSerializer):
    product_id = serializers.UUIDField()
    product_name = serializers.CharField(source="product.name")
    thumbnail_url = serializers.SerializerMethodField()
    voice_id = serializers.UUIDField()
    voice = VoiceSummarySerializer()
    retry_credits = serializers.IntegerField(source="credits_per_ad")
    estimated_finish_at = serializers.SerializerMethodField(
        help_text="Null when no ad is being generated or re-rendered."
    )
    clips = ProjectClipSerializer(many=True, help_text="The selection, without deleted clips.")
    ads = AdSummarySerializer(many=True)

    class Meta:
        model = Project
        fields = [
            "id",
            "product_id",
            "product_name",
            "thumbnail_url",
            "variant_count",
            "target_length_sec",
            "voice_id",
            "voice",
            "include_subtitles",
            "subtitle_style",
            "credits_charged",
            "retry_credits",
            "estimated_finish_at",
            "clips",
            "ads",
            "created_at",
        ]

    def get_thumbnail_url(self, project: Project) -> str | None:
        keys = [ad.thumbnail_key for ad in project.ads.all() if ad.has_video]
        keys += [selection.clip.thumbnail_key for selection in project.clips.all()]
        return next((build_signed_url(self, key) for key in keys if key), None)

    def get_estimated_finish_at(self, project: Project) -> datetime | None:
        return estimate_finish_time(project)
