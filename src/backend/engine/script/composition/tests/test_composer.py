from dataclasses import replace
from random import Random

import pytest

from engine.script.composition.composer import compose_candidate
from engine.script.composition.draft import Draft
from engine.script.composition.picker import PhrasePicker
from engine.script.facts.extraction import extract_product_facts
from engine.script.tests.builders import LAMP, write_lines
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts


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


def test_clip_in_which_the_seller_talks_shortens_the_script():
    [script] = write_scripts(ScriptRequest(LAMP, 1, 15, talking_duration_ms=12_000))

    assert [line.role for line in script.lines] == ["hook", "body", "call_to_action"]


@pytest.mark.parametrize(
    ("angle", "expected"),
    [
        ("close_up", "solid brass"),
        ("daily_routine", "easy to clean"),
        ("value", "includes a bulb"),
    ],
)
def test_body_opens_with_the_fact_that_the_angle_is_about(angle, expected):
    key_points = ("Dimmable", "Solid brass", "Easy to clean", "Includes a bulb")
    product_facts = extract_product_facts(ProductDetails("Nova Lamp", key_points=key_points))
    draft = Draft(angle, product_facts, PhrasePicker(Random(0)), budget_ms=30_000)

    candidate = compose_candidate(draft, used_hooks=())

    assert candidate.body_facts[0].text == expected


def test_long_ad_says_every_fact_that_fits():
    description = (
        "Dimmable. Cordless. Portable. Sturdy. Solid brass. Recyclable. Folds flat. "
        "Made in Peru. Clips to any shelf. Includes a bulb. Easy to clean."
    )
    request = ScriptRequest(ProductDetails("Nova Lamp", description=description), 1, 60)

    [script] = write_scripts(request)

    assert [line.source_field for line in script.lines].count("description") == 11
