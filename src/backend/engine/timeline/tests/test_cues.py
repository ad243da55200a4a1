from hypothesis import given, settings
from hypothesis import strategies as st

from engine.timeline.cues import build_cues
from engine.timeline.tests.builders import build_words

word_lists = st.lists(st.sampled_from(["a", "stool", "flat.", "light,", "x" * 40]), min_size=2)


def split_into_cues(text):
    return [" ".join(word.text for word in cue.words) for cue in build_cues(build_words(text))]


def test_cues_break_at_the_end_of_a_sentence():
    assert split_into_cues("It folds flat. Try one.") == ["It folds flat.", "Try one."]


def test_cue_does_not_end_on_an_article():
    assert split_into_cues("Fits inside a small backpack") == ["Fits inside", "a small backpack"]


def test_take_of_one_word_has_one_cue():
    assert split_into_cues("Sturdy.") == ["Sturdy."]


def test_take_without_words_has_no_cue():
    assert build_cues([]) == []


def test_each_cue_lasts_until_the_next_starts():
    cues = build_cues(build_words("Folds flat. Locks tight."))

    assert [(cue.start_ms, cue.end_ms) for cue in cues] == [(0, 400), (400, 800)]


@settings(derandomize=True, deadline=None, database=None)
@given(word_lists)
def test_cues_hold_every_word_in_order(words):
    cues = split_into_cues(" ".join(words))

    assert " ".join(cues).split() == words


@settings(derandomize=True, deadline=None, database=None)
@given(word_lists)
def test_cues_have_two_to_four_words(words):
    cues = split_into_cues(" ".join(words))

    assert {len(cue.split()) for cue in cues} <= {2, 3, 4}
