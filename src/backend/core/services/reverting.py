"""Discards an ad's edits by returning its timeline to that of its video."""

from typing import Any
from uuid import UUID

from core.enums import AdState
from core.errors import ConflictError
from core.models import Ad, User
from core.serialization import dump_dataclass, load_dataclass
from core.services import ads, takes, timelines
from core.services.locks import lock_user
from core.services.snapshots import TimelineSnapshot, load_takes


def can_revert(ad: Ad) -> bool:
    """Return whether the video would be current after `revert_timeline`."""
    if not ad.is_render_outdated:
        return True
    if ad.rendered_snapshot is None:
        return False
    # After a change of the product's `spoken_name`, the lines would get newer takes.
    snapshot = load_dataclass(TimelineSnapshot, ad.rendered_snapshot)
    take_by_text = takes.find_takes(ad, _get_voice_id(ad, snapshot), snapshot.texts)
    return snapshot.attach_takes(take_by_text).digest == ad.rendered_timeline_digest


def revert_timeline(user: User, ad_id: UUID) -> None:
    with lock_user(user.id):
        ad = ads.get_editable_ad(user, ad_id)
        if ad.state != AdState.READY:
            raise ConflictError("ad_not_ready", f"Ad {ad_id} has state {ad.state}.")
        if not can_revert(ad):
            raise ConflictError("render_outdated", f"The video of ad {ad_id} needs a render.")
        if ad.is_render_outdated:
            timelines.save_timeline(user, ad_id, _build_rendered_timeline(ad))
        ad.save_fields(error_code=None, refunded_credits=0)


def _build_rendered_timeline(ad: Ad) -> dict[str, Any]:
    snapshot = load_dataclass(TimelineSnapshot, ad.rendered_snapshot)
    return {
        "timeline_version": ad.timeline_version,
        "segments": [dump_dataclass(segment) for segment in snapshot.segments],
        "voice_lines": [
            {
                "id": UUID(line.id),
                "segment_id": line.segment_id,
                "role": line.role,
                "text": line.text,
            }
            for line in snapshot.lines
        ],
        "subtitle_style": snapshot.subtitle_style,
        "is_voiceover_muted": snapshot.is_voiceover_muted,
        "voice_id": _get_voice_id(ad, snapshot),
    }


def _get_voice_id(ad: Ad, snapshot: TimelineSnapshot) -> UUID:
    rendered_takes = list(load_takes(snapshot).values())
    return rendered_takes[0].voice_id if rendered_takes else ad.voice_id
