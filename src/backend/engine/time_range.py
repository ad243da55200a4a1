"""A range of a clip or of an audio signal."""

from dataclasses import dataclass


@dataclass(frozen=True)
class TimeRange:
    """The interval from `start_ms` up to, but excluding, `end_ms`."""

    start_ms: int
    end_ms: int

    @property
    def duration_ms(self) -> int:
        return self.end_ms - self.start_ms

    def get_overlap_ms(self, other: "TimeRange") -> int:
        return max(0, min(self.end_ms, other.end_ms) - max(self.start_ms, other.start_ms))

    def add_offset(self, offset_ms: int) -> "TimeRange":
        return TimeRange(self.start_ms + offset_ms, self.end_ms + offset_ms)
