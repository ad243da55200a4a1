"""The built-in writer: composes a script for every angle and keeps the ones that differ most."""

from collections import Counter
from collections.abc import Sequence
from random import Random

from engine.script.composer import Candidate, ScriptComposer
from engine.script.facts import ProductFacts
from engine.script.hooks import is_hook_used
from engine.script.picker import PhrasePicker
from engine.script.similarity import compute_shared_ratio, find_own_trigrams
from engine.script.timing import compute_speech_budget_ms
from engine.script.types import Script, ScriptRequest
from engine.script.wording import is_short_phrase


def write_builtin_scripts(request: ScriptRequest, product_facts: ProductFacts) -> list[Script]:
    """Choose scripts one at a time, so that each avoids the phrases of those before it."""
    budget_ms = compute_speech_budget_ms(request)
    batch_counts: Counter[str] = Counter()
    scripts: list[Script] = []
    for index in range(request.variant_count):
        used_hooks = [*request.used_hooks, *(script.hook for script in scripts)]
        used_angles = [script.angle for script in scripts]
        candidates = []
        for angle in product_facts.subject.angles:
            if angle not in used_angles:
                picker = PhrasePicker(Random(f"{request.seed}:{index}:{angle}"), batch_counts)
                composer = ScriptComposer(angle, product_facts, budget_ms, picker)
                candidates.append(composer.compose_candidate(used_hooks))
        best_candidate = max(
            candidates,
            key=lambda candidate: (
                _delivers_on_hook(candidate, product_facts),
                not is_hook_used(candidate.hook.text, request.used_hooks),
                _compute_score(candidate, scripts, product_facts),
            ),
        )
        batch_counts.update(best_candidate.picker.script_counts)
        scripts.append(best_candidate.script)
    return scripts


def _delivers_on_hook(candidate: Candidate, product_facts: ProductFacts) -> bool:
    """Return False when the body lacks what the angle announces, such as a third reason."""
    facts = candidate.body_facts
    match candidate.script.angle:
        case "three_reasons":
            return len(facts) >= 3
        case "checklist":
            return sum(map(is_short_phrase, facts)) >= 3
        case "questions":
            return sum(fact.form != "standalone" for fact in facts) >= 2
        case "how_it_works":
            category = product_facts.subject.category
            return category.is_service or (
                category.has_mechanism and any(fact.shot_intent == "use" for fact in facts)
            )
        case "value":
            return any(line.source_field == "price_text" for line in candidate.script.lines)
        case _:
            return candidate.hook.answering_fact in (None, *facts)


def _compute_score(
    candidate: Candidate, scripts: Sequence[Script], product_facts: ProductFacts
) -> float:
    """Reward a specific hook and facts, and penalise wording shared with `scripts`."""
    trigrams = find_own_trigrams(candidate.script, product_facts)
    shared_ratios = [
        compute_shared_ratio(trigrams, find_own_trigrams(script, product_facts))
        for script in scripts
    ]
    return (
        candidate.hook.specificity
        + min(len(candidate.body_facts), 3) * 0.4
        - max(shared_ratios, default=0) * 6
        + candidate.picker.random.random()
    )
