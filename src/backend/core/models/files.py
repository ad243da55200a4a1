"""Uploads in progress and scheduled deletions."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.enums import UploadKind
from core.models.accounts import User
from core.models.base import BaseModel


class Upload(BaseModel):
    """A resumable upload. The row is deleted when a clip, voice or product takes the file."""

    user = models.ForeignKey(User, models.CASCADE, related_name="uploads")
    kind = models.CharField(choices=UploadKind)
    size_bytes = models.PositiveIntegerField()
    offset_bytes = models.PositiveIntegerField(default=0)
    chunk_offsets = ArrayField(models.PositiveIntegerField(), default=list)
    is_complete = models.BooleanField(default=False)
    # The `code` and `message` with which the file was refused. Its chunks are then deleted.
    error = models.JSONField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="upload_offset_within_size",
                condition=models.Q(offset_bytes__lte=models.F("size_bytes")),
            )
        ]


class ScheduledDeletion(BaseModel):
    """A storage directory to delete. The row stays until storage has confirmed the deletion."""

    prefix = models.CharField(unique=True)
    due_at = models.DateTimeField(db_index=True)
