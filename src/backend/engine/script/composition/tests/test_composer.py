from dataclasses import replace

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
