"""Segments, voice lines and takes."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core import limits
from core.api.serializers.fields import SignedUrlField
from core.api.serializers.text import SingleLineField, TextModelSerializer
from core.enums import TextStyleName
from core.models import Segment, Take, VoiceLine
from core.services.snapshots import convert_take
from engine.timeline.cues import build_cues
from engine.timeline.limits import MAX_SPEED, MAX_ZOOM, MIN_SPEED, MIN_ZOOM


class WordTimingSerializer(serializers.Serializer):
    text = serializers.CharField()
    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()


class CueSerializer(serializers.Serializer):
    """Words shown together. Times count from the start of the take."""

    start_ms = serializers.IntegerField()
    end_ms = serializers.IntegerField()
    words = WordTimingSerializer(many=True)


class TakeSerializer(serializers.ModelSerializer):
    voice_id = serializers.UUIDField()
    audio_url = SignedUrlField(source="audio_key")
    words = WordTimingSerializer(many=True)
    cues = serializers.SerializerMethodField()
    waveform = serializers.ListField(child=serializers.FloatField())

    class Meta:
        model = Take
        fields = ["id", "text", "voice_id", "audio_url", "duration_ms", "words", "cues", "waveform"]

    @extend_schema_field(CueSerializer(many=True))
    def get_cues(self, take: Take) -> Any:
        return CueSerializer(build_cues(convert_take(take).words), many=True).data


class SegmentSerializer(TextModelSerializer):
    id = serializers.UUIDField()
    clip_id = serializers.UUIDField()

    class Meta:
        model = Segment
        fields = [
            "id",
            "order",
            "clip_id",
            "in_ms",
            "out_ms",
            "speed",
            "keep_original_sound",
            "is_talking",
            "motion_preset",
            "zoom",
            "focus_x",
            "focus_y",
            "follow_product",
            "overlay_text",
            "overlay_position",
            "overlay_style",
        ]
        extra_kwargs = {
            "order": {"read_only": True, "help_text": "The index in `segments`."},
            "speed": {"min_value": MIN_SPEED, "max_value": MAX_SPEED},
            "zoom": {"min_value": MIN_ZOOM, "max_value": MAX_ZOOM},
            "focus_x": {"min_value": 0, "max_value": 1},
            "focus_y": {"min_value": 0, "max_value": 1},
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["out_ms"] <= attrs["in_ms"]:
            raise serializers.ValidationError({"out_ms": "Must be greater than in_ms."})
        return attrs


class VoiceLineInputSerializer(serializers.ModelSerializer):
    """The server attaches the ad's take that has this text in the ad's voice."""

    id = serializers.UUIDField()
    segment_id = serializers.UUIDField()
    text = SingleLineField(max_length=limits.VOICE_LINE_MAX_LENGTH)

    class Meta:
        model = VoiceLine
        fields = ["id", "segment_id", "text", "role"]


class VoiceLineSerializer(VoiceLineInputSerializer):
    """While `state` is pending or unvoiced, `take` is the previous take or null."""

    take = TakeSerializer(allow_null=True)

    class Meta(VoiceLineInputSerializer.Meta):
        fields = [*VoiceLineInputSerializer.Meta.fields, "source_field", "state", "take"]


class TimelineSerializer(serializers.Serializer):
    """Lists are in playing order. An omitted option keeps its value."""

    timeline_version = serializers.IntegerField()
    segments = serializers.ListField(
        child=SegmentSerializer(), min_length=1, max_length=limits.SEGMENT_MAX_COUNT
    )
    voice_lines = serializers.ListField(
        child=VoiceLineInputSerializer(), max_length=limits.VOICE_LINE_MAX_COUNT
    )
    subtitle_style = serializers.ChoiceField(TextStyleName.choices, allow_null=True, required=False)
    is_voiceover_muted = serializers.BooleanField(required=False)
    voice_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for name in ("segments", "voice_lines"):
            if len({item["id"] for item in attrs[name]}) < len(attrs[name]):
                raise serializers.ValidationError({name: "Each id must be unique."})
        segment_ids = {segment["id"] for segment in attrs["segments"]}
        if any(line["segment_id"] not in segment_ids for line in attrs["voice_lines"]):
            raise serializers.ValidationError(
                {"voice_lines": "Each segment_id must be the id of a segment in segments."}
            )
        return attrs
