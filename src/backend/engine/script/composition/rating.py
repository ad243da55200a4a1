"""Rates a candidate against its angle and the scripts that the batch already has."""

from collections.abc import Sequence
from typing import NamedTuple

from engine.script.composition.composer import Candidate
from engine.script.composition.questions import list_specific_questions
from engine.script.facts.types import ProductFacts
from engine.script.rules.similarity import (
    MAX_SHARED_TRIGRAM_RATIO,
    compute_shared_ratio,
    find_generated_trigrams,
)
from engine.script.types import Script

TRIGRAM_RATIO_MARGIN = 0.04


class Rating(NamedTuple):
    """A candidate's sort key, most important field first."""

    satisfies_angle: bool
    matches_category: bool
    is_distinct: bool
    has_new_hook: bool
    score: float


def rate_candidate(
    candidate: Candidate, product_facts: ProductFacts, scripts: Sequence[Script]
) -> Rating:
    trigrams = find_generated_trigrams(candidate.script, product_facts)
    shared_ratios = [
        compute_shared_ratio(trigrams, find_generated_trigrams(script, product_facts))
        for script in scripts
    ]
    shared_ratio = max(shared_ratios, default=0)
    fallback_angles = product_facts.subject.category.fallback_angles
    return Rating(
        satisfies_angle=_satisfies_angle(candidate, product_facts),
        matches_category=candidate.script.angle not in fallback_angles,
        is_distinct=shared_ratio <= MAX_SHARED_TRIGRAM_RATIO - TRIGRAM_RATIO_MARGIN,
        has_new_hook=not candidate.hook.is_reused,
        score=_compute_score(candidate, shared_ratio),
    )


def _compute_score(candidate: Candidate, shared_ratio: float) -> float:
    """Reward a specific hook, facts and a price. The random term varies the angles."""
    return (
        candidate.hook.specificity
        + len(candidate.body_facts) * 0.4
        + any(map(candidate.draft.is_in_focus, candidate.body_facts)) * 0.7
        + any(fact.is_summary for fact in candidate.body_facts) * 1.5
        + _contains_price(candidate.script) * 2
        - shared_ratio * 4
        + candidate.draft.picker.random.random() * 1.5
    )


def _satisfies_angle(candidate: Candidate, product_facts: ProductFacts) -> bool:
    """Return False when the body lacks what the angle announces, such as a third reason."""
    facts, subject = candidate.body_facts, product_facts.subject
    match candidate.script.angle:
        case "three_reasons":
            return len(facts) >= 3
        case "checklist":
            return sum(fact.is_short_phrase for fact in facts) >= 3
        case "questions":
            return sum(bool(list_specific_questions(fact, subject)) for fact in facts) >= 2
        case "how_it_works":
            has_action = len(facts) > 1 and any(fact.is_action for fact in facts)
            return not subject.is_goods or (subject.category.has_mechanism and has_action)
        case "value":
            return bool(facts) and _contains_price(candidate.script)
        case _:
            return candidate.hook.answering_fact in (None, *facts)


def _contains_price(script: Script) -> bool:
    return any(line.source_field == "price_text" for line in script.lines)
