"""Presents stored clips to the engine."""

from datetime import timedelta

from django.utils import timezone

from core.models import Clip, ScheduledDeletion
from core.serialization import load_dataclass
from core.services.deletions import schedule_deletion
from core.storage.keys import get_clip_cache_prefix
from core.storage.scratch import get_local_path
from engine.footage.types import ClipProbe, ClipSource

IDLE_CACHE_LIFETIME = timedelta(days=7)
# Every edit adds entries, so the cache of a clip that is used each week would grow without bound.
OLD_CACHE_AGE = timedelta(days=30)
OLD_CACHE_IDLE_LIFETIME = timedelta(hours=1)


def build_clip_source(clip: Clip) -> ClipSource:
    probe = load_dataclass(ClipProbe, clip.probe)
    return ClipSource(str(clip.id), probe, lambda: get_local_path(clip.storage_key))


def extend_cache_lifetime(clip: Clip) -> None:
    """Call before using the clip's cache entries, which expire together."""
    prefix = get_clip_cache_prefix(clip.user_id, clip.id)
    old_caches = ScheduledDeletion.objects.filter(created_at__lt=timezone.now() - OLD_CACHE_AGE)
    is_old = old_caches.filter(prefix=prefix).exists()
    schedule_deletion(prefix, OLD_CACHE_IDLE_LIFETIME if is_old else IDLE_CACHE_LIFETIME)
