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

CUE_COST = 1
EXCESS_CHARACTER_COST = 0.6
FINAL_LEADING_WORD_COST = 2
THIRD_LINE_COST = 3
INNER_CLAUSE_END_COST = 3
INNER_SENTENCE_END_COST = 8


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
    texts = [word.text for word in group]
    *inner_texts, last_text = texts
    line_count = len(textwrap.wrap(" ".join(texts), LINE_LENGTH, break_long_words=False))
    return (
        CUE_COST
        + EXCESS_CHARACTER_COST * max(0, len(" ".join(texts)) - PREFERRED_MAX_CUE_LENGTH)
        + THIRD_LINE_COST * (line_count > 2)
        + INNER_SENTENCE_END_COST * sum(text.endswith(SENTENCE_ENDINGS) for text in inner_texts)
        + INNER_CLAUSE_END_COST * sum(text.endswith(CLAUSE_ENDINGS) for text in inner_texts)
        + FINAL_LEADING_WORD_COST * (last_text.lower() in LEADING_WORDS)
    )
