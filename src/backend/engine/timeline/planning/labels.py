"""Match a line to the clips whose labels share its words or name its kind of shot."""

import re
from collections.abc import Sequence

from engine.script.types import ShotIntent
from engine.timeline.planning.types import SelectedClip
from engine.timeline.subtitles import TOKEN_PATTERN

STOP_WORDS = frozenset(
    {"the", "and", "for", "with", "from", "into", "this", "that", "its", "you", "your", "our"}
    | {"are", "has", "how", "out", "off", "all", "one", "clip", "shot", "video", "view"}
)
# These include the labels of the app's shot list: Whole product, In use, Detail and Packaging.
INTENT_WORDS: dict[ShotIntent, str] = {
    "hook": "hook intro",
    "product": "whole full wide",
    "detail": "detail close closeup macro",
    "use": "use using demo action",
    "closing": "packaging outro",
}
INFLECTION_PATTERN = re.compile(r"(?<=\w{3})(ing|ed|es|e|s)$")
DOUBLED_ENDING_PATTERN = re.compile(r"(\w)\1$")


def find_labeled_clips(text: str, clips: Sequence[SelectedClip]) -> list[SelectedClip]:
    """Return the clips whose labels share the most words with `text`, if any shares one."""
    stems = _extract_stems(text)
    counts = [len(stems & _extract_stems(clip.label)) for clip in clips]
    return [clip for clip, count in zip(clips, counts, strict=True) if 0 < count == max(counts)]


def is_labeled_for_intent(clip: SelectedClip, intent: ShotIntent) -> bool:
    return bool(_extract_stems(clip.label) & _extract_stems(INTENT_WORDS[intent]))


def _extract_stems(text: str) -> set[str]:
    """Reduce words so that "zip", "zips" and "zipping" are equal."""
    return {
        DOUBLED_ENDING_PATTERN.sub(r"\1", INFLECTION_PATTERN.sub("", word))
        for word in TOKEN_PATTERN.findall(text.casefold())
        if len(word) > 2 and word not in STOP_WORDS
    }
