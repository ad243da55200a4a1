"""Keeps an ad's voice lines consistent with its takes and jobs. Callers hold the user's lock."""

from core.enums import LineRole, VoiceLineState
from core.models import Ad, VoiceLine
from core.services import takes
from core.services.snapshots import create_snapshot


def refresh_voice_lines(ad: Ad) -> None:
    """Derive each line's take, state and source from its text, then the ad's hook and digest.

    Matching by text makes undo free, and lets the later of two edits win in any finishing order.
    """
    lines = list(VoiceLine.objects.filter(ad=ad))
    take_by_text = takes.find_takes(ad, ad.voice_id, [line.text for line in lines])
    pending_texts = takes.find_pending_texts(ad)
    script_lines = ad.script["lines"] if ad.script else []
    source_field_by_text = {line["text"]: line["source_field"] for line in script_lines}

    for line in lines:
        line.source_field = source_field_by_text.get(line.text)
        take = take_by_text.get(line.text)
        if take is None:
            is_pending = line.text in pending_texts
            line.state = VoiceLineState.PENDING if is_pending else VoiceLineState.UNVOICED
        elif line.state != VoiceLineState.FAILED or line.take_id != take.id:
            line.take, line.state = take, VoiceLineState.READY
    VoiceLine.objects.bulk_update(lines, ["take", "state", "source_field"])

    hook = next((line.text for line in lines if line.role == LineRole.HOOK), ad.hook)
    ad.save_fields(hook=hook, timeline_digest=create_snapshot(ad).digest)


def restore_previous_texts(ad: Ad, failed_texts: list[str]) -> None:
    """Return the lines whose new text could not be spoken to their previous take."""
    unspoken_texts = takes.find_unpaid_texts(ad, failed_texts)
    for line in ad.voice_lines.filter(text__in=unspoken_texts).select_related("take"):
        if line.take is not None:
            line.save_fields(text=line.take.text, state=VoiceLineState.FAILED)


def restore_previous_voice(ad: Ad) -> None:
    attached_takes = ad.takes.filter(voice_lines__isnull=False)
    previous_take = attached_takes.exclude(voice_id=ad.voice_id).first()
    if previous_take is not None:
        ad.save_fields(voice=previous_take.voice)
