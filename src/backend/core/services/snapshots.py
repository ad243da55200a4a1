"""An immutable copy of an ad's timeline, from which a render works."""

from collections.abc import Mapping
from dataclasses import dataclass, fields, replace

from core.enums import SPOKEN_LINE_STATES
from core.models import Ad, Segment, Take, VoiceLine
from core.serialization import compute_digest, dump_dataclass, load_dataclass
from engine.timeline import types as engine_types


@dataclass(frozen=True)
class LineSnapshot:
    """`take_id` is None until `text` has been spoken."""

    id: str
    segment_id: str
    role: engine_types.VoiceLineRole
    text: str
    take_id: str | None


@dataclass(frozen=True)
class TimelineSnapshot:
    timeline_version: int
    segments: tuple[engine_types.Segment, ...]
    lines: tuple[LineSnapshot, ...]
    subtitle_style: engine_types.TextStyleName | None
    is_voiceover_muted: bool

    @property
    def digest(self) -> str:
        """Equal for equal content, so a video is current again after its edits are undone."""
        return compute_digest(dump_dataclass(replace(self, timeline_version=0)))

    @property
    def texts(self) -> list[str]:
        return [line.text for line in self.lines]

    @property
    def clip_ids(self) -> set[str]:
        return {segment.clip_id for segment in self.segments}

    def attach_takes(self, take_by_text: Mapping[str, Take]) -> "TimelineSnapshot":
        lines = (replace(line, take_id=str(take_by_text[line.text].id)) for line in self.lines)
        return replace(self, lines=tuple(lines))


def create_snapshot(ad: Ad) -> TimelineSnapshot:
    values = {
        "timeline_version": ad.timeline_version,
        "segments": [_dump_segment(segment) for segment in Segment.objects.filter(ad=ad)],
        "lines": [_dump_line(line) for line in VoiceLine.objects.filter(ad=ad)],
        "subtitle_style": ad.subtitle_style,
        "is_voiceover_muted": ad.is_voiceover_muted,
    }
    return load_dataclass(TimelineSnapshot, values)


def load_takes(snapshot: TimelineSnapshot) -> dict[str, Take]:
    take_ids = [line.take_id for line in snapshot.lines if line.take_id]
    return {str(take.id): take for take in Take.objects.filter(id__in=take_ids)}


def build_timeline(snapshot: TimelineSnapshot) -> engine_types.Timeline:
    """Return the engine's timeline, without the lines that have no take yet."""
    take_by_id = load_takes(snapshot)
    lines = tuple(
        engine_types.VoiceLine(
            line.id, line.segment_id, line.role, convert_take(take_by_id[line.take_id])
        )
        for line in snapshot.lines
        if line.take_id
    )
    return engine_types.Timeline(
        snapshot.segments, lines, snapshot.subtitle_style, snapshot.is_voiceover_muted
    )


def convert_take(take: Take) -> engine_types.Take:
    words = tuple(engine_types.WordTiming(**word) for word in take.words)
    return engine_types.Take(str(take.id), take.text, take.duration_ms, words)


def _dump_segment(segment: Segment) -> dict[str, object]:
    values = {field.name: getattr(segment, field.name) for field in fields(engine_types.Segment)}
    return values | {"id": str(segment.id), "clip_id": str(segment.clip_id)}


def _dump_line(line: VoiceLine) -> dict[str, object]:
    is_spoken = line.state in SPOKEN_LINE_STATES
    return {
        "id": str(line.id),
        "segment_id": str(line.segment_id),
        "role": line.role,
        "text": line.text,
        "take_id": str(line.take_id) if is_spoken else None,
    }
