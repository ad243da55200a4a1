import re
from dataclasses import replace

import pytest
from hypothesis import given, settings, strategies

from engine.script.facts import extract_product_facts
from engine.script.phrases import CATEGORIES
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.validation import find_violations
from engine.script.writer import write_scripts

LAMP = ProductDetails(
    "Nova Lamp",
    description="A small reading lamp with a linen shade. Not waterproof.",
    key_points=("Dimmable", "Clips to any shelf", "Weighted base"),
    price_text="$48",
)


def write_lines(product, target_length_sec=60):
    scripts = write_scripts(ScriptRequest(product, 5, target_length_sec))
    return [line for script in scripts for line in script.lines]


def write_texts_containing(product, text):
    return [line.text for line in write_lines(product) if text in line.text.lower()]


@pytest.mark.parametrize("target_length_sec", [15, 30, 45, 60])
def test_batch_meets_every_rule(target_length_sec):
    request = ScriptRequest(LAMP, 5, target_length_sec)

    scripts = write_scripts(request)

    assert find_violations(scripts, request, extract_product_facts(LAMP)) == []


@pytest.mark.parametrize("target_length_sec", [15, 60])
@pytest.mark.parametrize("category_name", CATEGORIES)
def test_product_with_only_a_name_meets_every_rule(category_name, target_length_sec):
    product = ProductDetails(f"Nova {min(CATEGORIES[category_name].nouns)}")
    request = ScriptRequest(product, 5, target_length_sec)

    scripts = write_scripts(request)

    assert find_violations(scripts, request, extract_product_facts(product)) == []


def test_equal_requests_give_equal_scripts():
    request = ScriptRequest(LAMP, 5, 30, seed=7)

    assert write_scripts(request) == write_scripts(request)


def test_second_batch_avoids_the_used_hooks():
    request = ScriptRequest(LAMP, 5, 15)
    used_hooks = tuple(script.hook for script in write_scripts(request))

    scripts = write_scripts(replace(request, used_hooks=used_hooks))

    assert {script.hook for script in scripts}.isdisjoint(used_hooks)


@pytest.mark.parametrize(
    ("text", "expected_field"),
    [("shelf", "key_points"), ("linen shade", "description"), ("$48", "price_text")],
)
def test_claim_records_its_source_field(text, expected_field):
    source_fields = {line.source_field for line in write_lines(LAMP) if text in line.text}

    assert source_fields == {expected_field}


def test_negation_is_kept():
    texts = write_texts_containing(LAMP, "waterproof")

    assert {text.split(": ")[1] for text in texts} == {"it's not waterproof."}


def test_negated_fact_prompts_no_hook_about_its_topic():
    assert write_texts_containing(LAMP, "rain") == []


def test_verb_agrees_with_a_plural_product():
    product = ProductDetails("Wool socks", key_points=("Fits inside most hiking and ski boots",))

    assert set(write_texts_containing(product, "hiking")) == {
        "They fit inside most hiking and ski boots."
    }


@pytest.mark.parametrize(
    "key_point",
    [
        "stepless dimming",
        "step by step instructions",
        "night readers",
        "wide jars",
        "easy to clean shade",
        "built in speaker",
        "lights and stand included",
        "handles on both sides",
        "receipt sent after",
        "founded in 1990",
        "shade screws on",
        "real essential oils",
    ],
)
def test_phrase_of_uncertain_form_gets_no_subject_or_article(key_point):
    texts = write_texts_containing(ProductDetails("Nova Lamp", key_points=(key_point,)), key_point)

    assert set(texts) == {f"{key_point.capitalize()}."}


@pytest.mark.parametrize("key_point", ["keeps its shape", "never shrinks or fades"])
def test_phrase_that_would_disagree_with_a_plural_product_gets_no_subject(key_point):
    texts = write_texts_containing(ProductDetails("Wool socks", key_points=(key_point,)), key_point)

    assert set(texts) == {f"{key_point.capitalize()}."}


@pytest.mark.parametrize("name", ["Drain Doctors", "Wax Melts Lavender"])
def test_product_of_unknown_kind_or_number_gets_neutral_wording(name):
    product = ProductDetails(name, key_points=("Pet safe", "Removes odors"), price_text="$20")

    text = " ".join(line.text for line in write_lines(product))

    assert re.findall(r"(?i)\b(?:they|these|it's pet|it removes|order|book|yours)\b", text) == []


@pytest.mark.parametrize("target_length_sec", [15, 60])
def test_product_of_unknown_kind_meets_every_rule(target_length_sec):
    product = ProductDetails("Zorvik", key_points=("Pet safe", "No mess"), price_text="From $20")
    request = ScriptRequest(product, 5, target_length_sec)

    scripts = write_scripts(request)

    assert find_violations(scripts, request, extract_product_facts(product)) == []


def test_minimum_price_is_spoken_as_a_minimum():
    texts = write_texts_containing(replace(LAMP, price_text="From $48"), "$48")

    assert {"start" in text.lower() for text in texts} == {True}


@pytest.mark.parametrize(
    ("price_text", "expected"),
    [
        ("$48 - $60", {"Prices run from $48 to $60.", "It costs between $48 and $60."}),
        ("$48 (was $60)", {"It's $48, down from $60.", "Was $60, now $48."}),
    ],
)
def test_price_with_two_amounts_is_spoken_as_a_sentence(price_text, expected):
    assert set(write_texts_containing(replace(LAMP, price_text=price_text), "$48")) == expected


def test_short_ad_spends_its_body_on_the_product():
    lines = write_lines(LAMP, target_length_sec=15)

    assert [line.text for line in lines if line.role == "body" and not line.source_field] == []


def test_short_ad_prefers_the_price_to_a_third_fact():
    key_points = ("Dimmable", "Cordless", "Portable", "Sturdy", "Solid brass", "Recyclable")
    product = ProductDetails("Nova Lamp", key_points=key_points, price_text="$8")

    lines = write_lines(product, target_length_sec=15)

    assert [line.source_field for line in lines].count("price_text") == 5


def test_every_script_says_what_the_product_is():
    product = replace(LAMP, name="Nova", description="A lamp that dims as you fall asleep.")

    lines = write_lines(product, target_length_sec=15)

    assert [line.text for line in lines].count("It's a lamp that dims as you fall asleep.") == 5


def test_question_is_answered_by_a_full_clause():
    key_points = ("Deep pockets", "Machine washable", "Made in Peru")
    product = ProductDetails("Nova Jacket", key_points=key_points)

    answers = {line.text.partition("? ")[2] for line in write_lines(product)}

    assert answers.isdisjoint({"Deep pockets.", "Machine washable.", "Made in Peru."})


def test_packaging_is_what_the_product_comes_in():
    product = ProductDetails("Nova Tea", key_points=("Resealable pouch",))

    assert "It comes in a resealable pouch." in write_texts_containing(product, "pouch")


def test_unsuitable_angle_is_not_used_while_others_remain():
    scripts = write_scripts(ScriptRequest(replace(LAMP, name="Nova Mop"), 5, 30))

    assert {script.angle for script in scripts}.isdisjoint({"gift", "treat_yourself"})


@pytest.mark.parametrize("name", ["Nova", "Nova Mop"])
def test_product_without_facts_gets_no_angle_that_announces_some(name):
    scripts = write_scripts(ScriptRequest(ProductDetails(name), 5, 30))

    angles = {script.angle for script in scripts}
    assert angles.isdisjoint({"three_reasons", "checklist", "questions", "value", "how_it_works"})


def test_clip_in_which_the_seller_talks_shortens_the_script():
    [script] = write_scripts(ScriptRequest(LAMP, 1, 15, talking_duration_ms=12_000))

    assert [line.role for line in script.lines] == ["hook", "body", "call_to_action"]


def test_end_card_has_name_price_and_action_on_separate_lines():
    [script] = write_scripts(ScriptRequest(LAMP, 1, 15))

    assert script.end_card_text.split("\n")[:-1] == ["Nova Lamp", "$48"]


def test_short_fact_gets_an_overlay():
    product = ProductDetails("Nova Lamp", key_points=("2 year warranty",))

    overlay_texts = {line.overlay_text for line in write_lines(product) if "warranty" in line.text}

    assert overlay_texts == {"2 year warranty"}


def test_template_syntax_in_a_field_stays_text():
    product = ProductDetails("Lamp", short_name="$fact {0}")

    assert len(write_texts_containing(product, "$fact {0}")) == 5


TOKENS = [
    *"a the it's no not and with for lamp socks folds soft 50% 8:00 I 台 é 💡 <b>".split(),
    *'.,:-("\n',
]
TEXTS = strategies.lists(strategies.sampled_from(TOKENS), max_size=12).map(" ".join)


@settings(max_examples=60, derandomize=True, deadline=None, database=None)
@given(name=TEXTS.filter(str.strip), description=TEXTS, key_point=TEXTS, price_text=TEXTS)
def test_any_text_gives_a_complete_script(name, description, key_point, price_text):
    product = ProductDetails(name, "", description, (key_point,), price_text)

    [script] = write_scripts(ScriptRequest(product, 1, 30))

    assert (script.lines[0].role, script.lines[-1].role) == ("hook", "call_to_action")


def test_intro_does_not_repeat_the_noun_phrase_of_the_hook():
    product = ProductDetails("Harbor Blend", description="A dark roast with notes of toffee.")

    scripts = [
        script
        for seed in range(4)
        for script in write_scripts(ScriptRequest(product, 5, 30, seed=seed))
        if "dark roast" in script.lines[0].text
    ]

    assert {"dark roast" in script.lines[1].text for script in scripts} == {False}
