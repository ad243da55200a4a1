"""Chooses a script's first line."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass, replace

from engine.script.composition.draft import Draft
from engine.script.facts.types import Fact
from engine.script.rules.timing import (
    LINE_GAP_MS,
    MAX_HOOK_DURATION_MS,
    MAX_NAME_END_MS,
    estimate_text_duration_ms,
)
from engine.script.subject.types import Subject
from engine.script.text import grammar
from engine.script.text.words import split_words
from engine.script.types import ScriptLine, SourceField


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
        return build_hook_line(self.text, source_field)


def build_hook_line(text: str, source_field: SourceField | None) -> ScriptLine:
    return ScriptLine(text, "hook", "hook", source_field, overlay_text=text.removesuffix("."))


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
        for hook in _list_hooks(draft)
    )
    hook = min(hooks, key=get_sort_key)
    if fact := hook.stated_fact or hook.answering_fact:
        draft.picker.record_use(_get_use_key(fact))
    return hook


def _list_hooks(draft: Draft) -> Iterator[Hook]:
    subject = draft.subject
    # "Look at this mug" would make a following "Meet our mug" redundant.
    if subject.spoken_name.islower() or subject.noun == subject.short_name.lower():
        subject = replace(subject, noun=None)
    for template in draft.phrases.hooks:
        names_noun = "$this_product" in template and subject.noun is not None
        yield Hook(subject.fill_sentence(template), specificity=1 if names_noun else 0)
    for template in subject.category.hooks.get(draft.angle, ()):
        yield Hook(subject.fill_sentence(template), specificity=1)
    for fact in draft.product_facts.selling_points:
        if not draft.picker.batch_counts[_get_use_key(fact)]:
            yield from _list_fact_hooks(draft, subject, fact)


def _list_fact_hooks(draft: Draft, subject: Subject, fact: Fact) -> Iterator[Hook]:
    """Yield the hooks that `fact` answers, and those that state it."""
    if fact.topic:
        for template in fact.topic.hooks.get(draft.angle, ()):
            yield Hook(subject.fill_sentence(template), specificity=2, answering_fact=fact)
    if _can_open_ad(fact, subject):
        for template in draft.phrases.fact_hooks.get(fact.form, ()):
            text = subject.fill_sentence(template, fact=fact.get_agreeing_text(subject))
            yield Hook(text, specificity=2, stated_fact=fact)


def _can_open_ad(fact: Fact, subject: Subject) -> bool:
    # A title's keyword, such as "portable", or a plain feature, such as "a lid", is too weak.
    is_notable = fact.is_action if fact.form == "verb" else fact.topic is not None
    is_weak = fact.source_field == "name" or not is_notable
    # "This dark roast is roasted daily" would say its noun twice.
    verbs = filter(None, map(grammar.get_verb_lemma, split_words(fact.text)))
    repeats_noun = not set(verbs).isdisjoint(split_words(subject.noun or ""))
    return fact.is_short_phrase and not (is_weak or repeats_noun or fact.is_minor_detail)


def _get_use_key(fact: Fact) -> str:
    """Return the picker's key for hooks about `fact`, of which a batch has at most one."""
    return f"hook:{fact.text}"
