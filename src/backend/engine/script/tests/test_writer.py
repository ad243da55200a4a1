import pytest
from hypothesis import given, settings, strategies

from engine.script.data.phrases import CATEGORIES
from engine.script.facts.extraction import extract_product_facts
from engine.script.rules.validation import find_violations
from engine.script.tests.builders import LAMP, write_texts_containing
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts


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


@pytest.mark.parametrize("target_length_sec", [15, 60])
def test_product_of_unknown_kind_meets_every_rule(target_length_sec):
    product = ProductDetails("Zorvik", key_points=("Pet safe", "No mess"), price_text="From $20")
    request = ScriptRequest(product, 5, target_length_sec)

    scripts = write_scripts(request)

    assert find_violations(scripts, request, extract_product_facts(product)) == []


def test_batch_stays_distinct_when_its_only_fact_is_reworded():
    key_point = "so light u forget ur wearing it w/ a coat & its so soft u cant take it off"
    product = ProductDetails("Nova Scarf", key_points=(key_point,))
    request = ScriptRequest(product, 5, 15)

    scripts = write_scripts(request)

    assert find_violations(scripts, request, extract_product_facts(product)) == []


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
