"""Ads and the jobs that work on them."""

from typing import Any, get_args

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core import limits
from core.api.serializers.clips import ClipSerializer
from core.api.serializers.fields import SignedUrlField
from core.api.serializers.text import SingleLineField, TextModelSerializer
from core.api.serializers.timelines import SegmentSerializer, TakeSerializer, VoiceLineSerializer
from core.api.serializers.voices import VoiceSummarySerializer
from core.enums import JobState
from core.models import Ad, Job
from core.services import clips, reverting, takes
from engine.script.types import Angle


class AdSummarySerializer(serializers.ModelSerializer):
    """An ad has a video once `render_version` is above 0.

    During a re-render, `state` is rendering and `video_url` is the last good video. After a failed
    re-render, `state` is ready and `error_code` is set.
    """

    project_id = serializers.UUIDField()
    angle = serializers.ChoiceField(get_args(Angle), allow_null=True)
    video_url = SignedUrlField(source="output_key", allow_null=True)
    thumbnail_url = SignedUrlField(source="thumbnail_key", allow_null=True)

    class Meta:
        model = Ad
        fields = [
            "id",
            "project_id",
            "index",
            "state",
            "progress_percent",
            "angle",
            "hook",
            "error_code",
            "refunded_credits",
            "script_approved",
            "render_version",
            "is_render_outdated",
            "video_url",
            "thumbnail_url",
            "duration_ms",
            "exported_at",
        ]


class AdChecksSerializer(serializers.Serializer):
    """Facts about the rendered video."""

    duration_ms = serializers.IntegerField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    hook_end_ms = serializers.IntegerField(allow_null=True)
    first_cut_ms = serializers.IntegerField(allow_null=True)
    has_text_in_first_frame = serializers.BooleanField()
    has_subtitles = serializers.BooleanField()
    has_end_card = serializers.BooleanField()
    is_text_in_safe_area = serializers.BooleanField()


class AdSerializer(AdSummarySerializer):
    """An ad with its timeline."""

    product_id = serializers.UUIDField(source="project.product_id")
    product_name = serializers.CharField(source="project.product.name")
    target_length_sec = serializers.IntegerField(source="project.target_length_sec")
    voice_id = serializers.UUIDField()
    voice = VoiceSummarySerializer()
    caption_state = serializers.ChoiceField(JobState.choices, allow_null=True)
    checks = AdChecksSerializer(allow_null=True)
    can_revert = serializers.SerializerMethodField(
        help_text="Whether discarding the edits would make the video current."
    )
    segments = SegmentSerializer(many=True)
    voice_lines = VoiceLineSerializer(many=True)
    clips = serializers.SerializerMethodField(
        help_text="The clips of the segments and of the project, without deleted ones."
    )

    class Meta(AdSummarySerializer.Meta):
        fields = [
            *AdSummarySerializer.Meta.fields,
            "product_id",
            "product_name",
            "target_length_sec",
            "voice_id",
            "voice",
            "caption",
            "caption_state",
            "checks",
            "timeline_version",
            "rendered_timeline_version",
            "can_revert",
            "subtitle_style",
            "is_voiceover_muted",
            "segments",
            "voice_lines",
            "clips",
        ]

    def get_can_revert(self, ad: Ad) -> bool:
        return reverting.can_revert(ad)

    @extend_schema_field(ClipSerializer(many=True))
    def get_clips(self, ad: Ad) -> Any:
        return ClipSerializer(clips.list_ad_clips(ad), many=True, context=self.context).data


class AdUpdateSerializer(TextModelSerializer):
    class Meta:
        model = Ad
        fields = ["caption"]


class RevoiceSerializer(serializers.Serializer):
    voice_line_id = serializers.UUIDField()
    text = SingleLineField(max_length=limits.VOICE_LINE_MAX_LENGTH)


class VoiceChangeSerializer(serializers.Serializer):
    voice_id = serializers.UUIDField()


class RenderSerializer(serializers.Serializer):
    timeline_version = serializers.IntegerField(
        required=False, help_text="When given, the render is refused if this version is stale."
    )


class AdExportSerializer(serializers.Serializer):
    download_url = SignedUrlField(source="output_key")


class JobSerializer(serializers.ModelSerializer):
    ad_id = serializers.UUIDField()
    takes = serializers.SerializerMethodField(help_text="The takes that the job made or reused.")

    class Meta:
        model = Job
        fields = ["id", "ad_id", "kind", "state", "error_code", "credits_charged", "takes"]

    @extend_schema_field(TakeSerializer(many=True))
    def get_takes(self, job: Job) -> Any:
        job_takes = list(takes.find_takes(job.ad, job.voice_id, job.texts).values())
        return TakeSerializer(job_takes, many=True, context=self.context).data
