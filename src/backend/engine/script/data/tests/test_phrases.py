import pytest

from engine.script.data.phrases import ANGLES_BY_KIND, CATEGORIES, TOPICS
from engine.script.rules.timing import MAX_HOOK_DURATION_MS, estimate_text_duration_ms
from engine.script.subject.types import Subject
from engine.script.text.words import find_content_words


def test_every_hook_is_short_enough_to_be_chosen():
    subject = Subject("Nova Mug", "our Nova Mug", "mug", False, CATEGORIES["drinkware"])
    hook_groups = [
        phrases.hooks for angles in ANGLES_BY_KIND.values() for phrases in angles.values()
    ]
    for source in (*CATEGORIES.values(), *TOPICS.values()):
        hook_groups += source.hooks.values()

    hooks = [subject.fill_sentence(template) for group in hook_groups for template in group]

    assert [hook for hook in hooks if estimate_text_duration_ms(hook) > MAX_HOOK_DURATION_MS] == []


@pytest.mark.parametrize("topic", TOPICS.values(), ids=TOPICS)
def test_question_shares_no_word_stem_with_its_answer(topic):
    question_stems = {word[:4] for word in find_content_words(" ".join(topic.questions))}
    answer_stems = {word[:4] for word in find_content_words(topic.example)}

    assert question_stems & answer_stems == set()
