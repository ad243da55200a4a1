"""The built-in writer: composes a script for every angle and keeps the ones that differ most."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import partial
from itertools import product
from random import Random
from typing import NamedTuple

from engine.script.composer import Candidate, ScriptComposer
from engine.script.facts import Fact, ProductFacts
from engine.script.hooks import normalize_hook
from engine.script.picker import PhrasePicker
from engine.script.similarity import (
    MAX_SHARED_TRIGRAM_RATIO,
    compute_shared_ratio,
    find_generated_trigrams,
)
from engine.script.timing import compute_speech_budget_ms
from engine.script.types import Script, ScriptRequest
from engine.script.wording import is_short_phrase, list_specific_questions

CANDIDATES_PER_ANGLE = 3
TRIGRAM_RATIO_MARGIN = 0.04
STATIVE_VERBS = ("is", "has", "comes", "includes", "contains", "features", "weighs", "measures")


class Rating(NamedTuple):
    """A candidate's sort key, most important field first."""

    satisfies_angle: bool
    matches_category: bool
    is_distinct: bool
    has_new_hook: bool
    score: float


def write_builtin_scripts(request: ScriptRequest, product_facts: ProductFacts) -> list[Script]:
    """Choose scripts one at a time, so that each avoids the phrases of those before it."""
    batch_counts: Counter[str] = Counter()
    scripts: list[Script] = []
    for _ in range(request.variant_count):
        candidate = _choose_candidate(request, product_facts, scripts, batch_counts)
        batch_counts.update(candidate.picker.script_counts)
        scripts.append(candidate.script)
    return scripts


def _choose_candidate(
    request: ScriptRequest,
    product_facts: ProductFacts,
    scripts: Sequence[Script],
    batch_counts: Counter[str],
) -> Candidate:
    """Return the best candidate, written from less material while it resembles `scripts`."""
    rate_candidate = partial(_rate_candidate, product_facts=product_facts, scripts=scripts)
    for reduced_facts in _iterate_reductions(product_facts, batch_counts):
        candidates = _compose_candidates(request, reduced_facts, scripts, batch_counts)
        candidate = max(candidates, key=rate_candidate)
        if rate_candidate(candidate).is_distinct:
            break
    return candidate


def _iterate_reductions(
    product_facts: ProductFacts, batch_counts: Counter[str]
) -> Iterator[ProductFacts]:
    """Yield `product_facts` whole, then without scenes, then with ever fewer of its facts."""
    yield product_facts
    subject = product_facts.subject
    if subject.category.scenes:
        subject = replace(subject, category=subject.category.model_copy(update={"scenes": ()}))
        yield replace(product_facts, subject=subject)
    facts = list(product_facts.facts)
    while len(facts) > 1:
        facts.remove(max(facts, key=lambda fact: (not fact.is_summary, batch_counts[fact.text])))
        yield replace(product_facts, subject=subject, facts=tuple(facts))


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
    for angle, attempt_index in product(product_facts.subject.angles, range(CANDIDATES_PER_ANGLE)):
        if angle not in used_angles:
            random = Random(f"{request.seed}:{len(scripts)}:{angle}:{attempt_index}")
            picker = PhrasePicker(random, batch_counts)
            yield ScriptComposer(angle, product_facts, budget_ms, picker).compose_candidate(
                used_hooks
            )


def _satisfies_angle(candidate: Candidate, product_facts: ProductFacts) -> bool:
    """Return False when the body lacks what the angle announces, such as a third reason."""
    facts, subject = candidate.body_facts, product_facts.subject
    match candidate.script.angle:
        case "three_reasons":
            return len(facts) >= 3
        case "checklist":
            return sum(map(is_short_phrase, facts)) >= 3
        case "questions":
            return sum(bool(list_specific_questions(fact, subject)) for fact in facts) >= 2
        case "how_it_works":
            has_action = len(facts) > 1 and any(map(_describes_action, facts))
            return not subject.is_goods or (subject.category.has_mechanism and has_action)
        case "value":
            return bool(facts) and _contains_price(candidate.script)
        case _:
            return candidate.hook.answering_fact in (None, *facts)


def _describes_action(fact: Fact) -> bool:
    """Return True for "folds flat", and False for "has a lid" or "comes in red"."""
    return fact.form == "verb" and fact.text.split()[0] not in STATIVE_VERBS


def _contains_price(script: Script) -> bool:
    return any(line.source_field == "price_text" for line in script.lines)


def _rate_candidate(
    candidate: Candidate, product_facts: ProductFacts, scripts: Sequence[Script]
) -> Rating:
    trigrams = find_generated_trigrams(candidate.script, product_facts)
    shared_ratio = max(
        (
            compute_shared_ratio(trigrams, find_generated_trigrams(script, product_facts))
            for script in scripts
        ),
        default=0,
    )
    score = (
        candidate.hook.specificity
        + min(len(candidate.body_facts), 3) * 0.5
        + any(fact.is_summary for fact in candidate.body_facts) * 1.5
        + _contains_price(candidate.script) * 1.0
        - shared_ratio * 4
        + candidate.picker.random.random() * 1.5
    )
    return Rating(
        satisfies_angle=_satisfies_angle(candidate, product_facts),
        is_distinct=shared_ratio <= MAX_SHARED_TRIGRAM_RATIO - TRIGRAM_RATIO_MARGIN,
        matches_category=candidate.script.angle
        not in product_facts.subject.category.fallback_angles,
        has_new_hook=not candidate.hook.is_reused,
        score=score,
    )
