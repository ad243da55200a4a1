"""Chooses a script's first line."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass

from engine.script.facts import Fact
from engine.script.phrases import FRAMES
from engine.script.picker import PhrasePicker
from engine.script.subject import Subject
from engine.script.timing import MAX_HOOK_DURATION_MS, estimate_text_duration_ms
from engine.script.types import Angle, ScriptLine
from engine.script.wording import is_short_phrase
from engine.script.words import split_words


@dataclass(frozen=True)
class Hook:
    text: str
    # 0 suits any product, 1 the product's category, and 2 one of its facts.
    specificity: int
    # A fact that the hook says itself, and one that the body must open with.
    stated_fact: Fact | None = None
    answering_fact: Fact | None = None

    def build_line(self) -> ScriptLine:
        source_field = self.stated_fact.source_field if self.stated_fact else None
        return ScriptLine(self.text, "hook", "hook", source_field, self.text.removesuffix("."))


def is_hook_used(text: str, used_hooks: Collection[str]) -> bool:
    return split_words(text) in map(split_words, used_hooks)


def choose_hook(
    angle: Angle,
    subject: Subject,
    facts: Sequence[Fact],
    used_hooks: Collection[str],
    picker: PhrasePicker,
) -> Hook:
    """Return the most specific hook that is short enough, and unused if there is one."""
    hooks = [
        hook
        for hook in _list_hooks(angle, subject, facts)
        if estimate_text_duration_ms(hook.text) <= MAX_HOOK_DURATION_MS
    ]
    picker.random.shuffle(hooks)
    return max(hooks, key=lambda hook: (not is_hook_used(hook.text, used_hooks), hook.specificity))


def _list_hooks(angle: Angle, subject: Subject, facts: Sequence[Fact]) -> Iterator[Hook]:
    for template in subject.angles[angle].hooks:
        names_noun = "$this_product" in template and subject.noun is not None
        yield Hook(subject.fill_sentence(template), specificity=int(names_noun))
    for template in subject.category.hooks.get(angle, ()):
        yield Hook(subject.fill_sentence(template), specificity=1)
    for fact in facts:
        if angle == "problem_and_fix" and fact.topic:
            for template in fact.topic.hooks:
                yield Hook(subject.fill_sentence(template), specificity=2, answering_fact=fact)
        if angle == "first_look" and is_short_phrase(fact) and not fact.text[0].isdigit():
            for template in FRAMES.hooks.get(fact.form, ()):
                text = subject.fill_sentence(template, fact=fact.get_agreeing_text(subject))
                yield Hook(text, specificity=2, stated_fact=fact)
