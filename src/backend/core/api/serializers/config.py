"""The shape of GET /config."""

from rest_framework import serializers

from core.enums import MotionPreset, OverlayPosition, TextStyleName
from core.services.config import LIMITS


class PricesSerializer(serializers.Serializer):
    """Credits per ad: base + step credits * target length / step seconds (+ cloned voice)."""

    welcome_credits = serializers.IntegerField()
    ad_base_credits = serializers.IntegerField()
    length_step_credits = serializers.IntegerField()
    length_step_sec = serializers.IntegerField()
    cloned_voice_credits = serializers.IntegerField()
    revoice_credits = serializers.IntegerField()
    caption_credits = serializers.IntegerField()


class LimitsSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {
            name: serializers.IntegerField() if isinstance(value, int) else serializers.FloatField()
            for name, value in LIMITS.items()
        }


class TargetLengthSerializer(serializers.Serializer):
    length_sec = serializers.IntegerField()
    max_talking_duration_ms = serializers.IntegerField()


class RectangleSerializer(serializers.Serializer):
    """In pixels of the 1080x1920 frame."""

    x = serializers.FloatField()
    y = serializers.FloatField()
    width = serializers.FloatField()
    height = serializers.FloatField()


class TextBoxSerializer(RectangleSerializer):
    anchor = serializers.ChoiceField(["top", "bottom"])


class TextBoxesSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {position: TextBoxSerializer() for position in OverlayPosition.values}


class TextStyleSerializer(serializers.Serializer):
    font_size = serializers.IntegerField()
    font_weight = serializers.IntegerField()
    color = serializers.CharField()
    highlight_color = serializers.CharField(allow_null=True)
    highlight_background_color = serializers.CharField(allow_null=True)
    outline_color = serializers.CharField(allow_null=True)
    outline_width = serializers.IntegerField()
    background_color = serializers.CharField(allow_null=True)
    padding_x = serializers.IntegerField()
    padding_y = serializers.IntegerField()
    corner_radius = serializers.IntegerField()
    shadow_color = serializers.CharField()
    shadow_blur = serializers.IntegerField()
    shadow_offset_y = serializers.IntegerField()


class TextStylesSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {name: TextStyleSerializer() for name in TextStyleName.values}


class EndCardStyleSerializer(serializers.Serializer):
    title_scale = serializers.FloatField()
    detail = TextStyleSerializer()
    call_to_action = TextStyleSerializer()
    gap = serializers.IntegerField()


class MotionKeyframesSerializer(serializers.Serializer):
    start_scale = serializers.FloatField()
    end_scale = serializers.FloatField()
    is_panning = serializers.BooleanField()


class MotionKeyframesByPresetSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {preset: MotionKeyframesSerializer() for preset in MotionPreset.values}


class ConfigSerializer(serializers.Serializer):
    prices = PricesSerializer()
    limits = LimitsSerializer()
    target_lengths = TargetLengthSerializer(many=True)
    text_styles = TextStylesSerializer()
    end_card_style = EndCardStyleSerializer()
    text_boxes = TextBoxesSerializer()
    safe_area = RectangleSerializer(many=True)
    motion_keyframes = MotionKeyframesByPresetSerializer()
    waveform_interval_ms = serializers.IntegerField()
    consent_phrase = serializers.CharField()
    enrolment_passage = serializers.CharField()
    terms_url = serializers.CharField(allow_null=True)
    privacy_url = serializers.CharField(allow_null=True)
