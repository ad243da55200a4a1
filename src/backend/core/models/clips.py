"""The user's footage."""

from django.db import models

from core import limits
from core.enums import ClipSource, IngestState
from core.models.accounts import User
from core.models.base import LeasedModel
from core.models.products import Product


class Clip(LeasedModel):
    """A deleted clip loses its files and keeps its row, because segments refer to it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="clips")
    product = models.ForeignKey(Product, models.RESTRICT, related_name="clips")
    upload_id = models.UUIDField(unique=True)
    source = models.CharField(choices=ClipSource)
    label = models.CharField(max_length=limits.CLIP_LABEL_MAX_LENGTH, blank=True)
    storage_key = models.CharField()
    size_bytes = models.PositiveIntegerField()
    duration_ms = models.PositiveIntegerField()
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    has_audio = models.BooleanField()
    probe = models.JSONField()
    deleted_at = models.DateTimeField(null=True)

    ingest_state = models.CharField(choices=IngestState, default=IngestState.PENDING)
    analysis = models.JSONField(null=True)
    focus_x = models.FloatField(default=0.5)
    focus_y = models.FloatField(default=0.5)
    focus_confidence = models.FloatField(default=0)
    is_product_cropped = models.BooleanField(default=False)
    thumbnail_key = models.CharField(null=True)
    filmstrip_key = models.CharField(null=True)
    filmstrip_frame_count = models.PositiveSmallIntegerField(default=0)
    preview_key = models.CharField(null=True)

    class Meta:
        indexes = [
            models.Index(
                name="clip_without_preview",
                fields=["heartbeat_at"],
                condition=models.Q(preview_key=None, deleted_at=None),
            )
        ]
