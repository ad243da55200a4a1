"""Groups the words of a take into subtitle cues."""

import textwrap
from collections.abc import Sequence
from dataclasses import dataclass

from engine.timeline.types import WordTiming

MAX_CUE_WORD_COUNT = 4
# The characters that fit on one line of the bottom text box.
LINE_LENGTH = 11
PREFERRED_MAX_CUE_LENGTH = 18
SENTENCE_ENDINGS = (".", "?", "!", "…")
CLAUSE_ENDINGS = (",", ":", ";", "–", "—")
# Words that lead into the next word, and so read badly at the end of a cue.
LEADING_WORDS = frozenset(
    {"a", "an", "the", "and", "or", "but", "of", "to", "in", "on", "at", "by", "for", "from"}
    | {"with", "your", "our", "my", "its", "no", "not", "is", "are"}
)


@dataclass(frozen=True)
class Cue:
    """Words shown together from `start_ms` to `end_ms` (exclusive) of their take."""

    start_ms: int
    end_ms: int
    words: tuple[WordTiming, ...]


def build_cues(words: Sequence[WordTiming]) -> list[Cue]:
    """Return cues of 2 to 4 words that cover the take from 0 to its last word without a gap.

    Only a take of one word has a cue of one word.
    """
    if not words:
        return []
    groups = _group_words(tuple(words))
    boundaries_ms = [0, *(group[0].start_ms for group in groups[1:]), words[-1].end_ms]
    return [
        Cue(boundaries_ms[index], boundaries_ms[index + 1], group)
        for index, group in enumerate(groups)
    ]


def _group_words(words: tuple[WordTiming, ...]) -> list[tuple[WordTiming, ...]]:
    """Find the partition of `words` with the lowest total cost, by dynamic programming."""
    if len(words) == 1:
        return [words]
    best_by_word_count: dict[int, tuple[float, list[tuple[WordTiming, ...]]]] = {0: (0, [])}
    for end in range(2, len(words) + 1):
        candidates = [
            (cost + _compute_cost(words[start:end]), [*groups, words[start:end]])
            for start, (cost, groups) in best_by_word_count.items()
            if 2 <= end - start <= MAX_CUE_WORD_COUNT
        ]
        best_by_word_count[end] = min(candidates, key=lambda candidate: candidate[0])
    return best_by_word_count[len(words)][1]


def _compute_cost(group: tuple[WordTiming, ...]) -> float:
    *inner_texts, last_text = texts = [word.text for word in group]
    line_count = len(textwrap.wrap(" ".join(texts), LINE_LENGTH, break_long_words=False))
    return (
        1
        + 0.6 * max(0, len(" ".join(texts)) - PREFERRED_MAX_CUE_LENGTH)
        + 3 * (line_count > 2)
        + 8 * sum(text.endswith(SENTENCE_ENDINGS) for text in inner_texts)
        + 3 * sum(text.endswith(CLAUSE_ENDINGS) for text in inner_texts)
        + 2 * (last_text.lower() in LEADING_WORDS)
    )
