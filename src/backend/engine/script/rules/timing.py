"""The time limits of a script."""

from collections.abc import Iterable
from functools import lru_cache

from engine.script.types import ScriptLine, ScriptRequest
from engine.speech.text.pacing import estimate_duration_ms

# The hook must end by 3 s and the name be said by 6 s. The margins cover the estimate's error.
MAX_HOOK_DURATION_MS = 2700
MAX_NAME_END_MS = 5600
LINE_GAP_MS = 100
MAX_SPEECH_FRACTION = 0.92


@lru_cache(maxsize=4096)
def estimate_text_duration_ms(text: str) -> int:
    """Cache the estimate, since the candidates of a batch share most of their lines."""
    return estimate_duration_ms(text)


def estimate_lines_duration_ms(lines: Iterable[ScriptLine]) -> int:
    return sum(estimate_text_duration_ms(line.text) + LINE_GAP_MS for line in lines)


def compute_speech_budget_ms(request: ScriptRequest) -> int:
    """Return the time that the voiceover may take."""
    available_ms = request.target_length_sec * 1000 - request.talking_duration_ms
    return max(0, round(available_ms * MAX_SPEECH_FRACTION))
