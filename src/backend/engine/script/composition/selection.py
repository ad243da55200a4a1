"""The built-in writer: composes a script for every angle and keeps the ones that differ most."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import partial
from random import Random

from engine.script.composition.composer import Candidate, compose_candidate
from engine.script.composition.draft import Draft
from engine.script.composition.hooks import normalize_hook
from engine.script.composition.picker import PhrasePicker
from engine.script.composition.rating import rate_candidate
from engine.script.facts.types import Fact, ProductFacts
from engine.script.rules.timing import compute_speech_budget_ms
from engine.script.types import Script, ScriptRequest

CANDIDATES_PER_ANGLE = 3


def write_builtin_scripts(request: ScriptRequest, product_facts: ProductFacts) -> list[Script]:
    """Choose scripts one at a time, so that each avoids the phrases of those before it."""
    batch_counts: Counter[str] = Counter()
    scripts: list[Script] = []
    for _ in range(request.variant_count):
        candidate = _choose_candidate(request, product_facts, scripts, batch_counts)
        batch_counts.update(candidate.draft.picker.script_counts)
        scripts.append(candidate.script)
    return scripts


def _choose_candidate(
    request: ScriptRequest,
    product_facts: ProductFacts,
    scripts: Sequence[Script],
    batch_counts: Counter[str],
) -> Candidate:
    """Return the best candidate, written from fewer facts while it resembles `scripts`."""
    get_rating = partial(rate_candidate, product_facts=product_facts, scripts=scripts)
    for facts in _iterate_fact_subsets(product_facts.facts, batch_counts):
        reduced_facts = replace(product_facts, facts=facts)
        candidates = _compose_candidates(request, reduced_facts, scripts, batch_counts)
        candidate = max(candidates, key=get_rating)
        if get_rating(candidate).is_distinct:
            break
    return candidate


def _iterate_fact_subsets(
    facts: Sequence[Fact], batch_counts: Counter[str]
) -> Iterator[tuple[Fact, ...]]:
    """Yield all `facts`, then ever fewer of the least used, then each one alone, then none.

    A caveat is not yielded alone, since its script would state only a drawback.
    """
    ranked_facts = sorted(facts, key=lambda fact: (not fact.is_summary, batch_counts[fact.text]))
    for fact_count in range(len(facts), 1, -1):
        yield tuple(fact for fact in facts if fact in ranked_facts[:fact_count])
    yield from ((fact,) for fact in ranked_facts if not fact.is_caveat)
    yield ()


def _compose_candidates(
    request: ScriptRequest,
    product_facts: ProductFacts,
    scripts: Sequence[Script],
    batch_counts: Counter[str],
) -> Iterator[Candidate]:
    budget_ms = compute_speech_budget_ms(request)
    used_hooks = {
        normalize_hook(hook) for hook in (*request.used_hooks, *(script.hook for script in scripts))
    }
    used_angles = [script.angle for script in scripts]
    unused_angles = [angle for angle in product_facts.subject.angles if angle not in used_angles]
    for angle in unused_angles:
        for attempt_index in range(CANDIDATES_PER_ANGLE):
            random = Random(f"{request.seed}:{len(scripts)}:{angle}:{attempt_index}")
            picker = PhrasePicker(random, batch_counts)
            draft = Draft(angle, product_facts, picker, budget_ms, request.variant_count)
            yield compose_candidate(draft, used_hooks)
