"""Abstract models."""

import uuid
from typing import Any

from django.db import models


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        abstract = True

    def save_fields(self, **values: Any) -> None:
        """Set and save only `values`, so that concurrent changes to other columns are kept."""
        for name, value in values.items():
            setattr(self, name, value)
        self.save(update_fields=[*values, "updated_at"])


class LeasedModel(BaseModel):
    """A row that one worker at a time processes. See `core.services.leases`."""

    user_id: Any

    lease_id = models.UUIDField(null=True)
    # While no worker holds a voice's lease, this is the time of its last message to the broker.
    heartbeat_at = models.DateTimeField(auto_now_add=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        abstract = True
