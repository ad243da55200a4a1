"""An ad and its timeline."""

from django.db import models

from core import limits
from core.enums import (
    AdState,
    LineRole,
    MotionPreset,
    OverlayPosition,
    ProductField,
    TextStyleName,
    VoiceLineState,
)
from core.models.base import BaseModel
from core.models.clips import Clip
from core.models.projects import Project
from core.models.voices import Voice
from engine.timeline.limits import MAX_OVERLAY_LENGTH, MAX_SPEED, MIN_SPEED


class Ad(BaseModel):
    """One variant. A re-render returns `state` to rendering while the last video stays."""

    project = models.ForeignKey(Project, models.CASCADE, related_name="ads")
    voice = models.ForeignKey(Voice, models.RESTRICT, related_name="ads")
    index = models.PositiveSmallIntegerField()
    state = models.CharField(choices=AdState, default=AdState.QUEUED)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    error_code = models.CharField(null=True)
    refunded_credits = models.PositiveIntegerField(default=0)

    script = models.JSONField(null=True)
    angle = models.CharField(null=True)
    hook = models.CharField(blank=True)
    script_approved = models.BooleanField(default=False)
    caption = models.CharField(max_length=limits.CAPTION_MAX_LENGTH, blank=True)

    subtitle_style = models.CharField(choices=TextStyleName, null=True)
    is_voiceover_muted = models.BooleanField(default=False)
    timeline_version = models.PositiveIntegerField(default=0)
    # A hash of everything that decides the video's content, takes included.
    timeline_digest = models.CharField(blank=True)

    render_version = models.PositiveIntegerField(default=0)
    rendered_timeline_version = models.PositiveIntegerField(default=0)
    rendered_timeline_digest = models.CharField(blank=True)
    # What the video shows, as `core.services.snapshots.TimelineSnapshot`.
    rendered_snapshot = models.JSONField(null=True)
    output_key = models.CharField(null=True)
    thumbnail_key = models.CharField(null=True)
    duration_ms = models.PositiveIntegerField(null=True)
    checks = models.JSONField(null=True)
    exported_at = models.DateTimeField(null=True)
    notification_due_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(name="ad_index_unique", fields=["project", "index"]),
            models.CheckConstraint(
                name="ready_ad_has_output",
                condition=~models.Q(state=AdState.READY) | models.Q(output_key__isnull=False),
            ),
        ]

    @property
    def has_video(self) -> bool:
        return self.render_version > 0

    @property
    def is_render_outdated(self) -> bool:
        return self.has_video and self.timeline_digest != self.rendered_timeline_digest


class Segment(BaseModel):
    """A range of a clip on the timeline. `out_ms` is exclusive."""

    ad = models.ForeignKey(Ad, models.CASCADE, related_name="segments")
    clip = models.ForeignKey(Clip, models.RESTRICT, related_name="segments")
    order = models.PositiveSmallIntegerField()
    in_ms = models.PositiveIntegerField()
    out_ms = models.PositiveIntegerField()
    speed = models.FloatField(default=1)
    keep_original_sound = models.BooleanField(default=False)
    is_talking = models.BooleanField(default=False)
    motion_preset = models.CharField(choices=MotionPreset, default=MotionPreset.NONE)
    zoom = models.FloatField(default=1)
    focus_x = models.FloatField(null=True)
    focus_y = models.FloatField(null=True)
    follow_product = models.BooleanField(default=False)
    overlay_text = models.CharField(max_length=MAX_OVERLAY_LENGTH, null=True, blank=True)
    overlay_position = models.CharField(choices=OverlayPosition, default=OverlayPosition.TOP)
    overlay_style = models.CharField(choices=TextStyleName, default=TextStyleName.LABEL)

    class Meta:
        ordering = ["order"]
        constraints = [
            models.UniqueConstraint(name="segment_order_unique", fields=["ad", "order"]),
            models.CheckConstraint(
                name="segment_range", condition=models.Q(in_ms__lt=models.F("out_ms"))
            ),
            models.CheckConstraint(
                name="segment_speed", condition=models.Q(speed__range=(MIN_SPEED, MAX_SPEED))
            ),
        ]


class Take(BaseModel):
    """Immutable speech for one text. Takes last as long as their ad, so undo is free."""

    ad = models.ForeignKey(Ad, models.CASCADE, related_name="takes")
    voice = models.ForeignKey(Voice, models.RESTRICT, related_name="takes")
    text = models.CharField(max_length=limits.VOICE_LINE_MAX_LENGTH)
    # The spoken spellings, by written form, that applied to `text`.
    pronunciations = models.JSONField(default=dict)
    audio_key = models.CharField()
    duration_ms = models.PositiveIntegerField()
    words = models.JSONField()
    waveform = models.JSONField()


class VoiceLine(BaseModel):
    """Until `text` has been spoken, `take` is the line's previous take, or null on a new line."""

    ad = models.ForeignKey(Ad, models.CASCADE, related_name="voice_lines")
    segment = models.ForeignKey(Segment, models.CASCADE, related_name="voice_lines")
    take = models.ForeignKey(Take, models.RESTRICT, null=True, related_name="voice_lines")
    order = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=limits.VOICE_LINE_MAX_LENGTH)
    role = models.CharField(choices=LineRole, default=LineRole.BODY)
    source_field = models.CharField(choices=ProductField, null=True)
    state = models.CharField(choices=VoiceLineState, default=VoiceLineState.UNVOICED)

    class Meta:
        ordering = ["order"]
        constraints = [
            models.UniqueConstraint(name="voice_line_order_unique", fields=["ad", "order"])
        ]
