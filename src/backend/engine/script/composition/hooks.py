"""Chooses a script's first line."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, replace

from engine.script.composition.draft import Draft
from engine.script.data.phrases import FRAMES
from engine.script.facts.types import Fact
from engine.script.rules.timing import (
    LINE_GAP_MS,
    MAX_HOOK_DURATION_MS,
    MAX_NAME_END_MS,
    estimate_text_duration_ms,
)
from engine.script.subject.types import Subject
from engine.script.text.words import find_numbers, split_words
from engine.script.types import Angle, ScriptLine


@dataclass(frozen=True)
class Hook:
    text: str
    # 0 suits any product, 1 the product's category, and 2 one of its facts.
    specificity: int
    # A fact that the hook says itself, and one that the body must open with.
    stated_fact: Fact | None = None
    answering_fact: Fact | None = None
    is_reused: bool = False

    def build_line(self) -> ScriptLine:
        source_field = self.stated_fact.source_field if self.stated_fact else None
        return ScriptLine(self.text, "hook", "hook", source_field, self.text.removesuffix("."))


def normalize_hook(text: str) -> str:
    """Return the form in which hooks are compared: lower case, without punctuation."""
    return " ".join(split_words(text))


def choose_hook(draft: Draft, used_hooks: Collection[str]) -> Hook:
    """Return the most specific hook that is short enough and not in the normalised `used_hooks`."""
    name_duration_ms = estimate_text_duration_ms(draft.subject.spoken_name) + 2 * LINE_GAP_MS
    max_duration_ms = min(MAX_HOOK_DURATION_MS, MAX_NAME_END_MS - name_duration_ms)

    def get_sort_key(hook: Hook) -> tuple[int, bool, int, float]:
        excess_ms = max(0, estimate_text_duration_ms(hook.text) - max_duration_ms)
        return excess_ms, hook.is_reused, -hook.specificity, draft.picker.random.random()

    hooks = (
        replace(hook, is_reused=normalize_hook(hook.text) in used_hooks)
        for hook in _list_hooks(draft.angle, draft.subject, draft.product_facts.selling_points)
    )
    return min(hooks, key=get_sort_key)


def _list_hooks(angle: Angle, subject: Subject, facts: Sequence[Fact]) -> Iterator[Hook]:
    # "Look at this mug" would make a following "Meet our mug" redundant.
    if subject.spoken_name.islower():
        subject = replace(subject, noun=None)
    for template in subject.angles[angle].hooks:
        names_noun = "$this_product" in template and subject.noun is not None
        yield Hook(subject.fill_sentence(template), specificity=int(names_noun))
    for template in subject.category.hooks.get(angle, ()):
        yield Hook(subject.fill_sentence(template), specificity=1)
    for fact in facts:
        if angle == "problem_and_fix" and fact.topic:
            for template in fact.topic.hooks:
                yield Hook(subject.fill_sentence(template), specificity=2, answering_fact=fact)
        is_notable = fact.topic is not None or fact.form in ("adjective", "verb")
        if (
            angle == "first_look"
            and is_notable
            and fact.is_short_phrase
            and not find_numbers(fact.text)
        ):
            for template in subject.filter_templates(FRAMES.hooks[fact.form]):
                text = subject.fill_sentence(template, fact=fact.get_agreeing_text(subject))
                yield Hook(text, specificity=2, stated_fact=fact)
