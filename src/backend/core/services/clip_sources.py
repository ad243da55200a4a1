"""Presents stored clips to the engine."""

from datetime import timedelta

from core.models import Clip
from core.serialization import load_dataclass
from core.services.deletions import schedule_deletion
from core.storage.keys import get_clip_cache_prefix
from core.storage.scratch import get_local_path
from engine.footage.types import ClipProbe, ClipSource

IDLE_CACHE_LIFETIME = timedelta(days=7)


def build_clip_source(clip: Clip) -> ClipSource:
    probe = load_dataclass(ClipProbe, clip.probe)
    return ClipSource(str(clip.id), probe, lambda: get_local_path(clip.storage_key))


def extend_cache_lifetime(clip: Clip) -> None:
    """Call before using the clip's cache entries, which expire together."""
    schedule_deletion(get_clip_cache_prefix(clip.user_id, clip.id), IDLE_CACHE_LIFETIME)
