"""Collects the prices, limits and drawing data that the app needs."""

from django.conf import settings

from core import limits, prices
from engine.footage import types as footage
from engine.speech import constants as speech
from engine.speech.types import WAVEFORM_INTERVAL_MS
from engine.timeline import limits as timeline
from engine.timeline import motion, styles
from engine.timeline.planning.talking import get_max_talking_duration_ms

PRICES = {
    "welcome_credits": prices.WELCOME_CREDITS,
    "ad_base_credits": prices.AD_BASE_CREDITS,
    "length_step_credits": prices.LENGTH_STEP_CREDITS,
    "length_step_sec": prices.LENGTH_STEP_SEC,
    "cloned_voice_credits": prices.CLONED_VOICE_CREDITS,
    "revoice_credits": prices.REVOICE_CREDITS,
    "caption_credits": prices.CAPTION_CREDITS,
}

LIMITS = {
    "product_name_max_length": limits.PRODUCT_NAME_MAX_LENGTH,
    "short_name_max_length": limits.SHORT_NAME_MAX_LENGTH,
    "spoken_name_max_length": limits.SPOKEN_NAME_MAX_LENGTH,
    "description_max_length": limits.DESCRIPTION_MAX_LENGTH,
    "key_point_max_count": limits.KEY_POINT_MAX_COUNT,
    "key_point_max_length": limits.KEY_POINT_MAX_LENGTH,
    "price_text_max_length": limits.PRICE_TEXT_MAX_LENGTH,
    "product_image_max_size_bytes": limits.PRODUCT_IMAGE_MAX_SIZE_BYTES,
    "clip_label_max_length": limits.CLIP_LABEL_MAX_LENGTH,
    "clip_min_duration_ms": footage.MIN_CLIP_DURATION_MS,
    "clip_max_duration_ms": footage.MAX_CLIP_DURATION_MS,
    "clip_max_size_bytes": limits.CLIP_MAX_SIZE_BYTES,
    "upload_chunk_max_size_bytes": limits.UPLOAD_CHUNK_MAX_SIZE_BYTES,
    "project_clip_max_count": limits.PROJECT_CLIP_MAX_COUNT,
    "variant_max_count": limits.VARIANT_MAX_COUNT,
    "length_tolerance_percent": timeline.LENGTH_TOLERANCE_PERCENT,
    "segment_min_duration_ms": timeline.MIN_SEGMENT_DURATION_MS,
    "segment_max_count": limits.SEGMENT_MAX_COUNT,
    "min_speed": timeline.MIN_SPEED,
    "max_speed": timeline.MAX_SPEED,
    "min_zoom": timeline.MIN_ZOOM,
    "max_zoom": timeline.MAX_ZOOM,
    "overlay_text_max_length": timeline.MAX_OVERLAY_LENGTH,
    "voice_line_max_count": limits.VOICE_LINE_MAX_COUNT,
    "voice_line_max_length": limits.VOICE_LINE_MAX_LENGTH,
    "caption_max_length": limits.CAPTION_MAX_LENGTH,
    "consent_min_duration_ms": speech.MIN_CONSENT_DURATION_MS,
    "consent_max_duration_ms": speech.MAX_CONSENT_DURATION_MS,
    "voice_sample_min_duration_ms": speech.MIN_SAMPLE_DURATION_MS,
    "voice_sample_max_duration_ms": speech.MAX_SAMPLE_DURATION_MS,
    "voice_sample_max_size_bytes": limits.VOICE_SAMPLE_MAX_SIZE_BYTES,
}


def get_config() -> dict[str, object]:
    return {
        "prices": PRICES,
        "limits": LIMITS,
        "target_lengths": [
            {
                "length_sec": length_sec,
                "max_talking_duration_ms": get_max_talking_duration_ms(length_sec),
            }
            for length_sec in limits.TARGET_LENGTHS_SEC
        ],
        "text_styles": styles.TEXT_STYLES,
        "end_card_style": styles.END_CARD_STYLE,
        "text_boxes": styles.TEXT_BOXES,
        "safe_area": styles.SAFE_AREA,
        "motion_keyframes": motion.MOTION_KEYFRAMES,
        "waveform_interval_ms": WAVEFORM_INTERVAL_MS,
        "consent_phrase": speech.CONSENT_PHRASE,
        "enrolment_passage": speech.ENROLMENT_PASSAGE,
        "terms_url": settings.TERMS_URL,
        "privacy_url": settings.PRIVACY_URL,
    }
