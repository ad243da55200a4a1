"""The rules that every script must meet, whichever writer it comes from."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import combinations

from engine.script.facts.types import ProductFacts
from engine.script.rules.claims import find_unsupported_claim
from engine.script.rules.similarity import (
    MAX_SHARED_TRIGRAM_RATIO,
    compute_shared_ratio,
    find_generated_trigrams,
)
from engine.script.rules.timing import (
    MAX_HOOK_DURATION_MS,
    MAX_NAME_END_MS,
    compute_speech_budget_ms,
    estimate_lines_duration_ms,
    estimate_text_duration_ms,
)
from engine.script.text.language import is_english
from engine.script.text.words import compile_phrase_pattern, split_words
from engine.script.types import Script, ScriptRequest

MAX_LINE_LENGTH = 300


def find_violations(
    scripts: Sequence[Script], request: ScriptRequest, product_facts: ProductFacts
) -> list[str]:
    """Return a description of each broken rule. No description quotes the product's text."""
    violations = list(_find_batch_violations(scripts, request, product_facts))
    for index, script in enumerate(scripts):
        violations += [
            f"scripts[{index}]: {violation}"
            for violation in _find_script_violations(script, request, product_facts)
        ]
    return violations


def _find_batch_violations(
    scripts: Sequence[Script], request: ScriptRequest, product_facts: ProductFacts
) -> Iterator[str]:
    if len(scripts) != request.variant_count:
        yield f"expected {request.variant_count} scripts, got {len(scripts)}"
    if _has_duplicates([script.angle for script in scripts]):
        yield "an angle is repeated"
    hooks = [script.hook for script in scripts]
    if _has_duplicates(hooks) or any(
        _has_duplicates([*hooks, hook]) for hook in request.used_hooks
    ):
        yield "a hook is repeated"
    trigram_sets = [find_generated_trigrams(script, product_facts) for script in scripts]
    shared_ratios = (compute_shared_ratio(*pair) for pair in combinations(trigram_sets, 2))
    if max(shared_ratios, default=0) > MAX_SHARED_TRIGRAM_RATIO:
        yield f"two scripts share over {MAX_SHARED_TRIGRAM_RATIO:.0%} of their trigrams"


def _find_script_violations(
    script: Script, request: ScriptRequest, product_facts: ProductFacts
) -> Iterator[str]:
    texts = [line.text for line in script.lines]
    name = product_facts.subject.spoken_name.lower().removeprefix("the ").removeprefix("our ")
    name_pattern = compile_phrase_pattern(name)
    if not all(split_words(text) and len(text) <= MAX_LINE_LENGTH for text in texts):
        yield f"a line has no words or over {MAX_LINE_LENGTH} characters"
        return
    if _has_duplicates(texts):
        yield "a line is repeated"
    if not is_english(name_pattern.sub("", " ".join(texts))):
        yield "the text is not English"
    if estimate_text_duration_ms(script.hook) > MAX_HOOK_DURATION_MS:
        yield f"the hook lasts over {MAX_HOOK_DURATION_MS} ms"
    if not _is_name_within_time_limit(script, name_pattern):
        yield f"the product is not named by {MAX_NAME_END_MS} ms"
    if estimate_lines_duration_ms(script.lines) > compute_speech_budget_ms(request):
        yield "the speech does not fit target_length_sec"
    for index, line in enumerate(script.lines):
        if violation := find_unsupported_claim(line, product_facts):
            yield f"lines[{index}] {violation}"


def _is_name_within_time_limit(script: Script, name_pattern: re.Pattern[str]) -> bool:
    for index, line in enumerate(script.lines):
        if name_match := name_pattern.search(line.text):
            lines = [*script.lines[:index], replace(line, text=line.text[: name_match.end()])]
            return estimate_lines_duration_ms(lines) <= MAX_NAME_END_MS
    return False


def _has_duplicates(texts: Sequence[str]) -> bool:
    return len({tuple(split_words(text)) for text in texts}) < len(texts)
