from engine.script.tests.builders import LAMP, write_lines
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts


def test_end_card_has_name_price_and_action_on_separate_lines():
    [script] = write_scripts(ScriptRequest(LAMP, 1, 15))

    assert script.end_card_text.split("\n")[:-1] == ["Nova Lamp", "$48"]


def test_short_fact_gets_an_overlay():
    product = ProductDetails("Nova Lamp", key_points=("2 year warranty",))

    overlay_texts = {line.overlay_text for line in write_lines(product) if "warranty" in line.text}

    assert overlay_texts == {"2 year warranty"}
