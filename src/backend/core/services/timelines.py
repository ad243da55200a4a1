"""Saves the timeline that the app edits."""

from typing import Any
from uuid import UUID

from core.errors import ConflictError, ServiceError
from core.models import Ad, Clip, Segment, User, VoiceLine
from core.services import ads, voice_lines, voices
from core.services.locks import lock_user
from core.services.snapshots import build_timeline, create_snapshot
from engine.timeline.issues import find_timeline_issues

# Render checks the other rules, so that a draft always saves.
STRUCTURAL_ISSUE_CODES = {"segment_outside_clip", "segment_too_short"}
OPTION_NAMES = ("subtitle_style", "is_voiceover_muted")


def save_timeline(user: User, ad_id: UUID, values: dict[str, Any]) -> None:
    with lock_user(user.id):
        ad = ads.get_editable_ad(user, ad_id)
        _check_ownership(ad, values)
        check_timeline_version(ad, values["timeline_version"])
        previous_content = (ad.timeline_digest, ad.voice_id)

        voice = voices.get_voice_including_deleted(user, values.get("voice_id", ad.voice_id))
        options = {name: values[name] for name in OPTION_NAMES if name in values}
        ad.save_fields(voice=voice, **options)
        replace_timeline(ad, values["segments"], values["voice_lines"])
        _check_structure(ad)

        if (ad.timeline_digest, ad.voice_id) != previous_content:
            ad.save_fields(timeline_version=ad.timeline_version + 1)


def check_timeline_version(ad: Ad, timeline_version: int) -> None:
    if timeline_version != ad.timeline_version:
        raise ConflictError(
            "timeline_conflict",
            f"timeline_version must be {ad.timeline_version}, got {timeline_version}.",
        )


def replace_timeline(ad: Ad, segments: list[dict[str, Any]], lines: list[dict[str, Any]]) -> None:
    previous_take_ids = dict(ad.voice_lines.values_list("id", "take_id"))
    ad.segments.all().delete()
    Segment.objects.bulk_create(
        Segment(ad=ad, order=order, **segment) for order, segment in enumerate(segments)
    )
    VoiceLine.objects.bulk_create(
        VoiceLine(ad=ad, order=order, take_id=previous_take_ids.get(line["id"]), **line)
        for order, line in enumerate(lines)
    )
    voice_lines.refresh_voice_lines(ad)


def _check_ownership(ad: Ad, values: dict[str, Any]) -> None:
    """The user's deleted clips pass, because the editor asks for a replacement only at Render."""
    clip_ids = {segment["clip_id"] for segment in values["segments"]}
    if Clip.objects.filter(user_id=ad.project.user_id, id__in=clip_ids).count() < len(clip_ids):
        raise Clip.DoesNotExist
    for model, items in ((Segment, values["segments"]), (VoiceLine, values["voice_lines"])):
        if model.objects.filter(id__in=[item["id"] for item in items]).exclude(ad=ad).exists():
            raise model.DoesNotExist


def _check_structure(ad: Ad) -> None:
    rows = ad.segments.values_list("clip_id", "clip__duration_ms")
    durations_ms = {str(clip_id): duration_ms for clip_id, duration_ms in rows}
    timeline = build_timeline(create_snapshot(ad))
    for issue in find_timeline_issues(timeline, ad.project.target_length_sec, durations_ms):
        if issue.code in STRUCTURAL_ISSUE_CODES:
            raise ServiceError(issue.code, f"Segment {issue.segment_id} has an invalid range.")
