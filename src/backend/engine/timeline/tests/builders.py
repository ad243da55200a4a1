"""Short constructors of timeline data for tests."""

from engine.timeline.types import Segment, Take, VoiceLine, WordTiming


def build_segment(**fields):
    return Segment(**{"id": "first", "clip_id": "clip", "in_ms": 0, "out_ms": 500, **fields})


def build_words(text, word_duration_ms=200):
    return tuple(
        WordTiming(word, index * word_duration_ms, (index + 1) * word_duration_ms)
        for index, word in enumerate(text.split())
    )


def build_line(
    text="Folds flat", *, segment_id="first", duration_ms=400, role="body", take_id="take"
):
    words = build_words(text, duration_ms // len(text.split()))
    return VoiceLine(f"line-{take_id}", segment_id, role, Take(take_id, text, duration_ms, words))
